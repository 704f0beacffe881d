import { checkOf } from '../adaptation/checkRecord';
import type { Block } from '../courses/lesson';
import { conceptsOf } from '../courses/outline';
import type { SessionContext } from './context';
import { stageOf, type LessonStage, type Planned, type Session, type Stage } from './state';

/** One skills check cannot reach every concept. Someone who showed this many probably knows others. */
const SHOWN_BEFORE_OFFER = 2;

export const teaches = ({ type }: Block) => type !== 'question' && type !== 'recap';

const isSkippable = (step: Planned) =>
  step.kind === 'block' ? teaches(step.block) : step.kind === 'ask' && step.purpose === 'tryIt';

/** The offer to skip a lesson before any of it is read. It can come once a session, at a new concept. */
export function openingOffer(lesson: LessonStage, session: Session, context: SessionContext): Planned[] {
  const { outline, concepts, plan } = context;
  if (plan.fixedStructure || session.finishedLessonIds.length > 0 || lesson.conceptId in concepts) return [];
  // A check has already found this one missing.
  if (checkOf(lesson.conceptId, context.checks ?? []).ratio < 1) return [];
  const shown = conceptsOf(outline).filter(({ id }) => concepts[id]?.shownOn);
  return shown.length >= SHOWN_BEFORE_OFFER ? [{ kind: 'offerSkip', why: 'skillsShown', lesson }] : [];
}

/** Takes a lesson by its questions alone. One that is not open yet comes next. */
export function skippingInto(lesson: LessonStage, session: Session): Session {
  const { stages, place, queue } = session;
  const isSkipped = (stage?: Stage) => stage?.kind === 'lesson' && stage.id === lesson.id;
  const others = (some: Stage[]) => some.filter((stage) => !isSkipped(stage));
  return {
    ...session,
    stages: [
      ...others(stages.slice(0, place + 1)),
      { ...lesson, questionsFirst: true },
      ...others(stages.slice(place + 1)),
    ],
    queue: isSkipped(stageOf(session)) ? queue.filter((step) => !isSkippable(step)) : queue,
  };
}
