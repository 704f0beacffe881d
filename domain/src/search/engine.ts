import { SEARCH_TABS, type SearchReply, type SearchRequest, type SearchTab } from './contract';
import { openLexicon } from './index/lexicon';
import { levelToken, sectorToken, type SearchIndex, type Vocabulary } from './index/shapes';
import { makeShelfCache, type ReadPages } from './index/shelves';
import { withOpenAlternatives } from './openAlternatives';
import { parseQuery, withCorrections, type ParsedQuery } from './query/parseQuery';
import { readingsOf } from './query/readings';
import type { QueryWord } from './query/sentences';
import { makeSpeller } from './query/speller';
import type { Reader } from './query/terms';
import {
  CONVINCING_SCORE,
  findByNumber,
  findListed,
  findWithEveryWord,
  findWithSomeWords,
  type Finder,
} from './rank/findHits';
import { correctionsFor, resultOf } from './rank/present';
import { makeShortlist } from './rank/shortlist';
import { titleWeights } from './rank/weights';
import { suitsLevel } from './text/levelPhrases';
import { fold } from './text/words';

export type Search = (request: SearchRequest) => Promise<SearchReply>;

/** A real word is changed only for a title that then fits closely. */
const OVERRULING_SCORE = 1.05;
/** A title that has every word but scores under this has them by accident, so the nearest are added. */
const ACCIDENTAL_SCORE = 0.7;

const WHOLE_NUMBER_LENGTH = 8;
/** A whole number names one qualification, so nothing hides it. */
const UNFILTERED = { level: null, sector: null, includeWithdrawn: true, includeEndPoint: true };

function remembering<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? compute(key);
    known.set(key, value);
    return value;
  };
}

/** Loosens step by step until something is found. True when the results lack some of the words. */
async function findWords(finder: Finder, words: QueryWord[], reader: Reader): Promise<boolean> {
  const { best } = finder.shortlist;
  const readings = readingsOf(words, reader);
  await findWithEveryWord(finder, readings, 0);
  const enough = words.length > 1 ? CONVINCING_SCORE : 0;
  if (reader.leeway === 'exact' || (best()?.score ?? 0) > enough) return false;
  await findWithEveryWord(finder, readingsOf(words, { ...reader, leeway: 'doubting' }), OVERRULING_SCORE);
  const whole = best();
  if (whole && whole.score > ACCIDENTAL_SCORE) return false;
  await findWithSomeWords(finder, readings);
  return best() !== whole;
}

async function find(
  finder: Finder,
  request: SearchRequest,
  parsed: ParsedQuery,
  reader: Reader,
): Promise<boolean> {
  const { number, level, words } = parsed;
  const { query, tab, sector } = request;
  if (number !== null && tab === 'qualifications') await findByNumber(finder, number);
  else if (words.length > 0) return findWords(finder, words, reader);
  else if (level !== null && tab === 'qualifications') {
    await findListed(finder, levelToken(level), (row) => suitsLevel(row.level, level));
  } else if (sector !== null && query.trim() === '') {
    await findListed(finder, sectorToken(sector), (row) => row.sector === sector);
  }
  return false;
}

/** Prepares each tab's tables when they are first needed. */
function tabOpener(vocabulary: Vocabulary, readPages: ReadPages, cachedPages: number) {
  const beginReading = makeShelfCache(readPages, cachedPages);
  return remembering((tab: SearchTab) => {
    const lexicon = openLexicon(vocabulary, tab);
    return { lexicon, speller: makeSpeller(lexicon), weights: titleWeights(lexicon), beginReading };
  });
}

function searchWith(openTab: ReturnType<typeof tabOpener>): Search {
  return async function search(request): Promise<SearchReply> {
    const { query, offset, limit } = request;
    const { lexicon, speller, weights, beginReading } = openTab(request.tab);
    const reader: Reader = {
      lexicon,
      suggest: remembering(speller),
      leeway: request.exactWords ? 'exact' : 'usual',
    };
    const parsed = parseQuery(query, reader);
    const byWholeNumber = request.tab === 'qualifications' && parsed.number?.length === WHOLE_NUMBER_LENGTH;
    const shortlist = makeShortlist(byWholeNumber ? { ...request, ...UNFILTERED } : request, parsed.level);
    const finder: Finder = {
      lexicon,
      weights,
      shortlist,
      inHand: new Set(),
      fetchShelf: beginReading(lexicon),
    };
    const partial = await find(finder, request, parsed, reader);

    const hits = shortlist.ranked();
    const corrections = hits[0] ? [...parsed.corrections, ...correctionsFor(hits[0])] : [];
    const corrected = withCorrections(fold(query), corrections);
    const reply = {
      results: hits.slice(offset, offset + limit).map((hit) => resultOf(hit, query)),
      total: hits.length,
      nextOffset: offset + limit < hits.length ? offset + limit : null,
      correctedQuery: corrected === fold(query) ? null : corrected,
      partial: partial && hits.length > 0,
      emptyBecause: shortlist.emptyBecause(),
    };
    return byWholeNumber ? withOpenAlternatives(reply, request, search) : reply;
  };
}

/** Searches one edition of the index, keeping up to `cachedPages` of its pages in memory. */
export function openSearch(vocabulary: Vocabulary, readPages: ReadPages, cachedPages: number): Search {
  return searchWith(tabOpener(vocabulary, readPages, cachedPages));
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
  const openTab = tabOpener(index.vocabulary, pagesInMemory(index), Infinity);
  for (const tab of SEARCH_TABS) {
    const { lexicon, beginReading } = openTab(tab);
    await Promise.all(
      index.vocabulary.tabs[tab].shelves.map(({ firstToken }) => beginReading(lexicon)(firstToken)),
    );
  }
  return searchWith(openTab);
}
