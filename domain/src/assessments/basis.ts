import { z } from 'zod';
import type { Attempt } from './attempt';

export const basisSchema = z.enum(['selfMarked', 'self', 'automatic', 'model', 'key', 'manager']);
export type Basis = z.infer<typeof basisSchema>;

export const BASIS_NAMES: Record<Basis | 'unknown', string> = {
  selfMarked: 'Self-marked',
  self: 'Self-recorded',
  automatic: 'Marked automatically',
  model: 'Marked by AI',
  key: 'Marked by Stepwell',
  manager: 'Checked by a manager or assessor',
  unknown: 'Details missing',
};

/** How much a reader can rely on each. */
export const BASIS_RANKS: Record<Basis, number> = {
  selfMarked: 1,
  self: 2,
  automatic: 3,
  model: 3,
  key: 3,
  manager: 4,
};

/** A queried pass that the manager did not sign off. It stands on the marker's word alone. */
export const isUnsignedPass = ({ status, decision }: Partial<Attempt>) =>
  status === 'passed' && decision?.approved === false;

/** Who vouches for a result. A marker reads only the reflection, so unchecked evidence stays self-recorded. */
export function basisOf(attempt: Pick<Attempt, 'type'> & Partial<Attempt>): Basis {
  const { type, mark, decision } = attempt;
  if (decision && !isUnsignedPass(attempt)) return 'manager';
  if (mark?.kind === 'self') return 'selfMarked';
  if (type === 'quiz' || mark?.kind === 'staged') return 'key';
  if (type !== 'scenario') return 'self';
  return mark?.kind === 'rubric' && mark.marker.notice === null ? 'model' : 'automatic';
}
