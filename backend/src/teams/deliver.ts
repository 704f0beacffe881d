import { chunked } from '@stepwell/domain/core/lists';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { assignmentSchema } from '@stepwell/domain/teams/assignment';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { readOutline } from '../courses/store';
import { recount } from './recount';
import { settle } from './settle';
import { assignmentRefs, teamRefs, type AssignmentKey } from './store';

const PEOPLE_PER_TRANSACTION = 100;

/** Settles any number of people, a transaction at a time. */
export async function settleAll(ports: CorePorts, key: AssignmentKey, uids: string[]): Promise<void> {
  const outlines: Record<string, Promise<CourseOutline>> = {};
  const outlineOf = (courseId: string) => (outlines[courseId] ??= readOutline(ports.db, courseId));
  for (const some of chunked(uids, PEOPLE_PER_TRANSACTION)) {
    const recounts = await settle(ports, key, some, outlineOf);
    await Promise.all(recounts.map((person) => recount(ports.db, key, person)));
  }
}

/**
 * Carries an assignment's latest change to everyone that it is for. Someone who joins meanwhile is not
 * missed: they are stored before they list the assignments, and this is stored before it lists the members.
 */
export async function deliver(ports: CorePorts, key: AssignmentKey): Promise<void> {
  const { db } = ports;
  const stored = await assignmentRefs(db, key).assignment.get();
  const assignment = parsed(assignmentSchema, stored);
  if (!assignment || assignment.delivered) return;

  const { memberIds } = assignment;
  // Someone who has a standing may have been taken off the list.
  const list = memberIds ? assignmentRefs(db, key).standings : teamRefs(db, key.teamId).members;
  const { docs } = await list.select().get();
  await settleAll(ports, assignment, [...new Set([...(memberIds ?? []), ...docs.map(({ id }) => id)])]);

  await db.runTransaction(async (transaction) => {
    const { updateTime } = await transaction.get(stored.ref);
    // A change made meanwhile has a delivery of its own to finish.
    if (updateTime && stored.updateTime?.isEqual(updateTime))
      transaction.update(stored.ref, { delivered: true });
  });
}
