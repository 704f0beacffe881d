import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One `main` button a screen. `onHero` is for the gradient card. */
  kind?: 'main' | 'secondary' | 'quiet' | 'danger' | 'onHero';
  icon?: IconName;
  /** Said after the label by a screen reader, where several buttons share one label. */
  about?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = 'main', icon, about, busy, disabled, style }: ButtonProps) {
  const { colours, cramped } = useTheme();
  const { ink, tint } = {
    main: { ink: colours.onFill, tint: colours.fill },
    secondary: colours.hues.accent,
    quiet: { ink: colours.hues.accent.ink, tint: undefined },
    danger: colours.hues.danger,
    onHero: { ink: colours.gradient[0], tint: colours.onFill },
  }[kind];
  return (
    <Touchable
      label={about ? `${label}: ${about}` : label}
      // A busy button keeps the keyboard's focus, but a second tap does nothing.
      onPress={() => !busy && onPress()}
      aria-busy={busy}
      disabled={disabled}
      style={[
        styles.button,
        tint !== undefined && { backgroundColor: tint },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <Spinner label="Working" colour={ink} />
      ) : (
        icon && !cramped && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text variant="strong" centred style={{ color: ink }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  disabled: { opacity: 0.45 },
});
