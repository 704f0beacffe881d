import { groupBy } from '../core/lists';
import { courseIdentity } from '../courses/identity';
import type { CourseOutline } from '../courses/outline';
import { conceptRefs } from '../progress/event';
import type { Concept } from '../progress/state';
import { inOrderMet, type Palace, type PalaceModule } from './graph';

export interface PalaceCourse {
  /** The same for all of its versions. */
  id: string;
  title: string;
  /** In the course's order. Empty without its outline. */
  moduleIds: string[];
  concepts: Record<string, Concept>;
}

function titleFrom(concepts: Concept[]): string {
  const [first = '', ...others] = new Set(concepts.map(({ moduleTitle }) => moduleTitle));
  return others.length > 0 ? `${first} and more` : first;
}

/**
 * In the order met. A concept's record names only the course where it was last studied, so each outline adds
 * those that its course shares, under its own modules.
 */
export function coursesOf(concepts: Record<string, Concept>, outlines: CourseOutline[]): PalaceCourse[] {
  const courses = groupBy(inOrderMet(concepts), ({ courseId }) => courseIdentity(courseId));
  const ids = new Set([...courses.keys(), ...outlines.map(({ id }) => courseIdentity(id))]);
  return [...ids].flatMap((id) => {
    const own = courses.get(id) ?? [];
    const outline = outlines.find((other) => courseIdentity(other.id) === id);
    const taught = (outline ? conceptRefs(outline, Object.keys(concepts)) : []).flatMap((named) => {
      const met = concepts[named.id];
      return met ? { ...met, ...named } : [];
    });
    if (own.length + taught.length === 0) return [];
    return {
      id,
      title: outline?.title ?? titleFrom(own),
      moduleIds: outline?.modules.map((module) => module.id) ?? [],
      concepts: Object.fromEntries([...taught, ...own].map((concept) => [concept.id, concept])),
    };
  });
}

/** The whole palace leaves out a course whose concepts have all been studied again in others. */
export function coursesDrawn({ modules }: Palace, courses: PalaceCourse[]): PalaceCourse[] {
  return courses.filter(({ id }) => modules.some(({ courseId }) => courseIdentity(courseId) === id));
}

/**
 * Each module's place in the series of colours, by its key. Among several courses, colour is the course. Within
 * one, it is the module, as on the Pathway screen.
 */
export function coloursOf(modules: PalaceModule[], courses: PalaceCourse[]): Map<string, number> {
  const courseIds = courses.map(({ id }) => id);
  const moduleIds = [
    ...new Set([...(courses[0]?.moduleIds ?? []), ...modules.map(({ moduleId }) => moduleId)]),
  ];
  return new Map(
    modules.map(({ id, courseId, moduleId }) => [
      id,
      courses.length > 1 ? courseIds.indexOf(courseIdentity(courseId)) : moduleIds.indexOf(moduleId),
    ]),
  );
}
