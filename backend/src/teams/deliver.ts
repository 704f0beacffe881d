import { chunked } from '@stepwell/domain/core/lists';
import { assignmentSchema, type Assignment } from '@stepwell/domain/teams/assignment';
import type { Completion } from '@stepwell/domain/teams/standing';
import { parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { readOutline } from '../courses/store';
import { settle } from './settle';
import { assignmentRefs, teamRefs, type AssignmentKey } from './store';

const PEOPLE_PER_TRANSACTION = 100;

/** Settles any number of people, a transaction at a time. */
export async function settleAll(
  ports: CorePorts,
  assignment: Assignment,
  uids: string[],
  earlierPasses?: Completion[],
): Promise<void> {
  const outline = await readOutline(ports.db, assignment.courseId);
  for (const some of chunked(uids, PEOPLE_PER_TRANSACTION)) {
    await settle(ports, assignment, { uids: some, outline, earlierPasses });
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

  const everyone = async () =>
    (await teamRefs(db, key.teamId).members.select().get()).docs.map(({ id }) => id);
  await settleAll(ports, assignment, assignment.memberIds ?? (await everyone()));

  await db.runTransaction(async (transaction) => {
    const { updateTime } = await transaction.get(stored.ref);
    // A change made meanwhile has a delivery of its own to finish.
    if (updateTime && stored.updateTime?.isEqual(updateTime))
      transaction.update(stored.ref, { delivered: true });
  });
}
