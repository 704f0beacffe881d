import { once } from 'node:events';
import { isFailure } from '@stepwell/domain/core/failure';
import * as logger from 'firebase-functions/logger';
import { CLAIM_MS, whileRenewing } from '../../core/claim';
import { withAllowance } from '../../model/allowance';
import { authorFor, type CoursePorts } from '../author';
import { readOutline } from '../store';
import { jobRef, type WritingJob } from './job';
import { orderPart } from './order';
import { startTurn } from './startTurn';
import { stopAfter } from './stops';
import { committerFor, TurnLost, type Outcome, type Turn } from './turn';
import { writePart } from './writePart';

const DEFAULT_JOBS_AT_ONCE = 8;
const MOST_BATCHES_AT_ONCE = 3;
/** A part that keeps bringing its instance down must not be tried for ever. */
const MOST_DEATHS = 3;
/** More than a batch and its second solve can take, with a second try at each. */
export const LONGEST_TURN_SECONDS = 300;

/** Gives the next job one turn, and says whether there was one. Any number of callers may try at once. */
export async function takeTurn(ports: CoursePorts): Promise<boolean> {
  const { db, now, author, writingJobs = DEFAULT_JOBS_AT_ONCE } = ports;
  const job = author && (await startTurn(ports, writingJobs));
  if (!job) return false;
  const ref = jobRef(db, job.courseId, job.key);
  const commit = committerFor(ports, job);
  const width = Math.min(MOST_BATCHES_AT_ONCE, writingJobs);

  const next = await whileRenewing(
    () => commit((transaction) => transaction.update(ref, { heldUntil: now() + CLAIM_MS })),
    async () => jobAfter(ports, job, await inTime(work(ports, { job, commit, width }))),
  ).catch((error: unknown): Partial<WritingJob> => {
    if (!isFailure(error) && !(error instanceof TurnLost)) logger.error(`${ref.id} was not written`, error);
    return { status: 'stopped', stop: stopAfter(error, job.stop, now()) };
  });

  await commit((transaction, { rank }) => {
    if (!next) return transaction.delete(ref);
    // It goes behind those who have been waiting meanwhile.
    const place = { rank: Math.max(rank, now()), calledAt: now() };
    return transaction.update(ref, { ...next, ...place, turnId: null, deaths: 0 });
  }).catch((error: unknown) => {
    if (!(error instanceof TurnLost)) throw error;
  });
  return true;
}

async function work(ports: CoursePorts, turn: Pick<Turn, 'job' | 'commit' | 'width'>): Promise<Outcome> {
  const { courseId, payer, deaths } = turn.job;
  if (deaths >= MOST_DEATHS) throw new Error(`${deaths} turns in a row never ended.`);
  const outline = await readOutline(ports.db, courseId);
  const paid: Turn['paid'] = (some) => withAllowance(ports, payer, 'writing', some);
  return writePart({ ...ports, ...turn, outline, author: authorFor(ports, outline), paid });
}

function inTime(outcome: Promise<Outcome>): Promise<Outcome> {
  const deadline = AbortSignal.timeout(LONGEST_TURN_SECONDS * 1000);
  const late = once(deadline, 'abort').then(() => Promise.reject<Outcome>(deadline.reason));
  return Promise.race([outcome, late]);
}

/** Null when the job is over. */
async function jobAfter(
  ports: CoursePorts,
  { courseId, payer, rank }: WritingJob,
  outcome: Outcome,
): Promise<Partial<WritingJob> | null> {
  if (outcome === 'whole') return null;
  if (outcome === 'more') return { status: 'queued', after: null, stop: null };
  const needed = await orderPart(ports, { courseId, key: outcome.needs, payer, rank });
  if (needed.status === 'stopped') return { status: 'stopped', stop: needed.stop };
  return { status: 'queued', after: jobRef(ports.db, courseId, outcome.needs).id, stop: null };
}
