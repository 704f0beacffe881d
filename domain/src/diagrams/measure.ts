import { z } from 'zod';
import { sum } from '../core/numbers';
import { quantityOf } from '../questions/quantity';
import { said } from './kind';

/** A length or an angle. 7 is drawn and labelled as 7. "x=7" is drawn as 7 and labelled x, and "=7" has no label. */
export const measure = z.union([
  z.number().positive(),
  z
    .string()
    .max(48)
    .regex(/^[^=]*= ?(?=.*[1-9])\d[\d,]*(?:\.\d+)?$/, 'Write a size, such as 7, "x=7" or "=7".'),
]);
export type Measure = z.infer<typeof measure>;

/** NaN where only a label is given. */
export function sizeOf(given: Measure | undefined): number {
  return typeof given === 'number' ? given : Number(given?.split('=')[1]?.replaceAll(',', ''));
}

export function textOf(given: Measure | undefined, unit: string): string {
  return typeof given === 'number' ? quantityOf(given, unit) : (given?.split('=')[0]?.trim() ?? '');
}

export const saidSize = (given: Measure | undefined, unit: string) =>
  said(textOf(given, unit) || 'not labelled');

/** The same label, with a size that is only a share of `largest`. */
export const asShare = (given: Measure, unit: string, largest: number) =>
  `${textOf(given, unit)}=${Math.max(0.001, sizeOf(given) / largest).toFixed(3)}`;

/** The same labels and total, with each size moved to a multiple of 10. */
export function roughAngles(angles: readonly Measure[]): string[] {
  const turnedBy = (count: number) => 10 * Math.round(sum(angles.slice(0, count).map(sizeOf)) / 10);
  return angles.map((angle, place) => `${textOf(angle, '°')}=${turnedBy(place + 1) - turnedBy(place)}`);
}

/** Writers round sizes, so two that differ by under 2% are the same. */
export const isAbout = (size: number, other: number) => Math.abs(size - other) <= 0.02 * Math.abs(other);
