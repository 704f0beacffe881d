import { LESSON_MINUTES } from '../courses/outline';
import { SESSION_LENGTHS, type Plan } from './pathway';
import type { CourseMap, MappedLesson } from './courseMap';

const SHORT_SESSION_MINUTES = 10;

type SessionMinutes = Plan['sessionMinutes'];

/** One session: consecutive lessons of one module. */
export interface Segment {
  /** Its first lesson's id. */
  id: string;
  moduleId: string;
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

/** Groups the lessons that are left. Progress is kept by lesson, so a new length regroups them and loses nothing. */
export function segmentsLeft(courseMap: CourseMap, minutes: number): Segment[] {
  const perSession = Math.max(1, Math.floor(minutes / LESSON_MINUTES));
  return courseMap.modules.flatMap((module) => {
    const left = module.lessons.filter(({ state }) => state === 'toLearn');
    return left.flatMap((first, index) => {
      if (index % perSession !== 0) return [];
      const lessons = left.slice(index, index + perSession);
      return { id: first.id, moduleId: module.id, lessons, estMinutes: lessons.length * LESSON_MINUTES };
    });
  });
}
