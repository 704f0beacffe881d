import type { LocalDate } from '../core/dates';
import { dateInWords } from '../core/dateWords';
import { factLine } from '../core/wording';
import { listed, type ListedPerson, type Person } from './person';

type Renamed = NonNullable<Person['renamed']>;

/**
 * What a team should know about someone's names, from its copies of them: their records, oldest first, and then
 * their membership. Undefined while it has only ever known one name.
 */
export function renamingOf(copies: Person[], now: string, today: LocalDate): Renamed | undefined {
  const known = copies.find(({ renamed }) => renamed)?.renamed;
  if (known?.now === now) return known;
  const first = known?.first ?? copies.find(({ name }) => name !== now)?.name;
  return first === undefined ? undefined : { first, now, on: today };
}

/** A dated record keeps the name of its day, and can be found by the new name too. */
export function recordRenamed(record: Person, renamed: Renamed): Pick<ListedPerson, 'renamed' | 'prefixes'> {
  return { renamed, prefixes: listed({ ...record, name: `${record.name} ${renamed.now}` }).prefixes };
}

/** The other names that go with the one shown. Empty if there are none. */
export function nameChangeOf({ name, renamed }: Pick<Person, 'name' | 'renamed'>): string {
  if (!renamed) return '';
  const { first, now, on } = renamed;
  return factLine(
    first !== name && `Earlier name: ${first}`,
    now !== name && `Changed name to ${now} on ${dateInWords(on, 'short')}`,
  );
}
