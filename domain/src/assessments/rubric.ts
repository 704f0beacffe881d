import { z } from 'zod';
import { idSchema } from '../core/fields';
import { choiceOf, hasOneKind, writtenChoiceSchema } from './choice';

const line = z.string().min(1).max(400);

const mistakeSchema = writtenChoiceSchema
  .pick({ wrong: true, unsafe: true, follows: true })
  .refine(hasOneKind, 'Give either `wrong` or `unsafe`.');

const criterionSchema = z.object({
  id: idSchema,
  /** Shown before the learner answers, so it names what is judged without giving the answer. */
  title: z.string().min(1).max(80),
  description: line,
  marks: z.number().int().min(1).max(12),
  /** What a full answer says. An answer that lacks an essential one cannot pass. */
  keyPoints: z.array(z.union([line, z.object({ essential: line })])).max(6),
  /** Likely wrong choices. An answer that makes an unsafe one cannot pass. */
  mistakes: z.array(mistakeSchema).max(4).optional(),
  /** This criterion judges spelling, punctuation and grammar, which no other may. */
  accuracy: z.boolean().optional(),
  /** What to add next time, shown when marks are missed. */
  nextStep: line,
});
export type Criterion = z.infer<typeof criterionSchema>;

export const rubricSchema = z.array(criterionSchema).min(2).max(6);

/** A criterion's key points, each with an id that is unique in its rubric. */
export function pointsOf({ id, keyPoints }: Criterion) {
  return keyPoints.map((point, place) => ({
    id: `${id}-p${place + 1}`,
    text: typeof point === 'string' ? point : point.essential,
    essential: typeof point !== 'string',
  }));
}

export function mistakesOf({ id, mistakes = [] }: Criterion) {
  return mistakes.map(choiceOf).map(({ kind, ...mistake }, place) => ({
    id: `${id}-m${place + 1}`,
    unsafe: kind === 'unsafe',
    ...mistake,
  }));
}

export const judgesAccuracy = (rubric: readonly Criterion[]) => rubric.some(({ accuracy }) => accuracy);
