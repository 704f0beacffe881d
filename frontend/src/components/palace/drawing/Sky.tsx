import { seededRandom } from '@stepwell/domain/core/random';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const NIGHT = ['#0F0D2B', '#06060F', '#0C0820'] as const;
const DAY = ['#EEF3FF', '#FDFDFF', '#F7F0FF'] as const;

const random = seededRandom('stars');
const STARS = Array.from({ length: 70 }, () => ({
  cx: `${random() * 100}%`,
  cy: `${random() * 100}%`,
  r: 0.5 + random() ** 3 * 0.8,
  fillOpacity: 0.1 + random() * 0.35,
}));

const Stars = memo(function Stars({ colour }: { colour: string }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={colour} />
        ))}
      </Svg>
    </View>
  );
});

/** The starry panel that the network floats in. */
export function Sky({ children, ...props }: ViewProps) {
  const { colours, dark, creamPage } = useTheme();
  const day = creamPage ? ([colours.card, colours.page] as const) : DAY;
  return (
    <View {...props}>
      <LinearGradient
        colors={dark ? NIGHT : day}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[
          StyleSheet.absoluteFill,
          { borderRadius: radius.xl, borderWidth: 1, borderColor: colours.divider },
        ]}
      />
      <Stars colour={dark ? colours.text : colours.hues.accent.ink} />
      {children}
    </View>
  );
}
