import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  when: boolean;
  message: string;
  onLeave?: () => void;
}

/** Asks before a screen with unsaved changes closes. */
export function LeaveGuard({ when, message, onLeave }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message={message}
      confirmLabel="Leave"
      cancelLabel="Stay here"
      danger
      onConfirm={() => {
        onLeave?.();
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
