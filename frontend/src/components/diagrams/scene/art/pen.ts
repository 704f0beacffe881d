/**
 * A thing is drawn in a square of 100, and stands on y = 98. Pictures keep their own colours in every theme,
 * because the colour of a sign, a board or an extinguisher is often the lesson.
 */
export type Art =
  | { d: string; fill?: string; stroke?: string; strokeWidth?: number }
  | { text: string; x: number; y: number; size: number; fill: string }
  | { transform: string; art: Art }
  | Art[];

export const C = {
  ink: '#232A41',
  slate: '#475569',
  steel: '#8C9BB1',
  silver: '#C3CDDB',
  mist: '#E6EBF2',
  white: '#FFFFFF',
  red: '#E0343C',
  darkRed: '#A81F29',
  orange: '#F97316',
  yellow: '#FACC15',
  gold: '#DDA10B',
  cream: '#F6E7BC',
  green: '#12914A',
  leaf: '#4CBF62',
  lime: '#CDEB2E',
  teal: '#14A89A',
  blue: '#1D5FD6',
  navy: '#2B3F77',
  water: '#3FAEEE',
  sky: '#BDE5FB',
  indigo: '#6366F1',
  purple: '#9558D6',
  pink: '#F58FA5',
  wood: '#C58852',
  darkWood: '#85532F',
  card: '#E2AE6C',
  shade: '#232A4124',
  shine: '#FFFFFF66',
  backing: '#D3DBEC',
};

export const shape = (d: string, fill: string): Art => ({ d, fill });
export const line = (d: string, stroke: string, strokeWidth = 2): Art => ({ d, stroke, strokeWidth });
/** A shape with an edge, which also rounds its corners. */
export const edged = (d: string, fill: string, stroke = fill, strokeWidth = 3): Art => ({
  d,
  fill,
  stroke,
  strokeWidth,
});

export function box(x: number, y: number, width: number, height: number, fill: string, round = 2): Art {
  const corner = (across: number, down: number) =>
    `a${round} ${round} 0 0 1 ${across * round} ${down * round}`;
  const [w, h] = [width - 2 * round, height - 2 * round];
  return shape(
    `M${x + round} ${y}h${w}${corner(1, 1)}v${h}${corner(-1, 1)}h${-w}${corner(-1, -1)}v${-h}${corner(1, -1)}z`,
    fill,
  );
}

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  shape(
    `M${x - across} ${y}a${across} ${down} 0 1 0 ${2 * across} 0a${across} ${down} 0 1 0 ${-2 * across} 0z`,
    fill,
  );
export const disc = (x: number, y: number, radius: number, fill: string) => oval(x, y, radius, radius, fill);
export const ring = (x: number, y: number, radius: number, stroke: string, strokeWidth: number): Art => ({
  ...disc(x, y, radius, 'none'),
  stroke,
  strokeWidth,
});

export const words = (text: string, x: number, y: number, size: number, fill: string): Art => ({
  text,
  x,
  y,
  size,
  fill,
});
export const moved = (x: number, y: number, scale: number, ...art: Art[]): Art => ({
  transform: `translate(${x} ${y}) scale(${scale})`,
  art,
});
export const turned = (degrees: number, x: number, y: number, ...art: Art[]): Art => ({
  transform: `rotate(${degrees} ${x} ${y})`,
  art,
});
export const times = (count: number, draw: (place: number) => Art): Art =>
  Array.from({ length: count }, (_, place) => draw(place));

export const shadow = (across: number, x = 50) => oval(x, 97, across, 3.5, C.shade);
