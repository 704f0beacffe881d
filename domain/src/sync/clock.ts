import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { addDays, DAY_MS, daysBetween, localDateOf } from '../core/dates';
import { instantSchema } from '../core/fields';
import { isMap, type Stored } from '../core/upgrades';

/** A clock this near to the server's is taken as right, since a slow reply can explain the difference. */
export const CLOSE_ENOUGH_MS = 30_000;

export const readClock = defineCallable({
  name: 'readClock',
  input: z.strictObject({}),
  output: z.object({ now: instantSchema }),
});

/** One moment, by both clocks. */
export interface Clocks {
  device: number;
  server: number;
}

/** When something really happened, given what the device's clock showed then. It is never in the future. */
export function trueTime(claimed: number, { device, server }: Clocks): number {
  const wentWrongSince =
    Math.abs(device - server) >= DAY_MS && claimed <= server && server - claimed < Math.abs(device - claimed);
  return wentWrongSince ? claimed : Math.min(server, claimed + server - device);
}

const INSTANT_FIELD = /^at$|At$/;
const DATE_FIELD = /^date$|Date$|On$/;

/**
 * Corrects the times and dates in a record that were read from a clock which showed `claimed` at `actual`.
 * A clock that is under a day out is left alone, since it is usually right by the wall and in the wrong time zone.
 */
export function redated(record: Stored, claimed: number, actual: number): Stored {
  if (Math.abs(actual - claimed) < DAY_MS) return record;
  const wrongToday = localDateOf(new Date(claimed));
  const days = daysBetween(wrongToday, localDateOf(new Date(actual)));
  const readings = [wrongToday, addDays(wrongToday, -1)];

  function corrected(value: unknown, field: string): unknown {
    if (Array.isArray(value)) return value.map((item) => corrected(item, field));
    if (isMap(value)) return fieldsOf(value);
    if (typeof value === 'number' && value > 0 && INSTANT_FIELD.test(field))
      return Math.abs(value - claimed) < Math.abs(value - actual) ? value + actual - claimed : value;
    const isReading = typeof value === 'string' && DATE_FIELD.test(field) && readings.includes(value);
    return isReading ? addDays(value, days) : value;
  }
  const fieldsOf = (map: Stored): Stored =>
    Object.fromEntries(Object.entries(map).map(([field, value]) => [field, corrected(value, field)]));
  return fieldsOf(record);
}
