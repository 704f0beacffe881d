import Papa from 'papaparse';
import type { Assignment } from './assignment';
import type { CompletionRow, StandingRow } from './rows';
import { STATUS_NAMES } from './words';

type Columns<Row> = Record<string, (row: Row) => string | number | null>;

// Papa's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

function csvOf<Row>(columns: Columns<Row>, rows: Row[]): string {
  const data = rows.map((row) => Object.values(columns).map((cell) => cell(row)));
  return Papa.unparse([Object.keys(columns), ...data], { escapeFormulae: FORMULA_START, newline: '\n' });
}

const SHARED: Columns<StandingRow | CompletionRow> = {
  'Score %': (row) => row.score,
  Attempts: (row) => row.attempts,
  Completed: (row) => row.completedOn,
  'On time': (row) => row.completedOn && (row.late ? 'No' : 'Yes'),
};

export function standingsCsv({ title }: Pick<Assignment, 'title'>, rows: StandingRow[]): string {
  return csvOf(
    {
      Name: (row) => row.name,
      Email: (row) => row.email,
      Training: () => title,
      Status: (row) => STATUS_NAMES[row.status],
      'Progress %': (row) => row.progress,
      ...SHARED,
      'Next due': (row) => row.dueOn,
    },
    rows,
  );
}

export function completionsCsv(rows: CompletionRow[]): string {
  return csvOf(
    {
      Name: (row) => row.name,
      Email: (row) => row.email,
      Training: (row) => row.title,
      ...SHARED,
      'Valid until': (row) => row.validUntil,
      'Course version': (row) => row.courseId,
    },
    rows,
  );
}
