import type { z } from 'zod';
import { quotesMaths } from '../../tutors/statedTexts';
import { mistakesOf, textOf, type Response } from '../fields';
import { slipped, type Judgement } from '../kind';

const maths = textOf(60);
export const typedFields = { answer: maths, mistakes: mistakesOf(maths) };
type Typed = z.infer<z.ZodObject<typeof typedFields>> & { prompt: string };

interface Notation<Ask, Value> {
  read: (text: string, question: Ask) => Value | null;
  isSame: (one: Value, other: Value) => boolean;
  /** What to do about an answer of the right value that is not in the form asked for. Otherwise false. */
  formFault: (given: Value, key: Value, question: Ask) => string | false;
  /** The key, in the form asked for. */
  write: (key: Value, question: Ask) => string;
  /** Any answer with another value. */
  other: (key: Value, question: Ask) => string;
}

/** The rules for one piece of typed maths, marked by value and then by form. The value alone earns half. */
export function typedRules<Ask extends Typed, Value>(notation: Notation<Ask, Value>) {
  const { read, isSame, formFault } = notation;
  const fromKey = (write: typeof notation.write) => (question: Ask) => {
    const key = read(question.answer, question);
    return key === null ? question.answer : write(key, question);
  };
  const answer = fromKey(notation.write);

  function mistakesLike(given: Value, question: Ask) {
    return question.mistakes.filter(({ value }) => {
      const mistake = read(value, question);
      return mistake !== null && isSame(given, mistake);
    });
  }

  return {
    strength: 'numbers' as const,
    judge(question: Ask, [typed = '']: Response): Judgement {
      const [given, key] = [read(typed, question), read(question.answer, question)];
      if (given === null || key === null) return { share: 0 };
      if (!isSame(given, key)) return slipped(mistakesLike(given, question));
      const fault = formFault(given, key, question);
      return fault ? { share: 1 / 2, notes: [`That has the right value. ${fault}`] } : { share: 1 };
    },
    answer,
    leaks: (question: Ask, reply: string) => quotesMaths(reply, answer(question), question.prompt),
    faults(question: Ask) {
      const key = read(question.answer, question);
      const texts = [question.answer, ...question.mistakes.map(({ value }) => value)];
      return [
        ...texts.map((text) => read(text, question) === null && `"${text}" cannot be read as an answer.`),
        key !== null && mistakesLike(key, question).length > 0 && 'A listed mistake counts as right.',
      ];
    },
    luck: () => 0,
    rightResponse: (question: Ask) => [answer(question)],
    wrongResponse: (question: Ask) => [fromKey(notation.other)(question)],
  };
}
