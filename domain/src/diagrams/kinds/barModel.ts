import { z } from 'zod';
import { countOf, listOf } from '../../core/wording';
import { diagramKind, label, said, titled, tone } from '../kind';

export const barModel = diagramKind({
  schema: titled.extend({
    kind: z.literal('barModel'),
    /** All bars share one scale, and a part's width follows its `size`. */
    bars: z
      .array(
        z.object({
          label,
          parts: z
            .array(z.object({ size: z.number().positive(), label: z.string().max(24), tone }))
            .min(1)
            .max(10),
        }),
      )
      .min(1)
      .max(4),
  }),
  lines: ({ bars }) =>
    bars.map(({ label, parts }) => {
      const names = listOf(parts.map((part) => said(part.label)));
      return `${said(label)}: a bar with ${countOf(parts.length, 'part')}, marked ${names}`;
    }),
  sealed(diagram) {
    const largest = Math.max(...diagram.bars.flatMap(({ parts }) => parts.map(({ size }) => size)));
    const bars = diagram.bars.map((bar) => ({
      ...bar,
      parts: bar.parts.map((part) => ({ ...part, size: Number((part.size / largest).toPrecision(2)) })),
    }));
    return { ...diagram, bars };
  },
});
