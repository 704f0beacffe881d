export function sumBy<T>(items: readonly T[], amountOf: (item: T, index: number) => number): number {
  return items.reduce((total, item, index) => total + amountOf(item, index), 0);
}

export const sum = (values: readonly number[]) => sumBy(values, (value) => value);

/** NaN when there are no values. */
export const mean = (values: readonly number[]) => sum(values) / values.length;

/** `most` wins when the limits cross. */
export const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

/** Pearson's, from -1 to 1, of two lists of one length. It is 0 when either list is flat. */
export function correlation(these: readonly number[], those: readonly number[]): number {
  const [thisMean, thatMean] = [mean(these), mean(those)];
  const spread = Math.sqrt(
    sumBy(these, (x) => (x - thisMean) ** 2) * sumBy(those, (y) => (y - thatMean) ** 2),
  );
  return (
    spread && sumBy(these, (x, place) => (x - thisMean) * ((those[place] ?? thatMean) - thatMean)) / spread
  );
}
