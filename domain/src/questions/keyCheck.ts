import { rulesFor } from './kinds';
import { calculate } from './maths/evaluate';
import { parseNumber } from './number';
import type { Question } from './question';

const LETTER = /^(?:option )?\(?([a-z])[).]?$/;

const tidy = (text: string) => text.trim().toLowerCase();

/** The option that a key names by its text, its value or its letter. Null when it names none, or several. */
export function optionNamedBy(key: string, options: readonly string[]): string | null {
  const value = parseNumber(key);
  const letter = LETTER.exec(tidy(key))?.[1];
  const spellings = [
    options.filter((option) => option === key),
    options.filter((option) => tidy(option) === tidy(key)),
    options.filter((option) => value !== null && parseNumber(option) === value),
    options.filter((_, place) => letter === String.fromCharCode('a'.charCodeAt(0) + place)),
  ];
  const [named, ...others] = spellings.find((matches) => matches.length > 0) ?? [];
  return named !== undefined && others.length === 0 ? named : null;
}

/** Why a question's own `sum` does not give its key. Null when it does, or when there is no sum. */
export function sumFault(question: Question): string | null {
  if (question.sum === undefined) return null;
  const value = calculate(question.sum)?.valueOf();
  if (value === undefined) return `The sum "${question.sum}" cannot be worked out.`;
  return rulesFor(question).keyIs?.(question, value)
    ? null
    : `The sum "${question.sum}" gives ${value}, which is not the key.`;
}
