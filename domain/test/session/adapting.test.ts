import { DAY_MS } from '@stepwell/domain/core/dates';
import { conceptRefs } from '@stepwell/domain/progress/event';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { NO_PROGRESS } from '@stepwell/domain/progress/state';
import { piecesOf } from '@stepwell/domain/session/pieces';
import { starsOf } from '@stepwell/domain/session/position';
import { describe, expect, it } from 'vitest';
import { eventOn } from '../adaptation/builders';
import { FOOD, NOON, progressAfter, sit } from './player';

describe('two misses', () => {
  it('bring another explanation, then one more question', () => {
    const learner = sit();
    learner.playUntil('practice');
    expect(learner.playUntil('recap', 'wrong')).toEqual([
      'practice',
      'task',
      'practice',
      'anotherWay',
      'practice',
    ]);
  });

  it('bring back a prerequisite that went badly', () => {
    const earlier = sit();
    earlier.playUntil('end', 'wrong');
    const learner = sit({ progress: earlier.count().after, now: NOON + DAY_MS });
    learner.playUntil('prerequisite', 'wrong');
    expect(learner.session.step).toMatchObject({ heading: 'Spot food hazards' });
  });

  it('change nothing in a fixed structure until the learner says yes', () => {
    const learner = sit({ plan: { fixedStructure: true } });
    learner.playUntil('offerHelp', 'wrong');
    const offered = learner.session;
    learner.do('decline');
    expect(learner.at()).toBe('recap');
    learner.session = offered;
    learner.do('next');
    expect(learner.at()).toBe('anotherWay');
  });
});

describe('a run of right answers', () => {
  const skipping = (minutes: number) => {
    const learner = sit({ minutes });
    learner.playUntil('offerSkip');
    learner.do('next');
    return learner;
  };

  it.each([5, 10])('lets a %i-minute session take the next lesson by its questions alone', (minutes) => {
    const learner = skipping(minutes);
    expect(learner.playUntil('offerCheck')).toEqual(['practice', 'practice', 'recap']);
    expect(learner.session.finishedLessonIds).toHaveLength(2);
  });

  it('gives the teaching back after a miss', () => {
    expect(skipping(10).playUntil('explanation', 'wrong')[0]).toBe('practice');
  });

  it('fades the next worked example', () => {
    const learner = sit();
    learner.playUntil('example');
    expect(learner.session.step).toMatchObject({ given: null });
    learner.playUntil('recap');
    learner.playUntil('example');
    expect(learner.session.step).toMatchObject({ given: expect.any(Number) });
  });
});

describe('a learner who showed skills in a check', () => {
  const having = (...shownIds: string[]) => {
    const concepts = conceptRefs(FOOD.outline, shownIds);
    const check = eventOn(0, { kind: 'placement', at: NOON, pathwayId: 'pathway', shownIds, concepts });
    return applyEvent(NO_PROGRESS, check);
  };
  const progress = having('food-safety-hazards', 'food-safety-bacteria');

  it('can take a new lesson by its hardest questions, before reading any of it', () => {
    const learner = sit({ progress, minutes: 5 });
    expect(learner.at()).toBe('offerSkip');
    learner.do('next');
    expect(learner.asking().question.difficulty).toBe(3);
    expect(learner.playUntil('end')).not.toContain('explanation');
    expect(learner.count().event.lessons).toHaveLength(1);
  });

  it.each(['next', 'decline'] as const)(
    'is taught after "%s" and a miss, and is not asked again',
    (choice) => {
      const learner = sit({ progress, minutes: 20 });
      learner.do(choice);
      expect(learner.playUntil('recap', 'wrong')).toContain('explanation');
      expect(learner.playUntil('end', 'wrong')).not.toContain('offerSkip');
    },
  );

  it('gets no such offer for one skill, or under a fixed structure', () => {
    for (const scene of [
      { progress: having('food-safety-hazards') },
      { progress, plan: { fixedStructure: true } },
    ]) {
      expect(sit(scene).playUntil('practice')).not.toContain('offerSkip');
    }
  });
});

describe('the teaching plan', () => {
  it('can open a lesson with its picture or with a task', () => {
    expect(sit({ plan: { lead: 'diagram' } }).session.step).toMatchObject({ picture: { isFirst: true } });
    expect(sit({ plan: { visualNumbers: true, stepByStep: true } }).session.step.picture.isFirst).toBe(true);
    expect(sit({ plan: { lead: 'task' } }).at()).toBe('task');
  });

  it('gives an explanation one sentence at a time', () => {
    const learner = sit({ plan: { stepByStep: true } });
    learner.playUntil('explanation');
    learner.do('next');
    const { step } = learner.session;
    expect(step.kind === 'block' && piecesOf(step, learner.context.plan)).toEqual({ shown: 2, total: 6 });
  });

  it('recaps the last lesson before the next', () => {
    const learner = sit({ plan: { extraRecaps: true }, progress: progressAfter({ minutes: 5 }) });
    expect(learner.session.step).toMatchObject({ why: 'lastLesson', heading: 'The four types of hazard' });
  });

  it('puts a worked example with each question', () => {
    const learner = sit({ plan: { examplesFirst: true } });
    learner.playUntil('offerCheck');
    learner.do('next');
    expect(learner.asking().example?.type).toBe('example');
    expect(learner.session.asked.map(({ answer }) => answer.afterExample)).not.toContain(false);
  });

  it('asks "Sure?" once about a very fast answer', () => {
    const learner = sit({ plan: { pauseBeforeAnswer: true } });
    learner.playUntil('practice');
    learner.answer('right', 1);
    expect(learner.asking()).toMatchObject({ nudge: 'sure', marked: false });
    learner.do('next', 1);
    expect(learner.asking().marked).toBe(true);
  });

  it('invites a try before the first hint, and does not insist', () => {
    const learner = sit({ plan: { tryBeforeHints: true } });
    learner.playUntil('practice');
    learner.do('hint');
    expect(learner.asking()).toMatchObject({ nudge: 'tryFirst', hints: 0 });
    learner.do('hint');
    expect(learner.asking().hints).toBe(1);
  });

  it('rewards each right answer and each lesson', () => {
    const learner = sit({ plan: { smallRewards: true } });
    learner.playUntil('milestone');
    expect(starsOf(learner.session)).toBe(3);
  });
});
