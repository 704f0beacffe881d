import { append } from '../collections';
import { termsOf } from '../text/terms';

/** Stems, each with a weight from 0 to 1. */
export type WeightedTerms = Map<string, number>;

/** A term that is in several of the texts keeps its greatest weight. */
export function weighted(...texts: [text: string, weight: number][]): WeightedTerms {
  const weights: WeightedTerms = new Map();
  for (const [text, weight] of texts) {
    for (const term of termsOf(text)) weights.set(term, Math.max(weight, weights.get(term) ?? 0));
  }
  return weights;
}

/** Finds the items that cover most of a query, where a rare term counts for more than a common one. */
export function termIndex<Item>(items: Item[], termsOfItem: (item: Item) => WeightedTerms) {
  const postings = new Map<string, { tally: { item: Item; coverage: number }; strength: number }[]>();
  for (const item of items) {
    const tally = { item, coverage: 0 };
    for (const [term, strength] of termsOfItem(item)) append(postings, term, { tally, strength });
  }

  const rarity = (term: string) => Math.log(1 + items.length / ((postings.get(term)?.length ?? 0) + 3));
  const total = (terms: string[], weightOf: (term: string) => number) =>
    terms.reduce((sum, term) => sum + weightOf(term) * rarity(term), 0);

  return {
    rarity,

    /** The share of `terms` that the query asks for, from 0 to 1. */
    precision(terms: string[], query: WeightedTerms): number {
      return total(terms, (term) => Number(query.has(term))) / (total(terms, () => 1) || 1);
    },

    /** `coverage` is the share of the query that the item has, from 0 to 1. */
    match(query: WeightedTerms, leastCoverage: number): { item: Item; coverage: number }[] {
      const whole = total([...query.keys()], (term) => query.get(term) ?? 0);
      const touched = [];
      for (const [term, weight] of query) {
        const share = (weight * rarity(term)) / whole;
        for (const { tally, strength } of postings.get(term) ?? []) {
          if (tally.coverage === 0) touched.push(tally);
          tally.coverage += share * strength;
        }
      }
      const found = touched
        .filter(({ coverage }) => coverage >= leastCoverage)
        .map((tally) => ({ ...tally }));
      for (const tally of touched) tally.coverage = 0;
      return found;
    },
  };
}

export interface Scored<Item> {
  item: Item;
  score: number;
}

export function bestFirst<Item>(scored: Scored<Item>[], leastScore = 0): Scored<Item>[] {
  return scored.filter(({ score }) => score >= leastScore).sort((a, b) => b.score - a.score);
}
