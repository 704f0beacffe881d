import { atLocalTime } from '@stepwell/domain/core/dates';
import { realResults } from '@stepwell/domain/routes/marks';
import { stepReminders } from '@stepwell/domain/routes/reminders';
import { teaches, withFinished } from '@stepwell/domain/routes/study';
import { arrivalInWords } from '@stepwell/domain/routes/words';
import { expect, it } from 'vitest';
import { plan, today, withMark } from './learners';

const courses = new Set(['functional-maths-1', 'functional-maths', 'site-safety']);
const routeWith = (marks) =>
  plan(
    'electrician',
    { age: '18', english: 'gcsePass', maths: 'none', highest: 'level1' },
    { courses, marks },
  ).routes.find(({ kind }) => kind === 'apprenticeship');
const route = routeWith({});
const step = ({ milestones }, id) => milestones.find((milestone) => milestone.id === id);
const after = (...slugs) =>
  withFinished(
    route,
    slugs.map((slug) => ({ goalType: 'qualification', goalRef: 'any', courseId: `${slug}-0123456789` })),
    'electrician',
  );

it('leads on from finished lessons, without claiming their qualification', () => {
  const next = after('functional-maths-1');
  expect([route.startHere.id, next.startHere.id, next.nextOutside.id]).toEqual([
    'maths-1',
    'maths-2',
    'maths-1',
  ]);
  expect([step(next, 'maths-1').status, next.months]).toEqual(['elsewhere', route.months]);
});

it('ends a step of preparation with its pathway, and still has something to start', () => {
  const next = after(...courses);
  expect([step(next, 'site-safety').status, next.startHere.id]).toEqual(['done', 'electrician_skills']);
});

it('joins self-study for a qualification, in either tier, to the step that names it', () => {
  const start = { age: '18', english: 'gcsePass', maths: 'gcsePass', highest: 'level1', science: false };
  const [{ milestones }] = plan('nurse', start, { courses }).routes;
  const taughtBy = (goalRef) =>
    milestones
      .filter((each) => teaches({ goalType: 'qualification', goalRef, courseId: 'topics' }, each, 'nurse'))
      .map(({ title }) => title);
  expect(taughtBy('6018758X-foundation')).toEqual(['GCSE Science']);
  expect(taughtBy('6018758X-higher')).toEqual(['GCSE Science']);
  expect(taughtBy('60146254')).toEqual([]);
});

it('reminds of a dated step until it is done or its time has passed', () => {
  const dated = withMark({}, step(route, 'maths-2'), { due: '2027-02-01' });
  const times = (marks, now = today) =>
    stepReminders(routeWith(marks), marks, atLocalTime(now)).map(({ at }) => at);
  expect(times(dated)).toEqual([atLocalTime('2027-02-01', '09:00').getTime()]);
  expect(times(dated, '2027-02-01')).toEqual([]);
  expect(times(withMark(dated, step(route, 'maths-2'), { ticked: true }))).toEqual([]);
});

it('lists results for the record, but not ticks', () => {
  const ticked = withMark({}, step(route, 'maths-1'), { ticked: true });
  const marks = withMark(ticked, step(route, 'maths-2'), { result: { grade: '5', on: today } });
  expect(realResults(marks)).toEqual([{ id: 'maths-2', title: 'Maths, level 2', grade: '5', on: today }]);
});

it('gives a year only for a long route', () => {
  expect([3, 14, 60].map((months) => arrivalInWords(months, '2027-11-20'))).toEqual([
    'in about 3 months',
    'by about 2029',
    'by about 2032',
  ]);
});
