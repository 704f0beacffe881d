import {
  box,
  FULL_BEARD,
  GOLD,
  INK,
  line,
  oval,
  shape,
  SHOULDERS,
  SKINS,
  WHITE,
  type Drawing,
} from './drawing';

const HAIR = '#E6E4EA';

/** A white beard, a bow tie and a light bulb. */
export const mentor: Drawing = {
  skin: SKINS.brown,
  brows: HAIR,
  behindHead: [shape(HAIR, oval(39.5, 45, 4.5, 9) + oval(80.5, 45, 4.5, 9))],
  clothes: [
    shape('#7E2A45', SHOULDERS),
    shape('#EAF0FB', 'M46 83H74L60 114Z'),
    line('#A03E5E', 4, 'M45 85L60 115L75 85M60 115V124'),
  ],
  collar: [shape(GOLD, 'M60 92L51 87.5V97ZM60 92L69 87.5V97Z'), shape('#D9921A', oval(60, 92, 2.4))],
  underFeatures: [
    shape(HAIR, FULL_BEARD),
    shape(SKINS.brown.base, 'M51 65Q60 63 69 65C68 76 52 76 51 65Z'),
    line(SKINS.brown.line, 0.9, 'M52 37q8-2 16 0', 0.45),
    line(WHITE, 2.4, 'M47 32q4-4 10-4.5', 0.22),
  ],
  overFeatures: [
    line(
      INK,
      1.7,
      `${box(43.5, 47, 14, 10.5, 3.5)}${box(62.5, 47, 14, 10.5, 3.5)}M57.5 50.5h5M43.5 50.5l-4.5-1M76.5 50.5l4.5-1`,
    ),
  ],
  prop: [
    line('#F59E0B', 2, 'M0-24v3M-15-18l2.2 2.2M15-18l-2.2 2.2'),
    shape('#FFD84D', 'M-6 10C-6 4-13 2-13-5A13 13 0 0 1 13-5C13 2 6 4 6 10Z'),
    line('#D9821A', 1.5, 'M-2 10L-4-3L0 0L4-3L2 10'),
    line(WHITE, 1.8, 'M-9-6q.5-6 6-8'),
    shape('#C5D0E0', box(-6.5, 9, 13, 8, 2.5) + box(-3.5, 15, 7, 4.5, 2)),
    line('#8494AD', 1.1, 'M-6 13H6'),
  ],
};
