import type { AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import type { Review } from '@stepwell/domain/teams/team';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { fingerprint } from '../core/fingerprint';
import { assignmentRefs, teamRefs } from './store';

/** A member has one place in the queue for each assessment of each assignment. */
type Place = Pick<Review, 'uid' | 'assignmentId' | 'assessmentId'> & { teamId: string };

export function reviewRef(db: Firestore, { teamId, uid, assignmentId, assessmentId }: Place) {
  return teamRefs(db, teamId).reviews.doc(fingerprint([uid, assignmentId, assessmentId], 24));
}

function placeOf({ userId: uid, assignment }: Pathway, assessmentId: string): Place | null {
  return assignment && { teamId: assignment.teamId, uid, assignmentId: assignment.id, assessmentId };
}

function noteOnStanding(db: Firestore, transaction: Transaction, place: Place, waitingIds: FieldValue) {
  const { standings } = assignmentRefs(db, { teamId: place.teamId, id: place.assignmentId });
  transaction.set(standings.doc(place.uid), { waitingIds }, { merge: true });
}

interface Submission extends Pick<Review, 'attemptId' | 'submittedAt'> {
  /** As read in this transaction. */
  pathway: Pathway;
  assessment: AssessmentOutline;
}

/** Puts assigned work before the manager, in place of any earlier try. It only writes, so call it after `earn`. */
export function queueForReview(db: Firestore, transaction: Transaction, submission: Submission): void {
  const { pathway, assessment, attemptId, submittedAt } = submission;
  const place = placeOf(pathway, assessment.id);
  if (!place) return;
  const ref = reviewRef(db, place);
  const { type, title } = assessment;
  const review: Review = {
    v: 1,
    id: ref.id,
    ...place,
    attemptId,
    type,
    title,
    goalTitle: pathway.title,
    submittedAt,
  };
  transaction.set(ref, review);
  noteOnStanding(db, transaction, place, FieldValue.arrayUnion(assessment.id));
}

/** For work that no longer needs the manager, such as a scenario that a later attempt has passed. */
export function dropFromReview(
  db: Firestore,
  transaction: Transaction,
  { pathway, assessmentId }: { pathway: Pathway; assessmentId: string },
): void {
  const place = placeOf(pathway, assessmentId);
  if (!place) return;
  transaction.delete(reviewRef(db, place));
  noteOnStanding(db, transaction, place, FieldValue.arrayRemove(assessmentId));
}
