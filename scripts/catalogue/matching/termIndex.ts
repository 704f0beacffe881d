import { memoized } from '../collections';
import { termsOf } from '../text/terms';

/** Stems, each with a weight from 0 to 1. */
export type WeightedTerms = Map<string, number>;

export interface Scored<Item> {
  item: Item;
  score: number;
}

export function bestFirst<Item>(scored: Scored<Item>[], leastScore = 0): Scored<Item>[] {
  return scored.filter(({ score }) => score >= leastScore).sort((a, b) => b.score - a.score);
}

/** A term that is in several of the texts keeps its greatest weight. */
export function weighted(...texts: [text: string, weight: number][]): WeightedTerms {
  const weights: WeightedTerms = new Map();
  for (const [text, weight] of texts) {
    for (const term of termsOf(text)) weights.set(term, Math.max(weight, weights.get(term) ?? 0));
  }
  return weights;
}

/** The share of the texts that each term is in. */
export function shares(texts: Iterable<string>[]): WeightedTerms {
  const found: WeightedTerms = new Map();
  for (const terms of texts) {
    for (const term of terms) found.set(term, (found.get(term) ?? 0) + 1 / texts.length);
  }
  return found;
}

interface Match<Item> {
  item: Item;
  /** The share of the query that the item has, from 0 to 1. */
  coverage: number;
  /** The share of the item's name that the query asks for, from 0 to 1. */
  precision: number;
}

interface Posting {
  places: number[];
  strengths: number[];
  /** Whether the query in hand has this term. */
  isAsked: boolean;
  rarity: number;
}

/** Finds the items that cover most of a query, where a rare term counts for more than a common one. */
export function termIndex<Item>(
  items: Item[],
  termsOfItem: (item: Item) => WeightedTerms,
  termsOfName: (item: Item) => string[],
) {
  const rarityAmong = (count: number) => Math.log(1 + items.length / (count + 3));
  const postings = new Map<string, Posting>();
  const postingOf = memoized(
    (): Posting => ({ places: [], strengths: [], isAsked: false, rarity: rarityAmong(0) }),
    postings,
  );
  items.forEach((item, place) => {
    termsOfItem(item).forEach((strength, term) => {
      const { places, strengths } = postingOf(term);
      places.push(place);
      strengths.push(strength);
    });
  });
  for (const posting of postings.values()) posting.rarity = rarityAmong(posting.places.length);
  // Shared between queries, each of which leaves it at zero. A full import makes about 100,000.
  const coverages = new Float32Array(items.length);
  const touched = new Int32Array(items.length);

  const names = items.map((): Posting[] | null => null);

  function precisionOf(item: Item, place: number): number {
    let asked = 0;
    let whole = 0;
    for (const { isAsked, rarity } of (names[place] ??= termsOfName(item).map(postingOf))) {
      whole += rarity;
      if (isAsked) asked += rarity;
    }
    return asked && asked / whole;
  }

  /** Gives the new number of items that are touched. */
  function cover({ places, strengths }: Posting, share: number, touchedBefore: number): number {
    let touchedCount = touchedBefore;
    for (let at = 0; at < places.length; at += 1) {
      const place = places[at] ?? 0;
      const before = coverages[place] ?? 0;
      if (before === 0) touched[touchedCount++] = place;
      coverages[place] = before + share * (strengths[at] ?? 0);
    }
    return touchedCount;
  }

  function collect(touchedCount: number, leastCoverage: number): Match<Item>[] {
    const found = [];
    for (let at = 0; at < touchedCount; at += 1) {
      const place = touched[at] ?? 0;
      const coverage = coverages[place] ?? 0;
      const item = coverage >= leastCoverage && items[place];
      if (item) found.push({ item, coverage, precision: precisionOf(item, place) });
      coverages[place] = 0;
    }
    return found;
  }

  return {
    match(query: WeightedTerms, leastCoverage: number): Match<Item>[] {
      const asked = Array.from(query, ([term, weight]) => ({ posting: postingOf(term), weight }));
      const whole = asked.reduce((sum, { posting, weight }) => sum + weight * posting.rarity, 0);
      let touchedCount = 0;
      for (const { posting, weight } of asked) {
        posting.isAsked = true;
        touchedCount = cover(posting, (weight * posting.rarity) / whole, touchedCount);
      }
      const found = collect(touchedCount, leastCoverage);
      for (const { posting } of asked) posting.isAsked = false;
      return found;
    },
  };
}
