import { formatVersion } from '@stepwell/domain/core/fields';
import { verdictOf, verdictSchema, type Attempt, type Verdict } from '@stepwell/domain/assessments/attempt';
import { asWritten, withoutPersonalDetails } from '@stepwell/domain/tutors/privacy';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { inAccountTransaction, ownRef, parsed, userRef } from '../core/documents';
import { onlyOnce } from '../core/claim';
import { fingerprint } from '../core/fingerprint';
import { spendAllowance } from '../model/allowance';
import { attemptRef, readAttempt } from './attempts';
import { markAnswer, type AnswerToMark, type Marker } from './marker';
import type { AssessmentPorts } from './ports';

export const rememberedMarkSchema = verdictSchema.extend({ v: formatVersion(1) });

/** An outage must not use up the learner's allowance, but an answer that always fails must not be free for ever. */
const TRIES_PER_JOB = 10;

async function payForTry(ports: AssessmentPorts, attempt: Attempt): Promise<void> {
  const { tries } = await readAttempt(ports.db, attempt.userId, attempt.id);
  if (tries % TRIES_PER_JOB === 0) await spendAllowance(ports, attempt.userId, 'marking');
  await attemptRef(ports.db, attempt).update({ tries: FieldValue.increment(1) });
}

async function anonymous(
  db: Firestore,
  uid: string,
  { answer, query, ...job }: AnswerToMark,
): Promise<AnswerToMark> {
  const displayName = String((await userRef(db, uid).get()).get('displayName') ?? '');
  // A name that the task also uses must stay, or the marker could not tell who the answer is about.
  const taskWords = job.task.split(/\P{L}+/u);
  const ownName = displayName.replace(/\p{L}+/gu, (part) => (taskWords.includes(part) ? '' : part));
  const hidden = (text: string) => withoutPersonalDetails(text, ownName, JSON.stringify(job));
  return { ...job, answer: hidden(answer), query: query && hidden(query) };
}

/** The marker quotes what it was sent, which may have had details removed. */
function inOwnWords(verdict: Verdict, answer: string): Verdict {
  if (verdict.mark?.kind !== 'rubric') return verdict;
  const criteria = verdict.mark.criteria.map((criterion) => ({
    ...criterion,
    quotes: criterion.quotes.flatMap((quote) => asWritten(quote, answer) ?? []),
    mistakes: criterion.mistakes.map((found) => ({
      ...found,
      text: asWritten(found.text, answer) ?? found.text,
    })),
    comments: criterion.comments.map((made) => ({
      ...made,
      quote: asWritten(made.quote, answer) ?? made.quote,
    })),
  }));
  return { ...verdict, mark: { ...verdict.mark, criteria } };
}

/** The same learner's same words get the same mark from the same marker, with no second request. */
export function rememberedMark(
  ports: AssessmentPorts & { marker: Marker },
  attempt: Attempt,
  job: AnswerToMark,
): Promise<Verdict> {
  const { db, marker } = ports;
  const { userId } = attempt;
  const words = job.answer.toLowerCase().replace(/\s+/g, ' ').trim();
  // Whatever its reason, a query gets one fresh marking of those words.
  const query = job.query === undefined ? undefined : true;
  const key = fingerprint([userId, marker.authorship.id, { ...job, answer: words, query }], 40);
  const ref = ownRef(db, userId, `marks/${key}`);

  return onlyOnce(ports, `mark_${key}`, {
    find: async () => {
      const kept = parsed(rememberedMarkSchema, await ref.get());
      return kept && verdictOf(kept);
    },
    async make() {
      if (marker.metered) await payForTry(ports, attempt);
      const verdict = inOwnWords(await markAnswer(marker, await anonymous(db, userId, job)), job.answer);
      await inAccountTransaction(db, userId, async (transaction) =>
        transaction.set(ref, { v: 1, ...verdict }),
      );
    },
  });
}
