import { randomUUID } from 'node:crypto';
import type { Query } from 'firebase-admin/firestore';
import { CLAIM_MS, wonRace } from '../../core/claim';
import { opened } from '../../core/documents';
import type { CorePorts } from '../../core/endpoint';
import { isAwaited, isDead, writingJobs, writingJobSchema, type WritingJob } from './job';

/** A running job holds up at most its concept's other lessons, bank and sealed questions. */
const QUEUED_TO_READ_FOR_EACH = 5;

async function jobsIn(query: Query) {
  return (await query.get()).docs.map((stored) => ({ stored, job: opened(writingJobSchema, stored) }));
}

async function nextInLine({ db, now }: CorePorts, atOnce: number) {
  const begun = await jobsIn(writingJobs(db).where('status', '==', 'writing'));
  const running = begun.filter(({ job }) => !isDead(job, now()));
  if (running.length >= atOnce) return undefined;
  const line = writingJobs(db).where('status', '==', 'queued').orderBy('rank');
  const unfinished = [...begun, ...(await jobsIn(line.limit(QUEUED_TO_READ_FOR_EACH * (atOnce + 1))))];

  // Half of the places are kept for learners who are waiting.
  const hasRoomAhead = running.filter(({ job }) => !isAwaited(job, now())).length < atOnce / 2;
  for (const next of unfinished) {
    const { job } = next;
    if (running.includes(next) || !(hasRoomAhead || isAwaited(job, now()))) continue;
    if (!job.after) return next;
    if (unfinished.some(({ stored }) => stored.id === job.after)) continue;
    // What it waits for may be further back than was read.
    if ((await writingJobs(db).doc(job.after).get()).get('status') !== 'queued') return next;
  }
  return undefined;
}

/** Takes the job that should go next. Null if there is none, or if `atOnce` are running on any instances. */
export async function startTurn(ports: CorePorts, atOnce: number): Promise<WritingJob | null> {
  const { db, now } = ports;
  for (;;) {
    // Every start rewrites this document, on condition that no other start has done so since the count began.
    const gate = await db.collection('writingTurns').doc('latest').get();
    const next = await nextInLine(ports, atOnce);
    if (!next) return null;

    const { stored, job } = next;
    const deaths = job.deaths + Number(job.status === 'writing');
    const turn = { status: 'writing' as const, turnId: randomUUID(), heldUntil: now() + CLAIM_MS, deaths };
    const mark = { v: 1, turnId: turn.turnId };
    const start = db.batch().update(stored.ref, turn, { lastUpdateTime: stored.updateTime });
    if (gate.exists) start.update(gate.ref, mark, { lastUpdateTime: gate.updateTime });
    else start.create(gate.ref, mark);
    if (await wonRace(start.commit())) return { ...job, ...turn };
  }
}
