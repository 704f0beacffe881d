import { z } from 'zod';
import { countOf } from '../../core/wording';
import { diagramKind, label, said, titled } from '../kind';

export const fraction = diagramKind({
  schema: titled.extend({
    kind: z.literal('fraction'),
    /** Bars of equal length, each cut into `parts`. */
    bars: z
      .array(z.object({ parts: z.number().int().min(1).max(20), shaded: z.number().int().min(0), label }))
      .min(1)
      .max(4),
  }),
  lines: ({ bars }) =>
    bars.map(
      ({ label, parts, shaded }) => `${said(label)}: ${shaded} of ${countOf(parts, 'equal part')} shaded`,
    ),
  faults: ({ bars }) => [
    bars.some((bar) => bar.shaded > bar.parts) && 'A bar shades more parts than it has.',
  ],
});
