import { z } from 'zod';
import type { Point } from '../core/geometry';
import { label } from './kind';
import { at, radians } from './plane';

const pair = z.tuple([z.number(), z.number()]);

/** What is done to a shape on a grid, in this order. */
export const imageSchema = z.object({
  reflect: z
    .string()
    .regex(/^(?:[xy] ?= ?[-−]?\d+(?:\.\d+)?|y ?= ?[-−]?x)$/, 'Write a mirror such as "x=2" or "y=-x".')
    .optional(),
  /** Degrees clockwise. */
  rotate: z.number().multipleOf(90).optional(),
  enlarge: z.number().positive().optional(),
  /** The centre of a rotation or an enlargement. It is the origin unless given. */
  about: pair.optional(),
  move: pair.optional(),
  label: label.optional(),
});

function reflected({ x, y }: Point, mirror: string): Point {
  const [axis, value] = mirror.replaceAll(' ', '').replace('−', '-').split('=');
  if (value === 'x') return at(y, x);
  if (value === '-x') return at(-y, -x);
  return axis === 'x' ? at(2 * Number(value) - x, y) : at(x, 2 * Number(value) - y);
}

export function imageOf(
  point: Point,
  { reflect, rotate = 0, enlarge = 1, about = [0, 0], move = [0, 0] }: z.infer<typeof imageSchema>,
): Point {
  const start = reflect ? reflected(point, reflect) : point;
  const [x, y] = [(start.x - about[0]) * enlarge, (start.y - about[1]) * enlarge];
  const [cos, sin] = [Math.round(Math.cos(radians(rotate))), Math.round(Math.sin(radians(rotate)))];
  return at(x * cos + y * sin + about[0] + move[0], y * cos - x * sin + about[1] + move[1]);
}
