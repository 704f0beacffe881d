import type { GoalSkill } from '../catalogue/goal';
import type { Holdings } from './holdings';

const WEAKEST_FIRST: readonly (string | undefined)[] = [
  undefined,
  'said',
  'selfMarked',
  'shown',
  'signedOff',
];
const weakerFirst = (a?: string, b?: string) => WEAKEST_FIRST.indexOf(a) - WEAKEST_FIRST.indexOf(b);

/** Adds the goal's skills that are held through others. Each is only as well proved as the weakest of those. */
export function holdingsFor(skills: readonly GoalSkill[], holdings: Holdings): Holdings {
  const all = new Map(holdings);
  for (const { id, heldThrough = [] } of skills) {
    for (const others of heldThrough) {
      const held = others.flatMap((other) => holdings.get(other) ?? []);
      const [weakest] = held.length === others.length ? held.sort(weakerFirst) : [];
      if (weakest && weakerFirst(all.get(id), weakest) < 0) all.set(id, weakest);
    }
  }
  return all;
}
