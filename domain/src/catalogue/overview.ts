import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { countSchema } from '../core/fields';
import { goalLinkSchema } from './detail';

const sourceCreditSchema = z.object({
  name: z.string(),
  publisher: z.string(),
  terms: z.string(),
  /** The latest date that the source's own files state, where they state one. */
  dated: localDateSchema.nullable(),
});
export type SourceCredit = z.infer<typeof sourceCreditSchema>;

export const catalogueOverviewSchema = z.object({
  /** `jobs` counts distinct job titles. */
  counts: z.object({ qualifications: countSchema, jobs: countSchema, skills: countSchema }),
  sources: z.array(sourceCreditSchema),
  importedOn: localDateSchema,
  courseReady: z.array(goalLinkSchema),
});
export type CatalogueOverview = z.infer<typeof catalogueOverviewSchema>;
