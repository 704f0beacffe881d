import { isResting } from '../adaptation/revision';
import { conceptIn, isBehind, taughtQuestions, type Course, type SessionContext } from './context';
import type { LessonStage, Session } from './state';

const NEIGHBOURS = 4;

/** The concepts that lead up to this one in the learner's order. */
export function neighboursOf(conceptId: string, { lessons }: Course): string[] {
  const ids = [...new Set(lessons.map((lesson) => lesson.conceptId))];
  return ids.slice(0, ids.indexOf(conceptId)).slice(-NEIGHBOURS);
}

/**
 * A related concept that the learner has met. A concept's lessons take turns, so that each grows a different link.
 * Going over one twice in a session adds little, so the neighbour that has waited longest comes before that.
 */
export function conceptToRevisit(
  stage: LessonStage,
  session: Session,
  context: SessionContext,
): string | undefined {
  const concept = conceptIn(context, stage.conceptId);
  const met = context.lessons
    .filter((lesson) => lesson.conceptId !== stage.conceptId && isBehind(lesson, session))
    .filter(({ id, conceptId }) => conceptId in context.concepts || session.finishedLessonIds.includes(id))
    .map(({ conceptId }) => conceptId);
  const rests = (id: string) =>
    !!context.concepts[id] && isResting(context.concepts[id], session.lastActiveAt);
  const isWaiting = (id: string) => met.includes(id) && !rests(id) && !session.revisitedIds.includes(id);
  const lastMet = (id: string) => context.concepts[id]?.lastReviewed ?? session.startedAt;
  const turn = concept?.lessons.findIndex(({ id }) => id === stage.id) ?? 0;
  const inTurn = (ids: string[]) => ids[turn % ids.length];

  const related = concept?.related.filter((id) => met.includes(id)) ?? [];
  const [neighbour] = neighboursOf(stage.conceptId, context)
    .filter((id) => isWaiting(id) && taughtQuestions(id, session, context).length > 0)
    .sort((a, b) => lastMet(a) - lastMet(b));
  return inTurn(related.filter(isWaiting)) ?? neighbour ?? inTurn(related) ?? met.at(-1);
}
