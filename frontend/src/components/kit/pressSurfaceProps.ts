import type { ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';

export interface PressSurfaceProps extends AccessibilityProps {
  onPress: (event?: GestureResponderEvent) => void;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
