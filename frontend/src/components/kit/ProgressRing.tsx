import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { progressRole, type ProgressProps } from './ProgressBar';
import { Text } from './Text';

const RING = { cx: 50, cy: 50, r: 44, fill: 'none', strokeWidth: 10 };
const ROUND = 2 * Math.PI * RING.r;

/** A ring with a short figure in the middle, such as "4/12". It grows with the text. `mark` is a share to reach. */
export function ProgressRing({
  figure,
  size = 88,
  mark,
  hue = 'good',
  ...progress
}: ProgressProps & { figure: string; size?: number; mark?: number }) {
  const { colours, textScale } = useTheme();
  const side = size * (1 + (textScale - 1) * 0.8);
  return (
    <View
      {...progressRole(progress)}
      style={{ width: side, height: side, alignItems: 'center', justifyContent: 'center' }}
    >
      <Svg viewBox="0 0 100 100" width={side} height={side} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colours.raised} />
        {progress.share > 0 && (
          <Circle
            {...RING}
            stroke={colours.hues[hue].ink}
            strokeLinecap="round"
            strokeDasharray={`${ROUND * progress.share} ${ROUND}`}
            transform="rotate(-90 50 50)"
          />
        )}
        {mark !== undefined && (
          <Path
            d="M50 0v13"
            stroke={colours.text}
            strokeWidth={3}
            transform={`rotate(${360 * mark} 50 50)`}
          />
        )}
      </Svg>
      <Text variant={size > 100 ? 'title' : 'subheading'}>{figure}</Text>
    </View>
  );
}
