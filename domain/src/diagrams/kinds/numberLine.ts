import { z } from 'zod';
import { quantityOf } from '../../questions/quantity';
import { diagramKind, label, said, titled, tone } from '../kind';

/** More than this cannot be told apart on a phone. */
const MOST_TICKS = 40;

export type Inequality = Partial<Record<'above' | 'atLeast' | 'below' | 'atMost', number>>;

export const endsOfRange = ({ above, atLeast, below, atMost }: Inequality) =>
  [
    { at: above ?? atLeast, open: above !== undefined, way: 'left' },
    { at: below ?? atMost, open: below !== undefined, way: 'right' },
  ] as const;

export const numberLine = diagramKind({
  schema: titled.extend({
    kind: z.literal('numberLine'),
    from: z.number(),
    to: z.number(),
    /** The gap between ticks. Without it, only the ends of zones are numbered. */
    step: z.number().positive().optional(),
    /** Written after each number, such as "°C". */
    unit: z.string().max(8).default(''),
    marks: z
      .array(z.object({ at: z.number(), label }))
      .max(5)
      .default([]),
    zones: z
      .array(z.object({ from: z.number(), to: z.number(), label, tone }))
      .max(4)
      .default([]),
    /** An inequality. With one end, it runs off the line in an arrow. */
    range: z.partialRecord(z.enum(['above', 'atLeast', 'below', 'atMost']), z.number()).optional(),
    jumps: z
      .array(z.object({ from: z.number(), to: z.number(), label }))
      .max(4)
      .default([]),
  }),
  lines({ from, to, step, unit, zones, marks, jumps, range = {} }) {
    const amount = (value: number) => quantityOf(value, unit);
    // Where a jump lands is often the answer, and the drawing shows only the ticks on each side of it.
    const landing = (value: number) => {
      const ticks = step ? (value - from) / step : 0;
      if (!step || Math.abs(ticks - Math.round(ticks)) < 1e-9) return amount(value);
      const below = from + Math.floor(ticks) * step;
      return `between ${amount(below)} and ${amount(below + step)}`;
    };
    return [
      `A number line from ${amount(from)} to ${amount(to)}`,
      Object.keys(range).length > 0 &&
        `A line joins ${endsOfRange(range)
          .map(({ at, open, way }) =>
            at === undefined
              ? `an arrow that points ${way}`
              : `${open ? 'an open' : 'a filled'} circle at ${amount(at)}`,
          )
          .join(' and ')}`,
      ...zones.map((zone) => `${zone.label}: from ${amount(zone.from)} to ${amount(zone.to)}`),
      ...marks.map(
        ({ at, label }) => `${said(label)}: marked at ${(label.includes('?') ? landing : amount)(at)}`,
      ),
      ...jumps.map((jump) => `${said(jump.label)}: a jump from ${amount(jump.from)} to ${landing(jump.to)}`),
    ];
  },
  faults({ from, to, step, marks, zones, jumps, range = {} }) {
    const [low, high] = endsOfRange(range);
    const spans = [...zones, ...jumps].flatMap((span) => [span.from, span.to]);
    const points = [...marks.map(({ at }) => at), ...spans, ...Object.values(range)];
    return [
      from >= to && 'The number line does not run from low to high.',
      points.some((point) => point < from || point > to) && 'Something lies off the number line.',
      (low.at ?? -Infinity) >= (high.at ?? Infinity) && 'The range does not run from low to high.',
      zones.some((zone) => zone.from >= zone.to) && 'A zone does not run from low to high.',
      step !== undefined && (to - from) / step > MOST_TICKS && 'The number line has too many ticks.',
    ];
  },
});
