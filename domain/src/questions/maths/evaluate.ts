import Fraction from 'fraction.js';
import { parseFormula, type Expression } from './parse';

/** The value of each name. */
type Scope = Readonly<Record<string, Fraction | number>>;

/** Past this many digits a power is rounded, so that no formula can take long. */
const MOST_DIGITS = 250;
const MOST_PLACES = 15;

/** A number as it is written, so 0.1 is exactly a tenth. */
const exactly = (value: number) => new Fraction(String(value));
/** For what no fraction can hold, such as √2. */
const nearly = (value: number) => new Fraction(value.toPrecision(15));
const truth = (holds: boolean) => new Fraction(holds ? 1 : 0);
const isTrue = (value: Fraction) => !value.equals(0);

function power(base: Fraction, index: Fraction): Fraction {
  const digits = Math.max(String(base.n).length, String(base.d).length) * Number(index.n);
  const exact = digits <= MOST_DIGITS && Number(index.d) <= MOST_DIGITS ? base.pow(index) : null;
  return exact ?? nearly(base.valueOf() ** index.valueOf());
}

/** Halves round away from zero, as they are taught. Negative places round to tens, hundreds and so on. */
function round(value: Fraction, places = new Fraction(0)): Fraction {
  if (places.abs().gt(MOST_PLACES)) throw new RangeError('Too many places.');
  return value
    .abs()
    .roundTo(power(new Fraction(10), places.neg()))
    .mul(value.s);
}

const DEGREE = Math.PI / 180;
const ofAngle = (ratio: (radians: number) => number) => (degrees: Fraction) =>
  new Fraction(ratio(degrees.valueOf() * DEGREE).toFixed(14));
const angleOf = (inverse: (ratio: number) => number) => (ratio: Fraction) =>
  nearly(inverse(ratio.valueOf()) / DEGREE);

type Operation = (...operands: Fraction[]) => Fraction;
const OPERATIONS = new Map(
  Object.entries<Operation>({
    group: (a) => a,
    negative: (a) => a.neg(),
    '+': (a, b) => a.add(b),
    '-': (a, b) => a.sub(b),
    '*': (a, b) => a.mul(b),
    '/': (a, b) => a.div(b),
    '%': (a, b) => a.mod(b),
    '**': power,
    '==': (a, b) => truth(a.equals(b)),
    '!=': (a, b) => truth(!a.equals(b)),
    '<': (a, b) => truth(a.lt(b)),
    '<=': (a, b) => truth(a.lte(b)),
    '>': (a, b) => truth(a.gt(b)),
    '>=': (a, b) => truth(a.gte(b)),
    '!': (a) => truth(!isTrue(a)),
    abs: (a) => a.abs(),
    floor: (a) => a.floor(),
    ceil: (a) => a.ceil(),
    sqrt: (a) => power(a, new Fraction(1, 2)),
    cbrt: (a) => power(a.abs(), new Fraction(1, 3)).mul(a.s),
    sin: ofAngle(Math.sin),
    cos: ofAngle(Math.cos),
    tan: (a) => ofAngle(Math.sin)(a).div(ofAngle(Math.cos)(a)),
    asin: angleOf(Math.asin),
    acos: angleOf(Math.acos),
    atan: angleOf(Math.atan),
    round,
    min: (...all) => all.reduce((a, b) => (a.lt(b) ? a : b)),
    max: (...all) => all.reduce((a, b) => (a.gt(b) ? a : b)),
    gcd: (...all) => all.reduce((a, b) => a.gcd(b)),
    lcm: (...all) => all.reduce((a, b) => a.lcm(b)),
  }),
);

const takes = (operation: Operation, count: number) =>
  operation.length === 0 || operation.length === count || (operation === round && count === 2);

function valueOf(node: Expression, scope: Scope): Fraction {
  if ('number' in node) return node.number;
  if ('name' in node) {
    const value = scope[node.name] ?? (node.name === 'pi' ? Math.PI : undefined);
    if (typeof value === 'number') return exactly(value);
    if (value instanceof Fraction) return value;
    throw new ReferenceError(node.name);
  }
  const { operator, operands } = node;
  const [first, second, third] = operands;
  // These leave one side unworked, so a test can guard a division.
  const holds = (test: Expression) => isTrue(valueOf(test, scope));
  if (first && second && operator === '&&') return truth(holds(first) && holds(second));
  if (first && second && operator === '||') return truth(holds(first) || holds(second));
  if (first && second && third && operator === '?') return valueOf(holds(first) ? second : third, scope);

  const operation = OPERATIONS.get(operator);
  if (!operation || !takes(operation, operands.length)) throw new SyntaxError(operator);
  return operation(...operands.map((operand) => valueOf(operand, scope)));
}

/** The exact value, where a test gives 1 or 0. Null for an unknown name, a division by zero and the like. */
export function evaluate(expression: Expression, scope: Scope = {}): Fraction | null {
  try {
    const value = valueOf(expression, scope);
    return Number.isFinite(value.valueOf()) ? value : null;
  } catch {
    return null;
  }
}

/** Parses and evaluates a formula. */
export function calculate(formula: string, scope?: Scope): Fraction | null {
  const expression = parseFormula(formula);
  return expression && evaluate(expression, scope);
}
