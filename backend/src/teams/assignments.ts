import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { daysBetween, type LocalDate } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { assessmentsOf } from '@stepwell/domain/courses/outline';
import { soonestFinishes } from '@stepwell/domain/teams/assignedPathway';
import {
  assignmentSchema,
  dueDateFrom,
  MAX_ASSIGNMENTS,
  MAX_CHOSEN_PEOPLE,
  MAX_OPEN_ASSIGNMENTS,
  openAssignmentOf,
  type Assignment,
  type Terms,
} from '@stepwell/domain/teams/assignment';
import type { Change } from '@stepwell/domain/teams/changes';
import { NAME_KEYS } from '@stepwell/domain/teams/person';
import type { Firestore } from 'firebase-admin/firestore';
import { parsed, parsedById, readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { ensureCourse } from '../courses/ensureCourse';
import { readOutline } from '../courses/store';
import { inManagerTransaction, managedTeam } from './access';
import { deliver } from './deliver';
import { latestCourseId } from './renewals';
import { foundAssignment, teamRefs } from './store';

type Wanted = GoalKey & { assignmentId: string };

export function assign(ports: CoursePorts, uid: string, change: Change<'assign'>): Promise<void> {
  const retake = change.retakeId && { retake: { id: change.retakeId, on: ukDateOf(ports.now()) } };
  return assignCourses(ports, uid, { ...change, ...retake, courses: [change] }, (terms) => terms);
}

/** An induction for a few new people must not move everyone else's dates, so a course keeps any terms that it has. */
export function assignTogether(ports: CoursePorts, uid: string, change: Change<'assignTogether'>) {
  return assignCourses(ports, uid, change, () => ({}));
}

/**
 * A team has one open assignment for each course. An id that it has already names the one to edit. A new id for a
 * course that is assigned adds the people to that assignment, with as much of the terms as `forExisting` gives.
 */
async function assignCourses(
  ports: CoursePorts,
  uid: string,
  asked: Terms & Pick<Assignment, 'teamId' | 'retake'> & { courses: Wanted[] },
  forExisting: (terms: Terms) => Partial<Terms>,
): Promise<void> {
  const { db, now } = ports;
  const { teamId, dueDate, renewMonths, retake } = asked;
  const { assignments } = teamRefs(db, teamId);
  await managedTeam(db, uid, teamId);
  const memberIds = asked.memberIds && (await inTeam(db, teamId, asked.memberIds));
  const courses = await Promise.all(asked.courses.map((wanted) => courseOf(ports, teamId, wanted)));

  const changedIds = await inManagerTransaction(db, uid, teamId, async (transaction, team) => {
    const all = parsedById(assignmentSchema, (await transaction.get(assignments)).docs);
    const changed = courses.map(({ outline, ...course }) => {
      const inCourse = new Set(assessmentsOf(outline).map(({ type }) => type));
      const extraProof = [...new Set(asked.extraProof)].filter((type) => inCourse.has(type));
      const terms = { dueDate, renewMonths, memberIds, extraProof, ...(retake && { retake }) };
      const existing = all[course.id] ?? openAssignmentOf(Object.values(all), outline.id);
      const before = existing
        ? stillOpen(existing)
        : {
            v: 1 as const,
            ...course,
            ...terms,
            teamId,
            createdAt: now(),
            withdrawnOn: null,
            nameKeys: NAME_KEYS,
          };
      const edits =
        before.id === course.id
          ? terms
          : { ...forExisting(terms), memberIds: together(before.memberIds, memberIds) };
      const after: Assignment = {
        ...before,
        ...edits,
        teamName: team.name,
        courseId: outline.id,
        leastDays: course.leastDays,
        delivered: false,
      };
      if (after.dueDate !== existing?.dueDate || retake) checkDueDate(ports, after.dueDate);
      all[after.id] = after;
      return after;
    });
    checkRoom(Object.values(all));
    for (const assignment of changed) transaction.set(assignments.doc(assignment.id), assignment);
    return changed.map(({ id }) => id);
  });
  for (const id of changedIds) await deliver(ports, { teamId, id });
}

/** An assignment keeps its goal, and can still be edited if that has left the catalogue. */
async function courseOf(ports: CoursePorts, teamId: string, { assignmentId: id, goalType, goalRef }: Wanted) {
  const stored = parsed(assignmentSchema, await teamRefs(ports.db, teamId).assignments.doc(id).get());
  const { goal, outline } = stored
    ? { goal: stored, outline: await readOutline(ports.db, await latestCourseId(ports, stored)) }
    : await ensureCourse(ports, { goalType, goalRef });
  const today = ukDateOf(ports.now());
  const leastDays = daysBetween(today, soonestFinishes(outline, today).forEveryone);
  return { id, goalType, goalRef, title: goal.title, leastDays, outline };
}

function together(some: Terms['memberIds'], others: Terms['memberIds']): Terms['memberIds'] {
  const all = some && others && [...new Set([...some, ...others])];
  if (all && all.length > MAX_CHOSEN_PEOPLE)
    throw new Failure(
      'limit',
      `Training can name ${MAX_CHOSEN_PEOPLE} people. For more, assign it to everyone.`,
    );
  return all;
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

function stillOpen(assignment: Assignment): Assignment {
  if (assignment.withdrawnOn)
    throw new Failure('conflict', 'That assignment was withdrawn. Assign the goal again.');
  return assignment;
}

function checkDueDate({ now }: CorePorts, dueDate: LocalDate): void {
  const problem = dueDateFrom(ukDateOf(now())).safeParse(dueDate).error?.issues[0];
  if (problem) throw new Failure('invalid', problem.message);
}

function checkRoom(all: Assignment[]): void {
  if (all.filter(({ withdrawnOn }) => !withdrawnOn).length > MAX_OPEN_ASSIGNMENTS)
    throw new Failure(
      'limit',
      `A team can have ${MAX_OPEN_ASSIGNMENTS} open assignments. Withdraw one first.`,
    );
  if (all.length > MAX_ASSIGNMENTS)
    throw new Failure(
      'limit',
      `A team can have ${MAX_ASSIGNMENTS} assignments in all. Create a new team for more.`,
    );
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
