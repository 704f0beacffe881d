import { isWaiting, type Attempt, type Verdict } from '@stepwell/domain/assessments/attempt';
import { attemptEventOf } from '@stepwell/domain/assessments/attemptEvent';
import { believedTime } from '@stepwell/domain/progress/believedTime';
import type { ForTeam } from '@stepwell/domain/teams/work';
import type { Transaction } from 'firebase-admin/firestore';
import { inAccountTransaction } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { catchUp } from '../progress/catchUp';
import { earn } from '../progress/earn';
import { dropFromReview, queueForReview } from '../teams/reviewQueue';
import {
  attemptRef,
  nextAttemptNumber,
  readAttempt,
  readAttemptContext,
  type AttemptContext,
} from './attempts';

/** Stores a marked or decided attempt with what it earned. It reads first, so call it before any write. */
export async function countAttempt(
  ports: CorePorts,
  transaction: Transaction,
  attempt: Attempt,
  { assessment, ...pathwayCourse }: AttemptContext,
  forTeam?: ForTeam,
): Promise<void> {
  const event = attemptEventOf(attempt, pathwayCourse.outline, assessment);
  await earn(ports, transaction, {
    uid: attempt.userId,
    event: { ...event, ...believedTime(event, ports.now()) },
    pathwayCourse,
    forTeam: { ...forTeam, decision: attempt.decision },
    receivedAt: attempt.receivedAt ?? ports.now(),
  });
  transaction.set(attemptRef(ports.db, attempt), attempt);
}

interface Settlement {
  verdict: Verdict & Pick<Attempt, 'drawnAs'>;
  forTeam?: ForTeam;
  /** Whatever else must be stored with a counted attempt. A transaction's writes come after all of its reads. */
  write?: () => void;
}

/**
 * Gives a waiting attempt its verdict, exactly once however many calls arrive.
 * `decide` is told the number that the assessment's next counted attempt must have.
 */
export async function settle(
  ports: CorePorts,
  { userId, id }: Attempt,
  decide: (nextNumber: number, transaction: Transaction) => Settlement | Promise<Settlement>,
): Promise<Attempt> {
  const { db, now } = ports;
  // Mastery depends on the order of events, and an earlier session may be waiting because its sync failed.
  await catchUp(ports, userId);
  return inAccountTransaction(db, userId, async (transaction) => {
    const waiting = await readAttempt(db, userId, id, transaction);
    if (!isWaiting(waiting)) return waiting;
    const context = await readAttemptContext(db, waiting, transaction);
    const { pathway, assessment } = context;
    const number = await nextAttemptNumber(db, waiting, transaction);

    const { verdict, forTeam, write } = await decide(number, transaction);
    const marked = { ...waiting, ...verdict, receivedAt: waiting.receivedAt ?? now() };
    if (marked.status === 'notCounted') {
      transaction.set(attemptRef(db, marked), marked);
      return marked;
    }
    const attempt = { ...marked, number };
    await countAttempt(ports, transaction, attempt, context, forTeam);
    write?.();
    if (attempt.status === 'needsReview') {
      queueForReview(db, transaction, {
        pathway,
        assessment,
        attemptId: id,
        submittedAt: attempt.receivedAt,
      });
    } else if (attempt.status === 'passed' && attempt.type !== 'quiz') {
      dropFromReview(db, transaction, { pathway, assessmentId: assessment.id });
    }
    return attempt;
  });
}
