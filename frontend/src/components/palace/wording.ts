import { isDue } from '@stepwell/domain/adaptation/revision';
import { countOf, percent } from '@stepwell/domain/core/wording';
import type { Palace } from '@stepwell/domain/palace/graph';
import type { Concept } from '@stepwell/domain/progress/state';

export const TITLE = 'Mind Palace';
export const DUE = 'Ready to revise';

export function sizeInWords({ concepts, links }: Palace): string {
  return `${countOf(concepts.length, 'concept')}, ${countOf(links.length, 'link')}`;
}

export function conceptInWords(concept: Concept, now: number): string {
  return `${concept.label}. Mastery ${percent(concept.mastery)}${isDue(concept, now) ? `. ${DUE}` : ''}`;
}
