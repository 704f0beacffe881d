import type { Goal } from '../catalogue/goal';

/** A model may draft a list of skills only where there is no published one, and no built-in course. */
export function needsDraft({ goalType, basis, builtInCourse }: Goal): boolean {
  return goalType === 'qualification' && !builtInCourse && (basis === 'matched' || basis === 'none');
}
