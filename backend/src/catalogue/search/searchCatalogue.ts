import { searchCatalogue } from '@stepwell/domain/search/contract';
import { openSearch, type Search } from '@stepwell/domain/search/engine';
import { endpoint, type CorePorts } from '../../core/endpoint';
import { readCurrentEdition } from '../edition';
import { pageReader, readVocabulary } from './indexStore';

/** How long a running function may go on serving an edition after an import replaces it. */
const RECHECK_MS = 3000;
const CACHED_PAGES = 120;

interface Serving {
  editionId: string;
  search: Search;
}

export function makeSearchCatalogue({ db, now }: CorePorts) {
  let serving: Serving | null = null;
  let check: { at: number; search: Promise<Search> } | null = null;

  async function openCurrent(): Promise<Search> {
    const { editionId } = await readCurrentEdition(db);
    if (serving?.editionId !== editionId) {
      const vocabulary = await readVocabulary(db, editionId);
      serving = { editionId, search: openSearch(vocabulary, pageReader(db, editionId), CACHED_PAGES) };
    }
    return serving.search;
  }

  return endpoint(
    searchCatalogue,
    async (_caller, request) => {
      if (!check || now() - check.at >= RECHECK_MS) check = { at: now(), search: openCurrent() };
      try {
        const search = await check.search;
        return await search(request);
      } catch (error) {
        // A missing or replaced catalogue is never remembered: the next search looks again.
        check = null;
        throw error;
      }
    },
    { memory: '1GiB' },
  );
}
