import { z } from 'zod';
import { formatVersion, instantSchema } from '../core/fields';
import { isMap, type Stored } from '../core/upgrades';
import { CLOSE_ENOUGH_MS } from './clock';

/** Kept beside each document that its owner edits, so that document's own schema and rules need no part in it. */
export const choiceTimesPath = (path: string) => `choiceTimes/${path.replaceAll('/', '.') || 'account'}`;

export const choiceTimesSchema = z.object({
  v: formatVersion(1),
  /** When each field was last chosen, by its place, such as "/adjustments/creamPage". Rules cannot check each one. */
  times: z.record(z.string(), instantSchema.catch(0)),
});
type Times = z.infer<typeof choiceTimesSchema>['times'];

const isInside = (place: string, outer: string) => place.startsWith(`${outer}/`);

/**
 * The part of a change, made at `at`, that no later choice has replaced, and the times to store with it.
 * Each key of a map is a field of its own. A list is one field, and so is an empty map, which clears a map.
 */
export function laterChoices(change: Stored, stored: Times, { at, now }: { at: number; now: number }) {
  // A time that has not come yet is a wrong clock's, and would overrule everything until it came.
  const later = Object.entries(stored).flatMap(([place, time]) =>
    time > at && time <= now + 2 * CLOSE_ENOUGH_MS ? place : [],
  );
  const overruled = new Set(later);
  const times = { ...stored };

  function standing(fields: Stored, outer: string): Stored {
    const entries = Object.entries(fields).flatMap(([key, value]): [string, unknown][] => {
      const place = `${outer}/${key}`;
      if (overruled.has(place)) return [];
      if (isMap(value) && Object.keys(value).length > 0) {
        const inner = standing(value, place);
        return Object.keys(inner).length > 0 ? [[key, inner]] : [];
      }
      if (later.some((other) => isInside(other, place))) return [];
      times[place] = at;
      return [[key, value]];
    });
    return Object.fromEntries(entries);
  }
  return { change: standing(change, ''), times };
}

/** What a form should save. A field that was left alone is not a choice, and must not replace another device's. */
export function changedFields<Fields extends object>(opened: Fields, edited: Fields): Partial<Fields> {
  const changed = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(opened[key as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
