import Fraction from 'fraction.js';
import type { Working } from './operations';
import { NUMBER } from './readSum';
import {
  type Asked,
  asPercentage,
  average,
  compared,
  converted,
  inRatio,
  n,
  percentOf,
  PLACES,
  rounded,
  simplified,
  solved,
  type Solver,
  VAT_RATE,
} from './solvers';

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
