import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TARGET } from '../../theme/metrics';

interface TouchableProps extends Pick<
  AccessibilityProps,
  'aria-checked' | 'aria-selected' | 'aria-expanded' | 'aria-busy'
> {
  /** What a screen reader says. It starts with the words that are on screen. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** Marks the link to the screen that is open. */
  current?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under every control: a label, a 48 px target, a pressed look and the keyboard. */
export function Touchable({
  label,
  role = 'button',
  current,
  onPress,
  disabled,
  style,
  children,
  ...state
}: TouchableProps) {
  // A browser presses only real buttons with the space bar.
  const onKeyDown = (event: { key: string; preventDefault: () => void }) => {
    if (event.key !== ' ' || disabled || role === 'button' || role === 'link') return;
    event.preventDefault();
    onPress();
  };
  const webOnly = { onKeyDown, 'aria-current': current ? 'page' : undefined };
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[{ minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' }, style]}
      {...state}
      {...webOnly}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
