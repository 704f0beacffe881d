import type { HueName } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

interface PadKeyProps {
  label: string;
  face: string | { icon: IconName };
  hue?: HueName;
  onPress: () => void;
}

export function PadKey({ face, hue = 'neutral', ...control }: PadKeyProps) {
  const { colours } = useTheme();
  return (
    <Touchable
      repeats
      {...control}
      style={{
        flex: 1,
        alignItems: 'center',
        borderRadius: radius.md,
        backgroundColor: colours.hues[hue].tint,
      }}
    >
      {typeof face === 'string' ? (
        <Text variant="heading" tone={hue}>
          {face}
        </Text>
      ) : (
        <Icon name={face.icon} size={24} tone={hue} />
      )}
    </Touchable>
  );
}
