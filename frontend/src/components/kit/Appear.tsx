import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { LIFT, POP, type AppearProps } from './appearProps';

/** Lifts new content gently into place, unless motion is reduced. */
export function Appear({ delay = 0, rise = LIFT.rise, pop = false, style, ...props }: AppearProps) {
  const { reducedMotion } = useTheme();
  const [shown] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));

  useEffect(() => {
    if (reducedMotion) return shown.setValue(1);
    const timing = {
      toValue: 1,
      delay,
      duration: (pop ? POP : LIFT).ms,
      easing: Easing.out(pop ? Easing.back(2.5) : Easing.cubic),
    };
    Animated.timing(shown, { ...timing, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [shown, delay, pop, reducedMotion]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  const scale = shown.interpolate({ inputRange: [0, 1], outputRange: [POP.fromScale, 1] });
  const motion = pop ? { transform: [{ scale }] } : { opacity: shown, transform: [{ translateY }] };
  return <Animated.View style={[style, motion]} {...props} />;
}
