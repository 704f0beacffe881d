import { orderBlocks } from '../adaptation/lessonShape';
import type { TeachingPlan } from '../adaptation/teachingPlan';
import type { Block, Lesson } from '../courses/lesson';
import { givesAnswerAway } from './answerGuard';
import type { TutorId } from './tutorId';
import type { Miss, Next } from './methods/definition';
import type { Material } from './methods/material';
import { METHODS } from './methods/methods';
import { saying, withButtons, type Move } from './move';

/**
 * A lesson's blocks in the tutor's order. The learner's plan wins where it asks for a fixed structure,
 * or for a picture or a task first. Text first is also the plan's default, so that gives way.
 */
export function tutorsOrder(id: TutorId, blocks: readonly Block[], plan: TeachingPlan): Block[] {
  const leading = METHODS[id].leadsWith.flatMap((type) => blocks.find((block) => block.type === type) ?? []);
  if (plan.fixedStructure) return orderBlocks(blocks, plan);

  const ordered = orderBlocks([...new Set([...leading, ...blocks])], plan);
  return plan.lead === 'diagram' || plan.lead === 'task' ? ordered : [...new Set([...leading, ...ordered])];
}

export const recallsFirst = (id: TutorId, plan: TeachingPlan) =>
  !plan.fixedStructure && !!METHODS[id].recallsFirst;

export function openingLine(id: TutorId, lesson: Lesson): string {
  return METHODS[id].opening(lesson);
}

export function moveUnder(id: TutorId, material: Material, block: Block, next: Next): Move | undefined {
  // The table pairs each kind of block with its own function, which the compiler cannot follow.
  return METHODS[id].under[block.type]?.(material, block as never, next);
}

export const behindButton = (id: TutorId, move: Move) =>
  withButtons(saying('I have something for you, when you are ready.'), { [METHODS[id].button]: () => move });

/** The tutor's move, unless the lesson has nothing to make it from, or it would give the answer. */
export function afterWrongAnswer(id: TutorId, miss: Miss): string {
  const { afterMiss, nudge } = METHODS[id];
  const move = afterMiss(miss);
  return move && !givesAnswerAway(move, miss.question) ? move : nudge;
}

export function afterRightAnswer(id: TutorId): string {
  return METHODS[id].praise;
}
