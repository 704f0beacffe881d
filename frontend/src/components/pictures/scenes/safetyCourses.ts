import { carton, cross } from '../../diagrams/scene/art/parts';
import { box, disc, line, oval, ring, shape, type Art } from '../../diagrams/scene/art/pen';
import { heart } from '../../suggestions/pictures/figures';
import { circles, SKINS } from '../../tutors/portraits/drawing';
import { hardHat, HI_VIS, lapels, person } from '../cast';
import {
  bookPile,
  bottles,
  bunting,
  cone,
  house,
  mug,
  pendant,
  plant,
  tree,
  wheel,
  windowAt,
} from '../props';
import { badge, sign, writing } from '../signs';
import {
  across,
  aside,
  band,
  CORAL,
  desk,
  floor,
  hills,
  LILAC,
  MINT,
  P,
  panel,
  room,
  SAGE,
  SKY,
  sky,
  skyline,
  stood,
  SUN,
  thing,
  worktop,
  type Scene,
} from '../stage';

const CHEF_HAT: Art = [
  shape(circles('42,12,12 60,5,14 78,12,12'), P.white),
  box(38, 14, 44, 21, P.white, 3),
  line('M40 28h40', P.mist),
];

const racking = (x: number): Art => [
  [carton(x - 30, 24, 28, 24), carton(x + 2, 30, 26, 18), carton(x - 28, 64, 24, 20), carton(x, 58, 30, 26)],
  line(`M${x - 36} 12v92M${x + 36} 12v92`, P.navy, 4),
  line(`M${x - 36} 50h72M${x - 36} 86h72`, P.orange, 4),
];

/** Courses on keeping people safe and well, by slug. */
export const SAFETY_COURSES = {
  'adult-care': () => [
    room(CORAL),
    aside(
      windowAt(-116, SAGE),
      pendant(84, P.teal),
      panel(112, 24, 36, 42, P.paper, P.darkWood),
      shape(heart(130, 45, 9), P.red),
    ),
    person('beard', -24, P.teal, { y: 6, lean: 4, wears: line('M49 86l11 15l11-15M70 114h11', P.white, 3) }),
    person('silver', 23, P.plum, { y: 26, scale: 0.62, lean: -4, mood: 'pleased', wears: lapels(P.paper) }),
    oval(41, 83, 6, 4.5, SKINS.tan.base),
    desk(),
    mug(-6, P.paper),
    aside(
      stood(
        -92,
        106,
        1,
        14,
        line('M-12-20c-14-2-12 14 0 13M12-9q8-2 10-13', P.blue, 3.5),
        oval(0, -13, 15, 13, P.blue),
        line('M-7-25H7M0-29v.1', P.paper, 4),
      ),
      plant(-146),
      plant(104, 105, 0.7),
    ),
  ],
  'fire-safety': () => [
    room(SUN),
    floor(SUN),
    aside(
      thing('fire-door', -112, 96, 82),
      thing('smoke-alarm', 80, 26, 22),
      thing('call-point', 88, 70, 26),
      thing('sign-assembly', 132, 60, 36),
      plant(138, 112, 0.8),
    ),
    thing('sign-exit', 26, 56, 54),
    thing('extinguisher-water', -24, 114, 94),
    thing('fire-blanket', 27, 96, 44),
  ],
  'first-aid': () => [
    room(SKY),
    aside(thing('defibrillator', -112, 62, 44), windowAt(118, SAGE)),
    person('auburn', -26, P.green, { wears: cross(74, 110, 8) }),
    shape(heart(30, 31, 16), P.red),
    line('M15 30h8l3-6l6 13l3-7h10', P.white, 2.2),
    worktop(),
    thing('first-aid-kit', 24, 112, 66),
    aside(
      box(-106, 99, 34, 7, P.paper),
      disc(-106, 94, 12, P.paper),
      ring(-106, 94, 5, P.card, 2),
      plant(-146, 105, 0.7),
      bottles(84, 106, 2),
    ),
  ],
  'food-safety': () => [
    room(MINT),
    line(
      across(20, (x) => `M${x} 84v14M${x} 91h20`),
      P.shine,
      1,
    ),
    aside(thing('fridge', -124, 100, 88), thing('sign-wash-hands', 116, 46, 32)),
    person('crop', -26, P.white, {
      y: 17,
      wears: [
        CHEF_HAT,
        line('M49 87q11 10 22 0', P.red, 5),
        shape(circles('53,106,2 67,106,2 53,117,2 67,117,2'), P.ink),
      ],
    }),
    worktop(),
    line('M32 48v28', P.slate),
    box(24, 16, 16, 38, P.white, 8),
    line('M32 25v18', P.red, 3.5),
    disc(32, 45, 5, P.red),
    thing('pan', 28, 109, 60),
    aside(thing('salad', -80, 108, 42), thing('sink', 116, 106, 56)),
  ],
  'manual-handling': () => [
    room(LILAC),
    floor(LILAC),
    aside(
      racking(-116),
      thing('boxes', 132, 112, 58),
      line('M72 54l8 4l6 50h22', P.red, 3.5),
      carton(88, 84, 22, 22),
      wheel(83, 108, 7),
    ),
    person('bun', 0, P.navy, { y: 6, wears: HI_VIS }),
    box(-30, 76, 60, 42, P.card, 3),
    box(20, 76, 10, 42, P.shade, 2),
    box(-5, 76, 10, 12, P.cream, 0),
    line('M-9 110V96m-4 4l4-4l4 4M7 110V96m-4 4l4-4l4 4', P.darkWood, 2.4),
    line('M-30 102v8M30 102v8', P.orange, 10),
  ],
  safeguarding: () => [
    sky(SKY),
    hills(SKY.deep),
    aside(
      line(
        [-150, -124, -98, -76, 78, 102, 128, 152]
          .map((x, place) => `M${x} ${34 + (place % 3) * 11}l-3 8`)
          .join(''),
        P.white,
      ),
      house(-116, 104, 0.75),
      tree(116, 108, 0.85),
    ),
    line('M2 8v92', P.ink, 2.4),
    shape('M-55 42C-48 0 52 0 57 42q-14-8-28 0q-14-8-28 0q-14-8-28 0q-14-8-28 0z', P.red),
    shape('M-27 42Q-22 14 1 10Q24 14 29 42q-14-8-28 0q-14-8-28 0z', P.yellow),
    person('grey', -26, P.indigo, { y: 38, scale: 0.56, lean: 3 }),
    person('bunches', 28, P.orange, { y: 60, scale: 0.46, lean: -4, mood: 'pleased' }),
    oval(2, 100, 5, 5.5, SKINS.brown.base),
  ],
  'site-safety': () => [
    sky(CORAL),
    skyline(CORAL.deep),
    band(98, 22, SUN.dark),
    aside(
      line('M-152 106V18M-116 106V18M-80 106V18M-152 72l36-34l36 34', P.slate, 2.6),
      line('M-158 38h84M-158 72h84', P.card, 5),
      cone(-98, 114),
      thing('hole-fenced', 116, 116, 74),
    ),
    line('M36 60v52', P.slate, 3),
    panel(16, 20, 40, 70),
    thing('sign-hard-hat', 36, 56, 34),
    thing('sign-warning', 36, 87, 32),
    person('auburn', -22, P.navy, { wears: [HI_VIS, hardHat(P.yellow)] }),
  ],
  'working-with-children': () => [
    room(SAGE),
    aside(
      bunting(),
      [P.red, P.yellow, P.teal].map((colour, place) =>
        line(
          `M${-144 + place * 6} 72a${28 - place * 6} ${28 - place * 6} 0 0 1 ${56 - place * 12} 0`,
          colour,
          5,
        ),
      ),
    ),
    person('scarf', -27, P.yellow, { y: 8, lean: 4 }),
    person('bunches', 33, P.red, { y: 42, scale: 0.48, mood: 'pleased', lean: -4 }),
    desk(),
    (
      [
        ['A', 0, 80, P.indigo],
        ['B', -10, 98, P.teal],
        ['C', 10, 98, P.orange],
      ] as const
    ).map(([letter, x, y, colour]) => [box(x - 9, y - 9, 18, 18, colour, 3), sign(letter, x, y, 10)]),
    aside(thing('toys', 112, 108, 70), bookPile(-96, 107)),
  ],
  'workplace-safety': () => [
    room(SKY),
    floor(SKY),
    aside(
      racking(120),
      thing('ladder', -134, 112, 76),
      thing('wet-floor-sign', -84, 114, 48),
      thing('sign-first-aid', -86, 46, 26),
    ),
    panel(-48, 18, 66, 92, P.paper, P.darkWood),
    box(-28, 13, 26, 11, P.steel, 4),
    [40, 62, 84].map((y) => [badge('tick', -32, y, 7, P.green), writing(-19, y - 3, 26, 2)]),
    thing('sign-warning', 28, 116, 60),
  ],
} satisfies Record<string, Scene>;
