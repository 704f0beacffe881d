import { MAX_DECLARED_SKILLS, type DeclaredSkills } from '../profile/declaredSkills';
import type { Concept } from '../progress/state';

/** `said` is the learner's own tick. `shown` comes from a check or a passed assessment. */
export type Holding = 'shown' | 'said' | 'toLearn';

/** Every skill that a learner holds, from any goal, by id. */
export type Holdings = ReadonlyMap<string, Exclude<Holding, 'toLearn'>>;

type Ticks = DeclaredSkills['held'];

export function holdingsOf(ticks: Ticks, concepts: Record<string, Pick<Concept, 'shownOn'>>): Holdings {
  const holdings = new Map<string, 'shown' | 'said'>();
  for (const [id, ticked] of Object.entries(ticks)) if (ticked) holdings.set(id, 'said');
  for (const [id, { shownOn }] of Object.entries(concepts)) if (shownOn) holdings.set(id, 'shown');
  return holdings;
}

export function holdingOf(skillId: string, holdings: Holdings): Holding {
  return holdings.get(skillId) ?? 'toLearn';
}

/** Only the ticks that differ, or null if they would not fit. A skill keeps its place when it is unticked. */
export function tickChanges(ticks: Ticks, skillIds: readonly string[], ticked: boolean): Ticks | null {
  const changed = skillIds.filter((id) => (ticks[id] ?? false) !== ticked);
  const changes = Object.fromEntries(changed.map((id) => [id, ticked]));
  return Object.keys({ ...ticks, ...changes }).length > MAX_DECLARED_SKILLS ? null : changes;
}
