import { box, circles, GOLD, INK, line, shape, SHOULDERS, SKINS, WHITE, type Drawing } from './drawing';

const HAIR = '#6A3FC8';

/** Violet hair, a hoodie, and a notebook and pencil. */
export const apprentice: Drawing = {
  skin: SKINS.fair,
  brows: '#4B3350',
  clothes: [shape('#2672D9', SHOULDERS), shape('#1B56AB', 'M36 88C34 76 48 74 60 74S86 76 84 88Z')],
  collar: [
    shape('#4A90EE', 'M47 79Q50 91 60 92Q70 91 73 79Q84 80 84 88Q76 100 60 100T36 88Q36 80 47 79Z'),
    line(WHITE, 1.7, 'M53 98v12M67 98v9'),
  ],
  overFeatures: [
    shape('#4B3350', 'M38 52V34H45L41 52ZM82 52V34H76L79.5 52Z'),
    shape(
      HAIR,
      'M35 44C30 32 36 24 42 22C43 15 52 11 60 14L63 9Q68 11 69 15C80 15 87 26 82 39Q77 37 74 31C70 38 62 41 54 40L56 36C50 42 42 44 35 44Z',
    ),
    line('#9B78EC', 1.7, 'M43 33Q54 31 61 22M56 31Q65 28 69 22'),
    shape(SKINS.fair.line, circles('46,58,.6 49,59.5,.6 51,57.5,.6 74,58,.6 71,59.5,.6 69,57.5,.6')),
    shape(INK, circles('37.8,58.5,1.6 82.2,58.5,1.6')),
  ],
  prop: [
    shape('#FFF8E8', box(-16, -15, 26, 32, 3)),
    shape('#E5484D', box(-16, -16, 26, 7, 3)),
    line(INK, 1.5, 'M-10-18v5M-3-18v5M4-18v5'),
    line('#8EA3C4', 1.4, 'M-11-3H4M-11 3H2M-11 9H-4'),
    shape(GOLD, 'M14-11L19.5-7.5L8 10L2.5 6.5Z'),
    shape('#F58CA8', 'M14-11l1.6-2.5q1.2-1.6 3-.5l2.2 1.4q1.6 1.2.4 2.8L19.5-7.5Z'),
    shape('#E8C98A', 'M2.5 6.5L8 10L1.5 14Z'),
    shape(INK, 'M1.9 11L4 12.5L1.5 14Z'),
  ],
};
