import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aLog, eventOf } from '../../../test/support/livePathways';
import { monthGrid, monthStart, weeklyMinutes } from '../../src/achievements/history';
import { addDays, weekdayOf } from '../../src/core/dates';
import { applyEvent } from '../../src/progress/reducer';
import { NO_PROGRESS } from '../../src/progress/state';

const MONDAY = '2027-01-11';
const on = (day, index) => eventOf(aLog(`log${index}`, addDays(MONDAY, day), ['m0c0l0', 'm0c1l0']));
const after = (days) =>
  days.map(on).reduce((progress, event) => applyEvent(progress, event), NO_PROGRESS).summary;

it.each([
  [[0], ['firstStep', 'firstLink']],
  [
    [0, 1, 2],
    ['firstStep', 'firstLink', 'spark', 'onPlan'],
  ],
  [
    [0, 7],
    ['firstStep', 'firstLink'],
  ],
  [
    [0, 8],
    ['firstStep', 'firstLink', 'welcomeBack'],
  ],
])('sessions on days %j earn %j', (days, codes) => {
  expect(Object.keys(after(days).achievements)).toEqual(codes);
});

it('never takes a badge away or changes its date', () => {
  const days = fc.array(fc.nat(20), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(
      days,
      days,
      (first, later) =>
        void expect(after([...first, ...later]).achievements).toMatchObject(after(first).achievements),
    ),
  );
});

it('adds up minutes by week', () => {
  expect(
    weeklyMinutes(addDays(MONDAY, 15), after([0, 6, 14]).streak, 3).map(({ minutes }) => minutes),
  ).toEqual([20, 0, 10]);
});

it('puts each date of a month once in the calendar, under its weekday', () => {
  fc.assert(
    fc.property(fc.nat(1500), (days) => {
      const date = addDays(MONDAY, days);
      const columns = monthGrid(monthStart(date)).flatMap((week) =>
        week.includes(date) ? [week.indexOf(date) + 1] : [],
      );
      expect(columns).toEqual([weekdayOf(date)]);
    }),
  );
});
