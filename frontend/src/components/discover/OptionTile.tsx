import type { Puzzle } from '@stepwell/domain/adaptation/puzzle';
import { View } from 'react-native';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { choiceFrame } from '../kit/Choice';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { FigureDrawing } from './FigureDrawing';
import { TokenIcon } from './Tile';

interface OptionTileProps {
  option: Puzzle['options'][number];
  role: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
}

export function OptionTile({ option: { label, figure, token }, role, selected, onPress }: OptionTileProps) {
  const { colours, cramped } = useTheme();
  const across = (token ? 3 : 2) - (cramped && !figure ? 1 : 0);
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: `${80 / across}%`,
        minHeight: 72,
        alignItems: 'center',
        padding: space.sm,
        ...choiceFrame(colours, selected),
      }}
    >
      {token && <TokenIcon token={token} />}
      {figure ? (
        <View style={{ width: 68, height: 68 }}>
          <FigureDrawing figure={figure} />
        </View>
      ) : (
        <Text variant={token ? 'label' : 'subheading'}>{label}</Text>
      )}
      {selected && (
        <View style={{ position: 'absolute', top: space.xs, right: space.xs }}>
          <Icon name="checkmark-circle" size={20} tone="accent" />
        </View>
      )}
    </Touchable>
  );
}
