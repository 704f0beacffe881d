import { coursesOf, type PalaceCourse } from '@stepwell/domain/palace/courses';
import type { Progress } from '@stepwell/domain/progress/state';
import { useMemo } from 'react';
import { useCompletedPathways, useOpenPathways } from '../pathways/usePathways';
import { useOutlinesOf } from './useCorrectedConcepts';

/** The pathways are asked too, as no record names a course whose concepts were all studied again in another. */
export function useCourses(concepts: Progress['concepts'] | undefined): PalaceCourse[] {
  const open = useOpenPathways().data ?? [];
  const completed = useCompletedPathways('all').data?.map(({ pathway }) => pathway) ?? [];
  const courseIds = [...open, ...completed].map(({ courseId }) => courseId);
  const outlines = useOutlinesOf(Object.values(concepts ?? {}), courseIds);
  return useMemo(() => coursesOf(concepts ?? {}, outlines), [concepts, outlines]);
}
