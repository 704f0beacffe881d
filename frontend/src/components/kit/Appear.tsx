import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/** Lifts new content gently into place, unless motion is reduced. `pop` makes it grow, for something earned. */
export function Appear({
  delay = 0,
  rise = 12,
  pop = false,
  style,
  ...props
}: ViewProps & { delay?: number; rise?: number; pop?: boolean }) {
  const { reducedMotion } = useTheme();
  const [shown] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));

  useEffect(() => {
    if (reducedMotion) return shown.setValue(1);
    const timing = {
      toValue: 1,
      delay,
      duration: pop ? 420 : 240,
      easing: Easing.out(pop ? Easing.back(2.5) : Easing.cubic),
    };
    Animated.timing(shown, { ...timing, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [shown, delay, pop, reducedMotion]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  const scale = shown.interpolate({ inputRange: [0, 1], outputRange: [0.5, 1] });
  const motion = pop ? { transform: [{ scale }] } : { opacity: shown, transform: [{ translateY }] };
  return <Animated.View style={[style, motion]} {...props} />;
}
