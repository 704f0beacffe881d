import type { Callable, InputOf, OutputOf } from '@stepwell/domain/core/callable';
import { isFailure } from '@stepwell/domain/core/failure';
import { isMap } from '@stepwell/domain/core/upgrades';
import { myTeamsView } from '@stepwell/domain/teams/views';
import { useQuery } from '@tanstack/react-query';
import { useIsShowing } from '../../components/kit/useIsShowing';
import { loadingOf, type Loading } from '../../utils/loading';
import { callKey } from '../app/useCall';
import { useLearner } from '../app/useLearner';

/** A table stays on screen while a new search or page loads. An empty one does not, as it would say that nobody is there. */
function unlessEmpty<Reply>(previous: Reply): Reply | undefined {
  return isMap(previous) && Array.isArray(previous.rows) && previous.rows.length === 0 ? undefined : previous;
}

const LIVE = { refetchInterval: 60_000, gcTime: 10 * 60_000, placeholderData: unlessEmpty };

const KINDS = {
  live: LIVE,
  /** Also saved on the device, so only for views that hold nobody else's marks. */
  kept: { ...LIVE, gcTime: Infinity, meta: { keep: true } },
  /** Never changes while it is being read or copied. */
  still: { refetchOnWindowFocus: false, refetchOnReconnect: false, gcTime: 0 },
};

/** One view of a team. Other people change it, so it is read again on every return and each minute. */
export function useTeamView<View extends Callable>(
  view: View,
  input: InputOf<View>,
  kind: keyof typeof KINDS = 'live',
): Loading<OutputOf<View>> {
  const { server } = useLearner();
  const query = useQuery({
    queryKey: [...callKey(view), input],
    queryFn: () => server.call(view, input),
    subscribed: useIsShowing(),
    staleTime: 0,
    ...KINDS[kind],
  });
  const lostAccess = isFailure(query.error, 'forbidden', 'notFound');
  const stranded = query.isPlaceholderData && query.isPaused;
  return loadingOf(query, lostAccess || stranded ? undefined : query.data);
}

export function useMyTeams() {
  return useTeamView(myTeamsView, { view: 'myTeams' }, 'kept');
}
