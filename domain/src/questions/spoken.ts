import { describeDiagram } from '../diagrams/diagram';
import type { Feedback } from './feedback';
import type { QuestionType } from './question';
import { letterOf, type ShownQuestion } from './shown';

export const HOW_TO_ANSWER: Record<QuestionType, string> = {
  chooseOne: 'Choose one.',
  chooseSeveral: 'Choose all that are right.',
  number: 'Give a number.',
  order: 'Choose the items in order, from first to last.',
  match: 'Choose a match for each item.',
};

/** Null where the prompt has said it already. */
export function directionFor({ type, prompt }: Pick<ShownQuestion, 'type' | 'prompt'>): string | null {
  return type === 'chooseSeveral' && /\b(?:choose|select) all\b/i.test(prompt) ? null : HOW_TO_ANSWER[type];
}

export const verdictOf = ({ right }: Feedback) => (right ? 'That is right' : 'Not quite');

/** A question as it is read aloud, with its choices lettered in the order shown. */
export function spokenQuestion(question: ShownQuestion, withScaffold = false): string {
  const { prompt, diagram, scaffold, lefts, choices } = question;
  const direction = directionFor(question);
  return [
    prompt,
    ...(diagram ? [describeDiagram(diagram)] : []),
    ...(withScaffold && scaffold ? [describeDiagram(scaffold.diagram), ...scaffold.steps] : []),
    ...(direction ? [direction] : []),
    ...(lefts.length > 0 ? ['The items are:', ...lefts, 'The matches are:'] : []),
    // A choice has a line of its own, so that a screen can mark it while it is read.
    ...choices.flatMap((choice, place) => [`Option ${letterOf(place)}:`, choice]),
  ].join('\n');
}

export function spokenFeedback(feedback: Feedback): string {
  const { right, notes, answer, explanation } = feedback;
  return [verdictOf(feedback), ...notes, ...(right ? [] : ['The answer is:', answer]), explanation].join(
    '\n',
  );
}
