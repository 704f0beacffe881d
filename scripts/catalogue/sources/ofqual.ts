import { join } from 'node:path';
import { memoized } from '../collections';
import type { Qualification, SourceReader } from '../model';
import { dateReader, latest } from '../reading/dates';
import { amountReader } from '../reading/numbers';
import { readTable } from '../reading/table';
import { tidy } from '../text/tidy';
import { openGovernmentCredit } from './credits';
import { toQualification } from './registerRow';

export const REGISTER_FILE = 'Qualifications.csv';

const COLUMNS = {
  number: 'Qualification Number',
  title: 'Qualification Title',
  body: 'Owner Organisation Name',
  level: 'Qualification Level',
  type: 'Qualification Type',
  sector: 'Qualification SSA',
  status: 'Qualification Status',
  regulatedOn: 'Regulation Start Date',
  hours: 'Guided Learning Hours',
  minimumHours: 'Minimum Guided Learning Hours',
  maximumHours: 'Maximum Guided Learning Hours',
  methods: 'Assessment Methods',
  specification: 'Link To Specification',
  standard: 'Apprenticeship Standard Reference Number',
};

const parseMethods = memoized((text: string) => text.split(/[,;]/).map(tidy).filter(Boolean));

/** Learners open this link, so anything but a web address is dropped. */
const parseLink = (text: string) =>
  /^https?:\/\/[\w-]+\./i.test(text) && URL.canParse(text) ? new URL(text).href : undefined;

function closedAs(status: string) {
  if (/not\s+yet/i.test(status)) return 'notYet';
  return /no\s+longer|withdrawn|expired/i.test(status) ? 'withdrawn' : null;
}

export const readOfqual: SourceReader = (folder, skip) => {
  const file = join(folder, REGISTER_FILE);
  const hours = amountReader(file, 'hours');
  const rows = readTable(file, COLUMNS, ['methods', 'specification']).flatMap((row) => {
    const listed = toQualification(row, skip);
    return listed ? [{ row, listed }] : [];
  });

  const qualifications = rows.map(({ row, listed }): Qualification => ({
    // Node 20 gives a hidden class to each object that starts with a spread and then gains fields, which is slow.
    noLongerAwarded: /no\s+longer\s+awarded/i.test(row.status),
    ...listed,
    availability: closedAs(row.status) ?? listed.availability,
    guidedHours:
      hours(row.hours, row.rowNumber) ??
      hours(row.minimumHours, row.rowNumber) ??
      hours(row.maximumHours, row.rowNumber),
    assessmentMethods: parseMethods(row.methods),
    specificationUrl: parseLink(row.specification),
    standardId: /st\d{4}/i.exec(`${row.standard} ${row.title}`)?.[0].toLowerCase() ?? null,
  }));

  const readDate = dateReader(
    file,
    rows.map(({ row }) => row.regulatedOn),
  );
  const dated = latest(rows.map(({ row }) => readDate(row.regulatedOn, row.rowNumber)));
  return {
    qualifications,
    credits: [openGovernmentCredit('Register of Regulated Qualifications', 'Ofqual', dated)],
  };
};
