import { hashText } from '@stepwell/domain/core/random';
import { View } from 'react-native';
import { seriesHue } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../kit/Text';

/** A coloured disc that helps the eye find one person again. Large text takes its room. */
export function Initials({ name }: { name: string }) {
  const { colours, cramped, textScale } = useTheme();
  if (cramped) return null;
  const hue = seriesHue(hashText(name));
  const [first, ...rest] = name.split(/\s+/).map(([letter]) => letter);
  const size = 40 * textScale;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colours.hues[hue].tint,
      }}
    >
      <Text variant="label" tone={hue}>
        {[first, rest.at(-1)].join('').toUpperCase()}
      </Text>
    </View>
  );
}
