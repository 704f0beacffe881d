import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsShowing } from './useIsShowing';

/** Makes Android's Back do what the screen's own back button does. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const showing = useIsShowing();
  useEffect(() => {
    if (!onBack || !showing || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, showing]);
}
