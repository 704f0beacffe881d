import type { ChoiceKey } from '@stepwell/domain/adaptation/planTeaching';
import { useState } from 'react';
import { useTeaching } from '../../hooks/adaptation/useTeachingPlan';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { ChoiceSwitch } from './ChoiceSwitch';
import { CHOICE_WORDS } from './choiceWords';

/** The adaptations that have a reason, and a way to all the others. */
export function Adaptations() {
  const { choices } = useTeaching();
  const reasoned = choices.filter(({ source }) => source !== 'none');
  const otherKeys = choices.filter(({ source }) => source === 'none').map(({ key }) => key);
  // Fixed when the sheet opens, so that a row stays in place when it is switched.
  const [sheetKeys, setSheetKeys] = useState<ChoiceKey[] | null>(null);

  return (
    <Stack>
      {reasoned.length === 0 && (
        <Notice
          title="Nothing is changed yet"
          message="Changes appear here when your answers show a clear pattern. You can also choose some yourself."
        />
      )}
      {reasoned.map((choice) => (
        <ListCard key={choice.key}>
          <ChoiceSwitch choice={choice} detail={choice.reason} />
        </ListCard>
      ))}
      {otherKeys.length > 0 && (
        <Button
          kind="secondary"
          icon="options"
          label="More adjustments"
          onPress={() => setSheetKeys(otherKeys)}
        />
      )}
      {sheetKeys && (
        <Sheet title="More adjustments" onClose={() => setSheetKeys(null)}>
          <Text tone="quiet">Anyone can use these. You do not need to give a reason.</Text>
          <ListCard>
            {choices
              .filter(({ key }) => sheetKeys.includes(key))
              .map((choice) => (
                <ChoiceSwitch key={choice.key} choice={choice} detail={CHOICE_WORDS[choice.key].detail} />
              ))}
          </ListCard>
        </Sheet>
      )}
    </Stack>
  );
}
