import type { Skip } from '../model';
import { capitalised, tidy } from '../text/tidy';

const MOST_WORDS = 8;
/** "Welding" is an activity, and as a title it would hide the job "Welder". */
const ACTIVITY = /^\p{L}{3,}ing$/u;

/** Drops the sentences and fragments that the sources list among their job titles. */
export function cleanJobTitles(texts: string[], skip: Skip): string[] {
  return texts.flatMap((text) => {
    const title = capitalised(tidy(text).replace(/^[•*–-]\s*|[.,;:]+$/g, ''));
    if (!title) return [];
    if (!/\p{L}{3}|\p{Lu}{2}/u.test(title) || ACTIVITY.test(title)) skip('a job title is only a fragment');
    else if (title.split(' ').length > MOST_WORDS) skip('a job title is a sentence');
    else return [title];
    return [];
  });
}
