import { circles, GOLD, line, oval, shape, SHOULDERS, SKINS, WHITE, type Drawing } from './drawing';

const HAIR = '#2A1A1F';

/** Full natural hair, a navy blazer and a compass. */
export const navigator: Drawing = {
  skin: SKINS.brown,
  brows: HAIR,
  lips: '#8E2B3A',
  behindHead: [
    shape(
      HAIR,
      circles('60,38,27 60,19,12 46,21,11 74,21,11 36,31,11 84,31,11 33,44,10 87,44,10 37,55,8 83,55,8'),
    ),
  ],
  clothes: [
    shape('#1E3A78', SHOULDERS),
    shape(WHITE, 'M48 83H72L66 124H54Z'),
    line('#3B74D6', 2.4, 'M50 99H70M52 106H68M53 113H67'),
  ],
  collar: [
    shape('#2F54A3', 'M49 81L38 88L42 96L38 99L56 124ZM71 81L82 88L78 96L82 99L64 124Z'),
    shape(GOLD, oval(33, 102, 2.2)),
  ],
  overFeatures: [
    shape(HAIR, 'M37 50C33 28 46 20 60 20S87 28 83 50H81C79 40 72 34 60 34S41 40 39 50Z'),
    line(GOLD, 4.4, 'M37 49C37 22 83 22 83 49'),
    line('#4A3038', 1.4, 'M41 19q3-4 7-3M57 13q4-2 7 0M75 17q4 0 6 4M29 35q0-4 3-6M89 30q3 3 2 7'),
    line(GOLD, 1.6, circles('37.5,64,4.5 82.5,64,4.5')),
  ],
  prop: [
    line('#D9921A', 2.4, oval(0, -17, 3.2)),
    shape(GOLD, oval(0, 0, 16)),
    shape('#FFFBF0', oval(0, 0, 12.4)),
    line('#94A3B8', 1.3, 'M0-10.5v2M0 10.5v-2M-10.5 0h2M10.5 0h-2'),
    shape('#E5484D', 'M7-8L2.8 2.5L-2.8-2.5Z'),
    shape('#1E3A78', 'M-7 8L2.8 2.5L-2.8-2.5Z'),
    shape(WHITE, oval(0, 0, 1.3)),
  ],
};
