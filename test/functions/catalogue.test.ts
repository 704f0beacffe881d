import { editionsRef } from '@stepwell/backend/catalogue/edition';
import { makeReadCatalogue } from '@stepwell/backend/catalogue/readCatalogue';
import { readGoal, readSkillNotes, saveDraftedSkills } from '@stepwell/backend/catalogue/reader';
import { jobTitleRef } from '@stepwell/domain/catalogue/goalRef';
import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { beforeAll, describe, expect, it } from 'vitest';
import { publishCatalogue } from '../../scripts/catalogue/publish';
import { buildFiles, filesOf } from '../../scripts/test/catalogue/sampleSources';
import { freshBackend } from '../support/backend';

const catalogue = await buildFiles();
const caller = { uid: 'sam', email: 'sam@example.test', signedInAt: 0 };
const qualification = (goalRef: string) => ({ goalType: 'qualification' as const, goalRef });
const skillId = (name: string) => catalogue.entries.skills.find((skill) => skill.name === name)?.id ?? '';
const beekeeperId = catalogue.entries.jobs.find(({ title }) => title === 'Beekeeper')?.id ?? '';

function catalogueBackend() {
  const backend = freshBackend();
  const endpoint = makeReadCatalogue(backend);
  return {
    ...backend,
    read: async (input: object) => readCatalogue.output.parse(await endpoint.run(caller, input)),
    skillNames: async (goalRef: string) =>
      (await readGoal(backend.db, qualification(goalRef))).skills.map(({ name }) => name),
    publish: (next = catalogue, onStep?: (step: string) => void) => {
      backend.clock.time += 1000;
      return publishCatalogue(backend, next, onStep);
    },
  };
}

describe('readCatalogue', () => {
  const { read, skillNames, publish } = catalogueBackend();
  beforeAll(() => publish());

  it('gives a qualification with its own hours and funding, and its family', async () => {
    expect(await read({ view: 'goal', ...qualification('90000011') })).toMatchObject({
      goal: {
        title: 'Thatching',
        guidedHours: 1020,
        hoursAreTypical: false,
        funding: [{ from: '2022-09-01' }],
        versions: [{ awardingBody: 'Acme' }, { awardingBody: 'Birch', availability: 'withdrawn' }],
        tiers: [],
      },
    });
  });

  it('gives a GCSE the units of its tier and exam board', async () => {
    expect(await skillNames('90000077')).toEqual(['Cells', 'Genes', 'Plants']);
    expect(await skillNames('90000077-higher')).toEqual(['Cells', 'Genes', 'Hormones']);
    expect(await skillNames('90000088-higher')).toEqual(['Plants', 'Hormones']);
    expect(await read({ view: 'goal', ...qualification('90000077-higher') })).toMatchObject({
      goal: {
        tier: 'higher',
        hoursAreTypical: true,
        versions: [{ goalRef: '90000077-higher' }, { goalRef: '90000088-higher' }],
      },
    });
  });

  it('keeps the title that a job was opened under', async () => {
    expect(
      await read({ view: 'goal', goalType: 'job', goalRef: jobTitleRef(beekeeperId, 'Apiarist') }),
    ).toMatchObject({
      goal: { title: 'Apiarist', occupationTitle: 'Beekeeper', otherTitles: ['Bee farmer'] },
    });
  });

  it('gives a skill with the goals that use it', async () => {
    expect(await read({ view: 'skill', skillId: skillId('Lay thatch in even courses') })).toMatchObject({
      skill: {
        description: 'Lay thatch in even courses, including at the eaves and valleys.',
        jobs: [{ title: 'Thatcher' }],
        qualificationCount: 3,
      },
    });
  });

  it('gives the real counts and the date of the import', async () => {
    expect(await read({ view: 'overview' })).toMatchObject({
      overview: { counts: { qualifications: 8, jobs: 7, skills: 18 }, importedOn: '2027-01-11' },
    });
  });

  it.each([
    ['notFound', { view: 'goal', ...qualification('12345678') }],
    ['notFound', { view: 'goal', ...qualification('90000011-higher') }],
    ['notFound', { view: 'skill', skillId: 'draft-nothing-1' }],
    ['invalid', { view: 'goal', ...qualification('900/0001/1') }],
    ['invalid', { view: 'namedJobs', careerGoal: 'a'.repeat(201) }],
  ])('refuses a request as %s (%#)', async (kind, input) => {
    await expect(read(input)).rejects.toMatchObject({ kind });
  });
});

describe('drafted skills', () => {
  const { db, skillNames, publish } = catalogueBackend();
  const draftOf = (name: string) => ({
    authorId: 'model',
    skills: [{ name, group: 'Roofs', description: `How to ${name}.` }],
  });
  beforeAll(() => publish());

  it('are written once, shared by the family, and outlast an import', async () => {
    await saveDraftedSkills(db, '90000011', draftOf('Comb reed'));
    await saveDraftedSkills(db, '9000002X', draftOf('Second thoughts'));
    await publish();
    const goal = await readGoal(db, qualification('9000002X'));
    expect(goal).toMatchObject({ basis: 'drafted', skills: [{ name: 'Comb reed' }] });
    expect(
      await readSkillNotes(
        db,
        goal.skills.map(({ id }) => id),
      ),
    ).toMatchObject([{ description: 'How to Comb reed.' }]);
  });

  it('never replace a published list', async () => {
    await saveDraftedSkills(db, '90000077', draftOf('A guess'));
    expect(await skillNames('90000077')).toEqual(['Cells', 'Genes', 'Plants']);
  });
});

describe('an import', async () => {
  const { db, read, publish } = catalogueBackend();
  const smaller = await buildFiles(filesOf('dfe-funded'));
  const expectQualifications = async (qualifications: number) =>
    expect(await read({ view: 'overview' })).toMatchObject({ overview: { counts: { qualifications } } });

  it('switches only when it is whole, keeps what pathways name, and clears up', async () => {
    await expect(read({ view: 'overview' })).rejects.toMatchObject({ kind: 'unavailable' });
    await publish();

    const failAtLastStep = (step: string) => {
      if (step.includes('guides')) throw new Error('Lost the connection');
    };
    await expect(publish(smaller, failAtLastStep)).rejects.toThrow('Lost the connection');
    await expectQualifications(8);

    await publish(smaller);
    await publish(smaller);
    await expectQualifications(1);
    expect(await editionsRef(db).listDocuments()).toHaveLength(2);
    expect(await readGoal(db, { goalType: 'job', goalRef: beekeeperId })).toMatchObject({
      title: 'Beekeeper',
    });
    expect(await readSkillNotes(db, [skillId('Rear queens')])).toMatchObject([
      { description: 'About rear queens.' },
    ]);
  });
});
