import {
  courseReadyFirst,
  distinctGoals,
  goalOfResult,
  relatedGoals,
  type ListedGoal,
} from '@stepwell/domain/goals/suggestions';
import { canSearch, searchCatalogue, type SearchTab } from '@stepwell/domain/search/contract';
import { claimOf } from '../../components/goals/CourseTag';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useCallQuery } from '../app/useCall';
import { useProfile } from '../profile/useProfile';
import { CATALOGUE_TIMING, useGoal } from './useCatalogue';

const JOBS_SUGGESTED = 2;
const QUALIFICATIONS_SUGGESTED = 3;

function useBestMatches(query: string, tab: SearchTab, limit: number): Loading<ListedGoal[]> {
  const searchable = canSearch(query, null);
  const reply = useCallQuery(searchCatalogue, searchable ? { query, tab, limit } : null, CATALOGUE_TIMING);
  return { ...reply, data: searchable ? reply.data?.results.map((result) => goalOfResult(result, tab)) : [] };
}

/** Goals that fit the profile's career goal: the job that was picked and the ways into it, then matches for the words. */
export function useCareerSuggestions(): Loading<ListedGoal[]> {
  const { careerGoal, careerJobId } = useProfile();
  const picked = useGoal(careerJobId ? { goalType: 'job', goalRef: careerJobId } : null);
  const jobs = useBestMatches(careerGoal, 'jobs', JOBS_SUGGESTED);
  const qualifications = useBestMatches(careerGoal, 'qualifications', QUALIFICATIONS_SUGGESTED);

  const job = picked.data;
  const waitingForJob = careerJobId && !job && !picked.error;
  if (!jobs.data || !qualifications.data || waitingForJob)
    return loadingFrom<ListedGoal[]>([jobs, qualifications], undefined);

  const pickedJob = job ? [{ ...job, kind: 'Job', ...claimOf(job) }] : [];
  const waysIn = courseReadyFirst([...(job ? relatedGoals(job) : []), ...qualifications.data]);
  return loadingFrom(
    [jobs, qualifications],
    courseReadyFirst([
      ...distinctGoals([...pickedJob, ...jobs.data]).slice(0, JOBS_SUGGESTED),
      ...distinctGoals(waysIn).slice(0, QUALIFICATIONS_SUGGESTED),
    ]),
  );
}
