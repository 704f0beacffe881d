import { z } from 'zod';
import { countOf } from '../../core/wording';
import { diagramKind, said, titled } from '../kind';

const MOST_COLUMNS = 8;

export const cellsOf = (rows: readonly string[]) =>
  rows.map((row) => row.split('|').map((cell) => cell.trim()));

/** How many marks a cell such as "tally 7" shows. */
export const tallyIn = (cell: string) => Number(/^tally ([1-3]?\d)$/.exec(cell)?.[1] ?? 0);

export function saidCell(cell: string): string {
  const marks = tallyIn(cell);
  return marks
    ? `tally marks, ${countOf(Math.floor(marks / 5), 'crossed group')} and ${marks % 5} single`
    : said(cell);
}

export const table = diagramKind({
  schema: titled.extend({
    kind: z.literal('table'),
    /** "Stop | Bus 1 | Bus 2". The first row and the first column are headings. */
    rows: z.array(z.string().min(1).max(300)).min(2).max(14),
  }),
  lines({ rows }) {
    const [headings = [], ...body] = cellsOf(rows);
    return [
      'A table',
      ...body.map((cells) =>
        cells.map((cell, column) => [headings[column], saidCell(cell)].filter(Boolean).join(': ')).join('; '),
      ),
    ];
  },
  faults({ rows }) {
    const counts = cellsOf(rows).map((cells) => cells.length);
    return [
      new Set(counts).size > 1 && 'The rows of the table have different numbers of cells.',
      counts.some((count) => count < 2 || count > MOST_COLUMNS) &&
        `A table has 2 to ${MOST_COLUMNS} columns.`,
    ];
  },
});
