import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import { isFailure } from '@stepwell/domain/core/failure';
import { ticksToCarry } from '@stepwell/domain/suggestions/pastWork';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { loadingFrom, loadingOf, type Loading } from '../../utils/loading';
import { callKey } from '../app/useCall';
import { useLearner } from '../app/useLearner';
import { CATALOGUE_TIMING } from '../goals/useCatalogue';
import { useDeclaredSkills } from '../goals/useHoldings';
import { useTickSkills } from '../goals/useTickSkills';

/** Each past job in full. Ticks on a job's earlier list of skills become shared skills, so that they count for every job. */
export function usePastWork(jobs: readonly GoalKey[]): Loading<JobDetail[]> {
  const { server } = useLearner();
  const ticks = useDeclaredSkills().data?.held;
  const tick = useTickSkills();
  const replies = useQueries({
    queries: jobs.map((job) => {
      const input = { view: 'goal', ...job } as const;
      return {
        queryKey: [...callKey(readCatalogue), input],
        queryFn: () => server.call(readCatalogue, input),
        ...CATALOGUE_TIMING,
      };
    }),
  })
    .map((query) => loadingOf(query, query.data))
    .filter(({ error }) => !isFailure(error, 'notFound'));
  const details = replies.flatMap(({ data }) =>
    data?.view === 'goal' && data.goal.goalType === 'job' ? data.goal : [],
  );

  const carried = ticks ? details.flatMap((job) => ticksToCarry(job, ticks)).join(' ') : '';
  const carry = useEffectEvent((ids: string[]) => tick(ids, true));
  useEffect(() => {
    if (carried) carry(carried.split(' '));
  }, [carried]);

  return loadingFrom(replies, replies.every(({ data }) => data) ? details : undefined);
}
