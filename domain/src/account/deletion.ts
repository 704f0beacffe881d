import { z } from 'zod';
import { defineCallable } from '../core/callable';

/** How long after giving a password, or using Google, someone may delete their account. */
export const RECENT_SIGN_IN_MS = 5 * 60_000;

/** Removes every record and file, and then the sign-in. It is safe to repeat after a failure at any point. */
export const deleteAccount = defineCallable({
  name: 'deleteAccount',
  input: z.strictObject({
    /** Stops before the last step, so that the app can clear the device while it can still try again. */
    keepSignIn: z.boolean(),
  }),
  output: z.object({}),
  timeoutSeconds: 120,
});
