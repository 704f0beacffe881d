// No schema library here: the app upgrades its saved settings before its first screen, whose script must stay small.

export type Stored = Record<string, unknown>;

/**
 * Turns a record of one version into the next. A partial write does not move a document's version, so an old
 * document can already hold some new fields. An upgrade keeps those: `(old) => ({ added: [], ...old })`.
 */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each upgrade names the old fields that it reads
export type Upgrade = (old: any) => object;

export const isMap = (value: unknown): value is Stored =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Upgrades run before any check, so a damaged record can make one throw. It then gives null. */
export function upgraded(stored: Stored, upgrades: Upgrade[]): Stored | null {
  try {
    return upgrades.reduce<Stored>(
      (record, upgrade, place) =>
        (record.v ?? 1) === place + 1 ? { ...upgrade(record), v: place + 2 } : record,
      stored,
    );
  } catch {
    return null;
  }
}

/** An upgrade that renames a field. Where a map is stored under both names, the new name's keys win. */
export function renamed(oldName: string, newName: string) {
  return ({ [oldName]: old, ...record }: Stored): Stored => {
    if (old === undefined) return record;
    const { [newName]: written = old } = record;
    return { ...record, [newName]: isMap(old) && isMap(written) ? { ...old, ...written } : written };
  };
}
