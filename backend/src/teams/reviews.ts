import type { InputOf } from '@stepwell/domain/core/callable';
import { Failure } from '@stepwell/domain/core/failure';
import type { Change } from '@stepwell/domain/teams/changes';
import { reviewSchema, type Review, type Team } from '@stepwell/domain/teams/team';
import type { QueuedWork, queueView } from '@stepwell/domain/teams/views';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AssessmentPorts } from '../assessments/ports';
import { decideAttempt, readEvidenceForReview, readWorkForReview } from '../assessments/review';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { inStaffTransaction } from './access';
import { nameOf, namesOf } from './names';
import { readPage } from './paging';
import { noteSigner } from './signers';
import { teamRefs } from './store';

/** The queue is a manager's only way to an attempt, so they can open nothing that was not sent to them. */
function inQueue(snapshot: DocumentSnapshot): Review {
  const review = parsed(reviewSchema, snapshot);
  if (!review) throw new Failure('notFound', 'This work is no longer waiting for a review.');
  return review;
}

function queued(readerId: string, review: Review, name = ''): QueuedWork {
  return { ...review, name, own: review.uid === readerId };
}

/** Longest wait first. */
export async function readQueue(
  { db }: CorePorts,
  team: Team,
  { after }: InputOf<typeof queueView>,
  readerId: string,
) {
  const { reviews } = teamRefs(db, team.id);
  const { rows, next } = await readPage(reviewSchema, reviews, { order: ['submittedAt'], after });
  const names = await namesOf(
    db,
    rows.map(({ uid }) => uid),
  );
  return { rows: rows.map((review) => queued(readerId, review, names.get(review.uid))), next };
}

export async function readWork(
  ports: CorePorts,
  team: Team,
  { reviewId }: { reviewId: string },
  readerId: string,
) {
  const review = inQueue(await teamRefs(ports.db, team.id).reviews.doc(reviewId).get());
  const { uid, attemptId } = review;
  const [name, work] = await Promise.all([nameOf(ports.db, uid), readWorkForReview(ports, uid, attemptId)]);
  return { queued: queued(readerId, review, name), work };
}

export async function readEvidence(
  ports: AssessmentPorts,
  team: Team,
  input: { reviewId: string; fileId: string },
) {
  const { uid, attemptId } = inQueue(await teamRefs(ports.db, team.id).reviews.doc(input.reviewId).get());
  return readEvidenceForReview(ports, uid, attemptId, input.fileId);
}

export function decide(ports: CorePorts, reviewerId: string, change: Change<'decide'>): Promise<void> {
  const { teamId, reviewId, decision } = change;
  return inStaffTransaction(ports.db, reviewerId, teamId, async (transaction) => {
    const { uid, attemptId } = inQueue(
      await transaction.get(teamRefs(ports.db, teamId).reviews.doc(reviewId)),
    );
    if (attemptId !== change.attemptId) {
      throw new Failure('conflict', 'They have handed in a newer version. Read it, then decide again.');
    }
    await decideAttempt(ports, transaction, { uid, attemptId, reviewerId, ...decision });
    noteSigner(ports.db, transaction, { teamId, uid, signerId: reviewerId });
  });
}
