import { z } from 'zod';

export type Stored = Record<string, unknown>;

/**
 * Turns a record of one version into the next. A partial write does not move a document's version, so an old
 * document can already hold some new fields. An upgrade keeps those: `(old) => ({ added: [], ...old })`.
 */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each upgrade names the old fields that it reads
type Upgrade = (old: any) => object;

export const isMap = (value: unknown): value is Stored =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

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
    try {
      return upgrades.reduce<Stored>(
        (record, upgrade, place) =>
          (record.v ?? 1) === place + 1 ? { ...upgrade(record), v: place + 2 } : record,
        stored,
      );
    } catch {
      // Upgrades run before any check, so a damaged record can make one throw. safeParse must not.
      context.addIssue({ code: 'custom', message: 'This record is damaged, so it cannot be upgraded.' });
      return z.NEVER;
    }
  }, current);
}

/** An upgrade that renames a field. Where a map is stored under both names, the new name's keys win. */
export function renamed(oldName: string, newName: string) {
  return ({ [oldName]: old, ...record }: Stored): Stored => {
    if (old === undefined) return record;
    const { [newName]: written = old } = record;
    return { ...record, [newName]: isMap(old) && isMap(written) ? { ...old, ...written } : written };
  };
}
