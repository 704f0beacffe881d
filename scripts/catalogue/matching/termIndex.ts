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

/** Finds the items that cover most of a query, where a rare term counts for more than a common one. */
export function termIndex<Item>(
  items: Item[],
  termsOfItem: (item: Item) => WeightedTerms,
  termsOfName: (item: Item) => string[],
) {
  const postings = new Map<string, { places: number[]; strengths: number[] }>();
  items.forEach((item, place) => {
    termsOfItem(item).forEach((strength, term) => {
      const posting = postings.get(term) ?? { places: [], strengths: [] };
      if (posting.places.push(place) === 1) postings.set(term, posting);
      posting.strengths.push(strength);
    });
  });
  // Shared between queries, each of which leaves it at zero. A full import makes about 100,000.
  const coverages = new Float32Array(items.length);
  const touched = new Int32Array(items.length);

  const rarity = memoized((term: string) =>
    Math.log(1 + items.length / ((postings.get(term)?.places.length ?? 0) + 3)),
  );

  const names = items.map((): { term: string; weight: number }[] | null => null);

  function precisionOf(item: Item, place: number, query: WeightedTerms): number {
    const name = (names[place] ??= termsOfName(item).map((term) => ({ term, weight: rarity(term) })));
    let asked = 0;
    let whole = 0;
    for (const { term, weight } of name) {
      whole += weight;
      if (query.has(term)) asked += weight;
    }
    return asked && asked / whole;
  }

  return {
    rarity,

    match(query: WeightedTerms, leastCoverage: number): Match<Item>[] {
      const whole = [...query].reduce((sum, [term, weight]) => sum + weight * rarity(term), 0);
      let touchedCount = 0;
      for (const [term, weight] of query) {
        const share = (weight * rarity(term)) / whole;
        const { places, strengths } = postings.get(term) ?? { places: [], strengths: [] };
        for (let at = 0; at < places.length; at += 1) {
          const place = places[at] ?? 0;
          const before = coverages[place] ?? 0;
          if (before === 0) touched[touchedCount++] = place;
          coverages[place] = before + share * (strengths[at] ?? 0);
        }
      }

      const found = [];
      for (const place of touched.subarray(0, touchedCount)) {
        const coverage = coverages[place] ?? 0;
        const item = coverage >= leastCoverage && items[place];
        if (item) found.push({ item, coverage, precision: precisionOf(item, place, query) });
        coverages[place] = 0;
      }
      return found;
    },
  };
}
