import { describeDiagram } from './describeDiagram';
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

export const verdictOf = ({ right }: Feedback) => (right ? 'That is right' : 'Not quite');

/** A question as it is read aloud, with its choices lettered in the order shown. */
export function spokenQuestion(question: ShownQuestion, withScaffold = false): string {
  const { type, prompt, diagram, scaffold, lefts, choices } = question;
  return [
    prompt,
    ...(diagram ? [describeDiagram(diagram)] : []),
    ...(withScaffold && scaffold ? [describeDiagram(scaffold.diagram), ...scaffold.steps] : []),
    HOW_TO_ANSWER[type],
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
