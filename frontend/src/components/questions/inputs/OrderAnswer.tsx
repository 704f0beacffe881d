import { toggled } from '@stepwell/domain/core/lists';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Layout';
import type { AnswerProps } from '../answerProps';
import { OptionCard } from '../OptionCard';

/** Each tap gives an item the next number, and a second tap takes it back. Nothing moves until it is marked. */
export function OrderAnswer({ question: { choices }, response, onChange, marking }: AnswerProps) {
  const items = marking ? [...new Set([...response, ...choices])] : choices;
  return (
    <Stack gap="sm" role="group" aria-label="Items to put in order">
      {items.map((item) => {
        const place = response.indexOf(item);
        return (
          <OptionCard
            key={item}
            text={item}
            role="button"
            badge={place < 0 ? '?' : String(place + 1)}
            status={place < 0 ? undefined : `Place ${place + 1} of ${choices.length}`}
            chosen={place >= 0}
            verdict={marking && (marking.key[place] === item ? 'right' : 'wrong')}
            locked={!!marking}
            onPress={() => onChange(toggled(response, item))}
          />
        );
      })}
      {!marking && response.length > 0 && (
        <Button kind="quiet" icon="refresh" label="Clear the order" onPress={() => onChange([])} />
      )}
    </Stack>
  );
}
