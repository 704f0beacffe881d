import { HOUR_MS } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { courseOutlineSchema, type CourseOutline } from '@stepwell/domain/courses/outline';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import type { Server } from '../../services/services';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';

async function fetchOutline(server: Server, courseId: string): Promise<CourseOutline> {
  const outline = await server.read(`courses/${courseId}`);
  if (!outline) throw new Failure('notFound', 'That course is not in Stepwell.');
  return courseOutlineSchema.parse(outline);
}

/** An outline is kept. A built-in one can be corrected, so it is checked at each start and after an hour. */
export function outlineQuery(server: Server, courseId: string | null) {
  return queryOptions({
    queryKey: ['outline', courseId],
    queryFn: courseId === null ? skipToken : () => fetchOutline(server, courseId),
    staleTime: ({ state }) => (state.data?.builtIn ? HOUR_MS : 'static'),
    meta: { keep: true },
  });
}

export function useOutline(courseId: string | null): Loading<CourseOutline> {
  const query = useQuery(outlineQuery(useLearner().server, courseId));
  return loadingOf(query, query.data);
}
