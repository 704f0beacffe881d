import type { Goal } from '../catalogue/goal';

/** A model may draft a list of skills only where there is no published one. */
export function needsDraft({ goalType, basis }: Pick<Goal, 'goalType' | 'basis'>): boolean {
  return goalType === 'qualification' && (basis === 'matched' || basis === 'none');
}
