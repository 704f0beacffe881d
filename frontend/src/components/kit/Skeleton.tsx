import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** Grey blocks with the heights of the content that is coming. */
export function Skeleton({ heights = [120, 88, 88] }: { heights?: number[] }) {
  const { colours, reducedMotion } = useTheme();
  const [opacity] = useState(() => new Animated.Value(0.8));

  useEffect(() => {
    if (reducedMotion) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(0.8)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ gap: space.md, opacity }}>
      {heights.map((height, index) => (
        <View key={index} style={{ height, borderRadius: radius.lg, backgroundColor: colours.raised }} />
      ))}
    </Animated.View>
  );
}
