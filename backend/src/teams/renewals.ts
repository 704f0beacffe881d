import { isFailure } from '@stepwell/domain/core/failure';
import { UK_TIME_ZONE, ukDateOf } from '@stepwell/domain/core/ukTime';
import { assignmentSchema, type Assignment } from '@stepwell/domain/teams/assignment';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { parsed } from '../core/documents';
import type { Deployment } from '../core/serve';
import type { CoursePorts } from '../courses/author';
import { ensureCourse } from '../courses/ensureCourse';
import { deliver, settleAll } from './deliver';
import { assignmentRefs } from './store';
import { compactTally } from './tallies';

/** Gives a fresh pathway to everyone whose pass is about to run out. */
export async function startDueRenewals(ports: CoursePorts, assignment: Assignment): Promise<void> {
  if (!assignment.renewMonths || assignment.withdrawnOn) return;
  const { standings } = assignmentRefs(ports.db, assignment);
  const { docs } = await standings.where('renewOn', '<=', ukDateOf(ports.now())).select().get();
  const uids = docs.map(({ id }) => id);
  if (uids.length > 0) await renew(ports, assignment, uids);
}

export async function renew(ports: CoursePorts, assignment: Assignment, uids: string[]): Promise<void> {
  await settleAll(ports, await onLatestCourse(ports, assignment), uids);
}

/** Guidance changes, so a renewal is on today's course. A goal that has left the catalogue keeps its last one. */
async function onLatestCourse(ports: CoursePorts, assignment: Assignment): Promise<Assignment> {
  const { goalType, goalRef } = assignment;
  const latest = await ensureCourse(ports, { goalType, goalRef }).catch((error: unknown) => {
    if (isFailure(error, 'notFound', 'conflict')) return null;
    throw error;
  });
  const courseId = latest?.outline.id ?? assignment.courseId;
  if (courseId !== assignment.courseId)
    await assignmentRefs(ports.db, assignment).assignment.update({ courseId });
  return { ...assignment, courseId };
}

/**
 * Each night, starts the renewals that have fallen due and finishes any delivery that failed part-way.
 * Opening a team starts its renewals too, and no status depends on either.
 */
export function makeRenewTraining(ports: CoursePorts, { region }: Pick<Deployment, 'region'>) {
  const { db, now } = ports;
  const when = { schedule: 'every day 04:00', timeZone: UK_TIME_ZONE };
  return onSchedule({ ...when, region, memory: '512MiB', timeoutSeconds: 540 }, async () => {
    const [renewing, undelivered] = await Promise.all([
      db.collectionGroup('standings').where('renewOn', '<=', ukDateOf(now())).select().get(),
      db.collectionGroup('assignments').where('delivered', '==', false).select().get(),
    ]);
    const paths = new Set([
      ...renewing.docs.flatMap(({ ref }) => ref.parent.parent?.path ?? []),
      ...undelivered.docs.map(({ ref }) => ref.path),
    ]);
    // One team's trouble must not hold up the others.
    for (const path of paths)
      await tend(ports, path).catch((error) => logger.error(`Could not renew ${path}`, error));
  });
}

async function tend(ports: CoursePorts, path: string): Promise<void> {
  const assignment = parsed(assignmentSchema, await ports.db.doc(path).get());
  if (!assignment) return;
  await startDueRenewals(ports, assignment);
  await deliver(ports, assignment);
  await compactTally(ports.db, assignmentRefs(ports.db, assignment).tallies);
}
