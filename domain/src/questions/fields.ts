import { z } from 'zod';
import { idSchema } from '../core/fields';
import { diagramSchema } from '../diagrams/diagram';

export const sentence = z.string().min(1).max(400);
export const phrase = z.string().min(1).max(160);

/** What is said about one wrong answer, and the misconception that it shows. */
export const slipSchema = z.object({ feedback: sentence, misconception: idSchema.optional() });

/** What every type has, as a whole question or as one part. Its own slip covers wrong answers that have none. */
const askBase = slipSchema.partial().extend({
  prompt: z.string().min(1).max(700),
  diagram: diagramSchema.optional(),
  /** One, unless it is given. With more, a partly right answer earns some of them. */
  marks: z.number().int().min(1).max(10).optional(),
});

const shownBase = askBase.pick({ prompt: true, diagram: true, marks: true }).extend({
  /** What the learner picks from, in the order in which it is lettered. */
  choices: z.array(z.string()),
  /** The items that each need one of the choices. */
  lefts: z.array(z.string()),
  unit: z.string(),
});
export type ShownBase = z.infer<typeof shownBase>;

/** The schema of one type, as it is written. */
export const written = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...askBase.shape, ...shape });

/** The schema of one type, as a learner sees it. */
export const shownAs = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shownBase.shape, ...shape });

/** What the learner gave, as text, so that a key follows its option through any shuffle. Each type says how. */
export const responseSchema = z.array(z.string().max(200)).max(40);
export type Response = z.infer<typeof responseSchema>;
