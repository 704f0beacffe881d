import {
  courseReadyFirst,
  distinctGoals,
  goalOfResult,
  relatedGoals,
  type ListedGoal,
} from '@stepwell/domain/goals/suggestions';
import { searchCatalogue } from '@stepwell/domain/search/contract';
import { namesQualification } from '@stepwell/domain/suggestions/namedJobs';
import { claimOf } from '../../components/goals/CourseTag';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useCallQuery } from '../app/useCall';
import { useProfile } from '../profile/useProfile';
import { useNamedJobs } from '../suggestions/useNamedJobs';
import { CATALOGUE_TIMING, useGoal } from './useCatalogue';

const QUALIFICATIONS_SUGGESTED = 3;

/** Goals that fit the profile's career goal: the jobs and qualifications that it names, and ways into the first job. */
export function useCareerSuggestions(): Loading<ListedGoal[]> {
  const { careerGoal, careerJobId } = useProfile();
  const named = useNamedJobs(careerJobId ? '' : careerGoal);
  const goalRef = careerJobId ?? named.data?.[0]?.goalRef;
  const first = useGoal(goalRef ? { goalType: 'job', goalRef } : null);
  const asksToStudy = namesQualification(careerGoal);
  const found = useCallQuery(
    searchCatalogue,
    asksToStudy ? { query: careerGoal, tab: 'qualifications', limit: QUALIFICATIONS_SUGGESTED } : null,
    CATALOGUE_TIMING,
  );

  const job = first.data;
  if (!named.data || (goalRef && !job && !first.error) || (asksToStudy && !found.data))
    return loadingFrom<ListedGoal[]>([named, found], undefined);

  const jobs = careerJobId && job ? [{ ...job, kind: 'Job', ...claimOf(job) }] : named.data;
  const qualifications = distinctGoals([
    ...(found.data?.results.map((result) => goalOfResult(result, 'qualifications')) ?? []),
    ...courseReadyFirst(job ? relatedGoals(job) : []),
  ]);
  return loadingFrom([named], [...jobs, ...qualifications.slice(0, QUALIFICATIONS_SUGGESTED)]);
}
