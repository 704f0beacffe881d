import { rulesFor } from './kinds';
import type { Question, Response } from './question';
import { showQuestion, type ShownQuestion } from './shown';

/** What the learner must still do before an answer can be marked, or null. An unfinished answer is not a wrong one. */
export function whatIsMissing(question: Question | ShownQuestion, response: Response): string | null {
  return rulesFor(question).missing('hints' in question ? showQuestion(question, '') : question, response);
}

export function isComplete(question: Question | ShownQuestion, response: Response): boolean {
  return whatIsMissing(question, response) === null;
}
