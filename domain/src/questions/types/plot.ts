import { z } from 'zod';
import { hasRepeats } from '../../core/lists';
import { countOf, listOf } from '../../core/wording';
import { quotesMaths } from '../../tutors/statedTexts';
import { withDigits } from '../../voice/numberWords';
import { withoutLeadIn } from '../../voice/leadIn';
import { shownAs, textOf, written } from '../fields';
import { questionKind, tallied } from '../kind';
import { evaluate } from '../maths/evaluate';
import { graduate, graduationSchema, labelAt, placeOf, placesOn, valueAt } from '../maths/graduation';
import { parseAlgebra } from '../maths/parse';
import { isNear, plainDigits } from '../number';
import { quantityOf } from '../quantity';

/** More lines than this cannot be told apart on a phone. */
const MOST_STEPS = 16;
const MOST_POINTS = 6;

/** From, to and, unless it is 1, the step. */
const axisSchema = z
  .array(z.number())
  .min(2)
  .max(3)
  .refine(
    ([from = 0, to = 0, step = 1]) => step > 0 && to > from && (to - from) / step <= MOST_STEPS,
    `An axis runs from low to high, in at most ${MOST_STEPS} steps.`,
  );

const drawn = {
  axes: z.array(textOf(30)).length(2).default(['x', 'y']),
  /** Points that are there already. */
  given: z.string().max(200).default(''),
  join: z.enum(['line', 'shape']).optional(),
};
/** The answer is points, such as "(1, 2) (3, 4)", or a straight line, such as "y = 2x + 1". */
const schema = written('plot', {
  ...drawn,
  x: axisSchema,
  y: axisSchema.optional(),
  answer: z.string().max(200),
});
const shownSchema = shownAs('plot', {
  ...drawn,
  x: graduationSchema,
  y: graduationSchema,
  count: z.number().int(),
  isLine: z.boolean(),
});
type Ask = z.infer<typeof schema>;
type Grid = Pick<z.infer<typeof shownSchema>, 'x' | 'y'>;

export interface Point {
  x: number;
  y: number;
}

export const pointsIn = (text = ''): Point[] =>
  [...plainDigits(text).matchAll(/\( ?(-?[\d.]+) ?, ?(-?[\d.]+) ?\)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));

/** A response holds one of these for each point. */
export const pointText = ({ x, y }: Point) => `(${x}, ${y})`.replaceAll('-', '−');

/** The way to a point from the origin. Turning that into coordinates is left to the learner. */
export const pointInWords = ({ x, y }: Point) =>
  `${quantityOf(Math.abs(x))} ${x < 0 ? 'left' : 'right'} and ${quantityOf(Math.abs(y))} ${y < 0 ? 'down' : 'up'}`;

export function describeGrid({ x, y, axes, given }: z.infer<typeof shownSchema>): string[] {
  const span = (axis: Grid['x']) => `from ${labelAt(axis, 0)} to ${labelAt(axis, axis.last)}`;
  return [
    `A grid with ${axes[0]} across, ${span(x)}, and ${axes[1]} up, ${span(y)}.`,
    ...pointsIn(given).map((point) => `There is a point ${pointInWords(point)}.`),
  ];
}

const axisOf = ([from = 0, to = 1, step = 1]: number[]) => graduate({ from, to, step }, { mostLabels: 8 });
const gridOf = ({ x, y = x }: Ask): Grid => ({ x: axisOf(x), y: axisOf(y) });
const isOn = (grid: Grid, { x, y }: Point) => placeOf(grid.x, x) !== null && placeOf(grid.y, y) !== null;
const crossings = ({ x, y }: Grid): Point[] =>
  placesOn(x).flatMap((across) => placesOn(y).map((up) => ({ x: valueAt(x, across), y: valueAt(y, up) })));

const isLine = ({ answer }: Ask) => answer.includes('=');
const countFor = (question: Ask) => (isLine(question) ? 2 : pointsIn(question.answer).length);

/** Every point that is right. Any two of a line's will do. */
function rightPoints(question: Ask): Point[] {
  if (!isLine(question)) return pointsIn(question.answer);
  const equation = parseAlgebra(question.answer);
  return crossings(gridOf(question)).filter(
    (point) => equation && evaluate(equation, { ...point })?.equals(1),
  );
}

function isStraight([a, b, ...rest]: Point[]): boolean {
  return !!a && !!b && rest.every(({ x, y }) => isNear((x - a.x) * (b.y - a.y), (y - a.y) * (b.x - a.x)));
}

function rightResponse(question: Ask): string[] {
  const points = rightPoints(question).map(pointText);
  return isLine(question) ? [...points.slice(0, 1), ...points.slice(-1)] : points;
}

function pointSaid(said: string): Point | null {
  const text = withDigits(withoutLeadIn(said));
  if (/^(?:at )?(?:the )?origin$/.test(text)) return { x: 0, y: 0 };
  const ways: string[] = text.match(/\b(?:right|across|along|left|up|down)\b/g) ?? [];
  const sizes = (text.match(/\d+(?:\.\d+)?/g) ?? []).map(Number);
  const rest = text
    .split(/[^a-z]+/)
    .filter((word) => !['', 'and', 'then', 'to', 'the', ...ways].includes(word));
  if (ways.length === 0 || ways.length !== sizes.length || rest.length > 0) return null;
  const towards = (...names: string[]) => sizes[ways.findIndex((way) => names.includes(way))] ?? 0;
  return { x: towards('right', 'across', 'along') - towards('left'), y: towards('up') - towards('down') };
}

export const plot = questionKind(schema, shownSchema, {
  strength: 'patterns',
  show(question) {
    const { axes, given, join } = question;
    return {
      ...gridOf(question),
      axes,
      given,
      ...(join && { join }),
      count: countFor(question),
      isLine: isLine(question),
    };
  },
  direction: (shown) =>
    `Plot ${countOf(shown.count, 'point')}${shown.isLine ? ' on the line' : ''}. Tap the grid, or use the arrows.`,
  missing({ count }, response) {
    if (new Set(pointsIn(response.join()).map(pointText)).size === count) return null;
    return count === 1 ? 'Plot the point.' : `Plot ${count} different points.`;
  },
  judge(question, response) {
    const key = rightPoints(question).map(pointText);
    const points = pointsIn(response.join());
    const given = [...new Set(points.map(pointText))];
    const length = Math.max(given.length, countFor(question));
    const judged = tallied(
      Array.from({ length }, (_, place) => key.includes(given[place] ?? '')),
      'points right',
    );
    const isSwapped = points.some(
      ({ x, y }) => !key.includes(pointText({ x, y })) && key.includes(pointText({ x: y, y: x })),
    );
    const advice = 'The first number says how far across. The second says how far up or down.';
    return isSwapped ? { ...judged, notes: [...(judged.notes ?? []), advice] } : judged;
  },
  answer: (question) => `${isLine(question) ? 'The line through ' : ''}${listOf(rightResponse(question))}`,
  spoken: describeGrid,
  askAloud: (_, soFar) =>
    soFar.length === 0
      ? 'Say how far right or left a point is, and how far up or down.'
      : 'Where is the next point?',
  hear(shown, said, soFar) {
    const point = pointSaid(said);
    if (!point) return null;
    const response = isOn(shown, point) ? [...new Set([...soFar, pointText(point)])] : soFar;
    return { response, done: response.length === shown.count };
  },
  leaks: (question, reply) =>
    rightPoints(question).filter((point) => quotesMaths(reply, pointText(point), question.prompt)).length >
    countFor(question) / 2,
  faults(question) {
    const points = rightPoints(question);
    const all = [...points, ...pointsIn(question.given)];
    return [
      isLine(question)
        ? !isStraight(points) && 'The answer is not a straight line through two crossings of the grid.'
        : (points.length === 0 || points.length > MOST_POINTS) &&
          `The answer has 1 to ${MOST_POINTS} points.`,
      all.some((point) => !isOn(gridOf(question), point)) && 'A point is not on a crossing of the grid.',
      hasRepeats(points.map(pointText)) && 'Two points are the same.',
    ];
  },
  luck: () => 0,
  rightResponse,
  wrongResponse(question) {
    const key = rightPoints(question).map(pointText);
    const others = crossings(gridOf(question))
      .map(pointText)
      .filter((point) => !key.includes(point));
    return [...others.slice(0, 1), ...rightResponse(question).slice(1)];
  },
});
