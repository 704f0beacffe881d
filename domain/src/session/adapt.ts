import { helpKindSchema } from '../adaptation/helpKind';
import { nextMove } from '../adaptation/nextMove';
import { lessonsAfter } from './parts';
import { currentLesson, lessonBehind, practiceContextOf, type SessionContext } from './context';
import { HELP, type Help } from './help';
import { asks, teachingSteps } from './stageSteps';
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
  if (!isPractice(step) && step.purpose !== 'warmUp') return session;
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
    return next && isLast && isPractice(step)
      ? { ...session, queue: [...session.queue, { kind: 'offerSkip', why: 'run', lesson: next }] }
      : session;
  }

  const { question, purpose } = step;
  // A lesson is new teaching, so misses from before it bring no help in it.
  const isStuck = purpose !== 'practice' || practised.filter((asked) => !isFlawless(asked)).length > 1;
  const kinds = move.kind === 'help' ? move.kinds.filter((kind) => isStuck || kind === 'repair') : [];
  for (const kind of kinds) {
    const steps = HELP[kind]({
      question,
      lesson: lessonBehind(question, session, context),
      session,
      context,
    });
    if (steps.length === 0) continue;
    // Outside a lesson there is room for one more try, to show whether the help has worked.
    const wasHelped = session.asked.some(
      ({ answer }) => answer.conceptId === question.conceptId && answer.helpGiven,
    );
    const getsTry =
      purpose !== 'practice' && !wasHelped && !session.queue.some(asksAbout(question.conceptId));
    const help = [...steps, ...(getsTry && kind !== 'rest' ? asks(purpose, question.conceptId) : oneMore)];
    if (!fixedStructure) return withHelp(session, help);
    const wasOffered = session.past.some((seen) => seen.kind === 'offerHelp');
    return wasOffered ? session : first(session, [{ kind: 'offerHelp', help }]);
  }
  // One more question shows whether a good start is a run. A lone miss comes back in the next warm-up.
  return !fixedStructure && practised.every(isFlawless) && next ? first(session, oneMore) : session;
}

const asksAbout =
  (conceptId: string) =>
  (step: Planned): step is StepOf<'ask'> =>
    step.kind === 'ask' && step.conceptId === conceptId;

/** Puts help next, and notes its kind on the answer that led to it, so that the log carries it to later days. */
export function withHelp(session: Session, help: Help): Session {
  const last = session.asked.at(-1);
  const helpGiven = helpKindSchema.safeParse(help[0]?.kind === 'aside' && help[0].why).data;
  if (!last || !helpGiven) return first(session, help);

  const isOwnAsk = asksAbout(last.answer.conceptId);
  const planned = [...help, ...session.queue];
  const nextAsk = planned.find(isOwnAsk);
  const queue = planned
    .filter((step) => helpGiven !== 'rest' || !isOwnAsk(step))
    .map((step) => (helpGiven === 'smallSteps' && step === nextAsk ? { ...nextAsk, guided: true } : step));
  return {
    ...session,
    queue,
    asked: [...session.asked.slice(0, -1), { ...last, answer: { ...last.answer, helpGiven } }],
  };
}

/** The session's next lesson. A session of one lesson has room for the pathway's next. */
function lessonToSkipInto(session: Session, context: SessionContext): LessonStage | undefined {
  const next = session.stages[session.place + 1];
  if (next?.kind === 'lesson') return next;
  const [beyond] = lessonStagesOf(session).length === 1 ? lessonsAfter(session, context) : [];
  return beyond && lessonStage(beyond);
}
