import type { Marking } from './kind';
import { rulesFor } from './kinds';
import type { Question, Response } from './question';
import { markOf } from './score';

export interface Feedback extends Marking {
  /** The right answer, as markdown. */
  answer: string;
  explanation: string;
}

/** The right answer in words, as markdown. */
export const answerOf = (question: Question) => rulesFor(question).answer(question);

export function feedbackFor(question: Question, response: Response): Feedback {
  return { ...markOf(question, response), answer: answerOf(question), explanation: question.explanation };
}
