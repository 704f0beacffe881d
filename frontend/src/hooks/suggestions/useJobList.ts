import { withDistances, type JobList } from '@stepwell/domain/suggestions/jobList';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchJobList, readKeptJobList } from '../../services/account/keptJobList';
import { loadingFrom, loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useToday } from '../app/useToday';
import { CATALOGUE_TIMING } from '../goals/useCatalogue';
import { useDeclaredSkills } from '../goals/useHoldings';
import { useSavedRoute } from '../routes/useSavedRoute';

const LAST_LIST = ['lastJobList'];

/**
 * Every job with a guide, and how far it is from this learner. The device's last list shows until a new one
 * comes. If none can, `error` says why.
 */
export function useJobList(wanted = true): Loading<JobList> {
  const { server, store, queryClient } = useLearner();
  const today = useToday();
  const route = useSavedRoute();
  const declared = useDeclaredSkills();
  const request =
    wanted && route.data && declared.data
      ? {
          view: 'jobList' as const,
          start: route.data.start,
          marks: Object.entries(route.data.marks).map(([id, mark]) => ({ id, mark })),
          pastJobs: declared.data.pastJobs ?? [],
          today,
        }
      : null;
  const last = useQuery({
    queryKey: LAST_LIST,
    queryFn: wanted ? () => readKeptJobList(store) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
  });
  const fresh = useQuery({
    queryKey: ['jobList', request],
    queryFn: request
      ? async () => {
          const fetched = await fetchJobList({ server, store }, request);
          queryClient.setQueryData(LAST_LIST, fetched);
          return fetched;
        }
      : skipToken,
    ...CATALOGUE_TIMING,
    gcTime: CATALOGUE_TIMING.staleTime,
  });
  const parts = fresh.data ?? last.data;
  const list = useMemo(() => (parts ? withDistances(parts.briefs, parts.distances) : undefined), [parts]);
  return loadingFrom([route, declared, loadingOf(fresh, fresh.data)], list);
}
