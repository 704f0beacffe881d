import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For something that cannot be undone. */
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    danger,
    busy,
    error,
    onConfirm,
    onClose,
  } = props;
  const footer = (
    <>
      <Button kind={danger ? 'danger' : 'main'} label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="quiet" label={cancelLabel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      {props.children}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
