import type { LocalDate, Weekday } from '../core/dates';
import { paceSchema, type Plan } from './pathway';
import { PACE_FACTOR, projectedEnd, sessionsPerWeek, type Rhythm } from './schedule';

const WEEK: Weekday[] = [1, 2, 3, 4, 5, 6, 7];

interface Deadline {
  today: LocalDate;
  deadline: LocalDate;
  minutesLeft: number;
}

export function fitsDeadline(rhythm: Rhythm, { today, deadline, minutesLeft }: Deadline): boolean {
  return projectedEnd(today, minutesLeft, rhythm) <= deadline;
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
  const weeklyMinutes = (other: Rhythm) => other.sessionMinutes * sessionsPerWeek(other);

  const fitting = withMoreDays(rhythm.weekdays)
    .flatMap((weekdays) =>
      lengths.flatMap((sessionMinutes) => paces.map((pace) => ({ weekdays, sessionMinutes, pace }))),
    )
    .filter((other) => fitsDeadline(other, deadline));
  return fitting.sort((a, b) => changes(a) - changes(b) || weeklyMinutes(a) - weeklyMinutes(b))[0] ?? null;
}

/** These days, then with one more, two more and so on. Each new day is the furthest from the others. */
function withMoreDays(weekdays: Weekday[]): Weekday[][] {
  const distance = (day: Weekday) =>
    Math.min(...weekdays.flatMap((other) => [(day - other + 7) % 7, (other - day + 7) % 7]));
  const [furthest] = WEEK.filter((day) => !weekdays.includes(day)).sort((a, b) => distance(b) - distance(a));
  return [weekdays, ...(furthest ? withMoreDays([...weekdays, furthest].sort()) : [])];
}
