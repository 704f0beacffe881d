import { PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { changeTeam } from '@stepwell/domain/teams/changes';
import { useQuery } from '@tanstack/react-query';
import { collectionKey } from '../../services/account/queryCache';
import { useLearner } from '../app/useLearner';
import { useToday } from '../app/useToday';
import { useProgress } from '../progress/useProgress';

/** Starts any renewal that the nightly job has not reached, so that no pass runs out unannounced. */
export function useOwnRenewals(): void {
  const { server, queryClient } = useLearner();
  const mayHoldPass = (useProgress().data?.summary.totals.pathwaysCompleted ?? 0) > 0;
  useQuery({
    queryKey: ['ownRenewals', useToday()],
    async queryFn() {
      const { renewed = false } = await server.call(changeTeam, { action: 'startMyRenewals' });
      if (renewed) await queryClient.invalidateQueries({ queryKey: collectionKey(PATHWAYS) });
      return renewed;
    },
    enabled: mayHoldPass,
    staleTime: Infinity,
  });
}
