import { DAY_MS, MINUTE_MS } from '@stepwell/domain/core/dates';
import { countSchema, formatVersion, idSchema } from '@stepwell/domain/core/fields';
import { partKeySchema } from '@stepwell/domain/courses/callables';
import type { PartKey } from '@stepwell/domain/courses/part';
import { writingProgressSchema } from '@stepwell/domain/courses/writing';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { opened } from '../../core/documents';

const stopSchema = z.object({
  problem: z.string(),
  /** The cause is the payer's allowance or account, so anyone else may start the job again at once. */
  isPayers: z.boolean(),
  /** Stops in a row, and when the first was. */
  count: countSchema,
  since: z.number(),
  retryAt: z.number(),
});
export type Stop = z.infer<typeof stopSchema>;

/** One part that is still to be written. It is deleted when the part is whole. */
export const writingJobSchema = z.object({
  v: formatVersion(1),
  courseId: idSchema,
  key: partKeySchema,
  /** Whose allowance pays. That is why jobs are kept outside the course. */
  payer: z.string(),
  status: writingProgressSchema.shape.status,
  /** The lowest goes first. */
  rank: z.number(),
  /** A job that must end first. */
  after: z.string().nullable(),
  /** Only this turn may store anything. It is given up for dead once `heldUntil` has passed. */
  turnId: z.string().nullable(),
  heldUntil: z.number(),
  /** Turns in a row that never ended. */
  deaths: countSchema,
  /** When it was last put in line, or the writer was last reminded of it. */
  calledAt: z.number(),
  /** For each kind of question that has failed its checks: in how many turns, and the latest reason. */
  misses: z.record(z.string(), z.object({ tries: countSchema, problem: z.string() })),
  stop: stopSchema.nullable(),
});
export type WritingJob = z.infer<typeof writingJobSchema>;

export const writingJobs = (db: Firestore) => db.collection('writingJobs');

export const jobRef = (db: Firestore, courseId: string, { kind, id }: PartKey) =>
  writingJobs(db).doc(`${courseId}_${kind}_${id}`);

/** Work for later stands behind all that someone is waiting for. It is spaced out, so that learners' downloads take turns. */
export const rankFor = (now: number, place: number, ahead: boolean) =>
  ahead ? now + DAY_MS + place * MINUTE_MS : now + place;

export const isAwaited = ({ rank }: Pick<WritingJob, 'rank'>, now: number) => rank < now + MINUTE_MS;

/** Questions are solved again after they are written, so they get longer. */
export const isOverdue = ({ key, rank, stop }: WritingJob, now: number) =>
  !stop && now - rank > (key.kind === 'lesson' ? MINUTE_MS / 2 : MINUTE_MS);

export const isDead = ({ status, heldUntil }: WritingJob, now: number) =>
  status === 'writing' && heldUntil <= now;

const paidForBy = async (db: Firestore, uid: string) =>
  (await writingJobs(db).where('payer', '==', uid).get()).docs;

export async function partsOrderedBy(db: Firestore, uid: string) {
  const jobs = (await paidForBy(db, uid)).map((stored) => opened(writingJobSchema, stored));
  return jobs.map(({ courseId, key, status }) => ({ courseId, ...key, status }));
}

/** Anyone else who is waiting for one of these parts orders it again. */
export async function forgetOrdersOf(db: Firestore, uid: string): Promise<void> {
  await Promise.all((await paidForBy(db, uid)).map(({ ref }) => ref.delete()));
}
