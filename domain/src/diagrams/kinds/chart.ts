import { z } from 'zod';
import { quantityOf } from '../../questions/quantity';
import { diagramKind, label, titled } from '../kind';

export const chart = diagramKind({
  schema: titled.extend({
    kind: z.literal('chart'),
    style: z.enum(['bar', 'line', 'pie']),
    /** What the values count, such as "customers". */
    unit: z.string().max(30).default(''),
    points: z
      .array(z.object({ label, value: z.number().nonnegative() }))
      .min(2)
      .max(8),
  }),
  lines: ({ style, points, unit }) => [
    `A ${style} chart`,
    ...points.map(({ label, value }) => `${label}: ${quantityOf(value, unit)}`),
  ],
  faults: ({ points }) => [points.every(({ value }) => value === 0) && 'Every value in the chart is zero.'],
});
