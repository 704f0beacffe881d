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

const HAIR = '#FAFAFC';

/** White curls, a green apron and a seedling. */
export const gardener: Drawing = {
  skin: SKINS.fair,
  brows: '#A39FAE',
  lips: '#CB5F6C',
  behindHead: [
    shape('#E3E2EC', circles('60,36,21 38,36,9 82,36,9 34,48,8 86,48,8 36,60,7.5 84,60,7.5 42,68,6 78,68,6')),
  ],
  clothes: [
    shape('#E9855C', SHOULDERS),
    shape('#25694A', 'M39 86L45 84L47 101H73L75 84L81 86L83 124H37Z'),
    shape(GOLD, circles('43,103,2 77,103,2')),
  ],
  collar: [shape('#FFF8E8', 'M50 81C42 86 48 100 60 92C72 100 78 86 70 81Q68 90 60 91Q52 90 50 81Z')],
  underFeatures: [
    laughterLines(SKINS.fair),
    line(SKINS.fair.line, 0.8, 'M52 61q-3 3-2.5 6M68 61q3 3 2.5 6', 0.5),
  ],
  overFeatures: [
    shape(HAIR, circles('38,42,6 42,32,8 51,26,9.5 63,24,10 74,29,8.5 81,39,6.5')),
    line('#CFCDDD', 1.2, 'M41 33q1-4 5-4M52 28q2-5 7-3M66 22q4 0 5 4M76 33q4 1 4 5'),
    shape('#F2679B', circles('36,29,3.6 41,32.5,3.6 39,38,3.6 33,38,3.6 31,32.5,3.6')),
    shape(GOLD, oval(36, 34, 2.6)),
  ],
  prop: [
    line('#1B8A4B', 2.4, 'M0 2V-10'),
    shape('#1FA75A', 'M0-6C-10-4-15-10-15-17C-6-18 0-14 0-6Z'),
    shape('#15803D', 'M0-9C0-18 7-23 16-22C16-13 10-8 0-9Z'),
    shape('#A8452A', 'M-11 5H11L8.5 17Q8 19 6 19H-6Q-8 19-8.5 17Z'),
    shape('#C65B38', box(-13.5, 0, 27, 7, 2)),
    line('#FFF1D6', 1.3, 'M-6 13l3-2.5l3 2.5l3-2.5l3 2.5'),
  ],
};
