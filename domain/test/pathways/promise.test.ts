import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadCourse } from '../../../scripts/content/loadCourse';
import { aLivePathway, aLog, aPathwayCourse, anOutline } from '../../../test/support/livePathways';
import { addDays, atLocalTime } from '../../src/core/dates';
import { conceptsOf } from '../../src/courses/outline';
import { shouldAskAboutExam } from '../../src/pathways/exam';
import { fitsDeadline, smallestChangeToFit } from '../../src/pathways/fitDeadline';
import { deadlineAtRisk, deadlineOf, todayFirst } from '../../src/pathways/livePathway';
import { SESSION_LENGTHS } from '../../src/pathways/pathway';
import { projectedEnd, sessionsOn } from '../../src/pathways/schedule';
import { promisedEnd } from '../../src/pathways/timetable';
import { applyEvent } from '../../src/progress/reducer';
import { sessionEventOf } from '../../src/progress/sessionEvent';
import { NO_PROGRESS } from '../../src/progress/state';
import { FOOD, pathwayOn, sit } from '../session/player';

const MONDAY = '2027-01-11';
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const CARE = loadCourse('adult-care');

/** A course of any shape, in which every lesson has the same cards. */
function courseShaped(shape) {
  const outline = anOutline(shape);
  const { part } = FOOD.parts.find((each) => each.part.kind === 'lesson');
  const parts = conceptsOf(outline).flatMap((concept) =>
    concept.lessons.map(({ id }) => ({
      id,
      part: { ...part, lesson: { ...part.lesson, id, conceptId: concept.id } },
    })),
  );
  return { outline, parts };
}

const started = (content, plan, today = MONDAY) => ({
  outline: content.outline,
  pathway: { ...pathwayOn(content, today), status: 'active', ...plan },
});

const passOf = ({ id, type }, { pathway, today }) => ({
  type: 'attempt',
  id,
  at: atLocalTime(today).getTime(),
  localDate: today,
  pathwayId: pathway.id,
  concepts: [],
  shownIds: [],
  assessmentId: id,
  assessmentType: type,
  attemptNumber: 1,
  score: 100,
  passed: true,
  conceptScores: {},
});

/** Each day, does what is due and no more, through the real sessions. It returns the pathway as seen at every turn. */
function attendEverySession(content, pathwayCourse) {
  let progress = NO_PROGRESS;
  let today = pathwayCourse.pathway.startDate;
  const seen = [];
  for (;;) {
    const live = aLivePathway(today, pathwayCourse, progress);
    if (live.status === 'completed') return { seen, completedOn: live.progress.completedOn };
    seen.push(live);
    const [next] = live.timetable;
    if (next.date > today) today = addDays(today, 1);
    else if (next.kind === 'assessment')
      progress = applyEvent(progress, passOf(next.assessment, live), pathwayCourse);
    else {
      const learner = sit({ content, live, progress, now: atLocalTime(today).getTime() + seen.length });
      learner.playUntil('end');
      progress = learner.count().after;
      expect(progress.summary.streak.days[today].sessions).toBeLessThanOrEqual(
        sessionsOn(today, live.pathway),
      );
    }
  }
}

it('Promise: a plan that fits', { timeout: 60_000 }, () => {
  const size = (max) => fc.integer({ min: 1, max });
  const courses = fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(FOOD, CARE) },
    {
      weight: 5,
      arbitrary: fc.record({ modules: size(5), concepts: size(3), lessons: size(3) }).map(courseShaped),
    },
  );
  const rhythms = fc.record({
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    pace: fc.constantFrom('light', 'steady', 'intensive'),
    sessionMinutes: fc.constantFrom(...SESSION_LENGTHS),
  });
  const property = fc.property(
    courses,
    rhythms,
    fc.nat(400),
    fc.array(size(14)),
    (content, rhythm, days, held) => {
      const today = addDays(MONDAY, days);
      const heldConceptIds = held.flatMap((place) => conceptsOf(content.outline)[place]?.id ?? []);
      const pathwayCourse = started(content, { ...rhythm, heldConceptIds }, today);
      const { seen, completedOn } = attendEverySession(content, pathwayCourse);
      const [atStart] = seen;

      const shown = promisedEnd(atStart, rhythm);
      expect(shown).toBe(projectedEnd(today, atStart.courseMap.minutesLeft, rhythm));
      expect(completedOn <= shown).toBe(true);
      expect(new Set(seen.map(({ finishDate }) => finishDate))).toEqual(new Set([completedOn]));
      expect(new Set(seen.map((live) => promisedEnd(live, rhythm, shown)))).toEqual(new Set([shown]));
      const fits = (deadline) => fitsDeadline(rhythm, { ...atStart, deadline });
      expect([fits(completedOn), fits(addDays(completedOn, -1))]).toEqual([true, false]);
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 60 });
});

describe('an exam', () => {
  it('in four weeks is met by the suggested change, though modules end partway through sessions', () => {
    const twoDays = started(CARE, { weekdays: [2, 4] });
    const deadline = addDays(MONDAY, 28);
    const offer = smallestChangeToFit(
      twoDays.pathway,
      { ...aLivePathway(MONDAY, twoDays), deadline },
      SESSION_LENGTHS,
    );
    expect(attendEverySession(CARE, started(CARE, offer)).completedOn <= deadline).toBe(true);
  });

  it('in six days is met by 28 lessons at 30 minutes a day', () => {
    const content = courseShaped({ modules: 7, concepts: 2, lessons: 2 });
    const daily = started(content, { weekdays: EVERY_DAY, sessionMinutes: 30 });
    const deadline = addDays(MONDAY, 6);
    expect(fitsDeadline(daily.pathway, { ...aLivePathway(MONDAY, daily), deadline })).toBe(true);
  });

  it('brings a warning once missed days push the plan past it, and is no deadline once it is over', () => {
    const pathwayCourse = aPathwayCourse({ examDate: '2027-01-25' });
    const riskOn = (today) => deadlineAtRisk(aLivePathway(today, pathwayCourse));
    expect([MONDAY, '2027-01-14', '2027-01-26'].map(riskOn)).toEqual([null, '2027-01-25', null]);
    expect(deadlineOf(pathwayCourse.pathway, '2027-01-26')).toBeNull();
  });

  it.each([
    [0, undefined, false],
    [1, undefined, true],
    [14, 'waiting', false],
    [15, 'waiting', true],
    [15, 'passed', false],
    [200, undefined, false],
  ])('%i days ago, with the answer %s, is asked about: %s', (days, outcome, isAsked) => {
    const examReport = outcome && { examDate: MONDAY, outcome, saidOn: addDays(MONDAY, 1) };
    expect(shouldAskAboutExam({ examDate: MONDAY, examReport }, addDays(MONDAY, days))).toBe(isAsked);
  });

  it('is asked about again after a resit', () => {
    const examReport = { examDate: MONDAY, outcome: 'notPassed', saidOn: '2027-01-12' };
    expect(shouldAskAboutExam({ examDate: '2027-03-01', examReport }, '2027-03-02')).toBe(true);
  });
});

describe('two pathways', () => {
  const resting = aPathwayCourse({ id: 'p', weekdays: [2, 4], examDate: '2027-06-01' });
  const due = aPathwayCourse({ id: 'due', weekdays: [1, 3, 5, 6] });

  it('put the one that is due today first on Home', () => {
    const both = [resting, due].map((each) => aLivePathway(MONDAY, each));
    expect(todayFirst(both)[0].pathway.id).toBe('due');
  });

  it('are on plan only after the sessions of both', () => {
    const activePathways = [resting.pathway, due.pathway];
    const badgesAfter = (days) =>
      days
        .map((day) => {
          const log = aLog(`log${day}`, addDays(MONDAY, day - 1), ['m0c0l0']);
          const own = [resting, due].find(({ pathway }) => pathway.weekdays.includes(day));
          return sessionEventOf(log, { ...own, activePathways, questions: [] });
        })
        .reduce((progress, event) => applyEvent(progress, event), NO_PROGRESS).summary.achievements;
    expect(badgesAfter([2, 4])).not.toHaveProperty('onPlan');
    expect(badgesAfter([1, 2, 3, 4, 5, 6])).toHaveProperty('onPlan');
  });
});
