import type { Word } from '../index/lexicon';
import type { Shelf } from '../index/shapes';
import type { Reading } from '../query/readings';
import type { Term } from '../query/terms';
import { resultsWith } from './weights';

/** One word whose rows are scored against one reading. */
export interface Lookup {
  reading: Reading;
  word: Word;
  /** About the best fit that such a row can have. */
  promise: number;
}

/** The shelves that one search has chosen to read. */
export type Shelves = Set<Shelf | undefined>;

const MOST_PARTIAL_WORDS = 4;

const bestQuality = ({ matches }: Term) => matches[0]?.quality ?? 0;

function rarestFirst({ terms }: Reading): Term[] {
  const needed = terms.filter(({ optional, matches }) => !optional && matches.length > 0);
  return needed.sort((a, b) => resultsWith(a) - resultsWith(b));
}

/** The terms that have every row of a reading filed under them, or else the rarest. */
function findersOf(reading: Reading): Term[] {
  const terms = rarestFirst(reading);
  const complete = terms.filter(({ matches }) => !matches.some(({ word }) => word.isCrowded));
  return complete.length > 0 ? complete : terms.slice(0, 1);
}

function promiseOf(reading: Reading): number {
  const terms = rarestFirst(reading);
  return terms.reduce((total, term) => total + bestQuality(term) / terms.length, -reading.penalty);
}

function lookupsOf(reading: Reading, terms: Term[]): Lookup[] {
  const best = promiseOf(reading);
  const { length } = rarestFirst(reading);
  return terms.flatMap((term) =>
    term.matches.map(({ word, quality }) => {
      const promise = best - (bestQuality(term) - quality) / length;
      return { reading, word, promise };
    }),
  );
}

/** Of the single pages that answer the likeliest reading, the one that answers most of the others too. */
export function firstShelf(readings: Reading[]): Shelf | undefined {
  const answering = [...readings]
    .sort((a, b) => promiseOf(b) - promiseOf(a))
    .map((reading) => findersOf(reading).map(({ matches }) => matches[0]?.word.shelf));
  const votes = (shelf: Shelf | undefined) =>
    shelf?.pageCount === 1 ? answering.filter((shelves) => shelves.includes(shelf)).length : 0;
  return [...(answering[0] ?? [])].sort((a, b) => votes(b) - votes(a))[0];
}

/** A row with every word is filed under each of them, so any one term finds it. The one in hand is free. */
export function lookupsForEveryWord(reading: Reading, inHand: Shelves): Lookup[] {
  const unread = (term: Term) =>
    (term.matches.find(({ word }) => !inHand.has(word.shelf))?.quality ?? 0) / bestQuality(term);
  const cheapestFirst = findersOf(reading).sort((a, b) => unread(a) - unread(b));
  return lookupsOf(reading, cheapestFirst.slice(0, 1));
}

export function lookupsForSomeWords(reading: Reading): Lookup[] {
  return lookupsOf(reading, findersOf(reading).slice(0, MOST_PARTIAL_WORDS));
}
