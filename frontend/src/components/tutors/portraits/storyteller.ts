import {
  box,
  circles,
  GOLD,
  laughterLines,
  line,
  oval,
  shape,
  SHOULDERS,
  SKINS,
  type Drawing,
} from './drawing';

const HAIR = '#E4E2EC';
const STRANDS = '#B4B0C6';

/** A silver bun, a purple sari and an open book. */
export const storyteller: Drawing = {
  skin: SKINS.tan,
  brows: '#6F6878',
  lips: '#96303F',
  behindHead: [shape('#CFCBDD', oval(60, 17, 11, 9.5)), line(STRANDS, 1.2, 'M53 16q7-7 14 0')],
  clothes: [shape('#0F8A84', SHOULDERS)],
  collar: [
    shape('#7A2BA8', 'M50 81C26 87 14 98 14 124H84C68 112 54 100 50 81Z'),
    line(GOLD, 3, 'M49.5 83C54 101 68 113 84 125'),
    shape(GOLD, circles('39,94,1.3 29,101,1.3 43,105,1.3 35,111,1.3 53,113,1.3')),
  ],
  underFeatures: [
    laughterLines(SKINS.tan),
    line(SKINS.tan.line, 0.8, 'M52 61q-3 3-2.5 6M68 61q3 3 2.5 6', 0.5),
  ],
  overFeatures: [
    shape(HAIR, 'M37 53C32 30 45 20 60 20S88 30 83 53H81C80 42 67 40 60 31C53 40 40 42 39 53Z'),
    line(STRANDS, 1.2, 'M60 21V31M55 27C50 33 43 34 40 41M65 27C70 33 77 34 80 41'),
    shape('#C0263C', oval(60, 42.5, 1.6)),
    shape(GOLD, `${circles('38,60,1.7 82,60,1.7')}M34.5 67q3.5-9 7 0ZM78.5 67q3.5-9 7 0Z`),
  ],
  prop: [
    shape('#C0263C', box(-20, -8, 40, 24, 2.5)),
    shape('#FFF8E8', 'M0-8Q-8-14-17.5-11V11Q-8 9 0 14Z'),
    shape('#F6E7C6', 'M0-8Q8-14 17.5-11V11Q8 9 0 14Z'),
    line('#B99A66', 1.2, 'M-14-5q5-1 10 1.5M-14 0q5-1 10 1.5M-14 5q5-1 10 1.5M14 5q-5-1-10 1.5'),
    shape('#7A2BA8', 'M9-8l1.4 3.6L14-3l-3.6 1.4L9 2L7.6-1.6L4-3l3.6-1.4Z'),
  ],
};
