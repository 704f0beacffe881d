import type { InputOf } from '@stepwell/domain/core/callable';
import { PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { changeTeam, joinTeam } from '@stepwell/domain/teams/changes';
import { teamView } from '@stepwell/domain/teams/views';
import { useMutation } from '@tanstack/react-query';
import { collectionKey, documentKey } from '../../services/account/queryCache';
import { callKey, useCallAction } from '../app/useCall';
import { useLearner } from '../app/useLearner';
import { useLeaveDiscover } from '../discover/useLeaveDiscover';
import { ACCOUNT_PATH } from '../profile/useAccount';

/** A change to a team can also change the caller's own pathways and role. */
function useRefreshTeams() {
  const { queryClient } = useLearner();
  return () => {
    for (const queryKey of [callKey(teamView), collectionKey(PATHWAYS), documentKey(ACCOUNT_PATH)]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}

/** Needs a connection. The team is read again after a failure too, because part of the change may have been made. */
export function useChangeTeam(onDone?: () => void) {
  const { server, outbox } = useLearner();
  return useMutation({
    async mutationFn(change: InputOf<typeof changeTeam>) {
      // Work done as a member reaches the team before they leave it.
      if (change.action === 'leave') await outbox.flush();
      await server.call(changeTeam, change);
    },
    onSuccess: onDone,
    onSettled: useRefreshTeams(),
  });
}

export function useJoinTeam() {
  const refresh = useRefreshTeams();
  const leaveDiscover = useLeaveDiscover();
  return useCallAction(joinTeam, () => {
    leaveDiscover();
    refresh();
  });
}
