import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildCatalogue } from '../../catalogue/build';
import type { Occupation } from '../../catalogue/model';
import { arrangeSkills } from '../../catalogue/skills/grouping';
import { statementSkill } from '../../catalogue/skills/statement';
import { readFiles, registerRow } from './sampleSources';

const CYCLE_WORK = ['True a wheel', 'Index gears', 'Bleed brakes', 'Fit a chain', 'Grease a headset'];
const OPTIONS = ['Cycle hire: Size a rider', 'Frame building: Braze a lug'];
const [core = [], options = []] = [CYCLE_WORK, OPTIONS].map((names) =>
  names.map((name) => statementSkill(name, false)),
);

const occupation = (title: string, rest: Partial<Occupation>): Occupation => ({
  id: title,
  title,
  otherTitles: [],
  keywords: [],
  description: 'Does the work.',
  tasks: [],
  entryRoutes: [],
  sector: 1,
  level: null,
  isco: null,
  source: 'ons',
  basis: 'none',
  basisSources: [],
  skills: [],
  ...rest,
});

const TITLES = [
  'Acme Level 3 Diploma in Cycle Maintenance',
  'Acme Level 3 Award in Working in High Risk Confined Spaces',
  'Access to HE Diploma (Nursing)',
  'Acme Level 3 Diploma in Slinger Duties',
];
const register = TITLES.map((title, at) =>
  registerRow(`900/0000/${at}`, title, { 'Qualification Level': 'Level 3' }),
);
const { records } = buildCatalogue(
  {
    ...(await readFiles({ 'ofqual/Qualifications.csv': Papa.unparse(register) })).sources,
    skills: [...core, ...options],
    occupations: [
      occupation('Bicycle mechanic', { source: 'standard', skills: arrangeSkills(core, options) }),
      occupation('Ward sister', { soc: '2233', isco: '2221' }),
      occupation('Clinic lead', { source: 'esco', isco: '2221', skills: arrangeSkills(core.slice(0, 1)) }),
      occupation('Odd one out', { soc: '2239', isco: '2269' }),
    ],
  },
  [],
);
const familyCalled = (title: string) => [...records.family.values()].find((family) => family.title === title);
const skillsOf = (title: string) => familyCalled(title)?.skills.map(({ name }) => name);
const routesTo = (job: string) => records.job.get(job)?.qualifications.map(({ title }) => title);

describe('a subject whose words match no occupation', () => {
  it('borrows from the job that a rule names, and leads to it', () => {
    expect(skillsOf('Cycle Maintenance')).toEqual(expect.arrayContaining(CYCLE_WORK));
    expect(routesTo('Bicycle mechanic')).toEqual(['Cycle Maintenance']);
  });

  it('takes only the options that its title names', () => {
    expect(skillsOf('Cycle Maintenance')?.filter((name) => OPTIONS.includes(name))).toEqual([OPTIONS[0]]);
  });

  it('uses our own list where no job fits', () => {
    expect(skillsOf('Working in High Risk Confined Spaces')).toContain('Follow a permit to work');
  });

  it('has no skills when the sources lack the job that a rule names', () => {
    expect(familyCalled('Slinger Duties')).toMatchObject({ basis: 'none', skills: [] });
  });
});

describe('a job that no qualification is named after', () => {
  it.each(['Ward sister', 'Clinic lead'])('gets the usual route into its kind of work: %s', (job) => {
    expect(routesTo(job)).toEqual(['Access to HE Nursing']);
  });

  it('gets none from its neighbours when it is in a catch-all group', () => {
    expect(routesTo('Odd one out')).toEqual([]);
  });
});
