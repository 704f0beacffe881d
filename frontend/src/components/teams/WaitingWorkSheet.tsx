import { countOf } from '@stepwell/domain/core/wording';
import type { useChangeTeam } from '../../hooks/teams/useChangeTeam';
import { ConfirmSheet } from '../kit/ConfirmSheet';

interface WaitingWorkSheetProps {
  waiting: NonNullable<ReturnType<typeof useChangeTeam>['waiting']>;
  onClose: () => void;
}

/** The server has held a change back, because it would take work out of the review queue. */
export function WaitingWorkSheet({ waiting: { count, goAhead }, onClose }: WaitingWorkSheetProps) {
  return (
    <ConfirmSheet
      title={`${countOf(count, 'piece of work is', 'pieces of work are')} waiting for review`}
      message="Nothing has changed yet. You can sign the work off or return it first, in the Review tab. If you go ahead, it goes back to the learner with no decision, and they are told."
      confirmLabel="Go ahead without reviewing"
      cancelLabel="Not yet"
      danger
      onConfirm={goAhead}
      onClose={onClose}
    />
  );
}
