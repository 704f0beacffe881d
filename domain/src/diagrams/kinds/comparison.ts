import { z } from 'zod';
import { diagramKind, label, titled, tone } from '../kind';

export const comparison = diagramKind({
  schema: titled.extend({
    kind: z.literal('comparison'),
    columns: z
      .array(z.object({ heading: label, tone, points: z.array(z.string().max(100)).min(1).max(7) }))
      .min(2)
      .max(4),
  }),
  lines: ({ columns }) => columns.map(({ heading, points }) => `${heading}: ${points.join('; ')}`),
});
