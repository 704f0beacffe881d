import type { Attempt } from './attempt';
import { isQueriedPass, resultByMarker } from './wayForward';

/** The attempt after a manager has signed it off or returned it. */
export function afterDecision(
  attempt: Attempt,
  decision: NonNullable<Attempt['decision']>,
  passMark: number,
): Attempt {
  const byMarker = resultByMarker(attempt, passMark);
  const status = decision.approved || isQueriedPass(attempt, passMark) ? 'passed' : 'failed';
  // A score that the manager overruled would contradict the result beside it. One that could be copied means little.
  const scoreStands = byMarker === status && attempt.reviewReason !== 'seenAnswers';
  return { ...attempt, decision, status, score: scoreStands ? attempt.score : null };
}
