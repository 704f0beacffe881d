import { z } from 'zod';
import { idSchema } from '../core/fields';
import { diagramSchema } from '../diagrams/diagram';
import { sentence } from './fields';
import { askSchema } from './kinds';

export { responseSchema, type Response } from './fields';

/** 1 is recall, 2 is use in a familiar case, and 3 is use in a new one. */
export const difficultySchema = z.literal([1, 2, 3]);
export type Difficulty = z.infer<typeof difficultySchema>;

/** A question's place in its course, and the help that comes with it. Its type adds the rest. */
export const questionBase = z.object({
  id: idSchema,
  conceptId: idSchema,
  difficulty: difficultySchema,
  explanation: z.string().min(1).max(700),
  /** A nudge, then the method, then nearly the answer. */
  hints: z.tuple([sentence, sentence, sentence]),
  /** Arithmetic that gives the right answer, such as "80 * 15 / 100", so that code can check the key. */
  sum: z.string().max(200).optional(),
  /** A visual, one-step-at-a-time way into a question about numbers. It never states the answer. */
  scaffold: z.object({ diagram: diagramSchema, steps: z.array(sentence).min(1).max(5) }).optional(),
  /** True where working it out by hand is the skill being taught. */
  noCalculator: z.boolean().default(false),
});

export const questionSchema = questionBase.and(askSchema);
export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];
