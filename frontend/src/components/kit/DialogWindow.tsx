import { Modal } from 'react-native';
import type { DialogProps } from './dialogProps';

export function DialogWindow({ label, onClose, children }: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
