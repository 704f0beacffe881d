import type { LocalDate } from './dates';

const ukCalendar = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', dateStyle: 'short' });

/** The date in the UK at an instant in epoch milliseconds, wherever the code runs. */
export function ukDateOf(instant: number): LocalDate {
  return ukCalendar.format(instant).split('/').reverse().join('-');
}
