import type { Point } from '@stepwell/domain/core/geometry';
import { Gesture } from 'react-native-gesture-handler';
import type { CameraControls } from './useCamera';

/** A finger that moves further than this is dragging, not tapping. */
const SLIP = 6;

export function useMapGestures(camera: CameraControls, onTap: (point: Point) => void) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(SLIP)
    .averageTouches(true)
    .activeCursor('grabbing')
    .onChange(({ changeX, changeY }) => camera.pan({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => camera.zoomAt({ x: focalX, y: focalY }, scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, tapped) => tapped && onTap({ x, y }));
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
