import { DAY_MS } from '@stepwell/domain/core/dates';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { logOf } from '@stepwell/domain/session/log';
import { carriedOver, mustCountFirst, resumed } from '@stepwell/domain/session/resume';
import { sessionSchema } from '@stepwell/domain/session/state';
import { summaryOf } from '@stepwell/domain/session/summary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NOON, sit } from './player';

function partwayThroughSecondLesson() {
  const learner = sit();
  learner.playUntil('recap');
  learner.playUntil('practice');
  return learner;
}

describe('stopping early', () => {
  it('counts the finished lesson, and opens the next session where the learner was', () => {
    const learner = partwayThroughSecondLesson();
    const { event, after } = learner.count();
    expect(event).toMatchObject({ completed: true, lessons: [{ id: 'food-safety-hazards-four-types' }] });

    const later = sit({ progress: after, now: NOON + DAY_MS });
    later.session = resumed(carriedOver(learner.session, 'second-log'), later.fresh);
    expect(later.session.step).toEqual(learner.session.step);
    later.playUntil('end');
    expect(later.count().event).toMatchObject({
      id: 'second-log',
      lessons: [{ id: 'food-safety-hazards-keep-out' }, {}],
    });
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
    expect(logOf(session, 'sam').localDate).toBe('2027-02-01');
  });

  it('does not count a long break as study', () => {
    const learner = sit();
    learner.do('next', 3600);
    expect(logOf(learner.session, 'sam').minutes).toBe(3);
  });
});

it('sums up the concepts, links and streak that a session changed', () => {
  const learner = sit({ minutes: 20 });
  learner.playUntil('end');
  expect(summaryOf(learner.count(), 0)).toMatchObject({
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
    const { lessonIds, answers } = sessionLogSchema.parse(logOf(learner.session, 'sam'));
    expect(lessonIds).toHaveLength(4);
    expect(new Set(answers.map(({ questionId }) => questionId)).size).toBe(answers.length);
  });
  fc.assert(property, { numRuns: 40 });
});
