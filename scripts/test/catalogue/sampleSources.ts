import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';
import { buildCatalogue } from '../../catalogue/build';
import { readSources } from '../../catalogue/sources/readSources';
import { CURRICULUM, ESCO_TABLES, ONS_TABLES, STANDARDS } from './sampleWork';

// Made-up records in the publishers' formats.

export function registerRow(number: string, title: string, rest: Record<string, string> = {}) {
  return {
    'Qualification Number': number,
    'Qualification Title': title,
    'Owner Organisation Name': title.split(' ')[0] ?? '',
    'Qualification Level': 'Level 2',
    'Qualification Type': 'Occupational Qualification',
    'Qualification SSA': '05.2 Building and construction',
    'Qualification Status': 'Available to learners',
    'Regulation Start Date': '2020-03-16 00:00:00',
    'Minimum Guided Learning Hours': '',
    'Maximum Guided Learning Hours': '',
    'Guided Learning Hours': '',
    'Apprenticeship Standard Reference Number': '',
    ...rest,
  };
}

const GCSE = { 'Qualification Level': 'Level 1/Level 2', 'Qualification SSA': '02.1 Science' };

export const REGISTER = [
  registerRow('900/0001/1', 'Acme Level 2 Diploma in Thatching (RQF)', { 'Guided Learning Hours': '1,020' }),
  registerRow('900/0002/X', 'Birch Level 2 Diploma In Thatching', {
    'Qualification Status': 'No longer awarded',
    'Guided Learning Hours': '0',
    'Minimum Guided Learning Hours': '380',
  }),
  registerRow('900/0003/3', 'Acme Level 2 Award in Thatching', { 'Guided Learning Hours': '7' }),
  registerRow('900/0004/4', 'Acme Level 3 Diploma in Thatching', { 'Qualification Level': 'Level 3' }),
  registerRow('900/0005/5', 'Acme Level 2 End-Point Assessment for Roof Crafts', {
    'Apprenticeship Standard Reference Number': 'ST9001',
  }),
  registerRow('900/0006/6', 'Acme Level 2 Award in Yodelling'),
  registerRow('900/0007/7', 'AQA Level 1/Level 2 GCSE (9-1) in Biology', GCSE),
  registerRow('900/0008/8', 'OCR Level 1/Level 2 GCSE (9-1) in Biology A (Sample Science)', GCSE),
];

const OFFERS =
  `Age1619 LocalFlexibilities LegalEntitlementL2L3 LegalEntitlementEnglishandMaths DigitalEntitlement
  LifelongLearningEntitlement AdvancedLearnerLoans L3FreeCoursesForJobs`.split(/\s+/);

export function fundedRow(from = '01/09/2022', to = '31/07/2027', snapshot = '2025-02-18') {
  const offers = OFFERS.flatMap((offer, place) => [
    [`${offer}_FundingAvailable`, place === 0 ? 'True' : 'False'],
    [`${offer}_FundingApprovalStartDate`, place === 0 ? from : ''],
    [`${offer}_FundingApprovalEndDate`, place === 0 ? to : ''],
  ]);
  return {
    DateOfOfqualDataSnapshot: snapshot,
    QualificationName: 'Acme Level 2 Diploma in Thatching ',
    AwardingOrganisation: 'Acme',
    QualificationNumber: '90000011',
    Level: 'Level 2',
    QualificationType: 'Occupational Qualification',
    SectorSubjectArea: 'Building and construction',
    ...Object.fromEntries(offers),
  };
}

export const SAMPLE_FILES: Record<string, string> = {
  'ofqual/Qualifications.csv': Papa.unparse(REGISTER),
  'dfe-funded/approved.csv': Papa.unparse([fundedRow()]),
  'skills-england/apprenticeshipstandards.json': JSON.stringify(STANDARDS),
  'oak-curriculum/biology-key-stage-4.ttl': CURRICULUM,
  ...Object.fromEntries(
    Object.entries({ ...ESCO_TABLES, ...ONS_TABLES }).map(([file, rows]) => [
      file,
      Papa.unparse<object>(rows),
    ]),
  ),
};

export function filesOf(...sources: string[]): Record<string, string> {
  return Object.fromEntries(Object.entries(SAMPLE_FILES).filter(([file]) => sources.includes(dirname(file))));
}

export function writeFolder(files: Record<string, string | Buffer>): string {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  for (const [file, content] of Object.entries(files)) {
    mkdirSync(join(folder, dirname(file)), { recursive: true });
    writeFileSync(join(folder, file), content);
  }
  return folder;
}

export async function readFiles(files: Record<string, string | Buffer>) {
  const folder = writeFolder(files);
  try {
    return await readSources(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export async function buildFiles(files = SAMPLE_FILES) {
  return buildCatalogue((await readFiles(files)).sources, []);
}
