import {
  box,
  FULL_BEARD,
  laughterLines,
  line,
  oval,
  shape,
  SHOULDERS,
  SKINS,
  WHITE,
  type Drawing,
} from './drawing';

const BEARD = '#35303C';

/** An orange turban, a greying beard and a question mark. */
export const questioner: Drawing = {
  skin: SKINS.tan,
  brows: BEARD,
  lips: '#B5675A',
  clothes: [
    shape('#2C2F6B', SHOULDERS),
    shape('#EAF0FB', 'M46 83H74L60 112Z'),
    line('#474B9B', 3, 'M45 85L60 112L75 85'),
  ],
  underFeatures: [
    shape(BEARD, FULL_BEARD),
    shape(BEARD, 'M43 74H77Q73 92 60 94Q47 92 43 74Z'),
    line('#9B96A8', 1.3, 'M54 79q0 5 2 8M60 80v9M66 79q0 5-2 8'),
    laughterLines(SKINS.tan),
  ],
  overFeatures: [
    shape('#E9791A', 'M36 55C26 34 36 14 60 9C84 14 94 34 84 55H81C79 43 69 37 60 32C51 37 41 43 39 55Z'),
    shape('#FB9A32', 'M36 55C33 49 32 43 32 38C44 25 60 17 73 14Q82 19 85 25C66 26 42 37 39 55Z'),
    line('#C75F0C', 1.2, 'M34 46C46 31 62 22 79 19M66 29Q80 34 87 44M74 27Q83 30 87 35M38 26Q48 17 60 14'),
  ],
  prop: [
    shape(WHITE, box(-17, -17, 34, 30, 10)),
    shape(WHITE, 'M-10 9L-14 19L1 12Z'),
    line('#D8CCFB', 1.2, 'M-7-17H7Q17-17 17-7V3Q17 13 7 13'),
    line('#6D3FE0', 3.6, 'M-5-7C-5-13 5.5-13 5.5-7C5.5-3 0-3.5 0 1'),
    shape('#6D3FE0', oval(0, 7, 2.2)),
  ],
};
