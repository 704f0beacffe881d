import { box, circles, GOLD, line, shape, SHOULDERS, SKINS, WHITE, type Drawing } from './drawing';

const HAIR = '#1D1B2E';

/** A black bob, round glasses and a bar chart. */
export const analyst: Drawing = {
  skin: SKINS.light,
  brows: HAIR,
  lips: '#C9485B',
  behindHead: [
    shape(
      HAIR,
      'M32 46C32 26 44 17 60 17S88 26 88 46C88 56 91 66 86 74Q82 78 72 77H48Q38 78 34 74C29 66 32 56 32 46Z',
    ),
  ],
  clothes: [shape('#F8FAFC', SHOULDERS), shape('#5B4BD5', 'M47 83H73L67 124H53Z')],
  collar: [
    shape('#6F60E8', 'M50 79Q60 84 70 79V90Q60 96 50 90Z'),
    shape('#D9E1EC', 'M48 82L38 88L42 96L39 99L55 124ZM72 82L82 88L78 96L81 99L65 124Z'),
  ],
  overFeatures: [
    shape(
      HAIR,
      'M33 62C30 32 42 20 60 20S90 32 87 62L80 66C82 52 79 42 71 33C64 39 52 41 42 41C39 48 39 58 40 66Z',
    ),
    line('#45426B', 1.8, 'M42 30q7-7 17-7'),
    shape(WHITE, circles('50.5,52.5,7 69.5,52.5,7'), 0.16),
    line(
      '#B8324A',
      1.6,
      `${circles('50.5,52.5,7 69.5,52.5,7')}M57.5 51.5q2.5-1.6 5 0M43.5 51l-3.5-1M76.5 51l3.5-1`,
    ),
  ],
  prop: [
    shape('#27304F', box(-16, -17, 32, 34, 4)),
    shape(WHITE, box(-13, -14, 26, 28, 2)),
    shape('#14B8A6', box(-10, 3, 5, 8, 1)),
    shape(GOLD, box(-2.5, -2, 5, 13, 1)),
    shape('#E5484D', box(5, -9, 5, 20, 1)),
    line('#27304F', 1.3, 'M-9-3L0-10M-3.5-10H0v3.5'),
  ],
};
