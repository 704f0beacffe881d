import { z } from 'zod';
import { keyWords, shareFound } from '../../tutors/keyWords';
import { statesNumber } from '../../tutors/statedNumbers';
import { spokenNumber } from '../../voice/spokenAnswer';
import { shownAs, slipSchema, written, type Response, type ShownBase } from '../fields';
import { questionKind, slipped } from '../kind';
import { isNear, readAmount } from '../number';
import { quantityOf } from '../quantity';
import { isSameUnit, isUnit } from '../units';

export const numberFields = {
  answer: z.number(),
  /** How far from `answer` still counts. */
  tolerance: z.number().nonnegative().default(0),
  /** "£" is shown before the box, and any other unit after it. */
  unit: z.string().max(16).default(''),
  mistakes: z
    .array(z.object({ value: z.number(), ...slipSchema.shape }))
    .max(4)
    .default([]),
};
type Numeric = z.infer<z.ZodObject<typeof numberFields>> & { prompt: string };

/** The value that was typed, or else what to tell the learner. */
function valueIn(
  { unit, prompt }: Pick<Numeric, 'unit' | 'prompt'>,
  [typed = '']: Response,
): number | string {
  const amount = readAmount(typed);
  if (amount && (!amount.unit || isSameUnit(amount.unit, unit))) return amount.value;
  if (amount && unit && isUnit(amount.unit)) {
    const isPartOfIt = isSameUnit(amount.unit, unit.split(' ')[0] ?? '');
    return isPartOfIt ? amount.value : `Check the unit. Give your answer in ${unit}.`;
  }
  // "9 trays" answers "How many trays?"
  const isCounted =
    amount && (amount.unit === '£' || shareFound(keyWords(amount.unit), keyWords(prompt)) === 1);
  return isCounted && !/^[a-z]$/.test(amount.unit) ? amount.value : 'Type a number, such as 12, 2.5 or 3/4.';
}

/** For every type whose response is one number, however it is entered. */
export const oneNumber = {
  strength: 'numbers' as const,
  missing(shown: ShownBase, response: Response) {
    const value = valueIn(shown, response);
    return typeof value === 'string' ? value : null;
  },
  judge(question: Numeric, response: Response) {
    const given = valueIn(question, response);
    if (typeof given === 'string') return { share: 0, notes: response.length > 0 ? [given] : [] };
    const isGiven = (value: number) => isNear(given, value, question.tolerance);
    return isGiven(question.answer)
      ? { share: 1 }
      : slipped(question.mistakes.filter(({ value }) => isGiven(value)));
  },
  answer: ({ answer, unit }: Numeric) => quantityOf(answer, unit),
  askAloud: () => 'Say the number.',
  hear({ unit, prompt }: ShownBase, said: string) {
    const digits = spokenNumber(said, unit, prompt);
    return digits === null ? null : { response: [digits], done: true };
  },
  leaks: (question: Numeric, reply: string) => statesNumber(reply, question),
  faults: ({ mistakes, answer, tolerance }: Numeric) => [
    mistakes.some(({ value }) => isNear(value, answer, tolerance)) && 'A listed mistake counts as right.',
  ],
  keyIs: ({ answer, tolerance }: Numeric, value: number) => isNear(value, answer, tolerance),
  luck: () => 0,
  rightResponse: ({ answer }: Numeric) => [String(answer)],
  wrongResponse: ({ mistakes, answer, tolerance }: Numeric) => [
    String(mistakes[0]?.value ?? Math.ceil(answer + tolerance) + 1),
  ],
};

export const number = questionKind(written('number', numberFields), shownAs('number', {}), {
  ...oneNumber,
  show: ({ unit }) => ({ unit }),
  direction: () => 'Give a number.',
  needsScaffold: () => true,
});
