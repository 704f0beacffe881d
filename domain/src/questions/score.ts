import { parseNumber } from './number';
import type { Question, Response } from './question';

/** Absorbs binary rounding, as in 0.1 + 0.2. */
const EPSILON = 1e-9;

export function isNear(value: number, target: number, tolerance = 0): boolean {
  return Math.abs(value - target) <= tolerance + EPSILON;
}

/** The response that a learner who knows the answer gives. */
export function rightResponse(question: Question): Response {
  switch (question.type) {
    case 'chooseOne':
    case 'chooseSeveral':
      return question.options.filter(({ right }) => right).map(({ text }) => text);
    case 'number':
      return [String(question.answer)];
    case 'order':
      return question.items;
    case 'match':
      return question.pairs.map(({ right }) => right);
  }
}

export function isRight(question: Question, response: Response): boolean {
  const key = rightResponse(question);
  if (response.length !== key.length) return false;
  if (question.type === 'number') {
    const value = parseNumber(response[0] ?? '', question.unit);
    return value !== null && isNear(value, question.answer, question.tolerance);
  }
  if (question.type === 'chooseSeveral') return key.every((text) => response.includes(text));
  return key.every((text, index) => response[index] === text);
}
