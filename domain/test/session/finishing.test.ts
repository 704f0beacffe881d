import { DAY_MS } from '@stepwell/domain/core/dates';
import { linksOf } from '@stepwell/domain/progress/links';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { lessonLogsOf, logsOf } from '@stepwell/domain/session/log';
import { carriedOver, isPartwayTo, mustCountFirst, resumed } from '@stepwell/domain/session/resume';
import { sessionSchema } from '@stepwell/domain/session/state';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aLivePathway } from '../../../test/support/livePathways';
import { FOOD, NOON, pathwayOn, sit } from './player';

function partwayThroughSecondLesson() {
  const learner = sit();
  learner.playUntil('recap');
  learner.playUntil('practice');
  return learner;
}

describe('a lesson', () => {
  it('counts when it is finished, and the same session carries on with the next', () => {
    const learner = partwayThroughSecondLesson();
    const { after } = learner.count();
    expect(after.summary.streak.current).toBe(1);

    const pathway = { ...pathwayOn(FOOD), status: 'active' };
    const live = aLivePathway('2027-02-01', { outline: FOOD.outline, pathway }, after);
    expect(live).toMatchObject({ isPartway: true, dueToday: 1 });
    expect(live.segments[0]).toMatchObject({ id: 'food-safety-hazards-keep-out', estMinutes: 5 });
    expect(isPartwayTo(live.segments[0].id, learner.session)).toBe(true);
    const { fresh } = sit({ live, progress: after, now: NOON + DAY_MS / 4 });
    expect(mustCountFirst(learner.session, fresh)).toBe(false);
    expect(resumed(learner.session, fresh).step).toEqual(learner.session.step);
  });

  it('has a log that later work never changes', () => {
    const learner = partwayThroughSecondLesson();
    const [sent] = lessonLogsOf(learner.session, 'sam');
    learner.playUntil('end');
    expect(logsOf(learner.session, 'sam')[0]).toEqual(sent);
  });

  it('can be logged after more concepts were gone over than one log may name', () => {
    const learner = sit({ minutes: 30 });
    learner.playUntil('end');
    // A warm-up on three, and then two in each of six lessons.
    const revisitedIds = Array.from({ length: 15 }, (_, place) => `concept-${place}`);
    const checkpoints = learner.session.checkpoints.map((each, place) => ({
      ...each,
      revisits: 5 + 2 * place,
    }));
    const logs = logsOf({ ...learner.session, revisitedIds, checkpoints }, 'sam');
    expect(logs.flatMap((log) => sessionLogSchema.parse(log).revisitedConceptIds)).toEqual(revisitedIds);
  });

  it('counts for its own day, either side of midnight', () => {
    const learner = sit({ now: new Date(2027, 1, 1, 23, 54).getTime() });
    learner.playUntil('recap');
    learner.do('next');
    learner.do({ type: 'note', notes: '' }, 300);
    learner.playUntil('end');
    const { streak, totals } = learner.count().after.summary;
    expect(Object.keys(streak.days)).toEqual(['2027-02-01', '2027-02-02']);
    expect([streak.current, totals.sessions]).toEqual([2, 1]);
  });

  it('raises mastery, links and the count of sessions once in a session, however many logs it has', () => {
    const learner = sit({ minutes: 30 });
    learner.playUntil('end');
    const { events, after } = learner.count();
    expect(events).toHaveLength(6);
    expect(Object.values(after.concepts).map(({ mastery }) => mastery)).toEqual([0.05, 0.05, 0.05]);
    expect(linksOf(after.concepts).map(({ strength }) => strength)).toEqual([0.1, 0.1, 0.1]);
    expect(after.summary.totals).toMatchObject({ sessions: 1, lessons: 6, links: 3 });
    expect(after.summary.learner.patterns.tallies.unhurried.sessions).toBe(1);
  });
});

describe('stopping early', () => {
  it('counts the finished lesson, and opens the next session where the learner was', () => {
    const learner = partwayThroughSecondLesson();
    const { event, after } = learner.count();
    expect(event).toMatchObject({ completed: true, lessons: [{ id: 'food-safety-hazards-four-types' }] });

    const later = sit({ progress: after, now: NOON + DAY_MS });
    later.session = resumed(carriedOver(learner.session, 'second-log'), later.fresh);
    expect(later.session.step).toEqual(learner.session.step);
    later.playUntil('end');
    expect(later.count().events).toMatchObject([
      { id: 'second-log', lessons: [{ id: 'food-safety-hazards-keep-out' }] },
      { id: 'second-log-2', lessons: [{}] },
    ]);
  });

  it('earns nothing before the first lesson is finished', () => {
    const learner = sit();
    learner.playUntil('recap');
    expect(learner.count().after.summary.streak.current).toBe(0);
  });

  it('resumes on the same day, and on a later one first counts the work for its own day', () => {
    const { session } = partwayThroughSecondLesson();
    const sameDay = sit({ now: NOON + DAY_MS / 4 }).fresh;
    expect(mustCountFirst(session, sameDay)).toBe(false);
    expect(resumed(session, sameDay)).toEqual({ ...session, lastActiveAt: sameDay.startedAt });
    expect(mustCountFirst(session, sit({ now: NOON + 3 * DAY_MS }).fresh)).toBe(true);
    expect(logsOf(session, 'sam')[0].localDate).toBe('2027-02-01');
  });

  it('does not count a long break as study', () => {
    const learner = sit();
    learner.do('next', 3600);
    expect(logsOf(learner.session, 'sam')[0].minutes).toBe(3);
  });
});

it('sums up the concepts, links and streak that a session changed', () => {
  const learner = sit({ minutes: 20 });
  learner.playUntil('end');
  expect(learner.count().summary).toMatchObject({
    lessons: 4,
    concepts: [
      { label: 'Spot food hazards', isNew: true, before: 0, after: 0.05 },
      { id: 'food-safety-bacteria' },
    ],
    links: [{ fromId: 'food-safety-bacteria', toId: 'food-safety-hazards', isNew: true }],
    streak: { before: 0, after: 1 },
  });
});

it('can be saved, finished and logged after any actions, under any plan', () => {
  const adjustments = fc.subarray([
    'fixedStructure',
    'smallRewards',
    'stepByStep',
    'variedTasks',
    'examplesFirst',
    'tryBeforeHints',
  ]);
  const move = fc.constantFrom('next', 'next', 'next', 'decline', 'hint', 'giveUp', 'right', 'wrong');
  const property = fc.property(adjustments, fc.array(move, { maxLength: 150, size: 'max' }), (on, moves) => {
    const learner = sit({ minutes: 20, plan: Object.fromEntries(on.map((name) => [name, true])) });
    for (const name of moves) {
      if (name !== 'right' && name !== 'wrong') learner.do(name);
      else if (learner.session.step.kind === 'question') learner.answer(name);
    }
    expect(sessionSchema.parse(JSON.parse(JSON.stringify(learner.session)))).toEqual(learner.session);
    learner.playUntil('end');
    const logs = logsOf(learner.session, 'sam').map((log) => sessionLogSchema.parse(log));
    const answers = logs.flatMap((log) => log.answers);
    expect(logs.flatMap((log) => log.lessonIds)).toHaveLength(4);
    expect(answers).toHaveLength(learner.session.asked.length);
    expect(new Set(answers.map(({ questionId }) => questionId)).size).toBe(answers.length);
  });
  fc.assert(property, { numRuns: 40 });
});
