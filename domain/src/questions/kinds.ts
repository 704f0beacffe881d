import { z } from 'zod';
import type { NonEmpty } from '../core/lists';
import type { Rules } from './kind';
import { match, order } from './types/arrange';
import { chooseOne, chooseSeveral } from './types/choose';
import { number } from './types/number';

const KINDS = { chooseOne, chooseSeveral, number, order, match };

type Kind = (typeof KINDS)[keyof typeof KINDS];
const each = <Field extends keyof Kind>(field: Field) =>
  Object.values(KINDS).map((kind) => kind[field]) as NonEmpty<Kind[Field]>;

/** What a question asks and how it is answered, without its place in a course. */
export const askSchema = z.discriminatedUnion('type', each('schema'));
export type Ask = z.infer<typeof askSchema>;

export const shownAskSchema = z.discriminatedUnion('type', each('shownSchema'));
export type ShownAsk = z.infer<typeof shownAskSchema>;

export const QUESTION_TYPES = Object.keys(KINDS);

/** The one way from a question to the rules of its type. */
export const rulesFor = ({ type }: Pick<Ask, 'type'>) => KINDS[type] as Rules<Ask, ShownAsk>;
