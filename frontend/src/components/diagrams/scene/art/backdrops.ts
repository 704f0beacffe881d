import type { Backdrop } from '@stepwell/domain/diagrams/kinds/scene';
import { box, C, disc, edged, line, moved, oval, shape, times, type Art } from './pen';

export const FLOOR_LINE = 212;

/** Fittings are pale and have no hazards, so that nobody takes one for a thing to choose. */
interface Scenery {
  room: Art;
  /** For empty slots, in turn. Each is 100 wide, and at its true height in the picture. */
  high: Art[];
  low: Art[];
  table: Art;
  /** Goes behind a wall thing where there is no wall. */
  mount?: Art;
}

const room = (wall: string, floor: string, pattern: Art = []): Art => [
  box(0, 0, 400, FLOOR_LINE, wall, 0),
  pattern,
  box(0, FLOOR_LINE, 400, 128, floor, 0),
  box(0, FLOOR_LINE - 8, 400, 8, C.shine, 0),
  box(0, FLOOR_LINE, 400, 4, '#232A4112', 0),
];
const boards = times(4, (row) =>
  line(`M0 ${236 + row * 28}h400M${60 + ((row * 130) % 290)} ${236 + row * 28}v28`, '#85532F1C', 1.5),
);
const tiles: Art = [
  times(9, (place) => line(`M${place * 50} 213L${place * 70 - 80} 340`, '#FFFFFF40', 1.5)),
  line('M0 244h400M0 286h400', '#FFFFFF40', 1.5),
];
const cloud = (x: number, y: number, scale: number) =>
  moved(x, y, scale, box(0, 10, 52, 14, C.white, 7), disc(18, 11, 10, C.white), disc(32, 9, 12, C.white));
const pane: Art = [
  box(14, 14, 72, 70, C.white, 4),
  box(19, 19, 62, 60, C.sky),
  cloud(25, 28, 0.55),
  shape('M19 79V68q16-10 32-2t30-4v17z', '#B5E0BE'),
  line('M50 18v62', C.white, 3),
  box(10, 82, 80, 5, C.white),
];
const curtained = (colour: string): Art => [
  pane,
  shape('M8 11h22q0 34-14 48l3 30H8zM92 11H70q0 34 14 48l-3 30h11z', colour),
  line('M6 11h88', '#C9A888', 3),
];
const picture = (frame: string): Art => [
  box(24, 26, 52, 42, frame, 3),
  box(28, 30, 44, 34, '#FFFAF0', 1),
  disc(61, 40, 4.5, '#F7D98B'),
  shape('M28 64l14-20l11 13l6-6l13 13z', '#AED3C2'),
];
const PASTELS = ['#F2B8B0', '#F5D894', '#A9D8C6', '#AFC4F0', '#D2BCEB'];
const pastel = (place: number) => PASTELS[place % PASTELS.length] ?? C.white;
const shelf = (y: number, colour: string, first = 0): Art => [
  times(5, (place) =>
    box(16 + place * 14, y - 19 - (place % 2) * 4, 12, 19 + (place % 2) * 4, pastel(first + place)),
  ),
  box(10, y, 80, 4, colour),
];
const shelving = (frame: string, back: string): Art => [
  box(7, 112, 86, 104, frame, 4),
  box(11, 116, 78, 94, back),
  times(3, (row) => shelf(144 + row * 32, frame, row * 2)),
];
const top = (surface: string, edge: string): Art => [
  box(0, 150, 100.5, 26, surface, 0),
  box(0, 175, 100.5, 6, edge, 0),
];
const counter = (surface: string, edge: string, front: string): Art => [
  box(0, 180, 100.5, 44, front, 0),
  box(0, 219, 100.5, 6, C.shade, 0),
  line('M50 184v32', C.shade, 1.5),
  line('M43 190v10M57 190v10', C.white, 2.5),
  top(surface, edge),
];
const desk = (surface: string, edge: string, legs: string): Art => [
  oval(50, 224, 46, 3, C.shade),
  line('M10 182v40M90 182v40', legs, 5),
  top(surface, edge),
];
const kitchenUnit = counter('#F4F6F9', '#AAB6C6', '#8FBDB8');
const cupboard: Art = [
  box(2, 8, 96, 68, '#B4D6D1', 4),
  line('M50 10v64', C.shade, 1.5),
  line('M43 54v12M57 54v12', C.white, 2.5),
];
const rack: Art = [
  times(2, (row) => [
    box(14, 118 + row * 52, 34, 34, '#DEC9A8'),
    box(52, 128 + row * 52, 34, 24, '#E7D6BA'),
    box(27, 118 + row * 52, 7, 11, C.shine, 0),
    box(6, 152 + row * 52, 88, 6, '#E9B48A', 1),
  ]),
  line('M7 104v110M93 104v110', '#9DB0D3', 5),
];
const lamp: Art = [
  shape('M36 40L14 90h72L64 40z', '#FFFFFF38'),
  line('M50 0v26', '#A9B4C4'),
  disc(50, 41, 6, '#FFF3C4'),
  shape('M31 41a19 17 0 0 1 38 0z', '#A9B4C4'),
];

export const SCENERY: Record<Backdrop, Scenery> = {
  kitchen: {
    room: [
      room('#DDEFEB', '#BAC6D3', [
        box(0, 96, 400, 116, '#EDF7F5', 0),
        times(6, (row) => line(`M0 ${96 + row * 20}h400`, '#D3E7E3', 1)),
        times(16, (place) => line(`M${place * 25} 96v116`, '#D3E7E3', 1)),
      ]),
      tiles,
    ],
    high: [cupboard, pane, cupboard, shelf(66, '#B4D6D1')],
    low: [kitchenUnit],
    table: kitchenUnit,
  },
  office: {
    room: [room('#E4E8F8', '#B7C0DA'), tiles],
    high: [pane, pane, picture('#B7C0DA'), shelf(66, C.white)],
    low: [shelving('#F8F9FD', '#D5DAEE'), []],
    table: desk('#F1DFC4', '#D4B78F', C.steel),
  },
  warehouse: {
    room: [
      room(
        '#DFE5EC',
        '#C2C7CE',
        times(20, (place) => box(place * 20, 0, 7, 212, '#D7DEE7', 0)),
      ),
      line('M0 233h400', '#F3DE8A', 4),
    ],
    high: [lamp],
    low: [rack],
    table: desk('#E4D2B4', '#BFA47A', C.slate),
  },
  home: {
    room: [
      room('#FBEBD9', '#E3C6A2', [box(0, 136, 400, 76, '#D5E2D0', 0), line('M0 136h400', C.white, 4)]),
      boards,
    ],
    high: [picture('#D9B892'), curtained('#EDB5A6'), picture('#B7CDB0'), shelf(66, '#D9B892')],
    low: [
      [line('M50 140v74M38 215h24', '#C9A888', 4), edged('M38 110h24l9 30H29z', '#F7D98B')],
      [
        line('M24 208v10M76 208v10', '#C9A888', 5),
        box(21, 146, 58, 54, '#A9BFDD', 14),
        box(11, 176, 78, 35, '#97B0D3', 10),
        box(26, 182, 48, 14, '#C0D1E8', 6),
      ],
    ],
    table: desk('#F0D7B4', '#CBA070', '#CBA070'),
  },
  nursery: {
    room: [
      room('#FFF5D6', '#BFE0CD', shape('M0 212v-52q60-34 130-4t140-6t130 4v58z', '#E4F1CD')),
      oval(200, 288, 180, 40, '#FFFFFF40'),
    ],
    high: [
      [
        line('M0 14q50 20 100 0', '#D9C79C', 1.5),
        times(4, (place) =>
          edged(`M${7 + place * 23} ${place % 3 ? 24 : 20}h17l-8 19z`, pastel(place), pastel(place), 2),
        ),
      ],
      curtained('#AFC4F0'),
      times(4, (band) =>
        line(
          `M${16 + band * 7} 72a${34 - band * 7} ${34 - band * 7} 0 0 1 ${68 - band * 14} 0`,
          pastel(band),
          6,
        ),
      ),
    ],
    low: [
      [
        box(8, 152, 84, 64, '#EED9B4', 4),
        times(4, (place) => [
          box(14 + (place % 2) * 38, 158 + Math.floor(place / 2) * 28, 34, 24, pastel(place), 4),
          box(25 + (place % 2) * 38, 163 + Math.floor(place / 2) * 28, 12, 4, C.white),
        ]),
      ],
      [],
    ],
    table: desk('#FFFDF7', '#F2B8B0', '#AFC4F0'),
  },
  shop: {
    room: [
      room(
        '#F7E8EE',
        '#D3CBD6',
        times(16, (place) => box(place * 25, -12, 25, 22, place % 2 ? C.white : '#EBA9B8', 10)),
      ),
      tiles,
    ],
    high: [shelf(72, C.white), lamp],
    low: [shelving(C.white, '#EBDDE5')],
    table: counter('#F6EBDA', '#D4B78F', '#B9A5D6'),
  },
  site: {
    room: [
      box(0, 0, 400, 212, '#CFEAFB', 0),
      cloud(14, 18, 1),
      cloud(318, 44, 0.9),
      line(
        'M232 130V14M242 130V14M150 24h170M237 4l-80 20M237 4l70 20M232 44l10 14l-10 14l10 14l-10 14l10 14M172 24v30',
        '#EBD28A',
        2.5,
      ),
      box(30, 66, 110, 70, '#BBD3E6', 0),
      times(8, (place) => box(39 + (place % 4) * 25, 75 + Math.floor(place / 4) * 25, 17, 16, '#DDEFFB', 1)),
      box(0, 124, 400, 88, '#A9C6E2', 0),
      times(8, (place) => line(`M${place * 50} 126v86`, '#98B7D6', 1.5)),
      box(0, 121, 400, 7, C.mist, 0),
      box(0, FLOOR_LINE, 400, 128, '#DECBAA', 0),
      times(14, (place) => oval(14 + ((place * 113) % 380), 226 + ((place * 47) % 108), 7, 1.6, '#CFB992')),
    ],
    high: [[]],
    low: [[]],
    table: desk('#EBD3A8', C.wood, C.darkWood),
    mount: [line('M26 84v38M74 84v38', C.steel, 4), box(7, 5, 86, 84, '#F3EBDA', 5)],
  },
};
