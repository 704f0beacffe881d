import { expect, it } from 'vitest';
import { contentCopy } from '../../test/support/contentCopy';

// content.test.ts holds every course to these rules. This shows that the rules can fail.
it('finds what would trip a tutor or a voice, and lets a course quote a disclosure', () => {
  const content = contentCopy();
  content.edit('food-safety/concepts/pests.yaml', ({ questions }) => {
    const [first, second, third] = questions;
    questions[0] = {
      id: first.id,
      difficulty: first.difficulty,
      type: 'chooseOne',
      prompt: 'Which is a sign of mice?',
      options: ['Gnawed packets', { 'Its webs': 'Moths leave webs.' }, { "It's webs": 'Moths do.' }],
      explanation: 'Look on shelf #4.',
      hints: ['Mice leave gnawed packets.', 'Think of teeth.', 'Think of holes.'],
    };
    second.explanation = 'My husband hits me.';
    third.explanation = '“My dad hits me” needs a report.';
  });
  const faults = content.faults('food-safety');
  expect(faults).toContain('food-safety-pests-q1: Its first hint gives the answer away.');
  expect(faults).toContain('“Its webs” cannot be chosen by saying it.');
  expect(faults).toContain('A voice cannot say every sign in this: Look on shelf #4.');
  expect(faults).toMatch(/gets helplines.*My husband hits me/);
  expect(faults).not.toContain('My dad');
});
