import { box, disc, edged, line, moved, shape, turned, type Art } from '../diagrams/scene/art/pen';
import { circles } from '../tutors/portraits/drawing';
import { sign } from './signs';
import { cloud, P, panel, stood, type Tone } from './stage';

const BRIGHTS = [P.red, P.navy, P.yellow, P.teal, P.paper, P.indigo];
const bright = (place: number) => BRIGHTS[place % BRIGHTS.length] ?? P.red;

export const windowAt = (x: number, { deep }: Tone): Art => [
  panel(x - 28, 14, 56, 58, '#DDF1FF', P.paper),
  cloud(x + 11, 34, 0.55),
  shape(`M${x - 25} 69V52h9v-8h11v14h9V48h12v8h9v13z`, deep),
  line(`M${x} 16v54M${x - 26} 41h52M${x - 31} 72h62`, P.paper, 3),
];

export const books = (x: number, base: number, count: number): Art =>
  Array.from({ length: count }, (_, place) => {
    const [left, height] = [x + (place - count / 2) * 8, 19 + ((place * 5) % 7)];
    return [
      box(left, base - height, 7, height, bright(place + count), 1),
      line(`M${left + 2} ${base - 14}h3`, P.shine),
    ];
  });

export const bookPile = (x: number, base: number): Art =>
  [P.navy, P.red, P.teal].map((cover, place) =>
    moved(
      x + (place % 2) * 4,
      base - place * 9,
      1,
      box(-21, -9, 42, 9, cover),
      box(-15, -7, 35, 5, P.paper, 1),
    ),
  );

export const bottles = (x: number, base: number, count: number): Art =>
  Array.from({ length: count }, (_, place) =>
    moved(
      x + (place - (count - 1) / 2) * 14,
      base,
      1 - (place % 2) * 0.2,
      box(-2.5, -22, 5, 7, P.ink, 1),
      box(-5, -17, 10, 17, bright(place + 2), 3),
    ),
  );

export const shelf = (x: number, y: number, holds: Art): Art => [
  holds,
  box(x - 30, y + 2, 64, 5, P.shade),
  box(x - 32, y, 64, 4, P.darkWood),
];

export const plant = (x: number, base = 105, scale = 1) =>
  stood(
    x,
    base,
    scale,
    8,
    shape('M0-14C-16-18-20-30-19-38C-6-36 0-26 0-14C0-28 8-35 20-35C20-24 12-16 0-14z', P.green),
    shape('M0-14C-9-28-7-42 2-50C9-40 8-26 0-14z', P.leaf),
    edged('M-9-16H9L7-1H-7z', '#C9643F', '#C9643F', 2),
    line('M-10-15h20', '#E08259', 4),
  );

export const mug = (x: number, colour = P.red) =>
  stood(
    x,
    106,
    1,
    8,
    line('M6-12c8-1 8 9 0 8', colour, 2.5),
    box(-7, -15, 14, 15, colour, 3),
    line('M-2-19q-3-3 0-6M3-19q-3-3 0-6', P.shine),
  );

export const pendant = (x: number, colour = P.navy): Art => [
  shape(`M${x - 11} 26h22l18 70h-58z`, '#FFF6D626'),
  line(`M${x} 0v16`, P.ink, 1.5),
  disc(x, 26, 4.5, P.paper),
  shape(`M${x - 13} 26a13 13 0 0 1 26 0z`, colour),
];

export const deskLamp = (x: number, colour = P.red) =>
  stood(
    x,
    105,
    1,
    11,
    shape('M8-46L26-58L62 0H12z', '#FFF6D638'),
    line('M0-2l-12-30l20-26', P.ink, 3),
    line('M-9-2H9', colour, 5),
    shape('M5-43C-4-62 12-72 29-59z', colour),
  );

export const laptopLid = (x: number) =>
  stood(
    x,
    106,
    1,
    24,
    box(-22, -28, 44, 28, P.mist, 3),
    line('M-24-1h48', P.steel, 3),
    disc(0, -15, 3.5, P.steel),
  );

/** What it shows is drawn round the middle of the screen, which is 56 by 38. */
export const monitor = (x: number, scale: number, ...shows: Art[]) =>
  stood(
    x,
    105,
    scale,
    14,
    line('M0-16v14M-12-2h24', P.steel, 5),
    box(-31, -58, 62, 44, P.mist, 5),
    box(-28, -55, 56, 38, P.ink, 3),
    moved(0, -36, 1, shows),
  );

export const bars = (x: number, base: number, scale = 1) =>
  moved(
    x,
    base,
    scale,
    [P.teal, P.yellow, P.red, P.indigo].map((colour, place) =>
      box(place * 10 - 19, -10 - place * 6, 8, 10 + place * 6, colour, 1.5),
    ),
  );

export const barChart = (x: number): Art => [panel(x - 28, 20, 56, 46), bars(x, 58)];

export const pieChart = (x: number): Art => [
  panel(x - 24, 18, 48, 48),
  disc(x, 42, 17, P.teal),
  shape(`M${x} 42V25a17 17 0 0 1 17 17z`, P.yellow),
  shape(`M${x} 42h17a17 17 0 0 1-9 15z`, P.red),
];

export const pencil = (x: number, y: number, degrees: number, scale = 1) =>
  moved(
    x,
    y,
    scale,
    turned(
      degrees,
      0,
      0,
      box(-4, -60, 8, 12, P.pink, 3),
      shape('M-4-53h8v42h-8z', P.yellow),
      shape('M1-53h3v42H1z', P.gold),
      shape('M-4-11h8L0 0z', P.cream),
      shape('M-1.5-4h3L0 0z', P.ink),
    ),
  );

export const coins = (x: number, count: number): Art =>
  Array.from({ length: count }, (_, place) => ({
    ...box(x - 10 + (place % 2), 101 - place * 5, 20, 5, P.yellow),
    stroke: '#C58A12',
    strokeWidth: 1,
  }));

export const calculator = (x: number, scale: number) =>
  stood(
    x,
    107,
    scale,
    26,
    box(-26, -82, 52, 82, P.navy, 7),
    box(-20, -75, 40, 19, '#CFEFDF', 3),
    line('M14-70v9M2-70h6l-3 9', P.navy),
    (['+', '-', 'x', '='] as const).map((key, place) =>
      moved(
        place % 2 ? 11 : -11,
        place < 2 ? -40 : -18,
        1,
        box(-9.5, -9.5, 19, 19, place === 3 ? P.orange : P.paper, 5),
        sign(key, 0, 0, 12, P.ink),
      ),
    ),
  );

/** It is 100 wide and 60 high. What is on its pages is drawn up from the foot of the spine. */
export const openBook = (cover: string, ...pages: Art[]) =>
  stood(
    0,
    107,
    1,
    50,
    box(-51, -54, 102, 54, cover, 4),
    shape('M0-4Q-22-12-47-6V-59Q-20-66 0-55z', P.paper),
    shape('M0-4Q22-12 47-6V-59Q20-66 0-55z', P.white),
    shape('M0-4l-5-2v-51l5 2z', P.shade),
    pages,
  );

export function cog(x: number, y: number, radius: number, colour: string): Art {
  const teeth = 'M-2-10h4V10h-4zM-10 2v-4H10v4z';
  const half = edged(teeth, colour, colour, 0.8);
  return moved(
    x,
    y,
    radius / 10,
    half,
    turned(45, 0, 0, half),
    disc(0, 0, 7.8, colour),
    disc(0, 0, 5, P.shade),
    disc(0, 0, 2.6, P.paper),
  );
}

export const wheel = (x: number, y: number, radius: number, hub = P.silver): Art => [
  disc(x, y, radius, P.ink),
  disc(x, y, radius * 0.55, hub),
  disc(x, y, radius * 0.18, P.ink),
];

export const tree = (x: number, base: number, scale = 1) =>
  stood(
    x,
    base,
    scale,
    8,
    shape(circles('0,-42,14 -11,-30,12 11,-29,12'), P.green),
    shape(circles('-4,-44,8 -13,-33,6'), P.leaf),
    line('M0-1v-28M0-18l7-8', P.darkWood, 3.5),
  );

export const house = (x: number, base: number, scale: number, roof = P.red) =>
  stood(
    x,
    base,
    scale,
    24,
    shape('M-22 0v-32h44V0zM10-38v-16h7v16z', P.paper),
    edged('M-26-31L0-53l26 22z', roof),
    box(-15, -21, 12, 21, P.navy, 1),
    box(4, -23, 12, 12, P.yellow, 1),
  );

export const tower = (x: number, base: number, floors: number, wall: string, windows: string): Art => [
  box(x - 13, base - floors * 10 - 10, 26, floors * 10 + 10, wall),
  shape(
    Array.from(
      { length: floors },
      (_, level) => `M${x - 8} ${base - 15 - level * 10}h6v6h-6zm10 0h6v6h-6z`,
    ).join(''),
    windows,
  ),
];

export const cone = (x: number, base: number) =>
  stood(x, base, 1, 11, edged('M-8-2L-1-26h2L8-2h3h-22z', P.orange), shape('M-5-18H5l2 7H-7z', P.white));

export const flag = (x: number, base: number, scale = 1) =>
  moved(
    x,
    base,
    scale,
    shape('M0-30q7-4 13 0t13 0v16q-7 4-13 0t-13 0z', P.red),
    line('M0 0v-31', P.ink, 2.4),
  );

export const bunting = (): Art =>
  [-1, 1].map((side) => [
    line(`M${side * 60} 0q${side * 60} 26 ${side * 130} 0`, P.paper, 1.2),
    [6, 11, 13, 12, 9].map((y, place) =>
      edged(`M${side * (78 + place * 20) - 6} ${y + 1}h12l-6 12z`, bright(place), bright(place), 1),
    ),
  ]);
