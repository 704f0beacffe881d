import { prerequisitesOf } from '../adaptation/prerequisites';
import type { PartKey } from '../courses/part';
import type { MappedLesson } from '../pathways/courseMap';
import { neighboursOf } from './revisit';
import { conceptIn, type Course } from './context';
import { lessonStagesOf, type Session } from './state';

export const LESSONS_AHEAD = 2;

type Keys = PartKey<'lesson' | 'bank'>[];
type Stages = Pick<Session, 'stages'>;

/** The lessons still to do after the session's last. */
export function lessonsAfter(session: Stages, { lessons }: Course): MappedLesson[] {
  const last = lessons.findIndex(({ id }) => id === lessonStagesOf(session).at(-1)?.id);
  return last < 0 ? [] : lessons.slice(last + 1).filter(({ state }) => state === 'toLearn');
}

/** One request for each of the session's lessons and for those just beyond it. A lesson always comes with its bank. */
export function lessonRequests(session: Stages, course: Course): Keys[] {
  return [...lessonStagesOf(session), ...lessonsAfter(session, course).slice(0, LESSONS_AHEAD)].map(
    ({ id, conceptId }) => [
      { kind: 'lesson', id },
      { kind: 'bank', id: conceptId },
    ],
  );
}

/** The concepts that a session teaches or revises. */
export function conceptIdsOf({ stages }: Stages): string[] {
  return stages.flatMap((stage) => {
    if (stage.kind === 'warmUp') return stage.conceptIds;
    if (stage.kind === 'revise') return stage.id;
    return stage.kind === 'lesson' ? stage.conceptId : [];
  });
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
  const groundwork = conceptIdsOf({ stages }).flatMap((id) => prerequisitesOf(id, course.outline));
  optional.push(...groundwork.map(({ id }) => id));
  const neighbours = lessonStagesOf({ stages }).flatMap(({ conceptId }) => neighboursOf(conceptId, course));
  const isWritten = ({ state }: MappedLesson) =>
    state === 'done' || (state === 'held' && course.outline.builtIn);
  const lessons = course.lessons.filter(
    (lesson) =>
      lesson.id === course.lastLessonId ||
      (lesson.state !== 'toLearn' && asked.includes(lesson.conceptId)) ||
      (isWritten(lesson) && optional.includes(lesson.conceptId)),
  );
  const nearby = course.lessons.filter(
    (lesson) => isWritten(lesson) && neighbours.includes(lesson.conceptId),
  );
  const bankIds = new Set([...lessons, ...nearby].map(({ conceptId }) => conceptId));
  return [
    ...lessons.map(({ id }) => ({ kind: 'lesson' as const, id })),
    ...[...bankIds].map((id) => ({ kind: 'bank' as const, id })),
  ];
}
