import { z } from 'zod';
import { countSchema } from '../core/fields';
import { submissionSchema } from './attempt';

export const MAX_PLAN_NOTE_LENGTH = 300;

/** A scenario in stages that is under way. */
export const stagedDraftSchema = submissionSchema
  .pick({ id: true, briefVersion: true, answers: true })
  .extend({
    /** How many of its decisions' consequences have been read. */
    read: countSchema,
  });
export type StagedDraft = z.infer<typeof stagedDraftSchema>;

/** The notes behind a piece of writing. They are never handed in, and stay for the next draft. */
export const writingPlanSchema = submissionSchema
  .pick({ id: true })
  .extend({ notes: z.array(z.string().max(MAX_PLAN_NOTE_LENGTH)) });
