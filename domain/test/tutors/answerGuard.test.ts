import type { Question } from '@stepwell/domain/questions/question';
import { givesAnswerAway } from '@stepwell/domain/tutors/answerGuard';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CHOOSE_ONE, CHOOSE_SEVERAL, MATCH, numberQuestion, ORDER } from '../../../test/support/tutorLesson';

const PERCENTAGE = numberQuestion(12, 'What is 15% of 80?');
const IN_THE_PROMPT = numberQuestion(20, 'You have 40 rolls and sell 20. How many are left?');

it.each<[string, Question]>([
  ['So you get **12**.', PERCENTAGE],
  ['Could it be twelve?', PERCENTAGE],
  ['The answer is 14.', PERCENTAGE],
  ['That is three quarters.', numberQuestion(0.75)],
  ['It costs £1,200.00.', numberQuestion(1200)],
  ['It falls to −5°C.', numberQuestion(-5)],
  ['40 − 20 = 20', IN_THE_PROMPT],
  ['Keep it at the bottom.', CHOOSE_ONE],
  ['Not the top. Use the bottom.', CHOOSE_ONE],
  ['Pick option C.', CHOOSE_ONE],
  ['The last one is correct.', CHOOSE_ONE],
  ['They need warmth. They also need moisture.', CHOOSE_SEVERAL],
  ['Wet your hands, add soap, then rinse well.', ORDER],
  ['Red is for meat. Blue is for fish.', MATCH],
  ['Red is for meat. What about the others?', MATCH],
  ['Red is for meat, not for fish.', MATCH],
  ['“Red.” goes with raw meat.', MATCH],
])('holds back "%s"', (reply, question) => {
  expect(givesAnswerAway(reply, question)).toBe(true);
});

it.each<[string, Question]>([
  ['Find 10% of 80 first. What is half of that?', PERCENTAGE],
  ['Try 120 or 1.2 as a check on size.', PERCENTAGE],
  ['The answer is less than 80. What do you think the answer is?', PERCENTAGE],
  ['Take one more step. Look at step 1.', numberQuestion(1)],
  ['Work out 3 − 5 first.', numberQuestion(-5)],
  ['You sold 20. Do you add or subtract?', IN_THE_PROMPT],
  ['Which shelf stops raw chicken from dripping on other food?', CHOOSE_ONE],
  ['Compare the top with the bottom.', CHOOSE_ONE],
  ['Think about warmth. What else?', CHOOSE_SEVERAL],
  ['What must happen before you add soap?', ORDER],
  ['Is red for meat or for fish?', MATCH],
  ['Start with red. Which food has that colour?', MATCH],
])('lets through "%s"', (reply, question) => {
  expect(givesAnswerAway(reply, question)).toBe(false);
});

it('holds back any answer that is given as the result of a sum', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e7, max: 1e7 }), (hundredths) => {
      const answer = hundredths / 100;
      return givesAnswerAway(`That comes to ${answer.toLocaleString('en-GB')}.`, numberQuestion(answer));
    }),
  );
});
