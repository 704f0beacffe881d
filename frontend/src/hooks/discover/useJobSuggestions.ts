import { distinctGoals, goalOfResult } from '@stepwell/domain/goals/suggestions';
import { canSearch, searchCatalogue } from '@stepwell/domain/search/contract';
import { fold } from '@stepwell/domain/search/text/words';
import { useDebounce } from 'use-debounce';
import { useCallQuery } from '../app/useCall';
import { useNamedJobs } from '../suggestions/useNamedJobs';

const TYPING_PAUSE_MS = 250;
const SUGGESTIONS = 4;

/** The jobs that the typed words name, and then the titles that they could be the start of. */
export function useJobSuggestions(typed: string) {
  const [query] = useDebounce(typed, TYPING_PAUSE_MS);
  const asks = canSearch(query, null);
  const named = useNamedJobs(query);
  const found = useCallQuery(searchCatalogue, asks ? { query, tab: 'jobs', limit: SUGGESTIONS } : null);
  const begun = (found.data?.results ?? [])
    .filter(({ title }) => ` ${fold(title)}`.includes(` ${fold(query)}`))
    .map((result) => goalOfResult(result, 'jobs'));
  const error = named.error ?? found.error;
  const searching = asks && !(named.data && found.data) && !error;
  const jobs = searching ? [] : distinctGoals([...(named.data ?? []), ...begun]).slice(0, SUGGESTIONS);
  return { jobs, error, searching };
}
