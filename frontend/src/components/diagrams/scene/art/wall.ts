import { BOLT, carton, cross, FLAME, wisps } from './parts';
import { box, C, disc, edged, line, moved, oval, ring, shape, times, turned, words, type Art } from './pen';

const plate = (x: number, y: number, width: number, height: number, fill: string): Art => [
  box(x + 1, y + 3, width, height, C.shade, 7),
  box(x, y, width, height, C.white, 7),
  box(x + 3, y + 3, width - 6, height - 6, fill, 5),
];
const square = (fill: string) => plate(10, 10, 80, 80, fill);
const round = (fill: string): Art => [
  disc(51, 53, 42, C.shade),
  disc(50, 50, 42, C.white),
  disc(50, 50, 39, fill),
];
const forbidding = (...art: Art[]): Art => [
  round(C.white),
  art,
  ring(50, 50, 35, C.red, 8),
  line('M26 26l48 48', C.red, 7),
];
const triangle: Art = [
  edged('M51 16l41 71H10z', C.shade, 'none'),
  edged('M50 13l40 69H10z', C.yellow, C.ink, 6),
];
const diamond = edged('M50 9l41 41l-41 41L9 50z', C.white, C.red, 7);
const head: Art = [
  round(C.blue),
  oval(50, 51, 15, 19, C.white),
  shape('M31 80q3-8 19-8t19 8q-19 11-38 0z', C.white),
];
const walker = (colour: string): Art => [
  disc(55, 27, 6, colour),
  line('M52 38l-5 16', colour, 9),
  line('M52 37l-11 3l-5 9M53 39l7 9h8M47 54l10 8l1 13M47 55l-5 12l-10 5', colour, 5.5),
];
const alarm: Art = [
  disc(51, 53, 33, C.shade),
  disc(50, 50, 33, C.silver),
  disc(50, 50, 31, C.white),
  disc(50, 50, 11, C.silver),
  times(12, (place) => turned(place * 30, 50, 50, line('M50 27v7', C.steel, 2.5))),
  disc(50, 50, 4, C.red),
];
const outlet = (x: number): Art => [
  box(x - 2, 44, 4, 9, C.ink, 1),
  box(x - 11, 58, 8, 4, C.ink, 1),
  box(x + 3, 58, 8, 4, C.ink, 1),
  box(x - 4, 31, 8, 8, C.silver),
];
const sockets: Art = [
  box(9, 27, 84, 50, C.shade, 6),
  box(7, 23, 86, 52, C.silver, 6),
  box(9, 25, 82, 48, C.white, 5),
  outlet(30),
  outlet(70),
];
const plug = (x: number, y: number, colour: string, lead: string): Art => [
  line(`M${x} ${y + 8}${lead}`, colour, 3.5),
  edged(`M${x - 5} ${y - 9}h10l5 10v8h-20v-8z`, colour, colour, 4),
  disc(x, y + 1, 2, C.shine),
];

export const WALL = {
  'sign-exit': [
    plate(1, 20, 98, 60, C.green),
    moved(-8, 10, 0.8, walker(C.white)),
    line('M58 50h28m-11-12l12 12l-12 12', C.white, 6),
  ],
  'sign-assembly': [
    square(C.green),
    times(4, (place) => turned(place * 90, 50, 50, line('M20 20l11 11m0-9v9h-9', C.white, 3.5))),
    times(3, (place) => [
      disc(39 + place * 11, 41, 4, C.white),
      box(34.5 + place * 11, 47, 9, 17, C.white, 3),
    ]),
  ],
  'sign-first-aid': [square(C.green), cross(50, 50, 26)],
  'sign-no-smoking': forbidding(
    box(25, 51, 40, 8, C.ink, 1),
    box(67, 51, 7, 8, C.ink, 1),
    line('M70 46q3-7-4-8t-4-9', C.ink, 2.5),
  ),
  'sign-no-access': forbidding(moved(5, 5, 0.9, walker(C.ink))),
  'sign-hard-hat': [
    head,
    edged('M31 42q0-21 19-21t19 21h5v6H26v-6z', C.white, C.blue, 2.5),
    line('M45 23v12M55 23v12', C.blue),
  ],
  'sign-ears': [
    head,
    line('M29 48q0-23 21-23t21 23', C.white, 4),
    [25, 63].map((x) => [box(x - 2, 41, 16, 24, C.blue, 7), box(x, 43, 12, 20, C.white, 5)]),
  ],
  'sign-eyes': [
    head,
    box(30, 40, 40, 16, C.blue, 7),
    box(34, 43, 14, 10, C.white, 4),
    box(52, 43, 14, 10, C.white, 4),
  ],
  'sign-wash-hands': [
    round(C.blue),
    line('M70 31H54q-6 0-6 7', C.white, 7),
    line('M61 28v-6m-5 0h10M43 47l-1 5M49 47v6M55 47l1 5', C.white, 2.5),
    line('M26 68l12-2l14 5l19-8', C.white, 8),
    line('M38 64l13-3', C.white, 5),
  ],
  'sign-warning': [triangle, line('M50 38v21M50 71v.1', C.ink, 7)],
  'sign-electric': [triangle, moved(14, 20, 0.7, shape(BOLT, C.ink))],
  'sign-flammable': [
    diamond,
    moved(29, 22, 0.42, shape(FLAME, C.ink)),
    moved(42, 47, 0.16, shape(FLAME, C.white)),
    line('M39 67h22', C.ink, 3),
  ],
  'sign-toxic': [
    diamond,
    line('M36 57l28 11M64 57L36 68', C.ink, 4),
    oval(50, 41, 13, 12, C.ink),
    box(43, 48, 14, 9, C.ink),
    disc(45, 42, 3.4, C.white),
    disc(55, 42, 3.4, C.white),
    line('M48 53v3M52 53v3', C.white, 1),
  ],
  'sign-extinguisher': [
    square(C.red),
    box(30, 37, 19, 41, C.white, 6),
    line('M40 37V26l10-3M40 29q-17 0-17 24', C.white, 3.5),
    moved(51, 42, 0.36, shape(FLAME, C.white)),
  ],
  'call-point': [
    box(16, 18, 70, 70, C.shade, 7),
    box(15, 15, 70, 70, C.red, 7),
    words('FIRE', 50, 36, 15, C.white),
    box(23, 43, 54, 32, C.white, 3),
    disc(50, 59, 6, C.ink),
    line('M28 59h11m-4-4l4 4l-4 4M72 59H61m4-4l-4 4l4 4', C.ink),
  ],
  'smoke-alarm': alarm,
  'smoke-alarm-covered': [
    alarm,
    shape('M13 20q37-16 74 0q10 46-25 64l7 12H31l7-12Q3 66 13 20z', '#3FAEEEB8'),
    line('M44 82Q28 64 26 44M56 82q16-18 18-38', C.shine),
    turned(-35, 18, 22, box(3, 17, 30, 10, C.gold, 0)),
    turned(35, 82, 22, box(67, 17, 30, 10, C.gold, 0)),
  ],
  'fire-blanket': [
    line('M40 76v16M60 76v16', C.ink, 6),
    box(22, 8, 56, 70, C.red, 6),
    moved(35, 13, 0.3, shape(FLAME, C.white)),
    words('FIRE', 50, 57, 13, C.white),
    words('BLANKET', 50, 69, 10, C.white),
  ],
  'first-aid-kit': [
    line('M37 28V18h26v10', C.slate, 5),
    box(11, 29, 80, 58, C.shade, 9),
    box(10, 26, 80, 58, C.green, 9),
    box(20, 23, 9, 9, C.silver),
    box(71, 23, 9, 9, C.silver),
    cross(50, 56, 17),
  ],
  defibrillator: [
    square(C.green),
    shape('M50 65C18 45 27 20 42 23q6 1 8 7q2-6 8-7c15-3 24 22-8 42z', C.white),
    moved(27, 21, 0.46, shape(BOLT, C.green)),
    words('AED', 50, 81, 15, C.white),
  ],
  socket: [sockets, plug(70, 54, C.slate, 'v32')],
  'socket-overloaded': [
    sockets,
    oval(50, 30, 28, 13, C.shade),
    wisps(50, 20, C.slate),
    box(13, 29, 74, 48, C.cream, 6),
    plug(36, 38, C.slate, 'q-36 0-32 40'),
    plug(64, 38, C.navy, 'q36 0 32 40'),
    plug(24, 65, C.ink, 'q0 14 12 23'),
    plug(50, 65, C.orange, 'q8 12 0 24'),
    plug(76, 65, C.ink, 'q0 14-12 23'),
    line('M14 19l-6-7M23 15l-2-8M86 19l6-7M77 15l2-8', C.orange, 3),
  ],
  clock: [
    disc(51, 53, 35, C.shade),
    disc(50, 50, 35, C.navy),
    disc(50, 50, 30, C.white),
    times(12, (place) => turned(place * 30, 50, 50, line('M50 24v3', C.steel))),
    line('M38 43l12 7l17-11', C.ink, 3.5),
    disc(50, 50, 3, C.red),
  ],
};

const frame = (inside: string): Art => [box(15, -14, 70, 112, C.slate, 3), box(20, -9, 60, 107, inside, 0)];
const exit: Art = [
  frame(C.teal),
  box(20, 84, 60, 14, C.shade, 0),
  moved(26, -12, 0.48, WALL['sign-exit']),
  box(23, 44, 7, 13, C.slate),
  box(70, 44, 7, 13, C.slate),
  line('M27 50h46', C.mist, 5),
];
const keepShut: Art = [
  disc(0, 0, 14, C.white),
  disc(0, 0, 13, C.blue),
  words('FIRE', 0, -1, 7.5, C.white),
  words('DOOR', 0, 6.5, 7, C.white),
];

/** A door is taller than the square, and its slot has room for that. */
export const DOORS = {
  exit,
  'exit-blocked': [
    exit,
    carton(8, 72, 42, 34),
    carton(51, 68, 41, 38),
    carton(18, 44, 34, 28),
    carton(53, 42, 30, 26),
    carton(36, 26, 28, 18),
  ],
  'fire-door': [
    frame(C.wood),
    box(27, 2, 14, 40, C.sky),
    moved(60, 20, 1, keepShut),
    box(20, 85, 60, 13, C.silver, 0),
    line('M27 54h11', C.ink, 4),
  ],
  'fire-door-wedged': [
    frame(C.ink),
    shape('M20 98V76h60v22z', C.slate),
    shape('M80-9L42-3v109l38-8z', C.wood),
    shape('M42-3l-4-1v109l4 1z', C.darkWood),
    shape('M80 86l-38 6v14l38-8z', C.silver),
    moved(62, 22, 0.95, keepShut),
    line('M47 57l9-1', C.ink, 4),
    edged('M16 109V95l34 14z', C.yellow, C.darkWood, 1.5),
  ],
};
