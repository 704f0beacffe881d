import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Whether this screen is the one on top. Unlike useIsFocused, it also works before any navigator is open. */
export function useIsShowing(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (check: () => void) => {
      const listeners = [navigation?.addListener('focus', check), navigation?.addListener('blur', check)];
      return () => listeners.forEach((remove) => remove?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
