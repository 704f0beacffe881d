import { STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import { hint } from '@stepwell/domain/session/answering';
import { expect, it } from 'vitest';

const question = {
  hints: ['Add the tens.', '20 + 20 = 40. Add the ones.', 'Add 40 and 13.'],
  scaffold: { steps: ['Add the tens.', 'Add the ones.'] },
};
const step = { kind: 'question', question, hints: 0, missed: null, nudge: null };

it('goes past a hint that the steps on screen have given already', () => {
  expect(hint({ step }, step, STANDARD_PLAN).step.hints).toBe(1);
  expect(hint({ step }, step, { ...STANDARD_PLAN, visualNumbers: true }).step.hints).toBe(2);
  expect(hint({ step }, { ...step, guided: true }, STANDARD_PLAN).step.hints).toBe(2);
});
