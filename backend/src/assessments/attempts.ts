import { attemptPath, ATTEMPTS, attemptSchema, type Attempt } from '@stepwell/domain/assessments/attempt';
import { Failure } from '@stepwell/domain/core/failure';
import { assessmentsOf, type AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { PathwayCourse } from '@stepwell/domain/progress/reducer';
import { pathwayProgressSchema } from '@stepwell/domain/progress/state';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { ownRef, parsed, userRef } from '../core/documents';
import { readOutline } from '../courses/store';
import { findWorkedPathway } from '../pathways/removed';
import { progressRefs } from '../progress/records';

type Reader = Firestore | Transaction;
type AssessmentKey = Pick<Attempt, 'userId' | 'pathwayId' | 'assessmentId'>;

export interface AttemptContext extends PathwayCourse {
  assessment: AssessmentOutline;
}

export const attemptRef = (db: Firestore, { userId, id }: Pick<Attempt, 'userId' | 'id'>) =>
  ownRef(db, userId, attemptPath(id));

export function attemptsAt(db: Firestore, { userId, pathwayId, assessmentId }: AssessmentKey) {
  return userRef(db, userId)
    .collection(ATTEMPTS)
    .where('pathwayId', '==', pathwayId)
    .where('assessmentId', '==', assessmentId);
}

export async function readAttempt(
  db: Firestore,
  userId: string,
  id: string,
  reader: Reader = db,
): Promise<Attempt> {
  const [snapshot] = await reader.getAll(attemptRef(db, { userId, id }));
  if (!snapshot?.exists) throw new Failure('notFound', 'That attempt is not here.');
  // The rules cannot look inside each answer or piece of evidence.
  const attempt = attemptSchema.safeParse(snapshot.data()).data;
  if (!attempt) throw new Failure('invalid', 'Stepwell cannot read that attempt. Please start a new one.');
  return attempt;
}

/** The course, and so the questions, rubric and pass mark, follow from the learner's own pathway. */
export async function readAttemptContext(
  db: Firestore,
  { userId, pathwayId, assessmentId }: AssessmentKey,
  reader: Reader = db,
): Promise<AttemptContext> {
  const pathway = await findWorkedPathway(db, { userId, pathwayId }, reader);
  if (!pathway) throw new Failure('notFound', 'That pathway is no longer here.');
  const outline = await readOutline(db, pathway.courseId);
  const assessment = assessmentsOf(outline).find(({ id }) => id === assessmentId);
  if (!assessment) throw new Failure('notFound', 'That assessment is not part of this course.');
  return { pathway, outline, assessment };
}

export async function nextAttemptNumber(
  db: Firestore,
  key: AssessmentKey,
  reader: Reader = db,
): Promise<number> {
  const [snapshot] = await reader.getAll(progressRefs(db, key.userId).pathways.doc(key.pathwayId));
  return (parsed(pathwayProgressSchema, snapshot)?.assessments[key.assessmentId]?.attempts ?? 0) + 1;
}
