import Papa from 'papaparse';
import { memoized } from '../collections';
import { textKey } from '../text/tidy';
import { fileProblem, readUtf8 } from './files';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet may put a title and notes above the header, within this many characters. */
const HEADER_SEARCH_LENGTH = 20_000;

type Row<Field extends string> = Record<Field, string> & { rowNumber: number };

/**
 * A table is split as bytes, and each wanted cell is then decoded alone. A cell cut from the decoded text would keep
 * the whole file in memory, at two bytes a character.
 */
const decoded = (cell: string) => cell && Buffer.from(cell, 'latin1').toString().trim();

/** The row and delimiter that give most of the wanted headings. */
function findHeader(text: string, headings: string[]) {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(start, { delimiter }).data.map((cells, index) => {
      const keys = cells.map(decoded).map(textKey);
      return {
        delimiter,
        index,
        keys,
        missing: headings.filter((heading) => !keys.includes(textKey(heading))),
      };
    }),
  );
  return candidates.sort((a, b) => a.missing.length - b.missing.length)[0];
}

/** Reads the named columns of a CSV file, whatever their order, case or delimiter. Blank rows are dropped. */
export function readTable<Field extends string>(
  file: string,
  columns: Record<Field, string>,
  optional: NoInfer<Field>[] = [],
): Row<Field>[] {
  const text = readUtf8(file)
    .toString('latin1')
    .replace(/\r+\n?/g, '\n');
  const header = findHeader(text, Object.values(columns));
  if (!header) throw fileProblem(file, 'this file is empty.');
  const lacking = header.missing.find((heading) => !optional.some((field) => columns[field] === heading));
  if (lacking) {
    throw fileProblem(file, `there is no column "${lacking}". Keep the publisher's headings.`);
  }

  const places = Object.entries<string>(columns).map(([field, heading]) => {
    const place = header.keys.indexOf(textKey(heading));
    if (place !== header.keys.lastIndexOf(textKey(heading))) {
      throw fileProblem(file, `there are two columns "${heading}". Remove one.`);
    }
    return { field, place };
  });

  const textOf = memoized(decoded);
  const rows: Row<Field>[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step: ({ data: cells, errors: [error] }) => {
      rowNumber += 1;
      if (rowNumber <= header.index + 1 || !cells.some(textOf)) return;
      if (error) throw fileProblem(file, `row ${rowNumber} cannot be read. ${error.message}.`);
      if (cells.slice(header.keys.length).some(textOf)) {
        throw fileProblem(
          file,
          `row ${rowNumber} has more cells than the header. Check its quotation marks.`,
        );
      }
      const row: Record<string, string | number> = { rowNumber };
      for (const { field, place } of places) row[field] = textOf(cells[place] ?? '');
      rows.push(row as Row<Field>);
    },
  });
  if (rows.length === 0) throw fileProblem(file, 'there are no rows below the header.');
  return rows;
}
