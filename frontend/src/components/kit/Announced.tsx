import { useEffect } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

/** Content that a screen reader says when it appears or changes. A phone says `message`; a browser reads the children. */
export function Announced({ message, urgent, ...props }: ViewProps & { message: string; urgent?: boolean }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role={urgent ? 'alert' : 'status'} {...props} />;
}
