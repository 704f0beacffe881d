import type { Guide } from '@stepwell/domain/careers/guide';

/** A path and its colour. With a width it is a line, and with none it is filled. */
type Shape = [colour: string, path: string, width?: number];

export const INK = '#312E81';
export const WHITE = '#FFFFFF';
const PALE = '#C7D2FE';
const GOLD = '#FCD34D';
const AMBER = '#F59E0B';
const TEAL = '#5EEAD4';
const PINK = '#F9A8D4';
const ROSE = '#FB7185';
const GREEN = '#34D399';

const dot = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;

function box(x: number, y: number, width: number, height: number, r = 2): string {
  const corner = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

const sparkle = (x: number, y: number, r: number) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`;

function gear(colour: string, x: number, y: number, r: number): Shape[] {
  const corners = Array.from({ length: 32 }, (_, place) => {
    const [reach, angle] = [place % 4 < 2 ? r : r * 0.76, (place * Math.PI) / 16];
    return `${(x + reach * Math.cos(angle)).toFixed(1)} ${(y + reach * Math.sin(angle)).toFixed(1)}`;
  });
  return [
    [colour, `M${corners.join('L')}z`],
    [INK, dot(x, y, r * 0.3)],
  ];
}

/** One drawing for each kind of work, on a canvas of 140 by 120. The top left corner is kept for a badge. */
export const DRAWINGS: Record<Guide['field'], Shape[]> = {
  health: [
    [PALE, box(72, 84, 16, 16) + box(58, 98, 44, 7, 3)],
    [WHITE, box(38, 30, 84, 58, 9)],
    [INK, box(44, 36, 72, 46, 5)],
    [TEAL, 'M50 61h14l6-14 9 27 7-19 4 6h20', 4],
    [ROSE, dot(118, 30, 14)],
    [WHITE, 'M118 23v14M111 30h14', 4],
  ],
  care: [
    [TEAL, 'M38 106v-12a22 22 0 0 1 44 0v12z'],
    [GOLD, dot(60, 56, 12)],
    [WHITE, 'M78 106v-9a20 20 0 0 1 40 0v9z'],
    [PINK, dot(98, 62, 11)],
    [TEAL, 'M72 84q14 12 30 6', 7],
    [ROSE, 'M84 44C58 28 72 8 84 21C96 8 110 28 84 44z'],
  ],
  protection: [
    [WHITE, 'M82 14l38 13v30q0 34-38 51q-38-17-38-51V27z'],
    [GOLD, 'M82 23l30 10v24q0 27-30 42q-30-15-30-42V33z'],
    [AMBER, 'M82 23l30 10v24q0 27-30 42z'],
    [INK, 'M68 59l10 11 19-22', 7],
  ],
  science: [
    [WHITE, 'M62 32h20v26l22 38q4 10-7 10H47q-11 0-7-10l22-38z'],
    [TEAL, 'M58 76h28l12 22q1 3-3 3H49q-4 0-3-3z'],
    [PALE, box(58, 28, 28, 7, 3) + box(110, 54, 14, 52, 7)],
    [ROSE, box(113, 76, 8, 27, 4)],
    [GOLD, dot(76, 18, 5) + dot(92, 14, 3) + dot(98, 28, 4)],
    [WHITE, dot(66, 90, 3) + dot(79, 85, 2)],
  ],
  land: [
    [GOLD, dot(112, 28, 13)],
    [WHITE, 'M80 92V50', 4],
    [GREEN, 'M80 74q-30 2-32-26q30-2 32 26z'],
    [TEAL, 'M80 58q-2-30 26-30q4 28-26 30zM80 80q6-22 32-16q-8 22-32 16z'],
    [AMBER, 'M36 106q44-36 88 0z'],
    [INK, dot(68, 99, 2) + dot(84, 96, 2) + dot(98, 101, 2)],
  ],
  engineering: [...gear(WHITE, 68, 72, 33), ...gear(GOLD, 106, 38, 22), ...gear(TEAL, 112, 90, 16)],
  manufacturing: [
    [PALE, box(100, 34, 14, 46) + dot(108, 22, 6) + dot(120, 14, 4)],
    [WHITE, 'M34 106V66l26-18v18l26-18v18h36v40z'],
    [GOLD, box(42, 76, 12, 12) + box(60, 76, 12, 12) + box(78, 76, 12, 12)],
    [INK, box(99, 80, 15, 26)],
    [ROSE, box(100, 42, 14, 6, 0)],
  ],
  transport: [
    [WHITE, box(36, 42, 58, 48, 5)],
    [GOLD, 'M97 55h17l14 18v17H97z'],
    [INK, `M103 61h9l9 12h-18z${dot(56, 92, 11)}${dot(110, 92, 11)}`],
    [PALE, dot(56, 92, 5) + dot(110, 92, 5)],
    [TEAL, 'M46 62h38M46 71h24', 5],
    [PALE, 'M16 68h12M22 78h6M34 107h96', 3],
  ],
  construction: [
    [GOLD, 'M106 106V20h12v86M106 36l12 14-12 14 12 14-12 14 12 14M56 30h74M56 30l56-18 18 18', 3],
    [WHITE, 'M68 30v16M56 56l12-10 12 10', 2],
    [TEAL, box(50, 55, 36, 8)],
    [WHITE, box(32, 96, 20, 11) + box(54, 96, 20, 11) + box(76, 96, 20, 11) + box(65, 83, 20, 11)],
    [PINK, box(43, 83, 20, 11) + box(54, 70, 20, 11)],
  ],
  digital: [
    [WHITE, box(40, 34, 80, 58, 7)],
    [INK, box(45, 39, 70, 48, 3)],
    [PALE, 'M30 94h100q0 10-10 10H40q-10 0-10-10z'],
    [TEAL, 'M67 53l-10 10 10 10M93 53l10 10-10 10', 4],
    [PINK, 'M84 50l-8 26', 4],
    [GOLD, sparkle(122, 22, 11)],
  ],
  retail: [
    [WHITE, box(42, 50, 78, 56, 3)],
    [TEAL, box(50, 70, 34, 24)],
    [INK, box(92, 70, 20, 36)],
    [ROSE, 'M46 28h70l10 24a9 9 0 0 1-18 0a9 9 0 0 1-18 0a9 9 0 0 1-18 0a9 9 0 0 1-18 0a9 9 0 0 1-18 0z'],
    [GOLD, 'M60 28h14l-2 24a9 9 0 0 1-18 0zM88 28h14l6 24a9 9 0 0 1-18 0z'],
  ],
  hospitality: [
    [GOLD, dot(80, 50, 6)],
    [WHITE, 'M40 94a40 40 0 0 1 80 0z'],
    [PALE, 'M52 84q3-15 17-20M66 36q-6-6 0-12t0-10M84 34q-6-6 0-12t0-10M102 42q-6-6 0-12t0-10', 3],
    [GOLD, box(30, 96, 100, 8, 4)],
  ],
  beauty: [
    [GOLD, dot(98, 46, 27) + box(93, 68, 10, 38, 5)],
    [PALE, dot(98, 46, 21)],
    [WHITE, 'M88 46l12-12M96 54l12-12M46 88l22-36M64 88L44 52', 4],
    [PINK, dot(43, 96, 8) + dot(67, 96, 8), 4],
    [TEAL, sparkle(124, 86, 9)],
  ],
  facilities: [
    [WHITE, 'M116 16l-8 68M46 68q22-36 44 0', 4],
    [GOLD, 'M98 82h22l6 24H92z'],
    [TEAL, 'M44 68h48l-6 38H50z'],
    [WHITE, box(40, 64, 56, 8, 4)],
    [PALE, dot(72, 32, 7) + dot(88, 22, 4) + dot(92, 40, 5)],
  ],
  leisure: [
    [AMBER, 'M60 36H46q0 26 20 26M104 36h14q0 26-20 26', 5],
    [AMBER, box(76, 70, 12, 22)],
    [GOLD, 'M58 26h48v26a24 24 0 0 1-48 0z'],
    [WHITE, box(60, 90, 44, 16, 4) + sparkle(82, 48, 13)],
    [TEAL, sparkle(122, 80, 8) + sparkle(112, 16, 6)],
  ],
  creative: [
    [GOLD, 'M82 14v12M66 80l-10 28M98 80l10 28M44 82h76', 5],
    [WHITE, box(46, 24, 72, 54, 4)],
    [TEAL, 'M52 72l20-30 20 30z'],
    [ROSE, 'M78 72l17-20 17 20z'],
    [AMBER, dot(102, 38, 7)],
  ],
  education: [
    [TEAL, box(40, 90, 84, 16, 4)],
    [PINK, box(48, 72, 72, 16, 4)],
    [WHITE, `${box(50, 95, 74, 6, 0)}${box(48, 77, 62, 6, 0)}M64 46h40v16q-20 12-40 0z`],
    [PALE, 'M84 20l42 17-42 17-42-17z'],
    [GOLD, 'M84 37l32 5v18', 3],
  ],
  business: [
    [WHITE, box(72, 16, 50, 62, 5)],
    [PALE, 'M82 28h30M90 38h22M102 48h10', 4],
    [AMBER, 'M58 58V46h26v12', 5],
    [GOLD, box(34, 56, 74, 50, 8)],
    [AMBER, 'M36 76q35 12 70 0', 3],
    [INK, box(65, 76, 12, 12, 3)],
  ],
  marketing: [
    [PALE, 'M50 76h14l6 28H56z'],
    [WHITE, 'M60 54l42-24v72L60 80z'],
    [ROSE, box(36, 53, 28, 28, 8)],
    [GOLD, box(98, 26, 9, 80, 4)],
    [TEAL, 'M116 48l10-8M118 66h12M116 84l10 8', 4],
  ],
  finance: [
    [PALE, box(40, 80, 22, 26, 4)],
    [WHITE, box(68, 64, 22, 42, 4)],
    [TEAL, box(96, 42, 22, 64, 4)],
    [GOLD, dot(72, 36, 20)],
    [INK, 'M78 28q-9-6-10 4v12M64 36h10M64 45h15', 3],
  ],
  law: [
    [WHITE, `M82 18l46 26H36z${box(42, 90, 80, 7)}${box(34, 99, 96, 7)}`],
    [PALE, [47, 67, 87, 107].map((x) => box(x, 48, 10, 39)).join('')],
    [AMBER, dot(82, 34, 5)],
  ],
};
