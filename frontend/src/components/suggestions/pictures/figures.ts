import { box, dot, INK, PALE, type Shape } from './shapes';

export const WOOD = '#D9A066';
export const BARK = '#A16A3A';
export const NIGHT = '#1E1B4B';
export const SKY = '#7DD3FC';
export const LEAF = '#10B981';
export const SKIN = { light: '#F8D5B8', medium: '#E0AC7E', dark: '#A8693F' };

const LOOKS = [
  { skin: SKIN.light, hair: '#B45309', long: true },
  { skin: SKIN.dark, hair: NIGHT, long: false },
  { skin: SKIN.medium, hair: NIGHT, long: true },
  { skin: SKIN.light, hair: '#E5E7EB', long: false },
] as const;

export const FLOOR: Shape = [PALE, box(14, 128, 172, 5, 2.5)];

/** Someone from the waist up. Their head is centred on x and y, and their body ends at `base`. */
export function person(
  look: 0 | 1 | 2 | 3,
  clothes: string,
  x: number,
  y: number,
  base = 128,
  r = 13,
): Shape[] {
  const { skin, hair, long } = LOOKS[look];
  const [half, shoulder] = [r * 1.45, y + r * 1.2];
  const behind: Shape[] = long ? [[hair, box(x - r * 1.2, y - r * 1.15, r * 2.4, r * 2.6, r * 1.05)]] : [];
  return [
    ...behind,
    [
      clothes,
      `M${x - half} ${base}V${shoulder + r}q0 ${-r} ${r} ${-r}H${x + half - r}q${r} 0 ${r} ${r}V${base}z`,
    ],
    [skin, dot(x, y, r) + box(x - r * 0.3, y, r * 0.6, r * 1.5, r * 0.3)],
    [
      hair,
      `M${x - r * 1.04} ${y}a${r * 1.04} ${r * 1.15} 0 0 1 ${r * 2.08} 0q${-r * 0.3} ${-r * 0.2} ${-r * 0.55} ${-r * 0.6}q${-r * 0.6} ${r * 0.45} ${-r * 1.53} ${r * 0.6}z`,
    ],
    [INK, dot(x - r * 0.36, y + r * 0.12, r * 0.1) + dot(x + r * 0.36, y + r * 0.12, r * 0.1)],
    [INK, `M${x - r * 0.25} ${y + r * 0.48}q${r * 0.25} ${r * 0.2} ${r * 0.5} 0`, r * 0.1],
  ];
}

export const heart = (x: number, y: number, r: number) =>
  `M${x} ${y + r}C${x - r * 1.9} ${y - r * 0.2} ${x - r * 0.7} ${y - r * 1.5} ${x} ${y - r * 0.45}C${x + r * 0.7} ${y - r * 1.5} ${x + r * 1.9} ${y - r * 0.2} ${x} ${y + r}z`;

/** From its stalk at x and y, to its tip. */
export const leaf = (x: number, y: number, dx: number, dy: number) =>
  `M${x} ${y}q0 ${dy} ${dx} ${dy}q0 ${-dy} ${-dx} ${-dy}z`;

export const tick = (x: number, y: number, size: number) =>
  `M${x} ${y}l${size} ${size}l${size * 2} ${-size * 2.2}`;
