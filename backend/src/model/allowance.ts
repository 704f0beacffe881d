import { formatVersion } from '@stepwell/domain/core/fields';
import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { randomInt } from 'node:crypto';
import { AggregateField, FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { inAccountTransaction, ownRef, parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';

/** Counted apart, so that downloading a course never uses up the tutor or the marker. */
type AiUse = 'tutor' | 'marking' | 'writing';

/** Jobs a UK day: one learner's replies, marked answers and course parts, and the total for everyone. */
export type AiLimits = Record<AiUse | 'everyone', number>;

export const DEFAULT_AI_LIMITS: AiLimits = { tutor: 150, marking: 30, writing: 200, everyone: 20_000 };

export interface AllowancePorts extends CorePorts {
  aiLimits?: AiLimits;
}

/** Spreads the day's total, so that no document is written by every call. */
const SHARDS = 32;
const RESETS = 'It resets at midnight, UK time.';
const USED_UP: Record<keyof AiLimits, string> = {
  tutor: `You have used today’s allowance of tutor replies. ${RESETS} Your lessons still work.`,
  marking: `You have used today’s allowance of AI marking. ${RESETS} Your answer is kept.`,
  writing: `That needs more new lessons than today’s allowance has left. ${RESETS} Lessons that are already written still work.`,
  everyone: `Stepwell has reached its limit for AI today. ${RESETS} Lessons that are already written still work.`,
};

export const usageSchema = z.object({
  v: formatVersion(1),
  date: z.string(),
  used: z.record(z.string(), z.number()),
});

/**
 * Call before asking the model. Fails with `limit`, spending nothing, when the jobs do not fit.
 * A learner's allowance is exact. The total can pass its cap by the calls that arrive at the same moment.
 */
export async function spendAllowance(
  { db, now, aiLimits = DEFAULT_AI_LIMITS }: AllowancePorts,
  uid: string,
  use: AiUse,
  jobs = 1,
): Promise<void> {
  const date = ukDateOf(now());
  const shards = db.collection(`aiUsage/${date}/shards`);
  const total = await shards.aggregate({ jobs: AggregateField.sum('jobs') }).get();
  if (total.data().jobs + jobs > aiLimits.everyone) throw new Failure('limit', USED_UP.everyone);

  await inAccountTransaction(db, uid, async (transaction) => {
    const usageRef = ownRef(db, uid, 'usage/ai');
    const usage = parsed(usageSchema, await transaction.get(usageRef));
    const used = usage?.date === date ? usage.used : {};
    const after = (used[use] ?? 0) + jobs;
    if (after > aiLimits[use]) throw new Failure('limit', USED_UP[use]);
    transaction.set(usageRef, { v: 1, date, used: { ...used, [use]: after } });
    const shard = shards.doc(String(randomInt(SHARDS)));
    transaction.set(shard, { v: 1, jobs: FieldValue.increment(jobs) }, { merge: true });
  });
}
