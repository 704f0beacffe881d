import { z } from 'zod';
import { idSchema } from '../core/fields';
import { levelSchema } from './levels';
import { sectorSchema } from './sectors';

export const goalKeySchema = z.object({ goalType: z.enum(['qualification', 'job']), goalRef: idSchema });
export type GoalKey = z.infer<typeof goalKeySchema>;

/** Where a goal's list of skills comes from. */
const skillBasisSchema = z.enum([
  'course',
  'guide',
  'standard',
  'curriculum',
  'syllabus',
  'occupation',
  'matched',
  'drafted',
  'none',
]);
export type SkillBasis = z.infer<typeof skillBasisSchema>;

export const goalSkillSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The published unit, duty or skill group, which becomes its module. */
  group: z.string(),
  /** Optional skills are shown, but are not part of the gap or the pathway. */
  essential: z.boolean(),
  /** Set where a built-in course or the curriculum fixes it. */
  lessonCount: z.number().int().positive().optional(),
  /** Holding every skill in any one of these lists counts as holding this one. */
  heldThrough: z.array(z.array(idSchema)).optional(),
});
export type GoalSkill = z.infer<typeof goalSkillSchema>;

/** What a pathway needs to know about a qualification or job. */
export const goalSchema = goalKeySchema.extend({
  /** The short title that learners see, with no awarding body or level. */
  title: z.string(),
  description: z.string(),
  level: levelSchema.nullable(),
  sector: sectorSchema,
  basis: skillBasisSchema,
  /** In teaching order. */
  skills: z.array(goalSkillSchema),
  /** The built-in course that serves this goal, by its folder's name in content/. */
  builtInCourse: idSchema.nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

/** What the catalogue knows about one skill, which grounds the lessons written for it. */
export const skillNotesSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  /** For a topic of a syllabus. Its description is these, joined. */
  keyPoints: z.array(z.string()).optional(),
  curriculumLessons: z.array(
    z.object({
      title: z.string(),
      outcome: z.string(),
      keyPoints: z.array(z.string()),
      keywords: z.array(z.object({ word: z.string(), meaning: z.string() })),
      misconceptions: z.array(z.object({ belief: z.string(), correction: z.string() })),
    }),
  ),
});
export type SkillNotes = z.infer<typeof skillNotesSchema>;
