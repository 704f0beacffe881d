import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { effortOf, type Effort } from '@stepwell/domain/goals/comparison';
import type { Rhythm } from '@stepwell/domain/pathways/schedule';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useGoal } from './useCatalogue';
import { useGoalCourse } from './useGoalCourse';
import { useHoldings } from './useHoldings';

export type ComparedGoal = Effort & { goal: GoalDetail; notice: string | null };

export function useComparedGoal(key: GoalKey, rhythm: Rhythm): Loading<ComparedGoal> {
  const sources = [useGoal(key), useGoalCourse(key), useHoldings()] as const;
  const [{ data: goal }, { data: outline }, { data: holdings }] = sources;
  const ready = goal && holdings && outline !== undefined;
  return loadingFrom(
    [...sources],
    ready
      ? { goal, notice: outline?.author.notice ?? null, ...effortOf(goal, outline, { holdings, rhythm }) }
      : undefined,
  );
}
