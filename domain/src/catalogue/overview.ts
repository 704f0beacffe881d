import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { countSchema } from '../core/fields';
import { sourceCreditSchema } from './credit';
import { goalLinkSchema } from './detail';

export const catalogueOverviewSchema = z.object({
  /** `jobs` counts distinct job titles. */
  counts: z.object({ qualifications: countSchema, jobs: countSchema, skills: countSchema }),
  sources: z.array(sourceCreditSchema),
  importedOn: localDateSchema,
  courseReady: z.array(goalLinkSchema),
});
export type CatalogueOverview = z.infer<typeof catalogueOverviewSchema>;
