import { toggled } from '@stepwell/domain/core/lists';
import { Choice } from '../kit/Choice';
import type { RowWords } from '../kit/ListRow';

interface TickListProps<Value extends string> {
  values: readonly Value[];
  words: Record<Value, RowWords>;
  ticked: Value[];
  /** Given the values in the order in which they were ticked. */
  onChange: (ticked: Value[]) => void;
}

export function TickList<Value extends string>({ values, words, ticked, onChange }: TickListProps<Value>) {
  return values.map((value) => {
    const selected = ticked.includes(value);
    const toggle = () => onChange(toggled(ticked, value));
    return <Choice key={value} role="checkbox" {...words[value]} selected={selected} onPress={toggle} />;
  });
}
