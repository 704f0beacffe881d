import Fraction from 'fraction.js';
import { groupBy } from '../core/lists';
import { evaluate } from '../questions/maths/evaluate';
import { namesIn, parseFormula, type Expression } from '../questions/maths/parse';
import { TemplateFault } from './template';

export type Style = 'money' | 'fraction' | 'time';

/** The values of one question, by name. */
export interface Scope {
  numbers: Record<string, Fraction>;
  /** How a number or a list was written, and so how it is shown. */
  styles: Map<string, Style | undefined>;
  lists: Map<string, Fraction[]>;
  /** These may have blanks of their own. */
  words: Map<string, string>;
}

export const emptyScope = (): Scope => ({
  numbers: Object.create(null),
  styles: new Map(),
  lists: new Map(),
  words: new Map(),
});

/** A sound formula that these values do not suit, as in a division by zero. */
export class NoValue extends TemplateFault {}

export function setNumber(scope: Scope, name: string, value: Fraction, style?: Style): void {
  scope.numbers[name] = value;
  scope.styles.set(name, style);
}

export const inOrder = (list: Fraction[]) => [...list].sort((a, b) => a.compare(b));
const totalOf = (list: Fraction[]) => list.reduce((total, value) => total.add(value), new Fraction(0));

const STATISTIC = /\b(sum|mean|median|mode|min|max)\((\w+)\)/g;

/** Also names its members `name1`, `name2` and so on, and what `STATISTIC` can ask of it. */
export function setList(scope: Scope, name: string, list: Fraction[], style?: Style): void {
  const sorted = inOrder(list);
  const middle = sorted.slice(Math.floor((list.length - 1) / 2), Math.floor(list.length / 2) + 1);
  const [commonest, next] = [...groupBy(list, String).values()].sort((a, b) => b.length - a.length);
  const statistics = {
    sum: totalOf(list),
    mean: totalOf(list).div(list.length),
    median: totalOf(middle).div(middle.length),
    mode: commonest?.length === next?.length ? undefined : commonest?.[0],
    min: sorted[0],
    max: sorted.at(-1),
  };
  scope.lists.set(name, list);
  scope.styles.set(name, style);
  list.forEach((value, place) => setNumber(scope, `${name}${place + 1}`, value, style));
  for (const [kind, value] of Object.entries(statistics))
    if (value) setNumber(scope, `${kind}_${name}`, value);
}

const MOST_KEPT = 5000;
const parsed = new Map<string, Expression | null>();

function expressionOf(formula: string): Expression | null {
  if (parsed.size > MOST_KEPT) parsed.clear();
  if (!parsed.has(formula)) parsed.set(formula, parseFormula(formula.replace(STATISTIC, '$1_$2')));
  return parsed.get(formula) ?? null;
}

export const isFormula = (text: string) => !text.includes('$') && expressionOf(text) !== null;

export function workOut(formula: string, scope: Scope): Fraction {
  const expression = expressionOf(formula.replaceAll('$', ''));
  if (!expression) throw new TemplateFault(`"${formula}" is not a formula.`);
  const value = evaluate(expression, scope.numbers);
  if (value) return value;
  const isTiedMode = (name: string) =>
    name.startsWith('mode_') && scope.lists.has(name.slice('mode_'.length));
  const unknown = namesIn(expression).find((name) => !scope.numbers[name] && !isTiedMode(name));
  if (unknown)
    throw new TemplateFault(`In "${formula}", ${unknown} is not a number that has been set before it.`);
  throw new NoValue(`"${formula}" has no value. Look for a division by zero or an unknown function.`);
}

export const holds = (condition: string, scope: Scope) => !workOut(condition, scope).equals(0);
