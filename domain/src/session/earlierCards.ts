import { cardsOf, stepOf } from './cards';
import { lessonIn, questionsOf, type SessionContext } from './context';
import { isTeaching } from './position';
import { lessonStagesOf, type Session, type Step } from './state';

/** What the learner can go back to, oldest first: the cards of the last lesson, then this stage's finished steps. */
export function earlierCards(session: Session, context: SessionContext): Step[] {
  const { stages, place, past, step, characterId } = session;
  // The quick check is from memory.
  if (step.kind === 'question' && step.purpose === 'check') return past.filter(isTeaching);
  const lesson = lessonIn(context, lessonStagesOf({ stages: stages.slice(0, place) }).at(-1)?.id ?? null);
  const cards = lesson
    ? cardsOf(lesson, characterId, context.plan, questionsOf(lesson, context).length > 0)
    : [];
  const read = cards
    .filter(({ block }) => block.type !== 'question')
    .map((card) => ({ ...stepOf(card), revealed: Infinity }));
  return [...read, ...past.filter(isTeaching)];
}
