import { View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  hue?: HueName;
  size?: number;
}

export function IconTile({ icon, hue = 'accent', size = 44 }: IconTileProps) {
  const { colours } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: colours.hues[hue].tint,
  };
  return (
    <View style={[shape, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} size={Math.round(size / 2)} tone={hue} />
    </View>
  );
}
