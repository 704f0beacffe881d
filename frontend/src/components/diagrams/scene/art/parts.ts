import { box, C, disc, edged, line, moved, shape, type Art } from './pen';

export const FLAME =
  'M50 8c4 16 18 22 18 38c4-3 6-8 6-13c9 10 12 20 12 29c0 20-16 32-36 32S14 82 14 62c0-11 5-19 12-26c0 7 2 11 6 14c-1-17 6-32 18-42z';
export const BOLT = 'M56 20L36 54h13l-6 28l22-38H52l10-24z';

export const fire: Art = [
  shape(FLAME, C.red),
  moved(12, 22, 0.76, shape(FLAME, C.orange)),
  moved(27, 50, 0.46, shape(FLAME, C.yellow)),
];

export const cross = (x: number, y: number, arm: number): Art => [
  box(x - arm / 3, y - arm, arm / 1.5, 2 * arm, C.white, 1),
  box(x - arm, y - arm / 3, 2 * arm, arm / 1.5, C.white, 1),
];

export const carton = (x: number, y: number, width: number, height: number): Art => [
  box(x, y, width, height, C.wood),
  box(x + 1, y + 1, width - 5, height - 2, C.card, 1),
  box(x + width / 2 - 5, y + 1, 7, height / 3, C.cream, 0),
  line(`M${x + 5} ${y + height - 5}h7`, C.darkWood, 1.5),
];

export const wisps = (x: number, y: number, colour: string) =>
  line([-10, 0, 10].map((gap) => `M${x + gap} ${y}q-4-5 0-9t0-9`).join(''), colour, 2.5);

export const padlock = (x: number, y: number, scale: number, colour: string) =>
  moved(
    x,
    y,
    scale,
    line('M-6-3v-5a6 6 0 0 1 12 0v5', colour, 3),
    box(-10, -4, 20, 16, colour, 3),
    disc(0, 4, 2.4, C.ink),
  );

export const chemicalLabel = (x: number, y: number) =>
  moved(x, y, 1, edged('M0-9l9 9l-9 9l-9-9z', C.white, C.red, 2), line('M0-4v4M0 4v.1', C.ink, 2));
