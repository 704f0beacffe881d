import { assessmentsOf, conceptsOf, lessonsIn, type CourseOutline } from './outline';

const byId = <Item extends { id: string }>(items: Item[]) => new Map(items.map((item) => [item.id, item]));

/** An earlier version in the newest one's words. What it asks of a learner stays as it was. */
export function corrected(earlier: CourseOutline, newest: CourseOutline): CourseOutline {
  const concepts = byId(conceptsOf(newest));
  const own = byId(conceptsOf(earlier));
  function retitled<Item extends { id: string; title: string }>(items: Item[], newer: Item[]): Item[] {
    return items.map((item) => ({
      ...item,
      title: newer.find(({ id }) => id === item.id)?.title ?? item.title,
    }));
  }
  return {
    ...newest,
    id: earlier.id,
    newestId: newest.id,
    modules: retitled(earlier.modules, newest.modules).map((module) => ({
      ...module,
      assessments: retitled(module.assessments, assessmentsOf(newest)),
      concepts: module.concepts.map((concept) => {
        const newer = concepts.get(concept.id) ?? concept;
        return {
          ...newer,
          related: newer.related.filter((id) => own.has(id)),
          lessons: retitled(concept.lessons, newer.lessons),
        };
      }),
    })),
  };
}

/** The ids of the concepts, lessons and assessments that `version` has and `other` lacks. */
export function idsOnlyIn(version: CourseOutline, other: CourseOutline): string[] {
  return [conceptsOf, lessonsIn, assessmentsOf].flatMap((itemsOf) => {
    const known = byId<{ id: string }>(itemsOf(other));
    return itemsOf(version).flatMap(({ id }) => (known.has(id) ? [] : id));
  });
}
