import { currentEditionRef } from '@stepwell/backend/catalogue/edition';
import { readGoalDetail, readSkillDetail } from '@stepwell/backend/catalogue/reader';
import { readJobList } from '@stepwell/backend/catalogue/suggestions';
import { makeReportMistake } from '@stepwell/backend/courses/reports';
import { makeCreatePathway } from '@stepwell/backend/pathways/createPathway';
import { jobTitleRef } from '@stepwell/domain/catalogue/goalRef';
import { holdingsFor } from '@stepwell/domain/goals/heldThrough';
import { expect, it } from 'vitest';
import { seedCatalogue } from '../../dev/catalogue/seed';
import { countReads } from '../../dev/bench/countReads';
import { loadCareers } from '../../scripts/careers/loadCareers';
import { publishCareers } from '../../scripts/careers/publishCareers';
import { runReportsCommand } from '../../scripts/reports/commands';
import { freshBackend } from '../support/backend';

const ports = { ...freshBackend(), author: null };
const { db } = ports;
const careers = loadCareers();
await seedCatalogue(db, ['food-safety']);

const job = (goalRef) => readGoalDetail(db, { goalType: 'job', goalRef });

it('serves a guide under any of its names, with the guides that its routes pass through', async () => {
  const { title, career } = await job(jobTitleRef('senior-care-worker', 'Senior carer'));
  expect([title, career.guide.id, career.courses]).toEqual([
    'Senior carer',
    'senior-care-worker',
    ['food-safety'],
  ]);
  expect(career.guides.map(({ id }) => id)).toContain('adult-care-worker');
});

it('reads only the pointer and the job for a job’s page and routes, once it has the guides', async () => {
  await job('nurse');
  expect(await countReads(db, () => job('electrician'))).toBe(2);
});

it('sends the guides in brief only to a device that lacks them, and each learner their own distances', async () => {
  const newcomer = { start: null, marks: {}, pastJobs: [], today: '2027-01-09' };
  const { briefs, distances } = await readJobList(db, newcomer, null);
  expect(await readJobList(db, newcomer, briefs.stamp)).toEqual({ briefs: null, distances });
  const carer = await readJobList(db, { ...newcomer, pastJobs: ['adult-care-worker'] }, 'an old stamp');
  expect(carer.briefs).toEqual(briefs);
  const senior = briefs.jobs.findIndex(({ id }) => id === 'senior-care-worker');
  expect(carer.distances[senior].distance.months).toBeLessThan(distances[senior].distance.months);
});

it('counts a shared skill once every concept that builds it is held', async () => {
  const { skills } = await job('chef');
  const holding = (held) => holdingsFor(skills, new Map(Object.entries(held))).get('allergens');
  expect(holding({ 'food-safety-allergens': 'shown' })).toBeUndefined();
  expect(holding({ 'food-safety-allergens': 'shown', 'food-safety-allergy-orders': 'said' })).toBe('said');
  expect(
    holding({
      allergens: 'said',
      'food-safety-allergens': 'shown',
      'food-safety-allergy-orders': 'signedOff',
    }),
  ).toBe('shown');
});

it('corrects and adds guides with no new import', async () => {
  const { editionId } = (await currentEditionRef(db).get()).data();
  const chef = careers.guides.find(({ id }) => id === 'chef');
  const skills = new Map(careers.skills).set('allergens', {
    ...careers.skills.get('allergens'),
    name: 'Control allergens',
  });
  const guides = [
    { ...chef, pay: 31000 },
    { ...chef, id: 'galley-cook', title: 'Galley cook', names: ['Sea cook'] },
  ];
  await publishCareers(db, { ...careers, guides, skills }, []);

  expect((await job('chef')).career.guide.pay).toBe(31000);
  expect((await job('galley-cook')).skills.find(({ id }) => id === 'allergens').heldThrough).toHaveLength(1);
  expect((await readSkillDetail(db, 'allergens')).name).toBe('Control allergens');
  expect((await currentEditionRef(db).get()).get('editionId')).toBe(editionId);
});

it('takes a report on a guide, for the operator to list and close', async () => {
  const learner = await ports.signUp();
  const report = (guideId) =>
    makeReportMistake(ports).run(learner, { id: guideId, guideId, note: 'The pay is old.' });
  await expect(report('no-such-job')).rejects.toMatchObject({ kind: 'notFound' });
  await report('chef');
  expect(await runReportsCommand(db, [])).toMatch(/^guide\/chef {2}\(1 report\)\n.*The pay is old/);
  expect(await runReportsCommand(db, ['dismiss', 'guide/chef'])).toBe('Closed 1 report.');
});

it('takes a report on a topic’s key points, for the operator to read and close', async () => {
  const learner = await ports.signUp();
  const [{ id, name }] = (await readGoalDetail(db, { goalType: 'qualification', goalRef: '60146254' }))
    .skills;
  const report = (topicId) => makeReportMistake(ports).run(learner, { id: 'r1', topicId, note: 'Not so.' });
  await expect(report('no-such-topic')).rejects.toMatchObject({ kind: 'notFound' });
  await report(id);
  expect(await runReportsCommand(db, [])).toContain(`topic/${id}  (1 report)`);
  expect(await runReportsCommand(db, ['show', `topic/${id}`])).toContain(name);
  expect(await runReportsCommand(db, ['dismiss', `topic/${id}`])).toBe('Closed 1 report.');
});

it('tells two versions of one qualification apart by name', async () => {
  const learner = await ports.signUp();
  const create = (goalRef) => makeCreatePathway(ports).run(learner, { goalType: 'qualification', goalRef });
  const first = await create('60146084');
  expect(first.title).toBe('GCSE Mathematics');
  expect((await create('60146084-higher')).title).toBe('GCSE Mathematics (AQA, higher tier)');
  expect((await db.doc(`users/${learner.uid}/pathways/${first.id}`).get()).get('title')).toBe(
    'GCSE Mathematics (AQA, foundation tier)',
  );
  expect((await create('60146084-foundation')).id).toBe(first.id);
});
