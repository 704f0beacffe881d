import { DOUBLE_TAP, type Tap } from './doubleTap';

let first: Tap | null = null;

export function expectSecondTap({ pageX, pageY, timestamp }: Tap) {
  first = { pageX, pageY, timestamp };
}

/** It goes by the touches' own times, which stay true while the app is busy drawing. */
export function isSecondTap({ pageX, pageY, timestamp }: Tap): boolean {
  return (
    first !== null &&
    Math.abs(timestamp - first.timestamp) < DOUBLE_TAP.withinMs &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < DOUBLE_TAP.withinPx
  );
}

/** A phone does not tell the app of keys, so it cannot tell one from a screen reader's press. */
export function expectSecondKey() {}
