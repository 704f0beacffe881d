import type { BadgeCode } from '@stepwell/domain/achievements/badges';

/** Paths in a 48 × 48 box, drawn in this order: white lines, white shapes, gold shapes, then dark lines. */
interface Emblem {
  lines?: string;
  white?: string;
  gold?: string;
  detail?: string;
}

const dot = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const twinkle = (x: number, y: number, r: number) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`;

export const EMBLEMS: Record<BadgeCode, Emblem> = {
  firstStep: { white: 'M7 40v-9h11v-10h11V11h11v29z', gold: dot(13, 13, 5) },
  climber: { white: 'M3 39L20 9l9 16 4-6 12 20z', gold: 'M20 9l6 11-4-1-2 3-3-3-3 1z' },
  fiveHours: {
    lines: 'M12 6h24M12 42h24M15 6c0 12 7 14 7 18s-7 6-7 18M33 6c0 12-7 14-7 18s7 6 7 18',
    gold: 'M19 39l5-8 5 8zM20 14h8l-4 5z',
  },
  brightIdeas: {
    lines: 'M19 38h10M21 43h6M4 19h3M41 19h3M9 5l3 3M39 5l-3 3',
    gold: 'M19 32c0-5-6-6-6-14a11 11 0 0 1 22 0c0 8-6 9-6 14z',
  },
  goodCompany: {
    white: `${dot(10, 19, 4)}${dot(38, 19, 4)}M3 35c0-11 14-11 14 0zM31 35c0-11 14-11 14 0z`,
    gold: `${dot(24, 14, 6)}M13 39c0-19 22-19 22 0z`,
  },
  collector: { white: 'M14 9h20l9 11-19 22L5 20z', gold: 'M24 9l8 11-8 22-8-22z', detail: 'M7 20h34' },
  firstLink: { lines: 'M13 34L35 14', white: dot(13, 34, 6), gold: dot(34, 15, 8) },
  starMap: {
    lines: 'M8 33L15 13L33 16L38 36L22 31L8 33M15 13L22 31',
    white: `${dot(8, 33, 3)}${dot(15, 13, 3)}${dot(38, 36, 3)}${dot(22, 31, 3)}`,
    gold: twinkle(33, 16, 11),
  },
  palaceBuilder: {
    white: 'M7 40V21h8v6h3V17h12v10h3v-6h8v19z',
    gold: 'M17 16l7-11 7 11zM6 20l5-8 5 8zM32 20l5-8 5 8z',
    detail: 'M24 39v-7',
  },
  secondLook: { lines: 'M39 29A16 16 0 1 1 37 14', white: 'M41 7v11H30z', gold: dot(24, 24, 5) },
  newShoots: {
    lines: 'M24 41V22M14 42h20',
    white: 'M23 29C12 30 7 24 7 16c10-1 16 4 16 13z',
    gold: 'M25 23C24 12 31 6 42 7c0 11-7 17-17 16z',
  },
  evergreen: { lines: 'M24 36v7', white: 'M24 11l10 13h-5l10 12H9l10-12h-5z', gold: twinkle(24, 8, 7) },
  spark: { gold: twinkle(21, 26, 17), white: `${twinkle(37, 11, 6)}${dot(39, 36, 1.5)}` },
  flame: {
    white: 'M25 4c1 10 13 14 13 25a14 14 0 0 1-28 0c0-6 3-10 6-13 1 3 2 4 3 5 0-7 2-13 6-17z',
    gold: 'M24 25c3 4 7 6 7 11a7 7 0 0 1-14 0c0-4 4-6 7-11z',
  },
  sunshine: {
    lines: 'M24 4v5M24 39v5M4 24h5M39 24h5M10 10l3 3M35 35l3 3M10 38l3-3M35 13l3-3',
    gold: dot(24, 24, 9),
  },
  onPlan: {
    lines: 'M16 6v6M32 6v6',
    white: 'M8 11h32v29H8z',
    gold: 'M8 11h32v6H8z',
    detail: 'M17 29l5 5 9-10',
  },
  steadyMonth: { white: 'M22 7a17 17 0 1 0 18 22A15 15 0 0 1 22 7z', gold: twinkle(35, 14, 8) },
  welcomeBack: { white: 'M5 23L24 7l19 16h-5v17H10V23z', gold: 'M24 35c-13-8-5-17 0-10 5-7 13 2 0 10z' },
  onTarget: {
    lines: `${dot(23, 25, 17)}${dot(23, 25, 10)}M23 25L39 9`,
    gold: `${dot(23, 25, 3)}M36 7l4-3 1 3 3 1-3 4h-5z`,
  },
  goodJudgement: {
    lines: 'M24 8v32M15 41h18M10 14h28M10 14L5 27M10 14l5 13M38 14l-5 13M38 14l5 13',
    gold: 'M3 27h14c0 8-14 8-14 0zM31 27h14c0 8-14 8-14 0z',
  },
  showcase: { lines: 'M6 9h36v30H6z', white: 'M7 38l11-15 8 10 5-5 10 10z', gold: dot(32, 18, 3.5) },
  maker: { white: 'M7 38l18-19 4 4-18 19z', gold: 'M17 10l7-4c8 1 12 6 19 16l-7 7z' },
  triedAgain: { lines: 'M5 16c7 2 11 12 13 23 2-12 6-19 11-22M8 43h22', gold: dot(36, 12, 6) },
  finisher: {
    lines: 'M14 12H7c0 8 4 11 9 11M34 12h7c0 8-4 11-9 11M24 29v8',
    white: 'M15 38h18v4H15z',
    gold: 'M14 7h20v12c0 14-20 14-20 0z',
  },
};
