import { z } from 'zod';
import { idSchema } from '../core/fields';
import { diagramSchema } from '../diagrams/diagram';

const sentence = z.string().min(1).max(400);
const phrase = z.string().min(1).max(160);

/** 1 is recall, 2 is use in a familiar case, and 3 is use in a new one. */
export const difficultySchema = z.literal([1, 2, 3]);
export type Difficulty = z.infer<typeof difficultySchema>;

export const questionBase = z.object({
  id: idSchema,
  conceptId: idSchema,
  difficulty: difficultySchema,
  prompt: z.string().min(1).max(700),
  diagram: diagramSchema.optional(),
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

/** `feedback` says why a wrong option is tempting and why it is wrong. */
const optionSchema = z
  .object({ text: phrase, right: z.boolean().default(false), feedback: sentence.optional() })
  .refine((option) => option.right || option.feedback !== undefined, 'A wrong option needs feedback.');

const optionsSchema = z
  .array(optionSchema)
  .min(2)
  .max(6)
  .refine(
    (options) => new Set(options.map(({ text }) => text)).size === options.length,
    'Options must differ.',
  );

const rightCount = (options: { right: boolean }[]) => options.filter(({ right }) => right).length;

export const questionSchema = z.discriminatedUnion('type', [
  questionBase.extend({
    type: z.literal('chooseOne'),
    options: optionsSchema.refine((options) => rightCount(options) === 1, 'Exactly one option is right.'),
  }),
  questionBase.extend({
    type: z.literal('chooseSeveral'),
    options: optionsSchema.refine(
      (options) => rightCount(options) > 1 && rightCount(options) < options.length,
      'Two or more options are right, and at least one is wrong.',
    ),
  }),
  questionBase.extend({
    type: z.literal('number'),
    answer: z.number(),
    /** How far from `answer` still counts. */
    tolerance: z.number().nonnegative().default(0),
    /** "£" is shown before the box, and any other unit after it. */
    unit: z.string().max(16).default(''),
    mistakes: z
      .array(z.object({ value: z.number(), feedback: sentence }))
      .max(4)
      .default([]),
  }),
  questionBase.extend({
    type: z.literal('order'),
    /** In the right order. */
    items: z.array(phrase).min(3).max(6),
  }),
  questionBase.extend({
    type: z.literal('match'),
    pairs: z
      .array(z.object({ left: phrase, right: phrase }))
      .min(3)
      .max(5),
  }),
]);
export type Question = z.infer<typeof questionSchema>;
export type QuestionType = Question['type'];

/**
 * What the learner gave, as text, so that a key follows its option through any shuffle: the chosen
 * options, the number as typed, the items in the learner's order, or the partner of each left-hand item.
 */
export const responseSchema = z.array(z.string().max(160)).max(6);
export type Response = z.infer<typeof responseSchema>;
