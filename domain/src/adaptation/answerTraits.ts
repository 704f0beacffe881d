import { z } from 'zod';
import { fractionSchema } from '../core/fields';
import { difficultySchema, type Difficulty, type Question } from '../questions/question';

export const strengthSchema = z.enum(['patterns', 'words', 'numbers', 'memory']);
export type Strength = z.infer<typeof strengthSchema>;

/** What the learner model needs to know of a question, kept with each marked answer. */
export const answerTraitsSchema = z.object({
  difficulty: difficultySchema,
  /** The strength that the question draws on most. */
  strength: strengthSchema,
  /** The chance of a right answer from a blind guess. */
  luck: fractionSchema,
});
export type AnswerTraits = z.infer<typeof answerTraitsSchema>;

/** How often we expect a learner who has had the lesson to be right. */
export const USUAL_ACCURACY: Record<Difficulty, number> = { 1: 0.82, 2: 0.7, 3: 0.55 };

export function traitsOf(question: Question): AnswerTraits {
  return { difficulty: question.difficulty, strength: strengthOf(question), luck: luckOf(question) };
}

function strengthOf(question: Question): Strength {
  if (question.type === 'number' || question.sum || question.scaffold) return 'numbers';
  if (question.type === 'order') return 'memory';
  return question.type === 'match' || question.diagram ? 'patterns' : 'words';
}

const orderings = (count: number): number => (count <= 1 ? 1 : count * orderings(count - 1));

function luckOf(question: Question): number {
  switch (question.type) {
    case 'chooseOne':
      return 1 / question.options.length;
    case 'chooseSeveral':
      // Any set of options but none, one or all.
      return 1 / (2 ** question.options.length - question.options.length - 2);
    case 'number':
      return 0;
    case 'order':
      return 1 / orderings(question.items.length);
    case 'match':
      return 1 / orderings(question.pairs.length);
  }
}
