import type { Lexicon } from '../index/lexicon';
import { numberToken, wordToken, type Row } from '../index/shapes';
import type { FetchShelf } from '../index/shelves';
import { isFindable, type Reading } from '../query/readings';
import type { Term } from '../query/terms';
import { makeScorer } from './scoreRows';
import type { Shortlist } from './shortlist';
import { resultsWith } from './weights';

/** What one search looks in, and where it puts what it finds. */
export interface Finder {
  lexicon: Lexicon;
  weights: Float32Array;
  fetchShelf: FetchShelf;
  shortlist: Shortlist;
}

/** Below `leastScore`, a title shares only a stray word with the query, and no result is more honest. */
const PARTIAL = { readings: 4, words: 4, leastScore: 0.4 };

function rarestFirst({ terms }: Reading): Term[] {
  const needed = terms.filter(({ optional, matches }) => !optional && matches.length > 0);
  return needed.sort((a, b) => resultsWith(a) - resultsWith(b));
}

async function scoreUnder(
  finder: Finder,
  readings: Reading[],
  partial: boolean,
  leastScore: number,
): Promise<void> {
  const { lexicon, weights, fetchShelf, shortlist } = finder;
  const lookups = readings.flatMap((reading) => {
    const score = makeScorer(reading, lexicon, weights, partial);
    const matches = rarestFirst(reading)
      .slice(0, partial ? PARTIAL.words : 1)
      .flatMap((term) => term.matches);
    return matches.map(({ word, quality }) => ({ word, score, promise: quality - reading.penalty }));
  });
  // A search may use only so many pages, so the likeliest words ask first.
  lookups.sort((a, b) => b.promise - a.promise);
  const shelves = await Promise.all(lookups.map(({ word }) => fetchShelf(wordToken(word.text))));
  lookups.forEach(({ word, score }, at) => {
    for (const row of shelves[at]?.rowsWith.get(word.id) ?? []) {
      const hit = score(row);
      if (hit && hit.score >= leastScore) shortlist.add(hit);
    }
  });
}

/** Rows with every word of some reading. They all have its rarest word, so only that word's pages are read. */
export function findWithEveryWord(finder: Finder, readings: Reading[], leastScore: number): Promise<void> {
  const findable = readings.filter(({ terms }) => terms.every(isFindable));
  return scoreUnder(finder, findable, false, leastScore);
}

export function findWithSomeWords(finder: Finder, readings: Reading[]): Promise<void> {
  return scoreUnder(finder, readings.slice(0, PARTIAL.readings), true, PARTIAL.leastScore);
}

/** Each family with such a number, cut down to the members that have it. */
export async function findByNumber({ fetchShelf, shortlist }: Finder, number: string): Promise<void> {
  for (const row of (await fetchShelf(numberToken(number)))?.rows ?? []) {
    const members = row.family?.members.filter(({ id }) => id.toLowerCase().startsWith(number)) ?? [];
    if (!row.family || members.length === 0) continue;
    shortlist.add({
      row: { ...row, family: { ...row.family, members } },
      score: row.standing,
      fit: 1,
      reading: null,
    });
  }
}

/** Lists a sector or a level. Its page may hold other rows too, so `belongs` picks them out. */
export async function findListed(
  finder: Finder,
  token: string,
  belongs: (row: Row) => boolean,
): Promise<void> {
  for (const row of (await finder.fetchShelf(token))?.rows ?? []) {
    if (belongs(row) && row.mainTitle === undefined) {
      finder.shortlist.add({ row, score: row.standing, fit: 1, reading: null });
    }
  }
}
