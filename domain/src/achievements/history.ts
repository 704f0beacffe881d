import { addDays, mondayOf, type LocalDate } from '../core/dates';
import { sumBy } from '../core/numbers';
import { weekOf, type Streak } from '../progress/streak';

export const monthStart = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;
export const previousMonth = (month: LocalDate) => monthStart(addDays(month, -1));
export const nextMonth = (month: LocalDate) => monthStart(addDays(month, 31));

/** A month as rows from Monday to Sunday, with null for the days of other months. */
export function monthGrid(month: LocalDate): (LocalDate | null)[][] {
  const weeks = [];
  for (let monday = mondayOf(month); monday < nextMonth(month); monday = addDays(monday, 7)) {
    weeks.push(weekOf(monday).map((date) => (monthStart(date) === month ? date : null)));
  }
  return weeks;
}

/** The last few weeks, oldest first. */
export function weeklyMinutes(today: LocalDate, { days }: Streak, weeks: number) {
  return Array.from({ length: weeks }, (_, index) => {
    const monday = addDays(mondayOf(today), 7 * (index + 1 - weeks));
    return { monday, minutes: sumBy(weekOf(monday), (date) => days[date]?.minutes ?? 0) };
  });
}
