import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before a screen with unsaved changes closes. */
export function LeaveGuard({ when, message }: { when: boolean; message: string }) {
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
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
