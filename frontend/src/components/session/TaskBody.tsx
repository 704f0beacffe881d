import { toggled } from '@stepwell/domain/core/lists';
import { PROMPTS } from '@stepwell/domain/session/wording';
import { useState } from 'react';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { OptionCard } from '../questions/OptionCard';
import { DictationField } from '../voice/DictationField';
import { InView } from './Feed';
import { Point } from './StepCard';

const LONGEST_NOTES = 2000;

interface TaskBodyProps {
  notes: string;
  onNotes?: (notes: string) => void;
  /** Empty until the learner has had a try. */
  lookFor: string[];
}

/** Room for rough work, then a list to check it against. Neither is marked or sent anywhere. */
export function TaskBody({ notes, onNotes, lookFor }: TaskBodyProps) {
  const [ticked, setTicked] = useState<number[]>([]);
  if (lookFor.length === 0 && onNotes) {
    return (
      <DictationField
        label="Your notes (optional)"
        hint="Only you see these. They are not marked."
        lines={2}
        maxLength={LONGEST_NOTES}
        value={notes}
        onChangeText={onNotes}
      />
    );
  }
  return (
    <>
      {!!notes && <Text tone="quiet">Your notes: {notes}</Text>}
      <InView>
        <Stack gap="sm" role="group" aria-label={PROMPTS.lookFor}>
          <Text variant="label">{PROMPTS.lookFor}</Text>
          {lookFor.map((point, place) =>
            !onNotes ? (
              <Point key={place} mark="checkmark" hue="teal" text={point} />
            ) : (
              <OptionCard
                key={place}
                text={point}
                role="checkbox"
                badge={ticked.includes(place) ? '✓' : ''}
                chosen={ticked.includes(place)}
                onPress={() => setTicked(toggled(ticked, place))}
              />
            ),
          )}
        </Stack>
      </InView>
    </>
  );
}
