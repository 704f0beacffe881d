import { markedAnswersOf } from './context';
import { stageOf, type Planned, type Session, type Stage } from './state';

const TEACHING: Planned['kind'][] = ['block', 'question', 'ask', 'recall', 'aside'];
const STAGE_TITLES = { agenda: 'Your session', warmUp: 'Warm-up', check: 'Quick check' };

/** Not an agenda, an offer or a reward. */
export const isTeaching = ({ kind }: Planned) => TEACHING.includes(kind);

export const titleOf = (stage: Stage) => ('title' in stage ? stage.title : STAGE_TITLES[stage.kind]);

/** Where the learner is within the current stage. */
export function positionOf(session: Session) {
  const { past, step, queue, stages } = session;
  const count = (steps: Planned[]) => steps.filter(isTeaching).length;
  const stage = stageOf(session);
  const alike = stages.filter(({ kind }) => kind === stage?.kind);
  const steps = count([...past, step, ...queue]);
  const stepNumber = count([...past, step]);
  return {
    stepNumber,
    steps,
    share: stepNumber / Math.max(1, steps),
    /** Counted among stages of the same kind, as in "Lesson 1 of 2". */
    stageNumber: alike.findIndex((other) => other === stage) + 1,
    stagesAlike: alike.length,
  };
}

/** One for each right first try, and one for each lesson finished or concept revised. */
export function starsOf(session: Session): number {
  const finished = session.kind === 'revision' ? session.revisitedIds : session.finishedLessonIds;
  return markedAnswersOf(session).filter(({ right }) => right).length + finished.length;
}

export function rightInARow(session: Session): number {
  return markedAnswersOf(session).reduce((run, { right }) => (right ? run + 1 : 0), 0);
}
