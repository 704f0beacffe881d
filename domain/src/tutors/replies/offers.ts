import { givesAnswerAway } from '../answerGuard';
import { METHODS } from '../methods/methods';
import { guardedQuestion, type Situation } from '../moment';
import type { Move } from '../move';
import { QUICK_REPLIES } from '../requests';
import { LESSON_HELP, type Help } from './lessonHelp';

/** A question's own hints may be said, since the learner can have them anyway. */
export function isSafe({ says }: Move, situation: Pick<Situation, 'asked'>): boolean {
  const guarded = guardedQuestion(situation);
  return (
    !guarded ||
    !givesAnswerAway(
      guarded.hints.reduce((rest, hint) => rest.replace(hint, ''), says),
      guarded,
    )
  );
}

export const buttonsOf = ({ characterId }: Pick<Situation, 'characterId'>) =>
  new Map<string, Help>([
    [METHODS[characterId].button, LESSON_HELP.method],
    [QUICK_REPLIES.anotherWay, LESSON_HELP.anotherWay],
    [QUICK_REPLIES.example, LESSON_HELP.example],
    [QUICK_REPLIES.test, LESSON_HELP.test],
  ]);

/** The quick replies that can be answered now, with no model and without giving an answer away. */
export function offersIn(situation: Omit<Situation, 'messages'>): string[] {
  return [...buttonsOf(situation)].flatMap(([label, help]) =>
    help({ ...situation, messages: [] }).some((move) => isSafe(move, situation)) ? label : [],
  );
}
