import type { Journey } from '@stepwell/domain/pathways/journey';
import { useState } from 'react';
import { useToday } from '../../hooks/app/useToday';
import { eachOnce, useChoosePathway } from '../../hooks/pathways/useChosenJourney';
import { useCompletedJourneys } from '../../hooks/pathways/usePathways';
import { ChoiceSheet } from '../kit/ChoiceSheet';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Layout';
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
  const options = eachOnce(journeys, completed.data).map((other) => ({
    value: other.pathway.id,
    title: other.pathway.title,
    detail: [describeStanding(other, today), describeDeadline(other, today)].filter(Boolean).join('\n'),
  }));
  return (
    <ChoiceSheet
      title="Your pathways"
      options={options}
      value={journey.pathway.id}
      onChange={choose}
      onClose={onClose}
    >
      {!completed.data && !completed.error && <Skeleton heights={[72]} />}
    </ChoiceSheet>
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
