import { Failure } from '@stepwell/domain/core/failure';
import { byNearestDeadline, journeyOf, type Journey } from '@stepwell/domain/pathways/journey';
import { OPEN_STATUSES, pathwayPath, pathwaySchema, type Pathway } from '@stepwell/domain/pathways/pathway';
import { progressOn } from '@stepwell/domain/progress/state';
import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ListQuery } from '../../services/services';
import { useTeachingPlan } from '../adaptation/useTeachingPlan';
import { loadingFrom, loadingOf, type Loading } from '../app/loading';
import { useLearner } from '../app/useLearner';
import { useOwnCollection, useOwnDocument } from '../app/useOwnData';
import { useToday } from '../app/useToday';
import { outlineQuery } from '../courses/useOutline';
import { useProgress } from '../progress/useProgress';

export const OPEN_PATHWAYS: ListQuery = { where: { status: OPEN_STATUSES }, limit: 200 };
const COMPLETED_PATHWAYS: ListQuery = { where: { status: ['completed'] }, newestBy: 'createdAt', limit: 50 };

const NOT_FOUND = new Failure('notFound', 'That pathway is no longer here. It may have been removed.');

const combineOutlines = (queries: UseQueryResult<CourseOutline>[]) =>
  queries.map((query) => loadingOf(query, query.data));

/** Joins pathways to their courses and the learner's progress, the nearest deadline first. */
function useJourneysOf(pathways: Loading<Pathway[]>): Loading<Journey[]> {
  const { server } = useLearner();
  const progress = useProgress();
  const today = useToday();
  const { shortSessions } = useTeachingPlan();
  const outlines = useQueries({
    queries: [...new Set(pathways.data?.map(({ courseId }) => courseId))].map((id) =>
      outlineQuery(server, id),
    ),
    combine: combineOutlines,
  });

  const journeys = useMemo(() => {
    const earned = progress.data;
    if (!pathways.data || !earned) return undefined;
    const ready = pathways.data.flatMap((pathway) => {
      const outline = outlines.find(({ data }) => data?.id === pathway.courseId)?.data;
      return outline
        ? journeyOf({ pathway, outline, progress: progressOn(earned, pathway.id), today, shortSessions })
        : [];
    });
    // One new course that is still loading does not hide the others.
    return ready.length === 0 && pathways.data.length > 0 ? undefined : ready.sort(byNearestDeadline);
  }, [pathways.data, progress.data, outlines, today, shortSessions]);

  return loadingFrom([pathways, progress, ...outlines], journeys);
}

export function useOpenPathways(): Loading<Pathway[]> {
  return useOwnCollection('pathways', OPEN_PATHWAYS, pathwaySchema);
}

/** Draft, active and paused pathways, and any that has only just been completed. */
export function useJourneys(): Loading<Journey[]> {
  return useJourneysOf(useOpenPathways());
}

export function useCompletedJourneys(): Loading<Journey[]> {
  return useJourneysOf(useOwnCollection('pathways', COMPLETED_PATHWAYS, pathwaySchema));
}

/** Any one pathway, open or completed. A null id waits. */
export function useJourney(pathwayId: string | null): Loading<Journey> {
  const open = useOpenPathways();
  const listed = open.data?.find(({ id }) => id === pathwayId);
  const single = useOwnDocument(
    pathwayId && open.data && !listed ? pathwayPath(pathwayId) : null,
    pathwaySchema,
  );
  const pathway = listed ?? single.data;
  const journeys = useJourneysOf(
    loadingFrom(
      [open, single],
      useMemo(() => (pathway ? [pathway] : undefined), [pathway]),
    ),
  );
  return { ...journeys, data: journeys.data?.[0], error: pathway === null ? NOT_FOUND : journeys.error };
}
