import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { RowBody, spokenRow, type RowWords } from './ListRow';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

interface ChoiceProps extends RowWords {
  role: keyof typeof MARKS;
  selected: boolean;
  onPress: () => void;
}

/** One option as a card. Put radios inside a Stack with role="radiogroup" and a label. */
export function Choice({ role, selected, onPress, ...words }: ChoiceProps) {
  const { colours } = useTheme();
  const { accent } = colours.hues;
  const mark = (
    <Icon
      name={MARKS[role][selected ? 'on' : 'off']}
      size={24}
      colour={selected ? accent.ink : colours.edge}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      label={spokenRow(words)}
      onPress={onPress}
      style={{
        padding: space.lg - 2,
        borderRadius: radius.lg,
        borderWidth: 2,
        borderColor: selected ? accent.ink : colours.divider,
        backgroundColor: selected ? accent.tint : colours.card,
      }}
    >
      <RowBody {...words} trailing={mark} />
    </Touchable>
  );
}
