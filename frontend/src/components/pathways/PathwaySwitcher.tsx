import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useState } from 'react';
import { useToday } from '../../hooks/app/useToday';
import { eachOnce, useChoosePathway } from '../../hooks/pathways/useChosenPathway';
import { useCompletedPathways } from '../../hooks/pathways/usePathways';
import { useProgress } from '../../hooks/progress/useProgress';
import { ChoiceSheet } from '../kit/ChoiceSheet';
import { Chip } from '../kit/Chip';
import { Row } from '../kit/Layout';
import { Skeleton } from '../kit/Skeleton';
import { describeDeadline, describeStanding } from './pathwayWords';

interface SwitcherProps {
  livePathway: LivePathway;
  livePathways: LivePathway[];
}

function PathwaySheet({ livePathway, livePathways, onClose }: SwitcherProps & { onClose: () => void }) {
  const completed = useCompletedPathways('all');
  const choose = useChoosePathway();
  const today = useToday();
  const options = eachOnce(livePathways, completed.data).map((other) => ({
    value: other.pathway.id,
    title: other.pathway.title,
    detail: [
      other.pathway.putAway ? 'Put away' : describeStanding(other, today),
      describeDeadline(other, today),
    ]
      .filter(Boolean)
      .join('\n'),
  }));
  return (
    <ChoiceSheet
      title="Your pathways"
      options={options}
      value={livePathway.pathway.id}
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
  // Only the latest finished pathway is loaded until the sheet opens.
  const finished = useProgress().data?.summary.totals.pathwaysCompleted ?? 0;
  if (props.livePathways.length < 2 && finished < 2) return null;
  return (
    <Row>
      <Chip icon="swap-horizontal" label="Switch pathway" onPress={() => setOpen(true)} />
      {open && <PathwaySheet {...props} onClose={() => setOpen(false)} />}
    </Row>
  );
}
