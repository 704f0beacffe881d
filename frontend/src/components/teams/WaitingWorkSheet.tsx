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
      title="Work is waiting for review"
      message={`Nothing has changed yet. You can deal with ${countOf(count, 'piece')} of work first, in the Review tab. If you go ahead, the work gets no decision. Its owner keeps it, and is told.`}
      confirmLabel="Go ahead without reviewing"
      cancelLabel="Not yet"
      danger
      onConfirm={goAhead}
      onClose={onClose}
    />
  );
}
