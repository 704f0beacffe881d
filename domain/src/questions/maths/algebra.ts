import Fraction from 'fraction.js';
import { seededRandom } from '../../core/random';
import { evaluate } from './evaluate';
import { namesIn, nodesOf, operandsOf, type Expression } from './parse';

const TRIALS = 12;
/** Trials run from 1 to 9, times the first of these at which both sides have a value. √(y − 17) has none at 1. */
const SCALES = ['1', '10', '0.1', '100', '0.01', '1000', '1000000'];
/** Roots are rounded, so 2√2 and √8 agree only this closely. */
const ROUNDING = new Fraction('1e-12');
const INEQUALITIES = ['<', '<=', '>', '>='];

export const isInequality = (expression: Expression) => operandsOf(expression, ...INEQUALITIES) !== null;

/** "3 ≥ x > 1" as its sides and signs, from least to greatest. */
function chainOf(expression: Expression): { sides: Expression[]; signs: string } {
  const links = nodesOf(expression).flatMap((node) => ('operator' in node && isInequality(node) ? node : []));
  const sides = links.reverse().flatMap(({ operands }) => operands.filter((side) => !isInequality(side)));
  const signs = links.map(({ operator }) => operator);
  if (!signs.every((sign) => sign.startsWith('>'))) return { sides, signs: signs.join() };
  return { sides: sides.reverse(), signs: signs.reverse().join().replaceAll('>', '<') };
}

/** Two expressions are the same if they agree at a dozen awkward fractions. Half the trials use negatives. */
export function isEquivalent(one: Expression, other: Expression): boolean {
  if (isInequality(one) || isInequality(other)) {
    const [a, b] = [chainOf(one), chainOf(other)];
    return a.signs === b.signs && a.sides.every((side, place) => isEquivalent(side, b.sides[place] ?? side));
  }
  const names = [...new Set([...namesIn(one), ...namesIn(other)])].sort();
  const random = seededRandom('trials');
  for (const scale of SCALES) {
    const trials = Array.from({ length: TRIALS }, (_, trial) => {
      const pick = () =>
        new Fraction(100 + Math.floor(random() * 800), trial % 2 && random() < 0.6 ? -97 : 97);
      const scope = Object.fromEntries(names.map((name) => [name, pick().mul(scale)]));
      const [a, b] = [evaluate(one, scope), evaluate(other, scope)];
      return a && b && a.sub(b).abs().lte(a.abs().mul(ROUNDING));
    }).filter((agrees) => agrees !== null);
    if (trials.length > 0) return trials.every(Boolean);
  }
  return false;
}

const isSum = (node: Expression) => operandsOf(node, '+', '-') !== null;
const bracketedSums = (expression: Expression) =>
  nodesOf(expression).flatMap((node) => operandsOf(node, 'group')?.filter(isSum) ?? []);

/** How many numbers and letters are written. A fraction in its lowest terms counts as one number. */
function sizeOf(node: Expression): number {
  if (!('operands' in node)) return 1;
  const [top, bottom] = (operandsOf(node, '/') ?? []).map((side) =>
    sizeOf(side) === 1 ? evaluate(side) : null,
  );
  if (top && bottom && top.gcd(bottom).equals(1)) return 1;
  return node.operands.reduce((size, operand) => size + sizeOf(operand), 0);
}

/** The largest number under a root sign, since 2√3 is simpler than √12. */
const surdOf = (expression: Expression) =>
  Math.max(
    0,
    ...nodesOf(expression)
      .flatMap((node) => operandsOf(node, 'sqrt') ?? [])
      .map((under) => evaluate(under)?.valueOf() ?? 0),
  );

const isAsShort = (given: Expression, key: Expression) =>
  sizeOf(given) <= sizeOf(key) &&
  namesIn(given).length <= namesIn(key).length &&
  surdOf(given) <= surdOf(key);

/** Whether an expression that equals the key is also in the form asked for. The key shows how far to go. */
export const HAS_FORM = {
  simplest: isAsShort,
  expanded: (given, key) => bracketedSums(given).length === 0 && isAsShort(given, key),
  factorised(given, key) {
    const factors = bracketedSums(key).flatMap((sum) => [sum, { operator: 'negative', operands: [sum] }]);
    const own = bracketedSums(given);
    return (
      !isSum(given) && own.length > 0 && own.every((sum) => factors.some((one) => isEquivalent(sum, one)))
    );
  },
  standard(given) {
    const [front, tens] = operandsOf(given, '*') ?? [];
    const [base, index] = (tens && operandsOf(tens, '**')) ?? [];
    const size = front && sizeOf(front) === 1 ? evaluate(front)?.abs() : null;
    return !!(
      size?.gte(1) &&
      size.lt(10) &&
      base &&
      evaluate(base)?.equals(10) &&
      index &&
      sizeOf(index) === 1
    );
  },
} satisfies Record<string, (given: Expression, key: Expression) => boolean>;
