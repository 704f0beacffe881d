import type { CourseOutline } from '@stepwell/domain/courses/outline';
import { unansweredLessons } from '@stepwell/domain/progress/answeredLessons';
import { sessionLogSchema, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import type { Firestore } from 'firebase-admin/firestore';
import { ifReadable } from '../core/documents';
import { conceptsWithoutPractice } from '../courses/answeredQuestions';
import { progressRefs } from './records';

const LOGS_LOOKED_BACK = 30;

/** A lesson that was left after its last question sent its answers then, and is finished by a later log. */
async function answersLeftUnfinished(db: Firestore, { userId, pathwayId }: SessionLog) {
  const { docs } = await progressRefs(db, userId)
    .sessionLogs.where('pathwayId', '==', pathwayId)
    .orderBy('endedAt', 'desc')
    .limit(LOGS_LOOKED_BACK)
    .get();
  return docs
    .flatMap((stored) => ifReadable(sessionLogSchema, stored) ?? [])
    .flatMap(({ completed, answers }) => (completed ? [] : answers));
}

/** The log, without any lesson that it claims and that was never answered. */
export async function withAnsweredLessons(
  db: Firestore,
  log: SessionLog,
  outline: CourseOutline,
): Promise<SessionLog> {
  if (unansweredLessons(outline, log.lessonIds, log.answers).length === 0) return log;
  const answers = [...log.answers, ...(await answersLeftUnfinished(db, log))];
  const unanswered = unansweredLessons(outline, log.lessonIds, answers);
  const excused = await conceptsWithoutPractice(
    db,
    outline.id,
    unanswered.map(({ conceptId }) => conceptId),
  );
  const droppedIds = unanswered.filter(({ conceptId }) => !excused.includes(conceptId)).map(({ id }) => id);
  return { ...log, lessonIds: log.lessonIds.filter((id) => !droppedIds.includes(id)) };
}
