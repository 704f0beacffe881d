import type { ConceptMemory } from './learnerModel';
import { wantsAnotherLook } from './mixUps';
import type { Practice } from './practiceRecord';
import { recallChance } from './revisionCard';

const MAX_WARM_UP_CONCEPTS = 3;
/** In the order of revision, being weak counts as this much forgetting. */
const WEAKNESS = 0.15;
/** The quick trace after one right answer and then a miss. */
const WEAK_TRACE = -0.25;

interface Remembered {
  memory: ConceptMemory;
}

export function isDue({ memory: { card } }: Remembered, now: number): boolean {
  return card !== null && card.dueAt <= now;
}

/** The last answer was a miss. Practice aims at one miss in five, so one that follows two right answers is let go. */
export function isWeak({ quickTrace }: Practice): boolean {
  return quickTrace <= WEAK_TRACE;
}

export const isResting = ({ memory }: Remembered, now: number) => now < (memory.struggle?.restUntil ?? 0);

function needsRevision(concept: Remembered, now: number): boolean {
  const { practice, mixUps = [] } = concept.memory;
  return (
    isDue(concept, now) ||
    isWeak(practice) ||
    mixUps.some((mixUp) => wantsAnotherLook(mixUp, practice.lastAt, now))
  );
}

/** Up to three concepts to open a session with, the most in need first: due, weak or with a mix-up to check. */
export function conceptsToRevise<Concept extends Remembered>(
  concepts: readonly Concept[],
  now: number,
): Concept[] {
  const hold = ({ memory: { card, practice } }: Concept) =>
    (card ? recallChance(card, now) : 1) - (isWeak(practice) ? WEAKNESS : 0);
  return concepts
    .filter((concept) => needsRevision(concept, now) && !isResting(concept, now))
    .sort((a, b) => hold(a) - hold(b))
    .slice(0, MAX_WARM_UP_CONCEPTS);
}
