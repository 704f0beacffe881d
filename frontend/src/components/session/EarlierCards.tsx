import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import type { Step } from '@stepwell/domain/session/state';
import { useState } from 'react';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { StillStep } from './StepView';

/** Goes back through finished cards, over the current step, which stays just as it was. */
export function EarlierCards({
  cards,
  plan,
  onClose,
}: {
  cards: Step[];
  plan: TeachingPlan;
  onClose: () => void;
}) {
  const [place, setPlace] = useState(cards.length - 1);
  const card = cards[place];
  const footer = (
    <>
      {cards.length > 1 && (
        <Row justify="space-between">
          <IconButton
            label="Earlier card"
            icon="chevron-back"
            hue="accent"
            disabled={place === 0}
            onPress={() => setPlace(place - 1)}
          />
          <Text variant="label" aria-live="polite">{`Card ${place + 1} of ${cards.length}`}</Text>
          <IconButton
            label="Later card"
            icon="chevron-forward"
            hue="accent"
            disabled={place === cards.length - 1}
            onPress={() => setPlace(place + 1)}
          />
        </Row>
      )}
      <Button label="Back to where I was" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Look back" onClose={onClose} footer={footer}>
      {card && <StillStep key={place} step={card} plan={plan} />}
    </Sheet>
  );
}
