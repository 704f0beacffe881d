import type { ReactNode } from 'react';
import { Choice } from './Choice';
import { Stack } from './Layout';
import type { RowWords } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ChoiceSheetProps<T> {
  title: string;
  message?: string;
  options: readonly (RowWords & { value: T })[];
  value: T;
  onChange: (value: T) => void;
  onClose: () => void;
  /** Under the options. */
  children?: ReactNode;
}

/** One choice from a list. Choosing closes it. */
export function ChoiceSheet<T extends string | number | null>(props: ChoiceSheetProps<T>) {
  const { title, message, options, onChange, onClose } = props;

  function choose(value: T) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {!!message && <Text tone="quiet">{message}</Text>}
      <Stack gap="sm" role="radiogroup" aria-label={title}>
        {options.map(({ value, ...words }) => (
          <Choice
            key={String(value)}
            {...words}
            role="radio"
            selected={value === props.value}
            onPress={() => choose(value)}
          />
        ))}
      </Stack>
      {props.children}
    </Sheet>
  );
}
