import { courseData, fromUser, type CourseSlots } from './courseStyle';
import { asData, DATA_RULE, type Prompt } from './prompt';

interface Slots extends Pick<CourseSlots, 'course'> {
  /** Numbered questions, with no keys, hints or explanations. */
  paper: object[];
}

export const solveQuestionsPrompt = ({ course, paper }: Slots): Prompt => ({
  name: 'solveQuestions',
  temperature: 0,
  maxTokens: 1200,
  timeoutSeconds: 45,
  system: `You are a UK subject specialist checking a question paper. Solve each question yourself. Give brief working first, then the answer as a list of strings.

- chooseOne: the exact text of the one right choice.
- chooseSeveral: the exact text of every right choice.
- number, fraction, ratio, time, expression, numberLine, scale, protractor and clock: the value alone, in the form that is asked for.
- order: every choice, in the right order.
- match and sort: the choice that goes with each "left" item, in the order of "left".
- gaps, barChart and parts: the answer for each gap, bar or part, in order.
- shade: how many parts to shade. For one whole bar, first give how many parts to split it into.
- plot: each point, as "(1, 2)". For a line, give two points on the grid.
- tap: each word or sentence to tap.
- correct: the whole text, corrected.

If a question is unclear, rests on something false, or has no right answer or more than one, give an empty list. Do not guess.

${DATA_RULE}

Reply as {"solutions":[{"number":1,"working":"...","answer":["..."]}]}.`,
  messages: fromUser(courseData(course), asData('paper', paper)),
});
