import { z } from 'zod';

/** A calendar date where the learner is, as YYYY-MM-DD. Such strings sort in date order. */
export const localDateSchema = z.iso.date('Enter a real date.').startsWith('20', 'Check the year.');
export type LocalDate = string;

/** 1 is Monday and 7 is Sunday. */
export type Weekday = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Calendar arithmetic runs in UTC, where every day has 24 hours.
const dayNumber = (date: LocalDate) => Date.parse(date) / DAY_MS;

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date((dayNumber(date) + days) * DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `to` is later. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function weekdayOf(date: LocalDate): Weekday {
  return new Date(date).getUTCDay() || 7;
}

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** The date on this device's wall clock. */
export function localDateOf(instant: Date): LocalDate {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

/** The time on this device's wall clock, as HH:MM. */
export const localTimeOf = (instant: Date) => instant.toTimeString().slice(0, 5);

/** The instant at which this device's wall clock shows `time` (HH:MM) on `date`. */
export function atLocalTime(date: LocalDate, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}
