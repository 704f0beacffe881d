import { buildCourse, listCourse, type BuiltInCourse, type ListedCourse } from './buildCourse';
import { describeFaults } from './contentFolder';
import { openLibrary, type Library } from './library';
import { readCourse, readTeaching } from './readCourse';

export type { BuiltInCourse, ListedCourse };

function faultless<Course>(library: Library, course: Course | null): Course {
  if (!course || library.faults.length > 0) throw new Error(describeFaults(library.faults));
  return course;
}

/** Reads only this course's files and the concepts that it names. The quality rules are left to `checkContent`. */
export function loadCourse(slug: string, library = openLibrary()): BuiltInCourse {
  return faultless(library, buildCourse(library, readCourse(library, slug)));
}

/** Quicker than loading them, as no question is drawn. */
export function listBuiltInCourses(): ListedCourse[] {
  const library = openLibrary();
  return library.courseSlugs().map((slug) => faultless(library, listCourse(readTeaching(library, slug))));
}

/** The named courses, or all of them. */
export function loadBuiltInCourses(slugs?: string[]): BuiltInCourse[] {
  const library = openLibrary();
  return (slugs ?? library.courseSlugs()).map((slug) => loadCourse(slug, library));
}
