import { assessmentsOf, conceptsOf, lessonsIn, type CourseOutline } from '../courses/outline';
import { idsOnlyIn } from '../courses/versions';
import { requiredAssessmentIdsOf } from './newPathway';
import type { Pathway } from './pathway';

/** What a course has gained since a version, or null if it has only been reworded or rearranged. */
export function whatIsNew(version: CourseOutline, newest: CourseOutline) {
  const added = new Set(idsOnlyIn(newest, version));
  const newTitles = (items: { id: string; title: string }[]) =>
    items.flatMap(({ id, title }) => (added.has(id) ? title : []));
  if (added.size === 0) return null;
  return {
    lessons: newTitles(lessonsIn(newest)).length,
    assessments: newTitles(assessmentsOf(newest)).length,
    modules: newest.modules
      .map((module) => ({
        id: module.id,
        title: module.title,
        added: newTitles([...lessonsIn({ modules: [module] }), ...module.assessments]),
      }))
      .filter((module) => module.added.length > 0),
  };
}
export type WhatIsNew = NonNullable<ReturnType<typeof whatIsNew>>;

/** Modules that the learner reordered keep that order, as far as what each builds on still allows. */
function moduleOrder(chosen: string[], version: CourseOutline, { modules }: CourseOutline): string[] {
  const ids = modules.map(({ id }) => id);
  if (chosen.join() === version.modules.map(({ id }) => id).join()) return ids;
  const own = chosen.filter((id) => ids.includes(id));
  const wanted = ids.map((id) => (chosen.includes(id) && own.shift()) || id);
  const order = new Set<string>();
  function place(id: string) {
    if (order.has(id)) return;
    modules.find((module) => module.id === id)?.requires.forEach(place);
    order.add(id);
  }
  [...wanted, ...ids].forEach(place);
  return [...order];
}

/**
 * A pathway on the newest version of its course. Progress is kept by lesson and assessment id, so none of it
 * changes. A new concept that the learner `holds` is left out, as it would have been at the start.
 */
export function onNewestVersion(
  { pathway, outline }: { pathway: Pathway; outline: CourseOutline },
  newest: CourseOutline,
  holds: (conceptId: string) => boolean,
): Pathway {
  const added = idsOnlyIn(newest, outline);
  const alsoHeld = conceptsOf(newest).flatMap(({ id }) => (added.includes(id) && holds(id) ? id : []));
  return {
    ...pathway,
    courseId: newest.id,
    moduleIds: moduleOrder(pathway.moduleIds, outline, newest),
    heldConceptIds: [...new Set([...pathway.heldConceptIds, ...alsoHeld])],
    requiredAssessmentIds: [
      ...new Set([...requiredAssessmentIdsOf(newest), ...pathway.requiredAssessmentIds]),
    ].filter((id) => assessmentsOf(newest).some((assessment) => assessment.id === id)),
  };
}
