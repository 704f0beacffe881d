import { chunked } from '@stepwell/domain/core/lists';
import { textWidth } from '@stepwell/domain/core/wrapping';
import { tilesOf } from '@stepwell/domain/diagrams/kinds/tiles';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../kit/Layout';
import { Label, useLabelSize, type DrawingProps } from './drawing';

/** Sides, as multiples of a one's. A letter is no whole number of ones long, so that it suggests no value. */
const TILES = {
  square: { across: 2.3, up: 2.3, hue: 'purple' },
  letter: { across: 1, up: 2.3, hue: 'teal' },
  one: { across: 1, up: 1, hue: 'accent' },
  weight: { across: 1.9, up: 1.6, hue: 'accent' },
} as const;

function Heap({ tiles }: { tiles: ReturnType<typeof tilesOf> }) {
  const { hues } = useTheme().colours;
  const { size } = useLabelSize();
  return (
    <View
      style={{
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap-reverse',
        alignItems: 'flex-start',
        justifyContent: 'center',
        gap: 2,
      }}
    >
      {tiles.flatMap(({ tile, count, negative, text }) => {
        const { across, up, hue } = TILES[tile];
        const [width, height] = [Math.max(across * (size + 12), textWidth(text, size) + 6), up * (size + 12)];
        const look = negative
          ? { fill: hues.danger.tint, stroke: hues.danger.ink, strokeWidth: 1.5 }
          : { fill: hues[hue].ink };
        const drawn = Array.from({ length: count }, (_, place) => (
          <Svg key={place} width={width} height={height}>
            <Rect x={1} y={1} width={width - 2} height={height - 2} rx={5} {...look} />
            <Label x={width / 2} y={height / 2} text={text} tone={negative ? 'danger' : 'page'} />
          </Svg>
        ));
        // Two ones are about as tall as a letter, so the next row has something to stand on.
        return chunked(drawn, tile === 'one' ? 2 : 1).map((pile, place) => (
          <View key={`${tile}${place}`} style={{ gap: 2 }}>
            {pile}
          </View>
        ));
      })}
    </View>
  );
}

export function TilesDrawing({ diagram: { left, right, letter }, width: room }: DrawingProps<'tiles'>) {
  const { colours } = useTheme();
  const width = Math.min(room, 380);
  const pan = (middle: number) => `M${middle - width * 0.23} 3h${width * 0.46}M${middle} 3v16`;
  return (
    <View style={{ width, alignSelf: 'center' }}>
      <Row align="flex-end">
        <Heap tiles={tilesOf(left, letter)} />
        {right && <Heap tiles={tilesOf(right, letter)} />}
      </Row>
      {right && (
        <Svg width={width} height={56}>
          <Path
            d={`${pan(width * 0.24)}H${width * 0.76}${pan(width * 0.76)}`}
            fill="none"
            stroke={colours.quiet}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path
            d={`M${width / 2} 22l20 31h-40z`}
            fill={colours.edge}
            stroke={colours.edge}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
