import { calculate } from './maths/evaluate';
import { quantityOf } from './quantity';
import type { Question } from './question';

const LONGEST_SUM = 60;
/** Outside these sizes a result is in standard form. */
const PLAIN = { from: 1e-6, under: 1e12 };
const FIGURES = { shown: 6, carried: 12 };

/** The keys that open a bracket, and the function that each stands for. Angles are in degrees. */
const FUNCTIONS = { '√': 'sqrt', '∛': 'cbrt', 'sin⁻¹': 'asin', 'cos⁻¹': 'acos', 'tan⁻¹': 'atan' };
const LAST_KEY = /(?:(?:[a-z]{3}(?:⁻¹)?|[√∛])\(|.)$/;
const FOLLOWS_A_VALUE = /^[÷×−+²^]/;

/** Brackets that are still open close at the end, as on an exam calculator. */
function valueOf(sum: string): number | undefined {
  const formula = Object.entries(FUNCTIONS).reduce(
    (text, [key, name]) => text.replaceAll(key, name),
    sum.replace(/=$/, '').replaceAll('²', '^2'),
  );
  const open = formula.split('(').length - formula.split(')').length;
  return calculate(formula + ')'.repeat(Math.max(0, open)))?.valueOf();
}

const isPlain = (value: number) =>
  value === 0 || (Math.abs(value) >= PLAIN.from && Math.abs(value) < PLAIN.under);

function toFigures(value: number, figures: number): string {
  const rounded = Number(value.toPrecision(figures));
  const text = isPlain(value) ? String(rounded) : rounded.toExponential().replace(/e\+?/, '×10^');
  return text.replaceAll('-', '−');
}

/** The value of what has been keyed in so far, or nothing while it is unfinished. */
export function resultOf(sum: string): string {
  const value = valueOf(sum);
  if (value === undefined) return '';
  return isPlain(value) && Math.abs(value) >= 1 ? quantityOf(value) : toFigures(value, FIGURES.shown);
}

/** A result as the start of the next sum. It is bracketed where a power would otherwise take only part of it. */
function carriedInto(key: string, value = 0): string {
  const text = toFigures(value, FIGURES.carried);
  return '²^'.includes(key) && /[−×]/.test(text) ? `(${text})${key}` : text + key;
}

/** `C` clears and `<` deletes. After `=`, a sign carries on from the result and anything else starts again. */
export function afterKey(sum: string, key: string): string {
  if (key === 'C') return '';
  if (key === '<') return sum.replace(LAST_KEY, '');
  if (key === '=') return resultOf(sum) ? sum.replace(/=?$/, '=') : sum;
  if (sum.endsWith('=')) return FOLLOWS_A_VALUE.test(key) ? carriedInto(key, valueOf(sum)) : key;
  const startsValue = !FOLLOWS_A_VALUE.test(key) && key !== ')';
  const followsValue = (/^[\d.]/.test(key) ? /[)π²]$/ : /[\d)π²]$/).test(sum);
  const longer = sum + (startsValue && followsValue ? '×' : '') + key;
  return longer.length > LONGEST_SUM ? sum : longer;
}

/** Its working takes a power, a root, pi or trigonometry to a decimal, or tells the learner to use a calculator. */
export function needsCalculator({ noCalculator, prompt, hints, explanation }: Question): boolean {
  const working = [prompt, ...hints, explanation].join(' ');
  const isScientific = /[√∛π]|\.\d+[\^²³⁴-⁹]|\b(?:sin|cos|tan)\b/.test(working) && /\d\.\d/.test(working);
  return !noCalculator && (isScientific || /\b(?:use|with|on) (?:a|your|the) calculator/i.test(working));
}
