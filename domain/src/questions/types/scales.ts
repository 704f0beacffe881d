import { z } from 'zod';
import { countOf, listOf } from '../../core/wording';
import { quotesMaths } from '../../tutors/statedTexts';
import { withDigits } from '../../voice/numberWords';
import { withoutLeadIn } from '../../voice/leadIn';
import { spokenValue } from '../../voice/spokenNumber';
import { amountSchema, mistakesOf, shownAs, written, type Response, type ShownBase } from '../fields';
import { questionKind } from '../kind';
import {
  graduate,
  graduationSchema,
  isWhole,
  labelAt,
  placeInWords,
  placeOf,
  placesOn,
  type Graduation,
} from '../maths/graduation';
import { isNear, parseNumber } from '../number';
import { numberFields, oneNumber, type Numeric } from './number';

/** More than this cannot be told apart on a phone. */
const MOST_MARKS = 50;

const INSTRUMENTS = ['dial', 'jug', 'thermometer', 'ruler'] as const;
const NAMES = { line: 'number line', jug: 'measuring jug' };

const shownFields = {
  look: z.enum(['line', 'protractor', ...INSTRUMENTS]),
  scale: graduationSchema,
  /** The mark that the pointer is on, where the learner reads it. Null where they set it. */
  pointer: z.number().int().nullable(),
};
export type ShownScale = ShownBase & z.infer<z.ZodObject<typeof shownFields>>;

const nameOf = ({ look }: ShownScale) => (look === 'line' || look === 'jug' ? NAMES[look] : look);

/** What the drawing shows, and no more. */
export function describeScale(shown: ShownScale): string[] {
  const { scale, pointer, unit } = shown;
  const numbers = placesOn(scale).flatMap((place) => (place % scale.every ? [] : labelAt(scale, place)));
  return [
    `A ${nameOf(shown)}${unit && ` in ${unit}`}, numbered ${listOf(numbers)}.`,
    ...(scale.every > 1
      ? [`There are ${countOf(scale.every, 'equal step')} from one number to the next.`]
      : []),
    ...(pointer === null ? [] : [`The reading is ${placeInWords(scale, pointer)}.`]),
  ];
}

/** Saying the value would only repeat the question, so a place is said as it is seen: "two marks after 10". */
function placeSaid({ scale, unit }: ShownScale, said: string): number | null {
  const text = withDigits(withoutLeadIn(said));
  const [, count = 0, way, start = ''] =
    /^(?:(\d+) (?:\w+ )?(after|past|above|before|below) |at |on )?(.+)$/.exec(text) ?? [];
  const numbered = placeOf(scale, spokenValue(start.replace(/^(?:minus|negative) /, '-'), unit));
  if (numbered === null || numbered % scale.every !== 0) return null;
  const place = numbered + Number(count) * (way?.startsWith('be') ? -1 : 1);
  return place >= 0 && place <= scale.last ? place : null;
}

/** The response is the value at the pointer, or the reading as it was typed. */
function scaleRules<Ask extends Numeric & { read?: boolean }>(
  drawingOf: (question: Ask) => Pick<ShownScale, 'look' | 'scale'>,
) {
  const keyPlace = (question: Ask) => placeOf(drawingOf(question).scale, question.answer);
  const label = (question: Ask, place: number) => labelAt(drawingOf(question).scale, place);
  return {
    ...oneNumber,
    show: (question: Ask) => ({
      ...drawingOf(question),
      unit: question.unit,
      pointer: question.read ? keyPlace(question) : null,
    }),
    direction: (shown: ShownScale) =>
      shown.pointer === null ? `Tap the ${nameOf(shown)}, or use the arrows.` : 'Give a number.',
    missing(shown: ShownScale, response: Response) {
      if (shown.pointer !== null) return oneNumber.missing(shown, response);
      return (
        oneNumber.missing({ ...shown, prompt: '' }, response) && `Choose a place on the ${nameOf(shown)}.`
      );
    },
    judge: (question: Ask, response: Response) =>
      oneNumber.judge(question.read ? question : { ...question, prompt: '' }, response),
    answer(question: Ask) {
      const [{ scale }, place] = [drawingOf(question), keyPlace(question) ?? 0];
      const value = scale.fractions
        ? `${label(question, place)} ${question.unit}`.trim()
        : oneNumber.answer({ ...question, prompt: '' });
      return place % scale.every === 0 ? value : `${value}, which is ${placeInWords(scale, place)}`;
    },
    spoken: describeScale,
    askAloud: ({ pointer, scale }: ShownScale) =>
      pointer === null
        ? `Say where it goes, such as "one mark after ${labelAt(scale, 0)}".`
        : 'Say the number.',
    hear(shown: ShownScale, said: string) {
      if (shown.pointer !== null) return oneNumber.hear(shown, said);
      const place = placeSaid(shown, said);
      if (place !== null) return { response: [labelAt(shown.scale, place)], done: true };
      return oneNumber.hear(shown, said) && { response: [], done: false };
    },
    leaks(question: Ask, reply: string) {
      const place = placeInWords(drawingOf(question).scale, keyPlace(question) ?? 0);
      return oneNumber.leaks(question, reply) || quotesMaths(withDigits(reply), place, question.prompt);
    },
    faults: (question: Ask) => [
      ...oneNumber.faults(question),
      keyPlace(question) === null && 'The answer is not on a mark.',
      drawingOf(question).scale.last > MOST_MARKS && `There are more than ${MOST_MARKS} steps.`,
    ],
    luck: (question: Ask) => (question.read ? 0 : 1 / (drawingOf(question).scale.last + 1)),
    rightResponse: (question: Ask) => [label(question, keyPlace(question) ?? 0)],
    wrongResponse(question: Ask) {
      const { last } = drawingOf(question).scale;
      return [label(question, (keyPlace(question) ?? 0) > last / 2 ? 0 : last)];
    },
  };
}

const range = {
  ...numberFields,
  answer: amountSchema,
  mistakes: mistakesOf(amountSchema),
  from: z.number().default(0),
  to: z.number(),
  /** Written as a fraction, such as 1/4, it makes the whole scale one of fractions. */
  step: z.union([z.number().positive(), z.string().regex(/^[1-9]\d*\/[1-9]\d*$/)]).default(1),
  /** The gap between numbered marks. */
  labels: amountSchema.optional(),
};
type Range = z.infer<z.ZodObject<typeof range>>;

const stepOf = ({ step }: Range) => (typeof step === 'number' ? step : (parseNumber(step) ?? 1));
const marksOf = (question: Range): Graduation =>
  graduate({ ...question, step: stepOf(question) }, { fractions: typeof question.step === 'string' });

const isEven = (question: Range) =>
  question.to > question.from &&
  [question.to - question.from, question.labels ?? 0].every((gap) => isWhole(gap / stepOf(question)));
const UNEVEN = 'The scale must run from low to high, and its steps must fit it and its labels exactly.';

/** The pointer is drawn, and the learner types what it shows. */
const read = z.boolean().default(false);

const lineSchema = written('numberLine', range).refine(isEven, UNEVEN);
export const numberLine = questionKind(
  lineSchema,
  shownAs('numberLine', shownFields),
  scaleRules<z.infer<typeof lineSchema>>((question) => ({ look: 'line', scale: marksOf(question) })),
);

const scaleSchema = written('scale', { ...range, read, look: z.enum(INSTRUMENTS).default('dial') }).refine(
  isEven,
  UNEVEN,
);
export const scale = questionKind(
  scaleSchema,
  shownAs('scale', shownFields),
  scaleRules<z.infer<typeof scaleSchema>>((question) => ({ look: question.look, scale: marksOf(question) })),
);

const angleSchema = written('protractor', { ...numberFields, unit: z.literal('°').default('°'), read });
const angles = scaleRules<z.infer<typeof angleSchema>>(() => ({
  look: 'protractor',
  scale: graduate({ from: 0, to: 180, step: 5, labels: 30 }),
}));
export const protractor = questionKind(angleSchema, shownAs('protractor', shownFields), {
  ...angles,
  judge(question, response) {
    const { answer, mistakes } = question;
    const value = 180 - answer;
    if (mistakes.some((listed) => isNear(listed.value, value))) return angles.judge(question, response);
    const feedback = 'That is on the other scale. Use the scale that has 0 on the fixed arm.';
    return angles.judge({ ...question, mistakes: [...mistakes, { value, feedback }] }, response);
  },
});
