import type { Attempt } from './attempt';
import { resultByMarker } from './wayForward';

/** The attempt after a manager has signed it off or returned it. Disputing a pass can never lose it. */
export function afterDecision(
  attempt: Attempt,
  decision: NonNullable<Attempt['decision']>,
  passMark: number,
): Attempt {
  const byMarker = resultByMarker(attempt, passMark);
  const passStands = attempt.reviewReason === 'disputed' && byMarker === 'passed';
  const status = decision.approved || passStands ? 'passed' : 'failed';
  // A score that the manager overruled would contradict the result beside it.
  return { ...attempt, decision, status, score: byMarker === status ? attempt.score : null };
}
