import type { LocalDate } from './dates';

export const UK_TIME_ZONE = 'Europe/London';

const ukCalendar = new Intl.DateTimeFormat('en-GB', { timeZone: UK_TIME_ZONE, dateStyle: 'short' });

/** The date in the UK at an instant in epoch milliseconds, wherever the code runs. */
export function ukDateOf(instant: number): LocalDate {
  return ukCalendar.format(instant).split('/').reverse().join('-');
}
