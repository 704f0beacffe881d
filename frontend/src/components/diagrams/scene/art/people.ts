import { carton } from './parts';
import { box, C, disc, edged, line, moved, oval, shadow, shape, turned, type Art } from './pen';

interface Person {
  skin: string;
  hair: string;
  top: string;
  legs: string;
}

const BUILDER: Person = { skin: '#C98A5E', hair: C.ink, top: C.slate, legs: C.navy };
const COOK: Person = { skin: '#F2C19D', hair: '#9A4A1F', top: C.white, legs: C.slate };
const CARER: Person = { skin: '#96603D', hair: C.ink, top: C.teal, legs: C.navy };
const CLERK: Person = { skin: '#E3AA7E', hair: '#4A2E1B', top: C.indigo, legs: C.ink };
const CASUALTY: Person = { skin: '#F2C19D', hair: C.darkWood, top: C.orange, legs: C.slate };
const ELDER: Person = { skin: '#E9B794', hair: C.white, top: C.purple, legs: C.slate };

const SMILE = line('M47 23q3 2.5 6 0', C.ink, 1.1);
const face = ({ skin, hair }: Person, mouth: Art, eyes = line('M46.5 19v.1M53.5 19v.1', C.ink, 2)): Art => [
  disc(50, 16, 10.5, hair),
  box(47, 25, 6, 8, skin, 3),
  oval(50, 19, 9, 9.5, skin),
  shape('M40 17q1-11 11-10q9 0 9 10q-5-2-7-6q-5 5-13 6z', hair),
  eyes,
  mouth,
];
const hanging = ({ top, skin }: Person, hands = skin): Art => [
  line('M39 36l-5 12l-1 10M61 36l5 12l1 10', top, 7),
  disc(33, 62, 3.8, hands),
  disc(67, 62, 3.8, hands),
];

/** Seen from the front. */
const standing = (person: Person, clothes: Art = [], arms = hanging(person), mouth = SMILE): Art => [
  shadow(20),
  line('M44.5 62L44 90M55.5 62L56 90', person.legs, 10),
  line('M39 95h7M54 95h7', C.ink, 6),
  shape('M38 65V37q0-7 8-7h8q8 0 8 7v28z', person.top),
  clothes,
  face(person, mouth),
  arms,
];

/** Seen from the side, facing right until it is turned. */
const profile = ({ skin, hair }: Person, x: number, y: number, turn = 0, awake = true) =>
  moved(
    x,
    y,
    1,
    turned(
      turn,
      0,
      0,
      disc(0, 0, 9, skin),
      disc(9, 1.5, 1.9, skin),
      shape('M8-5C4-14-11-11-10 1q1 5 4 6q0-6 4-7q1-5 10-5z', hair),
      awake ? disc(4.8, -0.6, 1, C.ink) : line('M3.5-1h3', C.ink, 1),
    ),
  );

const hardHat: Art = [shape('M39 14a11 12 0 0 1 22 0z', C.yellow), line('M37 14h26M50 3v6', C.gold, 3)];
const vest: Art = [
  shape('M38 64V35l6-5l6 11l6-11l6 5v29z', C.lime),
  line('M43 34v18M57 34v18M39.5 53h21M39.5 59h21', C.white, 2.5),
];
const apron = (colour: string): Art => [
  line('M45 39l1-8M55 39l-1-8', colour),
  edged('M44 39h12l1 10l4 3v24H39V52l4-3z', colour, colour, 2),
];
const lying: Art = [
  shadow(47),
  line('M54 89h36', CASUALTY.legs, 11),
  line('M94 91v-9', C.ink, 6),
  line('M29 87h22', CASUALTY.top, 17),
  profile(CASUALTY, 12, 87, -95, false),
  line('M29 91l22 2', '#D65A0B', 6),
  disc(56, 93, 3.5, CASUALTY.skin),
];

export const PEOPLE = {
  worker: [standing(BUILDER, vest), hardHat],
  'worker-no-hat': standing(BUILDER, vest),
  'worker-no-vest': [standing(BUILDER), hardHat],
  cook: [
    standing(COOK, apron(C.navy)),
    edged('M42 12V7c-7-5 0-12 4-8c2-5 7-5 9 0c5-4 10 4 3 8v5z', C.white, C.steel, 1),
  ],
  'cook-untidy': [
    standing(COOK, [
      apron(C.silver),
      oval(47, 58, 5, 4, C.darkRed),
      oval(55, 68, 4, 5, C.darkWood),
      disc(52, 46, 2.5, C.darkWood),
      disc(43, 70, 2, C.darkRed),
    ]),
    line('M41 14q-4 12-1 20t-2 11M59 14q4 12 1 20t2 11', COOK.hair, 5),
  ],
  carer: [
    disc(50, 5, 5, CARER.hair),
    standing(CARER, apron(C.white), [
      hanging({ ...CARER, top: CARER.skin }, C.water),
      line('M39 36l-3 7M61 36l3 7', CARER.top, 8),
      line('M33 57v4M67 57v4', C.water, 7.5),
    ]),
  ],
  visitor: standing(CLERK, [
    line('M45 31l5 15l5-15', C.yellow),
    box(44, 45, 12, 15, C.white),
    disc(50, 50, 2.5, C.navy),
    line('M47 56h6', C.navy, 1.5),
  ]),
  'visitor-no-pass': standing({ ...CLERK, top: C.green }),
  child: [
    moved(19, 37, 0.62, standing({ ...CARER, top: C.yellow, legs: C.red }, apron(C.red))),
    disc(40, 37, 4.5, C.ink),
    disc(60, 37, 4.5, C.ink),
    moved(2.5, 28, 0.95, face(CARER, SMILE)),
  ],
  'older-person': [
    shadow(32),
    line('M36 62l-5 30M39 62l6 15l-2 15', ELDER.legs, 9),
    line('M30 95h7M42 95h8', C.darkRed, 5),
    line('M43 36q-7 8-6 23', ELDER.top, 18),
    disc(40, 13, 4.5, ELDER.hair),
    profile(ELDER, 49, 19, 8),
    line('M57 96l3-38h15l6 38M59 78h19', C.slate, 3),
    line('M44 37l5 14l12 4', '#7A41B8', 7),
    disc(65, 56, 3.6, ELDER.skin),
  ],
  'lift-good': [
    shadow(34),
    line('M30 72l22-2l-10 22', CARER.legs, 11),
    line('M40 95h11', C.ink, 6),
    line('M40 42L31 67', CARER.top, 18),
    profile(CARER, 46, 24),
    carton(51, 52, 30, 28),
    line('M41 43l7 19l13 14', '#0C8176', 7),
    disc(64, 79, 3.8, CARER.skin),
  ],
  'lift-bad': [
    shadow(42),
    line('M20 52l1 40', CARER.legs, 11),
    line('M19 95h11', C.ink, 6),
    line('M22 49q12-22 34-6', CARER.top, 18),
    profile(CARER, 72, 46, 55),
    carton(62, 72, 32, 25),
    line('M55 44l6 16l6 12', '#0C8176', 7),
    disc(69, 76, 3.8, CARER.skin),
  ],
  'standing-on-chair': [
    shadow(24),
    line('M50 76v13M33 92l17-4l17 4M32 74l-4-18', C.slate, 3.5),
    line('M33 95v.1M50 95v.1M67 95v.1', C.ink, 6),
    line('M34 74h31M27 60l-2-14', C.red, 7),
    line('M48 46l-3 22M52 46l4 22', CLERK.legs, 7.5),
    line('M54 26l-4 17', CLERK.top, 14),
    moved(13, 2, 0.8, profile(CLERK, 52, 12, -20)),
    line('M57 25l11-6l6-10M50 27l-11 6', CLERK.top, 5.5),
    disc(76, 6, 3, CLERK.skin),
    disc(36, 35, 3, CLERK.skin),
  ],
  choking: standing(
    CASUALTY,
    [],
    [
      line('M39 36l-8 13l14-14M61 36l8 13l-14-14', '#D65A0B', 7),
      disc(47, 31, 3.8, CASUALTY.skin),
      disc(53, 31, 3.8, CASUALTY.skin),
      line('M33 14l-5-3M32 22h-6M67 14l5-3M68 22h6', C.red),
    ],
    oval(50, 24, 2.2, 2.4, C.darkRed),
  ),
  collapsed: lying,
  cpr: [
    line('M31 66l-3 17M45 66l3 17', CARER.legs, 11),
    box(26, 39, 24, 28, CARER.top, 8),
    moved(-12, 13, 1, face(CARER, [])),
    lying,
    line('M27 45l9 29M49 45l-9 29', '#0C8176', 7),
    oval(38, 79, 6, 3, CARER.skin),
    oval(38, 76, 5, 3, CARER.skin),
    line('M64 50v18m-5-6l5 6l5-6', C.red, 3),
  ],
  'recovery-position': [
    oval(50, 80, 48, 17, C.shade),
    line('M56 70l36 1', C.ink, 10),
    line('M94 70l2 8', C.ink, 6),
    line('M31 76l-2 16H15', '#D65A0B', 6.5),
    disc(11, 92, 3.6, CASUALTY.skin),
    line('M32 69h20', CASUALTY.top, 18),
    line('M58 68l5 22l18-6', CASUALTY.legs, 11),
    line('M85 82l3 8', C.ink, 6),
    oval(16, 79, 7, 3.2, '#DDA47C'),
    turned(
      -98,
      14,
      68,
      moved(
        -36,
        49,
        1,
        face(CASUALTY, oval(50, 24.5, 1.6, 1.2, C.darkRed), line('M44.5 19h3.5M52 19h3.5', C.ink, 1)),
      ),
    ),
    line('M33 65l6 16l-15-1', '#D65A0B', 6.5),
  ],
};
