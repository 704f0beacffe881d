import type { Goal, GoalKey } from '@stepwell/domain/catalogue/goal';
import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { prepareCourse } from '@stepwell/domain/courses/callables';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { needsDraft } from '@stepwell/domain/goals/drafting';
import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type { Loading } from '../../utils/loading';
import { callKey, useCallQuery } from '../app/useCall';
import { useLearner } from '../app/useLearner';
import { CATALOGUE_TIMING } from './useCatalogue';

/** The course that a pathway to this goal would follow, or null if Stepwell cannot teach it. No model is called. */
export function useGoalCourse({ goalType, goalRef }: GoalKey): Loading<CourseOutline | null> {
  const reply = useCallQuery(prepareCourse, { goalType, goalRef, draftSkills: false }, CATALOGUE_TIMING);
  return { ...reply, data: reply.data?.outline };
}

/** A server with no model answers at once, so only a longer wait means that a list is being written. */
const SLOW_REPLY_MS = 1000;

/** Asks for a drafted list where a goal has no published one, and reloads the goal when it comes. Nothing waits for it. */
export function useSkillDraft(goal: Goal) {
  const { server, queryClient } = useLearner();
  const { goalType, goalRef } = goal;
  const wanted = useGoalCourse(goal).data !== undefined && needsDraft(goal);
  const draft = useQuery({
    queryKey: ['skillDraft', goalRef],
    async queryFn() {
      const { drafted } = await server.call(prepareCourse, { goalType, goalRef, draftSkills: true });
      const outOfDate = drafted ? [readCatalogue, prepareCourse] : [];
      await Promise.all(
        outOfDate.map((callable) => queryClient.invalidateQueries({ queryKey: callKey(callable) })),
      );
      return drafted;
    },
    enabled: wanted,
    staleTime: 'static',
    // Each try spends some of the learner's allowance, so a failed one waits for them to ask again.
    refetchOnWindowFocus: false,
  });
  const [slow] = useDebounce(draft.isFetching, SLOW_REPLY_MS);
  return {
    drafting: slow && draft.isFetching,
    error: wanted && !draft.isFetching ? draft.error : null,
    retry: () => void draft.refetch(),
  };
}
