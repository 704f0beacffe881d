import type { Lexicon } from '../index/lexicon';
import type { Row } from '../index/shapes';
import type { Reading } from '../query/readings';
import type { Term } from '../query/terms';
import { importanceOf, RANKING } from './weights';

export interface Hit {
  row: Row;
  score: number;
  /** How well the row's words answer the query's, whatever else its title says. At most 1. */
  fit: number;
  /** Null for a row that was listed or found by its number. */
  reading: Reading | null;
  /** It lacks some of the words. */
  partial: boolean;
  /** Equal for the rows that answer a description in the same way. */
  likeness?: string | number;
}

const CHANCE = { mostFit: 0.95, mostStanding: 0.15 };

/** "Planes" matches "Stone planer": a little-known job, through another form of the word. */
export const isChanceTitle = ({ reading, fit, row }: Hit) =>
  row.kind === 'Job' && reading?.penalty === 0 && fit < CHANCE.mostFit && row.standing < CHANCE.mostStanding;

const WEIGHT = { closeness: 0.55, wordOrder: 0.1, optionalWord: 0.14 };

/** Which term a word answers, and how well. */
function makeMatcher(terms: Term[]) {
  const matches = terms
    .flatMap(({ matches: own, optional, follows = false }, place) =>
      own.map(({ word, quality }) => ({ id: word.id, place, quality, optional, follows })),
    )
    .sort((a, b) => Number(a.optional) - Number(b.optional) || b.quality - a.quality);
  const byId = new Map(matches.reverse().map((match) => [match.id, match]));
  return (id: number) => byId.get(id);
}

/** Scores rows against one reading. A row that lacks a needed word scores only if `partial`. */
export function makeScorer(reading: Reading, lexicon: Lexicon, weights: Float32Array, partial: boolean) {
  const { terms, penalty } = reading;
  const ranking = RANKING[lexicon.tab];
  const matchOf = makeMatcher(terms);
  const importance = terms.map((term) => importanceOf(term, lexicon));
  const worths = importance.map((each, place) => each * (terms[place]?.standsFor ?? 1));
  const totalWorth = worths.reduce((total, each) => total + each, 0);
  /** For the row in hand, its best answer to each term. */
  const qualities = new Float64Array(terms.length);

  /** Returns by how much the answer is better than the one before. */
  function answer(place: number, quality: number): number {
    const before = qualities[place] ?? 0;
    qualities[place] = Math.max(before, quality);
    return Math.max(0, quality - before);
  }

  /** Higher for a title that says little else, and says it in the query's order. */
  function readTitle(words: number[]): number {
    let length = 0;
    let covered = 0;
    let inOrder = 1;
    let previous = NaN;
    for (const id of words) {
      const found = matchOf(id);
      const match = found?.follows && found.place !== previous + 1 ? undefined : found;
      length += match ? 1 : (weights[id] ?? 1);
      if (match)
        covered += answer(match.place, match.quality) * (partial ? (importance[match.place] ?? 0) : 1);
      if (match?.place === previous + 1) inOrder += 1;
      previous = match ? match.place : NaN;
    }
    const ending = Number.isNaN(previous) ? 0 : ranking.lastWord;
    return (
      (WEIGHT.closeness * covered) / (length || 1) + (WEIGHT.wordOrder * inOrder) / terms.length + ending
    );
  }

  function fitOf(): number | null {
    let answered = 0;
    let missing = 0;
    for (let place = 0; place < qualities.length; place += 1) {
      const share = (worths[place] ?? 0) / totalWorth;
      answered += (share || WEIGHT.optionalWord) * (qualities[place] ?? 0);
      if (qualities[place] === 0) missing += share;
    }
    return missing > 0 && !partial ? null : answered * (1 - missing) - penalty;
  }

  return (row: Row): Hit | null => {
    qualities.fill(0);
    const closeness = readTitle(row.words);
    for (const id of row.context) {
      const match = matchOf(id);
      if (match && !match.follows) answer(match.place, match.quality * ranking.context);
    }
    const fit = fitOf();
    // A popular title is no reason to show a poor match.
    return fit === null
      ? null
      : { row, score: fit + closeness + row.standing * (partial ? fit : 1), fit, reading, partial };
  };
}
