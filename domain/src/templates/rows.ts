import type { Sector } from '../catalogue/sectors';
import type { Random } from '../core/random';
import { TemplateFault, type Source } from './template';

/** What a row's `work` cell can say, and the sector of each. */
const LINES_OF_WORK = new Map(
  Object.entries({
    any: 0,
    care: 1,
    science: 2,
    land: 3,
    engineering: 4,
    construction: 5,
    digital: 6,
    retail: 7,
    food: 7,
    sport: 8,
    arts: 9,
    teaching: 13,
    business: 15,
  }),
);

/** An exam can be set anywhere, so some questions are about other people's work. */
const OWN_WORK_SHARE = 2 / 3;

const cellsOf = (line: string) => line.split(/(?<=^|\s)\|(?=\s|$)/).map((cell) => cell.trim());

function sectorNamed(word: string): number {
  const sector = LINES_OF_WORK.get(word);
  if (sector !== undefined) return sector;
  throw new TemplateFault(`"${word}" is not a line of work. Use ${[...LINES_OF_WORK.keys()].join(', ')}.`);
}

function rowsIn(table: string) {
  const [heading = '', ...lines] = table.split('\n').filter((line) => line.trim());
  const names = cellsOf(heading);
  if (lines.length === 0 || !names.every((name) => /^[a-z]\w*$/.test(name)))
    throw new TemplateFault(
      'Begin rows with a line of one-word names in small letters, such as "thing | price".',
    );
  return lines.map((line) => {
    const cells = cellsOf(line);
    if (cells.length !== names.length)
      throw new TemplateFault(
        `The row "${line}" has ${cells.length} cells, and there are ${names.length} names.`,
      );
    const sectors = cells[names.indexOf('work')]?.split(/[ ,]+/).map(sectorNamed) ?? [];
    return { line, sectors, cells: names.map((name, place) => [name, cells[place] ?? ''] as const) };
  });
}
export type Row = ReturnType<typeof rowsIn>[number];

export const tablesOf = ({ rows, rows2, rows3 }: Source): Row[][] =>
  [rows, rows2, rows3].flatMap((table) => (table ? [rowsIn(table)] : []));

/** The rows to choose from this time. */
export function rowsFor(table: Row[], sector: Sector | null, random: Random): Row[] {
  const own = table.filter(({ sectors }) => sector !== null && sectors.includes(sector));
  return random() < OWN_WORK_SHARE && own.length > 0 ? own : table;
}
