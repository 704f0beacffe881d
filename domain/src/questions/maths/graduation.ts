import { z } from 'zod';
import { countOf } from '../../core/wording';
import { asFraction, isNear } from '../number';
import { quantityOf } from '../quantity';

/** The marks along a number line, an axis or a measuring scale. A mark is named by its place, from 0. */
export const graduationSchema = z.object({
  from: z.number(),
  step: z.number(),
  /** The place of the last mark. */
  last: z.number().int(),
  /** One mark in this many is numbered. */
  every: z.number().int(),
  fractions: z.boolean(),
});
export type Graduation = z.infer<typeof graduationSchema>;

export const isWhole = (value: number) => isNear(value, Math.round(value));

/** Without `labels`, it numbers round values, and few enough of them to fit a phone. */
export function graduate(
  { from, to, step, labels }: { from: number; to: number; step: number; labels?: number },
  { fractions = false, mostLabels = 6 } = {},
): Graduation {
  const last = Math.max(1, Math.round((to - from) / step));
  const fitting = Array.from({ length: Math.min(last, 100) }, (_, place) => place + 1).filter(
    (count) => last % count === 0 && last / count <= mostLabels,
  );
  const isRound = (gap: number) =>
    isWhole(from / gap) && (fractions ? isWhole(gap) : /^(?:[125]\.00|2\.50)/.test(gap.toExponential(2)));
  const usual = fitting.find((count) => isRound(count * step)) ?? fitting[0] ?? last;
  return { from, step, last, every: labels ? Math.max(1, Math.round(labels / step)) : usual, fractions };
}

export const placesOn = ({ last }: Graduation) => Array.from({ length: last + 1 }, (_, place) => place);

export const valueAt = ({ from, step }: Graduation, place: number) =>
  Number((from + place * step).toFixed(12));

/** Null for a value that is not on a mark. */
export function placeOf({ from, step, last }: Graduation, value: number | null): number | null {
  const place = ((value ?? NaN) - from) / step;
  return isWhole(place) && place > -1 / 2 && place < last + 1 / 2 ? Math.abs(Math.round(place)) : null;
}

export function labelAt(marks: Graduation, place: number): string {
  const value = valueAt(marks, place);
  return marks.fractions ? asFraction(value).toFraction(true).replace('-', '−') : quantityOf(value);
}

/** Where a mark is, as the eye sees it: "3 marks after 200". Working out its value is left to the learner. */
export function placeInWords(marks: Graduation, place: number): string {
  const beyond = place % marks.every;
  const numbered = labelAt(marks, place - beyond);
  return beyond === 0 ? `at ${numbered}` : `${countOf(beyond, 'mark')} after ${numbered}`;
}
