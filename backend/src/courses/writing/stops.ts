import { HOUR_MS, MINUTE_MS } from '@stepwell/domain/core/dates';
import { isFailure } from '@stepwell/domain/core/failure';
import { durationOf } from '@stepwell/domain/core/wording';
import { Outage } from '../../model/failures';
import type { Stop } from './job';

/** Longer than the app leaves between requests, so everyone who is waiting hears of the stop. */
const FIRST_REST_MS = 15_000;
const LONG_STOP_MS = 10 * MINUTE_MS;
const FREE = 'Failed tries do not use your allowance.';

function problemOf(error: unknown): string {
  if (isFailure(error, 'limit', 'conflict')) return error.message;
  if (error instanceof Outage && !['misconfigured', 'rejected'].includes(error.details.reason))
    return `The AI that writes this course is not answering. ${FREE}`;
  return isFailure(error, 'unavailable') && !(error instanceof Outage)
    ? `What the AI wrote did not pass our checks, so we have not used it. ${FREE}`
    : `A fault on our side has stopped the writing. ${FREE}`;
}

/** Each stop in a row rests for longer. The provider bills for a reply that fails our checks, so that rests longest. */
export function stopAfter(error: unknown, before: Stop | null, now: number): Stop {
  const earlier = before?.count ?? 0;
  const rest =
    error instanceof Outage || isFailure(error, 'limit')
      ? Math.min(FIRST_REST_MS * 2 ** earlier, 5 * MINUTE_MS)
      : Math.min(FIRST_REST_MS * 4 ** earlier, HOUR_MS);
  const asked = (error instanceof Outage && error.details.retryAfterMs) || 0;
  return {
    problem: problemOf(error),
    isPayers: isFailure(error, 'limit', 'signedOut'),
    count: earlier + 1,
    since: before?.since ?? now,
    retryAt: now + Math.max(rest, asked),
  };
}

export function describeStop({ problem, isPayers, since }: Stop, now: number): string {
  if (isPayers || now - since < LONG_STOP_MS) return problem;
  return `${problem} It first stopped ${durationOf(Math.round((now - since) / MINUTE_MS))} ago.`;
}
