import { verdictSchema, type Attempt, type Verdict } from '@stepwell/domain/assessments/attempt';
import { Failure } from '@stepwell/domain/core/failure';
import { FieldValue } from 'firebase-admin/firestore';
import { inAccountTransaction, ownRef, parsed } from '../core/documents';
import { onlyOnce } from '../courses/claim';
import { fingerprint } from '../courses/fingerprint';
import { spendAllowance } from '../model/allowance';
import { attemptRef, readAttempt } from './attempts';
import { markAnswer, type AnswerToMark } from './marker';
import type { AssessmentPorts } from './ports';

const NO_MARKER =
  'AI marking is switched off just now. Your work is kept, and will be marked when it is back.';
/** An outage must not use up the learner's allowance, but an answer that always fails must not be free for ever. */
const TRIES_PER_JOB = 10;

async function payForTry(ports: AssessmentPorts, attempt: Attempt): Promise<void> {
  const { tries } = await readAttempt(ports.db, attempt.userId, attempt.id);
  if (tries % TRIES_PER_JOB === 0) await spendAllowance(ports, attempt.userId, 'marking');
  await attemptRef(ports.db, attempt).update({ tries: FieldValue.increment(1) });
}

/** The same learner's same words get the same mark from the same marker, with no second request. */
export function rememberedMark(
  ports: AssessmentPorts,
  attempt: Attempt,
  job: AnswerToMark,
): Promise<Verdict> {
  const { db, marker } = ports;
  if (!marker) throw new Failure('unavailable', NO_MARKER);
  const { userId } = attempt;
  const words = job.answer.toLowerCase().replace(/\s+/g, ' ').trim();
  const key = fingerprint([userId, marker.authorship.id, { ...job, answer: words }], 40);
  const ref = ownRef(db, userId, `marks/${key}`);

  return onlyOnce(ports, `mark_${key}`, {
    find: async () => parsed(verdictSchema, await ref.get()),
    async make() {
      if (marker.metered) await payForTry(ports, attempt);
      const verdict = await markAnswer(marker, job);
      await inAccountTransaction(db, userId, async (transaction) =>
        transaction.set(ref, { v: 1, ...verdict }),
      );
    },
  });
}
