import type { Question, Response } from '@stepwell/domain/questions/question';
import { rightResponse } from '@stepwell/domain/questions/score';

/** A finished answer that is not right. */
export function wrongResponse(question: Question): Response {
  const key = rightResponse(question);
  if (question.type === 'number') return [String(question.mistakes[0]?.value ?? question.answer + 1000)];
  if (!('options' in question)) return [...key].reverse();
  return [
    ...key.slice(1),
    ...question.options
      .filter(({ right }) => !right)
      .slice(0, 1)
      .map(({ text }) => text),
  ];
}
