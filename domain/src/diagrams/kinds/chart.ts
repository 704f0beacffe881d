import { z } from 'zod';
import { quantityOf } from '../../questions/quantity';
import { diagramKind, label, titled } from '../kind';

export const chart = diagramKind({
  schema: titled.extend({
    kind: z.literal('chart'),
    style: z.enum(['bar', 'line', 'pie']),
    /** What the values count, such as "customers". */
    unit: z.string().max(30).default(''),
    /** Names each point's `value` and its `second`, for a dual chart. */
    series: z.tuple([label, label]).optional(),
    /** Leaves the values to be read from the axis. They are still spoken. */
    hideValues: z.boolean().optional(),
    points: z
      .array(
        z.object({ label, value: z.number().nonnegative(), second: z.number().nonnegative().optional() }),
      )
      .min(2)
      .max(8),
  }),
  lines: ({ style, points, unit, series }) => [
    `A ${style} chart`,
    ...points.map(({ label, value, second = 0 }) =>
      series
        ? `${label}: ${series[0]} ${quantityOf(value, unit)}, ${series[1]} ${quantityOf(second, unit)}`
        : `${label}: ${quantityOf(value, unit)}`,
    ),
  ],
  faults: ({ style, points, series, hideValues }) => [
    points.every(({ value }) => value === 0) && 'Every value in the chart is zero.',
    points.some(({ second }) => (second === undefined) === !!series) &&
      'A dual chart has two series, and a second value at every point.',
    style === 'pie' && (!!series || hideValues) && 'A pie chart has one series, and shows its values.',
  ],
});
