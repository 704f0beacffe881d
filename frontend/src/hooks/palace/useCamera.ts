import { fitted, lookingAt, panned, zoomed, type Camera, type Outlook } from '@stepwell/domain/palace/camera';
import { middleOf, type Point } from '@stepwell/domain/core/geometry';
import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';
import { useTheme } from '../../theme/useTheme';
import { animate } from './animate';

const GLIDE_MS = 320;
const REDRAW = { afterPauseMs: 60, atLeastEveryMs: 350 };
const ZOOM_STEP = 1.6;
/** Up to this zoom, the margin keeps the whole palace in view. */
const STILL_FITS = 1.1;

export type CameraControls = ReturnType<typeof useCamera>;

/**
 * `live` follows every movement, and only slides and scales the picture. `drawn` catches up at each pause,
 * when the picture is drawn again with sharp edges and fresh labels.
 */
export function useCamera(outlook: Outlook) {
  const { reducedMotion } = useTheme();
  const home = fitted(outlook);
  const live = useSharedValue(home);
  const latest = useRef(home);
  const [drawn, setDrawn] = useState(home);
  const stopGliding = useRef(() => {});
  const redraw = useDebouncedCallback(
    () => startTransition(() => setDrawn(latest.current)),
    REDRAW.afterPauseMs,
    {
      maxWait: REDRAW.atLeastEveryMs,
    },
  );

  function show(camera: Camera) {
    latest.current = camera;
    live.set(camera);
    redraw();
  }

  function jump(to: Camera) {
    stopGliding.current();
    show(to);
  }

  function glide(to: Camera) {
    if (reducedMotion) return jump(to);
    const from = latest.current;
    stopGliding.current();
    stopGliding.current = animate(GLIDE_MS, (share) => {
      const mixed = (part: keyof Camera) => from[part] * (1 - share) + to[part] * share;
      show({ x: mixed('x'), y: mixed('y'), scale: mixed('scale') });
    });
  }

  const refit = useEffectEvent(() => jump(home));
  useEffect(() => {
    refit();
    return () => stopGliding.current();
  }, [home.x, home.y, home.scale]);

  const zoomBy = (factor: number) => glide(zoomed(latest.current, factor, middleOf(outlook.frame), outlook));
  return {
    live,
    drawn,
    zoomedIn: drawn.scale > home.scale * STILL_FITS,
    pan: (by: Point) => jump(panned(latest.current, by, outlook)),
    zoomAt: (focus: Point, factor: number) => jump(zoomed(latest.current, factor, focus, outlook)),
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    fit: () => glide(home),
    lookAt: (point: Point, scale: number) => glide(lookingAt(point, scale, outlook.frame)),
  };
}
