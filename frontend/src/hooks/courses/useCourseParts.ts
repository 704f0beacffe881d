import type { PartKey, PartOf } from '@stepwell/domain/courses/part';
import { hashKey, queryOptions, useQuery } from '@tanstack/react-query';
import type { OpenKind } from '../../services/downloads/downloads';
import type { Learner } from '../../services/account/openLearner';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useUnfinished } from './useUnfinished';

export function partsQuery<Kind extends OpenKind>(
  downloads: Learner['downloads'],
  courseId: string,
  keys: PartKey<Kind>[],
) {
  return queryOptions({
    queryKey: ['parts', courseId, keys],
    queryFn: ({ queryKey, signal }) => downloads.parts(courseId, keys, { name: hashKey(queryKey), signal }),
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
  const wanted = partsQuery(useLearner().downloads, courseId, keys);
  const query = useQuery(wanted);
  const { writing } = useUnfinished()(wanted);
  return { ...loadingOf(query, query.data), writing };
}
