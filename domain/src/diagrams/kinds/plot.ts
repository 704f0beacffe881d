import { z } from 'zod';
import type { Point } from '../../core/geometry';
import { quantityOf } from '../../questions/quantity';
import { diagramKind, label, titled } from '../kind';
import { imageOf, imageSchema } from '../transform';

const coordinates = z.object({ x: z.number(), y: z.number() });
const NUMBER = String.raw`\s*([-−]?\d+(?:\.\d+)?)\s*`;
const WRITTEN_POINT = new RegExp(String.raw`([A-Za-z]\w*['′]?)?\(${NUMBER},${NUMBER}\)`, 'g');

/** Reads "A(1, 2) (3, −4)". Anything else is passed on, for the schema to take or refuse. */
function readPoints(given: unknown): unknown {
  if (typeof given !== 'string' || /[^\s,]/.test(given.replace(WRITTEN_POINT, ''))) return given;
  return [...given.replaceAll('−', '-').matchAll(WRITTEN_POINT)].map(([, label, x, y]) => ({
    x: Number(x),
    y: Number(y),
    ...(label && { label }),
  }));
}

const points = (least: number, most: number) =>
  z.preprocess(
    readPoints,
    z
      .array(coordinates.extend({ label: label.optional() }))
      .min(least)
      .max(most),
  );
const range = z.tuple([z.number(), z.number()]).optional();

const curve = z.object({
  /** From the highest power down: [2, 1] is 2x + 1, and [1, 0, -4] is x² − 4. */
  terms: z.array(z.number()).max(4).default([]),
  /** Adds this number divided by x. */
  overX: z.number().optional(),
  label: label.optional(),
});
export type Curve = z.infer<typeof curve>;

const schema = titled.extend({
  kind: z.literal('plot'),
  xLabel: label.default('x'),
  yLabel: label.default('y'),
  /** The least that each axis covers. It grows to hold every point. */
  x: range,
  y: range,
  points: points(0, 24).default([]),
  /** Joins the points in order, as on a distance and time graph. */
  joined: z.boolean().optional(),
  /** The two ends of a straight line, such as a line of best fit or a mirror. */
  line: z.preprocess(readPoints, z.tuple([coordinates, coordinates])).optional(),
  curves: z.array(curve).max(3).optional(),
  /** Two corners make an arrow, for a vector. */
  shapes: z
    .array(z.object({ corners: points(2, 8), label: label.optional(), image: imageSchema.optional() }))
    .max(4)
    .optional(),
});
type Plot = z.infer<typeof schema>;

export const heightOf = ({ terms, overX }: Curve, x: number) =>
  terms.reduce((total, term) => total * x + term, 0) + (overX ? overX / x : 0);

/** Each shape, and then its image if it has one. */
export const shapesOf = ({ shapes = [] }: Plot): { corners: Plot['points']; label?: string }[] =>
  shapes.flatMap(({ corners, label, image }) => [
    { corners, label },
    ...(image ? [{ corners: corners.map((corner) => imageOf(corner, image)), label: image.label }] : []),
  ]);

/** Up to 11 evenly spaced points of a curve, within the ranges given. */
export function samplesOf(
  curve: Curve,
  { x: [from, to] = [0, 0], y: [low, high] = [-Infinity, Infinity] }: Plot,
): Point[] {
  const step = Math.max(1, Math.ceil((to - from) / 10));
  return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, place) => from + place * step)
    .map((x) => ({ x, y: Number(heightOf(curve, x).toFixed(2)) }))
    .filter(({ y }) => Number.isFinite(y) && y >= low && y <= high);
}

const place = ({ x, y }: Point) =>
  `${quantityOf(Math.abs(x))} ${x < 0 ? 'left' : 'right'} and ${quantityOf(Math.abs(y))} ${y < 0 ? 'down' : 'up'}`;

export const plot = diagramKind({
  schema,
  lines(diagram) {
    const { xLabel, yLabel, points, joined, line, curves = [] } = diagram;
    const named = (name: string | undefined) => (name ? `, ${name},` : '');
    const places = (some: Plot['points']) =>
      some.map((point) => [point.label, place(point)].filter(Boolean).join(', '));
    return [
      `A graph with ${xLabel} across and ${yLabel} up`,
      ...points.map((point) => `${point.label ?? 'A point'} is ${place(point)}`),
      joined && 'Straight lines join the points in order',
      line && `A straight line runs from ${place(line[0])}, to ${place(line[1])}`,
      ...curves.map(
        (curve) =>
          `A ${curve.overX || curve.terms.slice(0, -2).some(Boolean) ? 'curve' : 'straight line'}${named(curve.label)} passes through: ${places(samplesOf(curve, diagram)).join('; ')}`,
      ),
      ...shapesOf(diagram).map(({ corners, label }) =>
        corners.length === 2
          ? `An arrow${named(label)} runs from ${places(corners).join(', to ')}`
          : `A shape${named(label)} has corners at: ${places(corners).join('; ')}`,
      ),
    ];
  },
  faults(diagram) {
    const { x, y, points, line, curves = [], shapes = [] } = diagram;
    return [
      [x, y].some((ends) => ends && ends[0] >= ends[1]) && 'An axis does not run from low to high.',
      !line && !(x && y) && points.length + curves.length + shapes.length === 0 && 'The graph is empty.',
      curves.some((curve) => samplesOf(curve, diagram).length < 2) &&
        'A curve needs an x range, and must pass through the graph.',
    ];
  },
  sealed: (diagram) => ({
    ...diagram,
    ...(diagram.shapes && {
      shapes: shapesOf(diagram).map(({ corners, label }) => ({ corners, ...(label && { label }) })),
    }),
  }),
});
