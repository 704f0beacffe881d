import type { ComparedGoal } from '../../../hooks/goals/useComparedGoal';
import type { IconName } from '../../kit/Icon';

export type Pair = readonly [ComparedGoal, ComparedGoal];

export interface Measure {
  name: string;
  icon: IconName;
  read: (side: ComparedGoal) => { figure: string; note?: string } | null | undefined;
  /** Marks the goal with the smaller amount. */
  smaller?: { label: string; amount: (side: ComparedGoal) => number | undefined };
}
