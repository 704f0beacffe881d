import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import type { JobList } from '@stepwell/domain/suggestions/jobList';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useCallQuery } from '../app/useCall';
import { useToday } from '../app/useToday';
import { CATALOGUE_TIMING } from '../goals/useCatalogue';
import { useDeclaredSkills } from '../goals/useHoldings';
import { useSavedRoute } from '../routes/useSavedRoute';

/** Every job with a guide, and how far it is from this learner. The last list stays while a new one is fetched. */
export function useJobList(wanted = true): Loading<JobList> {
  const today = useToday();
  const route = useSavedRoute();
  const declared = useDeclaredSkills();
  const reply = useCallQuery(
    readCatalogue,
    wanted && route.data && declared.data
      ? {
          view: 'jobList',
          start: route.data.start,
          marks: Object.entries(route.data.marks).map(([id, mark]) => ({ id, mark })),
          pastJobs: declared.data.pastJobs ?? [],
          today,
        }
      : null,
    { ...CATALOGUE_TIMING, showLast: true },
  );
  return loadingFrom([route, declared, reply], reply.data?.view === 'jobList' ? reply.data.list : undefined);
}
