import { clamp } from '../core/numbers';
import type { Block } from '../courses/lesson';
import { chanceOn, practiceOn, type PracticeContext } from './practice';
import type { TeachingPlan } from './teachingPlan';

const FIXED_ORDER: Block['type'][] = ['explanation', 'diagram', 'example', 'task', 'question', 'recap'];

const LEADING_BLOCK: Record<TeachingPlan['lead'], Block['type']> = {
  audio: 'explanation',
  text: 'explanation',
  diagram: 'diagram',
  task: 'task',
};

/** An example starts to fade at the first chance of a right answer, and is down to one step at the second. */
const FADE = { from: 0.7, to: 0.95 };

/** The same blocks, in the order that suits the plan. */
export function orderBlocks(blocks: readonly Block[], plan: TeachingPlan): Block[] {
  const ordered = [...blocks];
  const placeOf = (type: Block['type']) => ordered.findIndex((block) => block.type === type);
  const bringForward = (from: number, to: number) => {
    if (to >= 0 && from > to) ordered.splice(to, 0, ...ordered.splice(from, 1));
  };

  if (plan.fixedStructure) ordered.sort((a, b) => FIXED_ORDER.indexOf(a.type) - FIXED_ORDER.indexOf(b.type));
  if (plan.examplesFirst) bringForward(placeOf('example'), placeOf('question'));
  bringForward(placeOf(LEADING_BLOCK[plan.lead]), 0);

  if (!plan.variedTasks) return ordered;
  // Questions vary by their own types, which `choosePracticeQuestion` sees to.
  for (const [place, { type }] of ordered.entries()) {
    const isThird =
      type !== 'question' && ordered[place - 1]?.type === type && ordered[place - 2]?.type === type;
    const nextOther = ordered.findIndex((block, later) => later > place && block.type !== type);
    if (isThird) bringForward(nextOther, place);
  }
  return ordered;
}

/** How many of a worked example's steps to give. The learner works out the rest before seeing them. */
export function workedStepsToShow(stepCount: number, conceptId: string, context: PracticeContext): number {
  const { examplesFirst, fixedStructure } = context.plan;
  if (examplesFirst || fixedStructure || practiceOn(conceptId, context).right === 0) return stepCount;
  const chance = chanceOn({ id: '', conceptId, difficulty: 2 }, context);
  const faded = clamp((chance - FADE.from) / (FADE.to - FADE.from), 0, 1);
  return stepCount - Math.ceil(faded * (stepCount - 1));
}
