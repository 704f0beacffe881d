import { z } from 'zod';
import type { Rules } from './kind';
import { shownSingleSchema, SINGLES, singleSchema } from './singles';
import { parts } from './types/parts';

const KINDS = { ...SINGLES, parts };

/** What a question asks and how it is answered, without its place in a course. */
export const askSchema = z.discriminatedUnion('type', [...singleSchema.options, parts.schema]);
export type Ask = z.infer<typeof askSchema>;

export const shownAskSchema = z.discriminatedUnion('type', [...shownSingleSchema.options, parts.shownSchema]);
export type ShownAsk = z.infer<typeof shownAskSchema>;

export const QUESTION_TYPES = Object.keys(KINDS);

/** The one way from a question to the rules of its type. */
export const rulesFor = ({ type }: Pick<Ask, 'type'>) => KINDS[type] as Rules<Ask, ShownAsk>;

/** The same, for a type as it is written in a file, which may be no type at all. */
export const rulesNamed = (type: unknown) =>
  QUESTION_TYPES.includes(String(type)) ? rulesFor({ type: type as Ask['type'] }) : undefined;

export const hasParts = <One extends Pick<Ask, 'type'>>(question: One): question is One & { type: 'parts' } =>
  question.type === 'parts';

/** A question, and each of its parts if it has any. */
export const asksIn = (question: Ask): Ask[] =>
  hasParts(question) ? [question, ...question.parts] : [question];
