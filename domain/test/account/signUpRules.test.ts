import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { displayNameSchema, newPasswordSchema } from '../../src/account/account';
import { checkText, DISPLAY_NAME, EMAIL, NEW_PASSWORD } from '../../src/account/signUpRules';

describe('the sign-up rules', () => {
  it.each([
    ['name', DISPLAY_NAME, displayNameSchema],
    ['password', NEW_PASSWORD, newPasswordSchema],
  ])('judge a %s in the form as its schema does', (_, rule, schema) => {
    const anyText = fc.string({ unit: fc.constantFrom('a', ' ', 'ł', '🙂'), maxLength: 230, size: 'max' });
    fc.assert(
      fc.property(anyText, (typed) => {
        const { text, problem } = checkText(rule, typed);
        const { data, error } = schema.safeParse(typed);
        expect(problem ?? text).toBe(error?.issues[0].message ?? data);
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  it.each(['sam@example.com', " Sam.O'Neil+work@care-home.co.uk ", 'a_1@nhs.net'])('accept "%s"', (typed) => {
    expect(checkText(EMAIL, typed)).toEqual({ text: typed.trim() });
  });

  it.each([
    '',
    'sam',
    'sam@example',
    'sam @example.com',
    'sam..o@example.com',
    'sam@example,com',
    'a@b@c.com',
  ])('refuse "%s" as an email address', (typed) =>
    expect(checkText(EMAIL, typed).problem).toMatch(/like sam@example.com/),
  );
});
