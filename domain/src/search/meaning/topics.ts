import { append } from '../../core/lists';
import { rootOf } from '../../core/stems';
import type { Row } from '../index/shapes';

/** How much a row is about a root, by which of its lists holds it. */
const STRENGTHS = [1, 0.85, 0.7, 0.48, 0.22];

/** One plain way to put a row's work, such as "deliver babies". */
export interface Phrase {
  /** Of its row. */
  place: number;
  length: number;
}

export interface Topics {
  rowCount: number;
  /** By root. Each number is a row's place plus half its strength, which keeps the long lists flat and small. */
  mentions: Map<string, number[]>;
  phrasesWith: Map<string, Phrase[]>;
  /** The phrases' words, by root. */
  forms: Map<string, string[]>;
}

export const placeIn = (mention: number) => Math.floor(mention);
export const strengthIn = (mention: number) => 2 * (mention - Math.floor(mention));

export const phrasesOf = ({ about = [] }: Row) => about.slice(STRENGTHS.length);
const wordsIn = (text: string | undefined) => (text ? text.split(' ') : []);

/** For each root, the rows and phrases that are about it. */
export function topicsOf(rows: Row[]): Topics {
  const topics: Topics = {
    rowCount: rows.length,
    mentions: new Map(),
    phrasesWith: new Map(),
    forms: new Map(),
  };
  rows.forEach((row, place) => {
    if (!row.about) return;
    STRENGTHS.forEach((strength, list) => {
      for (const root of wordsIn(row.about?.[list])) append(topics.mentions, root, place + strength / 2);
    });
    for (const words of phrasesOf(row).map(wordsIn)) {
      const phrase = { place, length: words.length };
      for (const word of words) append(topics.phrasesWith, word, phrase);
    }
  });
  for (const word of topics.phrasesWith.keys()) append(topics.forms, rootOf(word), word);
  return topics;
}
