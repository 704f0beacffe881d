import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/useTheme';
import type { DialogProps } from './dialogProps';
import { DialogWindow } from './DialogWindow';
import { onePress } from './onePress';
import { DialogToast } from './Toast';

/** A dialog over a dimmed screen. It holds the focus, and Back, Escape or a tap outside closes it. */
export function Overlay({ label, onClose, style, children }: DialogProps & { style?: ViewStyle }) {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <DialogWindow label={label} onClose={onClose}>
      <View style={{ flex: 1, backgroundColor: colours.scrim }}>
        <DialogToast />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[{ flex: 1 }, style]}
        >
          <View
            aria-hidden
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onePress(onClose)}
          />
          {children}
        </KeyboardAvoidingView>
      </View>
    </DialogWindow>
  );
}
