import { expect, it } from 'vitest';
import { jobTitleRef } from '../../src/catalogue/goalRef';
import { ask, titlesFor } from './ask';

it.each([null, '1', '2'] as const)('finds GCSE Mathematics with the level filter at %s', async (level) => {
  expect(await titlesFor('gcse maths', { level })).toEqual(['GCSE Mathematics']);
});

it('filters before it limits', async () => {
  expect((await ask('plumbing', { level: '3', limit: 1 })).results).toMatchObject([{ level: '3' }]);
  expect(await titlesFor('maths', { sector: 14, limit: 1 })).toEqual([
    'Functional Skills Mathematics (Entry 3)',
  ]);
});

it('says when a filter is why nothing was found', async () => {
  expect(await ask('plumbing', { level: '7' })).toMatchObject({ results: [], emptyBecause: 'filters' });
  expect(await ask('zzqxv', { level: '7' })).toMatchObject({ results: [], emptyBecause: 'noMatch' });
});

it('hides withdrawn qualifications and end-point assessments until each is asked for', async () => {
  expect(await ask('thatching', { includeEndPoint: true })).toMatchObject({
    results: [],
    emptyBecause: 'hidden',
  });
  expect(await ask('brewing', { includeWithdrawn: true })).toMatchObject({
    results: [],
    emptyBecause: 'hidden',
  });
  expect((await ask('thatching', { includeWithdrawn: true })).results).toMatchObject([
    { availability: 'withdrawn' },
  ]);
  expect((await ask('brewing', { includeEndPoint: true })).results).toMatchObject([
    { availability: 'endPoint' },
  ]);
});

it('ignores the level filter for skills, which have none', async () => {
  expect(await titlesFor('spreadsheets', { tab: 'skills', level: '3' })).toEqual(['Use spreadsheets']);
});

it('favours a goal with a course among equals, but not over a closer title', async () => {
  expect(await titlesFor('food safety')).toEqual(['Food Safety in Catering', 'Food Safety in Retail']);
  expect((await titlesFor('food safety retail'))[0]).toBe('Food Safety in Retail');
});

it('shows an occupation once, under the title that matched', async () => {
  const [main] = (await ask('registered nurse', { tab: 'jobs' })).results;
  expect((await ask('nurse', { tab: 'jobs' })).results).toMatchObject([
    { title: 'Nurse', officialTitle: 'Registered nurse', id: jobTitleRef(main?.id ?? '', 'Nurse') },
    { title: 'Nursery nurse', officialTitle: 'Early years educator' },
  ]);
});

it('browses a sector by main titles when nothing is typed', async () => {
  expect((await titlesFor('', { tab: 'jobs', sector: 1 })).sort()).toEqual([
    'Physiotherapist',
    'Registered nurse',
  ]);
  expect(await titlesFor('((', { tab: 'jobs', sector: 1 })).toEqual([]);
});

it('lists a level when only a level is typed', async () => {
  expect(await titlesFor('level 4')).toEqual(['Social Work']);
  expect(await titlesFor('I want a level 4 course')).toEqual(['Social Work']);
});

it('pages through every result once', async () => {
  const whole = await ask('', { sector: 1 });
  const first = await ask('', { sector: 1, limit: 4 });
  const second = await ask('', { sector: 1, limit: 4, offset: 4 });
  expect([first.total, first.nextOffset, second.nextOffset]).toEqual([6, 4, null]);
  expect([...first.results, ...second.results]).toEqual(whole.results);
});
