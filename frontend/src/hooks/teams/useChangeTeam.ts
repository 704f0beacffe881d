import { ATTEMPTS } from '@stepwell/domain/assessments/attempt';
import { PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { changeTeam, joinTeam, type AskedChange } from '@stepwell/domain/teams/changes';
import { teamView } from '@stepwell/domain/teams/views';
import { useMutation } from '@tanstack/react-query';
import { collectionKey, documentKey } from '../../services/account/queryCache';
import { callKey, useCallAction } from '../app/useCall';
import { useLearner } from '../app/useLearner';
import { useLeaveDiscover } from '../discover/useLeaveDiscover';
import { ACCOUNT_PATH } from '../profile/useAccount';
import { PROGRESS_KEY } from '../progress/useProgress';

/** A change to a team can also change the caller's own pathways, progress and role. */
function useRefreshTeams() {
  const { queryClient } = useLearner();
  return () => {
    for (const queryKey of [
      callKey(teamView),
      collectionKey(PATHWAYS),
      documentKey(ACCOUNT_PATH),
      PROGRESS_KEY,
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}

/** Needs a connection. The team is read again after a failure too, because part of the change may have been made. */
export function useChangeTeam(onDone?: () => void) {
  const { server, outbox, queryClient } = useLearner();
  const mutation = useMutation({
    async mutationFn(change: AskedChange) {
      // These depend on the member's own work, so the server must have all of it first.
      if (change.action === 'leave' || change.action === 'carryOver') await outbox.flush();
      const reply = await server.call(changeTeam, change);
      if (change.action === 'carryOver')
        void queryClient.invalidateQueries({ queryKey: collectionKey(ATTEMPTS) });
      return reply;
    },
    onSuccess: ({ waitingWork }) => (waitingWork ? undefined : onDone?.()),
    onSettled: useRefreshTeams(),
  });
  const { data, variables, mutate } = mutation;
  /** Set when the server has held the change back, because work is waiting for review. */
  const waiting = data?.waitingWork
    ? { count: data.waitingWork, goAhead: () => mutate({ ...variables, evenIfWaiting: true } as AskedChange) }
    : null;
  return { ...mutation, waiting };
}

export function useJoinTeam() {
  const refresh = useRefreshTeams();
  const leaveDiscover = useLeaveDiscover();
  return useCallAction(joinTeam, () => {
    leaveDiscover();
    refresh();
  });
}
