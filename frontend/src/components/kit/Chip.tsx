import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  /** A `checkbox` or `radio` chip tells screen readers whether it is selected, and shows a tick. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip({ icon, selected = false, role = 'button', ...control }: ChipProps) {
  const { colours } = useTheme();
  const { accent } = colours.hues;
  const toggles = role !== 'button';
  const shownIcon = toggles && selected ? 'checkmark' : icon;
  return (
    <Touchable
      {...control}
      role={role}
      aria-checked={toggles ? selected : undefined}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 6,
          maxWidth: '100%',
          paddingHorizontal: space.lg,
          paddingVertical: space.xs,
          borderRadius: radius.xl,
          borderWidth: 1,
          borderColor: colours.edge,
          opacity: control.disabled ? 0.45 : 1,
        },
        selected && { borderColor: accent.ink, backgroundColor: accent.tint },
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={selected ? 'accent' : 'quiet'} />}
      <Text variant="label">{control.label}</Text>
    </Touchable>
  );
}
