import { localDateOf } from '../core/dates';
import { clamp } from '../core/numbers';
import { MAX_LOGGED_ANSWERS, MAX_SESSION_MINUTES, type SessionLog } from '../progress/sessionLog';
import { lessonStagesOf, type Session } from './state';

/** A lesson is finished or, in a revision session, a concept is. */
export function hasEarned({ kind, finishedLessonIds, revisitedIds }: Session): boolean {
  return (kind === 'revision' ? revisitedIds : finishedLessonIds).length > 0;
}

/** A session ends at its last action, so one that is counted days later still belongs to its own day. */
export function logOf(session: Session, userId: string): SessionLog {
  const { id, kind, pathwayId, courseId, characterId, startedAt, lastActiveAt, messages } = session;
  const ended = new Date(lastActiveAt);
  return {
    v: 1,
    id,
    userId,
    kind,
    pathwayId,
    courseId,
    segmentId: lessonStagesOf(session)[0]?.id ?? null,
    characterId,
    startedAt,
    endedAt: lastActiveAt,
    localDate: localDateOf(ended),
    localHour: ended.getHours(),
    minutes: clamp(Math.round(session.activeSeconds / 60), 1, MAX_SESSION_MINUTES),
    completed: hasEarned(session),
    lessonIds: session.finishedLessonIds,
    revisitedConceptIds: session.revisitedIds,
    answers: session.asked.slice(0, MAX_LOGGED_ANSWERS).map(({ answer }) => answer),
    messages,
    pendingSync: true,
  };
}
