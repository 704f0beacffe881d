import { padlock } from '../../diagrams/scene/art/parts';
import { box, disc, edged, line, oval, ring, shape, times, type Art } from '../../diagrams/scene/art/pen';
import { heart } from '../../suggestions/pictures/figures';
import { sparkle } from '../../suggestions/pictures/shapes';
import { circles, SKINS } from '../../tutors/portraits/drawing';
import { HEADSET, LANYARD, lapels, listener, person } from '../cast';
import {
  barChart,
  books,
  bunting,
  calculator,
  cog,
  coins,
  laptopLid,
  monitor,
  mug,
  openBook,
  pendant,
  plant,
  shelf,
  windowAt,
} from '../props';
import { badge, bubble, sign, writing } from '../signs';
import {
  aside,
  CORAL,
  desk,
  LILAC,
  MINT,
  NIGHT,
  P,
  panel,
  room,
  SAGE,
  SKY,
  stood,
  SUN,
  thing,
  type Scene,
} from '../stage';

const server = (x: number): Art => [
  panel(x - 21, 16, 42, 88, P.ink),
  times(4, (row) => [
    box(x - 17, 21 + row * 18, 34, 14, P.slate),
    line(`M${x - 11} ${28 + row * 18}h.1m6 0h.1`, row === 1 ? P.yellow : '#5EEAD4', 4),
    line(`M${x + 3} ${28 + row * 18}h9`, P.silver),
  ]),
];

/** Courses on getting work and doing it well, by slug. */
export const WORK_COURSES = {
  bookkeeping: () => [
    room(SAGE),
    aside(
      shelf(-116, 46, books(-116, 46, 7)),
      shape('M98 16h34v52l-6-4l-5 4l-6-4l-6 4l-5-4l-6 4z', P.paper),
      writing(104, 28, 22, 5),
      disc(115, 17, 3, P.red),
    ),
    desk(),
    openBook(
      P.navy,
      line('M-19-56v44M29-58v46', P.pink, 1.2),
      writing(-41, -48, 17, 4),
      writing(7, -48, 17, 4),
      writing(-15, -48, 7, 4, P.green),
      writing(33, -48, 8, 4, P.red),
      line('M-41-18h33M7-18h34', P.ink, 1.6),
    ),
    badge('£', -16, 27, 16, P.yellow, P.darkWood),
    badge('tick', 20, 28, 12, P.green),
    aside(calculator(-88, 0.5), coins(80, 3), coins(102, 5), mug(-136), plant(146, 105, 0.7)),
  ],
  'customer-service': () => [
    room(LILAC),
    aside(
      pendant(-84, P.yellow),
      panel(84, 26, 66, 26),
      shape([98, 117, 136].map((x) => sparkle(x, 39, 9)).join(''), P.gold),
    ),
    person('sandy', -22, P.teal, { wears: [HEADSET, box(68, 106, 15, 8, P.white)] }),
    bubble(34, 30, 40, -1),
    line('M28 25v.1M40 25v.1M25 32q9 9 18 0', P.green, 3.4),
    desk(),
    stood(
      34,
      106,
      1,
      17,
      line('M0-20v-4M-4-25h8M-17-2h34', P.ink, 3.4),
      shape('M-16-4a16 17 0 0 1 32 0z', P.yellow),
      line('M-9-9q1-5 6-7', P.white),
    ),
    aside(
      laptopLid(-104),
      plant(-148),
      stood(106, 106, 1, 14, line('M-6-26c0-13 12-13 12 0', P.ink), edged('M-12-26h24l2 25h-28z', P.red)),
    ),
  ],
  'data-protection': () => [
    room(NIGHT),
    aside(
      line('M60 40h30l12-14h40M66 60h56l10-10h24M-60 30h-24l-10-12h-30', NIGHT.light),
      shape(circles('142,26,4 156,50,4 -124,18,4'), P.teal),
      thing('cabinet', -122, 100, 72),
    ),
    desk(),
    box(-48, 38, 96, 63, P.mist, 5),
    box(-44, 42, 88, 54, P.ink, 3),
    line('M-53 104H53', P.silver, 6),
    edged('M0 14q14 10 29 10v26Q29 76 0 89Q-29 76-29 50V24q15 0 29-10z', P.teal, P.paper),
    shape('M0 16q14 9 28 9v25Q28 75 0 87z', P.shade),
    padlock(0, 49, 1.4, P.yellow),
    aside(thing('papers-private', 104, 108, 52), mug(-76), plant(148, 105, 0.7)),
  ],
  'digital-skills': () => [
    room(SUN),
    aside(
      panel(-138, 26, 46, 32),
      line('M-135 30l20 15l20-15', P.red, 2.4),
      line('M94 38q22-20 44 0M102 47q14-12 28 0M116 56v.1', P.paper, 5),
    ),
    person('silver', -27, P.teal, { wears: lapels(P.paper) }),
    desk(),
    panel(9, 24, 46, 82, P.white, P.ink),
    [P.red, P.blue, P.green, P.orange, P.indigo, P.teal].map((colour, place) =>
      box(16 + (place % 2) * 17, 34 + Math.floor(place / 2) * 19, 15, 15, colour, 4),
    ),
    [
      shape(heart(23.5, 42, 4), P.white),
      sign('tick', 23.5, 60.5, 8),
      sign('+', 40.5, 79.5, 8),
      shape('M38 56l7 4.5l-7 4.5z', P.white),
      ring(40.5, 41.5, 3.5, P.white, 1.5),
      sign('A', 23.5, 79.5, 7),
    ],
    line('M26 97h12', P.steel),
    aside(laptopLid(112), mug(-80), plant(-140, 105, 0.8)),
  ],
  equality: () => [
    room(SUN),
    aside(
      bunting(),
      person('grey', -124, P.green, { y: 44, scale: 0.54 }),
      person('fringe', 124, P.orange, { y: 44, scale: 0.54 }),
      person('auburn', -78, P.blue, { y: 42, scale: 0.56, mood: 'pleased' }),
      person('silver', 78, P.navy, { y: 44, scale: 0.56 }),
    ),
    person('scarf', -27, P.teal, { y: 38, scale: 0.6 }),
    person('crop', 27, P.red, { y: 38, scale: 0.6 }),
    badge('=', 0, 26, 17, P.indigo),
  ],
  'getting-the-job': () => [
    room(MINT),
    aside(windowAt(-116, SKY), thing('clock', 130, 46, 30)),
    person('fringe', -27, P.navy, {
      hand: 1,
      wears: [lapels(P.white), edged('M60 96l3 16l-3 7l-3-7z', P.red)],
    }),
    panel(10, 18, 44, 58),
    [sign('C', 25, 33, 14, P.navy), sign('V', 39, 33, 14, P.navy)],
    writing(19, 49, 26, 3),
    oval(12, 67, 5, 6, SKINS.light.base),
    badge('tick', 46, 76, 11, P.green),
    desk(),
    aside(listener('bun', 92, P.plum), plant(-146), mug(-80, P.paper)),
  ],
  'it-support': () => [
    room(SKY),
    aside(
      server(84),
      shelf(-116, 34, [box(-134, 25, 36, 9, P.paper, 3), line('M-128 25V12M-104 25V12', P.ink)]),
    ),
    server(34),
    person('long', -26, P.indigo, { hand: 1, wears: LANYARD }),
    desk(),
    line('M22 64h-6C0 96 34 110 50 102', P.yellow, 3),
    oval(14, 66, 5.5, 6, SKINS.tan.base),
    aside(monitor(-108, 0.95, cog(0, 0, 13, P.teal)), mug(132)),
  ],
  'team-leading': () => [
    room(CORAL),
    aside(windowAt(-118, LILAC), barChart(116)),
    panel(-8, 16, 64, 60, P.white, P.silver),
    [3, 2, 3].map((notes, column) =>
      times(notes, (row) =>
        box(column * 17, 24 + row * 15, 14, 12, [P.yellow, P.pink, P.leaf][column] ?? P.yellow, 1),
      ),
    ),
    times(3, (row) => sign('tick', 41, 30 + row * 15, 8)),
    person('curls', -30, P.indigo, { hand: 1, wears: lapels(P.paper) }),
    listener('sandy', 34, P.teal),
    aside(listener('fringe', -88, P.yellow), listener('silver', 88, P.navy), plant(146, 122, 1.1)),
  ],
} satisfies Record<string, Scene>;
