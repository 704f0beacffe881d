import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

export function Spinner({ label, colour }: { label: string; colour?: string }) {
  const { colours, reducedMotion } = useTheme();
  const ink = colour ?? colours.hues.accent.ink;
  if (!reducedMotion) return <ActivityIndicator aria-label={label} size={20} color={ink} />;
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Icon name="hourglass-outline" size={20} colour={ink} />
    </View>
  );
}
