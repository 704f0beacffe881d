import type { Thing } from '@stepwell/domain/diagrams/scene/things';
import { box, C, disc, line, moved, oval, shape, type Art } from '../diagrams/scene/art/pen';
import { THING_ART } from '../diagrams/scene/art/things';

/**
 * Layers from back to front, on a stage 120 high with x = 0 in the middle. A thumbnail shows 58 to each side
 * and a phone about 160. It is a function, so that nothing is drawn until it is shown.
 */
export type Scene = () => (Art | { aside: Art })[];

/** A backdrop reaches this far to each side, which fills the widest card. */
export const REACH = 400;

/** What stands outside the middle square. A thumbnail leaves it out. */
export const aside = (...art: Art[]) => ({ aside: art });

export const P = {
  ...C,
  paper: '#FFFAF0',
  red: '#E5544B',
  orange: '#F58A3C',
  yellow: '#FBC84A',
  green: '#2A9463',
  leaf: '#62BC74',
  blue: '#3672D9',
  indigo: '#5A55D6',
  plum: '#8E4585',
};

const tone = (light: string, wall: string, deep: string, dark: string) => ({ light, wall, deep, dark });
export type Tone = ReturnType<typeof tone>;

/** Middle tones, so that a picture has a clear edge on the dark, white and cream pages. */
export const MINT = tone('#B9EADF', '#7CCFC2', '#55B5AB', '#2B8584');
export const SKY = tone('#CBE6FD', '#96C6F3', '#71A9E5', '#4272BC');
export const SUN = tone('#FEE7B0', '#F9CC7A', '#EDAF5C', '#BE7B3A');
export const CORAL = tone('#FED5C0', '#F7AA8F', '#E98B77', '#B45B57');
export const LILAC = tone('#D9D1FD', '#B0A3F0', '#9283DE', '#5F51AB');
export const SAGE = tone('#D8EDC1', '#A9D396', '#84BA7F', '#4C8A62');
export const NIGHT = tone('#5B57C7', '#413DA0', '#343184', '#252363');

export const band = (y: number, height: number, colour: string) =>
  shape(`M${-REACH} ${y}H${REACH}v${height}H${-REACH}z`, colour);

/** One path that repeats across the whole backdrop. */
export const across = (step: number, draw: (x: number) => string) =>
  Array.from({ length: Math.ceil((2 * REACH) / step) }, (_, place) => draw(place * step - REACH)).join('');

export const room = ({ light, wall, deep }: Tone): Art => [
  band(0, 120, wall),
  shape('M-110 0h52l-60 120h-52zM150 0h18l-60 120h-18zM290 0h52l-60 120h-52z', '#FFFFFF14'),
  disc(0, 68, 64, light),
  band(84, 36, deep),
];

/** What is on it stands at y = 105. */
export const desk = (top = '#EBC08A', edge = P.wood): Art => [band(97, 23, top), band(112, 8, edge)];
export const worktop = () => desk(P.mist, P.steel);
export const floor = ({ dark }: Tone): Art => [band(97, 23, dark), band(95, 3, P.shine)];

export const cloud = (x: number, y: number, scale = 1) =>
  moved(
    x,
    y,
    scale,
    shape('M-18 0a6 6 0 0 1 2-12a11 11 0 0 1 20-4a8 8 0 0 1 11 6a5 5 0 0 1 2 10z', '#FFFFFFCC'),
  );

export const sky = ({ light, wall }: Tone): Art => [
  band(0, 120, wall),
  oval(0, 104, 210, 84, `${light}77`),
  disc(0, 76, 66, light),
  cloud(-104, 28),
  cloud(92, 22, 0.7),
  cloud(196, 38),
];

export const skyline = (colour: string) =>
  shape(
    across(130, (x) => `M${x} 100V62h16V48h20v22h12V56l10-8l10 8v18h14V38h18v26h14v8h16v28z`),
    colour,
  );

export const hills = (far: string): Art => [
  shape(
    across(200, (x) => `M${x - 30} 100V80q50-36 100-10t101 10v20z`),
    far,
  ),
  shape(`M${-REACH} 120V92q130-22 260-6t260 0t280 4v30z`, '#7CC07A'),
  shape(`M${-REACH} 120v-14q200-12 400-3t400-3v20z`, '#55A568'),
];

export const road = (): Art => [
  band(94, 26, P.slate),
  band(92, 4, P.silver),
  line(
    across(40, (x) => `M${x} 114h18`),
    P.shine,
  ),
];

/** One of the things that lessons draw, standing on `base`. */
export const thing = (name: Thing, x: number, base: number, size: number) =>
  moved(x - size / 2, base - size * 0.98, size / 100, THING_ART[name]);

/** Something flat on a wall, with its shadow. */
export const panel = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill = P.paper,
  edge = fill,
): Art => [
  box(x + 2, y + 3, width, height, P.shade, 4),
  box(x, y, width, height, edge, 4),
  edge === fill ? [] : box(x + 3, y + 3, width - 6, height - 6, fill, 2),
];

/** Art that is drawn up from its own foot, with a shadow under it. */
export const stood = (x: number, base: number, scale: number, halfWidth: number, ...art: Art[]) =>
  moved(x, base, scale, oval(2, 0, halfWidth + 3, 3, P.shade), art);
