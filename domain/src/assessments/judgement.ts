import type { Authorship } from '../courses/outline';
import { verdictOf, type ReviewReason, type RubricMark, type Verdict } from './attempt';
import { barTo, markCriterion, resultOf, scoreOf } from './criterionMark';
import { findQuote } from './quotes';
import { mistakesOf, pointsOf, type Criterion } from './rubric';
import { marksToPass, totalOf } from './score';

const LEAST_CONFIDENCE = 0.7;
/** Two markings this many points apart disagree, even on the same side of the pass mark. */
const WIDEST_GAP = 25;

interface JudgedCriterion {
  id: string;
  marks: number;
  quotes: string[];
  /** The ids of the key points that the answer makes. */
  made?: string[];
  /** One that the rubric lists has its `id`, and the rubric then says how bad it is and what follows. */
  mistakes?: { quote: string; id?: string | null; unsafe: boolean; follows: string }[];
  comments?: { quote: string; comment: string }[];
}

/** What a marker says. It holds no total and no verdict: code works those out. */
export interface Judgement {
  criteria: JudgedCriterion[];
  confidence: number;
}

interface Marking extends Pick<RubricMark, 'criteria' | 'confidence'> {
  score: number;
  doubt: ReviewReason | null;
}

function checkCriterion(criterion: Criterion, judged: Partial<JudgedCriterion>, answer: string) {
  const { marks: given = 0, quotes: claimed = [], mistakes: alleged = [], comments = [] } = judged;
  const quotes = given > 0 ? claimed.flatMap((quote) => findQuote(quote, answer) ?? []) : [];
  const marks = quotes.length > 0 ? given : 0;
  const mistakes = alleged.flatMap((mistake) => {
    const text = findQuote(mistake.quote, answer);
    const { unsafe, follows } = mistakesOf(criterion).find(({ id }) => id === mistake.id) ?? mistake;
    return text ? [{ text, unsafe, follows }] : [];
  });
  const implied = marks >= criterion.marks ? pointsOf(criterion).map(({ id }) => id) : [];
  return {
    mark: markCriterion(criterion, {
      marks,
      mistakes,
      quotes: [...new Set(quotes)],
      madeIds: marks > 0 ? (judged.made ?? implied) : [],
      comments: comments.flatMap(({ quote: wanted, comment }) => {
        const quote = findQuote(wanted, answer);
        return quote ? [{ quote, comment }] : [];
      }),
    }),
    invented: (given > 0 && quotes.length < Math.max(1, claimed.length)) || mistakes.length < alleged.length,
  };
}

/** Adds up a judgement. Marks are earned, and mistakes are found, only in words that are really in the answer. */
export function checkJudgement(judgement: Judgement, rubric: readonly Criterion[], answer: string): Marking {
  const checked = rubric.map((criterion) =>
    checkCriterion(criterion, judgement.criteria.find(({ id }) => id === criterion.id) ?? {}, answer),
  );
  const criteria = checked.map(({ mark }) => mark);
  const unsure = judgement.confidence < LEAST_CONFIDENCE ? 'lowConfidence' : null;
  return {
    criteria,
    confidence: judgement.confidence,
    score: scoreOf(criteria),
    doubt: checked.some(({ invented }) => invented) ? 'inventedQuote' : unsure,
  };
}

/** True when one mark or one finding decides the result, or the score is within ten points of passing. */
export function needsSecondMarking({ criteria, score, doubt }: Marking, passMark: number): boolean {
  const spare = totalOf(criteria, 'marks') - marksToPass(totalOf(criteria, 'outOf'), passMark);
  const onlyBarred = spare >= 0 && barTo(criteria) !== null;
  return doubt === null && (spare === 0 || spare === -1 || onlyBarred || Math.abs(score - passMark) <= 10);
}

function disagree(first: Marking, second: Marking, passMark: number): boolean {
  const oppositeResults = resultOf(first.criteria, passMark) !== resultOf(second.criteria, passMark);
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
  // A learner must hear of an unsafe choice, even if only one marking noticed it.
  const { criteria, score } = [first, second].find((one) => one && barTo(one.criteria) === 'unsafe') ?? first;
  return verdictOf({
    status: reviewReason ? 'needsReview' : resultOf(criteria, passMark),
    score,
    reviewReason,
    mark: { kind: 'rubric', criteria, confidence, ...about },
  });
}
