import { localDateOf, MINUTE_MS } from '../core/dates';
import type { Pathway } from '../pathways/pathway';
import { MAX_SESSION_MINUTES, type SessionLog } from '../progress/sessionLog';

export interface Study {
  kind: 'selfStudy' | 'cards';
  topicIds: string[];
  minutes: number;
  endedAt: number;
}

/** Own study is an ordinary log with no lessons or answers, so it earns a streak and concepts, and no mastery. */
export function studyLogOf(
  id: string,
  pathway: Pathway,
  { kind, topicIds, endedAt, ...study }: Study,
): SessionLog {
  const minutes = Math.min(MAX_SESSION_MINUTES, Math.max(1, Math.round(study.minutes)));
  const ended = new Date(endedAt);
  return {
    v: 1,
    id,
    userId: pathway.userId,
    kind,
    pathwayId: pathway.id,
    courseId: pathway.courseId,
    segmentId: null,
    characterId: pathway.characterId,
    startedAt: endedAt - minutes * MINUTE_MS,
    endedAt,
    localDate: localDateOf(ended),
    localHour: ended.getHours(),
    minutes,
    completed: true,
    lessonIds: [],
    revisitedConceptIds: [...new Set(topicIds)],
    answers: [],
    messages: [],
    pendingSync: true,
  };
}
