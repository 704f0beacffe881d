import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { conceptRefs } from '@stepwell/domain/progress/event';
import type { Concept, Progress } from '@stepwell/domain/progress/state';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLearner } from '../app/useLearner';
import { outlineQuery } from '../courses/useOutline';

const loaded = (queries: UseQueryResult<CourseOutline>[]) => queries.flatMap(({ data }) => data ?? []);

/** The courses of the pathways on which these were met, and any others named, as they arrive. */
export function useOutlinesOf(concepts: Concept[], otherIds: string[] = []): CourseOutline[] {
  const { server } = useLearner();
  const ids = new Set([
    ...concepts.flatMap(({ pathwayId, courseId }) => (pathwayId ? courseId : [])),
    ...otherIds,
  ]);
  return useQueries({ queries: [...ids].map((id) => outlineQuery(server, id)), combine: loaded });
}

/** A concept's record has the names that it was met under. With none corrected since, this is the same object. */
export function useCorrectedConcepts(concepts: Progress['concepts'] | undefined) {
  const outlines = useOutlinesOf(Object.values(concepts ?? {}));
  return useMemo(() => {
    if (!concepts) return concepts;
    const corrected = outlines
      .flatMap((outline) => conceptRefs(outline, Object.keys(concepts)))
      .flatMap((named) => {
        const met = concepts[named.id];
        if (met?.courseId !== named.courseId) return [];
        return met.label === named.label && met.moduleTitle === named.moduleTitle
          ? []
          : [[met.id, { ...met, ...named }] as const];
      });
    return corrected.length > 0 ? { ...concepts, ...Object.fromEntries(corrected) } : concepts;
  }, [concepts, outlines]);
}
