import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/useTheme';
import { Overlay } from '../kit/Overlay';
import { Menu } from './Menu';

const WIDTH = 304;
const SLIDE = { duration: 180 };

/** The menu, sliding in from the left. A swipe back closes it. */
export function Drawer({ onClose }: { onClose: () => void }) {
  const { colours, reducedMotion, textScale } = useTheme();
  const width = Math.min(useWindowDimensions().width, WIDTH * textScale);
  const offset = useSharedValue(reducedMotion ? 0 : -width);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }) => (translationX < -width / 4 ? onClose() : offset.set(withTiming(0, SLIDE))));

  return (
    <Overlay label="Menu" onClose={onClose}>
      {/* On Android a modal is a window of its own, so gestures need their own root inside it. */}
      <GestureHandlerRootView style={{ flex: 1, width }}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View style={[{ flex: 1, backgroundColor: colours.card }, sliding]}>
            <Menu onClose={onClose} />
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Overlay>
  );
}
