import { append } from '../../core/lists';
import { sumBy } from '../../core/numbers';
import { SEARCH_TABS, type SearchTab } from '../contract';
import { UNDERSTOOD_WORDS } from '../query/understoodWords';
import { rootOf, singularOf } from '../../core/stems';
import { isEnglish } from '../text/english';
import { wordToken, type Shelf, type Vocabulary } from './shapes';

export interface Word {
  id: number;
  text: string;
  /** How many of this tab's results have it. */
  count: number;
  /** Only its likeliest rows are filed under it. */
  isCrowded: boolean;
  shelf: Shelf | undefined;
}

/** One tab's view of the vocabulary. */
export interface Lexicon {
  tab: SearchTab;
  resultCount: number;
  hasMeanings: boolean;
  /** Every word of every tab, in order of id. */
  words: Word[];
  find(text: string): Word | undefined;
  /** An English word, or common enough on any tab to be spelt as meant. The sources have misspellings of their own. */
  isTrusted(text: string): boolean;
  /** The tab's words that start so. */
  startingWith(prefix: string): Word[];
  /** The tab's words with the same root. */
  relativesOf(text: string): Word[];
  /** The two words that some title has in place of this one. */
  spacedForm(text: string): string[] | undefined;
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
  const { resultCount, counts, shelves, hasMeanings, spaced } = vocabulary.tabs[tab];
  const shelfOf = (token: string) =>
    shelves[firstPassing(shelves, ({ firstToken }) => firstToken > token) - 1];
  const crowded = new Set(vocabulary.tabs[tab].crowded);
  const words = vocabulary.words.map((text, id) => ({
    id,
    text,
    count: counts[id] ?? 0,
    isCrowded: crowded.has(id),
    shelf: shelfOf(wordToken(text)),
  }));
  const placeOf = (text: string) => firstPassing(words, (word) => word.text >= text);
  const countOnAllTabs = ({ id }: Word) =>
    sumBy(SEARCH_TABS, (each) => vocabulary.tabs[each].counts[id] ?? 0);

  const byRoot = new Map<string, Word[]>();
  for (const word of words.filter(({ count }) => count > 0)) {
    const root = rootOf(word.text);
    append(byRoot, root, word);
  }

  const byText = new Map(words.map((word) => [word.text, word]));
  const find = (text: string) => byText.get(text);
  const spacedForms = new Map(spaced.map((pair) => [singularOf(pair.replace(' ', '')), pair.split(' ')]));

  return {
    tab,
    resultCount,
    hasMeanings,
    words,
    find,
    isTrusted(text) {
      const word = find(text);
      const understood = isEnglish(text) || isUnderstood(text) || isUnderstood(singularOf(text));
      return understood || (word !== undefined && countOnAllTabs(word) >= TRUSTED_COUNT);
    },
    startingWith: (prefix) =>
      words.slice(placeOf(prefix), placeOf(`${prefix}~`)).filter(({ count }) => count > 0),
    relativesOf: (text) => byRoot.get(rootOf(text)) ?? [],
    spacedForm: (text) => spacedForms.get(singularOf(text)),
    shelfOf,
    wordIdsOn(shelf) {
      const next = shelves[shelves.indexOf(shelf) + 1];
      return [placeOf(shelf.firstToken), next ? placeOf(next.firstToken) : words.length];
    },
  };
}
