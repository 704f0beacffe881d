import { unaskedQuestions, type SessionContext } from './context';
import { isTeaching } from './position';
import { stageOf, type Planned, type Session, type StepOf } from './state';

const MOST_UNMARKED_IN_A_ROW = 2;

const isMarked = ({ kind }: Planned) => kind === 'question' || kind === 'ask';

/** The run once the current step is left. An agenda, an offer or a reward is not a step of the lesson. */
export function unmarkedRunAfter({ step, unmarkedRun }: Session): number {
  return isMarked(step) ? 0 : unmarkedRun + Number(isTeaching(step));
}

/** A question on work before this lesson: on `wantedId` if it has one left, or else on the latest lesson that has. */
export function lookBack(
  session: Session,
  context: SessionContext,
  wantedId?: string,
): StepOf<'ask'> | undefined {
  const latestFirst = [context.lastLessonId, ...session.finishedLessonIds]
    .reverse()
    .map((lessonId) => context.lessons.find(({ id }) => id === lessonId)?.conceptId);
  const conceptId = [wantedId, ...latestFirst].find(
    (id) => id && unaskedQuestions(id, session, context).length > 0,
  );
  return conceptId ? { kind: 'ask', purpose: 'revisit', conceptId } : undefined;
}

/**
 * The queue, with a question first if a third step in a row would go unmarked. The lesson's next question
 * moves up where there is one, so that the lesson grows no longer. Nothing is asked before it is explained.
 */
export function pacedQueue(session: Session, context: SessionContext): Planned[] {
  const { queue, past, unmarkedRun } = session;
  const stage = stageOf(session);
  const [next] = queue;
  const isDue = unmarkedRun >= MOST_UNMARKED_IN_A_ROW && next && isTeaching(next) && !isMarked(next);
  if (!isDue || stage?.kind !== 'lesson') return queue;

  const isExplained = past.some((step) => step.kind === 'block' && step.block.type === 'explanation');
  const waiting = queue.find((step) => step.kind === 'ask' && (isExplained || step.purpose === 'revisit'));
  const oneMore: Planned = { kind: 'ask', purpose: 'practice', conceptId: stage.conceptId };
  const ask = waiting ?? (isExplained ? oneMore : lookBack(session, context));
  const isEmptyLink =
    ask?.kind === 'ask' &&
    ask.purpose === 'revisit' &&
    unaskedQuestions(ask.conceptId, session, context).length === 0;
  return ask && !isEmptyLink ? [ask, ...queue.filter((step) => step !== ask)] : queue;
}
