import { circles, INK, line, oval, shape, WHITE, type Drawing, type Mark } from './drawing';

export type Mood = 'calm' | 'thinking' | 'pleased' | 'caring';

/** Degrees. */
export const HEAD_TILT: Record<Mood, number> = { calm: 0, thinking: -5, pleased: 4, caring: 3 };

const BROWS: Record<Mood, string> = {
  calm: 'M46.5 45.5q4-2.6 8.2-.8M73.5 45.5q-4-2.6-8.2-.8',
  thinking: 'M46.5 45.5q4-1.2 8.2 0M73.5 44q-4-3.6-8.2-1',
  pleased: 'M46.5 45q4-3.4 8.2-1.2M73.5 45q-4-3.4-8.2-1.2',
  caring: 'M46.5 46q4-.6 8.2-2.4M73.5 46q-4-.6-8.2-2.4',
};
const MOUTH = '#5B1F2A';

function eyes(mood: Mood): Mark[] {
  if (mood === 'pleased') return [line(INK, 2, 'M47.5 52.5q3.5-4.4 7 0M65.5 52.5q3.5-4.4 7 0')];
  const [aside, y] = mood === 'thinking' ? [1.2, 51] : [0, 51.8];
  return [51, 69].flatMap((x) => [
    shape(WHITE, `M${x - 4} 52.5c1-4.6 7-4.6 8 0c-2 2.6-6 2.6-8 0Z`),
    shape(INK, oval(x + aside, y, mood === 'thinking' ? 2.2 : 2.6)),
    shape(WHITE, oval(x + aside + 0.9, y - 0.8, 0.75)),
    line(INK, 1.1, `M${x - 4} 52.3c1-4.4 7-4.4 8 0`),
  ]);
}

function mouth({ skin, lips = skin.line }: Drawing, mood: Mood): Mark[] {
  if (mood === 'thinking') return [line(lips, 2.1, 'M57 68q4 .8 7.5-1.4')];
  if (mood === 'caring') return [line(lips, 2.1, 'M55.5 67q4.5 1.8 9 0')];
  if (mood === 'calm') {
    const smile = 'M53 65.4q7 1.8 14 0c-2 6.4-12 6.4-14 0Z';
    return [shape(WHITE, smile), line(lips, 1.3, smile)];
  }
  const laugh = 'M52 64.6q8 1.4 16 0c-1 11.4-15 11.4-16 0Z';
  return [
    shape(MOUTH, laugh),
    shape('#F2777F', 'M55.5 71.5q4.5-3.4 9 0q-4.5 3.2-9 0Z'),
    shape(WHITE, 'M52.5 64.8q7.5 1.4 15 0l-.9 2.6q-6.6 1.4-13.2 0Z'),
    line(lips, 1.1, laugh),
  ];
}

export function bodyOf({ skin, clothes, collar = [] }: Drawing): Mark[] {
  return [...clothes, shape(skin.shade, 'M51 70H69V84C69 95 51 95 51 84Z'), ...collar];
}

export function headOf(drawing: Drawing, mood: Mood): Mark[] {
  const { skin, brows, underFeatures = [], overFeatures } = drawing;
  return [
    shape(skin.shade, oval(38.5, 55, 4, 5) + oval(81.5, 55, 4, 5)),
    shape(skin.base, 'M39 46C39 31 48 24 60 24S81 31 81 46V54C81 69 71 79 60 79S39 69 39 54Z'),
    shape('#F0575D', circles('46,60.5,4 74,60.5,4'), mood === 'pleased' ? 0.3 : 0.18),
    ...underFeatures,
    ...eyes(mood),
    line(brows, 2, BROWS[mood]),
    line(skin.line, 1.4, 'M57 59.2q3 2.8 6 0', 0.8),
    ...mouth(drawing, mood),
    ...overFeatures,
  ];
}
