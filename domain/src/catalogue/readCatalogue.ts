import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { localDateSchema } from '../core/dates';
import { idSchema } from '../core/fields';
import { MAX_PAST_JOBS } from '../profile/declaredSkills';
import { MAX_CAREER_GOAL_LENGTH } from '../profile/profile';
import { markListSchema } from '../routes/marks';
import { savedRouteSchema } from '../routes/savedRoute';
import { distancesSchema, jobBriefsSchema } from '../suggestions/jobList';
import { goalDetailSchema, goalLinkSchema, skillDetailSchema } from './detail';
import { goalKeySchema } from './goal';
import { catalogueOverviewSchema } from './overview';

/** Every catalogue read except search. The reply's `view` is the request's. */
export const readCatalogue = defineCallable({
  name: 'readCatalogue',
  input: z.discriminatedUnion('view', [
    z.strictObject({ view: z.literal('goal'), ...goalKeySchema.shape }),
    z.strictObject({ view: z.literal('skill'), skillId: idSchema }),
    z.strictObject({ view: z.literal('overview') }),
    // The device sends its own answers, because its outbox may not have delivered them yet.
    z.strictObject({
      view: z.literal('jobList'),
      start: savedRouteSchema.shape.start,
      marks: markListSchema.default([]),
      pastJobs: z.array(idSchema).max(MAX_PAST_JOBS),
      today: localDateSchema,
      /** Of the briefs that the device has kept. While they are current, the reply leaves them out. */
      stamp: z.string().max(100).nullable().default(null),
    }),
    z.strictObject({ view: z.literal('namedJobs'), careerGoal: z.string().max(MAX_CAREER_GOAL_LENGTH) }),
  ]),
  output: z.discriminatedUnion('view', [
    z.object({ view: z.literal('goal'), goal: goalDetailSchema }),
    z.object({ view: z.literal('skill'), skill: skillDetailSchema }),
    z.object({ view: z.literal('overview'), overview: catalogueOverviewSchema }),
    z.object({
      view: z.literal('jobList'),
      briefs: jobBriefsSchema.nullable(),
      distances: z.array(distancesSchema),
    }),
    z.object({ view: z.literal('namedJobs'), jobs: z.array(goalLinkSchema), unknown: z.array(z.string()) }),
  ]),
});
