import {
  EMPTY_CONCEPT_MEMORY,
  EMPTY_LEARNER_MODEL,
  learnFrom,
} from '@stepwell/domain/adaptation/learnerModel';
import { orderBlocks, workedStepsToShow } from '@stepwell/domain/adaptation/lessonShape';
import { nextMove } from '@stepwell/domain/adaptation/nextMove';
import { STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import { choosePracticeQuestion } from '@stepwell/domain/adaptation/practice';
import { DAY_ONE_WEIGHTS } from '@stepwell/domain/adaptation/predictor';
import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import type { Block } from '@stepwell/domain/courses/lesson';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answersLike, answerTo, bankOf, OUTLINE, eventOn, contextWith } from './builders';

const BANK = bankOf('m0c0');
const planWith = (fields: Partial<TeachingPlan>) => ({ ...STANDARD_PLAN, ...fields });

describe('the next practice question', () => {
  const difficultyAfter = (marks: string) =>
    choosePracticeQuestion(BANK, contextWith({ answers: answersLike(marks) }))?.difficulty;

  it('starts easy, and gets harder with right answers', () => {
    expect(['', 'WW', 'RRR'].map(difficultyAfter)).toEqual([1, 1, 3]);
  });

  it('is gentler in revision, and as hard as can be when it stands in for a lesson', () => {
    const context = contextWith({ answers: answersLike('R') });
    expect(choosePracticeQuestion(BANK, context, [], 'revision')?.difficulty).toBe(1);
    expect(choosePracticeQuestion(BANK, context, [], 'practice')?.difficulty).toBe(2);
    expect(choosePracticeQuestion(BANK, context, [], 'skipping')?.difficulty).toBe(3);
  });

  it('follows refitted difficulty over the written one', () => {
    const provedEasy = BANK.find(({ difficulty }) => difficulty === 3);
    const weights = { ...DAY_ONE_WEIGHTS, questions: { [provedEasy?.id ?? '']: 1.48 } };
    expect(choosePracticeQuestion(BANK, contextWith({ weights }))).toBe(provedEasy);
  });

  it('is a new one where there is one', () => {
    const [unseen, ...seen] = BANK;
    const earlier = eventOn(0, {
      answers: seen.map((question, place) => answerTo(question, place > 1)),
    });
    const history = learnFrom(earlier, EMPTY_LEARNER_MODEL, { m0c0: { memory: EMPTY_CONCEPT_MEMORY } });
    expect(choosePracticeQuestion(BANK, contextWith(history))).toBe(unseen);
  });

  it('is never asked twice in a session', () => {
    const answers = BANK.map((question) => answerTo(question, true));
    expect(choosePracticeQuestion(BANK, contextWith({ answers }))).toBeNull();
  });

  it('is not of one type three times running when tasks are varied', () => {
    const sameType = BANK.filter(({ type }) => type === 'chooseOne');
    const choose = (variedTasks: boolean) =>
      choosePracticeQuestion(sameType, contextWith({ plan: planWith({ variedTasks }) }), [
        'chooseOne',
        'chooseOne',
      ]);
    expect([choose(true), choose(false)?.type]).toEqual([null, 'chooseOne']);
  });
});

describe("a lesson's blocks", () => {
  const BLOCKS = {
    explanation: { type: 'explanation', heading: 'Why', text: 'Text', plain: ['A', 'B'], anotherWay: 'Or' },
    question: { type: 'question', questionIds: [] },
    example: { type: 'example', heading: 'Ana', situation: 'Text', steps: ['A', 'B'], result: 'C' },
    task: { type: 'task', heading: 'Try', instruction: 'Text', lookFor: ['A'] },
    diagram: {
      type: 'diagram',
      caption: 'A',
      diagram: { kind: 'steps', title: 'A', steps: [], cycle: false },
    },
    recap: { type: 'recap', points: ['A'] },
  } satisfies Record<Block['type'], Block>;
  const orderFor = (fields: Partial<TeachingPlan>, blocks: Block[] = Object.values(BLOCKS)) =>
    orderBlocks(blocks, planWith(fields))
      .map(({ type }) => type)
      .join(' ');

  it.each<[Partial<TeachingPlan>, string]>([
    [{}, 'explanation question example task diagram recap'],
    [{ lead: 'diagram' }, 'diagram explanation question example task recap'],
    [{ lead: 'task' }, 'task explanation question example diagram recap'],
    [{ examplesFirst: true }, 'explanation example question task diagram recap'],
  ])('follow the plan %j', (fields, order) => expect(orderFor(fields)).toBe(order));

  it('come in one order under a fixed structure, however they were written', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray<Block>(Object.values(BLOCKS), { minLength: 6 }), (blocks) => {
        expect(orderFor({ fixedStructure: true, variedTasks: true }, blocks)).toBe(
          'explanation diagram example task question recap',
        );
      }),
    );
  });

  it('break up a run of three when tasks are varied', () => {
    const { explanation, example, recap } = BLOCKS;
    expect(orderFor({ variedTasks: true }, [explanation, explanation, explanation, example, recap])).toBe(
      'explanation explanation example explanation recap',
    );
  });
});

describe('a worked example', () => {
  const stepsAfter = (marks: string, plan = STANDARD_PLAN) =>
    workedStepsToShow(5, 'm0c0', contextWith({ plan, answers: answersLike(marks) }));

  it('fades from the end as skill grows, down to its first step', () => {
    expect([stepsAfter(''), stepsAfter('RWW'), stepsAfter('RRRRRR')]).toEqual([5, 5, 1]);
    expect([2, 3, 4]).toContain(stepsAfter('R'));
  });

  it('stays whole for a learner who does better after examples', () => {
    expect(stepsAfter('RRRRRR', planWith({ examplesFirst: true }))).toBe(5);
  });
});

describe('what follows an answer', () => {
  const moveAfter = (...answers: ReturnType<typeof answersLike>[]) =>
    nextMove(contextWith({ answers: answers.flat() }), OUTLINE);

  it.each([
    ['', 'carryOn'],
    ['WRW', 'carryOn'],
    ['RWW', 'help'],
    ['R', 'carryOn'],
    ['WRR', 'offerSkip'],
  ])('after "%s" is %s', (marks, kind) => expect(moveAfter(answersLike(marks)).kind).toBe(kind));

  it('is an offer to skip after two right answers, unless the structure is fixed', () => {
    const answers = answersLike('RR');
    expect(moveAfter(answers).kind).toBe('offerSkip');
    const plan = planWith({ fixedStructure: true });
    expect(nextMove(contextWith({ answers, plan }), OUTLINE).kind).toBe('carryOn');
  });

  it('is no offer to skip when hints were used', () => {
    expect(moveAfter(answersLike('RRR', { hints: 1 })).kind).toBe('carryOn');
  });

  it('goes back to a prerequisite first only when that is shaky', () => {
    const misses = answersLike('WW', { conceptId: 'm0c1' });
    expect(moveAfter(answersLike('RW'), misses).kinds[0]).toBe('prerequisite');
    expect(moveAfter(answersLike('RR'), misses).kinds[0]).toBe('anotherWay');
  });
});
