import type { KeyboardEvent } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { PressSurfaceProps } from './pressSurfaceProps';

const FOR_PAGE_STYLE = { dataSet: { pressable: true } };

/**
 * `PageStyle` shades it while it is pressed. `Pressable` would draw it again for each touch, hover and
 * change of focus, which holds up whatever the press does.
 */
export function PressSurface({ style, onPress, disabled, ...control }: PressSurfaceProps) {
  const handlers = {
    onClick(event: GestureResponderEvent) {
      event.stopPropagation();
      if (!disabled) onPress(event);
    },
    // A browser presses a real button itself, and `useBrowserKeyboard` a link.
    onKeyDown(event: KeyboardEvent) {
      if (disabled || control.role === 'button' || control.role === 'link') return;
      if (event.target !== event.currentTarget || !['Enter', ' '].includes(event.key)) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
  return (
    <View
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[styles.clipped, disabled ? styles.disabled : styles.enabled, style]}
      {...FOR_PAGE_STYLE}
      {...control}
      {...handlers}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  enabled: { cursor: 'pointer' },
  disabled: { pointerEvents: 'box-none' },
});
