import {
  canSearch,
  searchCatalogue,
  type SearchReply,
  type SearchRequest,
} from '@stepwell/domain/search/contract';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { loadingOf } from '../../utils/loading';
import { callKey } from '../app/useCall';
import { useLearner } from '../app/useLearner';
import { CATALOGUE_TIMING } from './useCatalogue';

const TYPING_PAUSE_MS = 120;

export type SearchTerms = Omit<SearchRequest, 'offset' | 'limit'>;

export const NO_FILTERS = { level: null, sector: null, includeWithdrawn: false, includeEndPoint: false };

const BLANK: SearchTerms = { query: '', tab: 'qualifications', exactWords: false, ...NO_FILTERS };

/** Results carry the terms that found them, because they stay on screen while the next ones load. */
export type Found = SearchReply & { terms: SearchTerms };

const NO_PAGES: InfiniteData<Found, number> = { pages: [], pageParams: [] };

function joinPages({ pages }: InfiniteData<Found>): Found | null {
  return pages[0] ? { ...pages[0], results: pages.flatMap(({ results }) => results) } : null;
}

export type Search = ReturnType<typeof useSearch>;

/** A search box, its filters and its results. Each set of terms has its own cache entry, so a late reply shows nowhere. */
export function useSearch(start: Partial<SearchTerms>) {
  const { server } = useLearner();
  const [terms, setTerms] = useState({ ...BLANK, ...start });
  const [query] = useDebounce(terms.query.trim(), TYPING_PAUSE_MS);
  const asked = { ...terms, query };
  const enabled = canSearch(query, terms.sector);

  const pages = useInfiniteQuery({
    queryKey: [...callKey(searchCatalogue), 'pages', asked],
    queryFn: async ({ pageParam: offset }): Promise<Found> => ({
      ...(await server.call(searchCatalogue, { ...asked, offset })),
      terms: asked,
    }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: joinPages,
    enabled,
    placeholderData: keepPreviousData,
    // An empty box counts as a result, so that the search after it does not begin with the one before it.
    initialData: enabled ? undefined : NO_PAGES,
    gcTime: CATALOGUE_TIMING.staleTime,
    ...CATALOGUE_TIMING,
  });
  const stranded = pages.isPlaceholderData && pages.isPaused;

  return {
    /** What the box and the filters hold now. */
    terms,
    /** The same, as of the last pause in typing. */
    asked,
    /** Whether there is enough to search for. */
    active: canSearch(terms.query, terms.sector),
    found: loadingOf(pages, stranded ? undefined : (pages.data ?? undefined)),
    /** The results on screen are for earlier terms. */
    updating: pages.isPlaceholderData || query !== terms.query.trim(),
    hasMore: pages.hasNextPage,
    loadingMore: pages.isFetchingNextPage,
    loadMore() {
      if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
    },
    change(changes: Partial<SearchTerms>) {
      // "Use my exact words" holds only for the words that it was chosen for.
      setTerms((old) => ({ ...old, ...('query' in changes && { exactWords: false }), ...changes }));
    },
  };
}
