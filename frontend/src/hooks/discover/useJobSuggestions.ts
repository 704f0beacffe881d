import { canSearch, searchCatalogue } from '@stepwell/domain/search/contract';
import { useDebounce } from 'use-debounce';
import { useCallQuery } from '../app/useCall';

const TYPING_PAUSE_MS = 250;
const SUGGESTIONS = 4;

/** Jobs that match what is being typed. */
export function useJobSuggestions(typed: string) {
  const [query] = useDebounce(typed, TYPING_PAUSE_MS);
  const asks = canSearch(query, null);
  const { data, error } = useCallQuery(
    searchCatalogue,
    asks ? { query, tab: 'jobs', limit: SUGGESTIONS } : null,
  );
  return { data, error, searching: asks && !data && !error };
}
