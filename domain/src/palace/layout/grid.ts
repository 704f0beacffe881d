import type { Point } from '../../core/geometry';
import { GAPS, type Body } from './bodies';

const CELL = GAPS.betweenCourses * 1.3;
const ROW = 2 ** 14;
const NINE_CELLS = [0, -1, 1].flatMap((down) => [0, -1, 1].map((across) => down * ROW + across));

const cellOf = ({ x, y }: Point) => Math.floor(y / CELL) * ROW + Math.floor(x / CELL);

export type Grid = ReturnType<typeof emptyGrid>;

/** Finds the bodies within reach of a point without looking at all of them. */
export function emptyGrid() {
  const cells = new Map<number, Body[]>();

  // A body is listed in the cells round its own too, so that a search reads one list.
  function add(body: Body) {
    for (const offset of NINE_CELLS) {
      const cell = cellOf(body) + offset;
      const listed = cells.get(cell);
      if (listed) listed.push(body);
      else cells.set(cell, [body]);
    }
  }

  return { add, near: (point: Point): readonly Body[] => cells.get(cellOf(point)) ?? [] };
}
