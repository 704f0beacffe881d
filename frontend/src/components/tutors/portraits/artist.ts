import { line, oval, shape, SHOULDERS, SKINS, type Drawing } from './drawing';

const SCARF = '#0E7F8C';
const FOLDS = '#35A9B3';
const SCARF_EDGE = 'M32 48C32 26 44 16 60 16S88 26 88 48C88 70 78 86 60 86S32 70 32 48Z';

/** A teal hijab, a paint-spotted top and a palette. */
export const artist: Drawing = {
  skin: SKINS.olive,
  brows: '#33201C',
  lips: '#B23A52',
  clothes: [
    shape('#F7C548', SHOULDERS),
    shape('#E5484D', oval(29, 104, 2.2)),
    shape('#2F7DE1', oval(36, 111, 1.6)),
  ],
  collar: [
    shape('#0B6975', 'M39 72H81L85 87C78 102 62 110 52 108C42 104 35 96 34 87Z'),
    line(FOLDS, 1.4, 'M40 88Q56 102 79 86M46 99Q58 104 70 98'),
  ],
  overFeatures: [
    // The opening runs the other way round, which leaves a hole for the face.
    shape(SCARF, `${SCARF_EDGE}M60 28C48 31 40 40 40 54C40 68 50 78 60 78S80 68 80 54C80 40 72 31 60 28Z`),
    shape('#FBE3D2', 'M44 39.5Q50 30 60 27.5Q70 30 76 39.5Q60 32 44 39.5Z'),
    line(FOLDS, 1.4, 'M37 42Q42 26 58 22M84 56Q81 76 64 82'),
  ],
  prop: [
    shape('#FFF1D6', 'M-18 2C-18-9-9-15 1-15S19-8 18-1C17 5 9 2 8 7S9 16-1 16S-18 11-18 2Z'),
    shape('#E5484D', oval(-10, -3, 3.6)),
    shape('#2F7DE1', oval(-2, -9, 3.6)),
    shape('#22B573', oval(8, -7, 3.6)),
    shape('#8B5CF6', oval(-9, 7, 3.6)),
    line('#8A4B2D', 3, 'M18 16L5 6'),
    shape('#F97316', 'M7 4.5C5 0 0 1-2 0C-2 5 1 9 4.5 8.5Z'),
  ],
};
