import type { SearchTab } from '../contract';
import type { Lexicon } from '../index/lexicon';
import type { Row } from '../index/shapes';
import type { Reading } from '../query/readings';
import type { Term } from '../query/terms';
import { wordSet } from '../text/words';

export interface Hit {
  row: Row;
  score: number;
  /** How well the row's words answer the query's, whatever else its title says. At most 1. */
  fit: number;
  /** Null for a row that was listed or found by its number. */
  reading: Reading | null;
}

interface TabRanking {
  /** What a word is worth when it is only in the row's context. */
  context: number;
  /** For matching the last word, which in a job title says what the person is. */
  lastWord: number;
  /** Words that add little to a title, so that it is hardly further from the query for having them. */
  padding: ReadonlySet<string>;
}

const RANKING: Record<SearchTab, TabRanking> = {
  qualifications: {
    context: 0.92,
    lastWord: 0,
    padding: wordSet(`
      principles understanding introduction introductory awareness skills studies practice knowledge
      operations services sector industry industries working work professional england rqf qcf nvq btec
      entry1 entry2 entry3 within techniques general aslevel access he
    `),
  },
  jobs: { context: 0.4, lastWord: 0.14, padding: wordSet('general registered qualified worker staff') },
  skills: {
    context: 0.7,
    lastWord: 0,
    padding: wordSet(`
      use using perform apply provide carry out conduct undertake ensure principles techniques methods
      understand understanding demonstrate work operate skills basic
    `),
  },
};

const WEIGHT = { closeness: 0.55, wordOrder: 0.1, padding: 0.25, missingWord: 0.5 };

/** "GCSE Biology" is as close to "biology" as a title can be. */
const KIND_WORDS = wordSet('gcse alevel tlevel functional');

/** How much each word of the vocabulary counts towards a title's length. */
export function titleWeights({ words, tab }: Lexicon): Float32Array {
  return Float32Array.from(words, ({ text }) => {
    if (KIND_WORDS.has(text)) return 0;
    return RANKING[tab].padding.has(text) ? WEIGHT.padding : 1;
  });
}

export const resultsWith = ({ matches }: Term) => matches.reduce((total, { word }) => total + word.count, 0);

/** In "prison officer", the subject matters more than the rank. */
const GENERAL_WORDS = wordSet(`
  assistant officer instructor worker manager technician operator operative supervisor specialist
  driver fitter installer maker keeper coach teacher adviser engineer
  professional expert consultant coordinator practitioner staff person people man woman lady guy adult
  adults licence ticket card certificate certification diploma award degree nvq btec gcse alevel aslevel
  tlevel test advanced higher awareness introduction uk make making run running open doing
`);
const LEAST_IMPORTANCE = 0.35;

/** A word in a great many titles says less about what is wanted. */
function importanceOf(term: Term, { resultCount }: Lexicon): number {
  if (term.optional) return 0;
  if (GENERAL_WORDS.has(term.text)) return LEAST_IMPORTANCE;
  const rarity = Math.log((resultCount + 1) / (resultsWith(term) + 1)) / 4;
  return Math.max(2 * LEAST_IMPORTANCE, Math.min(1, rarity));
}

/** Scores rows against one reading. A row that lacks a needed word scores only if `partial`. */
export function makeScorer(reading: Reading, lexicon: Lexicon, weights: Float32Array, partial: boolean) {
  const { terms, penalty } = reading;
  const ranking = RANKING[lexicon.tab];
  const importance = terms.map((term) => importanceOf(term, lexicon));
  const totalImportance = importance.reduce((total, each) => total + each, 0);

  // Thousands of rows are scored, so a word's match is found by its id in a flat array. The best is set last.
  const matches = terms
    .flatMap((term, place) =>
      term.matches.map(({ word, quality }) => ({ id: word.id, place, quality, needed: !term.optional })),
    )
    .sort((a, b) => Number(a.needed) - Number(b.needed) || a.quality - b.quality);
  const matchNumbers = new Uint16Array(weights.length);
  matches.forEach(({ id }, at) => (matchNumbers[id] = at + 1));
  const matchOf = (id: number) => {
    const number = matchNumbers[id];
    return number ? matches[number - 1] : undefined;
  };
  const qualities = terms.map(() => 0);

  return (row: Row): Hit | null => {
    qualities.fill(0);
    let [length, covered, inOrder, previous] = [0, 0, 0, NaN];
    for (const id of row.words) {
      const match = matchOf(id);
      const weight = match ? 1 : (weights[id] ?? 1);
      length += weight;
      if (match) {
        const gain = Math.max(0, match.quality - (qualities[match.place] ?? 0));
        qualities[match.place] = (qualities[match.place] ?? 0) + gain;
        covered += partial ? gain * (importance[match.place] ?? 0) : gain;
        if (match.place === previous + 1) inOrder += 1;
      }
      previous = match ? match.place : NaN;
    }
    for (const id of row.context) {
      const match = matchOf(id);
      if (match)
        qualities[match.place] = Math.max(qualities[match.place] ?? 0, match.quality * ranking.context);
    }

    let answered = 0;
    for (let place = 0; place < qualities.length; place += 1) {
      const [quality, worth] = [qualities[place] ?? 0, importance[place] ?? 0];
      if (quality === 0 && worth > 0 && !partial) return null;
      answered += worth * (quality === 0 ? -WEIGHT.missingWord : quality);
    }
    const fit = answered / totalImportance - penalty;
    const score =
      fit +
      (WEIGHT.closeness * covered) / (length || 1) +
      (WEIGHT.wordOrder * (inOrder + 1)) / terms.length +
      (Number.isNaN(previous) ? 0 : ranking.lastWord) +
      row.standing;
    return { row, score, fit, reading };
  };
}
