import { accountSchema } from '@stepwell/domain/account/account';
import { ATTEMPTS, attemptSchema, type Attempt } from '@stepwell/domain/assessments/attempt';
import { afterDecision } from '@stepwell/domain/assessments/decision';
import { evidencePath, filesIn } from '@stepwell/domain/assessments/evidence';
import { workForReviewSchema, type WorkForReview } from '@stepwell/domain/assessments/review';
import { Failure } from '@stepwell/domain/core/failure';
import { conceptRefs } from '@stepwell/domain/progress/event';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { ifReadable, parsed, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { readParts } from '../courses/store';
import { dropFromReview } from '../teams/reviewQueue';
import { attemptsAt, readAttempt, readAttemptContext } from './attempts';
import type { AssessmentPorts } from './ports';
import { countAttempt } from './settle';

const ATTEMPTS_LOOKED_BACK = 12;

// Callers check that the reviewer manages the learner's team. This checks that the work is a manager's to see.
async function readAwaitingReview(db: Firestore, uid: string, attemptId: string, transaction?: Transaction) {
  const attempt = await readAttempt(db, uid, attemptId, transaction);
  const context = await readAttemptContext(db, attempt, transaction);
  if (attempt.status !== 'needsReview' || context.pathway.assignment === null) {
    throw new Failure('conflict', 'This work is no longer waiting for a review.');
  }
  return { attempt, context };
}

async function lastReturnBefore(db: Firestore, attempt: Attempt) {
  if (attempt.number === 1) return null;
  const { docs } = await attemptsAt(db, attempt)
    .orderBy('submittedAt', 'desc')
    .limit(ATTEMPTS_LOOKED_BACK)
    .get();
  const [last] = docs
    .flatMap((stored) => ifReadable(attemptSchema, stored) ?? [])
    .filter(({ number, decision }) => number < attempt.number && decision?.approved === false)
    .sort((a, b) => b.number - a.number);
  return last?.decision?.comment ? { ...last.decision, number: last.number } : null;
}

export async function readWorkForReview(
  { db }: Pick<CorePorts, 'db'>,
  uid: string,
  attemptId: string,
): Promise<WorkForReview> {
  const { attempt, context } = await readAwaitingReview(db, uid, attemptId);
  const { id, title, passMark } = context.assessment;
  const [part] = await readParts(db, context.outline.id, [{ kind: 'brief', id }]);
  if (!part) throw new Failure('unavailable', 'This task is being written again. Please try later.');
  const skills = conceptRefs(context.outline, attempt.skillIds).map(({ label }) => label);
  const returned = await lastReturnBefore(db, attempt);
  return workForReviewSchema.parse({ ...attempt, title, passMark, skills, returned, brief: part.brief });
}

export async function readEvidenceForReview(
  { db, files }: Pick<AssessmentPorts, 'db' | 'files'>,
  uid: string,
  attemptId: string,
  fileId: string,
): Promise<{ mime: string; base64: string }> {
  const { attempt } = await readAwaitingReview(db, uid, attemptId);
  const file = filesIn(attempt.evidence).find(({ id }) => id === fileId);
  if (!file) throw new Failure('notFound', 'That file is not part of this work.');
  return { mime: file.mime, base64: (await files.read(evidencePath(uid, fileId))).toString('base64') };
}

interface Review extends Pick<NonNullable<Attempt['decision']>, 'approved' | 'comment'> {
  uid: string;
  attemptId: string;
  reviewerId: string;
}

/** Signs work off or returns it. It reads and then writes, so call it after your own reads. */
export async function decideAttempt(
  ports: CorePorts,
  transaction: Transaction,
  { uid, attemptId, approved, comment, reviewerId }: Review,
): Promise<void> {
  if (reviewerId === uid) throw new Failure('forbidden', 'You cannot sign off your own work.');
  const { attempt, context } = await readAwaitingReview(ports.db, uid, attemptId, transaction);
  const { pathway, assessment } = context;
  const reviewer = await transaction.get(userRef(ports.db, reviewerId));
  const reviewerName = parsed(accountSchema, reviewer)?.displayName ?? '';
  const decided = afterDecision(
    attempt,
    { approved, comment, reviewerId, reviewerName, at: ports.now() },
    assessment.passMark,
  );
  await countAttempt(ports, transaction, decided, context);
  dropFromReview(ports.db, transaction, { pathway, assessmentId: assessment.id });
}

/** Removes a manager's words, name and id from the work that they reviewed. Their decisions stand. */
export async function forgetReviewer(db: Firestore, reviewerId: string): Promise<void> {
  const { docs } = await db
    .collectionGroup(ATTEMPTS)
    .where('decision.reviewerId', '==', reviewerId)
    .select()
    .get();
  const writer = db.bulkWriter();
  const updates = docs.map(({ ref }) =>
    writer.update(ref, { 'decision.reviewerId': null, 'decision.reviewerName': '', 'decision.comment': '' }),
  );
  await Promise.all([...updates, writer.close()]);
}
