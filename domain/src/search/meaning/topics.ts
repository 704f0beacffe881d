import { append } from '../../core/lists';
import type { Row } from '../index/shapes';

/** How much a row is about a root, by which of its lists holds it. */
const STRENGTHS = [1, 0.85, 0.7, 0.48, 0.22];

/** Each number is a row's place plus half its strength, which keeps the long lists flat and small. */
export type Topics = Map<string, number[]>;

export const placeIn = (mention: number) => Math.floor(mention);
export const strengthIn = (mention: number) => 2 * (mention - Math.floor(mention));

/** For each root, the rows that are about it. */
export function topicsOf(rows: Row[]): Topics {
  const topics: Topics = new Map();
  rows.forEach(({ about }, place) => {
    about?.forEach((terms, list) => {
      for (const term of terms ? terms.split(' ') : [])
        append(topics, term, place + (STRENGTHS[list] ?? 0) / 2);
    });
  });
  return topics;
}
