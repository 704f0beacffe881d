import { z } from 'zod';
import { countSchema } from '../core/fields';

/** How far the server has got with parts that nobody had needed before. */
export const writingProgressSchema = z.object({
  status: z.enum(['queued', 'writing', 'stopped']),
  /** Questions that have passed their checks, out of those wanted. Both are 0 for a lesson or a task. */
  passed: countSchema,
  wanted: countSchema,
  /** Why it stopped, in a learner's words. It stays while the next try is under way. */
  problem: z.string().nullable(),
  /** A stopped part is tried again by the first request after this. */
  retryInMs: z.number(),
  /** It has been awaited for a long time. The model may be slow or hung, so its request is left running. */
  overdue: z.boolean().optional(),
});
export type WritingProgress = z.infer<typeof writingProgressSchema>;
