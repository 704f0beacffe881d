import { box, disc, line, moved, shape, type Art } from '../diagrams/scene/art/pen';
import { P } from './stage';

/** Drawn as strokes, so that they need no font and are never found as a page's text. */
const SIGNS = {
  A: 'M-4 5L0-5L4 5M-2.5 2h5',
  B: 'M-3 0h3a2.5 2.5 0 0 0 0-5h-3V5h4a2.5 2.5 0 0 0 0-5',
  C: 'M3.5-3.5A4.5 5 0 1 0 3.5 3.5',
  V: 'M-4-5L0 5L4-5',
  a: 'M3-1v6M3 2a3 3 0 1 0 0 .1',
  文: 'M0-6v2M-5-3H5M3-3Q1 3-5 5M-3-3Q-1 3 5 5',
  '£': 'M3-3.5C2-6-2-5.5-2-2.5V2q0 2-1.5 3H4M-4 0h5',
  '%': 'M4-5L-4 5M-3-4.5a1.3 1.3 0 1 0 .1 0M3 2a1.3 1.3 0 1 0 .1 0',
  '+': 'M-4 0h8M0-4v8',
  '-': 'M-4 0h8',
  '=': 'M-4-2h8M-4 2h8',
  '?': 'M-3-3C-2-7 5-5 2.5-1.5L0 1.5M0 5v.1',
  x: 'M-3-3l6 6M3-3l-6 6',
  unknown: 'M-4-3C1-6 1 6-4 3M4-3C-1-6-1 6 4 3',
  tick: 'M-4 0l3 3l5-6',
};
type Sign = keyof typeof SIGNS;

export const sign = (name: Sign, x: number, y: number, height: number, colour = P.white) =>
  moved(x, y, height / 10, line(SIGNS[name], colour, 1.7));

export const badge = (name: Sign, x: number, y: number, radius: number, fill: string, ink = P.white): Art => [
  disc(x + 1, y + 2, radius, P.shade),
  disc(x, y, radius, fill),
  sign(name, x, y, radius * 1.1, ink),
];

/** Lines of writing, of which the last is short. */
export const writing = (x: number, y: number, width: number, count: number, colour = P.silver, gap = 7) =>
  line(
    Array.from(
      { length: count },
      (_, row) => `M${x} ${y + row * gap}h${row === count - 1 ? width * 0.6 : width}`,
    ).join(''),
    colour,
    2.4,
  );

/** A speech bubble, whose tail points down to the left (-1) or the right (1). */
export const bubble = (x: number, y: number, width: number, side: -1 | 1, fill = P.white): Art => [
  box(x - width / 2, y - 13, width, 26, fill, 9),
  shape(`M${x} ${y + 12}l${side * 12} 8l${side * -2}-9z`, fill),
];
