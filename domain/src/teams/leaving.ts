import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { formatVersion, idSchema } from '../core/fields';
import { pathwayProgressSchema } from '../progress/state';
import { standingSchema } from './standing';
import { memberSchema, reviewSchema } from './team';

/** `teams/{id}/leavers/{uid}`: someone who was a member, until they join again. */
export const leaverSchema = memberSchema.omit({ leaving: true }).extend({
  leftOn: localDateSchema,
  /** The code does not work for them until a manager lets them back in. */
  removed: z.boolean(),
  /** The assignments that named them. */
  chosenFor: z.array(idSchema).default([]),
});
export type Leaver = z.infer<typeof leaverSchema>;

/** `assignments/{id}/shelved/{uid}`: a standing as it was when it left the dashboard, so that it can return. */
export const shelvedSchema = z.object({
  v: formatVersion(1),
  standing: standingSchema,
  courseId: idSchema,
  /** What their pathway had earned while the team could vouch for it. */
  earned: pathwayProgressSchema.pick({ lessonsDone: true, testedOut: true, assessments: true }),
  reviews: z.array(reviewSchema),
});
export type Shelved = z.infer<typeof shelvedSchema>;
