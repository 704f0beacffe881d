import { pointAt, type Point } from '../core/geometry';

// As in a maths lesson: y goes up, and degrees turn anticlockwise from the x axis.

export const ORIGIN: Point = { x: 0, y: 0 };
export const at = (x: number, y: number): Point => ({ x, y });
export const radians = (degrees: number) => (degrees * Math.PI) / 180;
export const towards = (from: Point, degrees: number, length: number) =>
  pointAt(from, radians(degrees), length);
export const headingOf = (from: Point, to: Point) =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

/** Each corner with the next, and the last with the first. */
export const sidesOf = <Corner>(corners: readonly Corner[]) =>
  corners.map((corner, place) => [corner, corners[(place + 1) % corners.length] ?? corner] as const);

/** Above zero if `point` is to the left of the line from `from` to `to`. */
export const leftOf = (from: Point, to: Point, point: Point) =>
  (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
