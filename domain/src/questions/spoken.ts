import { describeDiagram } from '../diagrams/diagram';
import { spokenBy } from './applyRules';
import type { Feedback } from './feedback';
import { rulesFor, type ShownAsk } from './kinds';
import { spokenScaffold } from './scaffold';
import type { ShownQuestion } from './shown';

export const directionOf = (question: ShownAsk) => rulesFor(question).direction(question);

/** Null where the prompt has said it already. */
export function directionFor(question: ShownAsk): string | null {
  return rulesFor(question).directs?.test(question.prompt) ? null : directionOf(question);
}

export function verdictOf({ right, marks, outOf }: Feedback): string {
  if (right) return 'That is right';
  return marks > 0 ? `${marks} of ${outOf} marks` : 'Not quite';
}

/** A question as it is read aloud, with its choices lettered in the order shown. */
export function spokenQuestion(question: ShownQuestion, withScaffold = false): string {
  const { prompt, diagram, scaffold } = question;
  const direction = directionFor(question);
  return [
    prompt,
    ...(diagram ? [describeDiagram(diagram)] : []),
    ...(withScaffold && scaffold ? spokenScaffold(scaffold) : []),
    ...(direction ? [direction] : []),
    ...spokenBy(rulesFor(question), question),
  ].join('\n');
}

export function spokenFeedback(feedback: Feedback): string {
  const { right, notes, answer, explanation } = feedback;
  return [verdictOf(feedback), ...notes, ...(right ? [] : ['The answer is:', answer]), explanation].join(
    '\n',
  );
}
