import { addDays, daysBetween, mondayOf, weekdayOf, type LocalDate } from '../core/dates';
import { sumBy } from '../core/numbers';
import type { Pace, Plan } from './pathway';

export const PACE_FACTOR: Record<Pace, number> = { light: 0.5, steady: 1, intensive: 1.5 };

export type Rhythm = Pick<Plan, 'weekdays' | 'pace' | 'sessionMinutes'>;
export type Calendar = Pick<Plan, 'weekdays' | 'pace'> & { startDate: LocalDate };

export const TIMES_OF_DAY = { morning: '08:00', afternoon: '13:00', evening: '19:00' };

/** Three evenings a week with rest between them. One is today, so a new learner can begin at once. */
export function defaultSchedule(today: LocalDate): Rhythm & Pick<Plan, 'timeSlots'> {
  const weekdays = [
    [1, 3, 5],
    [2, 4, 6],
  ].find((days) => days.includes(weekdayOf(today))) ?? [2, 4, 7];
  return { weekdays, timeSlots: [TIMES_OF_DAY.evening], sessionMinutes: 10, pace: 'steady' };
}

/** Weekdays chosen × the pace factor. The fraction is kept. */
export function sessionsPerWeek({ weekdays, pace }: Pick<Plan, 'weekdays' | 'pace'>): number {
  return weekdays.length * PACE_FACTOR[pace];
}

/** ceil(minutes / (session length × sessions a week)). */
export function weeksNeeded(minutes: number, rhythm: Rhythm): number {
  return Math.ceil(minutes / (rhythm.sessionMinutes * sessionsPerWeek(rhythm)));
}

export function projectedEnd(today: LocalDate, minutes: number, rhythm: Rhythm): LocalDate {
  return addDays(today, 7 * weeksNeeded(minutes, rhythm));
}

/** Light pace uses every other chosen day, and intensive pace doubles every other one. */
export function sessionsOn(date: LocalDate, { weekdays, pace, startDate }: Calendar): number {
  const elapsed = daysBetween(startDate, date);
  if (elapsed < 0 || !weekdays.includes(weekdayOf(date))) return 0;
  const inLastPartWeek = weekdays.filter((day) => (day - weekdayOf(startDate) + 7) % 7 < elapsed % 7).length;
  const earlierDays = Math.floor(elapsed / 7) * weekdays.length + inLastPartWeek;
  return Math.ceil((earlierDays + 1) * PACE_FACTOR[pace]) - Math.ceil(earlierDays * PACE_FACTOR[pace]);
}

/** The dates of the next `count` sessions, from `from` onwards. A date with two sessions appears twice. */
export function sessionDates(from: LocalDate, count: number, calendar: Calendar): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = from; dates.length < count && calendar.weekdays.length > 0; date = addDays(date, 1)) {
    dates.push(...Array<LocalDate>(sessionsOn(date, calendar)).fill(date));
  }
  return dates.slice(0, count);
}

/** The sessions that these plans ask for in a date's week. A first week that is cut short still takes a whole week of one. */
export function weeklyTarget(date: LocalDate, plans: readonly Calendar[]): number {
  if (plans.length === 0) return 0;
  const week = Array.from({ length: 7 }, (_, day) => addDays(mondayOf(date), day));
  const planned = sumBy(plans, (plan) => sumBy(week, (day) => sessionsOn(day, plan)));
  return Math.max(1, planned, Math.floor(Math.min(...plans.map(sessionsPerWeek))));
}
