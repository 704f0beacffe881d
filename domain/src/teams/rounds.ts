import { addDays, type LocalDate } from '../core/dates';
import { ukDateOf } from '../core/ukTime';
import { isSameCourse } from '../courses/identity';
import type { Assignment } from './assignment';
import { onRenewalPeriod, passThatCounts, withPass } from './passes';
import { listed } from './person';
import type { Completion, Standing } from './standing';
import type { Member } from './team';

/** The least time that anyone has if they get an assignment after the day that it was made. */
export const LATE_JOINER_DAYS = 28;

const NO_WORK = {
  results: [],
  score: null,
  attempts: 0,
  progress: 0,
  renewOn: null,
  workedOn: null,
  firstScores: {},
  waitingIds: [],
} satisfies Partial<Standing>;

interface Facts {
  assignment: Assignment;
  member: Member | null;
  standing: Standing | null;
  /** Where they stood when they left the team, or were taken off the assignment. */
  shelved?: Standing;
  /** Their completions in this team, newest first. They matter only to a newcomer, or on a new renewal period. */
  passes?: Completion[];
  today: LocalDate;
  /** Used if a round starts. */
  newPathwayId: string;
}

export function isFor({ memberIds }: Assignment, member: Member | null): member is Member {
  return !!member && !member.leaving && memberIds?.includes(member.uid) !== false;
}

/**
 * The standing that someone should have today, or null if the assignment is not for them. Assigning,
 * joining, editing, renewing, withdrawing and leaving all come down to this, so each is safe to repeat.
 */
export function rightfulStanding(facts: Facts): Standing | null {
  const { assignment, member, standing, shelved, today } = facts;
  const { dueDate, renewMonths } = assignment;
  if (assignment.withdrawnOn)
    return standing && { ...standing, pathwayId: null, renewOn: null, waitingIds: [] };
  if (!isFor(assignment, member)) return null;

  const known = standing ?? (shelved && { ...shelved, ...listed(member) });
  const current = known ? afterRetake(known, facts) : firstStanding(member, facts);
  if (current.stage !== 'passed') {
    const { earliestDue = earliestDueFrom(member.joinedOn, assignment) } = current;
    return { ...current, renewMonths, dueOn: dueDate > earliestDue ? dueDate : earliestDue };
  }
  if (isUnfinished(current))
    return current.renewMonths === renewMonths ? current : renewingOnNewPeriod(current, facts);
  const passed = current.renewMonths === renewMonths ? current : onRenewalPeriod(current, renewMonths, today);
  return isDueToRenew(passed, today) ? nextRound(passed, facts) : passed;
}

/** True of a renewal that is under way, too. */
export const isUnfinished = ({ progress }: Standing) => progress < 100;

export function isDueToRenew({ renewOn }: Standing, today: LocalDate): boolean {
  return renewOn !== null && renewOn <= today;
}

function earliestDueFrom(start: LocalDate, { retake, createdAt, leastDays = 0 }: Assignment): LocalDate {
  const isLater = start > (retake?.on ?? ukDateOf(createdAt));
  return isLater ? addDays(start, Math.max(LATE_JOINER_DAYS, leastDays)) : start;
}

function firstStanding(member: Member, { assignment, passes = [], today, newPathwayId }: Facts): Standing {
  const { id: assignmentId, teamId, dueDate, renewMonths, retake } = assignment;
  const first: Standing = {
    v: 1,
    ...listed(member),
    ...NO_WORK,
    ...(retake && { retakeId: retake.id }),
    teamId,
    assignmentId,
    round: 1,
    pathwayId: newPathwayId,
    stage: 'notStarted',
    dueOn: dueDate,
    earliestDue: earliestDueFrom(today, assignment),
    renewMonths,
    completedOn: null,
    late: false,
  };
  const pass = passThatCounts(passes, assignment, today);
  return pass ? onRenewalPeriod(withPass({ ...first, pathwayId: null }, pass), renewMonths, today) : first;
}

/** A renewal that is no longer due is called off, unless that would waste work which can still count. */
function renewingOnNewPeriod(standing: Standing, { assignment, passes = [], today }: Facts): Standing {
  const moved = onRenewalPeriod(standing, assignment.renewMonths, today);
  const { dueOn, renewOn, results, waitingIds } = moved;
  const goesOn = isDueToRenew(moved, today) || (dueOn ? results : waitingIds).length > 0;
  const pass = passes.find(
    ({ completedOn, courseId }) =>
      completedOn === standing.completedOn && isSameCourse(courseId, assignment.courseId),
  );
  if (goesOn || !pass) return { ...moved, dueOn: dueOn ?? standing.dueOn, renewOn: null };
  return { ...withPass(moved, pass), dueOn, renewOn, pathwayId: null, needsHelp: false };
}

function nextRound(standing: Standing, { newPathwayId }: Facts): Standing {
  return { ...standing, ...NO_WORK, round: standing.round + 1, pathwayId: newPathwayId };
}

/** A retake ends each pass, once. Anyone who is part of the way through carries on. */
function afterRetake(standing: Standing, facts: Facts): Standing {
  const { assignment, today } = facts;
  if (!assignment.retake || standing.retakeId === assignment.retake.id) return standing;
  const asked = { ...standing, retakeId: assignment.retake.id };
  if (asked.stage !== 'passed') return asked;
  const round = isUnfinished(asked) ? asked : nextRound(asked, facts);
  return {
    ...round,
    stage: round.results.length > 0 ? 'inProgress' : 'notStarted',
    earliestDue: earliestDueFrom(today, assignment),
    completedOn: null,
    late: false,
  };
}
