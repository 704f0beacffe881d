import type { TeachingPlan } from '../adaptation/teachingPlan';
import { clamp } from '../core/numbers';
import type { StepOf } from './state';

/** A block can come in pieces: an explanation's plain sentences, an example's steps, or a task and then its checklist. */
export function piecesOf({ block, given, revealed }: StepOf<'block'>, { stepByStep }: TeachingPlan) {
  const showing = (atFirst: number, total: number) => ({
    total,
    shown: clamp(revealed, atFirst, total),
  });
  switch (block.type) {
    case 'explanation':
      return showing(stepByStep ? 1 : block.plain.length, block.plain.length);
    case 'example':
      return showing(stepByStep ? 1 : (given ?? block.steps.length), block.steps.length);
    case 'task':
      return showing(1, 2);
    default:
      return showing(1, 1);
  }
}

/** A picture that follows its card waits for the card's last piece. */
export function pictureShown(step: StepOf<'block'>, plan: TeachingPlan) {
  const { shown, total } = piecesOf(step, plan);
  return step.picture?.isFirst || shown === total ? step.picture : undefined;
}

/** The next step of a faded example is the learner's to work out. */
export function isLearnersTurn(step: StepOf<'block'>, plan: TeachingPlan): boolean {
  const { shown, total } = piecesOf(step, plan);
  return step.given !== null && shown >= step.given && shown < total;
}
