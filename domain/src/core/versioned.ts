import { z } from 'zod';
import { isMap, upgraded, type Upgrade } from './upgrades';

/**
 * A stored record's schema, which also reads every earlier version. `current` has `v: formatVersion(n)`, and the
 * upgrades run from 1 to 2, 2 to 3 and so on up to n. A record with no `v` is at version 1. `.out` is `current`.
 */
export function versioned<Current extends z.ZodType<{ v: number }>>(
  current: Current,
  ...upgrades: Upgrade[]
) {
  return z.preprocess((stored: z.input<Current>, context) => {
    if (!isMap(stored)) return stored;
    const record = upgraded(stored, upgrades);
    if (record) return record;
    context.addIssue({ code: 'custom', message: 'This record is damaged, so it cannot be upgraded.' });
    return z.NEVER;
  }, current);
}
