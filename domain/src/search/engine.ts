import { SEARCH_TABS, type SearchReply, type SearchRequest, type SearchTab } from './contract';
import { openLexicon } from './index/lexicon';
import type { SearchIndex, Vocabulary } from './index/shapes';
import { makeShelfCache, type BeginReading, type ReadPages } from './index/shelves';
import { withOpenAlternatives } from './openAlternatives';
import { withCorrections } from './query/parseQuery';
import { makeSpeller } from './query/speller';
import { resultOf } from './rank/present';
import { titleWeights } from './rank/weights';
import { remembering } from './remembering';
import { searchTab, type OpenTab } from './searchTab';
import { findElsewhere, withEachGoal } from './secondLooks';
import { fold } from './text/words';

export type Search = (request: SearchRequest) => Promise<SearchReply>;

/** Prepares each tab's tables when they are first needed. */
function tabOpener(vocabulary: Vocabulary) {
  return remembering((tab: SearchTab): OpenTab => {
    const lexicon = openLexicon(vocabulary, tab);
    return {
      lexicon,
      speller: makeSpeller(lexicon),
      weights: titleWeights(lexicon),
      marks: new Uint32Array(lexicon.words.length),
    };
  });
}

function searchWith(openTab: (tab: SearchTab) => OpenTab, beginReading: BeginReading): Search {
  return async function search(request): Promise<SearchReply> {
    const { query, offset, limit } = request;
    const shelvesOf = beginReading();
    function look(changes: Partial<SearchRequest>, isThorough = false) {
      const tab = openTab(changes.tab ?? request.tab);
      return searchTab({ ...request, ...changes }, tab, shelvesOf(tab.lexicon), isThorough);
    }

    const found = await withEachGoal(await look({}, true), query, look);
    const { hits, corrections, emptyBecause } = found;
    const corrected = withCorrections(fold(query), corrections);
    const reply = {
      results: hits.slice(offset, offset + limit).map((hit) => resultOf(hit, query)),
      total: hits.length,
      nextOffset: offset + limit < hits.length ? offset + limit : null,
      correctedQuery: corrected === fold(query) ? null : corrected,
      partial: hits[0]?.partial ?? false,
      emptyBecause,
      elsewhere: await findElsewhere(found, request, (tab) => openTab(tab).lexicon, look),
    };
    return found.byWholeNumber ? withOpenAlternatives(reply, request, search) : reply;
  };
}

/** Searches one edition of the index, keeping up to `cachedPages` of its pages in memory. */
export function openSearch(vocabulary: Vocabulary, readPages: ReadPages, cachedPages: number): Search {
  return searchWith(tabOpener(vocabulary), makeShelfCache(readPages, cachedPages));
}

export function pagesInMemory({ pages }: SearchIndex): ReadPages {
  return async (tab, token, count) =>
    pages[tab]
      .filter(({ prefixTokens }) => prefixTokens.includes(token))
      .slice(0, count)
      .flatMap(({ rows }) => rows);
}

/** The same search over an index that has not been stored, with every page opened beforehand. */
export async function searchInMemory(index: SearchIndex): Promise<Search> {
  const openTab = tabOpener(index.vocabulary);
  const beginReading = makeShelfCache(pagesInMemory(index), Infinity);
  for (const tab of SEARCH_TABS) {
    const { lexicon } = openTab(tab);
    await Promise.all(
      index.vocabulary.tabs[tab].shelves.map(({ firstToken }) => beginReading()(lexicon)(firstToken)),
    );
  }
  return searchWith(openTab, beginReading);
}
