import { DAY_MS } from '@stepwell/domain/core/dates';
import { whenReady } from '@stepwell/domain/session/advance';
import { lessonRequests, revisionKeys } from '@stepwell/domain/session/parts';
import { lessonIn, questionsOf } from '@stepwell/domain/session/context';
import { speechOf } from '@stepwell/domain/session/speech';
import { revisionStages } from '@stepwell/domain/session/start';
import { directionsFor } from '@stepwell/domain/session/wording';
import { describe, expect, it } from 'vitest';
import { FOOD, NOON, progressAfter, sit } from './player';

const FIRST = 'food-safety-hazards-four-types';
const HAZARDS = 'food-safety-hazards';
const ALL_PARTS = FOOD.parts.map(({ part }) => part);
const afterHazards = { progress: progressAfter({}), now: NOON + DAY_MS / 24 };

describe('a lesson', () => {
  it('comes a block at a time, and ends with an optional quick check', () => {
    const seen = sit({ minutes: 5, plan: { fixedStructure: true } }).playUntil('end');
    expect(seen.join(' ')).toBe('agenda explanation example practice task practice recap offerCheck');
  });

  it.each([
    ['has them once they come', { parts: ALL_PARTS }, 'practice task practice recap offerCheck'],
    ['can go on without them', { banksToCome: [] }, 'task recap'],
  ])('opens before its questions, waits at the first, and %s', (_, change, rest) => {
    const parts = ALL_PARTS.filter(({ kind }) => kind !== 'bank');
    const learner = sit({
      minutes: 5,
      plan: { fixedStructure: true },
      context: { parts, banksToCome: [HAZARDS] },
    });
    expect(learner.playUntil('waiting').join(' ')).toBe('agenda explanation example');
    for (const here of [parts, []])
      expect(whenReady(learner.session, { ...learner.context, parts: here })).toBe(learner.session);
    learner.session = whenReady(learner.session, Object.assign(learner.context, change));
    expect(learner.playUntil('end').join(' ')).toBe(rest);
  });

  it('that lists no questions leaves out those written for its concept’s other lessons', () => {
    const { context } = sit();
    const bank = ALL_PARTS.find(
      ({ kind, questions }) => kind === 'bank' && questions[0].conceptId === HAZARDS,
    );
    const questions = context.lessons.slice(0, 2).map(({ id }) => ({ ...bank.questions[0], id: `${id}-q1` }));
    const lesson = { ...lessonIn(context, FIRST), blocks: [{ type: 'question', questionIds: [] }] };
    expect(questionsOf(lesson, { ...context, parts: [{ kind: 'bank', questions }] })).toEqual([questions[0]]);
  });

  it('asks nothing about a lesson that the learner has not had', () => {
    const learner = sit({ minutes: 5 });
    learner.playUntil('offerCheck');
    learner.do('next');
    expect(learner.playUntil('end')).toEqual(['check', 'check']);
    const lesson = lessonIn(learner.context, FIRST);
    const taught = lesson ? questionsOf(lesson, learner.context) : [];
    expect(learner.session.asked.filter(({ question }) => !taught.includes(question))).toEqual([]);
  });

  it('revisits a related concept that the learner has met', () => {
    const learner = sit({ ...afterHazards, minutes: 5 });
    learner.playUntil('revisit');
    expect(learner.asking().question.conceptId).toBe(HAZARDS);
    learner.playUntil('end');
    expect(learner.session.revisitedIds).toEqual([HAZARDS]);
  });

  it('links back to a different concept in each lesson of a session, and has asked for its questions', () => {
    const learner = sit({ progress: progressAfter({ minutes: 30 }), now: afterHazards.now });
    learner.playUntil('end');
    const { session, context } = learner;
    expect(session.revisitedIds).toHaveLength(2);
    for (const id of session.revisitedIds) {
      expect(revisionKeys(session, context)).toContainEqual({ kind: 'bank', id });
    }
  });

  it('adds nothing to revision for a lone miss', () => {
    const scene = { progress: progressAfter({ minutes: 20 }), now: NOON + 7 * DAY_MS };
    const { context } = sit(scene);
    const stages = revisionStages(Object.keys(context.concepts), context, context.plan);
    expect(sit({ ...scene, stages }).playUntil('end', 'wrong')).toEqual(['revise', 'revise']);
  });

  it('opens with three of the concepts that are due', () => {
    const progress = progressAfter({
      progress: progressAfter({ minutes: 30 }),
      minutes: 20,
      now: NOON + DAY_MS,
    });
    const seen = sit({ progress, now: NOON + 200 * DAY_MS }).playUntil('practice');
    expect(Object.keys(progress.concepts)).toHaveLength(5);
    expect(seen.lastIndexOf('warmUp')).toBe(2);
  });

  it('goes over a concept from memory when the course has no questions', () => {
    const parts = ALL_PARTS.filter(({ kind }) => kind === 'lesson');
    const learner = sit({ ...afterHazards, minutes: 5, context: { parts } });
    expect(learner.playUntil('recall')).not.toContain('practice');
    expect(directionsFor(learner.session, learner.context).button).toBe('Show the key points');
    learner.playUntil('recap');
    expect(directionsFor(learner.session, learner.context).button).toBe('Finish');
  });

  it('revises a concept with questions, and shows its key points only if it is weak', () => {
    const { context } = sit(afterHazards);
    const scene = { ...afterHazards, stages: revisionStages([HAZARDS, 'unknown'], context, context.plan) };
    const shaky = sit(scene);
    for (const how of ['wrong', 'right', 'wrong']) {
      shaky.answer(how);
      shaky.do('giveUp');
      shaky.do('next');
    }
    expect(shaky.at()).toBe('keyPoints');
    const learner = sit(scene);
    expect(learner.playUntil('end').join(' ')).toBe('revise revise revise');
    expect(learner.session.revisitedIds).toEqual([HAZARDS]);
  });
});

describe('a question', () => {
  const atQuestion = () => {
    const learner = sit();
    learner.playUntil('practice');
    return learner;
  };

  it('does not mark an unfinished answer', () => {
    const learner = atQuestion();
    learner.do('next');
    expect(learner.asking()).toMatchObject({ nudge: 'unfinished', marked: false, missed: null });
    expect(learner.session.asked).toEqual([]);
  });

  it('allows a second try, and logs only the first', () => {
    const learner = atQuestion();
    learner.do('hint');
    learner.answer('wrong');
    learner.do('next');
    expect(learner.asking()).toMatchObject({ marked: false, nudge: 'unchanged' });
    learner.answer('right');
    expect(learner.asking().marked).toBe(true);
    expect(learner.count().event.answers).toMatchObject([{ right: false, hints: 1, seconds: 20 }]);
  });

  it('gives three hints, and only then the answer, which counts as a miss', () => {
    const learner = atQuestion();
    learner.do('giveUp');
    expect(learner.asking().marked).toBe(false);
    const heard = [1, 2, 3, 4].map(() => {
      learner.do('hint');
      return speechOf(learner.session, learner.context).latest;
    });
    const { hints } = learner.asking().question;
    expect(heard).toEqual([...hints, hints[2]]);
    learner.do('giveUp');
    expect(learner.count().event.answers).toMatchObject([{ right: false, hints: 3 }]);
  });

  it('is not read out again when an option is chosen', () => {
    const learner = atQuestion();
    const before = speechOf(learner.session, learner.context);
    learner.do({ type: 'respond', response: ['Chemical'] });
    expect(speechOf(learner.session, learner.context)).toEqual(before);
  });
});

describe('content that is still on its way', () => {
  it('teaches the first lesson, waits for the second, and carries on when it comes', () => {
    const parts = ALL_PARTS.filter((part) => part.kind !== 'lesson' || part.lesson.id === FIRST);
    const learner = sit({ context: { parts } });
    learner.playUntil('waiting');
    const { session, context } = learner;
    expect(session.finishedLessonIds).toEqual([FIRST]);
    expect(whenReady(session, context)).toBe(session);
    expect(whenReady(session, { ...context, parts: ALL_PARTS }).step).toMatchObject({ purpose: 'revisit' });
  });

  it('leaves out a warm-up that is not on the device', () => {
    const parts = ALL_PARTS.filter((part) => !JSON.stringify(part).includes(`"conceptId":"${HAZARDS}"`));
    const learner = sit({ ...afterHazards, now: NOON + 200 * DAY_MS, context: { parts } });
    expect(learner.session.stages[0]?.kind).toBe('warmUp');
    expect(learner.playUntil('end')).not.toContain('warmUp');
  });

  it('asks for each lesson with its bank, and for two lessons beyond the session', () => {
    const { session, context } = sit();
    const requests = lessonRequests(session, context);
    expect(requests).toHaveLength(4);
    expect(requests[0]).toEqual([
      { kind: 'lesson', id: FIRST },
      { kind: 'bank', id: HAZARDS },
    ]);
  });

  it('has nothing written just to revisit a skill that the learner already held', () => {
    const { session, context } = sit(afterHazards);
    const lessons = context.lessons.map((lesson) =>
      lesson.state === 'done' ? { ...lesson, state: 'held' as const } : lesson,
    );
    const held = { lessons, lastLessonId: null, outline: FOOD.outline };
    expect(revisionKeys(session, held)).toContainEqual({ kind: 'bank', id: HAZARDS });
    expect(revisionKeys(session, { ...held, outline: { ...FOOD.outline, builtIn: false } })).toEqual([]);
  });
});
