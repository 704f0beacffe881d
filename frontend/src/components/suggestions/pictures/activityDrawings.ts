import type { ActivityId } from '@stepwell/domain/suggestions/activities';
import {
  AMBER,
  box,
  dot,
  gear,
  GOLD,
  GREEN,
  INK,
  PALE,
  PINK,
  ROSE,
  sparkle,
  TEAL,
  WHITE,
  type Shape,
} from './shapes';
import { BARK, FLOOR, heart, leaf, LEAF, NIGHT, person, SKIN, SKY, tick, WOOD } from './figures';

const parcel = (x: number, y: number, width: number, height: number): Shape[] => [
  [WOOD, box(x, y, width, height, 3)],
  [GOLD, box(x + width / 2 - 5, y, 10, height * 0.45, 0)],
  [WHITE, box(x + 5, y + height - 12, 14, 7, 1)],
];

/** One scene for each card, on a canvas of 200 by 140, painted in order. Each line is one thing in it. */
// prettier-ignore
export const ACTIVITY_DRAWINGS: Record<ActivityId, Shape[]> = {
  tools: [
    ...person(2, TEAL, 48, 50, 104), [TEAL, 'M62 76l16 8 12-14', 10],
    [WOOD, 'M88 76l14-36', 5], [PALE, 'M92 30l26 10-4 11-26-10z'], [SKIN.medium, dot(91, 68, 5.5)],
    [GOLD, 'M124 104V68l22-20 22 20v36z'], [ROSE, 'M118 70l28-26 28 26', 8], [INK, dot(146, 76, 8) + dot(146, 93, 2.5)],
    [BARK, box(30, 110, 9, 20) + box(161, 110, 9, 20)], [WOOD, box(18, 102, 164, 11, 3)], [WHITE, sparkle(130, 26, 6)], FLOOR,
  ],
  care: [
    ...person(1, TEAL, 152, 48), [WHITE, 'M160 76v10M155 81h10', 3],
    [WHITE, box(28, 56, 48, 40, 12)], ...person(3, PINK, 54, 64, 104, 12),
    [SKY, 'M28 96q30-10 56-5t42 4v19H28z'], [WHITE, 'M24 62v66M128 94v34M24 114h104', 6],
    [TEAL, 'M138 74l-12 6-12-4', 9], [GOLD, box(96, 63, 14, 16, 4)], [SKIN.dark, dot(112, 75, 5)], [ROSE, heart(100, 32, 14)], FLOOR,
  ],
  draw: [
    [WOOD, 'M110 14L80 128M118 14l30 114', 6], [WHITE, box(68, 22, 92, 72, 5)], [SKY, box(74, 28, 80, 60, 3)],
    [GOLD, dot(135, 45, 9)], [LEAF, 'M74 88l26-42 26 42z'], [GREEN, 'M108 88l22-28 24 28z'], [BARK, box(62, 92, 104, 7, 3)],
    [GOLD, 'M46 78c-38 0-38 46-4 46 14 0 6-12 16-13 22-2 16-33-12-33z'], [ROSE, dot(32, 96, 5)], [INK, dot(46, 88, 5)], [LEAF, dot(59, 97, 5)], [WHITE, dot(36, 111, 5)],
    [PINK, 'M184 108l-22-36', 5], [AMBER, 'M165 71q-4-13-14-15-1 13 8 19z'], [WHITE, sparkle(40, 44, 8)], FLOOR,
  ],
  money: [
    [WHITE, box(62, 14, 72, 96, 6)], [PALE, 'M74 28h30M74 38h48', 4], [GREEN, box(90, 66, 9, 20) + box(103, 58, 9, 28) + box(116, 48, 9, 38)],
    [NIGHT, box(26, 54, 56, 74, 8)], [TEAL, box(33, 62, 42, 16, 3)],
    [PALE, [0, 1, 2, 3, 4, 5, 6, 7].map((key) => box(33 + (key % 3) * 15, 85 + Math.floor(key / 3) * 13, 12, 10, 3)).join('')], [ROSE, box(63, 111, 12, 10, 3)],
    [AMBER, box(110, 119, 32, 8, 4) + box(146, 119, 32, 8, 4) + box(146, 101, 32, 8, 4)], [GOLD, box(112, 110, 32, 8, 4) + box(148, 110, 32, 8, 4) + box(144, 92, 32, 8, 4) + dot(160, 68, 19)],
    [BARK, 'M166 60q-9-6-9 5 0 8-3 12h13M153 68h9', 3], FLOOR,
  ],
  faults: [
    [WHITE, box(34, 26, 86, 102, 9)], [PALE, 'M44 39h26', 5], [ROSE, dot(107, 39, 5)], [PALE, dot(77, 86, 33)], [NIGHT, dot(77, 86, 27)],
    ...gear(GOLD, 69, 81, 15), ...gear(TEAL, 89, 96, 10),
    [GOLD, 'M146 14l-16 26h12l-5 20 22-30h-13l7-16z'], [ROSE, 'M148 116c-24 10-8-44-32-44', 3],
    [AMBER, box(140, 72, 38, 56, 7)], [WHITE, box(146, 79, 26, 18, 3)], [INK, 'M159 94l7-10', 2.5], [INK, dot(159, 112, 8)], FLOOR,
  ],
  lead: [
    ...person(3, TEAL, 40, 84, 128, 12), ...person(0, PINK, 162, 84, 128, 12),
    [WHITE, 'M134 12v76', 4], [ROSE, 'M136 12h38l-9 12 9 12h-38z'],
    ...person(1, GOLD, 96, 50, 128, 16), [GOLD, 'M112 82l12 2 9-14', 11], [SKIN.dark, dot(134, 67, 6)],
    [INK, 'M89 72l7 22 7-22', 2], [WHITE, box(89, 93, 14, 17, 2)], [WHITE, sparkle(48, 40, 8)], FLOOR,
  ],
  animals: [
    [WOOD, 'M54 116q-24-4-22-30', 8], [WOOD, 'M50 128q0-56 34-60 32 4 30 60z'], [WHITE, 'M72 84h24q2 30-12 36-14-6-12-36z' + box(62, 118, 19, 10, 5) + box(88, 118, 19, 10, 5)],
    [ROSE, 'M66 76q18 12 36 0', 6], [GOLD, dot(84, 87, 4.5)], [WOOD, dot(84, 50, 27)], [BARK, 'M68 26q-26 2-20 40 18 0 20-40zM100 26q26 2 20 40-18 0-20-40z'],
    [WHITE, box(71, 52, 26, 22, 11)], [ROSE, box(80, 66, 8, 12, 4)], [NIGHT, dot(74, 45, 3) + dot(94, 45, 3) + box(78, 54, 12, 8, 4)],
    [AMBER, dot(143, 107, 7) + dot(154, 104, 8) + dot(165, 107, 7)], [TEAL, 'M132 108h44l6 20h-56z'], [PINK, heart(154, 56, 14)], FLOOR,
  ],
  teach: [
    [WOOD, box(72, 14, 110, 66, 6)], [NIGHT, box(77, 19, 100, 56, 3)],
    [WHITE, 'M92 56l9-24 9 24M95 49h12', 3.5], [GOLD, 'M120 56V32c16 0 16 11 2 11 16 0 16 13-2 13', 3.5], [TEAL, 'M162 35c-22-10-22 29 0 18', 3.5],
    ...person(0, GREEN, 42, 52, 128, 14), [GREEN, 'M56 80l12 2 12-14', 10], [SKIN.light, dot(82, 66, 5.5)],
    ...person(1, GOLD, 112, 98, 128, 10), ...person(2, PINK, 156, 98, 128, 10), FLOOR,
  ],
  cook: [
    ...person(1, WHITE, 52, 58, 110, 14), [WHITE, dot(40, 32, 9) + dot(52, 26, 11) + dot(64, 32, 9) + box(39, 32, 26, 18)], [ROSE, 'M43 75h18l-9 11z'], [INK, dot(52, 93, 1.8) + dot(52, 101, 1.8)],
    [WHITE, 'M66 88l12 8 12-4', 10], [NIGHT, 'M92 91l24-3', 5], [SKIN.dark, dot(92, 91, 5.5)], [NIGHT, 'M110 82h66q-2 16-16 16h-34q-14 0-16-16z'],
    [ROSE, dot(128, 68, 7) + dot(162, 50, 5)], [GREEN, leaf(138, 58, 14, -18) + leaf(130, 48, -12, -14)], [GOLD, box(148, 64, 13, 11, 3)],
    [AMBER, 'M128 110l5-10 5 7 5-8 5 8 5-7 5 10z'], [PALE, box(18, 110, 164, 22, 5)], [INK, dot(128, 121, 4) + dot(143, 121, 4) + dot(158, 121, 4)],
  ],
  stock: [
    ...parcel(24, 72, 50, 38), ...parcel(78, 78, 42, 32), ...parcel(32, 38, 38, 32),
    [WHITE, box(128, 22, 52, 70, 6)], [AMBER, box(143, 17, 22, 10, 4)], [LEAF, tick(136, 42, 3) + tick(136, 59, 3) + tick(136, 76, 3), 3], [PALE, 'M153 42h18M153 59h18M153 76h12', 4],
    [TEAL, 'M86 56h26l-8-8m8 8l-8 8', 4], [NIGHT, box(14, 112, 172, 20, 10)], [PALE, [0, 1, 2, 3, 4, 5, 6].map((roller) => dot(25 + roller * 25, 122, 5)).join('')],
  ],
  code: [
    [WHITE, box(34, 30, 124, 86, 8)], [NIGHT, box(40, 36, 112, 74, 4)], [PALE, 'M18 116h156q0 14-14 14H32q-14 0-14-14z'],
    [TEAL, 'M60 48l-9 8 9 8M80 48l9 8-9 8M73 46l-6 20', 3.5], [PINK, 'M52 78h20M62 99h16', 4.5], [GOLD, 'M80 78h36M62 89h30', 4.5], [SKY, 'M100 89h36M86 99h24', 4.5],
    [GREEN, dot(156, 34, 20)], [INK, tick(146, 35, 7), 5], [WHITE, sparkle(22, 24, 7)],
  ],
  sell: [
    [WHITE, 'M30 36v66M170 36v66', 4], ...person(2, GOLD, 72, 64, 104),
    ...[0, 1, 2, 3, 4, 5].map((stripe): Shape => [stripe % 2 ? WHITE : ROSE, `M${22 + stripe * 26} 12h26v18a13 12 0 0 1-26 0z`]),
    [GOLD, 'M86 90l14 4 12-8', 9], [WHITE, 'M124 70c0-18 20-18 20 0', 3], [TEAL, 'M116 68h36l4 34h-44z'], [SKIN.medium, dot(113, 85, 5)], [INK, heart(134, 85, 7)],
    [BARK, box(28, 108, 144, 22, 0)], [WOOD, box(20, 101, 160, 10, 3)], FLOOR,
  ],
  plants: [
    [GOLD, dot(172, 24, 13)], [GREEN, 'M112 120V78M156 120V72', 4], [GREEN, leaf(112, 102, -20, -16) + leaf(112, 88, 20, -20) + leaf(156, 106, 18, -16)],
    [PINK, dot(156, 56, 8) + dot(166, 64, 8) + dot(162, 75, 8) + dot(150, 75, 8) + dot(146, 64, 8)], [GOLD, dot(156, 67, 6)],
    [TEAL, 'M34 32c-26-8-26 28-4 28M62 54l24-10', 6], [TEAL, 'M36 22l36 10-10 42-38-10z'], [WHITE, 'M86 36l7 15', 6], [SKY, 'M100 46l5 6M97 58l3 7M110 58l3 7M92 70l1 6', 3],
    [BARK, 'M14 132q6-18 40-16 46-8 92-2 36-2 40 18z'], [GREEN, leaf(56, 116, -14, -16) + leaf(56, 116, 14, -20)],
  ],
  listen: [
    ...person(0, GOLD, 50, 82, 128, 15), ...person(1, TEAL, 150, 82, 128, 15),
    [WHITE, box(28, 12, 76, 38, 14) + 'M62 48h16l-14 12z'], [INK, 'M42 34c6-22 18 10 8 4s14-24 16-8-12 6 4-4 12 14 20 4', 2.5],
    [PINK, box(118, 20, 48, 32, 13) + 'M132 50h14l-2 10z'], [INK, heart(142, 36, 9)],
    [WOOD, box(80, 112, 40, 6, 3) + box(97, 116, 6, 14)], [WHITE, box(85, 100, 12, 12, 3) + box(103, 100, 12, 12, 3)], FLOOR,
  ],
  stories: [
    [PALE, 'M70 92l-22 36M70 92l22 36M70 92v36', 4], [WHITE, dot(52, 36, 17) + dot(86, 39, 14)], [INK, dot(52, 36, 5) + dot(86, 39, 4)],
    [PALE, 'M100 68l22-11v34l-22-11z'], [NIGHT, box(34, 53, 70, 42, 8)], [TEAL, box(43, 62, 32, 22, 3)], [ROSE, dot(91, 65, 4.5)],
    [GOLD, 'M146 48V22l26-6v26', 4], [GOLD, dot(141, 48, 7) + dot(167, 42, 7)],
    [WHITE, box(132, 74, 44, 54, 4)], [PALE, 'M140 87h28M140 98h28M140 109h14', 3.5], [ROSE, 'M184 84l-20 30', 6], FLOOR,
  ],
  records: [
    [PALE, box(28, 30, 66, 98, 6)], [WHITE, box(34, 36, 54, 26, 3) + box(34, 96, 54, 26, 3)],
    [ROSE, box(34, 60, 22, 20, 3)], [GOLD, box(50, 64, 22, 16, 3)], [TEAL, box(68, 60, 22, 20, 3)], [WHITE, box(24, 72, 74, 22, 3)], [INK, 'M53 48h16M53 83h16M53 110h16', 4],
    ...[ROSE, GOLD, TEAL].flatMap((colour, place): Shape[] => [[colour, box(110 + place * 24, 72, 21, 56, 3)], [WHITE, box(114 + place * 24, 79, 13, 20)], [INK, dot(120.5 + place * 24, 115, 4)]]),
    [WHITE, 'M112 52l8-22 8 22M115 46h10M162 30h16l-16 22h16', 3.5], [GOLD, 'M136 41h17l-5-5m5 5l-5 5', 3], FLOOR,
  ],
  lab: [
    [WHITE, 'M62 40h28v30l28 46q6 12-8 12H42q-14 0-8-12l28-46z' + box(57, 35, 38, 8, 4)], [GREEN, 'M56 90h40l17 28q2 5-4 5H43q-6 0-4-5z'], [WHITE, dot(66, 108, 4) + dot(86, 102, 3) + dot(92, 114, 2.5)],
    [TEAL, dot(72, 24, 6) + dot(88, 14, 4.5) + dot(78, 72, 4)],
    [WHITE, box(134, 56, 16, 66, 8) + box(158, 56, 16, 66, 8)], [ROSE, box(137, 78, 10, 41, 5)], [AMBER, box(161, 68, 10, 51, 5)], [WOOD, 'M128 126V94h52v32z', 5], [GOLD, sparkle(150, 30, 10) + sparkle(30, 60, 7)], FLOOR,
  ],
  speak: [
    ...person(2, ROSE, 64, 40, 90, 14), [ROSE, 'M49 68l-14 2-8-14', 10], [SKIN.medium, dot(26, 53, 5.5)],
    [BARK, 'M42 86h44l-5 42H47z'], [WOOD, box(34, 80, 60, 10, 3)], [NIGHT, 'M86 80q2-14-6-20', 2.5], [NIGHT, dot(79, 59, 4)],
    [WHITE, box(104, 12, 72, 52, 16) + 'M106 38v14l-14-2z'], [GOLD, dot(140, 34, 12)], [INK, box(135, 46, 10, 8, 3)], [AMBER, 'M118 34h4M158 34h4M122 21l4 3M158 21l-4 3', 3],
    ...person(3, TEAL, 122, 98, 128, 10), ...person(1, GOLD, 162, 98, 128, 10), FLOOR,
  ],
  drive: [
    [GOLD, dot(164, 24, 12)], [PALE, box(30, 18, 44, 12, 6) + dot(50, 18, 9)], [PALE, 'M12 68h16M6 82h22M16 96h12', 4],
    [WHITE, 'M46 44h88q8 0 13 7l17 26 14 5q6 2 6 9v21H38V52q0-8 8-8z'], [TEAL, box(38, 86, 146, 9, 0)], [SKY, 'M116 52h18q4 0 6 3l15 24h-39z'], ...person(1, ROSE, 130, 65, 79, 6.5),
    [AMBER, box(176, 86, 8, 9)], [PALE, 'M108 52v28', 2], [NIGHT, dot(70, 113, 15) + dot(150, 113, 15)], [PALE, dot(70, 113, 6) + dot(150, 113, 6)], FLOOR,
  ],
  sport: [
    [PALE, 'M22 28h108', 5], [ROSE, box(26, 10, 11, 36, 4) + box(115, 10, 11, 36, 4)], [SKIN.medium, 'M60 88L48 62V30M92 88l12-26V30', 9],
    ...person(2, GOLD, 76, 62, 128, 14), [ROSE, 'M64 54h24', 4],
    [WHITE, dot(156, 92, 25) + box(150, 58, 12, 10, 3)], [TEAL, 'M156 92V73a19 19 0 0 1 17 28z'], [INK, 'M156 76v16l13 8', 3.5], [WHITE, sparkle(164, 32, 8)], FLOOR,
  ],
  style: [
    [GOLD, box(28, 10, 92, 112, 44)], [SKY, box(34, 16, 80, 100, 38)], ...person(0, PINK, 74, 62, 128, 21), [ROSE, dot(94, 44, 6) + dot(101, 51, 5)],
    [WHITE, 'M146 62l24-44M166 62l-24-44', 4.5], [TEAL, dot(142, 69, 8) + dot(170, 69, 8), 4],
    [GOLD, 'M136 100h44', 7], [GOLD, 'M136 100v14M145 100v14M154 100v14M163 100v14M172 100v14M180 100v14', 3], [WHITE, sparkle(18, 30, 7)], FLOOR,
  ],
  safety: [
    ...person(1, AMBER, 58, 54, 128, 15), [WHITE, 'M47 76v52M69 76v52M38 108h40', 4], [WHITE, 'M41 47a17 19 0 0 1 34 0z' + box(37, 44, 42, 6, 3)],
    [GREEN, 'M140 10l30 11v22q0 24-30 36-30-12-30-36V21z'], [INK, tick(127, 44, 9), 6],
    [ROSE, 'M110 86h8l12 38H98z' + box(92, 122, 44, 7) + 'M160 98h6l9 26h-24z' + box(146, 122, 34, 7)], [WHITE, 'M106 100h16l3 9h-22zM157 108h12l2 7h-16z'], FLOOR,
  ],
  clues: [
    [WOOD, box(20, 14, 136, 100, 7)], [WHITE, box(30, 26, 36, 42) + box(108, 24, 36, 30)], ...person(3, INK, 48, 45, 64, 8), [GOLD, box(52, 78, 32, 28)], [PALE, 'M115 38h22M115 46h14', 3],
    [ROSE, 'M48 27l78-1-58 54z', 2], [ROSE, dot(48, 27, 4) + dot(126, 26, 4) + dot(68, 80, 4)],
    [NIGHT, 'M154 104l24 24', 11], [WHITE, dot(134, 84, 31)], [SKY, dot(134, 84, 25)], [INK, 'M120 92c-4-30 32-30 28 0M127 98c-4-30 18-30 14 0M134 84v16', 2.5],
  ],
  events: [
    [WHITE, 'M14 14q86 26 172 0', 2], [GOLD, 'M28 18l20 5-14 16zM112 27l20-2-8 19z'], [TEAL, 'M56 24l20 2-12 17zM140 24l20-4-6 20z'], [PINK, 'M84 27h20l-10 18z'],
    ...person(0, TEAL, 50, 72, 128, 13), [TEAL, 'M36 98l-12-4-4-14', 9], [SKIN.light, dot(19, 77, 5)],
    [WHITE, 'M172 72q-6 18 0 36', 1.5], [ROSE, dot(172, 58, 14)],
    [PINK, box(100, 86, 48, 22, 4) + box(109, 70, 30, 18, 4)], [WHITE, 'M103 90q5 8 10 0 5 8 11 0 5 8 11 0 5 8 10 0M124 62v8', 3], [GOLD, dot(124, 56, 3.5)], [WHITE, box(84, 107, 98, 22, 3)], FLOOR,
  ],
};
