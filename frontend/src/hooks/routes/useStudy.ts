import { PATHWAYS, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import type { Milestone } from '@stepwell/domain/routes/route';
import { teaches, withFinished } from '@stepwell/domain/routes/study';
import { useOwnCollection } from '../app/useOwnData';
import { ALL_COMPLETED, useCompletedPathways, useLivePathways } from '../pathways/usePathways';
import type { MyRoute } from './useMyRoute';

/** Finds the unfinished pathway that teaches a step. */
export function usePathwayFinder(jobId: string) {
  const open = useLivePathways().data ?? [];
  return (step: Milestone) =>
    open.find(({ pathway, status }) => status !== 'completed' && teaches(pathway, step, jobId));
}

/** The route, once the pathways that the learner has finished are counted. */
export function useStudiedRoute({ career, route }: MyRoute) {
  // One that has only just been finished is not yet in the server's list.
  const latest = [...(useLivePathways().data ?? []), ...(useCompletedPathways('latest').data ?? [])];
  const finished = [
    ...latest.flatMap(({ pathway, status }) => (status === 'completed' ? pathway : [])),
    ...(useOwnCollection(PATHWAYS, ALL_COMPLETED, pathwaySchema).data ?? []),
  ];
  return withFinished(route, finished, career.guide.id);
}
