import { z } from 'zod';
import { hasRepeats } from '../../core/lists';
import { bulleted, listOf } from '../../core/wording';
import { statesNumber } from '../../tutors/statedNumbers';
import { spokenValue } from '../../voice/spokenNumber';
import { shownAs, textOf, unitSchema, written } from '../fields';
import { questionKind, tallied } from '../kind';
import { graduate, graduationSchema, labelAt, placeOf } from '../maths/graduation';
import { isNear, parseNumber } from '../number';
import { quantityOf } from '../quantity';

const MOST_STEPS = 20;

const schema = written('barChart', {
  bars: z.array(textOf(20)).min(2).max(6),
  /** The height of each bar. */
  answer: z.array(z.number().nonnegative()).min(2).max(6),
  step: z.number().positive().default(1),
  /** The top of the scale. Without it, there are 10 or 20 steps. */
  to: z.number().positive().optional(),
  unit: unitSchema,
});
const shownSchema = shownAs('barChart', { scale: graduationSchema });

function scaleOf({ answer, step, to }: z.infer<typeof schema>) {
  const steps = Math.max(...answer) > (step * MOST_STEPS) / 2 ? MOST_STEPS : MOST_STEPS / 2;
  return graduate({ from: 0, to: to ?? step * steps, step });
}

export const describeBars = ({ lefts, scale, unit }: z.infer<typeof shownSchema>) => [
  `A chart with a bar for ${listOf(lefts)}.`,
  `Its scale goes up to ${labelAt(scale, scale.last)}, in steps of ${quantityOf(scale.step, unit)}.`,
];

/** The response is the height of each bar. One that was never touched is empty, and stands at 0. */
export const barChart = questionKind(schema, shownSchema, {
  strength: 'numbers',
  show: (question) => ({ lefts: question.bars, unit: question.unit, scale: scaleOf(question) }),
  direction: () => 'Tap the height of each bar, or use the arrows.',
  missing: ({ lefts }, response) =>
    response.length === lefts.length && response.some(Boolean) ? null : 'Set the height of each bar.',
  judge: ({ answer }, response) =>
    tallied(
      answer.map(
        (height, place) =>
          place < response.length && isNear(parseNumber(response[place] || '0') ?? NaN, height),
      ),
      'bars right',
    ),
  answer: ({ bars, answer, unit }) =>
    bulleted(answer.map((height, place) => `${bars[place]}: **${quantityOf(height, unit)}**`)),
  spoken: describeBars,
  askAloud: ({ lefts }, soFar) => `How high is the bar for ${lefts[soFar.length]}?`,
  hear({ lefts, scale, unit, prompt }, said, soFar) {
    const value = spokenValue(said, unit, prompt);
    if (value === null) return null;
    const response = placeOf(scale, value) === null ? soFar : [...soFar, String(value)];
    return { response, done: response.length === lefts.length };
  },
  leaks: ({ answer, prompt }, reply) =>
    answer.filter((height) => statesNumber(reply, { prompt, answer: height, tolerance: 0 })).length >
    answer.length / 2,
  faults: (question) => [
    question.bars.length !== question.answer.length && 'Each bar needs one height.',
    hasRepeats(question.bars) && 'Two bars have the same name.',
    question.answer.some((height) => placeOf(scaleOf(question), height) === null) &&
      'A height is not on a line of the scale.',
    scaleOf(question).last > MOST_STEPS && `There are more than ${MOST_STEPS} steps.`,
  ],
  luck: () => 0,
  rightResponse: ({ answer }) => answer.map(String),
  wrongResponse: ({ answer: [first, ...rest], step }) => [first === step ? 0 : step, ...rest].map(String),
});
