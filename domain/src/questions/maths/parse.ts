import Fraction from 'fraction.js';
import jsep from 'jsep';
import { plainDigits } from '../number';

/** Brackets are kept, as the operator "group", since a question can ask for an answer with or without them. */
export type Expression =
  { number: Fraction } | { name: string } | { operator: string; operands: Expression[] };

const LONGEST = 300;
const SIGNS = { '×': '*', '÷': '/', '−': '-', π: 'pi', '^': '**', '≤': '<=', '≥': '>=', '≠': '!=' };

function treeOf(parsed: jsep.Expression): Expression {
  const node = parsed as jsep.CoreExpression;
  const applied = (operator: string, ...nodes: jsep.Expression[]) => ({
    operator,
    operands: nodes.map(treeOf),
  });
  switch (node.type) {
    case 'Literal':
      if (/^[\d.]+$/.test(node.raw)) return { number: new Fraction(node.raw.replace(/\.$/, '')) };
      break;
    case 'Identifier':
      return { name: node.name };
    case 'UnaryExpression':
      if (node.operator === '+') return treeOf(node.argument);
      return applied(node.operator === '-' ? 'negative' : node.operator, node.argument);
    case 'BinaryExpression': {
      const left = node.left as jsep.CoreExpression;
      // The parser reads -x^2 as (-x)^2. In maths the power comes first.
      if (node.operator === '**' && left.type === 'UnaryExpression') {
        return treeOf({ ...left, argument: { ...node, left: left.argument } });
      }
      return applied(node.operator, left, node.right);
    }
    case 'ConditionalExpression':
      return applied('?', node.test, node.consequent, node.alternate);
    case 'CallExpression':
      if (node.callee.type === 'Identifier') return applied(String(node.callee.name), ...node.arguments);
  }
  throw new SyntaxError('This is not maths.');
}

/** A formula as content holds it, such as "price * (1 + rate / 100)". It is parsed, and never run as code. */
export function parseFormula(formula: string): Expression | null {
  if (formula.length > LONGEST) return null;
  const text = formula
    .replace(/[×÷−π^≤≥≠]/g, (sign) => SIGNS[sign as keyof typeof SIGNS])
    .replace(/(?<![<>!=])=(?!=)/g, '==')
    .replace(/(?<!\w\s*)\(/g, 'group(');
  try {
    return treeOf(jsep(text));
  } catch {
    return null;
  }
}

/** Algebra as a learner writes it, such as "3x²(x − 2y)". Each letter is a name, and neighbours multiply. */
export function parseAlgebra(typed: string): Expression | null {
  const text = plainDigits(typed.replace(/[⁻⁰¹²³⁴-⁹]+/g, '^$&'))
    .replace(/√ ?([\d.]+|[a-z])/g, '√($1)')
    .replace(/(?<=[\da-zπ)]) ?(?=[a-zπ(√])|(?<=[a-zπ)]) ?(?=[\d.])/g, '*');
  return parseFormula(text.replaceAll('√', 'sqrt'));
}

/** The expression and everything inside it. */
export const nodesOf = (node: Expression): Expression[] => [
  node,
  ...('operands' in node ? node.operands.flatMap(nodesOf) : []),
];

/** Each name, as often as it is used. */
export const namesIn = (expression: Expression) =>
  nodesOf(expression).flatMap((node) => ('name' in node && node.name !== 'pi' ? node.name : []));

/** The operands, if the expression applies one of these operators. */
export const operandsOf = (node: Expression, ...operators: string[]) =>
  'operator' in node && operators.includes(node.operator) ? node.operands : null;
