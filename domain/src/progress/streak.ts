import { z } from 'zod';
import { addDays, daysBetween, localDateSchema, mondayOf, type LocalDate } from '../core/dates';
import { countSchema } from '../core/fields';
import { sumBy } from '../core/numbers';

/** Over a year of daily study, which keeps the record a bounded size. */
export const KEPT_DAYS = 400;

const daySchema = z.object({ sessions: countSchema, minutes: countSchema, weeklyTarget: countSchema });

export const streakSchema = z.object({
  /** The run of days that ends on `lastActiveDate`. */
  current: countSchema,
  longest: countSchema,
  lastActiveDate: localDateSchema.nullable(),
  days: z.record(z.string(), daySchema),
  /** The newest date dropped from `days` and the run that ended on it, so a longer streak still counts in full. */
  dropped: z.object({ date: localDateSchema, run: countSchema }).nullable(),
});
export type Streak = z.infer<typeof streakSchema>;

export const NO_STREAK: Streak = { current: 0, longest: 0, lastActiveDate: null, days: {}, dropped: null };

/** The streak follows from the set of active dates, so the order in which sessions arrive does not matter. */
export function withSession(
  streak: Streak,
  session: { localDate: LocalDate; minutes: number; weeklyTarget: number; earlier?: object },
): Streak {
  const day = streak.days[session.localDate];
  const days = {
    ...streak.days,
    [session.localDate]: {
      sessions: (day?.sessions ?? 0) + (session.earlier ? 0 : 1),
      minutes: (day?.minutes ?? 0) + session.minutes,
      weeklyTarget: Math.max(day?.weeklyTarget ?? 0, session.weeklyTarget),
    },
  };
  if (day) return { ...streak, days };
  if (streak.dropped && session.localDate <= streak.dropped.date) return streak;

  const dates = Object.keys(days).sort();
  let { dropped, longest } = streak;
  let latest = dropped;
  for (const [index, date] of dates.entries()) {
    latest = { date, run: latest && daysBetween(latest.date, date) === 1 ? latest.run + 1 : 1 };
    longest = Math.max(longest, latest.run);
    if (index < dates.length - KEPT_DAYS) {
      dropped = latest;
      delete days[date];
    }
  }
  return { current: latest?.run ?? 0, longest, lastActiveDate: latest?.date ?? null, days, dropped };
}

/** What to show today: a streak is alive until a whole day has been missed. */
export function streakOn(today: LocalDate, { current, lastActiveDate }: Streak): number {
  return lastActiveDate !== null && daysBetween(lastActiveDate, today) <= 1 ? current : 0;
}

export function weekOf(date: LocalDate): LocalDate[] {
  const monday = mondayOf(date);
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(monday, offset));
}

/** Weeks in a row with as many sessions as the plans last asked for. This week counts once it is met. */
export function weeksOnPlan(today: LocalDate, { days }: Streak): number {
  const onPlan = (date: LocalDate) => {
    const active = weekOf(date).flatMap((day) => days[day] ?? []);
    const target = active.at(-1)?.weeklyTarget ?? 0;
    return target > 0 && sumBy(active, (day) => day.sessions) >= target;
  };
  let weeks = 0;
  while (onPlan(addDays(today, -7 * (weeks + 1)))) weeks += 1;
  return weeks + (onPlan(today) ? 1 : 0);
}

/** Whether a session has ever followed seven or more days with none. */
export function hasComeBack({ days }: Streak): boolean {
  const dates = Object.keys(days).sort();
  return dates.some((date, index) => daysBetween(dates[index - 1] ?? date, date) > 7);
}
