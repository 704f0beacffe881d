import { box, disc, edged, line, moved, oval, shape, turned, type Art } from '../../diagrams/scene/art/pen';
import { heart } from '../../suggestions/pictures/figures';
import { sparkle } from '../../suggestions/pictures/shapes';
import { SKINS } from '../../tutors/portraits/drawing';
import { lapels, person } from '../cast';
import {
  barChart,
  bookPile,
  books,
  calculator,
  coins,
  laptopLid,
  monitor,
  mug,
  pendant,
  pieChart,
  plant,
  shelf,
  windowAt,
} from '../props';
import { badge, bubble, writing } from '../signs';
import { aside, desk, MINT, NIGHT, P, panel, room, SKY, stood, SUN, thing, type Scene } from '../stage';

const scalePan = (x: number): Art => [
  line(`M${x - 16} 70L${x} 33l16 37`, P.paper, 1.4),
  shape(`M${x - 19} 69h38a19 13 0 0 1-38 0z`, P.yellow),
];

/** Work that is mostly done at a desk. */
export const DESK_WORK = {
  digital: () => [
    room(NIGHT),
    aside(pendant(-78, P.yellow), shelf(-128, 44, books(-128, 44, 5))),
    person('bun', -29, P.yellow, { wears: line('M46 86q14 18 28 0M54 98v14M66 98v14', P.paper, 2.6) }),
    desk(),
    monitor(25, 1.02, line('M-12-9l-9 9l9 9M12-9l9 9l-9 9', '#5EEAD4', 4), line('M4-11L-4 11', P.pink, 4)),
    box(-48, 101, 42, 6, P.mist),
    aside(
      monitor(
        96,
        0.95,
        writing(-20, -11, 22, 2, P.pink),
        writing(-12, 3, 30, 2, P.yellow),
        line('M8-11h12', P.sky, 2.4),
      ),
      mug(-84),
      plant(-134),
      plant(148, 105, 0.7),
    ),
  ],
  business: () => [
    room(SKY),
    aside(windowAt(-116, SKY), barChart(112)),
    person('long', -18, P.navy, { wears: lapels(P.white) }),
    thing('clock', 34, 48, 30),
    desk(),
    laptopLid(-22),
    stood(
      32,
      106,
      1,
      22,
      line('M-8-32v-7H8v7', P.ink, 3),
      box(-22, -32, 44, 32, P.darkWood, 4),
      line('M-21-19q21 7 42 0', P.wood),
      box(-4, -20, 8, 9, P.yellow),
    ),
    aside(mug(-78), plant(-146), books(104, 105, 4), plant(144, 105, 0.6)),
  ],
  marketing: () => [
    room(SUN),
    aside(
      barChart(-114),
      panel(92, 14, 46, 76, P.white, P.ink),
      box(99, 23, 32, 30, P.teal),
      shape(sparkle(115, 38, 11), P.paper),
      writing(100, 62, 30, 3),
    ),
    person('crop', -30, P.indigo, { hand: 1, mood: 'pleased', wears: lapels(P.paper) }),
    moved(
      0,
      55,
      1,
      turned(
        -16,
        0,
        0,
        line('M8 4v14', P.ink, 5),
        edged('M2-6L36-20v40L2 6z', P.white),
        box(-8, -8, 13, 16, P.red, 4),
        line('M37-21v42', P.red, 6),
        line('M46-12l7-4M47 0h8M46 12l7 4', P.navy, 3),
      ),
    ),
    oval(11, 68, 5.5, 6, SKINS.deep.base),
    desk(P.paper, P.wood),
    aside(
      bubble(146, 26, 30, -1, P.red),
      shape(heart(146, 26, 7), P.white),
      laptopLid(-104),
      mug(76, P.teal),
      plant(-150, 105, 0.7),
    ),
  ],
  finance: () => [
    room(MINT),
    aside(pieChart(-116), barChart(116)),
    desk(),
    badge('£', -10, 25, 15, P.yellow, P.darkWood),
    stood(
      -10,
      107,
      1,
      30,
      line('M-17-14v10M15-14v10', '#E06F8B', 11),
      line('M-35-36q-10-2-6-10', '#E06F8B', 3),
      oval(0, -34, 36, 28, P.pink),
      edged('M12-58l12-9l2 16z', '#E06F8B'),
      box(30, -41, 13, 17, '#E06F8B', 5),
      disc(21, -42, 2.6, P.ink),
      line('M-10-55H6', P.ink, 3),
      line('M-27-38q2-9 10-13', P.shine, 4),
    ),
    coins(44, 5),
    aside(coins(76, 3), coins(98, 6), calculator(-84, 0.45), plant(-146), mug(140, P.navy)),
  ],
  law: () => [
    room(NIGHT),
    aside([-116, 116].map((x) => [shelf(x, 36, books(x, 36, 7)), shelf(x, 70, books(x, 70, 6))])),
    desk(P.wood, P.darkWood),
    stood(0, 106, 1, 20, line('M0-84V-6', P.gold, 5), shape('M-20 0q2-10 20-12Q18-10 20 0z', P.yellow)),
    [-35, 35].map(scalePan),
    line('M-36 33q18 2 36-5q18 7 36 5', P.yellow, 4.5),
    disc(0, 19, 5.5, P.yellow),
    aside(
      bookPile(-92, 107),
      stood(
        104,
        107,
        1,
        26,
        box(-26, -13, 52, 13, P.paper, 6),
        oval(22, -6.5, 3, 4.5, P.card),
        line('M-2-12v11M-2-3l-6 8M-2-3l6 8', P.red, 3.5),
      ),
    ),
  ],
} satisfies Record<string, Scene>;
