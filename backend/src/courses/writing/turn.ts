import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { coursePartSchema, type CoursePart, type PartKey } from '@stepwell/domain/courses/part';
import type { Transaction } from 'firebase-admin/firestore';
import { parsed } from '../../core/documents';
import type { CorePorts } from '../../core/endpoint';
import type { CourseAuthor } from '../author';
import { jobRef, writingJobSchema, type WritingJob } from './job';

type Change = (transaction: Transaction, job: WritingJob) => unknown;

/** One spell of work on a job: a lesson, a brief, or one round of questions. */
export interface Turn extends CorePorts {
  job: WritingJob;
  author: CourseAuthor;
  outline: CourseOutline;
  /** How many batches of questions it may write side by side. */
  width: number;
  /** Charges the payer for the work's tokens, unless the work throws. */
  paid: (work: () => Promise<void>) => Promise<void>;
  /** Makes a change, unless the job has passed to another turn. */
  commit: (change: Change) => Promise<void>;
}

/** The part is whole, or needs another turn, or must wait for another part. */
export type Outcome = 'whole' | 'more' | { needs: PartKey };

export class TurnLost extends Error {}

export function committerFor({ db }: CorePorts, { courseId, key, turnId }: WritingJob): Turn['commit'] {
  const run = (change: Change) =>
    db.runTransaction(async (transaction) => {
      const job = parsed(writingJobSchema, await transaction.get(jobRef(db, courseId, key)));
      if (job?.turnId !== turnId) throw new TurnLost();
      await change(transaction, job);
    });
  // One at a time, because transactions that overlap on a document abort each other.
  let last = Promise.resolve();
  return (change) => (last = last.catch(() => {}).then(() => run(change)));
}

export const signed = ({ author }: Turn, body: object): CoursePart =>
  coursePartSchema.parse({ v: 1, author: author.authorship, ...body });
