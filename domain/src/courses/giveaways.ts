import { describeDiagram } from '../diagrams/diagram';
import { rulesFor } from '../questions/kinds';
import type { Question } from '../questions/question';
import { numbersIn, statesNumber } from '../tutors/statedNumbers';

type Scaffold = NonNullable<Question['scaffold']>;

/** The numbers that a scaffold tells the learner. The ends of a scale tell nothing. */
function factsIn({ diagram, steps }: Scaffold): number[] {
  const ends = 'from' in diagram && 'to' in diagram ? [diagram.from, diagram.to] : [];
  return numbersIn([describeDiagram(diagram), ...steps].join('\n'))
    .map(({ value }) => value)
    .filter((value) => !ends.includes(value));
}

/** A scaffold is shown in the visual quiz too, so it may show how to think, but never what to answer. */
export function giveawayFaults(question: Question): string[] {
  const { scaffold, prompt, sum } = question;
  if (!scaffold) return [];
  const shown = [describeDiagram(scaffold.diagram), ...scaffold.steps].join('\n');

  const rules = rulesFor(question);
  const named = rules.rivals?.(question).filter(({ text }) => shown.includes(text) && !prompt.includes(text));
  if (named?.length === 1 && named[0]?.right) return ['The scaffold names the right option, and no other.'];
  const key = rules.numberKey?.(question);
  if (!key) return [];
  if (statesNumber(shown, { ...key, prompt })) return ['The scaffold states the answer.'];
  const given = numbersIn(prompt).map(({ value }) => value);
  const isRecalled = !sum && !question.diagram && !question.noCalculator;
  return isRecalled && factsIn(scaffold).some((fact) => !given.includes(fact))
    ? [
        'This question has no sum, so it tests a fact. Its scaffold adds numbers from which to work that fact out.',
      ]
    : [];
}
