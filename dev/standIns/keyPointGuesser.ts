import type { Guesser } from '@stepwell/backend/assessments/marker';
import { pointsOf } from '@stepwell/domain/assessments/rubric';
import { rootOf } from '@stepwell/domain/core/stems';
import MiniSearch from 'minisearch';

const SMALL_WORDS = new Set(
  `a an and are as at be because by could describes do explains for from gives has have her his how i if in is it its
  my names of on one or say says she so something such that the their them they this to was what will with would you your`.split(
    /\s+/,
  ),
);
/** A sentence may make a key point when it has this share of the point's words. */
const ENOUGH_WORDS = 0.4;

const sentencesOf = (text: string) => text.split(/(?<=[.!?])\s+|\n+/);
const termOf = (word: string) =>
  word === '' || SMALL_WORDS.has(word.toLowerCase()) ? null : rootOf(word.toLowerCase());

/** Looks for each key point's words, allowing for spelling. It understands nothing, so it gives no marks. */
export const keyPointGuesser: Guesser = ({ task, questions, rubric, answer }) => {
  const sentences = new MiniSearch({
    fields: ['id'],
    processTerm: termOf,
    searchOptions: { fuzzy: (term) => (term.length > 4 ? 0.25 : false) },
  });
  const given = [task, ...questions].flatMap(sentencesOf);
  const own = sentencesOf(answer).filter((sentence) => !given.includes(sentence));
  sentences.addAll([...new Set(own)].map((id) => ({ id })));
  const guesses = rubric.flatMap(pointsOf).flatMap(({ id, text }) => {
    const wanted = new Set(text.split(/[\s\p{P}]+/u).flatMap((word) => termOf(word) ?? []));
    const least = Math.max(Math.min(2, wanted.size), wanted.size * ENOUGH_WORDS);
    const match = sentences.search(text).find(({ queryTerms }) => queryTerms.length >= least);
    return match ? [[id, String(match.id)] as const] : [];
  });
  return Object.fromEntries(guesses);
};
