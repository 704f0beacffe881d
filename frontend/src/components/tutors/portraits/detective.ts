import { GOLD, laughterLines, line, oval, shape, SHOULDERS, SKINS, WHITE, type Drawing } from './drawing';

const HAIR = '#77737F';

/** A felt hat, a grey moustache and a magnifying glass. */
export const detective: Drawing = {
  skin: SKINS.rosy,
  brows: HAIR,
  clothes: [
    shape('#9A6E38', 'M46 75H74V86H46Z'),
    shape('#C08F4F', SHOULDERS),
    shape(WHITE, 'M47 83H73L60 116Z'),
  ],
  collar: [
    shape(WHITE, 'M50 80L60 89L70 80L72 96H48Z'),
    shape('#9F2239', 'M56.5 89H63.5L62 94L65 108L60 116L55 108L58 94Z'),
    shape('#DDB071', 'M46 75L34 86L42 94L37 99L60 120L49 90ZM74 75L86 86L78 94L83 99L60 120L71 90Z'),
  ],
  underFeatures: [laughterLines(SKINS.rosy)],
  overFeatures: [
    shape(HAIR, 'M37 36H45Q41 44 42 56H39Q36 48 37 36ZM83 36H75Q79 44 78 56H81Q84 48 83 36Z'),
    shape(HAIR, 'M60 62C55 59 52 65 47 62.5C48 68 57 67.5 60 64.5C63 67.5 72 68 73 62.5C68 65 65 59 60 62Z'),
    shape('#54402F', 'M39 34L43 16Q45 10 52 12Q60 15 68 12Q75 10 77 16L81 34Z'),
    shape('#9F2239', 'M40.7 26Q60 29 79.3 26L81 34H39Z'),
    shape('#3F2F22', 'M26 32Q28 29 38 31Q60 35 82 31Q92 29 94 32C90 42 30 42 26 32Z'),
  ],
  prop: [
    line('#7A4524', 6, 'M8 8L16 17'),
    shape('#DDF1FD', oval(-3, -4, 13)),
    line(GOLD, 4, oval(-3, -4, 13)),
    line('#E5484D', 2.8, 'M-7-8l8 8M1-8l-8 8'),
    line(WHITE, 1.8, 'M-11.5-6q1-5 6-6.5'),
  ],
};
