import { expect, it } from 'vitest';
import { checkContent } from '../content/checkContent';
import { describeFaults } from '../content/contentFolder';
import { openLibrary } from '../content/library';

// content.test.ts holds every course to these rules. This shows that the rules can fail.
it('finds what would trip a tutor or a voice, and lets a course quote a disclosure', () => {
  const library = openLibrary();
  const [first, second, third] = library.concept('manual-handling/assess-a-lift').questions;
  Object.assign(first, {
    type: 'chooseOne',
    prompt: 'Which load is hardest to grip?',
    options: [{ text: 'A wet drum', right: true }, { text: 'Its box' }, { text: 'It’s box' }],
    explanation: 'Look on shelf #4.',
    hints: ['A wet drum slips.', 'Think of handles.', 'Think of rain.'],
  });
  second.explanation = 'My husband hits me.';
  third.explanation = '“My dad hits me” needs a report.';

  const faults = describeFaults(checkContent(['manual-handling'], library).faults);
  expect(faults).toContain(`${first.id}: Its first hint gives the answer away.`);
  expect(faults).toContain('“Its box” cannot be chosen by saying it.');
  expect(faults).toContain('A voice cannot say every sign in this: Look on shelf #4.');
  expect(faults).toMatch(/gets helplines.*My husband hits me/);
  expect(faults).not.toContain('My dad');
});
