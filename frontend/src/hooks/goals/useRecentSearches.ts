import { withRecentSearch } from '@stepwell/domain/goals/suggestions';
import { searchTabSchema } from '@stepwell/domain/search/contract';
import { useCallback } from 'react';
import { z } from 'zod';
import { useDraft } from '../app/useDraft';

const recentSchema = z.array(z.object({ query: z.string(), tab: searchTabSchema }));
type RecentSearch = z.infer<typeof recentSchema>[number];

/** Searches that led somewhere. They stay on this device. */
export function useRecentSearches() {
  const { draft, save } = useDraft('recent-searches', recentSchema);
  const remember = useCallback(
    ({ query, tab }: RecentSearch) => {
      if (query) void save(withRecentSearch(draft ?? [], { query, tab }));
    },
    [draft, save],
  );
  return { recent: draft ?? [], remember, forget: () => void save(null) };
}
