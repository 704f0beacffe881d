import { z } from 'zod';
import { countOf } from '../../core/wording';
import { statesNumber } from '../../tutors/statedNumbers';
import { spokenValue } from '../../voice/spokenNumber';
import { amountSchema, mistakesOf, shownAs, unitSchema, written, type Response } from '../fields';
import { questionKind, slipped } from '../kind';
import { isWhole } from '../maths/graduation';
import { asFraction, isNear } from '../number';
import { quantityOf } from '../quantity';

/** The most parts into which a learner can split a bar. */
export const MOST_SPLITS = 12;

const own = {
  /** Without it, the learner splits the bar first. */
  parts: z.number().int().min(2).max(100).optional(),
  /** What the whole is worth, such as 40 with the unit "£". */
  whole: z.number().positive().optional(),
};
/** The answer is the share to shade: 3/4, 0.3 or 35%. */
const schema = written('shade', {
  ...own,
  answer: amountSchema,
  mistakes: mistakesOf(amountSchema),
  unit: unitSchema,
});
type Ask = z.infer<typeof schema>;

/** The response has a digit for each part: 1 where it is shaded. */
export const shading = (shaded: number, parts: number): Response => [
  '1'.repeat(Math.max(0, shaded)).padEnd(parts, '0'),
];
export const cellsOf = ([digits = '']: Response) => [...digits].map((digit) => digit === '1');

const partsOf = ({ parts, answer }: Ask) => parts ?? Math.min(100, Number(asFraction(answer).d));
const countFor = (question: Ask) => Math.round(Math.min(1, question.answer) * partsOf(question));

export const shade = questionKind(schema, shownAs('shade', own), {
  strength: 'numbers',
  formulaKey: { stored: (value) => value.valueOf(), style: 'fraction', unitIsOfWhole: true },
  show: ({ parts, whole, unit }) => ({ unit, ...(parts && { parts }), ...(whole && { whole }) }),
  direction: ({ parts }) => (parts ? 'Tap to shade.' : 'Split the bar into equal parts. Then tap to shade.'),
  missing: (_, response) => (cellsOf(response).includes(true) ? null : 'Shade at least one part.'),
  judge({ answer, mistakes, parts }, response) {
    const cells = cellsOf(response);
    const share = cells.filter(Boolean).length / (parts ?? cells.length);
    return isNear(share, answer)
      ? { share: 1 }
      : slipped(mistakes.filter(({ value }) => isNear(share, value)));
  },
  answer: (question) => `${countFor(question)} of ${countOf(partsOf(question), 'equal part')}`,
  spoken: ({ parts, whole, unit }) => [
    parts ? `There are ${parts} equal parts.` : 'There is one whole bar.',
    ...(whole ? [`The whole is ${quantityOf(whole, unit)}.`] : []),
  ],
  askAloud: ({ parts }, soFar) =>
    parts || soFar.length > 0 ? 'How many parts do you shade?' : 'How many equal parts do you split it into?',
  hear(shown, said, soFar) {
    const count = spokenValue(said, 'equal parts boxes squares') ?? 0;
    const parts = shown.parts ?? soFar[0]?.length;
    if (!Number.isInteger(count) || count < 1 || count > (parts ?? MOST_SPLITS)) return null;
    return parts
      ? { response: shading(count, parts), done: true }
      : { response: shading(0, count), done: false };
  },
  leaks: (question, reply) => statesNumber(reply, { ...question, answer: countFor(question), tolerance: 0 }),
  faults: (question) => [
    (question.answer <= 0 || question.answer > 1) && 'The answer is a share of the whole, such as 3/4.',
    !isWhole(question.answer * partsOf(question)) && 'The answer is not a whole number of parts.',
    !question.parts && partsOf(question) > MOST_SPLITS && `A bar splits into at most ${MOST_SPLITS} parts.`,
    question.mistakes.some(({ value }) => isNear(value, question.answer)) &&
      'A listed mistake counts as right.',
  ],
  keyIs: ({ answer }, value) => isNear(answer, value),
  luck: ({ parts }) => (parts ? 1 / parts : 0),
  rightResponse: (question) => shading(countFor(question), partsOf(question)),
  wrongResponse(question) {
    const parts = Math.max(2, partsOf(question));
    return shading(isNear(question.answer, 1 / parts) ? 2 : 1, parts);
  },
});
