import type { InputOf } from '@stepwell/domain/core/callable';
import { Failure } from '@stepwell/domain/core/failure';
import type { Change } from '@stepwell/domain/teams/changes';
import { memberSchema, reviewSchema, type Review, type Team } from '@stepwell/domain/teams/team';
import type { QueuedWork, queueView } from '@stepwell/domain/teams/views';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AssessmentPorts } from '../assessments/ports';
import { decideAttempt, readEvidenceForReview, readWorkForReview } from '../assessments/review';
import { parsed, readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { inStaffTransaction } from './access';
import { withCurrentNames } from './names';
import { readPage } from './paging';
import { noteSigner } from './signers';
import { teamRefs } from './store';

/** The queue is a manager's only way to an attempt, so they can open nothing that was not sent to them. */
function inQueue(snapshot: DocumentSnapshot): Review {
  const review = parsed(reviewSchema, snapshot);
  if (!review) throw new Failure('notFound', 'This work is no longer waiting for a review.');
  return review;
}

/** Any change of name is shown, so that nobody's work is signed off as a colleague's. */
async function namerOf(ports: CorePorts, team: Team, reviews: Review[], readerId: string) {
  const { members } = teamRefs(ports.db, team.id);
  const refs = [...new Set(reviews.map(({ uid }) => uid))].map((uid) => members.doc(uid));
  const stored = (await readAll(ports.db, refs)).flatMap((member) => parsed(memberSchema, member) ?? []);
  const people = await withCurrentNames(ports, stored);
  return (review: Review): QueuedWork => {
    const { name = '', renamed } = people.find(({ uid }) => uid === review.uid) ?? {};
    return { ...review, name, ...(renamed && { renamed }), own: review.uid === readerId };
  };
}

/** Longest wait first. */
export async function readQueue(
  ports: CorePorts,
  team: Team,
  { after }: InputOf<typeof queueView>,
  readerId: string,
) {
  const { reviews } = teamRefs(ports.db, team.id);
  const { rows, next } = await readPage(reviewSchema, reviews, { order: ['submittedAt'], after });
  return { rows: rows.map(await namerOf(ports, team, rows, readerId)), next };
}

export async function readWork(
  ports: CorePorts,
  team: Team,
  { reviewId }: { reviewId: string },
  readerId: string,
) {
  const review = inQueue(await teamRefs(ports.db, team.id).reviews.doc(reviewId).get());
  const { uid, attemptId } = review;
  const [named, work] = await Promise.all([
    namerOf(ports, team, [review], readerId),
    readWorkForReview(ports, uid, attemptId),
  ]);
  return { queued: named(review), work };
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
