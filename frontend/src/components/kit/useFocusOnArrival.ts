import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';
import { useIsShowing } from './useIsShowing';

/**
 * Moves the focus to a view when its screen opens, or when `step` changes, so that keyboard and screen reader
 * users start there. Give the view `tabIndex={-1}`, and with a step `collapsable={false}`.
 */
export function useFocusOnArrival(step?: string | number) {
  const view = useRef<View>(null);
  const showing = useIsShowing();
  useEffect(() => {
    if (!showing || !view.current) return;
    if (Platform.OS === 'web') view.current.focus();
    // A phone moves the focus to a new screen by itself, but not to a new step.
    else if (step !== undefined) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [showing, step]);
  return view;
}
