import { z } from 'zod';
import { instantSchema } from '../core/fields';
import { attemptSchema } from './attempt';
import { briefSchema } from './brief';

/** All that a manager may see of an attempt. A quiz's answers are never shown to one. */
export const workForReviewSchema = attemptSchema
  .pick({
    number: true,
    texts: true,
    stepsDone: true,
    evidence: true,
    score: true,
    mark: true,
    reviewReason: true,
    dispute: true,
  })
  .extend({
    title: z.string(),
    passMark: z.number().int(),
    brief: briefSchema,
    /** What was said when an earlier attempt was last returned. */
    returned: z
      .object({ number: z.number().int(), comment: z.string(), reviewerName: z.string(), at: instantSchema })
      .nullable()
      .default(null),
    /** The skills that a portfolio is said to show, by name. */
    skills: z.array(z.string()).default([]),
  });
export type WorkForReview = z.infer<typeof workForReviewSchema>;
