import type { Point } from '@stepwell/domain/core/geometry';
import { Gesture } from 'react-native-gesture-handler';
import type { CameraControls } from './useCamera';

/** A finger that moves further than this is dragging, not tapping. */
const SLIP = 10;

/** Until the map is zoomed in it has nothing more to show, so a swipe up or down is left for the page. */
export function useMapGestures(camera: CameraControls, onTap: (point: Point) => void) {
  const pan = camera.zoomedIn ? Gesture.Pan().minDistance(SLIP) : Gesture.Pan().activeOffsetX([-SLIP, SLIP]);
  const drag = pan
    .runOnJS(true)
    .averageTouches(true)
    .activeCursor('grabbing')
    .onChange(({ changeX, changeY }) => camera.pan({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => camera.zoomAt({ x: focalX, y: focalY }, scaleChange));
  const tap = Gesture.Tap()
    .maxDistance(SLIP)
    .runOnJS(true)
    .onEnd(({ x, y }, tapped) => tapped && onTap({ x, y }));
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
