import { useCareerSuggestions } from '../../../hooks/goals/useCareerSuggestions';
import { useProfile } from '../../../hooks/profile/useProfile';
import { GoalSection } from '../GoalList';

/** The work that someone wants is often far from the work they have done, so the close jobs can leave it out. */
export function AimedJobs() {
  const { careerGoal } = useProfile();
  const jobs = useCareerSuggestions().data?.filter(({ goalType }) => goalType === 'job');
  return (
    <GoalSection
      title="Jobs you are aiming for"
      detail={`From your career goal: ${careerGoal}`}
      goals={jobs ?? []}
    />
  );
}
