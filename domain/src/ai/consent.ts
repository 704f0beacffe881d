import { z } from 'zod';
import { defineCallable } from '../core/callable';

/** Whether a learner's words could go to a model. If not, the question below would be untrue, so it is not asked. */
export const readAiStatus = defineCallable({
  name: 'readAiStatus',
  input: z.strictObject({}),
  output: z.object({ hasModel: z.boolean() }),
});

export const AI_QUESTION = {
  title: 'Can an AI read your words?',
  why: 'It can reply as your tutor and mark your writing. An outside AI provider runs it.',
  facts: {
    sent: {
      title: 'What is sent',
      text: 'Your messages and answers. Your course, your route, your exam readiness and how you like to be taught.',
    },
    removed: {
      title: 'What is removed',
      text: 'Stepwell takes out your name, email addresses and your support needs. It can miss some, so leave out private details.',
    },
    without: {
      title: 'If you keep it off',
      text: 'Your tutor answers from your course. You mark your own writing, and a person marks team work.',
    },
  },
  later: 'You can change this in Settings.',
  // Neither starts with "Yes", so that a "yes" said to something else cannot give consent.
  allow: 'Allow the AI',
  refuse: 'Keep the AI off',
};

export const AI_QUESTION_IN_FULL = [
  AI_QUESTION.title,
  AI_QUESTION.why,
  ...Object.values(AI_QUESTION.facts).flatMap(({ title, text }) => [title, text]),
  AI_QUESTION.later,
].join('\n');

export const AI_IS_OFF = 'The AI is off, so this reply comes from your course.';
