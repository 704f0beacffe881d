import { z } from 'zod';
import { fractionSchema } from '../core/fields';
import { rulesFor } from '../questions/kinds';
import { difficultySchema, type Difficulty, type Question } from '../questions/question';
import { luckOf } from '../questions/score';
import { isAboutNumbers } from '../questions/shown';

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
  if (question.sum || isAboutNumbers(question)) return 'numbers';
  const { strength } = rulesFor(question);
  return strength === 'words' && question.diagram ? 'patterns' : strength;
}

/** An answer that needed a hint is not yet one that the learner can give alone. */
export const isUnaided = ({ right, hints }: { right: boolean; hints: number }) => right && hints === 0;
