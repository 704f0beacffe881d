import { z } from 'zod';
import { attemptSchema } from './attempt';
import { writtenBriefSchema } from './brief';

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
    brief: writtenBriefSchema,
    /** The skills that a portfolio is said to show, by name. */
    skills: z.array(z.string()).default([]),
  });
export type WorkForReview = z.infer<typeof workForReviewSchema>;
