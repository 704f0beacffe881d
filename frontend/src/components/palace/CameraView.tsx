import type { Camera } from '@stepwell/domain/palace/camera';
import type { Box, Point } from '@stepwell/domain/core/geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type { CameraControls } from '../../hooks/palace/useCamera';
import { useMapGestures } from '../../hooks/palace/useMapGestures';
import { useWheelAndKeys } from '../../hooks/palace/useWheelAndKeys';
import { radius } from '../../theme/metrics';

interface CameraViewProps {
  label: string;
  camera: CameraControls;
  /** The part of the screen that is drawn, which reaches past the edges so that a drag finds it ready. */
  canvas: Box;
  onTap: (point: Point) => void;
  /** Shapes in screen pixels, as `camera.drawn` sees them. */
  children: ReactNode;
}

const undoing = ({ x, y, scale }: Camera) => [{ scale: 1 / scale }, { translateX: -x }, { translateY: -y }];

/** The inner view undoes the camera that the shapes were drawn for. Both change together, so a redraw never jumps. */
export function CameraView({ label, camera, canvas, onTap, children }: CameraViewProps) {
  const { live, drawn } = camera;
  const gestures = useMapGestures(camera, onTap);
  const wheelAndKeys = useWheelAndKeys(camera);
  const following = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const { x, y, width, height } = canvas;

  return (
    <View accessible role="img" aria-label={label} style={styles.window} {...wheelAndKeys}>
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.layer, following]}>
            <View style={[styles.layer, { transform: undoing(drawn) }]}>
              <Svg
                width={width}
                height={height}
                viewBox={`${x} ${y} ${width} ${height}`}
                style={{ position: 'absolute', left: x, top: y }}
              >
                {children}
              </Svg>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, borderRadius: radius.xl, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
