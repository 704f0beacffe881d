import { skillsShown } from '@stepwell/domain/careers/skills';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import type { Holdings } from '@stepwell/domain/goals/holdings';
import { careerMoves, whatYouBring } from '@stepwell/domain/suggestions/careerMoves';
import type { Likes } from '@stepwell/domain/suggestions/likes';
import { pastWorkOf } from '@stepwell/domain/suggestions/pastWork';
import { useState } from 'react';
import { loadingFrom } from '../../utils/loading';
import { useJobList } from './useJobList';
import { useLikes } from './useLikes';
import { usePastWork } from './usePastWork';

/** Where past jobs and held skills could lead. Nothing is fetched until the learner has one or the other. */
export function useCareerMoves(pastJobs: readonly GoalKey[], holdings: Holdings | undefined) {
  const wanted = pastJobs.length > 0 || !!holdings?.size;
  const jobList = useJobList(wanted);
  const details = usePastWork(pastJobs);
  const likes = useLikes();
  // A job that is refused on this visit keeps its place, where the learner can undo that.
  const [opinions, setOpinions] = useState<Likes['jobs']>();
  if (!opinions && likes.data) setOpinions(likes.data.jobs);

  function workOut() {
    const list = jobList.data;
    if (!wanted || !list || !details.data || !holdings || !opinions) return undefined;
    const ids = new Set(holdings.keys());
    const held = new Set([...ids, ...skillsShown(Object.values(list.builds), ids)]);
    const pastWork = details.data.map((job) => pastWorkOf(job, list.jobs));
    return {
      list,
      brought: whatYouBring(list, pastWork, held),
      moves: careerMoves(list, pastWork, held, opinions),
    };
  }
  return { wanted, ...loadingFrom([jobList, details, likes], workOut()) };
}
