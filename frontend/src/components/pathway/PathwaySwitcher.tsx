import type { Journey } from '@stepwell/domain/pathways/journey';
import { useState } from 'react';
import { useToday } from '../../hooks/app/useToday';
import { eachOnce, useChoosePathway } from '../../hooks/pathways/useChosenJourney';
import { useCompletedJourneys } from '../../hooks/pathways/usePathways';
import { Chip } from '../kit/Chip';
import { Choice } from '../kit/Choice';
import { Row, Stack } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Skeleton } from '../kit/Skeleton';
import { describeDeadline, describeStanding } from './journeyWords';

interface SwitcherProps {
  journey: Journey;
  journeys: Journey[];
}

function PathwaySheet({ journey, journeys, onClose }: SwitcherProps & { onClose: () => void }) {
  const completed = useCompletedJourneys('all');
  const choose = useChoosePathway();
  const today = useToday();
  return (
    <Sheet title="Your pathways" onClose={onClose}>
      <Stack role="radiogroup" aria-label="Your pathways" gap="sm">
        {eachOnce(journeys, completed.data).map((other) => (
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
              onClose();
            }}
          />
        ))}
      </Stack>
      {!completed.data && !completed.error && <Skeleton heights={[72]} />}
    </Sheet>
  );
}

/** Chooses which pathway the tabs show. With only one, it draws nothing. */
export function PathwaySwitcher(props: SwitcherProps) {
  const [open, setOpen] = useState(false);
  if (props.journeys.length < 2) return null;
  return (
    <Row>
      <Chip icon="swap-horizontal" label="Switch pathway" onPress={() => setOpen(true)} />
      {open && <PathwaySheet {...props} onClose={() => setOpen(false)} />}
    </Row>
  );
}
