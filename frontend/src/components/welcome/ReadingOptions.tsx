import { useState } from 'react';
import { sessionChanged } from '../../state/session';
import { useAppDispatch, useAppSelector } from '../../state/store';
import type { ScreenAdjustments } from '../../theme/useTheme';
import { ListCard } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { SwitchRow } from '../kit/SwitchRow';
import { TextSizeField } from './TextSizeField';

/** Lets someone make the app readable before they have to read a form. */
export function ReadingOptions() {
  const [open, setOpen] = useState(false);
  const dispatch = useAppDispatch();
  const { adjustments, welcomeChoices } = useAppSelector(({ session }) => session);
  const choose = (choice: Partial<ScreenAdjustments>) =>
    dispatch(
      sessionChanged({
        adjustments: { ...adjustments, ...choice },
        welcomeChoices: { ...welcomeChoices, ...choice },
      }),
    );

  return (
    <Row>
      <Chip icon="accessibility" label="Font, text size and audio" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Make it easy to read" onClose={() => setOpen(false)}>
          <TextSizeField />
          <ListCard>
            <SwitchRow
              icon="text"
              hue="amber"
              title="Dyslexia-friendly font"
              detail="Clear letters with more space."
              value={adjustments.readableText}
              onChange={(readableText) => choose({ readableText })}
            />
            <SwitchRow
              icon="headset"
              hue="pink"
              title="Read aloud"
              detail="Questions and lessons are read to you."
              value={adjustments.audioFirst}
              onChange={(audioFirst) => choose({ audioFirst })}
            />
          </ListCard>
        </Sheet>
      )}
    </Row>
  );
}
