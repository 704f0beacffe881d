import { PAPER } from '@stepwell/domain/assessments/evidence';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCamera } from '../../../hooks/palace/useCamera';
import { useMapGestures } from '../../../hooks/palace/useMapGestures';
import { useWheelAndKeys } from '../../../hooks/palace/useWheelAndKeys';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { IconButton } from '../../kit/IconButton';
import { Row } from '../../kit/Layout';
import { Overlay } from '../../kit/Overlay';
import { Text } from '../../kit/Text';

const UNMEASURED = { x: 0, y: 0, width: 400, height: 400 };
const boxOf = ({ width, height }: { width: number; height: number }) => ({ x: 0, y: 0, width, height });

/** A photo over the whole screen. It zooms by pinch, wheel, keys or buttons, as the Mind Palace's map does. */
export function PhotoViewer({ name, uri, onClose }: { name: string; uri: string; onClose: () => void }) {
  const { colours } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState(UNMEASURED);
  const [bounds, setBounds] = useState(UNMEASURED);
  const camera = useCamera({ bounds, frame });
  const gesture = useMapGestures(camera, () => undefined);
  const wheelAndKeys = useWheelAndKeys(camera);
  const { live } = camera;
  const { width, height } = bounds;
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    // A view is scaled about its middle, and the camera counts from its corner.
    const growth = (scale - 1) / 2;
    return {
      transform: [{ translateX: x + width * growth }, { translateY: y + height * growth }, { scale }],
    };
  }, [live, width, height]);

  return (
    <Overlay label={name} onClose={onClose}>
      <GestureHandlerRootView
        style={{ flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: colours.page }}
      >
        <Row justify="space-between" style={{ padding: space.sm, paddingLeft: space.lg }}>
          <Text variant="subheading" level={2}>
            {name}
          </Text>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </Row>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={{ flex: 1 }}>
            <View
              {...wheelAndKeys}
              accessible
              role="img"
              aria-label={`Photo: ${name}`}
              onLayout={({ nativeEvent }) => setFrame(boxOf(nativeEvent.layout))}
              style={{ flex: 1, overflow: 'hidden' }}
            >
              <Animated.View
                style={[
                  {
                    position: 'absolute',
                    width,
                    height,
                    pointerEvents: 'none',
                    opacity: bounds === UNMEASURED ? 0 : 1,
                  },
                  moved,
                ]}
              >
                <Image
                  source={{ uri }}
                  alt=""
                  accessibilityLabel=""
                  cachePolicy="memory"
                  allowDownscaling={false}
                  onLoad={({ source }) => setBounds(boxOf(source))}
                  style={{ width, height, backgroundColor: PAPER }}
                />
              </Animated.View>
            </View>
          </View>
        </GestureDetector>
        <Row justify="center" gap="lg" style={{ padding: space.sm }}>
          <IconButton label="Zoom out" icon="remove" hue="neutral" repeats onPress={camera.zoomOut} />
          <IconButton label="Show the whole photo" icon="scan" hue="neutral" onPress={camera.fit} />
          <IconButton label="Zoom in" icon="add" hue="neutral" repeats onPress={camera.zoomIn} />
        </Row>
      </GestureHandlerRootView>
    </Overlay>
  );
}
