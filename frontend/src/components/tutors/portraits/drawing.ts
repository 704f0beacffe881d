/** One path, on a canvas of 120 by 120. The face runs from 39 to 81 across, and from 24 to 78 down. */
export interface Mark {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

interface Skin {
  base: string;
  shade: string;
  /** The nose and the line of the mouth. */
  line: string;
}

/** The layers that make one tutor, from back to front. All twelve share a face, so they share its expressions. */
export interface Drawing {
  skin: Skin;
  brows: string;
  lips?: string;
  behindHead?: Mark[];
  clothes: Mark[];
  collar?: Mark[];
  underFeatures?: Mark[];
  overFeatures: Mark[];
  /** Drawn round its own centre, about 36 across. */
  prop: Mark[];
}

export const INK = '#22182B';
export const WHITE = '#FFFFFF';
export const GOLD = '#F9BE3B';

export const SKINS = {
  fair: { base: '#FBD9C4', shade: '#EDB89D', line: '#C4806A' },
  rosy: { base: '#F6C6A8', shade: '#E3A583', line: '#B9735A' },
  light: { base: '#F7D5AE', shade: '#E5B586', line: '#B98058' },
  olive: { base: '#E2AE7F', shade: '#C98F5F', line: '#9A5F3C' },
  tan: { base: '#C98D5E', shade: '#AD7245', line: '#7D4829' },
  brown: { base: '#A5683F', shade: '#88512E', line: '#5A2F18' },
  deep: { base: '#80502F', shade: '#653C21', line: '#3C2010' },
} satisfies Record<string, Skin>;

export const shape = (fill: string, d: string, opacity?: number): Mark => ({ d, fill, opacity });

export const line = (stroke: string, strokeWidth: number, d: string, opacity?: number): Mark => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
  opacity,
});

export const oval = (x: number, y: number, across: number, down = across) =>
  `M${x - across} ${y}a${across} ${down} 0 1 1 ${2 * across} 0a${across} ${down} 0 1 1 ${-2 * across} 0Z`;

/** Several circles, each written as "x,y,radius". */
export const circles = (list: string) =>
  list
    .split(' ')
    .map((circle) => circle.split(',').map(Number))
    .map(([x = 0, y = 0, radius = 0]) => oval(x, y, radius))
    .join('');

export const box = (x: number, y: number, width: number, height: number, r: number) =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}` +
  `h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}Z`;

export const SHOULDERS = 'M14 124C14 98 26 88 49 83H71C94 88 106 98 106 124Z';
export const FULL_BEARD =
  'M38.6 50H41C41 58 44 62 48 63C52 60.5 56 61 60 62C64 61 68 60.5 72 63C76 62 79 58 79 50H81.4C84 72 74 85 60 85S36 72 38.6 50Z';

export const laughterLines = ({ line: colour }: Skin) =>
  line(colour, 0.8, 'M44.5 53l-2.2 1M75.5 53l2.2 1M48 57q3 1.2 5.5 0M72 57q-3 1.2-5.5 0', 0.5);
