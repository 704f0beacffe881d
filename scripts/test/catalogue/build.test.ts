import { RECORD_KINDS, RECORD_SCHEMAS } from '@stepwell/backend/catalogue/records';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { describeImport } from '../../catalogue/report';
import { buildFiles, filesOf, REGISTER, registerRow, SAMPLE_FILES } from './sampleSources';

const catalogue = await buildFiles();
const { records } = catalogue;
const familyOf = (id: string, from = records) => from.family.get(from.qualification.get(id)?.familyId ?? '');
const jobCalled = (title: string) => [...records.job.values()].find((job) => job.title === title);
const names = (goal?: { skills: { name: string; essential: boolean }[] }, wanted = true) =>
  goal?.skills.filter(({ essential }) => essential === wanted).map(({ name }) => name);

describe('qualifications', () => {
  it('form one family for each subject, level and size, with open versions first', () => {
    expect(familyOf('9000002X')?.versions.map(({ goalRef }) => goalRef)).toEqual(['90000011', '9000002X']);
    expect(familyOf('90000033')).toMatchObject({ title: 'Thatching', kind: 'Award' });
    expect(records.family.size).toBe(6);
  });

  it('join the register’s hours to the funding list’s offers', () => {
    expect(records.qualification.get('90000011')).toMatchObject({
      qualNumber: '900/0001/1',
      guidedHours: 1020,
      funding: [{ to: '2027-07-31' }],
    });
  });

  it('take skills from the job that they train for, as many as suit their size', () => {
    expect(familyOf('90000011')).toMatchObject({ basis: 'matched', basisSources: ['Thatcher'] });
    expect(names(familyOf('90000011'))?.sort()).toEqual(
      jobCalled('Thatcher')
        ?.skills.map(({ name }) => name)
        .sort(),
    );
    expect(names(familyOf('90000033'))).toHaveLength(6);
  });

  it('follow the standard that an end-point assessment names', () => {
    expect(familyOf('90000055')).toMatchObject({ basis: 'standard', skills: jobCalled('Thatcher')?.skills });
  });

  it('have no skills rather than unrelated ones, and offer goals that have some', () => {
    expect(familyOf('90000066')).toMatchObject({
      basis: 'none',
      skills: [],
      nearest: [{ title: 'Thatching' }],
    });
  });

  it('lead to jobs and to the next level', () => {
    expect(familyOf('90000011')).toMatchObject({
      leadsTo: [{ goalRef: 'st9001' }],
      nextLevel: [{ goalRef: '90000044' }],
    });
  });

  it('use our own lists for an everyday subject that no source describes', async () => {
    const reading = registerRow('900/0010/0', 'Acme Level 2 Award in ESOL Skills for Life (Reading)', {
      'Qualification SSA': '14.1',
    });
    const built = await buildFiles({ 'ofqual/Qualifications.csv': Papa.unparse([reading]) });
    expect(names(familyOf('90000100', built.records))).toContain('Find information in a text');
  });
});

describe('a GCSE', () => {
  it('follows the curriculum’s units through both years', () => {
    expect(familyOf('90000077')?.basis).toBe('curriculum');
    expect(names(familyOf('90000077'))).toEqual(['Cells', 'Genes', 'Plants']);
  });

  it('keeps each unit’s lessons, without a keyword meaning from another subject', () => {
    const unit = records.skill.get(familyOf('90000077')?.skills[0]?.id ?? '');
    expect(unit?.curriculumLessons).toMatchObject([
      {
        title: 'Meeting Cells',
        keywords: [{ word: 'allele' }],
        misconceptions: [{ belief: 'Genes are cells.' }],
      },
    ]);
  });
});

describe('jobs', () => {
  it('are one record however many sources describe them', () => {
    expect(jobCalled('Beekeeper')).toMatchObject({
      sector: 3,
      otherTitles: ['Apiarist', 'Bee farmer'],
      entryRoutes: ['Most learn on the job.'],
    });
    expect(catalogue.overview.counts.jobs).toBe(7);
  });

  it('keep optional skills apart', () => {
    expect(names(jobCalled('Beekeeper'), false)).toEqual(['Sell wax']);
    expect(names(jobCalled('Thatcher'), false)).toEqual(['Weave a straw finial']);
  });

  it('borrow published skills when only the ONS lists them', () => {
    expect(jobCalled('Hive hand')).toMatchObject({
      basisSources: ['Beekeeper'],
      skills: jobCalled('Beekeeper')?.skills,
    });
  });

  it('list the open qualifications that lead to them, by level', () => {
    expect(jobCalled('Thatcher')?.qualifications.map(({ goalRef }) => goalRef)).toEqual([
      '90000011',
      '90000044',
    ]);
  });
});

describe('the whole build', () => {
  it.each(['ofqual', 'dfe-funded', 'skills-england', 'esco', 'ons-soc2020', 'oak-curriculum'])(
    'works from %s alone',
    async (source) => {
      const built = await buildFiles(filesOf(source));
      expect(Math.max(...Object.values(built.overview.counts))).toBeGreaterThan(0);
      for (const kind of RECORD_KINDS) {
        for (const record of built.records[kind].values())
          expect(RECORD_SCHEMAS[kind].parse(record)).toEqual(record);
      }
      for (const job of built.records.job.values())
        expect([job.description, job.skills[0]].every(Boolean)).toBe(true);
    },
  );

  it('gives the same ids and records whatever the order of the rows', async () => {
    const reordered = await buildFiles({
      ...SAMPLE_FILES,
      'ofqual/Qualifications.csv': Papa.unparse(REGISTER.toReversed()),
    });
    expect(reordered.records).toEqual(records);
  });

  it('reports what it loaded and skipped', () => {
    const report = describeImport(catalogue, {
      skipped: [{ source: 'ofqual', reason: 'no title', count: 1200 }],
      absent: [],
    });
    expect(report).toContain(
      'Loaded 8 qualifications (6 families), 7 job titles (4 occupations) and 18 skills.',
    );
    expect(report).toContain('ofqual: no title (1,200)');
  });
});
