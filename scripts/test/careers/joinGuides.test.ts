import { nearestGuides, withGuide } from '@stepwell/domain/careers/guideJob';
import { holdingsFor } from '@stepwell/domain/goals/heldThrough';
import { expect, it } from 'vitest';
import { joinGuides } from '../../catalogue/jobs/joinGuides';
import { careers, guideTo } from './learners';

const guide = guideTo('electrician');
const skills = [...careers.skills.values()];
const statements = ['Test and certify circuits', 'Order cable'].map((name, at) => ({
  id: `sk-${at}`,
  name,
  group: '',
  essential: true,
}));
const published = (id, [title, ...otherTitles], more) => ({
  id,
  title,
  otherTitles,
  standsFor: [id],
  skills: [],
  ...more,
});
const { jobs, replaced } = joinGuides(
  [
    published('esco-1', ['Electrician', 'Electrical installer'], { source: 'esco', skills: statements }),
    published('soc-1', ['Electrical fitter', 'Site electrician', 'Chief electrician', 'Sign fixer'], {
      source: 'ons',
      soc: '5241',
    }),
    published('soc-2', ['Vehicle technician', 'Auto electrician', 'Sparky'], { source: 'ons', soc: '5231' }),
  ],
  [guide],
  skills,
  ({ soc }) => soc,
);
const jobCalled = (name) =>
  jobs.filter(({ title, otherTitles }) => [title, ...otherTitles].includes(name)).map(({ id }) => id);

it.each([
  ['Electrician', 'electrician'],
  ['Sparky', 'electrician'],
  ['Electrical installer', 'electrician'],
  ['Site electrician', 'electrician'],
  ['Chief electrician', 'soc-1-other'],
  ['Sign fixer', 'soc-1-other'],
  ['Auto electrician', 'soc-2'],
])('files %s under %s alone', (title, id) => expect(jobCalled(title)).toEqual([id]));

it('keeps the ids of the jobs that a guide replaces', () => {
  expect(replaced.map(({ id, guideId }) => [id, guideId])).toEqual([
    ['esco-1', 'electrician'],
    ['soc-1', undefined],
  ]);
});

it('counts a tick on a published statement only for the skill that it states', () => {
  const job = withGuide(jobs[0], guide, { ...careers, skills, builds: {} }, []);
  const held = holdingsFor(job.skills, new Map(statements.map(({ id }) => [id, 'said'])));
  expect(guide.skills.filter((id) => held.has(id))).toEqual(['test-circuits']);
});

it('links a job with no guide only to guides in its own group', () => {
  expect(nearestGuides({ title: 'Sign fixer', soc: '5241' }, [guide])).toMatchObject([
    { goalRef: 'electrician' },
  ]);
  expect(nearestGuides({ title: 'Auto electrician', soc: '5231' }, [guide])).toEqual([]);
  expect(nearestGuides({ title: 'Stage electrician' }, [guide])).toEqual([]);
});
