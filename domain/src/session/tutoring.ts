import type { Lesson } from '../courses/lesson';
import { misconceptionsNamedBy } from '../questions/misconception';
import { drawQuestions } from '../templates/draw';
import { isTemplate } from '../templates/template';
import { shareFound } from '../tutors/keyWords';
import { behindButton, moveUnder } from '../tutors/method';
import type { Next } from '../tutors/methods/definition';
import { plainOf, type Material, type Sum } from '../tutors/methods/material';
import type { Situation } from '../tutors/moment';
import type { Move } from '../tutors/move';
import { termsIn } from '../tutors/reading/terms';
import { bankPartOf, currentLesson, lessonBehind, questionsOf, type SessionContext } from './context';
import { pacedQueue, unmarkedRunAfter } from './pacing';
import { piecesOf } from './pieces';
import { isTeaching } from './position';
import type { Session } from './state';

/** A misconception belongs to a lesson whose questions name it, or whose words hold this much of its repair. */
const MOSTLY = 0.6;
const MOST_SUMS = 3;
const LONGEST_SUM = 240;
/** For a learner who needs one thing on screen, anything longer waits until they ask. */
const LONGEST_REMARK = 120;

export function materialOf(lesson: Lesson, context: SessionContext, seed: string): Material {
  const questions = questionsOf(lesson, context);
  const named = new Set(misconceptionsNamedBy(questions));
  const { misconceptions = [] } = bankPartOf(lesson.conceptId, context) ?? {};
  const taught = termsIn(plainOf(lesson).join(' '));
  const mixUps = misconceptions.filter(
    ({ id, repair }) => named.has(id) || shareFound(termsIn(repair), taught) >= MOSTLY,
  );
  let sums: Sum[] | undefined;

  function drawSums() {
    const drawn: Sum[] = [];
    for (const template of questions.filter(isTemplate).sort((a, b) => a.difficulty - b.difficulty)) {
      if (drawn.length === MOST_SUMS) break;
      const [sum] = drawQuestions(
        template,
        { pool: 'practice', key: `${seed}/tutor`, sector: context.sector ?? null },
        1,
      );
      if (sum?.type === 'number' && !sum.diagram && sum.prompt.length <= LONGEST_SUM) drawn.push(sum);
    }
    return drawn;
  }
  return { lesson, mixUps: mixUps, sums: () => (sums ??= drawSums()) };
}

function nextAfter(session: Session, context: SessionContext): Next {
  const left = { ...session, past: [...session.past, session.step], unmarkedRun: unmarkedRunAfter(session) };
  const next = pacedQueue(left, context).find(isTeaching);
  if (!next) return null;
  if (next.kind === 'block') return next.block.type;
  return next.kind === 'aside' ? 'recap' : 'question';
}

/** What the tutor does under the card on screen, once all of the card is showing. It is never stored, so a new tutor takes over at once. */
export function tutorsMove(session: Session, context: SessionContext): Move | undefined {
  const { step, characterId, id } = session;
  const lesson = currentLesson(session, context);
  if (!lesson || step.kind !== 'block') return undefined;
  const { shown, total } = piecesOf(step, context.plan);
  if (shown < total) return undefined;
  const move = moveUnder(
    characterId,
    materialOf(lesson, context, id),
    step.block,
    nextAfter(session, context),
  );
  const isSecondThing = context.plan.oneThingOnScreen && move && move.says.length > LONGEST_REMARK;
  return isSecondThing ? behindButton(characterId, move) : move;
}

/** What a session can tell its tutor about the step on screen. */
export function situationIn(session: Session, context: SessionContext): Omit<Situation, 'messages'> {
  const { step, characterId, id } = session;
  const asking = step.kind === 'question' ? step : null;
  const lesson =
    (asking && lessonBehind(asking.question, session, context)) ?? currentLesson(session, context) ?? null;
  return {
    characterId,
    lesson,
    asked: asking && { question: asking.question, open: !asking.marked, hintsShown: asking.hints },
    tried: (asking?.marked ? asking.response : asking?.missed) ?? undefined,
    outline: context.outline,
    material: lesson ? materialOf(lesson, context, id) : undefined,
    pending: tutorsMove(session, context),
  };
}
