import { box, circles, GOLD, line, oval, shape, SHOULDERS, SKINS, WHITE, type Drawing } from './drawing';

const HAIR = '#5E2F1C';

/** A wide hat, a long plait and binoculars. */
export const explorer: Drawing = {
  skin: SKINS.olive,
  brows: HAIR,
  lips: '#B04444',
  behindHead: [
    shape('#B79A5B', oval(60, 37, 39, 10)),
    shape(HAIR, 'M35 38H85C88 56 84 70 74 74H42C33 68 32 54 35 38Z'),
  ],
  clothes: [
    shape('#4F7141', SHOULDERS),
    line('#3A5730', 1.4, 'M60 98V124'),
    line('#7B4A26', 6, 'M33 91Q35 106 33 122M87 91Q85 106 87 122'),
  ],
  collar: [
    shape('#12A5A0', 'M48 81Q60 91 72 81L74 87Q68 96 60 96T46 87Z'),
    shape('#0C8480', 'M60 94L52 106L59 104L60 99L62 105L68 106Z' + oval(60, 95, 3)),
  ],
  overFeatures: [
    shape(SKINS.olive.line, circles('45,58,.6 48,59.5,.6 50.5,57.5,.6 75,58,.6 72,59.5,.6 69.5,57.5,.6')),
    shape(HAIR, 'M37 54V32H83V54H81C80 46 76 41 70 37C60 42 48 39 43 43Q40 47 39 54Z'),
    shape(HAIR, circles('39,70,6 41,78,5.8 40,86,5.4 42,93,4.8') + 'M42 96L37 107Q43 109 47 105Z'),
    line('#8A4B2D', 1.2, 'M36 73l6 3M45 80l-7 4M37 89l6 2'),
    line(GOLD, 2.4, 'M39.5 98h5'),
    shape('#EBD59F', 'M39 32C39 18 47 11 60 11S81 18 81 32Z'),
    shape('#7B4A26', 'M40 25Q60 20 80 25L81 32H39Z'),
    shape('#F5E4B8', 'M21 37C30 24 90 24 99 37C84 32 36 32 21 37Z'),
  ],
  prop: [
    shape('#27304F', box(-6, -7, 12, 9, 2) + box(-13, -16, 8, 6, 2) + box(5, -16, 8, 6, 2)),
    shape('#46558A', 'M-14-12H-4L-1 6H-19ZM14-12H4L1 6H19Z'),
    shape(GOLD, circles('-10,6,9.4 10,6,9.4')),
    shape('#6CC8F5', circles('-10,6,6.6 10,6,6.6')),
    line(WHITE, 1.6, 'M-13.5 5q.5-2.5 3-3M6.5 5q.5-2.5 3-3'),
  ],
};
