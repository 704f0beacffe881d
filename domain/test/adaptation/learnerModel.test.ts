import {
  afterReset,
  conceptMemorySchema,
  EMPTY_CONCEPT_MEMORY,
  EMPTY_LEARNER_MODEL,
  learnerModelSchema,
  learnFrom,
} from '@stepwell/domain/adaptation/learnerModel';
import { conceptsToRevise, isDue, isWeak } from '@stepwell/domain/adaptation/revision';
import { DAY_MS } from '@stepwell/domain/core/dates';
import type { ProgressEvent } from '@stepwell/domain/progress/event';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answersLike, learnerAfter, markedAnswer, eventOn } from './builders';

const START: ReturnType<typeof learnFrom> = {
  learner: EMPTY_LEARNER_MODEL,
  concepts: { m0c0: { memory: EMPTY_CONCEPT_MEMORY } },
};

function after(...events: ProgressEvent[]) {
  const { learner, concepts } = events.reduce(
    (state, event) => learnFrom(event, state.learner, state.concepts),
    START,
  );
  return { learner, memory: concepts.m0c0?.memory ?? EMPTY_CONCEPT_MEMORY };
}
const studied = (day: number, marks: string) => eventOn(day, { answers: answersLike(marks) });
const dueDay = (...events: ProgressEvent[]) => (after(...events).memory.card?.dueAt ?? NaN) / DAY_MS;

describe('the learner model', () => {
  it('stays small and storable whatever is answered, in whatever order the sessions arrive', () => {
    const answer = fc.record({
      questionId: fc.nat(60).map((number) => `q${number}`),
      conceptId: fc.constant('m0c0'),
      right: fc.boolean(),
      hints: fc.nat(3),
      seconds: fc.double({ min: 0, noNaN: true, noDefaultInfinity: true }),
      atMinute: fc.nat(120),
    });
    const session = fc.record({ day: fc.nat(40_000), localHour: fc.nat(23), answers: fc.array(answer) });
    fc.assert(
      fc.property(fc.array(session, { maxLength: 30, size: 'max' }), (sessions) => {
        const state = after(
          ...sessions.map(({ day, localHour, answers }) =>
            eventOn(day, { localHour, answers: answers.map(markedAnswer) }),
          ),
        );
        const stored = JSON.stringify(state);
        expect(stored.length).toBeLessThan(4000);
        expect(JSON.parse(stored)).toStrictEqual({
          learner: learnerModelSchema.parse(state.learner),
          memory: conceptMemorySchema.parse(state.memory),
        });
      }),
    );
  });

  it('does not count an answer that needed a hint as known', () => {
    const { memory } = after(eventOn(0, { answers: answersLike('R', { hints: 1 }) }));
    expect(memory.practice).toMatchObject({ right: 0, wrong: 1 });
  });

  it('does not judge a learner by a placement check', () => {
    const check = eventOn(0, { kind: 'placement', answers: answersLike('WWWW') });
    expect(after(check).learner).toBe(EMPTY_LEARNER_MODEL);
  });

  it('forgets on a reset, once, and ignores a late log from before it', () => {
    const reset = afterReset(
      learnerAfter(3, () => ({ answers: answersLike('RW') })),
      5 * DAY_MS,
    );
    expect(reset).toEqual({ ...EMPTY_LEARNER_MODEL, resetAt: 5 * DAY_MS });
    expect(learnFrom(studied(4, 'R'), reset, {}).learner).toBe(reset);

    const { learner } = learnFrom(studied(6, 'R'), reset, {});
    expect(afterReset(learner, 5 * DAY_MS).practice.right).toBe(1);
  });
});

describe('revision', () => {
  it('falls due sooner after a miss, and later after each success', () => {
    expect(dueDay(studied(0, 'WW'))).toBeLessThan(dueDay(studied(0, 'RR')));
    const first = dueDay(studied(0, 'RR'));
    expect(dueDay(studied(0, 'RR'), studied(first, 'R')) - first).toBeGreaterThan(first);
  });

  it('lets a long gap grow only in steps', () => {
    const history = [studied(0, 'RR'), studied(2, 'R'), studied(13, 'R')];
    expect(dueDay(...history)).toBe(13 + 13);
    expect(dueDay(...history, studied(43, 'R'))).toBe(43 + 36);
  });

  it('keeps a long gap when a concept is revised early, unless it is missed', () => {
    const history = [studied(0, 'RR'), studied(2, 'R'), studied(13, 'R'), studied(43, 'R')];
    expect(dueDay(...history, studied(45, 'R'))).toBe(45 + 36);
    expect(dueDay(...history, studied(45, 'W'))).toBeLessThan(45 + 14);
  });

  it('waits longer for a skill that a placement check showed', () => {
    const check = eventOn(0, { kind: 'placement', answers: answersLike('RR'), shownIds: ['m0c0'] });
    expect(dueDay(check)).toBe(60);
  });

  it('counts a marked assessment as a review, and an unmarked one as none', () => {
    const attempt = (conceptScores: Record<string, number>): ProgressEvent => ({
      ...eventOn(5, {}),
      type: 'attempt',
      assessmentId: 'quiz',
      assessmentType: 'quiz',
      attemptNumber: 1,
      score: 100,
      passed: true,
      conceptScores,
    });
    const lesson = studied(0, 'RR');
    expect(dueDay(lesson, attempt({}))).toBe(dueDay(lesson));
    expect(dueDay(lesson, attempt({ m0c0: 1 }))).toBeGreaterThan(5 + dueDay(lesson));
  });

  it('is due from its due time, and never before the concept is met', () => {
    const concept = after(studied(0, 'RR'));
    const dueAt = dueDay(studied(0, 'RR')) * DAY_MS;
    expect([isDue(concept, dueAt - 1), isDue(concept, dueAt), isDue(after(), dueAt)]).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('opens a session with at most three concepts, the most forgotten first', () => {
    const met = [40, 10, 99, 30, 20].map((day) => ({ day, ...after(studied(day, 'RR')) }));
    expect(conceptsToRevise(met, 100 * DAY_MS).map(({ day }) => day)).toEqual([10, 20, 30]);
  });

  it('does not call a concept weak for a lone miss', () => {
    const weakAfter = (marks: string) => isWeak(after(studied(0, marks)).memory.practice);
    expect(['W', 'RW', 'WR', 'RRW', 'RRRWW', 'RRWRW'].filter(weakAfter)).toEqual([
      'W',
      'RW',
      'RRRWW',
      'RRWRW',
    ]);
  });

  it('brings back a weak concept before it is due', () => {
    const [weak, sound] = [after(studied(0, 'WW')), after(studied(0, 'RR'))];
    expect(conceptsToRevise([sound, weak], DAY_MS / 2)).toEqual([weak]);
  });
});
