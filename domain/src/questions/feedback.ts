import { bulleted, numbered } from '../core/wording';
import { parseNumber } from './number';
import { quantityOf } from './quantity';
import type { Question, Response } from './question';
import { isNear, isRight, rightResponse } from './score';

export interface Feedback {
  right: boolean;
  /** About this learner's own slips, such as why an option that they chose is wrong. */
  notes: string[];
  /** The right answer, as markdown. */
  answer: string;
  explanation: string;
}

export function feedbackFor(question: Question, response: Response): Feedback {
  const right = isRight(question, response);
  const notes = right ? [] : notesOn(question, response);
  return { right, notes, answer: answerOf(question), explanation: question.explanation };
}

function notesOn(question: Question, response: Response): string[] {
  if (question.type === 'number') {
    const typed = parseNumber(response[0] ?? '', question.unit);
    const made = question.mistakes.filter(
      ({ value }) => typed !== null && isNear(typed, value, question.tolerance),
    );
    return made.map(({ feedback }) => feedback);
  }

  const key = rightResponse(question);
  if ('options' in question) {
    const wrong = question.options.filter(({ text, right }) => !right && response.includes(text));
    const found = key.filter((text) => response.includes(text)).length;
    const tally = found > 0 ? [`You found ${found} of the ${key.length} right answers.`] : [];
    return [...tally, ...wrong.flatMap(({ feedback }) => feedback ?? [])];
  }

  const placed = key.filter((text, place) => response[place] === text).length;
  const what = question.type === 'order' ? 'in the right place' : 'pairs right';
  return placed > 0 ? [`You had ${placed} of ${key.length} ${what}.`] : [];
}

function answerOf(question: Question): string {
  const key = rightResponse(question);
  switch (question.type) {
    case 'number':
      return quantityOf(question.answer, question.unit);
    case 'chooseOne':
      return key.join('');
    case 'chooseSeveral':
      return bulleted(key);
    case 'order':
      return numbered(key);
    case 'match':
      return bulleted(question.pairs.map(({ left, right }) => `${left}: **${right}**`));
  }
}
