import { isDeepStrictEqual } from 'node:util';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import {
  dueDateFrom,
  MAX_ASSIGNMENTS,
  MAX_CHOSEN_PEOPLE,
  MAX_OPEN_ASSIGNMENTS,
  type Assignment,
} from '@stepwell/domain/teams/assignment';
import type { Change } from '@stepwell/domain/teams/changes';
import { NAME_KEYS } from '@stepwell/domain/teams/person';
import type { Firestore } from 'firebase-admin/firestore';
import { readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { ensureCourse } from '../courses/ensureCourse';
import { inManagerTransaction, managedTeam } from './access';
import { deliver } from './deliver';
import { assignmentsOf, foundAssignment, teamRefs } from './store';

export async function assign(ports: CoursePorts, uid: string, change: Change<'assign'>): Promise<void> {
  const { db, now } = ports;
  const { teamId, assignmentId: id, goalType, goalRef, dueDate, renewMonths } = change;
  await managedTeam(db, uid, teamId);
  checkDueDate(ports, dueDate);
  checkRoom((await assignmentsOf(db, teamId)).filter((other) => other.id !== id));
  const memberIds = change.memberIds && (await inTeam(db, teamId, change.memberIds));
  const { goal, outline } = await ensureCourse(ports, { goalType, goalRef });
  const inCourse = new Set(assessmentsOf(outline).map(({ type }) => type));
  const extraProof = [...new Set(change.extraProof)].filter((type) => inCourse.has(type));
  const terms = { goalType, goalRef, dueDate, renewMonths, memberIds, extraProof };

  await inManagerTransaction(db, uid, teamId, async (transaction, team) => {
    const ref = teamRefs(db, teamId).assignments.doc(id);
    const stored = await transaction.get(ref);
    if (stored.exists) return checkRepeat(foundAssignment(stored), terms);
    transaction.create(ref, {
      v: 1,
      id,
      teamId,
      ...terms,
      teamName: team.name,
      title: goal.title,
      courseId: outline.id,
      createdAt: now(),
      withdrawnOn: null,
      delivered: false,
      nameKeys: NAME_KEYS,
    } satisfies Assignment);
  });
  await deliver(ports, { teamId, id });
}

export async function addPeople(ports: CorePorts, uid: string, change: Change<'addPeople'>): Promise<void> {
  await managedTeam(ports.db, uid, change.teamId);
  const added = await inTeam(ports.db, change.teamId, change.memberIds);
  await revise(ports, uid, change, (assignment) => {
    const { memberIds: chosen } = stillOpen(assignment);
    const memberIds = chosen && [...new Set([...chosen, ...added])];
    if (memberIds && memberIds.length > MAX_CHOSEN_PEOPLE) {
      throw new Failure(
        'limit',
        `One assignment can name ${MAX_CHOSEN_PEOPLE} people. Make another for the rest.`,
      );
    }
    return { memberIds };
  });
}

export function moveDueDate(ports: CorePorts, uid: string, change: Change<'moveDueDate'>): Promise<void> {
  return revise(ports, uid, change, (assignment) => {
    stillOpen(assignment);
    checkDueDate(ports, change.dueDate);
    return { dueDate: change.dueDate };
  });
}

export function withdraw(ports: CorePorts, uid: string, change: Change<'withdraw'>): Promise<void> {
  return revise(ports, uid, change, ({ withdrawnOn }) => ({
    withdrawnOn: withdrawnOn ?? ukDateOf(ports.now()),
  }));
}

export async function finishDelivery(ports: CorePorts, uid: string, change: Change<'finishDelivery'>) {
  await managedTeam(ports.db, uid, change.teamId);
  await deliver(ports, { teamId: change.teamId, id: change.assignmentId });
}

async function revise(
  ports: CorePorts,
  uid: string,
  { teamId, assignmentId: id }: { teamId: string; assignmentId: string },
  changesTo: (assignment: Assignment) => Partial<Assignment>,
): Promise<void> {
  const ref = teamRefs(ports.db, teamId).assignments.doc(id);
  await inManagerTransaction(ports.db, uid, teamId, async (transaction) => {
    transaction.update(ref, { ...changesTo(foundAssignment(await transaction.get(ref))), delivered: false });
  });
  await deliver(ports, { teamId, id });
}

/** A second try with different terms must not look as if they were saved. */
function checkRepeat(stored: Assignment, terms: Partial<Assignment>): void {
  if (!isDeepStrictEqual(stored, { ...stored, ...terms })) {
    throw new Failure(
      'conflict',
      'This was already assigned with your earlier choices. Go back to the team to edit it.',
    );
  }
}

function stillOpen(assignment: Assignment): Assignment {
  if (assignment.withdrawnOn)
    throw new Failure('conflict', 'That assignment was withdrawn. Assign the goal again.');
  return assignment;
}

function checkDueDate({ now }: CorePorts, dueDate: LocalDate): void {
  const problem = dueDateFrom(ukDateOf(now())).safeParse(dueDate).error?.issues[0];
  if (problem) throw new Failure('invalid', problem.message);
}

function checkRoom(others: Assignment[]): void {
  if (others.filter(({ withdrawnOn }) => !withdrawnOn).length >= MAX_OPEN_ASSIGNMENTS) {
    throw new Failure(
      'limit',
      `A team can have ${MAX_OPEN_ASSIGNMENTS} open assignments. Withdraw one first.`,
    );
  }
  if (others.length >= MAX_ASSIGNMENTS) {
    throw new Failure(
      'limit',
      `This team has had ${MAX_ASSIGNMENTS} assignments. Create a new team for more.`,
    );
  }
}

async function inTeam(db: Firestore, teamId: string, uids: string[]): Promise<string[]> {
  const { members } = teamRefs(db, teamId);
  const found = await readAll(
    db,
    [...new Set(uids)].map((uid) => members.doc(uid)),
  );
  if (found.some(({ exists }) => !exists)) {
    throw new Failure('invalid', 'Someone you chose is not in this team. Choose the people again.');
  }
  return found.map(({ id }) => id);
}
