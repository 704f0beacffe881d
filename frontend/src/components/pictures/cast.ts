import { box, disc, line, moved, oval, ring, shape, turned, type Art } from '../diagrams/scene/art/pen';
import { circles, FULL_BEARD, SKINS } from '../tutors/portraits/drawing';
import { headOf, type Mood } from '../tutors/portraits/face';
import { P } from './stage';

const CROP = 'M38 51C33 28 46 17 61 17S87 28 82 51Q78 44 76 35Q60 41 45 34Q41 42 38 51Z';
const PARTING = 'M37 53C34 28 47 19 60 19S86 28 83 53Q71 44 67 32Q57 44 37 53Z';
const HAIRLINE = 'M37 50C35 28 47 19 60 19S85 28 83 50Q76 33 60 33T37 50Z';
const LONG = 'M33 48C31 24 45 16 60 16S89 24 87 48l4 42H29Z';
const SCARF = 'M32 52C30 26 44 15 60 15S90 26 88 52c0 18 4 30-4 40Q60 110 36 92C28 82 32 70 32 52Z';
const CURLS = circles('60,36,26 38,32,12 82,32,12 33,48,10 87,48,10 49,18,12 71,18,12');
const BLACK = '#2A1F2D';
const SILVER = '#ECEAF2';

const GLASSES: Art = [
  ring(50.5, 52, 7.5, P.ink, 1.6),
  ring(69.5, 52, 7.5, P.ink, 1.6),
  line('M58 51h4', P.ink),
];

interface Looks {
  skin: keyof typeof SKINS;
  hair: string;
  front: string;
  behind?: string;
  /** Over the shoulders, under the face. */
  wrap?: string;
  beard?: boolean;
  glasses?: boolean;
}

/** They have the tutors' face, and nobody is mistaken for a tutor. */
const CAST = {
  curls: { skin: 'brown', hair: BLACK, front: HAIRLINE, behind: CURLS },
  crop: { skin: 'deep', hair: BLACK, front: HAIRLINE },
  fringe: { skin: 'light', hair: BLACK, front: CROP },
  auburn: { skin: 'fair', hair: '#B5532A', front: PARTING, behind: LONG },
  long: { skin: 'tan', hair: BLACK, front: PARTING, behind: LONG },
  bun: { skin: 'olive', hair: '#53301F', front: PARTING, behind: circles('60,20,10') },
  scarf: { skin: 'olive', hair: P.plum, front: HAIRLINE, wrap: SCARF },
  beard: { skin: 'tan', hair: '#3D2A22', front: CROP, beard: true },
  sandy: { skin: 'rosy', hair: '#C48A3F', front: CROP, glasses: true },
  silver: {
    skin: 'rosy',
    hair: SILVER,
    front: PARTING,
    behind: circles('60,42,27 37,60,8 83,60,8'),
    glasses: true,
  },
  grey: { skin: 'brown', hair: SILVER, front: HAIRLINE, beard: true, glasses: true },
  bunches: { skin: 'tan', hair: BLACK, front: HAIRLINE, behind: circles('34,26,12 86,26,12') },
} satisfies Record<string, Looks>;

interface Pose {
  y?: number;
  scale?: number;
  mood?: Mood;
  /** Clothes and hats, on the portraits' canvas. */
  wears?: Art;
  /** A raised hand, on the left (-1) or the right (1). At the usual size it is 40 to that side, at y = 66. */
  hand?: -1 | 1;
  lean?: number;
}

/** Someone from the waist up. */
export function person(who: keyof typeof CAST, x: number, top: string, pose: Pose = {}): Art {
  const { y = 13, scale = 0.66, mood = 'calm', wears = [], hand, lean = 0 } = pose;
  const { hair, front, behind, wrap, beard, glasses, ...looks }: Looks = CAST[who];
  const skin = SKINS[looks.skin];
  const underFeatures = beard ? [{ d: FULL_BEARD, fill: hair }] : [];
  const arm = (side: number): Art => ({
    transform: `translate(60 0) scale(${side} 1)`,
    art:
      side === hand
        ? [line('M24 98L46 120L58 92', top, 17), oval(61, 80, 8, 9, skin.base)]
        : [top, P.shade].map((colour) => line('M24 97q11 8 13 76', colour, 17)),
  });
  const figure = [
    behind ? shape(behind, hair) : [],
    [-1, 1].map(arm),
    shape('M30 190L28 104q0-17 21-21h22q21 4 21 21l-2 86z', top),
    shape('M51 70h18v14c0 11-18 11-18 0z', skin.shade),
    wrap ? shape(wrap, hair) : [],
    headOf({ skin, brows: '#3D2A22', clothes: [], underFeatures, overFeatures: [], prop: [] }, mood),
    shape(front, hair),
    glasses ? GLASSES : [],
    wears,
  ];
  return moved(x - 60 * scale, y, scale, turned(lean, 60, 150, figure));
}

/** Someone in the foreground, seen from behind. */
export function listener(who: keyof typeof CAST, x: number, top: string): Art {
  const { skin, hair } = CAST[who];
  return [
    box(x - 21, 108, 42, 30, top, 12),
    shape(circles(`${x - 11},97,3 ${x + 11},97,3 ${x},105,6`), SKINS[skin].shade),
    oval(x, 93, 11.5, 13, hair),
  ];
}

export const apron = (colour: string): Art => [
  line('M46 104V86M74 104V86', colour, 4),
  shape('M43 101h34l3 26l9 6v57H31v-57l9-6z', colour),
];
export const lapels = (shirt: string): Art => [
  shape('M49 84q11 14 22 0L60 122z', shirt),
  line('M47 85l-5 14l18 27l18-27l-5-14', P.shade, 2.5),
];
export const hardHat = (colour: string): Art => [
  shape('M35 37a25 27 0 0 1 50 0z', colour),
  box(55, 8, 10, 22, P.shine, 4),
  line('M32 39h56', P.shade, 5),
  line('M31 36h58', colour, 6),
];
export const HI_VIS: Art = [
  shape('M32 190V94l15-10l13 26l13-26l15 10v96z', P.lime),
  line('M42 92v40M78 92v40M35 134h50', P.white, 6),
];
export const LANYARD: Art = [line('M49 87l11 26l11-26', P.yellow, 2.5), box(53, 111, 14, 17, P.white)];
export const HEADSET: Art = [
  line('M36 52C32 8 88 8 84 52M36 58q0 14 14 14', P.ink, 3.5),
  line('M35 50v8M85 50v8', P.red, 9),
  disc(50, 72, 3, P.ink),
];
