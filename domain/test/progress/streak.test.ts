import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, localDateOf } from '../../src/core/dates';
import { believedTime } from '../../src/progress/believedTime';
import { KEPT_DAYS, NO_STREAK, streakOn, weeksOnPlan, withSession } from '../../src/progress/streak';

const after = (dates) =>
  dates.reduce(
    (streak, localDate) => withSession(streak, { localDate, minutes: 10, weeklyTarget: 3 }),
    NO_STREAK,
  );
const runEnding = (last, days) => Array.from({ length: days }, (_, index) => addDays(last, index + 1 - days));

it('adds one for a new day, and counts that day once', () => {
  expect(after([...runEnding('2027-03-03', 4), '2027-03-04', '2027-03-04']).current).toBe(5);
});

it('restarts at 1 after a gap, and remembers the longest', () => {
  expect(after([...runEnding('2027-03-01', 4), '2027-03-04'])).toMatchObject({ current: 1, longest: 4 });
});

it('shows until a whole day is missed', () => {
  const streak = after(runEnding('2027-03-01', 4));
  expect([streakOn('2027-03-02', streak), streakOn('2027-03-03', streak)]).toEqual([4, 0]);
});

it('carries over a 23-hour day', () => {
  expect(after([...runEnding('2027-03-28', 4), '2027-03-29']).current).toBe(5);
});

it('uses the local date just after midnight', () => {
  const streak = after([...runEnding('2027-06-14', 4), localDateOf(new Date('2027-06-14T23:20:00Z'))]);
  expect(streak.current).toBe(5);
  expect(Object.keys(streak.days).slice(-2)).toEqual(['2027-06-14', '2027-06-15']);
});

it('does not go back when the learner crosses a time zone', () => {
  expect(after([...runEnding('2027-08-14', 5), '2027-08-13'])).toMatchObject({
    current: 5,
    lastActiveDate: '2027-08-14',
  });
});

it('believes a date one time zone ahead, but not a wrong clock', () => {
  const now = Date.parse('2027-08-13T22:10:00Z');
  expect(believedTime({ at: now, localDate: '2027-08-14' }, now).localDate).toBe('2027-08-14');
  expect(believedTime({ at: now * 2, localDate: '2031-01-01' }, now)).toEqual({
    at: now,
    localDate: '2027-08-13',
  });
});

it('is the same in whatever order the sessions arrive', () => {
  const dates = fc.array(
    fc.nat(20).map((day) => addDays('2027-01-01', day)),
    { maxLength: 30 },
  );
  fc.assert(fc.property(dates, (arrived) => void expect(after(arrived)).toEqual(after(arrived.toSorted()))));
});

it('counts a streak that is longer than the days it keeps', () => {
  const streak = after(runEnding('2028-06-01', KEPT_DAYS + 30));
  expect(streak.current).toBe(KEPT_DAYS + 30);
  expect(Object.keys(streak.days)).toHaveLength(KEPT_DAYS);
});

it('counts weeks on plan across rest days, and an unfinished week breaks nothing', () => {
  const streak = after([0, 2, 4, 7, 9, 11, 14].map((day) => addDays('2027-01-11', day)));
  expect([weeksOnPlan('2027-01-26', streak), weeksOnPlan('2027-02-02', streak)]).toEqual([2, 0]);
});
