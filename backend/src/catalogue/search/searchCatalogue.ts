import { isFailure } from '@stepwell/domain/core/failure';
import { searchCatalogue } from '@stepwell/domain/search/contract';
import { openSearch, type Search } from '@stepwell/domain/search/engine';
import { withCourses } from '@stepwell/domain/search/withCourses';
import { endpoint, type CorePorts } from '../../core/endpoint';
import { storedIndex, type StoredIndex } from './indexStore';

/** How long a running function may go on serving an edition after an import replaces it. */
const RECHECK_MS = 3000;
export const CACHED_PAGES = 70;

/** A search that follows the current edition, and keeps its vocabulary and recent pages in memory. */
export function searchCurrentEdition(index: StoredIndex, now: () => number): Search {
  let serving: { editionId: string; search: Search } | null = null;
  let check: { at: number; search: Promise<Search> } | null = null;

  async function openCurrent(): Promise<Search> {
    const { editionId, listings, overview } = await index.readEdition();
    if (serving?.editionId !== editionId) {
      const vocabulary = await index.readVocabulary(editionId);
      serving = { editionId, search: openSearch(vocabulary, index.pageReader(editionId), CACHED_PAGES) };
    }
    return withCourses(serving.search, listings, overview.courseReady);
  }

  const attempt: Search = async (request) => {
    if (!check || now() - check.at >= RECHECK_MS) check = { at: now(), search: openCurrent() };
    try {
      const search = await check.search;
      return await search(request);
    } catch (error) {
      // A missing or replaced catalogue is never remembered: the next search looks again.
      check = null;
      throw error;
    }
  };

  // An import may have removed the edition in use since the last check. A second attempt finds the new one.
  return (request) =>
    attempt(request).catch((error: unknown) =>
      isFailure(error, 'unavailable') ? attempt(request) : Promise.reject(error),
    );
}

export function makeSearchCatalogue({ db, now }: CorePorts) {
  const search = searchCurrentEdition(storedIndex(db), now);
  return endpoint(searchCatalogue, (_caller, request) => search(request));
}
