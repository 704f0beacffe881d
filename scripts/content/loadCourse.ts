import { buildCourse, type BuiltInCourse } from './buildCourse';
import { describeFaults } from './contentFolder';
import { openLibrary } from './library';
import { readCourse } from './readCourse';

export type { BuiltInCourse };

/** Reads only this course's files and the concepts that it names. The quality rules are left to `checkContent`. */
export function loadCourse(slug: string, library = openLibrary()): BuiltInCourse {
  const course = buildCourse(library, readCourse(library, slug));
  if (!course || library.faults.length > 0) throw new Error(describeFaults(library.faults));
  return course;
}

/** The named courses, or all of them. */
export function loadBuiltInCourses(slugs?: string[]): BuiltInCourse[] {
  const library = openLibrary();
  return (slugs ?? library.courseSlugs()).map((slug) => loadCourse(slug, library));
}
