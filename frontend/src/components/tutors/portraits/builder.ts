import {
  box,
  circles,
  FULL_BEARD,
  GOLD,
  line,
  shape,
  SHOULDERS,
  SKINS,
  WHITE,
  type Drawing,
} from './drawing';

const HAIR = '#B9531F';

/** A red beard, a hard hat and building blocks. */
export const builder: Drawing = {
  skin: SKINS.rosy,
  brows: HAIR,
  lips: '#7A2E14',
  clothes: [
    shape('#C8402F', SHOULDERS),
    line('#9E2C20', 2.4, 'M24 99H96M18 111H102M30 93V124M90 93V124'),
    shape('#2B5C9E', 'M37 86L45 84V102H75V84L83 86V124H37Z'),
    shape(GOLD, circles('41,104,2.2 79,104,2.2')),
    line('#7FA8DE', 1.1, 'M52 108H68V116H52Z'),
  ],
  collar: [shape('#E8604C', 'M50 80L45 85L51 97L60 92ZM70 80L75 85L69 97L60 92Z')],
  underFeatures: [
    shape(HAIR, FULL_BEARD),
    line('#D9763A', 1.2, 'M47 71l1.5 4M54 78l.6 3M66 78l-.6 3M73 71l-1.5 4'),
  ],
  overFeatures: [
    shape(HAIR, 'M37.5 38H44L41 52H38.5ZM82.5 38H76L79 52H81.5Z'),
    shape(WHITE, 'M35 37C35 21 46 13 60 13S85 21 85 37Z'),
    shape('#DCE3EE', box(55, 10, 10, 22, 3)),
    line('#DCE3EE', 2, 'M46 21q-3 5-3 10M74 21q3 5 3 10'),
    shape('#C5D0E0', box(31, 34, 58, 6, 3)),
  ],
  prop: [
    shape('#2F7DE1', box(-18, 2, 17, 14, 2) + box(-16, -1, 5, 4, 1)),
    shape('#22B573', box(0, 2, 17, 14, 2) + box(10, -1, 5, 4, 1)),
    shape('#8B5CF6', box(-9, -13, 18, 14, 2) + box(-6.5, -16, 5, 4, 1) + box(1.5, -16, 5, 4, 1)),
    line(WHITE, 1.5, 'M-14.5 6h5M3.5 6h5M-5.5-9h5', 0.55),
  ],
};
