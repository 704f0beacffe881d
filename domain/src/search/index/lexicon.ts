import { append } from '../../core/lists';
import { sumBy } from '../../core/numbers';
import { SEARCH_TABS, type SearchTab } from '../contract';
import { UNDERSTOOD_WORDS } from '../query/understoodWords';
import { rootOf, singularOf } from '../../core/stems';
import type { Shelf, Vocabulary } from './shapes';

export interface Word {
  id: number;
  text: string;
  /** How many of this tab's results have it. */
  count: number;
}

/** One tab's view of the vocabulary. */
export interface Lexicon {
  tab: SearchTab;
  resultCount: number;
  /** Every word of every tab, in order of id. */
  words: Word[];
  find(text: string): Word | undefined;
  /** Common enough, on any tab, to be spelt as meant. The sources have misspellings of their own. */
  isTrusted(text: string): boolean;
  /** The tab's words that start so. */
  startingWith(prefix: string): Word[];
  /** The tab's words with the same root. */
  relativesOf(text: string): Word[];
  shelfOf(token: string): Shelf | undefined;
  /** The first id of the words that are filed there, and the one after the last. */
  wordIdsOn(shelf: Shelf): [number, number];
}

const TRUSTED_COUNT = 4;

const isUnderstood = (text: string) => SEARCH_TABS.some((tab) => UNDERSTOOD_WORDS[tab].has(text));

/** The place of the first item that passes, in a list where all later ones pass too. */
function firstPassing<T>(items: T[], passes: (item: T) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const item = items[middle];
    if (item !== undefined && passes(item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function openLexicon(vocabulary: Vocabulary, tab: SearchTab): Lexicon {
  const { resultCount, counts, shelves } = vocabulary.tabs[tab];
  const words = vocabulary.words.map((text, id) => ({ id, text, count: counts[id] ?? 0 }));
  const placeOf = (text: string) => firstPassing(words, (word) => word.text >= text);
  const countOnAllTabs = ({ id }: Word) =>
    sumBy(SEARCH_TABS, (each) => vocabulary.tabs[each].counts[id] ?? 0);

  const byRoot = new Map<string, Word[]>();
  for (const word of words.filter(({ count }) => count > 0)) {
    const root = rootOf(word.text);
    append(byRoot, root, word);
  }

  function find(text: string) {
    const word = words[placeOf(text)];
    return word?.text === text ? word : undefined;
  }

  return {
    tab,
    resultCount,
    words,
    find,
    isTrusted(text) {
      const word = find(text);
      const understood = isUnderstood(text) || isUnderstood(singularOf(text));
      return understood || (word !== undefined && countOnAllTabs(word) >= TRUSTED_COUNT);
    },
    startingWith: (prefix) =>
      words.slice(placeOf(prefix), placeOf(`${prefix}~`)).filter(({ count }) => count > 0),
    relativesOf: (text) => byRoot.get(rootOf(text)) ?? [],
    shelfOf: (token) => shelves[firstPassing(shelves, ({ firstToken }) => firstToken > token) - 1],
    wordIdsOn(shelf) {
      const next = shelves[shelves.indexOf(shelf) + 1];
      return [placeOf(shelf.firstToken), next ? placeOf(next.firstToken) : words.length];
    },
  };
}
