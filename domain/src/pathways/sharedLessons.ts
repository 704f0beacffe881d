import type { CourseOutline } from '../courses/outline';
import type { PathwayProgress } from '../progress/state';
import type { Pathway } from './pathway';

/**
 * Assigned training is proof of study at that time, and a renewal must teach it again. A generated lesson's id
 * can mean different teaching in another course.
 */
export function sharesLessons(outline: CourseOutline, { assignment }: Pick<Pathway, 'assignment'>): boolean {
  return outline.builtIn && assignment === null;
}

/** The lessons that count on this pathway because they were finished on any of the learner's. */
export function lessonsDoneElsewhere(
  outline: CourseOutline,
  pathway: Pick<Pathway, 'assignment'>,
  progress: Record<string, Pick<PathwayProgress, 'lessonsDone'>>,
): ReadonlySet<string> {
  return new Set(
    sharesLessons(outline, pathway) ? Object.values(progress).flatMap(({ lessonsDone }) => lessonsDone) : [],
  );
}
