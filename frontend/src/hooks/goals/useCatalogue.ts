import type { GoalDetail, SkillDetail } from '@stepwell/domain/catalogue/detail';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { CatalogueOverview } from '@stepwell/domain/catalogue/overview';
import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import type { Loading } from '../../utils/loading';
import { useCallQuery } from '../app/useCall';
import { useLearner } from '../app/useLearner';

/** The catalogue changes only when it is imported again. */
export const CATALOGUE_TIMING = { staleTime: 5 * 60_000 };

export function useCatalogueOverview(): Loading<CatalogueOverview> {
  const { data, ...state } = useCallQuery(
    readCatalogue,
    { view: 'overview' },
    { ...CATALOGUE_TIMING, keep: true },
  );
  return { ...state, data: data?.view === 'overview' ? data.overview : undefined };
}

export const ownJobKey = (jobId?: string) => ['ownJob', jobId];

/** A null key waits. The job that the learner's route leads to opens from the device's copy. */
export function useGoal(key: GoalKey | null): Loading<GoalDetail> {
  const kept = useLearner().queryClient.getQueryData<GoalDetail | null>(ownJobKey(key?.goalRef));
  const { data, ...state } = useCallQuery(
    readCatalogue,
    key && { view: 'goal', goalType: key.goalType, goalRef: key.goalRef },
    CATALOGUE_TIMING,
  );
  return { ...state, data: data?.view === 'goal' ? data.goal : (kept ?? undefined) };
}

export function useSkill(skillId: string): Loading<SkillDetail> {
  const { data, ...state } = useCallQuery(readCatalogue, { view: 'skill', skillId }, CATALOGUE_TIMING);
  return { ...state, data: data?.view === 'skill' ? data.skill : undefined };
}
