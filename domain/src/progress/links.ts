import type { LocalDate } from '../core/dates';
import type { Concept } from './state';

export interface ConceptLink {
  fromId: string;
  toId: string;
  strength: number;
  madeOn: LocalDate;
}

export function linksOf(concepts: Record<string, Concept>): ConceptLink[] {
  return Object.values(concepts).flatMap(({ id, links }) =>
    Object.entries(links).map(([toId, link]) => ({ fromId: id, toId, ...link })),
  );
}
