import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aLivePathway, aLog, eventOf } from '../../../test/support/livePathways';
import { addDays } from '../../src/core/dates';
import { pathwaySchema } from '../../src/pathways/pathway';
import type { AttemptEvent } from '../../src/progress/event';
import { NO_PROGRESS, progressOn, type PathwayProgress } from '../../src/progress/state';
import { rightfulStanding } from '../../src/teams/rounds';
import { stageSchema, statusOf, statusSchema, type Standing } from '../../src/teams/standing';
import { hardestConcepts, netTally, tallyOf, totalsOf } from '../../src/teams/tally';
import { afterWork } from '../../src/teams/work';
import { ASSIGNMENT, FACTS, NEW_STANDING, outlineWith, pathwayFor, TODAY } from './builders';

const anyDate = fc.integer({ min: -60, max: 60 }).map((days) => addDays(TODAY, days));
const anyStanding = fc
  .record({
    stage: fc.constantFrom(...stageSchema.options),
    dueOn: fc.option(anyDate),
    renewOn: fc.option(anyDate),
  })
  .map((fields): Standing => ({ ...NEW_STANDING, ...fields }));

describe('tallies', () => {
  it('give the same totals as counting everyone, after any changes and on any day', () => {
    const anyChanges = fc.array(fc.tuple(anyStanding, fc.option(anyStanding)), { maxLength: 20 });
    fc.assert(
      fc.property(anyChanges, anyDate, (changes, today) => {
        const steps = changes.flatMap(([before, after]) => [
          tallyOf(before),
          netTally([tallyOf(after)], [tallyOf(before)]),
        ]);
        const totals = totalsOf(netTally(steps), today);
        for (const status of statusSchema.options) {
          expect(totals[status]).toBe(
            changes.filter(([, after]) => after && statusOf(after, today) === status).length,
          );
        }
      }),
    );
  });

  it('give each concept’s mean first mark, rounded down, and leave out one that nobody missed', () => {
    const hardest = (...scores: number[]) =>
      hardestConcepts(
        netTally(scores.map((cooling) => tallyOf({ ...NEW_STANDING, firstScores: { cooling } }))),
        outlineWith(1),
      );
    expect(hardest(0, 100, 100)).toMatchObject([{ label: 'Cooling', people: 3, score: 66 }]);
    expect(hardest(0)).toMatchObject([{ score: 0 }]);
    expect(hardest(100, 100)).toEqual([]);
  });
});

it('settling a standing twice changes nothing more', () => {
  fc.assert(
    fc.property(
      fc.option(anyStanding),
      anyDate,
      anyDate,
      fc.option(anyDate, { freq: 2 }),
      (standing, today, dueDate, withdrawnOn) => {
        const facts = { ...FACTS, today, assignment: { ...ASSIGNMENT, dueDate, withdrawnOn } };
        const once = rightfulStanding({ ...facts, standing, newPathwayId: 'p2' });
        expect(rightfulStanding({ ...facts, standing: once, newPathwayId: 'p3' })).toEqual(once);
      },
    ),
  );
});

describe('work', () => {
  const outline = outlineWith(28);
  const event: AttemptEvent = {
    type: 'attempt',
    id: 'e',
    at: 0,
    localDate: '2020-01-01',
    pathwayId: 'p1',
    concepts: [],
    shownIds: [],

    assessmentId: 'quiz0',
    assessmentType: 'quiz',
    attemptNumber: 1,
    score: 69,
    passed: false,
    conceptScores: {},
  };
  const mark = (bestScore: number) => ({
    attempts: 1,
    bestScore,
    passedOn: bestScore >= 70 ? '2020-01-01' : null,
  });
  const after = (progress: Partial<PathwayProgress>, receivedOn = TODAY) =>
    afterWork(NEW_STANDING, {
      pathway: pathwayFor(),
      outline,
      event,
      receivedOn,
      earlier: progressOn(NO_PROGRESS, 'p1'),
      progress: { ...progressOn(NO_PROGRESS, 'p1'), ...progress },
    });

  it('never rounds a score up to the pass mark', () => {
    expect(after({ assessments: { quiz0: mark(69) } }).standing.score).toBe(69);
    expect(
      after({ assessments: { quiz0: mark(69), quiz1: mark(70), scenario2: mark(100) } }).standing.score,
    ).toBe(69);
  });

  it('gives no mean while a low quiz score is withheld', () => {
    const meanWith = (best: number) =>
      after({ assessments: { quiz0: { ...mark(best), attempts: 3 }, quiz1: mark(100) } }).standing.score;
    expect([50, 66, 80].map(meanWith)).toEqual([null, 83, 90]);
  });

  it('lets placement skip lessons, and never assessments', () => {
    expect(after({ testedOut: ['cooling'] })).toEqual({
      standing: expect.objectContaining({ stage: 'inProgress', progress: 90 }),
    });
  });

  it('does not make anyone late for taking a lesson again while a sign-off is awaited', () => {
    const nothing = progressOn(NO_PROGRESS, 'p1');
    const progress = { ...nothing, lessonsDone: ['l0'] };
    const pathwayCourse = { pathway: pathwayFor(), outline };
    const lesson = { ...pathwayCourse, progress, event: eventOf(aLog('a', TODAY, ['l0']), pathwayCourse) };
    const workedOn = (earlier: PathwayProgress) =>
      afterWork({ ...NEW_STANDING, workedOn: TODAY }, { ...lesson, earlier, receivedOn: '2027-07-01' })
        .standing.workedOn;
    expect([workedOn(nothing), workedOn(progress)]).toEqual(['2027-07-01', TODAY]);
  });

  it('dates a completion by the server’s clock, and ends a pass on a real date', () => {
    const done = {
      testedOut: ['cooling'],
      assessments: { quiz0: mark(80), quiz1: mark(90) },
      completedOn: '2020-01-01',
    };
    const { standing, completion } = after(done, '2027-08-31');
    expect(completion).toMatchObject({
      completedOn: '2027-08-31',
      late: true,
      validUntil: '2028-02-29',
      courseId: 'course-1',
    });
    expect(standing).toMatchObject({ progress: 100, score: 85, dueOn: '2028-02-29', renewOn: '2028-01-30' });
  });
});

describe('an assigned pathway', () => {
  it('meets the due date whenever any plan can, and keeps short sessions short', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 150 }),
        fc.integer({ min: -5, max: 120 }),
        fc.boolean(),
        (lessons, days, shortSessions) => {
          const dueDate = addDays(TODAY, days);
          const pathway = pathwaySchema.parse(
            pathwayFor({
              outline: outlineWith(lessons),
              dueDate,
              teaching: { shortSessions, bestTime: null },
            }),
          );
          const longest = shortSessions ? 10 : 30;
          const possible = lessons * 5 <= Math.ceil((days + 1) * 1.5) * longest;
          const { finishDate } = aLivePathway(TODAY, { pathway, outline: outlineWith(lessons) });
          expect(pathway.sessionMinutes).toBeLessThanOrEqual(longest);
          expect(finishDate <= dueDate).toBe(possible);
        },
      ),
    );
  });

  it('requires the quizzes and whatever else was asked for, at the learner’s best time', () => {
    const pathway = pathwayFor({
      assignment: { ...ASSIGNMENT, extraProof: ['practical'] },
      teaching: { shortSessions: false, bestTime: 'morning' },
    });
    expect(pathway).toMatchObject({
      status: 'active',
      requiredAssessmentIds: ['quiz0', 'quiz1', 'practical3'],
      timeSlots: ['08:00'],
    });
  });
});
