import { jobTitleRef, qualificationRef, type Tier } from '@stepwell/domain/catalogue/goalRef';
import {
  courseReadyFirst,
  distinctGoals,
  isSameGoal,
  withRecentSearch,
  type ListedGoal,
} from '@stepwell/domain/goals/suggestions';
import { expect, it } from 'vitest';

const job = (goalRef: string, courseReady = false): ListedGoal => ({
  goalType: 'job',
  goalRef,
  title: goalRef,
  kind: 'Job',
  level: null,
  sector: 1,
  courseReady,
});
const gcse = (tier: Tier | null) =>
  ({ goalType: 'qualification', goalRef: qualificationRef('60146084', tier) }) as const;

it('takes a job under another title for the same goal', () => {
  const carer = job(jobTitleRef('care-worker', 'Carer'));
  expect(distinctGoals([carer, job('chef'), job('care-worker')])).toEqual([carer, job('chef')]);
  expect(distinctGoals([job('care-worker'), job('chef')], [carer])).toEqual([job('chef')]);
});

it('takes a GCSE with no tier for its foundation tier, and the higher tier for another goal', () => {
  expect(isSameGoal(gcse(null), gcse('foundation'))).toBe(true);
  expect(isSameGoal(gcse(null), gcse('higher'))).toBe(false);
  expect(isSameGoal(gcse(null), job('60146084'))).toBe(false);
});

it('suggests goals with a course first, and otherwise keeps the order', () => {
  const sorted = courseReadyFirst([job('a'), job('b', true), job('c'), job('d', true)]);
  expect(sorted.map(({ title }) => title)).toEqual(['b', 'd', 'a', 'c']);
});

it('keeps the five newest searches, each once', () => {
  const searches = ['art', 'care', 'law', 'maths', 'chef', 'Care', 'nurse'].map((query) => ({ query }));
  const recent = searches.reduce<typeof searches>(withRecentSearch, []);
  expect(recent.map(({ query }) => query)).toEqual(['nurse', 'Care', 'chef', 'maths', 'law']);
});
