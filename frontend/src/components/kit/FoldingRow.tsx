import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { RowBody, rowStyles, spokenRow } from './ListRow';
import { Touchable } from './Touchable';

interface FoldingRowProps extends Omit<ComponentProps<typeof RowBody>, 'trailing'> {
  open: boolean;
  onChange: (open: boolean) => void;
}

/** The row that opens and closes a part of a card. Draw that part after it, while `open` is true. */
export function FoldingRow({ open, onChange, ...body }: FoldingRowProps) {
  return (
    <Touchable
      label={spokenRow(body)}
      aria-expanded={open}
      onPress={() => onChange(!open)}
      style={rowStyles.row}
    >
      <RowBody
        {...body}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} tone="quiet" />}
      />
    </Touchable>
  );
}
