import { outcomeOf, type ObservationRow } from '@stepwell/domain/teams/observation';
import { Tag } from '../../kit/Tag';

const LOOKS = {
  'Signed off': { icon: 'shield-checkmark', hue: 'good' },
  'Not met yet': { icon: 'time', hue: 'amber' },
  'Struck out': { icon: 'close', hue: 'neutral' },
} as const;

export function OutcomeTag({ observation }: { observation: ObservationRow }) {
  const outcome = outcomeOf(observation);
  return <Tag label={outcome} {...LOOKS[outcome]} />;
}
