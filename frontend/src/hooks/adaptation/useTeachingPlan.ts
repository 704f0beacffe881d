import { afterReset, type LearnerModel } from '@stepwell/domain/adaptation/learnerModel';
import { planTeaching, type Teaching } from '@stepwell/domain/adaptation/planTeaching';
import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import { useMemo } from 'react';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useProfile } from '../profile/useProfile';

/** A reset shows here at once, before the server has heard of it. */
export function useLearnerModel(): LearnerModel {
  const { resetAt } = useProfile();
  const { learner } = useObservable(useLearner().progress).summary;
  return useMemo(() => afterReset(learner, resetAt), [learner, resetAt]);
}

export function useTeaching(): Teaching {
  const profile = useProfile();
  const learner = useLearnerModel();
  return useMemo(() => planTeaching(profile, learner), [profile, learner]);
}

export function useTeachingPlan(): TeachingPlan {
  return useTeaching().plan;
}
