import { chunked } from '../core/lists';
import { LESSON_MINUTES } from '../courses/outline';
import { SESSION_LENGTHS, type Plan } from './pathway';
import type { CourseMap, MappedLesson } from './courseMap';

const SHORT_SESSION_MINUTES = 10;

type SessionMinutes = Plan['sessionMinutes'];

/** One session's lessons. They run on past a module's end, so every session but the last is full. */
export interface Segment {
  /** Its first lesson's id. */
  id: string;
  lessons: MappedLesson[];
  estMinutes: number;
}

export function offeredSessionLengths(shortSessions: boolean): SessionMinutes[] {
  return SESSION_LENGTHS.filter((minutes) => minutes === allowedMinutes(minutes, shortSessions));
}

/** The plan's session length, or ten minutes at most when short sessions are on. */
export function allowedMinutes(sessionMinutes: SessionMinutes, shortSessions: boolean): SessionMinutes {
  return shortSessions && sessionMinutes > SHORT_SESSION_MINUTES ? SHORT_SESSION_MINUTES : sessionMinutes;
}

export const lessonsPerSession = (minutes: number) => Math.max(1, Math.floor(minutes / LESSON_MINUTES));

/**
 * Groups the lessons that are left. Progress is kept by lesson, so a new length regroups them and loses nothing.
 * `begun` is how many lessons of the first session are done already. The concepts in `firstIds` come before the rest.
 */
export function segmentsLeft(
  courseMap: CourseMap,
  minutes: number,
  begun = 0,
  firstIds?: ReadonlySet<string>,
): Segment[] {
  const size = lessonsPerSession(minutes);
  const left = courseMap.modules.flatMap(({ lessons }) => lessons).filter(({ state }) => state === 'toLearn');
  if (firstIds) left.sort((a, b) => Number(firstIds.has(b.conceptId)) - Number(firstIds.has(a.conceptId)));
  return [left.slice(0, size - begun), ...chunked(left.slice(size - begun), size)].flatMap((lessons) =>
    lessons[0] ? { id: lessons[0].id, lessons, estMinutes: lessons.length * LESSON_MINUTES } : [],
  );
}
