import { z } from 'zod';
import { idSchema } from '../core/fields';
import { isMap } from '../core/upgrades';
import { diagramSchema } from '../diagrams/diagram';
import { readAmount } from './number';

export const sentence = z.string().min(1).max(400);

/** YAML reads 12 as a number, so text may arrive as one. */
export const textOf = (longest: number) =>
  z.preprocess((text) => (typeof text === 'number' ? String(text) : text), z.string().min(1).max(longest));
export const phrase = textOf(160);

/** "£" is shown before a number, and any other unit after it. */
export const unitSchema = z.string().max(16).default('');

/** A number, which may be written as 3/4, 1 1/2 or 35%. */
export const amountSchema = z.preprocess((text) => {
  const amount = typeof text === 'string' ? readAmount(text) : null;
  if (amount?.unit === '%') return amount.value / 100;
  return amount?.unit === '' ? amount.value : text;
}, z.number());

/** Lets an item of a list be written as one "this: that" line. */
export const orOneLine = <Schema extends z.ZodObject>(
  schema: Schema,
  expand: (key: string, value: unknown) => object,
) =>
  z.preprocess((item) => {
    const [entry, ...others] = isMap(item) ? Object.entries(item) : [];
    return entry && others.length === 0 ? expand(...entry) : item;
  }, schema);

/** What follows the colon of a wrong answer: its feedback, or the id of a misconception. */
export function slipFrom(said: unknown): object {
  if (isMap(said)) return said;
  return idSchema.safeParse(said).success ? { misconception: said } : { feedback: said };
}

/** What is said about one wrong answer, and the misconception that it shows. */
export const slipSchema = z.object({ feedback: sentence, misconception: idSchema.optional() });

/** The usual wrong answers. */
export const mistakesOf = <Value extends z.ZodType>(value: Value) =>
  z
    .array(
      orOneLine(z.object({ value, ...slipSchema.shape }), (key, said) => ({ value: key, ...slipFrom(said) })),
    )
    .max(4)
    .default([]);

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
