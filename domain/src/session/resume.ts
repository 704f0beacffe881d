import { localDateOf } from '../core/dates';
import { isSameCourse } from '../courses/identity';
import { hasEarned } from './log';
import { newSession } from './start';
import { stageOf, type Session, type Stage } from './state';

const idsOf = (stages: Stage[]) => stages.flatMap((stage) => ('id' in stage ? stage.id : []));

/** A finished lesson may or may not have been counted yet, so the fresh session can begin at it or after it. */
function isSameWork(saved: Session, fresh: Session): boolean {
  const [was, wanted] = [idsOf(saved.stages), idsOf(fresh.stages)];
  const reached = was.slice(0, saved.finishedLessonIds.length + 1);
  const sameStages =
    fresh.kind === 'revision' ? was.join() === wanted.join() : reached.some((id) => id === wanted[0]);
  return isSameCourse(saved.courseId, fresh.courseId) && sameStages;
}

/** Whether opening this lesson would carry on from where the learner left off. */
export function isPartwayTo(lessonId: string, saved: Session): boolean {
  const [next] = idsOf(saved.stages).filter((id) => !saved.finishedLessonIds.includes(id));
  return next === lessonId && (saved.isCarriedOver || saved.activeSeconds > 0);
}

/** A saved session is counted first if other work is about to replace it, or if what it earned belongs to an earlier day. */
export function mustCountFirst(saved: Session, fresh: Session): boolean {
  if (!isSameWork(saved, fresh)) return hasEarned(saved) || saved.asked.length > 0;
  return (
    hasEarned(saved) && localDateOf(new Date(saved.lastActiveAt)) !== localDateOf(new Date(fresh.startedAt))
  );
}

/** What is left to save once a session is counted: the learner's place in an unfinished lesson, as a new session. */
export function carriedOver(session: Session, id: string): Session | null {
  const { past, step, queue, unmarkedRun, finishedLessonIds, lastActiveAt } = session;
  const stage = stageOf(session);
  if (stage?.kind !== 'lesson' || past.length === 0 || finishedLessonIds.includes(stage.id)) return null;
  return {
    ...newSession({ ...session, stages: [stage] }, id, lastActiveAt),
    past,
    step,
    queue,
    unmarkedRun,
    isCarriedOver: true,
  };
}

/** The saved session if it is for the same work, and otherwise the fresh one. Time away is not counted. */
export function resumed(saved: Session | null, fresh: Session): Session {
  if (!saved || !isSameWork(saved, fresh)) return fresh;
  const { startedAt, lastActiveAt, characterId } = fresh;
  const isUntouched = saved.activeSeconds === 0 && saved.messages.length === 0;
  if (!saved.isCarriedOver) return isUntouched ? fresh : { ...saved, lastActiveAt };
  const rest = fresh.stages.slice(fresh.stages.findIndex(({ kind }) => kind === 'lesson') + 1);
  return {
    ...saved,
    startedAt,
    lastActiveAt,
    characterId,
    isCarriedOver: false,
    stages: [...saved.stages, ...rest],
  };
}
