import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../kit/Layout';

const SHAPES = { dots: { width: 7, heights: [7, 7, 7] }, wave: { width: 4, heights: [10, 20, 28, 16, 10] } };

/** Shows that something is going on. It is still when motion is reduced, and the words beside it say what. */
export function Pulse({ shape, colour }: { shape: keyof typeof SHAPES; colour: string }) {
  const { reducedMotion } = useTheme();
  const [beat] = useState(() => new Animated.Value(0));
  const { width, heights } = SHAPES[shape];

  useEffect(() => {
    if (reducedMotion) return;
    const timing = {
      toValue: 1,
      duration: 1100,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    };
    const loop = Animated.loop(Animated.timing(beat, timing));
    loop.start();
    return loop.stop;
  }, [beat, reducedMotion]);

  return (
    <Row aria-hidden gap="xs">
      {heights.map((height, place) => {
        const peak = (place + 1) / (heights.length + 1);
        const opacity = reducedMotion
          ? 1
          : beat.interpolate({ inputRange: [0, peak, 1], outputRange: [0.3, 1, 0.3] });
        return (
          <Animated.View
            key={place}
            style={{ width, height, borderRadius: width, backgroundColor: colour, opacity }}
          />
        );
      })}
    </Row>
  );
}
