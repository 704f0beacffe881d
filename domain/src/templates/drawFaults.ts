import { hasRepeats } from '../core/lists';
import { questionFaults } from '../courses/faults';
import { describeDiagram } from '../diagrams/diagram';
import { asksIn, rulesFor } from '../questions/kinds';
import { calculate } from '../questions/maths/evaluate';
import { isNear } from '../questions/number';
import type { Rendered } from './render';

/** Why one drawn question should not be asked. */
export function drawFaults({ question, isCalculated }: Rendered): string[] {
  const { hints, scaffold, diagram } = question;
  const asks = asksIn(question);
  const tells = (what: string, text: string) =>
    rulesFor(question).leaks(question, text) &&
    `${what} gives the answer away: "${text.replaceAll('\n', ' ')}"`;
  return [
    ...questionFaults(question),
    asks.some((ask) => rulesFor(ask).isUntidy?.(ask)) &&
      'The answer is not tidy. Round it, or build the other numbers from it.',
    asks.some(({ prompt }) => /\d…/.test(prompt)) && 'The prompt has a decimal that never ends.',
    asks.some((ask) => 'mistakes' in ask && hasRepeats(ask.mistakes.map(({ value }) => value))) &&
      'Two mistakes have the same value.',
    tells('A hint', hints.join('\n')),
    scaffold && tells('The scaffold', [describeDiagram(scaffold.diagram), ...scaffold.steps].join('\n')),
    // Where nothing is calculated, the task is to read the answer from the diagram.
    diagram && isCalculated && rulesFor(question).numberKey && tells('The diagram', describeDiagram(diagram)),
  ].filter((fault) => typeof fault === 'string');
}

const AMOUNT = String.raw`\(*−?£?\d(?:[\d,./]*\d)?\)*`;
const EQUATION = new RegExp(
  String.raw`(?<=^|[:.=] |\b(?:is|so|and|then) )(${AMOUNT}(?: [+−×÷] ${AMOUNT})+) = (${AMOUNT})(?=[.,]?$|[.,] | =| [a-z]+[.,])`,
  'gim',
);

/** The first sum in a text that is written out in plain numbers and is not true, to the places that it shows. */
export function falseSumIn(text: string): string | undefined {
  const valueOf = (side = '') => calculate(side.replace(/[£,]/g, '').replace(/\d+\/\d+/g, '($&)'))?.valueOf();
  return [...text.matchAll(EQUATION)].find(([, sum, result = '']) => {
    const [left, right] = [valueOf(sum), valueOf(result)];
    const places = result.split('.')[1]?.length;
    return left !== undefined && right !== undefined && !isNear(left, right, places ? 0.5 / 10 ** places : 0);
  })?.[0];
}
