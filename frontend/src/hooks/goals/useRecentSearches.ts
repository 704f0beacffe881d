import { recentSearchesSchema } from '@stepwell/domain/account/draftSchemas';
import { withRecentSearch } from '@stepwell/domain/goals/suggestions';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useDraft } from '../app/useDraft';

type RecentSearch = z.infer<typeof recentSearchesSchema>[number];

/** Searches that led somewhere. They stay on this device. */
export function useRecentSearches() {
  const { draft, save } = useDraft('recent-searches', recentSearchesSchema);
  const remember = useCallback(
    ({ query, tab }: RecentSearch) => {
      if (query) void save(withRecentSearch(draft ?? [], { query, tab }));
    },
    [draft, save],
  );
  return { recent: draft ?? [], remember, forget: () => void save(null) };
}
