import type { PartKey, PartOf } from '@stepwell/domain/courses/part';
import { useQuery } from '@tanstack/react-query';
import type { OpenKind } from '../../services/account/downloads';
import { loadingOf, type Loading } from '../app/loading';
import { useLearner } from '../app/useLearner';

/** Lessons, question banks and briefs: from the device if they are there, and otherwise fetched and kept. */
export function useCourseParts<Kind extends OpenKind>(
  courseId: string,
  keys: PartKey<Kind>[],
): Loading<PartOf<Kind>[]> {
  const { downloads } = useLearner();
  const query = useQuery({
    queryKey: ['parts', courseId, keys],
    queryFn: () => downloads.parts(courseId, keys),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return loadingOf(query, query.data);
}
