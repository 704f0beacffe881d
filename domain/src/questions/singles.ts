import { z } from 'zod';
import type { NonEmpty } from '../core/lists';
import type { Rules } from './kind';
import { match, order } from './types/arrange';
import { barChart } from './types/barChart';
import { chooseOne, chooseSeveral } from './types/choose';
import { clock } from './types/clock';
import { correct } from './types/correct';
import { expression } from './types/expression';
import { fraction } from './types/fraction';
import { gaps } from './types/gaps';
import { hazards } from './types/hazards';
import { number } from './types/number';
import { plot } from './types/plot';
import { ratio } from './types/ratio';
import { numberLine, protractor, scale } from './types/scales';
import { shade } from './types/shade';
import { sort } from './types/sort';
import { tap } from './types/tap';
import { time } from './types/time';

/** Every type that asks one thing, and so can also be a part of a longer question. A new type is listed here. */
export const SINGLES = {
  chooseOne,
  chooseSeveral,
  order,
  match,
  sort,
  number,
  fraction,
  ratio,
  time,
  expression,
  numberLine,
  scale,
  protractor,
  clock,
  shade,
  plot,
  barChart,
  gaps,
  tap,
  correct,
  hazards,
};

type Kind = (typeof SINGLES)[keyof typeof SINGLES];
const each = <Field extends 'schema' | 'shownSchema'>(field: Field) =>
  Object.values(SINGLES).map((kind) => kind[field]) as NonEmpty<Kind[Field]>;

export const singleSchema = z.discriminatedUnion('type', each('schema'));
export const shownSingleSchema = z.discriminatedUnion('type', each('shownSchema'));
type Single = z.infer<typeof singleSchema>;

export const rulesForSingle = ({ type }: Pick<Single, 'type'>) =>
  SINGLES[type] as Rules<Single, z.infer<typeof shownSingleSchema>>;
