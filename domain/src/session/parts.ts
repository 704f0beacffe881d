import type { PartKey } from '../courses/part';
import type { RouteLesson } from '../pathways/route';
import { conceptIn, type Course } from './setting';
import { lessonStagesOf, type Session } from './state';

export const LESSONS_AHEAD = 2;

type Keys = PartKey<'lesson' | 'bank'>[];
type Stages = Pick<Session, 'stages'>;

/** The lessons still to do after the sitting's last. */
export function lessonsAfter(session: Stages, { lessons }: Course): RouteLesson[] {
  const last = lessons.findIndex(({ id }) => id === lessonStagesOf(session).at(-1)?.id);
  return last < 0 ? [] : lessons.slice(last + 1).filter(({ state }) => state === 'toDo');
}

/** One request for each of the sitting's lessons and for those just beyond it. A lesson always comes with its bank. */
export function lessonRequests(session: Stages, course: Course): Keys[] {
  return [...lessonStagesOf(session), ...lessonsAfter(session, course).slice(0, LESSONS_AHEAD)].map(
    ({ id, conceptId }) => [
      { kind: 'lesson', id },
      { kind: 'bank', id: conceptId },
    ],
  );
}

/** The parts for going over earlier concepts. None is written just for a warm-up or a revisit. */
export function revisionKeys({ stages }: Stages, course: Course): Keys {
  const asked = stages.flatMap((stage) => (stage.kind === 'revise' ? stage.id : []));
  const optional = stages.flatMap((stage) => {
    if (stage.kind === 'warmUp') return stage.conceptIds;
    return stage.kind === 'lesson'
      ? [stage.conceptId, ...(conceptIn(course, stage.conceptId)?.related ?? [])]
      : [];
  });
  const lessons = course.lessons.filter(({ id, conceptId, state }) => {
    const isWritten = state === 'done' || course.outline.builtIn;
    const isWanted = asked.includes(conceptId) || (isWritten && optional.includes(conceptId));
    return id === course.lastLessonId || (state !== 'toDo' && isWanted);
  });
  return [
    ...lessons.map(({ id }) => ({ kind: 'lesson' as const, id })),
    ...[...new Set(lessons.map(({ conceptId }) => conceptId))].map((id) => ({ kind: 'bank' as const, id })),
  ];
}
