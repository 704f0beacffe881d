import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/** Lifts new content gently into place, unless motion is reduced. */
export function Appear({
  delay = 0,
  rise = 12,
  style,
  ...props
}: ViewProps & { delay?: number; rise?: number }) {
  const { reducedMotion } = useTheme();
  const [shown] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));

  useEffect(() => {
    if (reducedMotion) return shown.setValue(1);
    const timing = { toValue: 1, delay, duration: 240, easing: Easing.out(Easing.cubic) };
    Animated.timing(shown, { ...timing, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [shown, delay, reducedMotion]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]} {...props} />;
}
