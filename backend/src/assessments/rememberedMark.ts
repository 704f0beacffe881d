import { formatVersion } from '@stepwell/domain/core/fields';
import { verdictOf, verdictSchema, type Attempt, type Verdict } from '@stepwell/domain/assessments/attempt';
import { asWritten, withoutPersonalDetails } from '@stepwell/domain/tutors/privacy';
import type { Firestore } from 'firebase-admin/firestore';
import { inAccountTransaction, ownRef, parsed, userRef } from '../core/documents';
import { onlyOnce } from '../core/claim';
import { fingerprint } from '../core/fingerprint';
import { withAllowance } from '../model/allowance';
import { markAnswer, type AnswerToMark, type Marker } from './marker';
import type { AssessmentPorts } from './ports';

export const rememberedMarkSchema = verdictSchema.extend({ v: formatVersion(1) });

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
      const mark = async () => markAnswer(marker, await anonymous(db, userId, job));
      const marked = await (marker.metered ? withAllowance(ports, userId, 'marking', mark) : mark());
      const verdict = inOwnWords(marked, job.answer);
      await inAccountTransaction(db, userId, async (transaction) =>
        transaction.set(ref, { v: 1, ...verdict }),
      );
    },
  });
}
