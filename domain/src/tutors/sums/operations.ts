import Fraction from 'fraction.js';
import { listOf } from '../../core/wording';
import { evaluate } from '../../questions/maths/evaluate';
import type { Expression } from '../../questions/maths/parse';
import { fraction, numeral } from '../../templates/numerals';

export interface Working {
  steps: string[];
  /** In words, with its sign or unit. */
  result: string;
}

const SIGNS: Record<string, string> = { '+': '+', '-': '−', '*': '×', '/': '÷', '**': 'to the power of' };
const MOST_PARTS = 4;
const n = (value: Fraction | bigint) => numeral(new Fraction(value));
const isWhole = (value: Fraction) => value.mod(1).equals(0);

/** 347.5 is 300, 40, 7 and 0.5. */
function placeParts(value: Fraction): Fraction[] {
  const digits = [...value.floor().toString()];
  const wholes = digits.map((digit, place) => new Fraction(digit + '0'.repeat(digits.length - place - 1)));
  return [...wholes, value.mod(1)].filter((part) => !part.equals(0));
}

const splitting = (value: Fraction, parts: Fraction[]) => `Split ${n(value)} into ${listOf(parts.map(n))}.`;
const splits = ({ length }: Fraction[]) => length > 1 && length <= MOST_PARTS;
const addingUp = (parts: Fraction[], total: Fraction) =>
  `Add the parts: ${parts.map(n).join(' + ')} = ${n(total)}.`;

type Method = (a: Fraction, b: Fraction, result: Fraction) => string[];

const inJumps =
  (sign: '+' | '−'): Method =>
  (a, b, result) => {
    const parts = placeParts(b);
    if (!splits(parts) || a.lt(0))
      return [
        `Start at ${n(a)} on a number line.`,
        `Count ${sign === '+' ? 'up' : 'down'} ${n(b)}. You reach ${n(result)}.`,
      ];
    let reached = a;
    const jumps = parts.map((part) => {
      const from = reached;
      reached = sign === '+' ? from.add(part) : from.sub(part);
      return `${n(from)} ${sign} ${n(part)} = ${n(reached)}.`;
    });
    return [splitting(b, parts), ...jumps];
  };

/** Each operation as it is done by hand. */
const BY_HAND: Record<string, Method> = {
  '+': inJumps('+'),
  '-': inJumps('−'),
  '*'(a, b, result) {
    const [large, small] = splits(placeParts(a)) && (a.gt(b) || !splits(placeParts(b))) ? [a, b] : [b, a];
    const parts = placeParts(large);
    if (splits(parts)) {
      const lines = parts.map((part) => `${n(part)} × ${n(small)} = ${n(part.mul(small))}.`);
      return [
        splitting(large, parts),
        ...lines,
        addingUp(
          parts.map((part) => part.mul(small)),
          result,
        ),
      ];
    }
    if (!isWhole(a) || a.gt(10) || a.lt(2)) return [];
    const counted = Array.from({ length: a.valueOf() }, (_, place) => n(b.mul(place + 1)));
    return [`This is ${n(a)} lots of ${n(b)}.`, `Count them up: ${counted.join(', ')}.`];
  },
  '/'(a, b, result) {
    const asks = `Ask how many lots of ${n(b)} make ${n(a)}.`;
    const shares = placeParts(result);
    if (!splits(shares))
      return isWhole(result)
        ? [asks, `${n(result)} × ${n(b)} = ${n(a)}, so ${n(a)} ÷ ${n(b)} = ${n(result)}.`]
        : [];
    const parts = shares.map((share) => share.mul(b));
    const lines = parts.map((part) => `${n(part)} ÷ ${n(b)} = ${n(part.div(b))}.`);
    return [splitting(a, parts), ...lines, addingUp(shares, result)];
  },
  '**': (a, b, result) =>
    isWhole(b) && b.gt(1) && b.lte(6)
      ? [
          `The power says how many times ${n(a)} is in the multiplication.`,
          `${Array(b.valueOf()).fill(n(a)).join(' × ')} = ${n(result)}.`,
        ]
      : [],
};

function withFractions(operator: string, a: Fraction, b: Fraction, result: Fraction): string[] {
  const top = (value: Fraction) => value.mul(value.d);
  const simplest = (written: string) =>
    written === fraction(result) ? [] : [`Simplify: ${written} = ${fraction(result)}.`];
  if (operator === '/')
    return [
      `Turn ${fraction(b)} over, and multiply: ${fraction(a)} × ${fraction(b.inverse())}.`,
      ...withFractions('*', a, b.inverse(), result),
    ];
  if (operator === '*') {
    const [tops, bottoms] = [n(top(a).mul(top(b))), n(a.d * b.d)];
    return [
      `Multiply the top numbers: ${n(top(a))} × ${n(top(b))} = ${tops}.`,
      `Multiply the bottom numbers: ${a.d} × ${b.d} = ${bottoms}.`,
      ...simplest(`${tops}/${bottoms}`),
    ];
  }
  if (operator === '**') return [];
  const bottom = new Fraction(a.d).lcm(b.d);
  const over = (value: Fraction) => `${n(value.mul(bottom))}/${n(bottom)}`;
  const changed = [a, b]
    .filter((value) => !bottom.equals(value.d))
    .map((value) => `${fraction(value)} = ${over(value)}`);
  return [
    changed.length > 0
      ? `Make the bottom numbers the same: ${listOf(changed)}.`
      : 'The bottom numbers are the same, so keep them.',
    `${operator === '+' ? 'Add' : 'Subtract'} the top numbers: ${over(a)} ${SIGNS[operator]} ${over(b)} = ${over(result)}.`,
    ...simplest(over(result)),
  ];
}

function withNegatives(operator: string, a: Fraction, b: Fraction, result: Fraction): string[] {
  if (operator === '**') return [];
  if (operator === '*' || operator === '/')
    return [
      `Leave out the signs: ${n(a.abs())} ${SIGNS[operator]} ${n(b.abs())} = ${n(result.abs())}.`,
      a.lt(0) && b.lt(0)
        ? 'Two negative numbers give a positive result.'
        : 'One negative number gives a negative result.',
    ];
  const goesUp = (operator === '+') === b.gte(0);
  const rule = goesUp
    ? 'Taking away a negative number is the same as adding.'
    : 'Adding a negative number is the same as taking away.';
  return [...(b.lt(0) ? [rule] : []), ...inJumps(goesUp ? '+' : '−')(a, b.abs(), result)];
}

/** The operations in the order in which they are done. A typed fraction is a number, and not a division to do. */
function operationsIn(node: Expression, hasFractions: boolean): Extract<Expression, { operator: string }>[] {
  if (!('operator' in node)) return [];
  const inner = node.operands.flatMap((operand) => operationsIn(operand, hasFractions));
  const isFraction = hasFractions && node.operator === '/' && node.operands.every((each) => 'number' in each);
  return isFraction || ['group', 'negative'].includes(node.operator) ? inner : [...inner, node];
}

/** One operation is done by hand. Several take a line each. None, if there is nothing to work out. */
export function stepsOf(sum: Expression, hasFractions: boolean): string[] {
  const show = hasFractions ? (value: Fraction) => fraction(value) : n;
  const operations = operationsIn(sum, hasFractions);
  const lines = operations.flatMap((node) => {
    const { operator } = node;
    const [result, a, b] = [node, ...node.operands].map((each) => evaluate(each));
    if (!result || !a) return [];
    if (!b)
      return `Find the number that makes ${show(a)} when it is multiplied by itself: √${show(a)} = ${show(result)}.`;
    const line = `${show(a)} ${SIGNS[operator]} ${b.lt(0) ? `(${show(b)})` : show(b)} = ${show(result)}.`;
    if (operations.length > 1) return line;
    const special = hasFractions ? withFractions : (a.lt(0) || b.lt(0)) && withNegatives;
    const method = special ? special(operator, a, b, result) : BY_HAND[operator]?.(a, b, result);
    return method?.length ? method : line;
  });
  const isMixed = new Set(operations.map(({ operator }) => operator)).size > 1;
  return isMixed ? ['Do brackets first, then powers, then × and ÷, then + and −.', ...lines] : lines;
}
