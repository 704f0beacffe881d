import { MINUTE_MS } from '@stepwell/domain/core/dates';
import { isFailure } from '@stepwell/domain/core/failure';
import { groupBy } from '@stepwell/domain/core/lists';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { assignmentSchema, type Assignment } from '@stepwell/domain/teams/assignment';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { parsed } from '../core/documents';
import type { CoursePorts } from '../courses/author';
import { ensureCourse } from '../courses/ensureCourse';
import { deliver, settleAll } from './deliver';
import { assignmentRefs } from './store';
import { compactTally } from './tallies';

const RENEWALS_AT_ONCE = 100;
const DELIVERIES_AT_ONCE = 20;
/** The function has nine minutes. Nothing new is begun after these, and what is left waits a night. */
const MINUTES_FOR = { renewals: 5, deliveries: 7 };

/** Gives a fresh pathway to those whose pass is about to run out. Any more than one batch wait for the next call. */
export async function startDueRenewals(ports: CoursePorts, assignment: Assignment): Promise<void> {
  if (!assignment.renewMonths || assignment.withdrawnOn) return;
  const { docs } = await dueToRenew(ports, assignmentRefs(ports.db, assignment).standings).get();
  const uids = docs.map(({ id }) => id);
  if (uids.length > 0) await renew(ports, assignment, uids);
}

/** The longest wait first. */
function dueToRenew({ now }: CoursePorts, standings: Query): Query {
  return standings
    .where('renewOn', '<=', ukDateOf(now()))
    .orderBy('renewOn')
    .select('renewOn')
    .limit(RENEWALS_AT_ONCE);
}

/** Guidance changes, so a renewal is on today's course. */
export async function renew(ports: CoursePorts, assignment: Assignment, uids: string[]): Promise<void> {
  const courseId = await latestCourseId(ports, assignment);
  if (courseId !== assignment.courseId)
    await assignmentRefs(ports.db, assignment).assignment.update({ courseId });
  await settleAll(ports, assignment, uids);
}

/** A goal that has left the catalogue keeps its last course. */
export async function latestCourseId(ports: CoursePorts, { goalType, goalRef, courseId }: Assignment) {
  const latest = await ensureCourse(ports, { goalType, goalRef }).catch((error: unknown) => {
    if (isFailure(error, 'notFound', 'conflict')) return null;
    throw error;
  });
  return latest?.outline.id ?? courseId;
}

/** By cursor, so that a document which keeps failing is passed over and not read for ever. */
async function* batchesOf(limited: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  for (
    let { docs } = await limited.get();
    docs.length > 0;
    { docs } = await limited.startAfter(docs.at(-1)).get()
  )
    yield docs;
}

/**
 * Each night, starts the renewals that have fallen due and finishes any delivery that failed part-way.
 * Opening a team starts its renewals too, and no status depends on either.
 */
export async function renewTraining(ports: CoursePorts): Promise<void> {
  const { db, now } = ports;

  async function tend(
    found: Query,
    pathOf: (stored: QueryDocumentSnapshot) => string,
    until: number,
    work: (assignment: Assignment, ids: string[]) => Promise<void>,
  ) {
    for await (const batch of batchesOf(found)) {
      for (const [path, docs] of groupBy(batch, pathOf)) {
        if (now() >= until) return logger.warn(`Out of time before ${path}`);
        try {
          const assignment = parsed(assignmentSchema, await db.doc(path).get());
          if (!assignment) continue;
          await work(
            assignment,
            docs.map(({ id }) => id),
          );
          await compactTally(db, assignmentRefs(db, assignment).tallies);
        } catch (error) {
          // One team's trouble must not hold up the others.
          logger.error(`Could not renew ${path}`, error);
        }
      }
    }
  }

  const start = now();
  await tend(
    dueToRenew(ports, db.collectionGroup('standings')),
    ({ ref }) => ref.parent.parent?.path ?? '',
    start + MINUTES_FOR.renewals * MINUTE_MS,
    (assignment, uids) => renew(ports, assignment, uids),
  );
  await tend(
    db.collectionGroup('assignments').where('delivered', '==', false).select().limit(DELIVERIES_AT_ONCE),
    ({ ref }) => ref.path,
    start + MINUTES_FOR.deliveries * MINUTE_MS,
    (assignment) => deliver(ports, assignment),
  );
}
