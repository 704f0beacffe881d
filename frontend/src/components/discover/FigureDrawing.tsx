import type { Figure } from '@stepwell/domain/adaptation/puzzle';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** Each is about 20 units wide, round the origin. */
const OUTLINES: Record<Figure['shape'], string> = {
  circle: 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0 -18 0Z',
  square: 'M-8 -8H8V8H-8Z',
  triangle: 'M0 -8.5L9 8H-9Z',
  arrow: 'M0 -10L8.5 0H3.5V10H-3.5V0H-8.5Z',
};
const TURNS = { up: 0, right: 90, down: 180, left: 270 };
/** Laid out like the spots on a dice, by how many there are. */
const PLACES: Record<number, string[]> = {
  1: ['0 0'],
  2: ['-13 0', '13 0'],
  3: ['0 -12', '-13 12', '13 12'],
  4: ['-13 -13', '13 -13', '-13 13', '13 13'],
};

export function FigureDrawing({ figure: { shape, count, hollow, pointing = 'up' } }: { figure: Figure }) {
  const { ink } = useTheme().colours.hues.purple;
  return (
    <Svg aria-hidden viewBox="-32 -32 64 64" width="100%" height="100%">
      {PLACES[count]?.map((place) => (
        <Path
          key={place}
          d={OUTLINES[shape]}
          transform={`translate(${place}) rotate(${TURNS[pointing]}) scale(${count === 1 ? 1.7 : 1})`}
          fill={hollow ? 'none' : ink}
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
