import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { stepAsideForSystemPages } from '../../utils/systemPage';
import type { DialogProps } from './dialogProps';

/**
 * Not a Modal: iOS never shows a second one beside the first, and closing two at once leaves one stuck.
 * An overlay stays in front of any page that opens after it, so it hides meanwhile, and keeps what was typed.
 */
export function DialogWindow({ onClose, children }: DialogProps) {
  const [aside, setAside] = useState(false);
  useEffect(() => stepAsideForSystemPages(setAside), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside}>
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={aside ? { display: 'none', pointerEvents: 'none' } : { flex: 1 }}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
