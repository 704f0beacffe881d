import { View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

/** A word has to fit a key that is as wide as one digit's. */
const WORD = { fontSize: 15, lineHeight: 20, letterSpacing: 0 };

interface PadKeyProps {
  label: string;
  face: string | { icon: IconName; turn?: number };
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
        <Text
          variant="heading"
          tone={hue}
          style={[/^(?:[a-z]{2}|.{4})/.test(face) && WORD, /^[a-z]$/.test(face) && { fontStyle: 'italic' }]}
        >
          {face}
        </Text>
      ) : (
        <View style={{ transform: [{ rotate: `${face.turn ?? 0}deg` }] }}>
          <Icon name={face.icon} size={24} tone={hue} />
        </View>
      )}
    </Touchable>
  );
}
