import type { Authorship } from '../courses/outline';
import { verdictOf, type ReviewReason, type RubricMark, type Verdict } from './attempt';
import type { Criterion } from './rubric';
import { findQuote } from './quotes';
import { marksToPass, percentOf, statusFor, totalOf } from './score';

const LEAST_CONFIDENCE = 0.7;
/** Two markings this many points apart disagree, even on the same side of the pass mark. */
const WIDEST_GAP = 25;

/** What a marker says. It holds no total and no verdict: code works those out. */
export interface Judgement {
  criteria: { id: string; marks: number; quotes: string[] }[];
  confidence: number;
}

interface Marking extends Pick<RubricMark, 'criteria' | 'confidence'> {
  score: number;
  doubt: ReviewReason | null;
}

/** Adds up a judgement. A criterion earns its marks only with words that are really in the answer. */
export function checkJudgement(judgement: Judgement, rubric: readonly Criterion[], answer: string): Marking {
  const checked = rubric.map(({ id, title, marks: outOf, nextStep }) => {
    const { marks = 0, quotes: claimed = [] } = judgement.criteria.find((judged) => judged.id === id) ?? {};
    const quotes = marks > 0 ? claimed.flatMap((quote) => findQuote(quote, answer) ?? []) : [];
    return {
      criterion: {
        id,
        title,
        outOf,
        nextStep,
        quotes: [...new Set(quotes)],
        marks: quotes.length > 0 ? Math.min(marks, outOf) : 0,
      },
      invented: marks > 0 && quotes.length < Math.max(1, claimed.length),
    };
  });
  const criteria = checked.map(({ criterion }) => criterion);
  const unsure = judgement.confidence < LEAST_CONFIDENCE ? 'lowConfidence' : null;
  return {
    criteria,
    confidence: judgement.confidence,
    score: percentOf(totalOf(criteria, 'marks'), totalOf(criteria, 'outOf')),
    doubt: checked.some(({ invented }) => invented) ? 'inventedQuote' : unsure,
  };
}

/** True when one mark more or less would change the result, or the score is within ten points of passing. */
export function needsSecondMarking({ criteria, score, doubt }: Marking, passMark: number): boolean {
  const spare = totalOf(criteria, 'marks') - marksToPass(totalOf(criteria, 'outOf'), passMark);
  return doubt === null && (spare === 0 || spare === -1 || Math.abs(score - passMark) <= 10);
}

function disagree(first: Marking, second: Marking, passMark: number): boolean {
  const oppositeResults = statusFor(first.score, passMark) !== statusFor(second.score, passMark);
  return oppositeResults || Math.abs(first.score - second.score) > WIDEST_GAP;
}

interface Markings {
  first: Marking;
  second: Marking | null;
  passMark: number;
  marker: Authorship;
  ignoredInstructions: boolean;
}

/** The first marking stands, unless either is in doubt or the two disagree. */
export function verdictFrom({ first, second, passMark, ...about }: Markings): Verdict {
  const disagreement = second && disagree(first, second, passMark) ? 'disagreement' : null;
  const reviewReason = first.doubt ?? second?.doubt ?? disagreement;
  const confidence = Math.min(first.confidence, second?.confidence ?? 1);
  return verdictOf({
    status: reviewReason ? 'needsReview' : statusFor(first.score, passMark),
    score: first.score,
    reviewReason,
    mark: { kind: 'rubric', criteria: first.criteria, confidence, ...about },
  });
}
