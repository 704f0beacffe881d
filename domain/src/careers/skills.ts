import { z } from 'zod';
import { slugSchema } from './framework';

export const sharedSkillSchema = z.strictObject({
  id: slugSchema,
  name: z.string().min(3).max(50),
  description: z.string().min(10).max(130),
  group: z.string(),
  /** Used in many kinds of work. */
  transferable: z.boolean(),
});
export type SharedSkill = z.infer<typeof sharedSkillSchema>;

/** For one course: the shared skills that each concept builds, by concept id. */
type Builds = Readonly<Record<string, readonly string[]>>;

/** A shared skill is shown once every concept that builds it in any one course is passed. */
export function skillsShown(courses: readonly Builds[], passedConcepts: ReadonlySet<string>): Set<string> {
  return new Set(
    courses.flatMap((builds) => {
      const concepts = Object.entries(builds);
      const unfinished = new Set(concepts.flatMap(([id, skills]) => (passedConcepts.has(id) ? [] : skills)));
      return concepts.flatMap(([, skills]) => skills).filter((skill) => !unfinished.has(skill));
    }),
  );
}
