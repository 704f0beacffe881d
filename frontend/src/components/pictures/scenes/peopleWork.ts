import { cross } from '../../diagrams/scene/art/parts';
import { box, disc, edged, line, shape, turned, type Art } from '../../diagrams/scene/art/pen';
import { heart } from '../../suggestions/pictures/figures';
import { circles, SKINS } from '../../tutors/portraits/drawing';
import { LANYARD, listener, person } from '../cast';
import { books, cone, house, plant, shelf, tree, wheel, windowAt } from '../props';
import { sign, writing } from '../signs';
import {
  aside,
  floor,
  hills,
  MINT,
  P,
  panel,
  road,
  room,
  SAGE,
  SKY,
  sky,
  skyline,
  stood,
  SUN,
  thing,
  type Scene,
} from '../stage';

const STETHOSCOPE: Art = [
  line('M49 85l11 15l11-15', P.white, 3),
  line('M45 86c-8 26 8 30 6 12M75 86q6 14 0 26', P.ink, 2.6),
  disc(74, 115, 5.5, P.mist),
];

/** Work that looks after people. */
export const PEOPLE_WORK = {
  health: () => [
    room(MINT),
    floor(MINT),
    aside(
      windowAt(-116, SKY),
      plant(-76, 110, 0.9),
      panel(106, 18, 28, 28, P.green),
      cross(120, 32, 9),
      line('M80 110V74M158 110V62M80 97h78', P.mist, 4),
      box(82, 83, 74, 12, P.white, 4),
      box(132, 74, 22, 11, P.white, 5),
      box(82, 79, 48, 17, P.blue, 5),
    ),
    line('M33 60v52M23 113h20', P.mist, 4),
    panel(10, 26, 46, 38, P.ink, P.white),
    line('M16 47h8l4-11l6 19l4-12l3 4h9', '#5EEAD4', 2.6),
    person('crop', -22, P.blue, { wears: STETHOSCOPE }),
  ],
  care: () => [
    sky(SUN),
    hills(SAGE.wall),
    aside(house(-92, 98, 1.1), tree(-142, 104), house(128, 96, 0.9, P.navy), tree(78, 100, 1.1)),
    person('scarf', 0, P.teal, { y: 4 }),
    line('M-20 84l-7-16', P.card, 8),
    shape(circles('17,77,7 24,74,6'), P.leaf),
    disc(-10, 80, 6, P.orange),
    box(-29, 81, 58, 36, P.card, 3),
    box(-29, 81, 58, 5, P.shade, 1),
    shape(heart(0, 101, 11), P.red),
    line('M-29 100v6M29 100v6', SKINS.olive.base, 9),
  ],
  protection: () => [
    sky(SKY),
    skyline(SKY.deep),
    road(),
    aside(
      stood(
        -114,
        108,
        1,
        36,
        edged('M-35-8v-11l13-3l9-12h26l10 12l12 3v11z', P.white),
        shape('M-17-22l6-9h22l7 9z', P.navy),
        box(-36, -19, 72, 8, P.yellow, 1),
        shape('M-27-19h11v8h-11zM-5-19H6v8H-5zM17-19h11v8H17z', P.blue),
        line('M-4-38h8', P.blue, 4),
        wheel(-21, -6, 7),
        wheel(21, -6, 7),
      ),
      cone(84, 108),
      tree(130, 93, 1.2),
    ),
    stood(
      0,
      108,
      1,
      52,
      disc(36, -58, 11, P.shine),
      box(30, -61, 12, 9, P.blue, 3),
      box(-52, -50, 72, 41, P.red, 4),
      edged('M22-52h21l8 22v19H22z', P.red),
      shape('M27-47h13l6 16H27z', P.sky),
      [-46, -25, -4].map((x) => [box(x, -44, 18, 19, P.mist), writing(x + 4, -39, 10, 2, P.silver, 6)]),
      line('M-50-20H50', P.yellow, 4),
      turned(
        -12,
        -48,
        -54,
        line('M-48-54h72M-48-63h72M-40-54v-9M-28-54v-9M-16-54v-9M-4-54v-9M8-54v-9M19-54v-9', P.slate, 2.6),
      ),
      wheel(-29, -8, 10),
      wheel(32, -8, 10),
    ),
  ],
  education: () => [
    room(SUN),
    aside(windowAt(-118, SAGE), shelf(116, 62, books(116, 62, 6)), thing('clock', 116, 34, 26)),
    panel(-14, 18, 72, 58, '#27604F', P.wood),
    (['A', 'B', 'C'] as const).map((letter, place) => sign(letter, 7 + place * 17, 38, 14)),
    person('beard', -28, P.red, { hand: 1, wears: LANYARD }),
    listener('auburn', 32, P.navy),
    aside(
      listener('crop', -84, P.teal),
      line('M104 114l7-28', P.indigo, 9),
      disc(112, 81, 5.5, SKINS.light.base),
      listener('fringe', 88, P.indigo),
      listener('sandy', -136, P.navy),
    ),
  ],
} satisfies Record<string, Scene>;
