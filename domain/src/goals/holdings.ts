import { MAX_DECLARED_SKILLS, type DeclaredSkills } from '../profile/declaredSkills';
import { standingOf, type Standing } from '../progress/proof';
import type { Concept } from '../progress/state';

/** `said` is the learner's own tick. A standing comes from a check or a passed assessment. */
export type Holding = Standing | 'said' | 'toLearn';

/** Every skill that a learner holds, from any goal, by id. */
export type Holdings = ReadonlyMap<string, Exclude<Holding, 'toLearn'>>;

type Ticks = DeclaredSkills['held'];

export function holdingsOf(
  ticks: Ticks,
  concepts: Record<string, Pick<Concept, 'shownOn' | 'proof'>>,
): Holdings {
  const holdings = new Map<string, Standing | 'said'>();
  for (const [id, ticked] of Object.entries(ticks)) if (ticked) holdings.set(id, 'said');
  for (const [id, concept] of Object.entries(concepts)) {
    const standing = standingOf(concept);
    if (standing) holdings.set(id, standing);
  }
  return holdings;
}

export function holdingOf(skillId: string, holdings: Holdings): Holding {
  return holdings.get(skillId) ?? 'toLearn';
}

/** The learner's word cannot undo a result. */
export const isTickable = (holding: Holding) => holding === 'said' || holding === 'toLearn';

/** Only the ticks that differ, or null if they would not fit. A skill keeps its place when it is unticked. */
export function tickChanges(ticks: Ticks, skillIds: readonly string[], ticked: boolean): Ticks | null {
  const changed = skillIds.filter((id) => (ticks[id] ?? false) !== ticked);
  const changes = Object.fromEntries(changed.map((id) => [id, ticked]));
  return Object.keys({ ...ticks, ...changes }).length > MAX_DECLARED_SKILLS ? null : changes;
}
