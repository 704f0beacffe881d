import { clamp } from '@stepwell/domain/core/numbers';
import { useEffect, useEffectEvent, useRef, type KeyboardEvent } from 'react';
import type { CameraControls } from './useCamera';

const KEY_STEP = 60;
/** A trackpad's pinch arrives as a wheel with Control held, in much smaller steps. */
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

/** The map's props for a mouse wheel and arrow keys. */
export function useWheelAndKeys(camera: CameraControls) {
  const ref = useRef<HTMLElement>(null);

  const turn = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    event.preventDefault();
    const factor = Math.exp(-event.deltaY * ZOOM_PER_PIXEL[event.ctrlKey ? 'pinch' : 'wheel']);
    camera.zoomAt({ x: event.clientX - left, y: event.clientY - top }, clamp(factor, 0.5, 2));
  });

  useEffect(() => {
    const map = ref.current;
    if (!map) return;
    const onWheel = (event: WheelEvent) => turn(event, map.getBoundingClientRect());
    // React's own onWheel is passive, so it could not stop the page from scrolling too.
    map.addEventListener('wheel', onWheel, { passive: false });
    return () => map.removeEventListener('wheel', onWheel);
  }, []);

  // A browser decides who gets a swipe from this alone, and the gesture library sets its own only once.
  useEffect(() => {
    ref.current?.style.setProperty('touch-action', camera.zoomedIn ? 'none' : 'auto');
  }, [camera.zoomedIn]);

  const keys: Record<string, () => void> = {
    ArrowLeft: () => camera.pan({ x: KEY_STEP, y: 0 }),
    ArrowRight: () => camera.pan({ x: -KEY_STEP, y: 0 }),
    ArrowUp: () => camera.pan({ x: 0, y: KEY_STEP }),
    ArrowDown: () => camera.pan({ x: 0, y: -KEY_STEP }),
    '+': camera.zoomIn,
    '=': camera.zoomIn,
    '-': camera.zoomOut,
    '0': camera.fit,
  };

  function onKeyDown(event: KeyboardEvent) {
    const action = keys[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  }

  return { ref, tabIndex: 0, onKeyDown };
}
