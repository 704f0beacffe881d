import { memo, useCallback, useInsertionEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '../../theme/metrics';
import { looksTheSame } from './looksTheSame';
import { onePress } from './onePress';
import { PressSurface } from './PressSurface';
import { useSayable } from './sayable';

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
  /** Counts every tap, as a keypad must. Otherwise two quick taps are one press. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under every control: a label, a 48 px target, a pressed look and the keyboard. */
export function Touchable({ onPress, ...look }: TouchableProps) {
  const latest = useRef(onPress);
  useInsertionEffect(() => void (latest.current = onPress));
  const pressLatest = useCallback(() => void latest.current(), []);
  useSayable(look.disabled ? null : look.label, pressLatest);
  return <SteadyControl {...look} onPress={pressLatest} />;
}

/** A control is slow to draw, so a new `onPress` alone does not draw it again. */
const SteadyControl = memo(Control, (before, after) =>
  looksTheSame({ ...before, onPress: null }, { ...after, onPress: null }),
);

function Control({
  label,
  role = 'button',
  current,
  onPress,
  repeats,
  disabled,
  style,
  children,
  ...state
}: TouchableProps) {
  const forPlatform =
    Platform.OS === 'web' ? { 'aria-current': current ? 'page' : undefined } : { 'aria-selected': current };
  return (
    <PressSurface
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onePress(onPress, repeats)}
      style={[styles.target, style]}
      {...forPlatform}
      {...state}
    >
      {children}
    </PressSurface>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
});
