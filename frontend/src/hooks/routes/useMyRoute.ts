import type { Career } from '@stepwell/domain/careers/published';
import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import { readCatalogue } from '@stepwell/domain/catalogue/readCatalogue';
import type { OutputOf } from '@stepwell/domain/core/callable';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import type { Route } from '@stepwell/domain/routes/route';
import { routesFor } from '@stepwell/domain/routes/savedRoute';
import { teaches } from '@stepwell/domain/routes/study';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadingFrom, loadingOf, type Loading } from '../../utils/loading';
import { callKey } from '../app/useCall';
import { useLearner } from '../app/useLearner';
import { useToday } from '../app/useToday';
import { CATALOGUE_TIMING, ownJobKey } from '../goals/useCatalogue';
import { useDeclaredSkills } from '../goals/useHoldings';
import { useSavedRoute } from './useSavedRoute';

export interface MyRoute {
  career: Career;
  route: Route;
}

const jobIn = (reply?: OutputOf<typeof readCatalogue>) =>
  reply?.view === 'goal' && reply.goal.goalType === 'job' ? reply.goal : undefined;

/** Of all the guides that a learner opens, only their own job's is kept for offline use. */
function useKeptJob(jobId?: string | null): Loading<JobDetail | null> {
  const { server, queryClient } = useLearner();
  const input = jobId ? ({ view: 'goal', goalType: 'job', goalRef: jobId } as const) : null;
  const query = useQuery<JobDetail | null>({
    queryKey: ownJobKey(input?.goalRef),
    queryFn: input ? async () => jobIn(await server.call(readCatalogue, input)) ?? null : skipToken,
    initialData: () => jobIn(queryClient.getQueryData([...callKey(readCatalogue), input])),
    meta: { keep: true },
    ...CATALOGUE_TIMING,
    gcTime: CATALOGUE_TIMING.staleTime,
  });
  return loadingOf(query, query.data);
}

/** The route that the learner has chosen, or null. If their way in has closed to them, the best fit takes its place. */
export function useMyRoute(): Loading<MyRoute | null> {
  const stored = useSavedRoute();
  const saved = stored.data;
  const kept = useKeptJob(saved?.jobId);
  const career = kept.data && (kept.data.career ?? null);
  const pastJobs = useDeclaredSkills(!!saved?.jobId).data?.pastJobs;
  const today = useToday();
  const mine = useMemo(() => {
    if (!saved?.jobId) return saved && null;
    if (!career) return career;
    const { routes } = routesFor(career, saved, { today, pastJobs });
    return { career, route: routes.find(({ wayId }) => wayId === saved.wayId) ?? routes[0] };
  }, [saved, career, today, pastJobs]);
  return loadingFrom([stored, kept], mine);
}

/** The step of the learner's route that a pathway teaches, and the job that it leads to. */
export function useStepTaughtBy(pathway?: Pathway) {
  const mine = useMyRoute().data;
  if (!mine || !pathway) return undefined;
  const { id, title: job } = mine.career.guide;
  const step = mine.route.milestones.find((milestone) => teaches(pathway, milestone, id));
  return step && { step, job };
}
