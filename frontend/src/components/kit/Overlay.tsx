import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/useTheme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  style?: ViewStyle;
  children: ReactNode;
}

/** A dialog over a dimmed screen. It holds the focus, and Back, Escape or a tap outside closes it. */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
  const { colours } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[{ flex: 1, backgroundColor: colours.scrim }, style]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
