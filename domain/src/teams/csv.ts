import Papa from 'papaparse';
import type { LocalDate } from '../core/dates';
import { signOffsIn } from './inspection';
import type { Person } from './person';
import { nameChangeOf } from './renaming';
import { isRenewing, type CompletionRow, type StandingRow } from './rows';
import { STATUS_NAMES } from './words';

type Columns<Row> = Record<string, (row: Row) => string | number | null | undefined>;

// Papa's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

interface Heading {
  teamName: string;
  asOf: LocalDate;
}

/** Each row names the team and the date, so that it still makes sense when it is sorted or pasted elsewhere. */
function csvOf<Row extends Person>({ teamName, asOf }: Heading, own: Columns<Row>, rows: Row[]): string {
  const columns: Columns<Row> = {
    ...own,
    'Name change': nameChangeOf,
    Team: () => teamName,
    'As of': () => asOf,
  };
  const data = rows.map((row) => Object.values(columns).map((cell) => cell(row)));
  return Papa.unparse([Object.keys(columns), ...data], { escapeFormulae: FORMULA_START, newline: '\n' });
}

const DATED: Columns<StandingRow | CompletionRow> = {
  Completed: (row) => row.completedOn,
  'On time': (row) => row.completedOn && (row.late ? 'No' : 'Yes'),
};

/** During a renewal, the main columns still describe the pass, which `renewed` gives by person. */
export function standingsCsv(
  heading: Heading & { title: string },
  rows: StandingRow[],
  renewed: ReadonlyMap<string, CompletionRow>,
): string {
  const marksOf = (row: StandingRow) => (isRenewing(row) ? renewed.get(row.uid) : row);
  const renewalOf = (row: StandingRow) => (isRenewing(row) ? row : undefined);
  return csvOf(
    heading,
    {
      Name: (row) => row.name,
      Email: (row) => row.email,
      Training: () => heading.title,
      Status: (row) => STATUS_NAMES[row.status],
      'Progress %': (row) => (isRenewing(row) ? 100 : row.progress),
      'Score %': (row) => marksOf(row)?.score,
      Attempts: (row) => marksOf(row)?.attempts,
      ...DATED,
      'Next due': (row) => row.dueOn,
      'Renewal progress %': (row) => renewalOf(row)?.progress,
      'Renewal score %': (row) => renewalOf(row)?.score,
      'Renewal attempts': (row) => renewalOf(row)?.attempts,
    },
    rows,
  );
}

export function completionsCsv(heading: Heading, rows: CompletionRow[]): string {
  return csvOf(
    heading,
    {
      Name: (row) => row.name,
      Email: (row) => row.email,
      Training: (row) => row.title,
      'Score %': (row) => row.score,
      Attempts: (row) => row.attempts,
      ...DATED,
      'Valid until': (row) => row.validUntil,
      'Course version': (row) => row.courseId,
      'Sign-offs': (row) =>
        signOffsIn(row)
          .map(({ title, by }) => `${title}: ${by}`)
          .join(' | '),
    },
    rows,
  );
}
