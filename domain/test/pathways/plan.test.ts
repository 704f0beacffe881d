import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aLivePathway, aPathwayCourse, anOutline } from '../../../test/support/livePathways';
import { addDays, weekdayOf } from '../../src/core/dates';
import { fitsDeadline, smallestChangeToFit } from '../../src/pathways/fitDeadline';
import { byNearestDeadline } from '../../src/pathways/livePathway';
import { moveModule } from '../../src/pathways/moduleOrder';
import { SESSION_LENGTHS } from '../../src/pathways/pathway';
import { defaultSchedule, projectedEnd, sessionsOn, sessionsPerWeek } from '../../src/pathways/schedule';
import { offeredSessionLengths } from '../../src/pathways/segments';

const MONDAY = '2027-01-11';
const rhythms = fc.record({
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  pace: fc.constantFrom('light', 'steady', 'intensive'),
  sessionMinutes: fc.constantFrom(...SESSION_LENGTHS),
});
const dates = fc.nat(700).map((days) => addDays(MONDAY, days));
const threeDays = { weekdays: [1, 3, 5], sessionMinutes: 20, pace: 'steady' };

describe('the finish date', () => {
  it.each([
    ['steady', '2027-03-22'],
    ['light', '2027-05-31'],
    ['intensive', '2027-03-01'],
  ])('600 minutes on three days of 20 at %s pace ends on %s', (pace, end) =>
    expect(projectedEnd(MONDAY, 600, { ...threeDays, pace })).toBe(end),
  );

  it('moves with missed days, and leaves no backlog', () => {
    const late = aLivePathway(addDays(MONDAY, 21));
    expect(late.finishDate).toBe(addDays(aLivePathway(MONDAY).finishDate, 21));
    expect(late.dueToday).toBe(1);
  });
});

describe('dated sessions', () => {
  it('come to twice the weekly count in any fortnight, on chosen days only', () => {
    fc.assert(
      fc.property(rhythms, dates, fc.nat(100), (rhythm, startDate, later) => {
        const fortnight = Array.from({ length: 14 }, (_, day) => addDays(startDate, later + day));
        const count = (days) =>
          days.reduce((sum, date) => sum + sessionsOn(date, { ...rhythm, startDate }), 0);
        expect(count(fortnight)).toBe(2 * sessionsPerWeek(rhythm));
        expect(count(fortnight.filter((date) => !rhythm.weekdays.includes(weekdayOf(date))))).toBe(0);
      }),
    );
  });

  it('begin today on the default plan', () => {
    fc.assert(
      fc.property(dates, (today) => sessionsOn(today, { ...defaultSchedule(today), startDate: today }) === 1),
    );
  });
});

describe('an exam date', () => {
  const tenHours = aPathwayCourse({}, anOutline({ modules: 3, concepts: 10, lessons: 4 }));
  const by = (deadline) => ({ ...aLivePathway(MONDAY, tenHours), deadline });

  it('leaves a plan that fits as it is', () => {
    expect(smallestChangeToFit(threeDays, by('2027-03-22'), SESSION_LENGTHS)).toEqual(threeDays);
  });

  it('adds one day when that is enough', () => {
    expect(smallestChangeToFit(threeDays, by('2027-03-10'), SESSION_LENGTHS)).toEqual({
      ...threeDays,
      weekdays: [1, 2, 3, 5],
    });
  });

  it('offers a plan whenever the fullest one fits, keeping the chosen days and short sessions', () => {
    fc.assert(
      fc.property(rhythms, dates, ({ weekdays, pace }, deadline) => {
        const offer = smallestChangeToFit(
          { weekdays, pace, sessionMinutes: 5 },
          by(deadline),
          offeredSessionLengths(true),
        );
        const fullest = { weekdays: [1, 2, 3, 4, 5, 6, 7], pace: 'intensive', sessionMinutes: 10 };
        expect(offer !== null).toBe(fitsDeadline(fullest, by(deadline)));
        if (!offer) return;
        expect(fitsDeadline(offer, by(deadline))).toBe(true);
        expect(offer.sessionMinutes).toBeLessThanOrEqual(10);
        expect(offer.weekdays).toEqual(expect.arrayContaining(weekdays));
      }),
    );
  });

  it('puts its pathway first on Home, unless that one is paused', () => {
    const livePathways = [
      { id: 'paused', examDate: '2027-02-01', status: 'paused' },
      { id: 'open' },
      { id: 'june', examDate: '2027-06-01' },
      { id: 'march', assignment: { dueDate: '2027-03-01' } },
    ].map((changes) => aLivePathway(MONDAY, aPathwayCourse(changes)));
    expect(livePathways.sort(byNearestDeadline).map(({ pathway }) => pathway.id)).toEqual([
      'march',
      'june',
      'open',
      'paused',
    ]);
  });
});

describe('module order', () => {
  const { modules } = anOutline();

  it('allows a move that keeps prerequisites first', () => {
    expect(moveModule(modules, 2, 1)).toEqual({ moduleIds: ['m0', 'm2', 'm1'] });
  });

  it('says why it refuses one that does not', () => {
    expect(moveModule(modules, 2, 0)).toEqual({
      refusal: '“Module m2” builds on “Module m0”, so it has to come later.',
    });
  });
});
