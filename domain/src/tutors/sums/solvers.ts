import Fraction from 'fraction.js';
import { countOf, listOf } from '../../core/wording';
import { calculate, evaluate } from '../../questions/maths/evaluate';
import { namesIn, parseAlgebra } from '../../questions/maths/parse';
import { isSameUnit } from '../../questions/units';
import { fraction, numeral, toPlaces } from '../../templates/numerals';
import type { Working } from './operations';

export interface Asked {
  /** The pattern's groups, as typed. */
  typed: string[];
  /** Every number in the words that matched. */
  all: Fraction[];
  text: string;
  /** Shows an amount, as money if money was typed. */
  amount: (value: Fraction) => string;
}
export type Solver = (a: Fraction, b: Fraction, asked: Asked) => Working | null;

export const n = (value: Fraction) => numeral(value);
const total = (values: Fraction[]) => values.reduce((sum, value) => sum.add(value));
export const VAT_RATE = new Fraction(20);

export function percentOf(rate: Fraction, whole: Fraction, { amount }: Asked, change = 0): Working {
  const unit = [50, 25, 10].find((easy) => rate.mod(easy).equals(0)) ?? 1;
  const divisor = 100 / unit;
  const [one, part] = [whole.div(divisor), whole.mul(rate).div(100)];
  const result = change ? whole.add(part.mul(change)) : part;
  const steps = [
    `Find ${unit}%: ${amount(whole)} ÷ ${divisor} = ${amount(one)}.`,
    !rate.equals(unit) && `Find ${n(rate)}%: ${amount(one)} × ${n(rate.div(unit))} = ${amount(part)}.`,
    change > 0 && `Add it on: ${amount(whole)} + ${amount(part)} = ${amount(result)}.`,
    change < 0 && `Take it off: ${amount(whole)} − ${amount(part)} = ${amount(result)}.`,
  ];
  return { steps: steps.filter((step) => step !== false), result: amount(result) };
}

export const asPercentage = (part: Fraction, whole: Fraction, first: string[] = []): Working => ({
  steps: [
    ...first,
    `Divide: ${n(part)} ÷ ${n(whole)} = ${n(part.div(whole))}.`,
    `Multiply by 100: ${n(part.div(whole))} × 100 = ${n(part.div(whole).mul(100))}.`,
  ],
  result: `${n(part.div(whole).mul(100))}%`,
});

export function simplified(a: Fraction, b: Fraction, sign: string, first: string[] = []): Working {
  const factor = a.gcd(b);
  const dividing = [a, b].map((each) => `${n(each)} ÷ ${n(factor)} = ${n(each.div(factor))}`);
  const steps = factor.equals(1)
    ? [`Only 1 divides both ${n(a)} and ${n(b)}, so it is as simple as it can be.`]
    : [
        `The largest number that divides both ${n(a)} and ${n(b)} is ${n(factor)}.`,
        `Divide both: ${listOf(dividing)}.`,
      ];
  return { steps: [...first, ...steps], result: `${n(a.div(factor))}${sign}${n(b.div(factor))}` };
}

export const PLACES: Record<string, number> = {
  whole: 0,
  pound: 0,
  penny: 2,
  tenth: 1,
  10: -1,
  100: -2,
  hundred: -2,
  1000: -3,
  thousand: -3,
};

export function rounded(value: Fraction, places = 0): Working | null {
  const result = calculate('round(value, places)', { value, places });
  if (!result) return null;
  const digit = value
    .mul(new Fraction(10).pow(places + 1) ?? 1)
    .floor()
    .mod(10);
  const move = digit.gte(5) ? 'It is 5 or more, so round up.' : 'It is less than 5, so round down.';
  return {
    steps: [`Look at the digit after the last one that you keep. It is ${n(digit)}.`, move],
    result: toPlaces(result, Math.max(0, places)),
  };
}

export const average: Solver = (_a, _b, { typed: [kind], all, amount }) => {
  const sorted = [...all].sort((a, b) => a.compare(b));
  const inOrder = `Put them in order: ${sorted.map(n).join(', ')}.`;
  const worked = (result: Fraction, ...steps: string[]) => ({ steps, result: amount(result) });
  if (kind === 'range') {
    const [least = new Fraction(0), most = least] = [sorted[0], sorted.at(-1)];
    return worked(most.sub(least), inOrder, `Take the lowest from the highest: ${n(most)} − ${n(least)}.`);
  }
  if (kind === 'median') {
    const middle = sorted.slice(Math.ceil(all.length / 2) - 1, Math.floor(all.length / 2) + 1);
    const step =
      middle.length > 1
        ? `Go halfway between the middle two, ${listOf(middle.map(n))}.`
        : 'Take the middle one.';
    return worked(total(middle).div(middle.length), inOrder, step);
  }
  if (kind === 'mode') {
    const counts = sorted.map((value) => all.filter((other) => other.equals(value)).length);
    const modes = new Set(sorted.filter((_, place) => counts[place] === Math.max(2, ...counts)).map(amount));
    return {
      steps: [inOrder, 'Look for the one that comes most often.'],
      result: listOf([...modes]) || 'no mode',
    };
  }
  const [sum, mean] = [total(all), total(all).div(all.length)];
  return worked(
    mean,
    `Add them up: ${all.map(n).join(' + ')} = ${n(sum)}.`,
    `Divide by how many there are: ${n(sum)} ÷ ${all.length} = ${n(mean)}.`,
  );
};

export const inRatio: Solver = (whole, _b, { all: [, ...parts], amount }) => {
  const one = whole.div(total(parts));
  return {
    steps: [
      `Add the parts: ${parts.map(n).join(' + ')} = ${n(total(parts))}.`,
      `Find one part: ${amount(whole)} ÷ ${n(total(parts))} = ${amount(one)}.`,
      ...parts.map(
        (part) =>
          `Find ${countOf(part.valueOf(), 'part')}: ${n(part)} × ${amount(one)} = ${amount(part.mul(one))}.`,
      ),
    ],
    result: listOf(parts.map((part) => amount(part.mul(one)))),
  };
};

/** Each unit's size, in the smallest of its kind. */
const MEASURES: Record<string, number>[] = [
  { mm: 1, cm: 10, m: 1000, km: 1e6 },
  { mg: 1, g: 1000, kg: 1e6 },
  { ml: 1, litres: 1000 },
  { seconds: 1, minutes: 60, hours: 3600 },
];

export function converted(value: Fraction, from = '', to = ''): Working | null {
  for (const sizes of MEASURES) {
    const [given, wanted] = [from, to].map((typed) =>
      Object.entries(sizes).find(([unit]) => isSameUnit(typed, unit)),
    );
    if (!given || !wanted || given[0] === wanted[0]) continue;
    const [large, small] = given[1] > wanted[1] ? [given, wanted] : [wanted, given];
    const [factor, result] = [n(new Fraction(large[1], small[1])), n(value.mul(given[1]).div(wanted[1]))];
    const move =
      large === given
        ? `a smaller unit, so multiply: ${n(value)} ×`
        : `a larger unit, so divide: ${n(value)} ÷`;
    return {
      steps: [
        `1 ${large[0].replace(/s$/, '')} is ${factor} ${small[0]}.`,
        `You are changing to ${move} ${factor} = ${result}.`,
      ],
      result: `${result} ${wanted[0]}`,
    };
  }
  return null;
}

/** An equation in one letter, where each side is a straight line. */
export const solved: Solver = (_a, _b, { typed }) => {
  const sides = typed.flatMap((side) => parseAlgebra(side) ?? []);
  const [letter, other] = new Set(sides.flatMap(namesIn));
  if (!letter || other) return null;
  const [left, right] = sides
    .flatMap((side) => {
      const [start, next, far] = [0, 1, 7].map((value) => evaluate(side, { [letter]: value }));
      return start && next && far?.equals(next.sub(start).mul(7).add(start))
        ? { start, slope: next.sub(start) }
        : [];
    })
    .sort((a, b) => b.slope.abs().compare(a.slope.abs()));
  if (!left || !right || left.slope.equals(right.slope)) return null;
  const times = (count: Fraction) =>
    count.equals(1) ? letter : `${count.mod(1).equals(0) ? n(count) : `(${fraction(count)})`}${letter}`;
  const undo = (value: Fraction, shown: string) =>
    value.gt(0) ? `Take ${shown} from both sides` : `Add ${shown} to both sides`;
  const [slope, rest] = [left.slope.sub(right.slope), right.start.sub(left.start)];
  const scaling = slope.abs().lt(1)
    ? `Multiply both sides by ${fraction(slope.inverse())}`
    : `Divide both sides by ${n(slope)}`;
  const steps = [
    typed.join().includes('(') && 'Multiply out the brackets.',
    !right.slope.equals(0) && `${undo(right.slope, times(right.slope.abs()))}.`,
    !left.start.equals(0) && `${undo(left.start, n(left.start.abs()))}: ${times(slope)} = ${n(rest)}.`,
    !slope.equals(1) && `${scaling}: ${letter} = ${n(rest.div(slope))}.`,
  ].filter((step) => step !== false);
  return steps.length > 0 ? { steps, result: `${letter} = ${n(rest.div(slope))}` } : null;
};

export const compared: Solver = (_a, _b, { typed, text }) => {
  const [a, b] = typed.map((written) => ({ written, value: calculate(written.replace('%', '/100')) }));
  if (
    !a?.value ||
    !b?.value ||
    !/\b(?:bigger|larger|greater|smaller|less|more|higher|lower|same)\b/.test(text)
  )
    return null;
  const [small, large] = a.value.lt(b.value) ? [a, b] : [b, a];
  return {
    steps: [
      `Write both as decimals: ${n(a.value)} and ${n(b.value)}.`,
      'Find which is further to the right on a number line.',
    ],
    result: a.value.equals(b.value)
      ? 'the same value for both'
      : `${large.written} as bigger than ${small.written}`,
  };
};
