/** A path and its colour. With a width it is a line, and with none it is filled. */
export type Shape = [colour: string, path: string, width?: number];

export const INK = '#312E81';
export const WHITE = '#FFFFFF';
export const PALE = '#C7D2FE';
export const GOLD = '#FCD34D';
export const AMBER = '#F59E0B';
export const TEAL = '#5EEAD4';
export const PINK = '#F9A8D4';
export const ROSE = '#FB7185';
export const GREEN = '#34D399';

export const dot = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;

export function box(x: number, y: number, width: number, height: number, r = 2): string {
  const corner = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

export const sparkle = (x: number, y: number, r: number) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`;

export function gear(colour: string, x: number, y: number, r: number): Shape[] {
  const corners = Array.from({ length: 32 }, (_, place) => {
    const [reach, angle] = [place % 4 < 2 ? r : r * 0.76, (place * Math.PI) / 16];
    return `${(x + reach * Math.cos(angle)).toFixed(1)} ${(y + reach * Math.sin(angle)).toFixed(1)}`;
  });
  return [
    [colour, `M${corners.join('L')}z`],
    [INK, dot(x, y, r * 0.3)],
  ];
}
