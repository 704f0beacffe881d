import { groupBy } from '../core/lists';
import type { Question } from '../questions/question';
import { markOf } from '../questions/score';
import { verdictOf, type Submission, type Verdict } from './attempt';
import { percentOf, statusFor, totalOf } from './score';

/** Past this share the bank was rewritten rather than corrected, and leaving misses out would pass anyone. */
const MOST_LEFT_OUT = 0.25;

interface Paper {
  asked: readonly Question[];
  answers: Submission['answers'];
  passMark: number;
  /** The bank as it stands now, if it has changed since the questions were drawn. */
  current?: readonly Question[];
  sealed?: boolean;
}

/** Our corrections never cost a mark: either key counts, and a miss on a withdrawn question is left out. */
export function markPaper({ asked, answers, passMark, current = asked, sealed = false }: Paper): Verdict {
  const marked = asked.map((question) => {
    const response = answers.find(({ questionId }) => questionId === question.id)?.response ?? [];
    const latest = current.find(({ id }) => id === question.id);
    const then = markOf(question, response);
    const now = markOf(latest ?? question, response);
    const { outOf } = then;
    const marks = Math.max(then.marks, Math.floor((now.marks * outOf) / now.outOf));
    const { id, conceptId } = question;
    return { id, conceptId, marks, outOf, right: marks === outOf, withdrawn: !latest };
  });
  const excusing = marked.filter(({ withdrawn }) => withdrawn).length <= asked.length * MOST_LEFT_OUT;
  const counted = marked.filter(({ right, withdrawn }) => right || !withdrawn || !excusing);

  const concepts = [...groupBy(counted, ({ conceptId }) => conceptId)].map(([id, own]) => ({
    id,
    right: totalOf(own, 'marks'),
    outOf: totalOf(own, 'outOf'),
  }));
  const outcomes = marked.map((question) => {
    const miss = counted.includes(question) ? 'wrong' : 'leftOut';
    return [question.id, question.right ? 'right' : miss] as const;
  });
  const score = percentOf(totalOf(concepts, 'right'), totalOf(concepts, 'outOf'));
  return verdictOf({
    status: statusFor(score, passMark),
    score,
    mark: { kind: 'quiz', concepts, questions: sealed ? null : Object.fromEntries(outcomes) },
  });
}
