import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { formatVersion, instantSchema } from '../core/fields';

export const MINIMUM_AGE = 17;
export const MIN_PASSWORD_LENGTH = 8;

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter the name that you would like us to use.')
  .max(60, 'Use 60 characters or fewer.');

export const emailSchema = z.string().trim().pipe(z.email('Enter an email address, like sam@example.com.'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(200, 'Use 200 characters or fewer.');

/** `users/{uid}`. The server makes it, and its owner may change only the display name. */
export const accountSchema = z.object({
  v: formatVersion(1),
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['learner', 'manager']),
  createdAt: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** Makes the records of someone who has just signed up. Calling it again changes nothing. */
export const openAccount = defineCallable({
  name: 'openAccount',
  input: z.strictObject({
    displayName: displayNameSchema,
    ageConfirmed17: z.literal(true, `Stepwell is for people aged ${MINIMUM_AGE} or over.`),
  }),
  output: accountSchema,
});
