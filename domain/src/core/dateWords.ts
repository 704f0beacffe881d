import { format } from 'date-fns/format';
import { atLocalTime, daysBetween, type LocalDate } from './dates';

const PATTERNS = {
  withWeekday: 'EEEE d MMMM',
  withYear: 'd MMMM yyyy',
  short: 'd MMM yyyy',
  dayAndMonth: 'd MMM',
  month: 'MMMM yyyy',
  weekday: 'EEEE',
};

export function dateInWords(date: LocalDate, style: keyof typeof PATTERNS): string {
  return format(atLocalTime(date), PATTERNS[style]);
}

/** "Friday 5 February", with the year when it is not this one. */
export function dayInWords(date: LocalDate, today: LocalDate): string {
  const year = date.slice(0, 4);
  return `${dateInWords(date, 'withWeekday')}${today.startsWith(year) ? '' : ` ${year}`}`;
}

/** To follow a verb: "today", "tomorrow", "on Friday", "3 days ago" or "on Friday 5 February". */
export function whenInWords(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(today, date);
  const near = ['yesterday', 'today', 'tomorrow'][days + 1];
  if (near) return near;
  if (days < 0 && days > -31) return `${-days} days ago`;
  return `on ${days > 0 && days < 7 ? dateInWords(date, 'weekday') : dayInWords(date, today)}`;
}

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
