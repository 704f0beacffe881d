import { box, circles, GOLD, line, oval, shape, SHOULDERS, SKINS, WHITE, type Drawing } from './drawing';

const HAIR = '#1C1416';

/** Short twists, a track top and a stopwatch. */
export const coach: Drawing = {
  skin: SKINS.deep,
  brows: HAIR,
  clothes: [
    shape('#E23D45', SHOULDERS),
    line(WHITE, 2.2, 'M45 87C30 91 21 98 18 112M46 92C33 96 26 102 23 116M75 87C90 91 99 98 102 112'),
  ],
  collar: [
    shape('#B32430', 'M50 77L44 85L60 101L76 85L70 77L60 91Z'),
    line(WHITE, 1.6, 'M60 93V124'),
    shape(WHITE, box(58.2, 98, 3.6, 6, 1.5)),
  ],
  underFeatures: [
    shape(
      HAIR,
      'M39 54H41C42 67 50 74 56 74.5Q60 72.5 64 74.5C70 74 78 67 79 54H81C81 70 72 81 60 81S39 70 39 54Z',
      0.8,
    ),
  ],
  overFeatures: [
    shape(HAIR, 'M38.5 52V36H44L41.5 52ZM81.5 52V36H76L78.5 52Z', 0.7),
    shape(HAIR, 'M38 42C36 26 44 19 60 19S84 26 82 42L77 40L75 34H45L43 40Z'),
    shape(HAIR, circles('42,26,4.5 47,21,4.8 54,18.5,4.8 61,17.5,4.8 68,18.5,4.8 74,21.5,4.8 78.5,27,4.2')),
    line('#46343A', 1.3, 'M47 27q1-3 4-3M57 23q2-2 5-1M68 25q3 0 4 3'),
  ],
  prop: [
    shape('#27304F', box(-2, -19, 4, 6, 1)),
    shape(GOLD, box(-5, -21, 10, 4, 2)),
    line(GOLD, 4, 'M10.5-11.5l2-2'),
    shape('#3C4A7A', oval(0, 1, 15.5)),
    shape(WHITE, oval(0, 1, 12)),
    shape('#7EE09B', 'M0 1V-9A10 10 0 0 1 8.7 6Z'),
    line('#E23D45', 2, 'M0 1L7.5 5.3'),
    shape('#27304F', oval(0, 1, 2)),
  ],
};
