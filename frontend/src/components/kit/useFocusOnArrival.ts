import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';
import { useIsShowing } from '../../navigation/useIsShowing';

/**
 * Moves the browser's focus to a view when its screen opens, or when `step` changes, so that keyboard and
 * screen reader users start there. Give the view `tabIndex={-1}`. A phone does this for itself.
 */
export function useFocusOnArrival(step?: string | number) {
  const view = useRef<View>(null);
  const showing = useIsShowing();
  useEffect(() => {
    if (showing && Platform.OS === 'web') view.current?.focus();
  }, [showing, step]);
  return view;
}
