import type { Marker } from '@stepwell/backend/assessments/marker';
import { pointsOf, type Criterion } from '@stepwell/domain/assessments/rubric';
import { totalOf } from '@stepwell/domain/assessments/score';
import { rootOf } from '@stepwell/domain/core/stems';
import MiniSearch from 'minisearch';

const SMALL_WORDS = new Set(
  `a an and are as at be because by could describes do explains for from gives has have her his how i if in is it its
  my names of on one or say says she so something such that the their them they this to was what will with would you your`.split(
    /\s+/,
  ),
);
/** A sentence makes a key point when it has this share of the point's words. */
const ENOUGH_WORDS = 0.4;
/** An answer this long that matches little may just be in other words. */
const LONG_ANSWER_WORDS = 60;

const sentencesOf = (text: string) => text.split(/(?<=[.!?])\s+|\n+/);
const termOf = (word: string) =>
  word === '' || SMALL_WORDS.has(word.toLowerCase()) ? null : rootOf(word.toLowerCase());

function judgeCriterion(criterion: Criterion, sentences: MiniSearch) {
  const { id, marks } = criterion;
  const keyPoints = pointsOf(criterion).map(({ text }) => text);
  const quotes = keyPoints.flatMap((point) => {
    const wanted = new Set(point.split(/[\s\p{P}]+/u).flatMap((word) => termOf(word) ?? []));
    const least = Math.max(Math.min(2, wanted.size), wanted.size * ENOUGH_WORDS);
    const match = sentences.search(point).find(({ queryTerms }) => queryTerms.length >= least);
    return match ? [String(match.id)] : [];
  });
  return { id, quotes, marks: Math.ceil((marks * quotes.length) / Math.max(1, keyPoints.length)) };
}

/** Stands in for the model. It looks for each key point's words, allowing for spelling, and understands nothing. */
export const keyPointMarker: Marker = {
  authorship: {
    id: 'key-point-matcher',
    notice:
      'No AI model is connected, so this was marked by matching your words to the rubric’s key points. It can miss a good answer, and credit a wrong one.',
  },
  metered: false,
  async judge({ task, questions, rubric, answer }) {
    const sentences = new MiniSearch({
      fields: ['id'],
      processTerm: termOf,
      searchOptions: { fuzzy: (term) => (term.length > 4 ? 0.25 : false) },
    });
    const given = [task, ...questions].flatMap(sentencesOf);
    const own = sentencesOf(answer).filter((sentence) => !given.includes(sentence));
    sentences.addAll([...new Set(own)].map((id) => ({ id })));
    const criteria = rubric.map((criterion) => judgeCriterion(criterion, sentences));
    const matchesLittle = totalOf(criteria, 'marks') < totalOf(rubric, 'marks') / 2;
    const unsure = matchesLittle && answer.split(/\s+/).length >= LONG_ANSWER_WORDS;
    return { criteria, confidence: unsure ? 0.5 : 0.8 };
  },
};
