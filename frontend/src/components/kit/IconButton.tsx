import type { HueName } from '../../theme/colours';
import { radius, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  /** Puts the icon on a tinted disc. */
  hue?: HueName;
  repeats?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, tone, hue, ...control }: IconButtonProps) {
  const { colours } = useTheme();
  return (
    <Touchable
      {...control}
      style={[
        {
          width: TARGET,
          height: TARGET,
          alignItems: 'center',
          borderRadius: radius.round,
          opacity: control.disabled ? 0.35 : 1,
        },
        hue && { backgroundColor: colours.hues[hue].tint },
      ]}
    >
      <Icon name={icon} size={24} tone={hue ?? tone} />
    </Touchable>
  );
}
