import type { Tap } from './doubleTap';
import { expectSecondKey, expectSecondTap, isSecondKey, isSecondTap } from './secondTap';

/**
 * Makes two quick taps on one spot or key a single press, whatever has taken the control's place by the second.
 * A control that `repeats`, such as a keypad's key, counts every tap.
 */
export function onePress(act: () => void, repeats = false) {
  return (event?: { nativeEvent?: Tap }) => {
    const tap = event?.nativeEvent;
    if (tap?.pageX || tap?.pageY) {
      if (isSecondTap(tap)) return;
      if (!repeats) expectSecondTap(tap);
    } else {
      if (tap && tap.pageX === undefined && isSecondKey()) return;
      if (!repeats) expectSecondKey();
    }
    act();
  };
}
