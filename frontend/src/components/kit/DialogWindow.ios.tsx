import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { DialogProps } from './dialogProps';

/** Not a Modal: iOS never shows a second one beside the first, and closing two at once leaves one stuck. */
export function DialogWindow({ onClose, children }: DialogProps) {
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onClose} style={{ flex: 1 }}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
