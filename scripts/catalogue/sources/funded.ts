import { join } from 'node:path';
import type { SourceReader } from '../model';
import { dateReader, latest } from '../reading/dates';
import { fileProblem } from '../reading/files';
import { readTable } from '../reading/table';
import { openGovernmentCredit } from './credits';
import { toQualification } from './registerRow';

/** The offer for ages 14 to 16 is left out, because every learner is 17 or older. */
const OFFERS = [
  ['Age1619', 'Funding for ages 16 to 19'],
  ['LocalFlexibilities', 'Local adult skills funding'],
  ['LegalEntitlementL2L3', 'A first level 2 or level 3 qualification'],
  ['LegalEntitlementEnglishandMaths', 'Free English and maths'],
  ['DigitalEntitlement', 'Free digital skills'],
  ['LifelongLearningEntitlement', 'Lifelong Learning Entitlement'],
  ['AdvancedLearnerLoans', 'Advanced Learner Loan'],
  ['L3FreeCoursesForJobs', 'Free Courses for Jobs'],
] as const;

const OFFER_COLUMNS = OFFERS.map(([code, name]) => ({
  name,
  available: `${code}_FundingAvailable` as const,
  from: `${code}_FundingApprovalStartDate` as const,
  to: `${code}_FundingApprovalEndDate` as const,
}));
const OFFER_HEADINGS = OFFER_COLUMNS.flatMap(({ available, from, to }) => [available, from, to]);

const COLUMNS = {
  number: 'QualificationNumber',
  title: 'QualificationName',
  body: 'AwardingOrganisation',
  level: 'Level',
  type: 'QualificationType',
  sector: 'SectorSubjectArea',
  snapshot: 'DateOfOfqualDataSnapshot',
  ...(Object.fromEntries(OFFER_HEADINGS.map((heading) => [heading, heading])) as Record<
    (typeof OFFER_HEADINGS)[number],
    string
  >),
};

function parseYesNo(text: string, file: string, rowNumber: number): boolean {
  if (/^(true|yes|y|t|1)$/i.test(text)) return true;
  if (/^(false|no|n|f|0|)$/i.test(text)) return false;
  throw fileProblem(file, `row ${rowNumber} has "${text}" where True or False belongs.`);
}

export const readFunded: SourceReader = (folder, skip) => {
  const file = join(folder, 'approved.csv');
  const rows = readTable(file, COLUMNS).flatMap((row) => {
    const qualification = toQualification(row, skip);
    return qualification ? [{ row, qualification }] : [];
  });
  const readDate = dateReader(
    file,
    rows.flatMap(({ row }) => [
      row.snapshot,
      ...OFFER_COLUMNS.flatMap(({ from, to }) => [row[from], row[to]]),
    ]),
  );

  const qualifications = rows.map(({ row, qualification }) => ({
    ...qualification,
    funding: OFFER_COLUMNS.filter(({ available }) => parseYesNo(row[available], file, row.rowNumber)).map(
      ({ name, from, to }) => ({
        name,
        from: readDate(row[from], row.rowNumber),
        to: readDate(row[to], row.rowNumber),
      }),
    ),
  }));
  const dated = latest(rows.map(({ row }) => readDate(row.snapshot, row.rowNumber)));
  const credit = openGovernmentCredit(
    'Qualifications approved for funding',
    'Department for Education',
    dated,
  );
  return { qualifications, credits: [credit] };
};
