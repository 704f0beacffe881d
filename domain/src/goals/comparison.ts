import type { Goal } from '../catalogue/goal';
import type { CourseOutline } from '../courses/outline';
import { weeksNeeded, type Rhythm } from '../pathways/schedule';
import { gapOf, lessonMinutesToClose, type Gap } from './gap';
import { holdingsFor } from './heldThrough';
import type { Holdings } from './holdings';

/** What a goal would ask of one learner. */
export interface Effort {
  /** Null when the goal lists no skills. */
  gap: Gap | null;
  /** Null when Stepwell has no lessons for the goal. */
  time: { minutes: number; weeks: number } | null;
}

export function effortOf(
  { skills }: Pick<Goal, 'skills'>,
  outline: Pick<CourseOutline, 'modules'> | null,
  { holdings, rhythm }: { holdings: Holdings; rhythm: Rhythm },
): Effort {
  const gap = gapOf(skills, holdingsFor(skills, holdings));
  const minutes = outline && lessonMinutesToClose(outline, holdings);
  return {
    gap: gap.needed > 0 ? gap : null,
    time: minutes === null ? null : { minutes, weeks: weeksNeeded(minutes, rhythm) },
  };
}

/** The place of the smaller of two figures. A tie has none, and an unknown figure is never taken for zero. */
export function placeOfSmaller([first, second]: readonly (number | undefined)[]): 0 | 1 | null {
  if (first === undefined || second === undefined || first === second) return null;
  return first < second ? 0 : 1;
}
