import type Fraction from 'fraction.js';
import { z } from 'zod';
import { keyWords, shareFound } from '../../tutors/keyWords';
import { statesNumber } from '../../tutors/statedNumbers';
import { spokenNumber } from '../../voice/spokenNumber';
import { mistakesOf, shownAs, unitSchema, written, type Response, type ShownBase } from '../fields';
import { questionKind, slipped } from '../kind';
import { asFraction, isNear, readAmount, type Amount } from '../number';
import { quantityOf } from '../quantity';
import { isSameUnit, isUnit } from '../units';

const NOT_A_NUMBER = 'Type a number, such as 12, 2.5 or 3/4.';
/** A slip that is carried forward can give an untidy number, which may be rounded to two places. */
const ROUNDING = 0.005;

export const numberFields = {
  answer: z.number(),
  /** How far from `answer` still counts. */
  tolerance: z.number().nonnegative().default(0),
  unit: unitSchema,
  mistakes: mistakesOf(
    z.preprocess((value) => (typeof value === 'string' ? readAmount(value)?.value : value), z.number()),
  ),
};
export type Numeric = z.infer<z.ZodObject<typeof numberFields>> & { prompt: string };

type Asked = Pick<Numeric, 'unit' | 'prompt'>;
type Form = 'fraction' | 'decimal';

/** The form that a prompt asks for, as in "Write 3/8 as a decimal", unless it offers a choice of forms. */
function formAskedBy(prompt: string): Form | undefined {
  const asked =
    /\b(?:as|type|give) an? (fraction|decimal)\b(?![^.?]*\b(?:fraction|decimal|percentage)\b)/i.exec(prompt);
  return /\bor (?:as )?an? (?:fraction|decimal)/.test(prompt)
    ? undefined
    : (asked?.[1]?.toLowerCase() as Form | undefined);
}

function unitFault({ unit: typed }: Amount, { unit, prompt }: Asked): string | null {
  if (!typed || [unit, unit.split(' ')[0] ?? ''].some((wanted) => isSameUnit(typed, wanted))) return null;
  if (unit && isUnit(typed)) return `Check the unit. Give your answer in ${unit}.`;
  // "9 trays" answers "How many trays?"
  const isCounted =
    typed === '£' || (typed.length > 1 && shareFound(keyWords(typed), keyWords(prompt)) === 1);
  if (isCounted) return null;
  return isUnit(typed) ? 'Type a number with no unit.' : NOT_A_NUMBER;
}

/** What was typed, or else what to tell the learner. */
export function amountIn(
  asked: Asked,
  [typed = '']: Response,
  form = formAskedBy(asked.prompt),
): Amount | string {
  const amount = readAmount(typed);
  const pieces = amount ? Object.values(amount.fraction ?? [amount.value]) : [NaN];
  if (form === 'fraction' && (!pieces.every(Number.isInteger) || amount?.unit === '%')) {
    return 'This asks for a fraction. Type the top number, then /, then the bottom number.';
  }
  if (form === 'decimal' && amount?.fraction) return 'This asks for a decimal, not a fraction.';
  return amount ? (unitFault(amount, asked) ?? amount) : NOT_A_NUMBER;
}

const asTyped = (value: number, prompt: string) =>
  formAskedBy(prompt) === 'fraction' ? asFraction(value).toFraction() : String(value);

/** For every type whose response is one number, however it is entered. */
export const oneNumber = {
  strength: 'numbers' as const,
  formulaKey: { stored: (value: Fraction) => value.valueOf() },
  missing(shown: ShownBase, response: Response) {
    const value = amountIn(shown, response);
    return typeof value === 'string' ? value : null;
  },
  judge(question: Numeric, response: Response) {
    const given = amountIn(question, response);
    if (typeof given === 'string') return { share: 0, notes: response.length > 0 ? [given] : [] };
    const isGiven = (value: number) => isNear(given.value, value, question.tolerance);
    return isGiven(question.answer)
      ? { share: 1 }
      : slipped(question.mistakes.filter(({ value }) => isGiven(value)));
  },
  answer: ({ answer, unit, prompt }: Numeric) =>
    formAskedBy(prompt) === 'fraction'
      ? `${asTyped(answer, prompt)} ${unit}`.trim()
      : quantityOf(answer, unit),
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
  rightResponse: ({ answer, prompt }: Numeric) => [asTyped(answer, prompt)],
  wrongResponse: ({ mistakes, answer, tolerance, prompt }: Numeric) => [
    asTyped(mistakes[0]?.value ?? Math.ceil(answer + tolerance) + 1, prompt),
  ],
};

const MOST_PLACES = { money: 2, other: 4 };

export const number = questionKind(written('number', numberFields), shownAs('number', {}), {
  ...oneNumber,
  show: ({ unit }) => ({ unit }),
  direction: () => 'Give a number.',
  needsScaffold: () => true,
  formulaKey: {
    // Somebody whose slip gives an endless decimal types it to two places.
    stored: (value, isMistake) =>
      (isMistake && !value.round(6).equals(value) ? value.round(2) : value).valueOf(),
  },
  isUntidy({ answer, unit }) {
    const places = MOST_PLACES[unit === '£' ? 'money' : 'other'];
    const isShort = unit !== '£' && Number(answer.toPrecision(3)) === answer;
    return !isShort && Number(answer.toFixed(places)) !== answer;
  },
  numberKey: ({ answer, tolerance }) => ({ answer, tolerance }),
  withKey: (question, value) => ({
    ...question,
    answer: value.valueOf(),
    tolerance: Math.max(
      question.tolerance,
      value.round(2).equals(value) || value.abs().lt(1, 10) ? 0 : ROUNDING,
    ),
  }),
});
