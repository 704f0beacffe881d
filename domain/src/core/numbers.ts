export function sumBy<T>(items: readonly T[], amountOf: (item: T, index: number) => number): number {
  return items.reduce((total, item, index) => total + amountOf(item, index), 0);
}

export const sum = (values: readonly number[]) => sumBy(values, (value) => value);

/** NaN when there are no values. */
export const mean = (values: readonly number[]) => sum(values) / values.length;

/** `most` wins when the limits cross. */
export const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));
