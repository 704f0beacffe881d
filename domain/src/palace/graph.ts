import type { LocalDate } from '../core/dates';
import { groupBy } from '../core/lists';
import { hashText } from '../core/random';
import { courseIdentity } from '../courses/identity';
import { linksOf, type ConceptLink } from '../progress/links';
import type { Concept } from '../progress/state';
import { fold } from '../search/text/words';

interface PalaceLink extends ConceptLink {
  id: string;
}

export interface PalaceModule extends Pick<Concept, 'courseId' | 'moduleId'> {
  /** Unlike `moduleId`, no other course has it. */
  id: string;
  title: string;
  concepts: Concept[];
}

/** Everything is in the order that it was met, and a course's modules stay together. */
export interface Palace {
  concepts: Concept[];
  links: PalaceLink[];
  modules: PalaceModule[];
}

export const moduleKeyOf = ({ courseId, moduleId }: Concept) => `${courseIdentity(courseId)}/${moduleId}`;

function modulesOf(concepts: Concept[]): PalaceModule[] {
  const modules = [...groupBy(concepts, moduleKeyOf)].map(([id, members]) => {
    const { courseId, moduleId, moduleTitle: title } = members[0];
    return { id, courseId, moduleId, title, concepts: members };
  });
  const courses = [...new Set(concepts.map(({ courseId }) => courseIdentity(courseId)))];
  const placeOf = ({ courseId }: PalaceModule) => courses.indexOf(courseIdentity(courseId));
  return modules.sort((a, b) => placeOf(a) - placeOf(b));
}

function palaceFrom(concepts: Concept[], links: PalaceLink[]): Palace {
  const ids = new Set(concepts.map(({ id }) => id));
  return {
    concepts,
    links: links.filter(({ fromId, toId }) => ids.has(fromId) && ids.has(toId)),
    modules: modulesOf(concepts),
  };
}

export function inOrderMet(concepts: Record<string, Concept>): Concept[] {
  const metFirst = (a: Concept, b: Concept) => (a.metOn === b.metOn ? a.id < b.id : a.metOn < b.metOn);
  return Object.values(concepts).sort((a, b) => (metFirst(a, b) ? -1 : 1));
}

export function palaceOf(concepts: Record<string, Concept>): Palace {
  return palaceFrom(
    inOrderMet(concepts),
    // Short, because the device keeps them. A clash would only stop one link from growing in.
    linksOf(concepts).map((link) => ({ id: hashText(`${link.fromId} ${link.toId}`).toString(36), ...link })),
  );
}

/** The dates on which a concept or a link was added, oldest first. */
export function growthDays({ concepts, links }: Palace): LocalDate[] {
  return [...new Set([...concepts.map(({ metOn }) => metOn), ...links.map(({ madeOn }) => madeOn)])].sort();
}

/** The palace at the end of a day. Null is before the first day. */
export function palaceOn({ concepts, links }: Palace, day: LocalDate | null): Palace {
  const by = (date: LocalDate) => day !== null && date <= day;
  return palaceFrom(
    concepts.filter(({ metOn }) => by(metOn)),
    links.filter(({ madeOn }) => by(madeOn)),
  );
}

export function partIdsOf({ concepts, links, modules }: Palace): string[] {
  return [...concepts, ...links, ...modules].map(({ id }) => id);
}

/** The strongest link first. */
export function linkedTo({ concepts, links }: Palace, conceptId: string) {
  return links
    .filter(({ fromId, toId }) => fromId === conceptId || toId === conceptId)
    .flatMap(({ fromId, toId, strength }) => {
      const concept = concepts.find(({ id }) => id === (fromId === conceptId ? toId : fromId));
      return concept ? { concept, strength } : [];
    })
    .sort((a, b) => b.strength - a.strength);
}

/** Concepts with every typed word in their name or their module's, module by module. */
export function conceptsMatching({ modules }: Palace, typed: string): Concept[] {
  const words = fold(typed).split(' ').filter(Boolean);
  return modules
    .flatMap(({ concepts }) => concepts)
    .filter(({ label, moduleTitle }) =>
      words.every((word) => fold(`${label} ${moduleTitle}`).includes(word)),
    );
}
