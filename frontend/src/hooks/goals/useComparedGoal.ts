import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { effortOf, type Effort } from '@stepwell/domain/goals/comparison';
import type { Rhythm } from '@stepwell/domain/pathways/schedule';
import type { Route } from '@stepwell/domain/routes/route';
import { routesFor } from '@stepwell/domain/routes/savedRoute';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useToday } from '../app/useToday';
import { useSavedRoute } from '../routes/useSavedRoute';
import { useGoal } from './useCatalogue';
import { useGoalCourse } from './useGoalCourse';
import { useDeclaredSkills, useHoldings } from './useHoldings';

/** `route` is the best fit, for a job that has a guide. */
export type ComparedGoal = Effort & { goal: GoalDetail; route?: Route };

export function useComparedGoal(key: GoalKey, rhythm: Rhythm): Loading<ComparedGoal> {
  const learner = { today: useToday(), pastJobs: useDeclaredSkills().data?.pastJobs };
  const sources = [useGoal(key), useGoalCourse(key), useHoldings(), useSavedRoute()] as const;
  const [{ data: goal }, { data: outline }, { data: holdings }, { data: saved }] = sources;
  if (!goal || !holdings || !saved || outline === undefined)
    return loadingFrom<ComparedGoal>([...sources], undefined);
  const career = goal.goalType === 'job' ? goal.career : undefined;
  return loadingFrom([...sources], {
    goal,
    route: career && routesFor(career, saved, learner).routes[0],
    ...effortOf(goal, outline, { holdings, rhythm }),
  });
}
