import { LESSON_MINUTES } from '../courses/outline';
import { SESSION_LENGTHS, type Plan } from './pathway';
import type { Route, RouteLesson } from './route';

const SHORT_SESSION_MINUTES = 10;

type SessionMinutes = Plan['sessionMinutes'];

/** One sitting: consecutive lessons of one module. */
export interface Segment {
  /** Its first lesson's id. */
  id: string;
  moduleId: string;
  lessons: RouteLesson[];
  estMinutes: number;
}

export function offeredSessionLengths(shortSessions: boolean): SessionMinutes[] {
  return SESSION_LENGTHS.filter((minutes) => minutes === sittingMinutes(minutes, shortSessions));
}

/** The plan's session length, or ten minutes at most when short sessions are on. */
export function sittingMinutes(sessionMinutes: SessionMinutes, shortSessions: boolean): SessionMinutes {
  return shortSessions && sessionMinutes > SHORT_SESSION_MINUTES ? SHORT_SESSION_MINUTES : sessionMinutes;
}

/** Groups the lessons that are left. Progress is kept by lesson, so a new length regroups them and loses nothing. */
export function segmentsLeft(route: Route, minutes: number): Segment[] {
  const perSitting = Math.max(1, Math.floor(minutes / LESSON_MINUTES));
  return route.modules.flatMap((module) => {
    const left = module.lessons.filter(({ state }) => state === 'toLearn');
    return left.flatMap((first, index) => {
      if (index % perSitting !== 0) return [];
      const lessons = left.slice(index, index + perSitting);
      return { id: first.id, moduleId: module.id, lessons, estMinutes: lessons.length * LESSON_MINUTES };
    });
  });
}
