import { seededRandom, shuffled } from '../../core/random';
import { blocksOf, type Lesson } from '../../courses/lesson';
import type { Misconception } from '../../questions/misconception';
import type { Question } from '../../questions/question';
import { shareFound } from '../keyWords';
import { termsIn } from '../reading/terms';

export type Sum = Extract<Question, { type: 'number' }>;

/** What a tutor's method is built from. Every fact that a tutor states is in here. */
export interface Material {
  lesson: Lesson;
  /** The misconceptions that belong to this lesson. */
  mixUps: Misconception[];
  /** Fresh sums from its templates, which nobody marks. They are drawn only when they are wanted. */
  sums: () => Sum[];
}

export const lessonAlone = (lesson: Lesson): Material => ({ lesson, mixUps: [], sums: () => [] });

export const mixed = <Item>(items: readonly Item[], seed: string) => shuffled(items, seededRandom(seed));
export const lowerFirst = (text: string) =>
  text.replace(/^(?!I\b)\p{Lu}(?![\p{Lu}\d])/u, (letter) => letter.toLowerCase());
const upperFirst = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
export const asSentence = (text: string) => upperFirst(text).replace(/(?<![.?!]["”]?)$/, '.');

/** It makes sense without the sentence before it. */
export const standsAlone = (sentence: string) =>
  !/^(?:it|its|they|their|this|that|these|those|then|so|but|or|and|he|she|now|also|both|others?|some|next|otherwise)\b/i.test(
    sentence,
  );

export const plainOf = (lesson: Lesson) => blocksOf(lesson, 'explanation').flatMap(({ plain }) => plain);
export const mainIdeaOf = (lesson: Lesson) => blocksOf(lesson, 'explanation')[0]?.heading ?? lesson.title;

export function pointsOf(lesson: Lesson): string[] {
  const points = blocksOf(lesson, 'recap').flatMap((recap) => recap.points);
  return points.length > 0 ? points : plainOf(lesson);
}

/** The key points, then the explanation's plain sentences. */
export const factsOf = (lesson: Lesson) =>
  [...new Set([...pointsOf(lesson), ...plainOf(lesson)])].filter(standsAlone);

/** The text that shares most words with `words`, if any shares one. */
export function nearestTo(words: string, texts: readonly string[]): string | undefined {
  const wanted = [...new Set(termsIn(words))];
  const shares = texts.map((text) => shareFound(wanted, termsIn(text)));
  return texts[shares.findIndex((share) => share > 0 && share === Math.max(...shares))];
}

/** A glossary serves a whole concept. These are the entries that this lesson uses. */
export function keyTermsOf(lesson: Lesson) {
  const used = termsIn(
    blocksOf(lesson, 'explanation')
      .map(({ text }) => text)
      .join(' '),
  );
  return (lesson.glossary ?? []).filter(({ word }) => shareFound(termsIn(word), used) === 1);
}
