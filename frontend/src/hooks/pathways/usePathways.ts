import { Failure } from '@stepwell/domain/core/failure';
import { byNearestDeadline, livePathwayOf, type LivePathway } from '@stepwell/domain/pathways/livePathway';
import {
  OPEN_STATUSES,
  pathwayPath,
  PATHWAYS,
  pathwaySchema,
  type Pathway,
} from '@stepwell/domain/pathways/pathway';
import { progressOn, type Progress } from '@stepwell/domain/progress/state';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { collectionKey } from '../../services/account/queryCache';
import type { ListQuery } from '../../services/services';
import { useTeachingPlan } from '../adaptation/useTeachingPlan';
import { loadingFrom, loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useOwnCollection, useOwnDocument } from '../app/useOwnData';
import { useToday } from '../app/useToday';
import { outlineQuery } from '../courses/useOutline';
import { useWithExamsAhead } from '../exams/useWithExamsAhead';
import { useHoldings } from '../goals/useHoldings';
import { useEarlyProgress } from '../progress/useEarlyProgress';
import { useProgress } from '../progress/useProgress';

export const OPEN_PATHWAYS: ListQuery = { where: { status: OPEN_STATUSES }, limit: 200 };
export const ALL_COMPLETED: ListQuery = {
  where: { status: ['completed'] },
  newestBy: 'createdAt',
  limit: 50,
};

const NOT_FOUND = new Failure('notFound', 'That pathway is no longer here. It may have been removed.');

const combineOutlines = (queries: UseQueryResult<CourseOutline>[]) =>
  queries.map((query) => loadingOf(query, query.data));

/** Joins pathways to their courses and the learner's progress, the nearest deadline first. */
function useLivePathwaysOf(
  pathways: Loading<Pathway[]>,
  progress: Loading<Progress>,
): Loading<LivePathway[]> {
  const { server } = useLearner();
  const today = useToday();
  const { shortSessions } = useTeachingPlan();
  const holdings = useHoldings(!!pathways.data?.some(({ status }) => status === 'draft')).data;
  const outlines = useQueries({
    queries: [...new Set(pathways.data?.map(({ courseId }) => courseId))].map((id) =>
      outlineQuery(server, id),
    ),
    combine: combineOutlines,
  });

  const livePathways = useMemo(() => {
    const earned = progress.data;
    if (!pathways.data || !earned) return undefined;
    const ready = pathways.data.flatMap((pathway) => {
      const outline = outlines.find(({ data }) => data?.id === pathway.courseId)?.data;
      return outline
        ? livePathwayOf({
            pathway,
            outline,
            progress: progressOn(earned, pathway.id),
            today,
            shortSessions,
            holdings,
            concepts: earned.concepts,
            allProgress: earned.pathways,
          })
        : [];
    });
    // One new course that is still loading does not hide the others.
    return ready.length === 0 && pathways.data.length > 0 ? undefined : ready.sort(byNearestDeadline);
  }, [pathways.data, progress.data, outlines, today, shortSessions, holdings]);

  return loadingFrom([pathways, progress, ...outlines], livePathways);
}

export function useOpenPathways(): Loading<Pathway[]> {
  return useOwnCollection(PATHWAYS, OPEN_PATHWAYS, pathwaySchema);
}

/** Draft, active and paused pathways, and any that has only just been completed or has its exam ahead. */
export function useLivePathways(): Loading<LivePathway[]> {
  const progress = useProgress();
  return useLivePathwaysOf(useWithExamsAhead(useOpenPathways(), progress.data), progress);
}

/** The same, with no wait for a new device's first sync. It suits only a screen that can do without concepts. */
export function useEarlyPathways() {
  const open = useOpenPathways();
  const progress = useEarlyProgress(open.data);
  return {
    livePathways: useLivePathwaysOf(useWithExamsAhead(open, progress.data), progress),
    progress: progress.data,
  };
}

function lastCompletedId({ pathways }: Progress): string | undefined {
  const completed = Object.values(pathways).flatMap(({ id, completedOn, revision }) =>
    completedOn ? { id, completedOn, revision } : [],
  );
  return completed.sort((a, b) => b.completedOn.localeCompare(a.completedOn) || b.revision - a.revision)[0]
    ?.id;
}

/** `all` grows with the learner's history, so it is for when they ask to see it. */
export function useCompletedPathways(which: 'latest' | 'all'): Loading<LivePathway[]> {
  const progress = useProgress();
  const latestId = progress.data && lastCompletedId(progress.data);
  const latest = useMemo(() => ({ where: { id: [latestId ?? ''] }, limit: 1 }), [latestId]);
  const wanted = which === 'all' ? ALL_COMPLETED : latest;
  const pathways = useOwnCollection(PATHWAYS, wanted, pathwaySchema);
  const livePathways = useLivePathwaysOf(pathways, progress);

  // A tab can stay open while a pathway is completed. It leaves the open list, so it must join this one.
  const { queryClient } = useLearner();
  const expected = Math.min(progress.data?.summary.totals.pathwaysCompleted ?? 0, wanted.limit);
  const behind = pathways.data !== undefined && pathways.data.length < expected;
  useEffect(() => {
    if (behind) void queryClient.invalidateQueries({ queryKey: collectionKey(PATHWAYS) });
  }, [behind, queryClient]);

  return livePathways.data?.length === pathways.data?.length
    ? livePathways
    : { ...livePathways, data: undefined };
}

/** Any one pathway, open or completed. A null id waits. */
export function useLivePathway(pathwayId: string | null): Loading<LivePathway> {
  const open = useOpenPathways();
  const listed = open.data?.find(({ id }) => id === pathwayId);
  const single = useOwnDocument(
    pathwayId && open.data && !listed ? pathwayPath(pathwayId) : null,
    pathwaySchema,
  );
  const pathway = listed ?? single.data;
  const livePathways = useLivePathwaysOf(
    loadingFrom(
      [open, single],
      useMemo(() => (pathway ? [pathway] : undefined), [pathway]),
    ),
    useProgress(),
  );
  return {
    ...livePathways,
    data: livePathways.data?.[0],
    error: pathway === null ? NOT_FOUND : livePathways.error,
  };
}
