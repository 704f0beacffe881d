import { prerequisitesOf } from '@stepwell/domain/adaptation/prerequisites';
import { prepareCourse } from '@stepwell/domain/courses/callables';
import { courseGoal } from '@stepwell/domain/courses/courseGoal';
import type { Lesson } from '@stepwell/domain/courses/lesson';
import { conceptIn, type Course } from '@stepwell/domain/session/context';
import { conceptIdsOf } from '@stepwell/domain/session/parts';
import type { Session } from '@stepwell/domain/session/state';
import { useQueries } from '@tanstack/react-query';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';

/** The lessons, in lower courses, behind any concept of the session that has needed help. No step waits for them. */
export function useGroundwork(session: Session, { outline }: Course): Lesson[] {
  const { server, downloads, progress } = useLearner();
  const { concepts } = useObservable(progress);
  const wanted = conceptIdsOf(session)
    .filter((id) => concepts[id]?.memory.struggle?.tried.length)
    .flatMap((id) => prerequisitesOf(id, outline))
    .flatMap(({ id, elsewhere }) => (elsewhere ? [[id, elsewhere] as const] : []));

  async function lessonsOn(conceptId: string, slug: string): Promise<Lesson[]> {
    const { outline: lower } = await server.call(prepareCourse, { ...courseGoal(slug), draftSkills: false });
    if (!lower) return [];
    const keys = (conceptIn({ outline: lower }, conceptId)?.lessons ?? []).map(({ id }) => ({
      kind: 'lesson' as const,
      id,
    }));
    return (await downloads.parts(lower.id, keys)).map(({ lesson }) => lesson);
  }

  return useQueries({
    queries: [...new Map(wanted)].map(([id, slug]) => ({
      queryKey: ['groundwork', slug, id],
      queryFn: () => lessonsOn(id, slug),
      staleTime: Infinity,
    })),
  }).flatMap(({ data }) => data ?? []);
}
