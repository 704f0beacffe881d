import { NavigationRouteContext, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsShowing } from './useIsShowing';

interface BackProps {
  onBack: () => void;
}

function AndroidBack({ onBack }: BackProps) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
  return null;
}

/** The stack cancels the swipe and sends a POP, which the app itself never sends. The app's own moves go ahead. */
function SwipeBack({ onBack }: BackProps) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'POP' ? onBack() : navigation.dispatch(action),
  );
  return null;
}

/** Makes the phone's own way back do what the screen's back button does. */
export function SystemBack({ onBack }: BackProps) {
  const inStack = useContext(NavigationRouteContext) !== undefined;
  if (!useIsShowing()) return null;
  if (Platform.OS === 'android') return <AndroidBack onBack={onBack} />;
  return Platform.OS === 'ios' && inStack && <SwipeBack onBack={onBack} />;
}
