import type Fraction from 'fraction.js';
import { evaluate } from '../../questions/maths/evaluate';
import { parseFormula } from '../../questions/maths/parse';
import { fraction, numeral } from '../../templates/numerals';
import { workNamedSum } from './namedSums';
import { stepsOf, type Working } from './operations';
import { inSigns } from './readSum';

const RUN_OF_MATHS = /(?:sqrt|[-(\d])(?:sqrt|[\d ().+×÷/^-])*[\d)]/g;
const TYPED_FRACTION = /(?<![\d.])(?:(\d+) )?(\d+\/\d+)(?![\d.])/g;

function workArithmetic(text: string, amount: (value: Fraction) => string, isAlone: boolean): Working | null {
  const [run] = (text.match(RUN_OF_MATHS) ?? []).sort((a, b) => b.length - a.length);
  // Among other words, "5-8" is a range and "24/7" is a saying. Beside a letter or a per cent sign, it is part of something else.
  if (
    !run ||
    !(isAlone || /[+×÷^q]| - /.test(run)) ||
    /\d.*#|#[^=]*\d|[a-z%^]#|[%+×÷] ?#|#[a-z]\b(?<![gmlp])|#%|# ?[+×÷]/.test(text.replace(run, '#'))
  )
    return null;
  const hasFractions = run.search(TYPED_FRACTION) >= 0 && /[+×÷^]|.-/.test(run) && !run.includes('.');
  const improper = (whole: string | undefined, part: string) => {
    const [top = 0, bottom = 1] = part.split('/').map(Number);
    return `${Number(whole ?? 0) * bottom + top}/${bottom}`;
  };
  const mixed = [...run.matchAll(TYPED_FRACTION)].flatMap(([typed, whole, part = '']) =>
    whole ? `Write ${typed} as ${improper(whole, part)}.` : [],
  );
  const sum = parseFormula(run.replace(TYPED_FRACTION, (_, whole, part) => `(${improper(whole, part)})`));
  const value = sum && evaluate(sum);
  if (!value) return null;
  const steps = stepsOf(sum, hasFractions);
  const forms = hasFractions ? new Set([fraction(value), fraction(value, true)]) : [amount(value)];
  return steps.length > 0 ? { steps: [...mixed, ...steps], result: [...forms].join(', or ') } : null;
}

/** The sum in a message, worked exactly, or null if it has none. `isAlone` says that it is about nothing else. */
export function workSum(message: string, isAlone: boolean): Working | null {
  const text = inSigns(message).replace(/(?<![\d.a-z])\.(?=\d)/g, '0.');
  const isMoney = /£|\d (?:pound|quid)/.test(message) && !/£.*(?:÷|\/|divided by) ?£/.test(message);
  const amount = (value: Fraction) => numeral(value, isMoney ? 'money' : undefined);
  try {
    return workNamedSum(text, amount) ?? workArithmetic(text, amount, isAlone);
  } catch {
    // It divides by zero.
    return null;
  }
}
