import { randomUUID } from 'node:crypto';
import {
  afterJob,
  DEFAULT_AI_LIMITS,
  limitReached,
  usageNow,
  usageSchema,
  type AiLimits,
  type AiUse,
  type BudgetRequest,
  type LimitReached,
  type RunningJob,
  type Usage,
} from '@stepwell/domain/ai/budget';
import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { Failure, isFailure } from '@stepwell/domain/core/failure';
import * as logger from 'firebase-functions/logger';
import { inAccountTransaction, ownRef, parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { metered } from './meter';
import { addToPool, readPool } from './pool';

export interface AllowancePorts extends CorePorts {
  aiLimits?: AiLimits;
  /** Without it, every address counts as unverified. */
  hasVerifiedEmail?: (uid: string) => Promise<boolean>;
}

/** No function runs for longer. */
const LONGEST_JOB_MS = 10 * MINUTE_MS;

const OWN_LIMIT: Record<AiUse, string> = {
  tutor: 'You have used today’s allowance of tutor replies.',
  marking: 'You have used today’s allowance of AI marking.',
  writing: 'That needs more new lessons than today’s allowance has left.',
};
const STILL_FINE: Record<AiUse, string> = {
  tutor: 'Your lessons still work.',
  marking: 'Your answer is kept.',
  writing: 'Lessons that are already written still work.',
};

function overLimit(limit: LimitReached, request: BudgetRequest): Failure {
  const what = {
    own: OWN_LIMIT[request.use],
    failures: 'The AI has failed at this too often today, and has reached its limit of tries.',
    pool: 'Stepwell has reached its limit for AI today.',
  }[limit];
  const sentences = [what, 'It resets at midnight, UK time.', STILL_FINE[request.use]];
  if (!limitReached({ ...request, verified: true }))
    sentences.push('To get more now, verify your email address in Settings.');
  return new Failure('limit', sentences.join(' '));
}

const lastChange = new Map<string, Promise<unknown>>();

/** One at a time for each learner, because transactions that overlap on a document abort each other. */
async function changeUsage({ db, now }: CorePorts, uid: string, change: (usage: Usage) => Usage) {
  const ref = ownRef(db, uid, 'usage/ai');
  const write = () =>
    inAccountTransaction(db, uid, async (transaction) => {
      transaction.set(ref, change(usageNow(parsed(usageSchema, await transaction.get(ref)), now())));
    });
  const mine = (lastChange.get(uid) ?? Promise.resolve()).then(write, write);
  lastChange.set(uid, mine);
  await mine.finally(() => lastChange.get(uid) === mine && lastChange.delete(uid));
}

/**
 * Runs one job that asks the model, and charges `uid` for its tokens only if it succeeds.
 * Fails with `limit`, before any work, when the learner's allowance or everyone's pool is used up.
 * A job's cost is known only afterwards, so the jobs in hand can take either past its limit.
 */
export async function withAllowance<T>(
  ports: AllowancePorts,
  uid: string,
  use: AiUse,
  work: () => Promise<T>,
): Promise<T> {
  const limits = ports.aiLimits ?? DEFAULT_AI_LIMITS;
  const [pool, verified = false] = await Promise.all([readPool(ports), ports.hasVerifiedEmail?.(uid)]);
  const job: RunningJob = { id: randomUUID(), use, until: ports.now() + LONGEST_JOB_MS };
  await changeUsage(ports, uid, (usage) => {
    const request = { use, verified, usage, pool, limits };
    const limit = limitReached(request);
    if (limit) throw overLimit(limit, request);
    return { ...usage, running: [...usage.running, job] };
  });

  const meter = { read: 0, written: 0 };
  let worked = false;
  try {
    const result = await metered(meter, work);
    worked = true;
    return result;
  } finally {
    const tokens = meter.read + meter.written;
    // The provider bills for an unusable reply too, so the pool counts it.
    const records = [
      addToPool(ports, use, tokens, verified),
      changeUsage(ports, uid, (usage) => afterJob(usage, job, tokens, worked)),
    ];
    await Promise.all(records.map((record) => record.catch(notRecorded)));
  }
}

/** The job's own outcome matters more than its bill. */
function notRecorded(error: unknown): void {
  if (!isFailure(error, 'signedOut')) logger.error('A job’s tokens were not recorded', error);
}
