// Plain data, because the sign-in forms are in the first web script and zod is too large for it.

export const MINIMUM_AGE = 17;
export const MIN_PASSWORD_LENGTH = 8;

/** Each limit comes with what to say when it is broken. */
export interface TextRule {
  trimmed?: boolean;
  min?: [length: number, message: string];
  max?: [length: number, message: string];
  pattern?: [pattern: RegExp, message: string];
}

export const DISPLAY_NAME: TextRule = {
  trimmed: true,
  min: [1, 'Enter the name that you would like us to use.'],
  max: [60, 'Use 60 characters or fewer.'],
};

export const EMAIL: TextRule = {
  trimmed: true,
  max: [254, 'Use 254 characters or fewer.'],
  pattern: [
    /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i,
    'Enter an email address, like sam@example.com.',
  ],
};

export const PASSWORD: TextRule = { min: [1, 'Enter your password.'] };

export const NEW_PASSWORD: TextRule = {
  min: [MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`],
  max: [200, 'Use 200 characters or fewer.'],
};

/** The text as it would be sent, and the first thing that is wrong with it. */
export function checkText(
  { trimmed, min, max, pattern }: TextRule,
  typed: string,
): { text: string; problem?: string } {
  const text = trimmed ? typed.trim() : typed;
  const { length } = [...text];
  if (min && length < min[0]) return { text, problem: min[1] };
  if (max && length > max[0]) return { text, problem: max[1] };
  if (pattern && !pattern[0].test(text)) return { text, problem: pattern[1] };
  return { text };
}
