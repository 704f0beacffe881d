import { View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../kit/Text';

/** Somebody's exact words, beside a coloured bar. */
export function Quote({ text, hue }: { text: string; hue: HueName }) {
  const { colours } = useTheme();
  return (
    <View style={{ borderLeftWidth: 3, borderColor: colours.hues[hue].ink, paddingLeft: space.md }}>
      <Text>{`“${text}”`}</Text>
    </View>
  );
}
