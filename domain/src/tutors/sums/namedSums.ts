import Fraction from 'fraction.js';
import { countOf, listOf } from '../../core/wording';
import { calculate, evaluate } from '../../questions/maths/evaluate';
import { namesIn, parseAlgebra } from '../../questions/maths/parse';
import { isSameUnit } from '../../questions/units';
import { fraction, numeral, toPlaces } from '../../templates/numerals';
import type { Working } from './operations';
import { NUMBER } from './readSum';

interface Asked {
  /** The pattern's groups, as typed. */
  typed: string[];
  /** Every number in the words that matched. */
  all: Fraction[];
  text: string;
  /** Shows an amount, as money if money was typed. */
  amount: (value: Fraction) => string;
}
type Solver = (a: Fraction, b: Fraction, asked: Asked) => Working | null;

const n = (value: Fraction) => numeral(value);
const total = (values: Fraction[]) => values.reduce((sum, value) => sum.add(value));
const VAT_RATE = new Fraction(20);

function percentOf(rate: Fraction, whole: Fraction, { amount }: Asked, change = 0): Working {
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

const asPercentage = (part: Fraction, whole: Fraction, first: string[] = []): Working => ({
  steps: [
    ...first,
    `Divide: ${n(part)} ÷ ${n(whole)} = ${n(part.div(whole))}.`,
    `Multiply by 100: ${n(part.div(whole))} × 100 = ${n(part.div(whole).mul(100))}.`,
  ],
  result: `${n(part.div(whole).mul(100))}%`,
});

function simplified(a: Fraction, b: Fraction, sign: string, first: string[] = []): Working {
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

const PLACES: Record<string, number> = {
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

function rounded(value: Fraction, places = 0): Working | null {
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

const average: Solver = (_a, _b, { typed: [kind], all, amount }) => {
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

const inRatio: Solver = (whole, _b, { all: [, ...parts], amount }) => {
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

function converted(value: Fraction, from = '', to = ''): Working | null {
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
const solved: Solver = (_a, _b, { typed }) => {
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

const compared: Solver = (_a, _b, { typed, text }) => {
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

const ANY_FORM = String.raw`(-?#(?:/\d+|%)?)`;
const SIDE = String.raw`((?:[\d(-]|\b[a-z]\b)(?:[\d ().+/×÷^-]|(?<![a-z])[a-z](?![a-z]))*)`;
const INTO = '(?:as|to|into|in) (?:an? )?';
const FEW_WORDS = '(?: [a-z]+){0,3}';

/** Sums that are asked in words. `#` is a number, and the first pattern that gives a working is used. */
const NAMED: [string, Solver][] = [
  [`${SIDE}= ?${SIDE}`, solved],
  [`${ANY_FORM}(?: [a-z]+){0,2} (?:than|or|as) ${ANY_FORM}`, compared],
  [`#% (?:off|discount)${FEW_WORDS} #`, (rate, whole, asked) => percentOf(rate, whole, asked, -1)],
  [
    `#${FEW_WORDS} #% (?:off|discount)|(?:decrease|reduce) # by #%|# - #%`,
    (whole, rate, asked) => percentOf(rate, whole, asked, -1),
  ],
  [
    `increase # by #%|# (?:\\+|increased by|up by) #%`,
    (whole, rate, asked) => percentOf(rate, whole, asked, 1),
  ],
  [`add #%${FEW_WORDS} #`, (rate, whole, asked) => percentOf(rate, whole, asked, 1)],
  [`#%${FEW_WORDS} (?:of|on|×) #`, percentOf],
  [`# (?:plus|\\+) vat|add vat (?:on )?to #`, (net, _, asked) => percentOf(VAT_RATE, net, asked, 1)],
  [`vat on #`, (net, _, asked) => percentOf(VAT_RATE, net, asked)],
  [
    `#/# of #(?![\\d/])`,
    (top, bottom, { all: [, , whole = top], amount }) => ({
      steps: [
        `Divide by the bottom number: ${amount(whole)} ÷ ${n(bottom)} = ${amount(whole.div(bottom))}.`,
        `Multiply by the top number: ${amount(whole.div(bottom))} × ${n(top)} = ${amount(whole.div(bottom).mul(top))}.`,
      ],
      result: amount(whole.div(bottom).mul(top)),
    }),
  ],
  [
    `from # to #`,
    (was, now, { text }) => {
      const [change, [low, high]] = [now.sub(was).abs(), was.lt(now) ? [was, now] : [now, was]];
      return /percent/.test(text)
        ? asPercentage(change, was, [`Find the change: ${n(high)} − ${n(low)} = ${n(change)}.`])
        : null;
    },
  ],
  [
    `#/# ${INTO}(?:percent|%)|# as a percent\\w* of #|percent\\w* is #(?:/| of )#`,
    (part, whole) => asPercentage(part, whole),
  ],
  [`percent\\w* of # is #`, (whole, part) => asPercentage(part, whole)],
  [
    `#/# ${INTO}decimal`,
    (top, bottom) => ({
      steps: [`Divide the top number by the bottom number: ${n(top)} ÷ ${n(bottom)}.`],
      result: n(top.div(bottom)),
    }),
  ],
  [
    `#% ${INTO}decimal`,
    (rate) => ({
      steps: [`Per cent means out of 100, so divide: ${n(rate)} ÷ 100.`],
      result: n(rate.div(100)),
    }),
  ],
  [
    `#% ${INTO}fraction`,
    (rate) =>
      simplified(rate, new Fraction(100), '/', [`Per cent means out of 100, so write ${n(rate)}/100.`]),
  ],
  [
    `# ${INTO}(?:percent|%)`,
    (value) => ({ steps: [`Multiply by 100: ${n(value)} × 100.`], result: `${n(value.mul(100))}%` }),
  ],
  [
    `\\d*\\.(\\d{1,6}) ${INTO}fraction`,
    (value, _, { typed: [places = ''] }) => {
      const bottom = new Fraction(10 ** places.length);
      return simplified(value.mul(bottom), bottom, '/', [
        `Use the place of the last digit: ${n(value.mul(bottom))}/${n(bottom)}.`,
      ]);
    },
  ],
  [
    `#([/:])#(?![\\d:])`,
    (a, b, { typed: [sign = '/'], text }) =>
      /simpl[ie][fs]|lowest|cancel/.test(text) && !/:\d+:/.test(text) ? simplified(a, b, sign) : null,
  ],
  [`(?<![-\\d.])#${FEW_WORDS} to # ?(?:d\\.?p|decimal)`, (value, places) => rounded(value, places.valueOf())],
  [
    `(?<![-\\d.])#${FEW_WORDS} nearest (whole|pound|penny|tenth|10{1,3}|hundred|thousand)\\b`,
    (value, _, { typed: [to = ''] }) => rounded(value, PLACES[to]),
  ],
  [`\\b(mean|average|median|mode|range)${FEW_WORDS}:? -?#(?:(?:, ?| and | )-?#)+`, average],
  [
    `#${FEW_WORDS} (?:ratio (?:of )?)?#(?: ?: ?#)+`,
    (a, b, asked) => (/ratio|share|split|divide/.test(asked.text) ? inRatio(a, b, asked) : null),
  ],
  [
    `(?<![\\d/.]|\\d [a-z]+ )# ?([a-z]+) (?:in|to|into|as) ([a-z]+)\\b(?![\\^\\d])`,
    (value, _, { typed }) => converted(value, ...typed),
  ],
  [
    `how many ([a-z]+)${FEW_WORDS} (?:# ?|an? )([a-z]+)\\b(?![\\^\\d])`,
    (value, _, { typed: [to, from] }) => converted(value, from, to),
  ],
];
const PATTERNS = NAMED.map(
  ([pattern, solve]) => [new RegExp(pattern.replaceAll('#', NUMBER)), solve] as const,
);

const JOINED_TO_MORE = /\d|[-+×÷^(] ?#|\b(?:original|after|before|includ\w+|inc|compound|reverse)\b/;

export function workNamedSum(text: string, amount: Asked['amount']): Working | null {
  for (const [pattern, solve] of PATTERNS) {
    const [words, ...typed] = pattern.exec(text) ?? [];
    // A working for only a piece of a longer sum, or of one that runs backwards, would be a wrong answer.
    if (!words || JOINED_TO_MORE.test(text.replace(words, '#'))) continue;
    const all = (words.match(new RegExp(`(?:(?<![\\d] ?)-)?${NUMBER}`, 'g')) ?? []).map(
      (digits) => new Fraction(digits),
    );
    const [a = new Fraction(1), b = a] = all;
    const working = solve(a, b, { typed, all, text, amount });
    if (working) return working;
  }
  return null;
}
