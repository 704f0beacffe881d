import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../core/dates';
import { countSchema, formatVersion, instantSchema } from '../core/fields';

const FAILURES_BEFORE_REST = 3;
const REST_MS = { first: 30_000, longest: 5 * MINUTE_MS };
/** A mistaken Retry-After must not switch the AI off for days. */
export const LONGEST_RETRY_AFTER_MS = HOUR_MS;
/** How long everyone else leaves the model to the one request that is trying it again. */
export const TRIAL_MS = 20_000;

export const modelHealthSchema = z.object({
  v: formatVersion(1),
  /** Since its last reply. */
  failures: countSchema.default(0),
  trials: countSchema.default(0),
  failedAt: instantSchema.default(0),
  trialUntil: instantSchema.default(0),
  /** From the provider's last Retry-After. */
  notBefore: instantSchema.default(0),
});
type ModelHealth = z.infer<typeof modelHealthSchema>;

export const isFailing = ({ failures }: ModelHealth) => failures >= FAILURES_BEFORE_REST;

/** When the model may next be asked. Each trial that fails doubles the rest. */
export function restsUntil(health: ModelHealth): number {
  const { trials, failedAt, trialUntil, notBefore } = health;
  if (!isFailing(health)) return notBefore;
  return Math.max(notBefore, trialUntil, failedAt + Math.min(REST_MS.first * 2 ** trials, REST_MS.longest));
}
