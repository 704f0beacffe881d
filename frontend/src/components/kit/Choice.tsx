import type { ReactNode } from 'react';
import type { Colours } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { RowBody, spokenRow, type RowWords } from './ListRow';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

/** The edge and fill of any card that can be chosen. */
export function choiceFrame({ hues: { accent }, divider, card }: Colours, selected: boolean) {
  return {
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: selected ? accent.ink : divider,
    backgroundColor: selected ? accent.tint : card,
  };
}

interface ChoiceProps extends RowWords {
  role: keyof typeof MARKS;
  selected: boolean;
  onPress: () => void;
  /** For a screen reader, where `children` add to the words. */
  label?: string;
  children?: ReactNode;
}

/** One option as a card. Put radios inside a Stack with role="radiogroup" and a label. */
export function Choice({ role, selected, onPress, label, ...words }: ChoiceProps) {
  const { colours } = useTheme();
  const mark = (
    <Icon
      name={MARKS[role][selected ? 'on' : 'off']}
      size={24}
      colour={selected ? colours.hues.accent.ink : colours.edge}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      label={label ?? spokenRow(words)}
      onPress={onPress}
      style={[choiceFrame(colours, selected), { padding: space.lg - 2 }]}
    >
      <RowBody {...words} trailing={mark} />
    </Touchable>
  );
}
