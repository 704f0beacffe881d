import { wonRace } from '../../core/claim';
import { parsed } from '../../core/documents';
import type { CorePorts } from '../../core/endpoint';
import { isAwaited, isDead, jobRef, writingJobSchema, type WritingJob } from './job';

/** A job that has not moved for this long may have lost its trigger. Touching it fires another. */
export const REMIND_AFTER_MS = { awaited: 10_000, ahead: 120_000 };

type Order = Pick<WritingJob, 'courseId' | 'key' | 'payer' | 'rank'>;

/** Sees that a part has its one job, and gives that job. It is safe to repeat. */
export async function orderPart({ db, now }: CorePorts, order: Order): Promise<WritingJob> {
  const stored = await jobRef(db, order.courseId, order.key).get();
  const job = parsed(writingJobSchema, stored);
  if (!job) {
    const fresh = { ...queued(order, now()), stop: null };
    await wonRace(stored.ref.create(fresh));
    return fresh;
  }
  const change = changeFor(job, order, now());
  if (change) await wonRace(stored.ref.update(change, { lastUpdateTime: stored.updateTime }));
  return { ...job, ...change };
}

function queued(order: Order, now: number): Omit<WritingJob, 'stop'> {
  const unbegun = { after: null, turnId: null, heldUntil: 0, deaths: 0, misses: {} };
  return { v: 1, ...order, ...unbegun, status: 'queued', calledAt: now };
}

function changeFor(job: WritingJob, order: Order, now: number): Partial<WritingJob> | null {
  const { status, stop, payer, calledAt } = job;
  if (status === 'stopped') {
    const mayRetry = !stop || stop.retryAt <= now || (stop.isPayers && payer !== order.payer);
    return mayRetry
      ? { ...queued(order, now), stop: stop?.isPayers && payer !== order.payer ? null : stop }
      : null;
  }
  // With `after` cleared, its next turn finds what it needs again, and moves that forward too.
  if (isAwaited(order, now) && !isAwaited(job, now)) return { rank: order.rank, after: null, calledAt: now };
  const patience = REMIND_AFTER_MS[isAwaited(order, now) ? 'awaited' : 'ahead'];
  const isIdle = status === 'queued' || isDead(job, now);
  return isIdle && calledAt + patience <= now ? { calledAt: now } : null;
}
