import { z } from 'zod';
import { formatVersion, idSchema } from '../core/fields';

export const DECLARED_SKILLS_PATH = 'profile/skills';
export const MAX_DECLARED_SKILLS = 3000;
export const MAX_PAST_JOBS = 10;

export const declaredSkillsSchema = z.object({
  v: formatVersion(1),
  /** The skills that a learner says they have. A map, so that ticks made on two devices merge. */
  held: z.record(z.string(), z.boolean()),
  /** The goalRefs of jobs that they have done, the last named first. */
  pastJobs: z.array(idSchema).max(MAX_PAST_JOBS).optional(),
});
export type DeclaredSkills = z.infer<typeof declaredSkillsSchema>;
