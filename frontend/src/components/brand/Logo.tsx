import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { PALETTES } from '../../theme/colours';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';

const { gradient, onFill, hues } = PALETTES.dark;

/** Three steps and the sun that they lead to. It keeps its colours in every theme. */
export function Logo({ size }: { size: number }) {
  const id = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradient[0]} />
            <Stop offset="1" stopColor={gradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={96} height={96} rx={26} fill={`url(#${id})`} />
        <Path
          d="M23 73V60h17V45h17V30h16v43z"
          fill={onFill}
          stroke={onFill}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Circle cx={31} cy={30} r={9} fill={hues.amber.ink} />
      </Svg>
    </View>
  );
}

export function Wordmark() {
  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <Logo size={32} />
      <Text variant="heading">Stepwell</Text>
    </Row>
  );
}
