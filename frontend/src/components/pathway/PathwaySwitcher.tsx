import type { Journey } from '@stepwell/domain/pathways/journey';
import { useState } from 'react';
import { useToday } from '../../hooks/app/useToday';
import { useChoosePathway } from '../../hooks/pathways/useChosenJourney';
import { Chip } from '../kit/Chip';
import { Choice } from '../kit/Choice';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { describeDeadline, describeStanding } from './journeyWords';

/** Chooses which pathway the tabs show. With only one, it draws nothing. */
export function PathwaySwitcher({ journey, journeys }: { journey: Journey; journeys: Journey[] }) {
  const [open, setOpen] = useState(false);
  const choose = useChoosePathway();
  const today = useToday();
  if (journeys.length < 2) return null;
  return (
    <Row>
      <Chip
        icon="swap-horizontal"
        label={`Switch pathway (${journeys.length})`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Your pathways" onClose={() => setOpen(false)}>
          <Stack role="radiogroup" aria-label="Your pathways" gap="sm">
            {journeys.map((other) => (
              <Choice
                key={other.pathway.id}
                role="radio"
                title={other.pathway.title}
                detail={[describeStanding(other, today), describeDeadline(other, today)]
                  .filter(Boolean)
                  .join('\n')}
                selected={other.pathway.id === journey.pathway.id}
                onPress={() => {
                  choose(other.pathway.id);
                  setOpen(false);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </Row>
  );
}
