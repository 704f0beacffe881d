import { z } from 'zod';

const label = z.string().min(1).max(60);
const tone = z.enum(['neutral', 'cool', 'good', 'caution', 'danger']).default('neutral');
const titled = z.object({ title: z.string().min(1).max(100) });

const stepsSchema = titled.extend({
  kind: z.literal('steps'),
  steps: z
    .array(z.object({ label, detail: z.string().max(140).optional() }))
    .min(2)
    .max(7),
  /** The last step leads back to the first. */
  cycle: z.boolean().default(false),
});

const comparisonSchema = titled.extend({
  kind: z.literal('comparison'),
  columns: z
    .array(z.object({ heading: label, tone, points: z.array(z.string().max(100)).min(1).max(7) }))
    .min(2)
    .max(4),
});

const numberLineSchema = titled.extend({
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
  jumps: z
    .array(z.object({ from: z.number(), to: z.number(), label }))
    .max(4)
    .default([]),
});

const fractionSchema = titled.extend({
  kind: z.literal('fraction'),
  /** Bars of equal length, each cut into `parts`. */
  bars: z
    .array(z.object({ parts: z.number().int().min(1).max(20), shaded: z.number().int().min(0), label }))
    .min(1)
    .max(4),
});

const barModelSchema = titled.extend({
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
});

const chartSchema = titled.extend({
  kind: z.literal('chart'),
  style: z.enum(['bar', 'line', 'pie']),
  /** What the values count, such as "customers". */
  unit: z.string().max(30).default(''),
  points: z
    .array(z.object({ label, value: z.number().nonnegative() }))
    .min(2)
    .max(8),
});

const coordinates = z.object({ x: z.number(), y: z.number() });

const plotSchema = titled.extend({
  kind: z.literal('plot'),
  xLabel: label,
  yLabel: label,
  points: z
    .array(coordinates.extend({ label: label.optional() }))
    .min(1)
    .max(12),
  /** The two ends of a straight line, such as a line of best fit. */
  line: z.tuple([coordinates, coordinates]).optional(),
});

const shapeSchema = titled.extend({
  kind: z.literal('shape'),
  shape: z.enum(['rectangle', 'triangle', 'circle', 'cuboid', 'cylinder']),
  unit: z.string().max(8),
  /** The diameter of a circle or cylinder, and the base of a triangle. */
  width: z.number().positive(),
  height: z.number().positive().optional(),
  depth: z.number().positive().optional(),
});

/** Diagrams are data, so the app can draw them in any theme and describe them aloud. */
export const diagramSchema = z.discriminatedUnion('kind', [
  stepsSchema,
  comparisonSchema,
  numberLineSchema,
  fractionSchema,
  barModelSchema,
  chartSchema,
  plotSchema,
  shapeSchema,
]);
export type Diagram = z.infer<typeof diagramSchema>;
