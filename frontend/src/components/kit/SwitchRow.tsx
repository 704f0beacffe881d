import { View } from 'react-native';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { RowBody, rowStyles, spokenRow, type RowWords } from './ListRow';
import { Touchable } from './Touchable';

/** Only the picture of a switch. The control is the Touchable round it, so that the whole row is the target. */
function SwitchMark({ on }: { on: boolean }) {
  const { colours } = useTheme();
  const track = {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: on ? colours.fill : colours.edge,
  };
  const thumb = { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colours.onFill };
  return (
    <View style={[track, { alignItems: on ? 'flex-end' : 'flex-start' }]}>
      <View style={[thumb, { alignItems: 'center', justifyContent: 'center' }]}>
        {on && <Icon name="checkmark" size={16} colour={colours.fill} />}
      </View>
    </View>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...words
}: RowWords & { value: boolean; onChange: (on: boolean) => void }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={spokenRow(words)}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowBody {...words} trailing={<SwitchMark on={value} />} />
    </Touchable>
  );
}
