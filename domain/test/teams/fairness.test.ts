import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aLivePathway } from '../../../test/support/livePathways';
import { knownBestScore } from '../../src/assessments/bestScore';
import { afterGiving, afterMarking, holdOn, noSights } from '../../src/assessments/sights';
import { addDays, DAY_MS, MINUTE_MS } from '../../src/core/dates';
import { NO_PROGRESS, progressOn } from '../../src/progress/state';
import { refit, soonestFinishes } from '../../src/teams/assignedPathway';
import { earlierWorkFor } from '../../src/teams/carryOver';
import { latenessOf } from '../../src/teams/notices';
import { passEnd } from '../../src/teams/passes';
import { rightfulStanding } from '../../src/teams/rounds';
import { statusOf } from '../../src/teams/standing';
import { ASSIGNMENT, FACTS, linkFor, NEW_STANDING, outlineWith, pathwayFor, TODAY } from './builders';

const inDays = (min, max) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));

it('every later joiner has 28 days whatever the date is moved to, and an extension takes none away', () => {
  fc.assert(
    fc.property(inDays(1, 90), inDays(0, 90), inDays(0, 120), (today, dueDate, moved) => {
      const on = (date, standing) =>
        rightfulStanding({ ...FACTS, today, standing, assignment: { ...ASSIGNMENT, dueDate: date } });
      const first = on(dueDate, null);
      const { dueOn } = on(moved, first);
      expect(dueOn >= addDays(today, 28) && dueOn >= moved).toBe(true);
      if (moved >= dueDate) expect(dueOn >= first.dueOn).toBe(true);
    }),
  );
});

it('a new renewal period makes nobody overdue', () => {
  const anyPeriod = fc.constantFrom(null, 6, 12, 24, 36);
  fc.assert(
    fc.property(inDays(-1200, 0), anyPeriod, anyPeriod, (completedOn, was, renewMonths) => {
      const pass = { stage: 'passed', progress: 100, completedOn, dueOn: passEnd(completedOn, was) };
      const standing = { ...NEW_STANDING, ...pass, renewMonths: was };
      fc.pre(statusOf(standing, TODAY) !== 'overdue');
      const after = rightfulStanding({ ...FACTS, standing, assignment: { ...ASSIGNMENT, renewMonths } });
      expect(statusOf(after, TODAY)).not.toBe('overdue');
    }),
  );
});

it('a date that is brought forward is met, unless the course alone warned the manager that it would not be', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 120 }),
      inDays(0, 50),
      fc.boolean(),
      (lessons, dueDate, shortSessions) => {
        const [outline, teaching] = [outlineWith(lessons), { shortSessions, bestTime: null }];
        const relaxed = pathwayFor({ outline, teaching });
        const pathway = {
          ...relaxed,
          ...refit(relaxed, { outline, teaching, today: TODAY, link: linkFor(dueDate) }),
        };
        const { forAnyone, forEveryone } = soonestFinishes(outline, TODAY);
        const isMet = aLivePathway(TODAY, { pathway, outline }).finishDate <= dueDate;
        expect(isMet).toBe(dueDate >= (shortSessions ? forEveryone : forAnyone));
        expect(pathway.sessionMinutes).toBeLessThanOrEqual(shortSessions ? 10 : 30);
      },
    ),
  );
});

it('a plan for five days does not claim to end after them', () => {
  expect(pathwayFor({ dueDate: '2027-01-16' }).projectedEnd).toBe('2027-01-16');
});

it('a renewal carries over only what was studied since it opened', () => {
  const lessonsFor = (renewal, completedOn) => {
    const pathway = pathwayFor({ link: { ...linkFor('2027-02-01'), renewal } });
    const own = { ...progressOn(NO_PROGRESS, 'own'), lessonsDone: ['l0', 'other'], completedOn };
    return earlierWorkFor({ pathway, outline: outlineWith(28) }, { pathways: { own } }, [])?.lessonIds;
  };
  expect(lessonsFor(false, '2026-02-01')).toEqual(['l0']);
  expect(lessonsFor(true, '2026-02-01')).toBeUndefined();
  expect(lessonsFor(true, '2027-01-10')).toEqual(['l0']);
});

it.each([
  ['2027-01-11', false, 'active', null],
  ['2027-01-10', false, 'paused', 'overdue'],
  ['2027-01-10', true, 'active', 'expired'],
  ['2027-01-10', true, 'completed', null],
])('training due on %s (renewal: %s) that is %s counts as %s', (dueDate, renewal, status, lateness) => {
  const pathway = { ...pathwayFor({ link: { ...linkFor(dueDate), renewal } }), status };
  expect(latenessOf(aLivePathway(TODAY, { pathway, outline: outlineWith(28) }))).toBe(lateness);
});

it('starts the waits again at ten minutes once someone’s misses are long past', () => {
  const miss = (sights, now) =>
    afterMarking(afterGiving(sights, [], now), { passed: false, reviseIds: [] }, {}, now);
  const struggled = [0, 1, 2, 5].reduce((sights, day) => miss(sights, day * DAY_MS), [noSights('c')]);
  const waitOn = (day) => holdOn(miss(struggled, day * DAY_MS), {}, day * DAY_MS).until - day * DAY_MS;
  expect([waitOn(30), waitOn(200)]).toEqual([7 * DAY_MS, 10 * MINUTE_MS]);
});

it.each([
  [true, 1, 25, 25],
  [true, 2, 25, null],
  [true, 2, 66, 66],
  [false, 2, 25, 25],
])(
  'a quiz (assigned: %s) with %i tries and %i stored has a best of %s',
  (assigned, attempts, bestScore, best) => {
    const pathway = { assignment: assigned ? linkFor(TODAY) : null };
    const progress = { assessments: { quiz: { attempts, bestScore, passedOn: null } } };
    expect(knownBestScore({ pathway, progress }, { id: 'quiz', type: 'quiz', passMark: 70 })).toBe(best);
  },
);

it('gives a later joiner as long as a long course takes in short sessions', () => {
  const today = addDays(TODAY, 100);
  const assignment = { ...ASSIGNMENT, dueDate: today, leastDays: 78 };
  expect(rightfulStanding({ ...FACTS, today, standing: null, assignment }).dueOn).toBe(addDays(today, 78));
});
