import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { distinctGoals } from '@stepwell/domain/goals/suggestions';
import { DECLARED_SKILLS_PATH } from '@stepwell/domain/profile/declaredSkills';
import { loadingFrom } from '../../utils/loading';
import { useSave } from '../app/useSave';
import { useDeclaredSkills } from './useHoldings';

/** The jobs that a learner says they have done. Naming or removing one changes no tick. */
export function usePastJobs() {
  const declared = useDeclaredSkills();
  const save = useSave();
  const jobs = (declared.data?.pastJobs ?? []).map((goalRef): GoalKey => ({ goalType: 'job', goalRef }));
  const keep = (kept: GoalKey[]) =>
    save('Your past jobs', DECLARED_SKILLS_PATH, { pastJobs: kept.map(({ goalRef }) => goalRef) });
  return {
    pastJobs: loadingFrom([declared], declared.data ? jobs : undefined),
    add: (job: GoalKey) => keep(distinctGoals([job, ...jobs])),
    remove: (job: GoalKey) => keep(distinctGoals(jobs, [job])),
  };
}
