import { z } from 'zod';
import { goalKeySchema } from '../catalogue/goal';
import { sectorSchema } from '../catalogue/sectors';
import { defineCallable } from '../core/callable';
import { idSchema } from '../core/fields';
import { pathwaySchema } from './pathway';

/** Makes a draft pathway, or returns the one that the learner already has open for this goal. */
export const createPathway = defineCallable({
  name: 'createPathway',
  input: z.strictObject({
    ...goalKeySchema.shape,
    /** Of the job that the learner's route leads to. */
    jobSector: sectorSchema.optional(),
  }),
  output: pathwaySchema,
});

/** Removes a pathway that the learner chose and has done no work on. */
export const removePathway = defineCallable({
  name: 'removePathway',
  input: z.strictObject({ pathwayId: idSchema }),
  output: z.object({}),
});

/** Moves an open pathway of the learner's own to the newest version of its course, with all of its progress. */
export const addWhatIsNew = defineCallable({
  name: 'addWhatIsNew',
  input: z.strictObject({ pathwayId: idSchema }),
  output: pathwaySchema,
});
