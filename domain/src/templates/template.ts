import { z } from 'zod';
import { idSchema } from '../core/fields';
import { hashText } from '../core/random';
import { QUESTION_TYPES } from '../questions/kinds';
import { questionBase, type Question, type QuestionType } from '../questions/question';

export const poolSchema = z.enum(['practice', 'quiz', 'mock', 'sealed']);
export type Pool = z.infer<typeof poolSchema>;

const typeSchema = z.enum(QUESTION_TYPES as QuestionType[]);
const head = questionBase.pick({ id: true, conceptId: true, difficulty: true }).extend({
  /** Left out, its variants are dealt between practice, quizzes and mock papers. */
  pool: poolSchema.optional(),
});

const table = z.string('Write "rows: |", then one row on each line.').max(20_000).optional();
const stepSchema = z.union(
  [z.string(), z.record(z.string(), z.string()).refine((step) => Object.keys(step).length === 1)],
  'Write a step as "What to do: formula", or as words alone.',
);

/** How the values are chosen and worked. Every other field is the question's own, with blanks in it. */
const sourceSchema = z.looseObject({
  rows: table,
  rows2: table,
  rows3: table,
  let: z.string('Write it as text, such as "a = 2..9; b = a * 3".').max(2000).optional(),
  if: z.string('Write it as text, such as "a < b; gcd(a, b) = 1".').max(1000).optional(),
  working: z.array(stepSchema).min(2).max(5).optional(),
});
export type Source = z.infer<typeof sourceSchema>;

export const templateSchema = head.extend({
  type: typeSchema,
  /** Changes with every correction. */
  version: idSchema,
  source: sourceSchema,
});
export type Template = z.infer<typeof templateSchema>;

/** A template as a writer gives it, with all its fields side by side. */
export const writtenTemplateSchema = sourceSchema.extend({
  ...head.shape,
  type: typeSchema.default('number'),
});

export function templateFrom(written: z.infer<typeof writtenTemplateSchema>): Template {
  const { id, conceptId, difficulty, pool, type, ...source } = written;
  const version = hashText(JSON.stringify([type, source])).toString(36);
  return { id, conceptId, difficulty, ...(pool && { pool }), type, version, source };
}

/** What a question can come from. */
export type Askable = Question | Template;
export const isTemplate = (askable: Askable): askable is Template => 'source' in askable;

/** The words that tell it from another. Many questions on a text have the same instruction. */
export function promptOf(askable: Askable): string {
  const fields: Record<string, unknown> = isTemplate(askable) ? askable.source : askable;
  return [fields.prompt, fields.text].filter(Boolean).join(' ');
}

/** A fault in how a template is written, in words for its writer. */
export class TemplateFault extends Error {}
