import { conceptsOf } from '../../courses/outline';
import type { Situation } from '../moment';
import type { LessonNotes } from './courseNotes';
import type { Passage } from './notesIndex';

export const NEARNESS = { lesson: 1, concept: 0.8, related: 0.3, module: 0.2 };

/** How close each passage is to the lesson on screen, from 0 to 1. */
export function nearnessTo({ lesson: here, outline }: Situation): (passage: Passage) => number {
  const isHere = ({ id }: { id: string }) => id === here?.conceptId;
  const own = outline && conceptsOf(outline).find(isHere);
  const related = [...(own?.related ?? []), ...(own?.requires ?? []).map(({ id }) => id)];
  const beside = outline?.modules.find(({ concepts }) => concepts.some(isHere))?.concepts ?? [];
  return ({ lesson, concept }) => {
    if (isHere(concept)) return NEARNESS[lesson.id === here?.id ? 'lesson' : 'concept'];
    if (related.includes(concept.id)) return NEARNESS.related;
    return beside.some(({ id }) => id === concept.id) ? NEARNESS.module : 0;
  };
}

const isOnBabies = ({ title }: Pick<LessonNotes, 'title'>) => /\b(?:bab(?:y|ies)|infants?)\b/i.test(title);
const OF_THE_YOUNG = /\b(?:bab(?:y|ies)|infant|newborn|child|kid|toddler|pregnan|(?:month|year)s? old)/;

/** Where babies have their own lesson, its figures are unsafe for an adult, and an adult's are unsafe for them. */
export function isForOtherAge({ lesson, concept }: Passage, text: string, { lesson: here }: Situation) {
  if (!concept.lessons.some(isOnBabies)) return false;
  const asksOfYoung = OF_THE_YOUNG.test(text) || (!!here && isOnBabies(here) && !/\badult/.test(text));
  return isOnBabies(lesson) !== asksOfYoung;
}
