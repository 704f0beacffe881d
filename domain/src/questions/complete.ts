import { parseNumber } from './number';
import type { Question, Response } from './question';
import { showQuestion, type ShownQuestion } from './shown';

/** What the learner must still do before an answer can be marked, or null. An unfinished answer is not a wrong one. */
export function whatIsMissing(question: Question | ShownQuestion, response: Response): string | null {
  const { type, choices, unit } = 'choices' in question ? question : showQuestion(question, '');
  const picked = choices.filter((choice) => response.includes(choice)).length;
  switch (type) {
    case 'chooseOne':
      return picked === 1 ? null : 'Choose one answer.';
    case 'chooseSeveral':
      return picked > 1 ? null : 'Choose two or more answers.';
    case 'number':
      return parseNumber(response[0] ?? '', unit) === null ? 'Type a number, such as 12, 2.5 or 3/4.' : null;
    case 'order':
      return picked === choices.length ? null : 'Give every item a place.';
    case 'match':
      return picked === choices.length ? null : 'Choose a match for every item.';
  }
}

export function isComplete(question: Question | ShownQuestion, response: Response): boolean {
  return whatIsMissing(question, response) === null;
}
