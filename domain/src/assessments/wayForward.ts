import { isWaiting, verdictOf, type Attempt, type SelfMark, type Verdict } from './attempt';
import { markCriterion, resultOf, scoreOf } from './criterionMark';
import { mistakesOf, pointsOf, type Criterion } from './rubric';

export type WayForward =
  'marking' | 'markingAgain' | 'manager' | 'askAgain' | 'selfMark' | 'resubmit' | 'playAgain' | 'done';

/** What happens next to a piece of written work. No result is a dead end. */
export function wayForward(attempt: Attempt, assigned: boolean): WayForward {
  const { status, reviewReason, dispute, lookedAgain, guide } = afterDispute(attempt);
  if (isWaiting(attempt)) return 'marking';
  if (status !== 'needsReview') return status === 'passed' ? 'done' : 'resubmit';
  if (assigned) return 'manager';
  if (attempt.mark?.kind === 'staged') return 'playAgain';
  if (reviewReason === 'noMarker' || lookedAgain) return guide ? 'selfMark' : 'resubmit';
  return dispute ? 'markingAgain' : 'askAgain';
}

/** Only a marker's first verdict can be disputed. A manager's is final, and a quiz has "Report a mistake". */
export function isOpenToDispute({ status, mark, decision, lookedAgain }: Attempt): boolean {
  return mark?.kind === 'rubric' && !decision && !lookedAgain && (status === 'passed' || status === 'failed');
}

/** The attempt once its owner's dispute, if it has a new one, is taken up. */
export function afterDispute(attempt: Attempt): Attempt {
  return attempt.dispute && isOpenToDispute(attempt)
    ? { ...attempt, status: 'needsReview', reviewReason: 'disputed' }
    : attempt;
}

/** The marker's own result, or null if it gave none. */
export const resultByMarker = ({ mark }: Pick<Attempt, 'mark'>, passMark: number) =>
  mark?.kind === 'rubric' ? resultOf(mark.criteria, passMark) : null;

/** Querying a pass can never lose it. */
export const isQueriedPass = (work: Pick<Attempt, 'mark' | 'reviewReason'>, passMark: number) =>
  work.reviewReason === 'disputed' && resultByMarker(work, passMark) === 'passed';

/** A fresh marking replaces the first, but never lowers a pass. `fresh` is null if the task has since changed. */
export function afterSecondLook(stored: Attempt, fresh: Verdict | null, passMark: number): Attempt {
  const attempt = { ...afterDispute(stored), lookedAgain: true };
  const hadPassed = isQueriedPass(attempt, passMark);
  const improved = fresh?.status === 'passed' && (fresh.score ?? 0) > (attempt.score ?? 0);
  if (hadPassed && !improved) return { ...attempt, status: 'passed', reviewReason: null };
  // With no marker to look again, the first one's feedback stays for the learner to mark by.
  return {
    ...attempt,
    ...fresh,
    ...(fresh?.reviewReason === 'noMarker' && attempt.mark && verdictOf(attempt)),
  };
}

/** It was left to a person, and nobody has marked it. */
export const isUnmarked = ({ status, reviewReason, selfMark }: Attempt) =>
  status === 'needsReview' && reviewReason === 'noMarker' && !selfMark;

export function isOpenToSelfMarking(attempt: Attempt, assigned: boolean): boolean {
  const { status, mark, guide, lookedAgain } = attempt;
  const failedTwice = status === 'failed' && lookedAgain && mark?.kind === 'rubric' && guide !== null;
  return wayForward(attempt, assigned) === 'selfMark' || (!assigned && failedTwice);
}

/** A criterion's marks are shared between its key points, and rounded down. */
function selfMarked(criterion: Criterion, { madeIds, mistakeIds }: SelfMark) {
  const points = pointsOf(criterion);
  const made = points.filter(({ id }) => madeIds.includes(id));
  return markCriterion(criterion, {
    marks: Math.floor((criterion.marks * made.length) / Math.max(1, points.length)),
    madeIds,
    mistakes: mistakesOf(criterion).filter(({ id }) => mistakeIds.includes(id)),
    quotes: [],
    comments: [],
  });
}

/** The attempt once its owner's own marking, if they may give one and have, is added up. */
export function afterSelfMark(attempt: Attempt, assigned: boolean, passMark: number): Attempt {
  const { guide, selfMark } = attempt;
  if (!guide || !selfMark || !isOpenToSelfMarking(attempt, assigned)) return attempt;
  const criteria = guide.rubric.map((criterion) => selfMarked(criterion, selfMark));
  const status = resultOf(criteria, passMark);
  return { ...attempt, ...verdictOf({ status, score: scoreOf(criteria), mark: { kind: 'self', criteria } }) };
}
