import { z } from 'zod';
import { formatVersion, instantSchema } from '../core/fields';
import { sumBy } from '../core/numbers';
import { ukDateOf } from '../core/ukTime';
import { versioned } from '../core/versioned';

/** Counted apart, so that downloading a course never uses up the tutor or the marker. */
export const AI_USES = ['tutor', 'marking', 'writing'] as const;
export type AiUse = (typeof AI_USES)[number];
export type TokensByUse = Partial<Record<AiUse, number>>;

/** Tokens a UK day: for each use by one learner with a verified address, and for everyone together. */
export type AiLimits = Record<AiUse | 'everyone', number>;

/** A typical job. The operator's cap counts in these, and so does a job whose real cost is not known yet. */
export const TOKENS_A_JOB = 4000;

export const DEFAULT_AI_LIMITS: AiLimits = {
  tutor: 360_000,
  marking: 150_000,
  writing: 1_500_000,
  everyone: 20_000 * TOKENS_A_JOB,
};

/** Anyone can make accounts with unverified addresses, so each gets less, and all of them share a part of the pool. */
const UNVERIFIED_SHARE = { own: 1 / 3, pool: 1 / 4 };
/** Parts of the pool that only marking can use, and that writing cannot pass. */
const KEPT_FOR_MARKING = 1 / 5;
const MOST_FOR_WRITING = 1 / 2;

const byUseSchema = z.partialRecord(z.enum(AI_USES), z.number());

export const usageSchema = versioned(
  z.object({
    v: formatVersion(2),
    date: z.string(),
    /** How many jobs have succeeded, and their tokens. */
    jobs: byUseSchema,
    used: byUseSchema,
    /** What failed jobs took. It is no part of the allowance, but a job that always fails must stop somewhere. */
    wasted: byUseSchema,
    /** Jobs in hand. One whose function died stops counting at `until`. */
    running: z.array(z.object({ id: z.string(), use: z.enum(AI_USES), until: instantSchema })),
  }),
  (old: { used: Record<string, number> }) => ({
    ...old,
    jobs: old.used,
    used: Object.fromEntries(Object.entries(old.used).map(([use, jobs]) => [use, jobs * TOKENS_A_JOB])),
    wasted: {},
    running: [],
  }),
);
export type Usage = z.infer<typeof usageSchema>;
export type RunningJob = Usage['running'][number];

/** The day's tokens so far, of all learners and of those among them with unverified addresses. */
export type Pool = Record<'all' | 'unverified', TokensByUse>;

export function usageNow(stored: Usage | null, now: number): Usage {
  const date = ukDateOf(now);
  const { jobs = {}, used = {}, wasted = {} } = stored?.date === date ? stored : {};
  return {
    v: 2,
    date,
    jobs,
    used,
    wasted,
    running: stored?.running.filter(({ until }) => until > now) ?? [],
  };
}

export function afterJob(usage: Usage, { id, use }: RunningJob, tokens: number, worked: boolean): Usage {
  const plus = (tally: TokensByUse, more: number) =>
    more > 0 ? { ...tally, [use]: (tally[use] ?? 0) + more } : tally;
  return {
    ...usage,
    ...(worked
      ? { jobs: plus(usage.jobs, 1), used: plus(usage.used, tokens) }
      : { wasted: plus(usage.wasted, tokens) }),
    running: usage.running.filter((job) => job.id !== id),
  };
}

function hasRoom({ tutor = 0, marking = 0, writing = 0 }: TokensByUse, size: number, use: AiUse): boolean {
  if (tutor + marking + writing >= size) return false;
  if (use === 'marking') return true;
  if (tutor + writing >= size * (1 - KEPT_FOR_MARKING)) return false;
  return use === 'tutor' || writing < size * MOST_FOR_WRITING;
}

export interface BudgetRequest {
  use: AiUse;
  verified: boolean;
  usage: Usage;
  pool: Pool;
  limits: AiLimits;
}

export type LimitReached = 'own' | 'failures' | 'pool';

/** Null when one more job may start. */
export function limitReached({ use, verified, usage, pool, limits }: BudgetRequest): LimitReached | null {
  const own = limits[use] * (verified ? 1 : UNVERIFIED_SHARE.own);
  const inHand = sumBy(usage.running, (job) => (job.use === use ? TOKENS_A_JOB : 0));
  if ((usage.used[use] ?? 0) + inHand >= own) return 'own';
  if ((usage.wasted[use] ?? 0) >= Math.max(own, DEFAULT_AI_LIMITS[use] * UNVERIFIED_SHARE.own))
    return 'failures';
  const fits =
    hasRoom(pool.all, limits.everyone, use) &&
    (verified || hasRoom(pool.unverified, limits.everyone * UNVERIFIED_SHARE.pool, use));
  return fits ? null : 'pool';
}
