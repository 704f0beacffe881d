import type { Lexicon, Word } from '../index/lexicon';
import { wordToken, type Shelf } from '../index/shapes';
import type { Reading } from '../query/readings';
import type { Term } from '../query/terms';
import { resultsWith } from './weights';

/** One word whose rows are scored against one reading. */
export interface Lookup {
  reading: Reading;
  word: Word;
  shelf: Shelf | undefined;
  /** About the best fit that such a row can have. */
  promise: number;
}

/** The shelves that one search has chosen to read. */
export type Shelves = Set<Shelf | undefined>;

const MOST_PARTIAL_WORDS = 4;

const bestQuality = ({ matches }: Term) => matches[0]?.quality ?? 0;
const shelfOf = (word: Word | undefined, lexicon: Lexicon) => word && lexicon.shelfOf(wordToken(word.text));

function rarestFirst({ terms }: Reading): Term[] {
  const needed = terms.filter(({ optional, matches }) => !optional && matches.length > 0);
  return needed.sort((a, b) => resultsWith(a) - resultsWith(b));
}

function promiseOf(reading: Reading): number {
  const terms = rarestFirst(reading);
  return terms.reduce((total, term) => total + bestQuality(term) / terms.length, -reading.penalty);
}

function lookupsOf(reading: Reading, terms: Term[], lexicon: Lexicon): Lookup[] {
  const best = promiseOf(reading);
  const { length } = rarestFirst(reading);
  return terms.flatMap((term) =>
    term.matches.map(({ word, quality }) => {
      const promise = best - (bestQuality(term) - quality) / length;
      return { reading, word, shelf: shelfOf(word, lexicon), promise };
    }),
  );
}

/** Of the single pages that answer the likeliest reading, the one that answers most of the others too. */
export function firstShelf(readings: Reading[], lexicon: Lexicon): Shelf | undefined {
  const answering = [...readings]
    .sort((a, b) => promiseOf(b) - promiseOf(a))
    .map((reading) => rarestFirst(reading).map(({ matches }) => shelfOf(matches[0]?.word, lexicon)));
  const votes = (shelf: Shelf | undefined) =>
    shelf?.pageCount === 1 ? answering.filter((shelves) => shelves.includes(shelf)).length : 0;
  return [...(answering[0] ?? [])].sort((a, b) => votes(b) - votes(a))[0];
}

/** A row with every word is filed under each of them, so any one term finds it. The one in hand is free. */
export function lookupsForEveryWord(reading: Reading, inHand: Shelves, lexicon: Lexicon): Lookup[] {
  const unread = (term: Term) =>
    (term.matches.find(({ word }) => !inHand.has(shelfOf(word, lexicon)))?.quality ?? 0) / bestQuality(term);
  const cheapestFirst = rarestFirst(reading).sort((a, b) => unread(a) - unread(b));
  return lookupsOf(reading, cheapestFirst.slice(0, 1), lexicon);
}

export function lookupsForSomeWords(reading: Reading, lexicon: Lexicon): Lookup[] {
  return lookupsOf(reading, rarestFirst(reading).slice(0, MOST_PARTIAL_WORDS), lexicon);
}
