import { localDateOf } from '../core/dates';
import { clamp } from '../core/numbers';
import {
  MAX_LOGGED_ANSWERS,
  MAX_LOGGED_IDS,
  MAX_SESSION_MINUTES,
  type SessionLog,
} from '../progress/sessionLog';
import { lessonStagesOf, type Checkpoint, type Session } from './state';

/** A lesson is finished or, in a revision session, a concept is. */
export function hasEarned({ kind, finishedLessonIds, revisitedIds }: Session): boolean {
  return (kind === 'revision' ? revisitedIds : finishedLessonIds).length > 0;
}

export function checkpointOf(session: Session): Checkpoint {
  return {
    at: session.lastActiveAt,
    seconds: session.activeSeconds,
    lessons: session.finishedLessonIds.length,
    revisits: session.revisitedIds.length,
    answers: session.asked.length,
  };
}

/** A log for each finished lesson. Its id and its date never change, however late or often it is sent. */
export function lessonLogsOf(session: Session, userId: string): SessionLog[] {
  return session.checkpoints.map((end, place) => logUpTo(end, place, session, userId));
}

/** Every log of a session that stops here: its lessons, then whatever followed the last of them. */
export function logsOf(session: Session, userId: string): SessionLog[] {
  const logs = lessonLogsOf(session, userId);
  const rest = logUpTo(checkpointOf(session), logs.length, session, userId);
  const isEmpty = [rest.answers, rest.revisitedConceptIds, rest.messages].every(({ length }) => length === 0);
  return logs.length > 0 && isEmpty ? logs : [...logs, rest];
}

const minutesAt = ({ seconds }: Checkpoint) => clamp(Math.round(seconds / 60), 1, MAX_SESSION_MINUTES);

function logUpTo(end: Checkpoint, place: number, session: Session, userId: string): SessionLog {
  const { id, kind, pathwayId, courseId, characterId, finishedLessonIds, revisitedIds, checkpoints } =
    session;
  const start = checkpoints[place - 1];
  const isLast = place === checkpoints.length;
  const ended = new Date(end.at);
  const lessonIds = finishedLessonIds.slice(start?.lessons, end.lessons);
  return {
    v: 1,
    id: start ? `${id}-${place + 1}` : id,
    userId,
    kind,
    pathwayId,
    courseId,
    segmentId: lessonStagesOf(session)[0]?.id ?? null,
    characterId,
    startedAt: start?.at ?? session.startedAt,
    endedAt: end.at,
    localDate: localDateOf(ended),
    localHour: ended.getHours(),
    minutes: minutesAt(end) - (start ? minutesAt(start) : 0),
    completed: kind === 'revision' ? hasEarned(session) : lessonIds.length > 0,
    lessonIds,
    revisitedConceptIds: revisitedIds.slice(start?.revisits, end.revisits),
    ...(start && {
      earlier: {
        lessonIds: finishedLessonIds.slice(0, start.lessons),
        // A long session can go over more concepts than a log may name. Their own logs have counted them.
        revisitedConceptIds: revisitedIds.slice(0, start.revisits).slice(-MAX_LOGGED_IDS),
      },
    }),
    answers: session.asked
      .slice(start?.answers, end.answers)
      .slice(0, MAX_LOGGED_ANSWERS)
      .map(({ answer }) => answer),
    messages: session.messages.filter(({ at }) => (!start || at > start.at) && (isLast || at <= end.at)),
    pendingSync: true,
  };
}
