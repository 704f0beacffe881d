import { nextMove, type NextMove } from '../adaptation/nextMove';
import { blocksOf } from '../courses/lesson';
import { lessonsAfter } from './parts';
import {
  currentLesson,
  lessonBehind,
  practiceContextOf,
  taughtLessons,
  type SessionContext,
} from './context';
import { asks, reminderOf, teachingSteps } from './stageSteps';
import { lessonStage } from './start';
import {
  isFlawless,
  lessonStagesOf,
  stageOf,
  type LessonStage,
  type Planned,
  type Session,
  type StepOf,
} from './state';

/** However it goes, a lesson stays near its five minutes. */
const MOST_PRACTICE_QUESTIONS = 3;

const isPractice = (step: Planned) => 'purpose' in step && ['practice', 'revise'].includes(step.purpose);
const first = (session: Session, steps: Planned[]) => ({ ...session, queue: [...steps, ...session.queue] });

/** Changes what is queued, in the light of the question that was just marked. */
export function adapted(session: Session, step: StepOf<'question'>, context: SessionContext): Session {
  if (!isPractice(step)) return session;
  const stage = stageOf(session);
  const lesson = currentLesson(session, context);
  if (lesson && stage?.kind === 'lesson' && stage.questionsFirst && !isFlawless(step)) {
    const stages = session.stages.map((other) =>
      other === stage ? { ...stage, questionsFirst: false } : other,
    );
    return first({ ...session, stages }, teachingSteps(lesson, session, context));
  }

  const practised = [...session.past, step].filter(isPractice);
  const isLast = !session.queue.some(isPractice);
  // A miss in revision is asked about again on another day, which shows more than asking straight away.
  const hasRoom = isLast && step.purpose === 'practice' && practised.length < MOST_PRACTICE_QUESTIONS;
  const oneMore = hasRoom ? asks('practice', step.question.conceptId) : [];
  const next = lessonToSkipInto(session, context);
  const move = nextMove(practiceContextOf(session, context), context.outline);
  const { fixedStructure } = context.plan;

  if (move.kind === 'offerSkip') {
    return next && isLast
      ? { ...session, queue: [...session.queue, { kind: 'offerSkip', why: 'run', lesson: next }] }
      : session;
  }
  if (move.kind === 'carryOn') {
    // One more question shows whether a miss was a slip, or whether a good start is a run.
    return !fixedStructure && (step.missed || (practised.every(isFlawless) && next))
      ? first(session, oneMore)
      : session;
  }
  const help = helpFor(move, step, session, context);
  if (!help) return session;
  return first(
    session,
    fixedStructure ? [{ kind: 'offerHelp', help: [help, ...oneMore] }] : [help, ...oneMore],
  );
}

/** The session's next lesson. A session of one lesson has room for the pathway's next. */
function lessonToSkipInto(session: Session, context: SessionContext): LessonStage | undefined {
  const next = session.stages[session.place + 1];
  if (next?.kind === 'lesson') return next;
  const [beyond] = lessonStagesOf(session).length === 1 ? lessonsAfter(session, context) : [];
  return beyond && lessonStage(beyond);
}

/** The prerequisite's key points if they are on the device, or else an explanation that has not been tried yet. */
function helpFor(
  move: NextMove,
  { question }: StepOf<'question'>,
  session: Session,
  context: SessionContext,
) {
  const lesson = lessonBehind(question, session, context);
  const groundwork =
    move.kind === 'prerequisite'
      ? reminderOf('prerequisite', move.concept.label, taughtLessons(move.concept.id, session, context))
      : [];
  const otherWays = blocksOf(lesson, 'explanation').map(({ heading, anotherWay }): StepOf<'aside'> => ({
    kind: 'aside',
    why: 'anotherWay',
    heading,
    text: anotherWay,
  }));
  return [...groundwork, ...otherWays].find(
    ({ text }) => !session.past.some((seen) => seen.kind === 'aside' && seen.text === text),
  );
}
