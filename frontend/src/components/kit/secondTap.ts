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

let firstKeyAt = -Infinity;

export function expectSecondKey() {
  firstKeyAt = performance.now();
}

/** A phone reports a key and a screen reader's press alike, with no time of their own, so both go by the clock. */
export const isSecondKey = () => performance.now() - firstKeyAt < DOUBLE_TAP.withinMs;
