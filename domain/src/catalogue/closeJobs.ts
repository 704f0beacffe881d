import { z } from 'zod';
import { goalLinkSchema, type GoalLink } from './detail';

export const closeJobSchema = goalLinkSchema.extend({
  /** How many of its essential skills the learner holds. */
  held: z.number().int(),
  needed: z.number().int(),
});
export type CloseJob = z.infer<typeof closeJobSchema>;

const CLOSE_JOBS_SHOWN = 12;

/**
 * The jobs with the smallest gaps. A gap is a share of the job's skills, since a bare count
 * would put every job with a short list first, however little of it the learner can do.
 */
export function closestJobs(
  jobs: readonly { job: GoalLink; skillIds: readonly string[] }[],
  heldSkillIds: readonly string[],
): CloseJob[] {
  const heldIds = new Set(heldSkillIds);
  return jobs
    .flatMap(({ job, skillIds }) => {
      const held = skillIds.filter((id) => heldIds.has(id)).length;
      return held > 0 ? [{ ...job, held, needed: skillIds.length }] : [];
    })
    .sort(
      (a, b) => b.held / b.needed - a.held / a.needed || b.held - a.held || a.title.localeCompare(b.title),
    )
    .slice(0, CLOSE_JOBS_SHOWN);
}
