import { centreOf, type Point, type Size } from '@stepwell/domain/core/geometry';
import { at, headingOf, towards } from '@stepwell/domain/diagrams/plane';
import type { HueName } from '../../../theme/colours';

// A figure is a list of marks in its own units, with y going up. Labels, dots and arcs keep their size at any zoom.

export interface Stroke {
  path: Point[];
  hue?: HueName;
  /** Closes the path, and fills it this strongly, from 0 to 1. */
  fill?: number;
  /** Hides what lies behind the fill. */
  solid?: boolean;
  weight?: 'grid' | 'dashed' | 'thin' | 'bold' | 'none';
  arrow?: boolean;
}

export interface Writing {
  text: string;
  at: Point;
  /** Headings on which it may stand clear of `at`, best first. With none, it is centred there. */
  away?: number[];
  /** Pixels between it and `at`. */
  gap?: number;
  /** The space that it must fit, in the figure's units. */
  within?: Size;
  hue?: HueName;
  quiet?: boolean;
  /** Hides the lines behind it. */
  backed?: boolean;
}

export interface Angle {
  vertex: Point;
  from: number;
  sweep: number;
  text: string;
  hue?: HueName;
}

export type Mark = Stroke | Writing | Angle | { dot: Point; hue?: HueName };

/** The pixels that a figure may use across, and the size of its letters. */
export interface Room {
  width: number;
  size: number;
}

export const FACE = 0.16;
export const ALL_ROUND = [90, 45, 135, 0, 180, 270, 315, 225];

export const rectangle = (x: number, y: number, width: number, height: number) => [
  at(x, y),
  at(x + width, y),
  at(x + width, y + height),
  at(x, y + height),
];

/** `squash` flattens a circle that is seen at a slant. */
export function arc(centre: Point, radius: number, from = 0, sweep = 360, squash = 1): Point[] {
  const steps = Math.ceil(Math.abs(sweep) / 4);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const { x, y } = towards(centre, from + (sweep * step) / steps, radius);
    return at(x, centre.y + (y - centre.y) * squash);
  });
}

/** What is still to be found stands out from what is given. */
export const hueOfSize = (text: string): HueName | undefined =>
  /^[\d.,]+(?:°| [a-z]+)?$/.test(text) ? undefined : 'amber';

/** To the right of a line, which is outside a shape that is walked anticlockwise. */
export function beside(from: Point, to: Point, text: string): Writing {
  const heading = headingOf(from, to);
  return { text, at: centreOf([from, to]), away: [heading - 90, heading + 90], hue: hueOfSize(text) };
}

export const rightAngle = (vertex: Point, from: number): Angle => ({ vertex, from, sweep: 90, text: '90°' });

export const northFrom = (point: Point, length: number): Mark[] => [
  { path: [point, towards(point, 90, length)], hue: 'neutral', weight: 'thin', arrow: true },
  { text: 'N', at: towards(point, 90, length), away: [90] },
];
