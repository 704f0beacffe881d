import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { distinctGoals, goalOfResult, type ListedGoal } from '@stepwell/domain/goals/suggestions';
import { canSearch, searchCatalogue } from '@stepwell/domain/search/contract';
import { isTitle } from '@stepwell/domain/suggestions/namedJobs';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useCallQuery } from '../app/useCall';
import { CATALOGUE_TIMING } from '../goals/useCatalogue';

function useJobTitled(query = ''): Loading<ListedGoal[]> {
  const asks = canSearch(query, null);
  const reply = useCallQuery(
    searchCatalogue,
    asks ? { query, tab: 'jobs', limit: 1 } : null,
    CATALOGUE_TIMING,
  );
  const titled = reply.data?.results.filter(({ title }) => isTitle(query, title));
  return { ...reply, data: asks ? titled?.map((result) => goalOfResult(result, 'jobs')) : [] };
}

/** The jobs that a career goal names, which may be none. */
export function useNamedJobs(careerGoal: string): Loading<ListedGoal[]> {
  const asks = canSearch(careerGoal, null);
  const reply = useCallQuery(
    readCatalogue,
    asks ? { view: 'namedJobs', careerGoal } : null,
    CATALOGUE_TIMING,
  );
  const named = reply.data?.view === 'namedJobs' ? reply.data : undefined;
  const first = useJobTitled(named?.unknown[0]);
  const second = useJobTitled(named?.unknown[1]);
  const jobs =
    named && first.data && second.data && distinctGoals([...named.jobs, ...first.data, ...second.data]);
  return loadingFrom([reply, first, second], asks ? jobs : []);
}
