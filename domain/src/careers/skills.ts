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

/** For each course that teaches a shared skill, the concepts that build it. */
export function conceptsBuilding(skillId: string, courses: readonly Builds[]): string[][] {
  return courses
    .map((builds) => Object.keys(builds).filter((conceptId) => builds[conceptId]?.includes(skillId)))
    .filter((concepts) => concepts.length > 0);
}

/** A shared skill is shown once every concept that builds it in any one course is passed. */
export function skillsShown(courses: readonly Builds[], passedConcepts: ReadonlySet<string>): Set<string> {
  const taught = new Set(courses.flatMap((builds) => Object.values(builds).flat()));
  const isPassed = (concepts: string[]) => concepts.every((id) => passedConcepts.has(id));
  return new Set([...taught].filter((skill) => conceptsBuilding(skill, courses).some(isPassed)));
}
