import type { PartKey, PartOf } from '@stepwell/domain/courses/part';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { OpenKind } from '../../services/downloads/downloads';
import type { Learner } from '../../services/account/openLearner';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';

export function partsQuery<Kind extends OpenKind>(
  downloads: Learner['downloads'],
  courseId: string,
  keys: PartKey<Kind>[],
) {
  return queryOptions({
    queryKey: ['parts', courseId, keys],
    queryFn: () => downloads.parts(courseId, keys),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}

/** Lessons, question banks and briefs: from the device if they are there, and otherwise fetched and kept. */
export function useCourseParts<Kind extends OpenKind>(
  courseId: string,
  keys: PartKey<Kind>[],
): Loading<PartOf<Kind>[]> {
  const query = useQuery(partsQuery(useLearner().downloads, courseId, keys));
  return loadingOf(query, query.data);
}
