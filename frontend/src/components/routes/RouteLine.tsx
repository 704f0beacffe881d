import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { useStepTaughtBy } from '../../hooks/routes/useMyRoute';
import { Text } from '../kit/Text';

/** For a gradient card: the job that a pathway leads to, if it is on the learner's route. */
export function RouteLine({ pathway }: { pathway: Pathway }) {
  const job = useStepTaughtBy(pathway)?.job;
  if (!job) return null;
  return (
    <Text variant="label" tone="onFill">
      On your route to {job}
    </Text>
  );
}
