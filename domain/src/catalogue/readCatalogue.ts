import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { idSchema } from '../core/fields';
import { closeJobSchema } from './closeJobs';
import { goalDetailSchema, skillDetailSchema } from './detail';
import { goalKeySchema } from './goal';
import { catalogueOverviewSchema } from './overview';

export const MAX_HELD_SKILLS = 1000;

/** Every catalogue read except search. The reply's `view` is the request's. */
export const readCatalogue = defineCallable({
  name: 'readCatalogue',
  input: z.discriminatedUnion('view', [
    z.strictObject({ view: z.literal('goal'), ...goalKeySchema.shape }),
    z.strictObject({ view: z.literal('skill'), skillId: idSchema }),
    z.strictObject({ view: z.literal('overview') }),
    z.strictObject({ view: z.literal('closeJobs'), heldSkillIds: z.array(idSchema).max(MAX_HELD_SKILLS) }),
  ]),
  output: z.discriminatedUnion('view', [
    z.object({ view: z.literal('goal'), goal: goalDetailSchema }),
    z.object({ view: z.literal('skill'), skill: skillDetailSchema }),
    z.object({ view: z.literal('overview'), overview: catalogueOverviewSchema }),
    z.object({ view: z.literal('closeJobs'), jobs: z.array(closeJobSchema) }),
  ]),
});
