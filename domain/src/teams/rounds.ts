import { addDays, type LocalDate } from '../core/dates';
import type { Assignment } from './assignment';
import { listed } from './person';
import { RENEWAL_NOTICE_DAYS, type Completion, type Standing } from './standing';
import type { Member } from './team';

/** What someone gets if they join after the due date, so that nobody starts overdue. */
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
  /** Their latest completion of this assignment, which still counts if they left and came back. */
  earlierPass?: Completion;
  today: LocalDate;
  /** Used if a round starts. */
  newPathwayId: string;
}

/**
 * The standing that someone should have today, or null if the assignment is not for them. Assigning,
 * joining, moving a date, renewing, withdrawing and leaving all come down to this, so each is safe to repeat.
 */
export function rightfulStanding(facts: Facts): Standing | null {
  const { assignment, member, standing, earlierPass, today, newPathwayId: pathwayId } = facts;
  if (!member || member.leaving || assignment.memberIds?.includes(member.uid) === false) return null;
  if (assignment.withdrawnOn)
    return standing && { ...standing, pathwayId: null, renewOn: null, waitingIds: [] };

  const first = firstRound(assignment, member, pathwayId);
  const current = standing ?? (earlierPass ? withPass({ ...first, pathwayId: null }, earlierPass) : first);
  if (current.stage !== 'passed') return { ...current, dueOn: first.dueOn };
  return isDueToRenew(current, today)
    ? { ...current, ...NO_WORK, round: current.round + 1, pathwayId }
    : current;
}

export function isDueToRenew({ renewOn }: Standing, today: LocalDate): boolean {
  return renewOn !== null && renewOn <= today;
}

function firstRound(assignment: Assignment, member: Member, pathwayId: string): Standing {
  const { id: assignmentId, teamId, dueDate, renewMonths } = assignment;
  return {
    v: 1,
    ...listed(member),
    ...NO_WORK,
    teamId,
    assignmentId,
    round: 1,
    pathwayId,
    stage: 'notStarted',
    dueOn: member.joinedOn > dueDate ? addDays(member.joinedOn, LATE_JOINER_DAYS) : dueDate,
    renewMonths,
    completedOn: null,
    late: false,
  };
}

export function withPass(standing: Standing, completion: Completion): Standing {
  const { round, results, score, attempts, completedOn, late, validUntil } = completion;
  return {
    ...standing,
    round,
    results,
    score,
    attempts,
    completedOn,
    late,
    stage: 'passed',
    progress: 100,
    dueOn: validUntil,
    renewOn: validUntil && addDays(validUntil, -RENEWAL_NOTICE_DAYS),
  };
}
