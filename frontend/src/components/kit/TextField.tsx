import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, space, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Field, type FieldWords } from './Field';
import { Icon, type IconName } from './Icon';
import { expectSecondKey } from './secondTap';
import { useClearOfKeyboard } from './useClearOfKeyboard';

/** What fits above a small phone's keyboard. Longer text scrolls inside the box, which follows the caret. */
const TALLEST = Platform.OS === 'web' ? undefined : 200;

export interface TextFieldProps
  extends FieldWords, Omit<TextInputProps, 'label' | 'error' | 'left' | 'right' | 'theme' | 'ref'> {
  ref?: Ref<NativeInput>;
  icon?: IconName;
  /** One 48 px button inside the end of the box. */
  action?: ReactNode;
  /** Makes it a box for longer text, at least this many lines high. */
  lines?: number;
}

export function TextField({ label, hideLabel, hint, error, icon, action, lines, ...input }: TextFieldProps) {
  const { colours, dark, type } = useTheme();
  const { lineHeight, ...font } = type('body');
  const height = Math.min((lines ?? 1) * lineHeight + 28, TALLEST ?? Infinity);
  const { frame, setFocused } = useClearOfKeyboard();
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View {...frame}>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={!!error}
          error={!!error}
          multiline={lines !== undefined}
          allowFontScaling={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colours.quiet}
          outlineStyle={{ borderRadius: radius.lg }}
          style={[
            { fontSize: font.fontSize, backgroundColor: colours.card },
            lines === undefined && { height },
          ]}
          contentStyle={[
            font,
            { paddingLeft: icon ? TARGET : space.lg, paddingRight: action ? TARGET + space.xs : space.lg },
            lines !== undefined && {
              lineHeight,
              minHeight: height,
              maxHeight: TALLEST,
              paddingTop: 14,
              paddingBottom: 14,
            },
          ]}
          {...input}
          onSubmitEditing={
            input.onSubmitEditing &&
            ((event) => {
              expectSecondKey();
              input.onSubmitEditing?.(event);
            })
          }
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} tone="quiet" />
          </View>
        )}
        {action && <View style={[styles.action, lines === undefined && styles.centred]}>{action}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: space.lg,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  action: { position: 'absolute', right: 2, bottom: 2 },
  centred: { top: 2, justifyContent: 'center' },
});
