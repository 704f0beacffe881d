import { z } from 'zod';
import { formatVersion } from '../core/fields';

export const DECLARED_SKILLS_PATH = 'profile/skills';
export const MAX_DECLARED_SKILLS = 3000;

/** The skills that a learner says they have. A map, so that ticks made on two devices merge. */
export const declaredSkillsSchema = z.object({ v: formatVersion, held: z.record(z.string(), z.boolean()) });
export type DeclaredSkills = z.infer<typeof declaredSkillsSchema>;
