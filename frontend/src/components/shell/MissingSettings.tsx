import { Text, View } from 'react-native';
import { PALETTES } from '../../theme/colours';
import { space } from '../../theme/metrics';

/** For whoever built the app. Nothing else can start, so it uses none of the shared components. */
export function MissingSettings({ names }: { names: string[] }) {
  const { page, text } = PALETTES.dark;
  return (
    <View
      role="alert"
      style={{ flex: 1, justifyContent: 'center', padding: space.xl, backgroundColor: page }}
    >
      <Text style={{ color: text, fontSize: 16, lineHeight: 26 }}>
        {`This build of Stepwell is missing settings. Set these, then build it again:\n\n${names.join('\n')}`}
      </Text>
    </View>
  );
}
