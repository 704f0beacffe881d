import type { Attempt } from './attempt';
import { statusFor } from './score';

/** The attempt after a manager has signed it off or returned it. Disputing a pass can never lose it. */
export function afterDecision(
  attempt: Attempt,
  decision: NonNullable<Attempt['decision']>,
  passMark: number,
): Attempt {
  const byMarker = attempt.score === null ? null : statusFor(attempt.score, passMark);
  const passStands = attempt.reviewReason === 'disputed' && byMarker === 'passed';
  const status = decision.approved || passStands ? 'passed' : 'failed';
  // A score that the manager overruled would contradict the result beside it.
  return { ...attempt, decision, status, score: byMarker === status ? attempt.score : null };
}
