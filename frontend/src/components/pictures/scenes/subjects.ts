import { box, disc, edged, line, moved, shape, times } from '../../diagrams/scene/art/pen';
import { sparkle } from '../../suggestions/pictures/shapes';
import { circles, SKINS } from '../../tutors/portraits/drawing';
import { person } from '../cast';
import { bookPile, books, bunting, flag, house, plant, shelf, tower, tree, windowAt } from '../props';
import { bubble, sign } from '../signs';
import {
  across,
  aside,
  band,
  CORAL,
  hills,
  LILAC,
  MINT,
  P,
  REACH,
  room,
  SAGE,
  SKY,
  sky,
  skyline,
  stood,
  SUN,
  type Scene,
} from '../stage';

const cypress = (x: number, height: number) =>
  shape(`M${x - 5} 104q-9-${height / 2} 5-${height}q14 ${height / 2} 5 ${height}z`, P.green);

const TRAIL = '#FCEBC4';

/** The sectors that are subjects, not kinds of work. */
export const SUBJECTS = {
  history: () => [
    sky(CORAL),
    aside(
      shape('M70 100l44-52l44 52zM136 100l28-32l28 32z', SUN.wall),
      shape('M114 48l44 52h-32zM164 68l28 32h-20z', SUN.dark),
    ),
    band(98, 22, SUN.deep),
    aside(
      cypress(-76, 58),
      cypress(-148, 46),
      stood(
        -112,
        112,
        1,
        9,
        line('M-5-36c-14-2-12 10-7 12M5-36c14-2 12 10 7 12', P.darkWood, 2.4),
        shape('M-8-42H8l-3 8C20-26 14-10 5-4l3 4H-8l3-4C-14-10-20-26-5-34z', '#C9643F'),
        line('M-11-20l4-4l5 4l4-4l5 4l4-4', P.ink, 1.6),
      ),
    ),
    box(-42, 48, 84, 50, CORAL.dark, 0),
    times(5, (place) => [
      box(place * 19 - 43, 50, 10, 46, P.paper, 1),
      line(`M${place * 19 - 35} 54v40`, P.cream, 2.4),
    ]),
    edged('M-49 42L0 17l49 25z', P.paper),
    shape('M-30 39L0 24l30 15z', P.card),
    box(-47, 44, 94, 7, P.cream, 1),
    box(-49, 95, 98, 7, P.paper, 1),
    box(-55, 102, 110, 7, P.cream, 1),
  ],
  society: () => [
    sky(LILAC),
    skyline(LILAC.deep),
    band(98, 22, LILAC.dark),
    disc(0, 46, 37, P.blue),
    shape(
      'M-28 23q12-12 22-10l2 9l-9 7l2 8l-9 3l8 7l10 5l-4 14l-7 11l-6-16l-4-11l-11-10q1-10 6-17zM10 18l8-4q14 8 18 24l-8 4l2 10l-10 18l-6-4l-1-14l-9-5l2-10l10-4z',
      P.leaf,
    ),
    aside(house(-128, 106, 0.9), tree(-88, 108, 0.9), house(132, 106, 0.9, P.teal), tree(90, 108, 0.9)),
    person('grey', -36, P.teal, { y: 58, scale: 0.46 }),
    person('auburn', 36, P.navy, { y: 58, scale: 0.46 }),
    person('fringe', 0, P.yellow, { y: 62, scale: 0.48 }),
  ],
  languages: () => [
    room(MINT),
    aside(shelf(-116, 46, books(-116, 46, 7)), windowAt(118, LILAC)),
    person('sandy', -29, P.red, { y: 38, scale: 0.56, lean: 3 }),
    person('long', 29, P.yellow, { y: 38, scale: 0.56, lean: -3, mood: 'pleased' }),
    bubble(-20, 23, 34, -1),
    sign('A', -20, 23, 14, P.navy),
    bubble(20, 23, 34, 1, P.navy),
    sign('文', 20, 23, 14),
    band(111, 9, P.wood),
    aside(bookPile(-104, 111), plant(-148, 112, 0.8), books(96, 111, 3)),
  ],
  signpost: () => [
    sky(SUN),
    hills(SAGE.wall),
    shape('M-46 120C-10 104 46 104 34 92l8 1C68 108 20 110 14 120z', TRAIL),
    aside(
      house(-106, 94, 0.8),
      tree(-146, 104),
      tree(-72, 96, 0.7),
      tower(108, 92, 4, P.navy, P.yellow),
      tower(135, 92, 2, P.paper, P.steel),
      tree(84, 100, 0.7),
      tree(160, 102, 0.9),
    ),
    stood(-6, 108, 1, 8, line('M0-2v-90', P.darkWood, 6)),
    edged('M-24 21h50l10 8l-10 8h-50z', P.red),
    edged('M12 45h-50l-10 8l10 8h50z', P.teal),
    edged('M-22 69h42l10 8l-10 8h-42z', P.indigo),
    line('M-14 29h32M-32 53H2M-12 77h24', P.paper, 3.5),
  ],
} satisfies Record<string, Scene>;

/** Its middle is left clear for a tutor. */
const meadow: Scene = () => [
  sky(SKY),
  hills(SAGE.wall),
  aside(tree(-104, 106), tree(-72, 98, 0.6), tree(108, 104, 0.85), tree(-170, 102, 0.8), tree(176, 108)),
];

/** Moments on a learner's way, which belong to no subject. */
export const MOMENTS = {
  meadow,
  fair: () => [...meadow(), aside(bunting())],
  bridge: () => [
    sky(CORAL),
    disc(0, 86, 30, P.paper),
    skyline(`${CORAL.deep}77`),
    band(96, 24, SKY.deep),
    line('M-20 104h40M-10 111h26', P.shine),
    shape(`M${-REACH} 120V88H-70q22 6 30 32zM${REACH} 120V88H70q-22 6-30 32z`, '#55A568'),
    aside(
      house(-112, 94, 0.95, P.slate),
      tree(-152, 98, 0.9),
      tower(122, 92, 5, P.indigo, P.yellow),
      tower(148, 92, 3, P.paper, P.steel),
      flag(80, 90),
      tree(182, 100),
    ),
    line(
      'M-66 76Q0 44 66 76M-66 76v12M-44 67v12M-22 62v12M22 62v12M44 67v12M66 76v12M0 60v12',
      P.darkWood,
      2,
    ),
    moved(
      0,
      71,
      1,
      line('M0-24L-5-12l-7 9M0-24l8 10l1 12h4', P.navy, 6),
      box(-15, -45, 11, 19, P.yellow, 4),
      line('M1-41L0-27', P.teal, 12),
      line('M2-40l6 9l7-1', MINT.dark, 4.5),
      disc(2, -56, 8, P.ink),
      shape(circles('4.5,-54,6 17,-32,2.6'), SKINS.tan.base),
    ),
    shape('M-74 90Q0 52 74 90l-14 14H48Q0 62-48 104h-12z', CORAL.dark),
    line('M-74 90Q0 52 74 90', P.paper, 3),
  ],
  summit: () => [
    sky(SUN),
    shape(
      across(160, (x) => `M${x - 40} 110l60-58l30 26l26-18l64 50z`),
      CORAL.wall,
    ),
    shape('M-84 120L0 42l84 78z', P.indigo),
    shape('M0 42l84 78H24L8 84z', P.shade),
    shape('M-17 58L0 42l17 16l-10-2l-6 7l-7-7z', P.paper),
    line('M-30 118l52-14l-42-12l30-11l-14-10', TRAIL, 3),
    flag(0, 43),
    shape(sparkle(-32, 30, 8) + sparkle(44, 44, 6), P.white),
    shape(`M${-REACH} 120v-14q200-10 330-2q70 22 140 0q130-8 330 2v14z`, '#55A568'),
    aside(tree(-130, 112), tree(-98, 112, 0.7), tree(118, 112, 0.9)),
  ],
} satisfies Record<string, Scene>;
