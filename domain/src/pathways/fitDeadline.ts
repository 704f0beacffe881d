import { daysBetween, type LocalDate, type Weekday } from '../core/dates';
import { paceSchema, type Plan } from './pathway';
import { PACE_FACTOR, sessionsPerWeek, weeksNeeded, type Rhythm } from './schedule';
import { lastDayOf, timetableOf, type Workload } from './timetable';

const WEEK: Weekday[] = [1, 2, 3, 4, 5, 6, 7];

type Deadline = Workload & { deadline: LocalDate };

export const weeklyMinutes = (rhythm: Rhythm) => rhythm.sessionMinutes * sessionsPerWeek(rhythm);

export function fitsDeadline(rhythm: Rhythm, { deadline, ...workload }: Deadline): boolean {
  return lastDayOf(timetableOf(workload, rhythm), workload.today) <= deadline;
}

/**
 * The plan that finishes in time and is nearest to this one: it changes the fewest of days, length and
 * pace, then adds the fewest minutes a week. It is this plan if that fits already, and null if none does.
 */
export function smallestChangeToFit(
  rhythm: Rhythm,
  deadline: Deadline,
  offeredLengths: readonly Plan['sessionMinutes'][],
): Rhythm | null {
  const lengths = offeredLengths.filter((minutes) => minutes >= rhythm.sessionMinutes);
  const paces = paceSchema.options.filter((pace) => PACE_FACTOR[pace] >= PACE_FACTOR[rhythm.pace]);
  const changes = (other: Rhythm) =>
    Number(other.weekdays.length !== rhythm.weekdays.length) +
    Number(other.sessionMinutes !== rhythm.sessionMinutes) +
    Number(other.pace !== rhythm.pace);

  const nearestFirst = withMoreDays(rhythm.weekdays)
    .flatMap((weekdays) =>
      lengths.flatMap((sessionMinutes) => paces.map((pace) => ({ weekdays, sessionMinutes, pace }))),
    )
    .sort((a, b) => changes(a) - changes(b) || weeklyMinutes(a) - weeklyMinutes(b));
  // Dating a plan that would take years is slow, and one that is weeks too long needs no dating.
  const weeksAllowed = daysBetween(deadline.today, deadline.deadline) / 7 + 3;
  const mayFit = (other: Rhythm) => weeksNeeded(deadline.courseMap.minutesLeft, other) <= weeksAllowed;
  return nearestFirst.find((other) => mayFit(other) && fitsDeadline(other, deadline)) ?? null;
}

/** These days, then with one more, two more and so on. Each new day is the furthest from the others. */
function withMoreDays(weekdays: Weekday[]): Weekday[][] {
  const distance = (day: Weekday) =>
    Math.min(...weekdays.flatMap((other) => [(day - other + 7) % 7, (other - day + 7) % 7]));
  const [furthest] = WEEK.filter((day) => !weekdays.includes(day)).sort((a, b) => distance(b) - distance(a));
  return [weekdays, ...(furthest ? withMoreDays([...weekdays, furthest].sort()) : [])];
}
