import { z } from 'zod';
import { MESSAGES } from './messages';

/** Safe as a Firestore id, a map key, a URL part and a file name. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'An id has up to 200 letters, digits, hyphens and underscores.')
  .refine((id) => !(id in Object.prototype), 'That id is reserved.');

/** Epoch milliseconds, so that a record reads the same from Firestore, a callable and the phone's files. */
export const instantSchema = z.number().int().nonnegative();

export const countSchema = z.number().int().nonnegative();

export const fractionSchema = z.number().min(0).max(1);

/** The `v` of one kind of stored record. Past 1, its schema is wrapped in `versioned`. */
export const formatVersion = <Version extends number>(version: Version) =>
  z.literal(version, {
    error: ({ input }) => (typeof input === 'number' && input > version ? MESSAGES.newerRecord : undefined),
  });
