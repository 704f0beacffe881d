import { join } from 'node:path';
import type { SourceReader } from '../model';
import { dateReader, latest } from '../reading/dates';
import { fileProblem } from '../reading/files';
import { readTable } from '../reading/table';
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
  standard: 'Apprenticeship Standard Reference Number',
};

/** Hours are whole numbers, so a mark before three digits separates thousands. Zero means "not stated". */
function parseHours(text: string, file: string, rowNumber: number): number | null {
  const hours = Number(text.replace(/[\s,.'’](?=\d{3}\b)/g, '').replace(',', '.'));
  if (!Number.isFinite(hours) || hours < 0) {
    throw fileProblem(
      file,
      `row ${rowNumber} has "${text}" where hours belong. Use a whole number, or leave it blank.`,
    );
  }
  return Math.round(hours) || null;
}

export const readOfqual: SourceReader = (folder, skip) => {
  const file = join(folder, REGISTER_FILE);
  const rows = readTable(file, COLUMNS).flatMap((row) => {
    const qualification = toQualification(row, skip);
    return qualification ? [{ ...row, qualification }] : [];
  });

  const qualifications = rows.map(({ qualification, ...row }) => {
    const hours = (text: string) => parseHours(text, file, row.rowNumber);
    return {
      ...qualification,
      availability: /no\s+longer|withdrawn|expired/i.test(row.status)
        ? ('withdrawn' as const)
        : qualification.availability,
      guidedHours: hours(row.hours) ?? hours(row.minimumHours) ?? hours(row.maximumHours),
      standardId: /st\d{4}/.exec(`${row.standard} ${row.title}`.toLowerCase())?.[0] ?? null,
    };
  });

  const readDate = dateReader(
    file,
    rows.map((row) => row.regulatedOn),
  );
  const dated = latest(rows.map((row) => readDate(row.regulatedOn, row.rowNumber)));
  return {
    qualifications,
    credits: [openGovernmentCredit('Register of Regulated Qualifications', 'Ofqual', dated)],
  };
};
