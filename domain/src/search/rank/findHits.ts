import { groupBy } from '../../core/lists';
import type { Lexicon } from '../index/lexicon';
import { numberToken, wordToken, type Row } from '../index/shapes';
import type { FetchShelf } from '../index/shelves';
import { isFindable, type Reading } from '../query/readings';
import type { Term } from '../query/terms';
import { firstShelf, lookupsForEveryWord, lookupsForSomeWords, type Lookup, type Shelves } from './lookups';
import { makeScorer } from './scoreRows';
import type { Shortlist } from './shortlist';

/** What one search looks in, and where it puts what it finds. */
export interface Finder {
  lexicon: Lexicon;
  weights: Float32Array;
  /** Room for a number for each word. Searches share it, so it holds nothing across an await. */
  marks: Uint32Array;
  fetchShelf: FetchShelf;
  inHand: Shelves;
  shortlist: Shortlist;
}

/** Below `leastScore`, a title shares only a stray word with the query, and no result is more honest. */
const PARTIAL = { readings: 4, leastScore: 0.4 };
/** A best score under this is no better than a chance match. */
export const CONVINCING_SCORE = 1.15;
/** Beside a convincing result, another page is not worth reading for rows that fit this much worse. */
const UNPROMISING_GAP = 0.16;

/** Gives each needed term a bit, and marks the words that answer it. Returns all of the bits. */
function markTerms(terms: Term[], marks: Uint32Array): number {
  marks.fill(0);
  return terms.reduce((needed, { optional, matches }, place) => {
    for (const { word } of matches) marks[word.id] = (marks[word.id] ?? 0) | (1 << place);
    return optional ? needed : needed | (1 << place);
  }, 0);
}

async function scoreUnder(
  finder: Finder,
  lookups: Lookup[],
  partial: boolean,
  leastScore: number,
): Promise<void> {
  const { lexicon, weights, marks, fetchShelf, inHand, shortlist } = finder;
  // A search may use only so many pages, so the likeliest words ask first.
  lookups.sort((a, b) => b.promise - a.promise);
  const shelves = await Promise.all(lookups.map(({ word }) => fetchShelf(wordToken(word.text))));
  for (const [reading, own] of groupBy(lookups.entries(), ([, lookup]) => lookup.reading)) {
    const score = makeScorer(reading, lexicon, weights, partial);
    const needed = markTerms(partial ? [] : reading.terms, marks);
    for (const [at, { word }] of own) {
      if (shelves[at]) inHand.add(word.shelf);
      for (const row of shelves[at]?.rowsWith(word.id, marks, needed) ?? []) {
        const hit = score(row);
        if (hit && hit.score >= leastScore) shortlist.add(hit);
      }
    }
  }
}

/** Rows with every word of some reading. One page is read first, and others only if they could match it. */
export async function findWithEveryWord(
  finder: Finder,
  readings: Reading[],
  leastScore: number,
): Promise<void> {
  const { inHand, shortlist } = finder;
  const findable = readings.filter(({ terms }) => terms.every(isFindable));
  if (inHand.size === 0 && findable.length > 0) inHand.add(firstShelf(findable));
  const lookups = findable.flatMap((reading) => lookupsForEveryWord(reading, inHand));
  const further = lookups.filter(({ word }) => !inHand.has(word.shelf));
  await scoreUnder(
    finder,
    lookups.filter(({ word }) => inHand.has(word.shelf)),
    false,
    leastScore,
  );

  const best = shortlist.best();
  const leastPromise =
    best && best.score > CONVINCING_SCORE ? Math.min(1, best.fit) - UNPROMISING_GAP : -Infinity;
  await scoreUnder(
    finder,
    further.filter(({ promise }) => promise > leastPromise),
    false,
    leastScore,
  );
}

export function findWithSomeWords(finder: Finder, readings: Reading[]): Promise<void> {
  const lookups = readings.slice(0, PARTIAL.readings).flatMap(lookupsForSomeWords);
  return scoreUnder(finder, lookups, true, PARTIAL.leastScore);
}

/** Each family with such a number, cut down to the members that have it. */
export async function findByNumber({ fetchShelf, shortlist }: Finder, number: string): Promise<void> {
  for (const row of (await fetchShelf(numberToken(number)))?.rows ?? []) {
    const members = row.family?.members.filter(({ id }) => id.toLowerCase().startsWith(number)) ?? [];
    if (!row.family || row.about || members.length === 0) continue;
    shortlist.add({
      row: { ...row, family: { ...row.family, members } },
      score: row.standing,
      fit: 1,
      reading: null,
      partial: false,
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
    if (belongs(row) && row.mainTitle === undefined && !row.about) {
      finder.shortlist.add({ row, score: row.standing, fit: 1, reading: null, partial: false });
    }
  }
}
