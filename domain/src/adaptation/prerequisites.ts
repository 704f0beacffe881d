import type { CourseOutline } from '../courses/outline';

export interface Prerequisite {
  id: string;
  label: string;
  /** The identity of the course that teaches it, when that is not this one. */
  elsewhere?: string;
}

/** What a concept says that it requires. If it says nothing, the related concepts that the course puts first. */
export function prerequisitesOf(
  conceptId: string,
  { modules }: Pick<CourseOutline, 'modules'>,
): Prerequisite[] {
  const moduleOf = (wanted: string) =>
    modules.find(({ concepts }) => concepts.some(({ id }) => id === wanted));
  const { concepts = [], requires = [] } = moduleOf(conceptId) ?? {};
  const place = concepts.findIndex(({ id }) => id === conceptId);
  const named = concepts[place]?.requires ?? [];
  if (named.length > 0)
    return named.map(({ id, label, course }) => ({ id, label, ...(!moduleOf(id) && { elsewhere: course }) }));

  const required = modules.filter(({ id }) => requires.includes(id)).flatMap((module) => module.concepts);
  const earlier = [...concepts.slice(0, place), ...required];
  return concepts[place]?.related.flatMap((id) => earlier.find((concept) => concept.id === id) ?? []) ?? [];
}
