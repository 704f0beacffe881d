import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { formatVersion, instantSchema } from '../core/fields';
import { DISPLAY_NAME, MINIMUM_AGE, NEW_PASSWORD, type TextRule } from './signUpRules';

function textSchema({ trimmed, min, max, pattern }: TextRule) {
  let schema = trimmed ? z.string().trim() : z.string();
  if (min) schema = schema.min(...min);
  if (max) schema = schema.max(...max);
  return pattern ? schema.regex(...pattern) : schema;
}

export const displayNameSchema = textSchema(DISPLAY_NAME);
export const newPasswordSchema = textSchema(NEW_PASSWORD);

/** `users/{uid}`. The server makes it, and its owner may change only the display name. */
export const accountSchema = z.object({
  v: formatVersion(1),
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['learner', 'manager']),
  /** They are an assessor in a team. It only tells Home to list their teams, and opens nothing. */
  assesses: z.boolean().optional(),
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

/** Copies the sign-in's email address to the account's record, and to the learner's open teams. */
export const refreshEmail = defineCallable({
  name: 'refreshEmail',
  input: z.strictObject({}),
  output: z.object({ email: z.string() }),
});
