import { workedStepsToShow } from '../adaptation/lessonShape';
import { isReadyToCheck } from '../adaptation/mixUps';
import { choosePracticeQuestion, practiceOn, troubleOn, type Aim } from '../adaptation/practice';
import { isWeak } from '../adaptation/revision';
import { blocksOf } from '../courses/lesson';
import { misconceptionsNamedBy } from '../questions/misconception';
import type { Question } from '../questions/question';
import { questionFrom } from '../templates/draw';
import {
  awaitsQuestions,
  conceptIn,
  currentLesson,
  keyPointsOf,
  lessonBehind,
  occasionIn,
  questionsOf,
  practiceContextOf,
  taughtLessons,
  taughtQuestions,
  type SessionContext,
} from './context';
import { checkpointOf } from './log';
import { pacedQueue, unmarkedRunAfter } from './pacing';
import { stepsFor } from './stageSteps';
import { stageOf, type Planned, type Session, type Step, type StepOf } from './state';

const including = (ids: string[], id: string) => [...new Set([...ids, id])];

/** Leaves the current step for the first in the queue that has something to show. */
export function advance(session: Session, context: SessionContext): Session {
  const { step, past, revisitedIds, questionRun } = session;
  const revisitedId = conceptRevisitedBy(step);
  const left = {
    ...session,
    past: [...past, step],
    questionRun: step.kind === 'question' ? questionRun + 1 : 0,
    unmarkedRun: unmarkedRunAfter(session),
    revisitedIds: revisitedId ? including(revisitedIds, revisitedId) : revisitedIds,
  };
  return takeNext({ ...left, queue: pacedQueue(left, context) }, context);
}

/** Opens the stage or question that a session is waiting for. It returns the same object while there is nothing to do. */
export function whenReady(session: Session, context: SessionContext): Session {
  if (session.step.kind !== 'waiting' || isHeldUp(session, context)) return session;
  if (session.queue.length > 0) return takeNext(session, context);
  const stage = stageOf(session);
  if (!stage) return { ...session, step: { kind: 'end' } };
  const queue = stepsFor(stage, session, context);
  return queue ? takeNext({ ...session, queue }, context) : session;
}

/** The lesson has reached a question of its own, and none has arrived yet. */
function isHeldUp(session: Session, context: SessionContext): boolean {
  const [next] = session.queue;
  return next?.kind === 'ask' && !looksBack(next) && awaitsQuestions(stageOf(session), context);
}

function takeNext(before: Session, context: SessionContext): Session {
  if (isHeldUp(before, context)) return { ...before, step: { kind: 'waiting' } };
  const [planned, ...queue] = before.queue;
  const moved = { ...before, queue, stepStartedAt: before.lastActiveAt };
  if (!planned)
    return whenReady({ ...moved, place: moved.place + 1, past: [], step: { kind: 'waiting' } }, context);

  const session = planned.kind === 'milestone' ? withStageFinished(moved) : moved;
  const step = stepFrom(planned, session, context);
  return step ? { ...session, step } : takeNext(session, context);
}

function conceptRevisitedBy(step: Step): string | undefined {
  if (step.kind === 'recall') return step.conceptId;
  return step.kind === 'question' && looksBack(step) ? step.question.conceptId : undefined;
}

const looksBack = ({ purpose }: StepOf<'ask' | 'question'>) => purpose === 'warmUp' || purpose === 'revisit';

function withStageFinished(session: Session): Session {
  const stage = stageOf(session);
  if (stage?.kind === 'lesson') {
    const finished = { ...session, finishedLessonIds: including(session.finishedLessonIds, stage.id) };
    return { ...finished, checkpoints: [...session.checkpoints, checkpointOf(finished)] };
  }
  return stage?.kind === 'revise'
    ? { ...session, revisitedIds: including(session.revisitedIds, stage.id) }
    : session;
}

function stepFrom(planned: Planned, session: Session, context: SessionContext): Step | null {
  if (planned.kind === 'ask') return questionStep(planned, session, context);
  if (planned.kind === 'milestone') return context.plan.smallRewards ? planned : null;

  const stage = stageOf(session);
  if (planned.kind === 'aside' && planned.why === 'keyPoints' && stage?.kind === 'revise') {
    // A question's own feedback is enough for a lone miss, and other help takes over once they have not worked.
    const practice = practiceContextOf(session, context);
    const { tried, latest } = troubleOn(stage.id, practice).struggle;
    const isNeeded = isWeak(practiceOn(stage.id, practice)) && tried.length === 0 && !latest;
    return context.plan.fixedStructure || isNeeded ? planned : null;
  }

  if (planned.kind !== 'block' || planned.block.type !== 'example' || stage?.kind !== 'lesson')
    return planned;
  const count = planned.block.steps.length;
  const given = workedStepsToShow(count, stage.conceptId, practiceContextOf(session, context));
  return { ...planned, given: given < count ? given : null };
}

function aimOf(ask: StepOf<'ask'>, session: Session): Aim {
  if (looksBack(ask) || ask.purpose === 'revise') return 'revision';
  const stage = stageOf(session);
  return stage?.kind === 'lesson' && stage.questionsFirst ? 'skipping' : 'practice';
}

function candidatesFor(
  { purpose, conceptId, questionIds }: StepOf<'ask'>,
  session: Session,
  context: SessionContext,
) {
  const lesson = purpose === 'practice' || purpose === 'tryIt' ? currentLesson(session, context) : undefined;
  if (!lesson) return taughtQuestions(conceptId, session, context);
  const listedFor = (tryIt: boolean) =>
    blocksOf(lesson, 'question').flatMap((block) => (!!block.tryIt === tryIt ? block.questionIds : []));
  const guidedIds = listedFor(true).filter((id) => !listedFor(false).includes(id));
  return questionsOf(lesson, context).filter(({ id }) =>
    questionIds?.length ? questionIds.includes(id) : !guidedIds.includes(id),
  );
}

function nextQuestion(
  ask: StepOf<'ask'>,
  session: Session,
  context: SessionContext,
  candidates = candidatesFor(ask, session, context),
): Question | null {
  const run = session.asked.slice(Math.max(0, session.asked.length - session.questionRun));
  const practice = practiceContextOf(session, context);
  const types = run.map((asked) => asked.question.type);
  const chooseFrom = (some: typeof candidates) =>
    choosePracticeQuestion(some, practice, types, aimOf(ask, session));
  // A concept's first question of the day checks a repair, by giving the same mix-up the chance to happen.
  const isFirst = session.asked.every(({ answer }) => answer.conceptId !== ask.conceptId);
  const toCheck = troubleOn(ask.conceptId, practice).mixUps.filter(
    (mixUp) => isFirst && isReadyToCheck(mixUp, practice.now),
  );
  const traps = candidates.filter((each) =>
    toCheck.some(({ id }) => misconceptionsNamedBy(each).includes(id)),
  );
  const chosen = (traps.length > 0 ? chooseFrom(traps) : null) ?? chooseFrom(candidates);
  if (!chosen) return null;
  const askedIds = session.asked.map(({ question }) => question.id);
  return (
    questionFrom(chosen, occasionIn(session, context), askedIds) ??
    nextQuestion(
      ask,
      session,
      context,
      candidates.filter((other) => other !== chosen),
    )
  );
}

function questionStep(ask: StepOf<'ask'>, session: Session, context: SessionContext): Step | null {
  const { purpose, conceptId } = ask;
  const question = nextQuestion(ask, session, context);
  if (!question) {
    if (!looksBack(ask)) return null;
    const points = keyPointsOf(taughtLessons(conceptId, session, context));
    return {
      kind: 'recall',
      conceptId,
      heading: conceptIn(context, conceptId)?.label ?? '',
      points,
      revealed: false,
    };
  }

  const [example = null] = context.plan.examplesFirst
    ? blocksOf(lessonBehind(question, session, context), 'example')
    : [];
  return {
    kind: 'question',
    purpose,
    question,
    example,
    ...(ask.guided && { guided: true }),
    response: [],
    hints: 0,
    seconds: 0,
    missed: null,
    marked: false,
    nudge: null,
  };
}
