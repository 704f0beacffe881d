import { markBy } from './applyRules';
import type { Response } from './fields';
import { rulesFor, type Ask } from './kinds';

/** The marks that a response earns, and the misconception that it shows, if any. */
export const markOf = (question: Ask, response: Response) => markBy(rulesFor(question), question, response);

export const isRight = (question: Ask, response: Response) => markOf(question, response).right;

/** The response that a learner who knows the answer gives. */
export const rightResponse = (question: Ask) => rulesFor(question).rightResponse(question);

/** A finished answer that is not right. */
export const wrongResponse = (question: Ask) => rulesFor(question).wrongResponse(question);

/** The chance of a right answer from a blind guess. */
export const luckOf = (question: Ask) => rulesFor(question).luck(question);
