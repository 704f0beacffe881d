import { z } from 'zod';
import { formatVersion, idSchema, instantSchema } from '../core/fields';

export const PROFILE_PATH = 'profile/main';

export const preferenceSchema = z.enum(['audio', 'visual', 'reading', 'handsOn']);
export type Preference = z.infer<typeof preferenceSchema>;

export const supportNeedSchema = z.enum(['adhd', 'dyslexia', 'autism', 'dyscalculia']);
export type SupportNeed = z.infer<typeof supportNeedSchema>;

export const MAX_CAREER_GOAL_LENGTH = 200;

/** What the learner has told us. What the app infers is in the progress summary, which only the server writes. */
export const profileSchema = z.object({
  v: formatVersion,
  userId: z.string(),
  ageConfirmed17: z.boolean(),
  preferences: z.array(preferenceSchema),
  supportNeeds: z.array(supportNeedSchema),
  careerGoal: z.string().max(MAX_CAREER_GOAL_LENGTH),
  /** Set when the career goal was picked from the catalogue's jobs. */
  careerJobId: idSchema.nullable(),
  /** The learner's own switches, by teaching plan field. Null hands the choice back to Stepwell. */
  overrides: z.record(z.string(), z.boolean().nullable()),
  discoverFinished: z.boolean(),
  updatedAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export function newProfile(userId: string, now: number): Profile {
  return {
    v: 1,
    userId,
    ageConfirmed17: true,
    preferences: [],
    supportNeeds: [],
    careerGoal: '',
    careerJobId: null,
    overrides: {},
    discoverFinished: false,
    updatedAt: now,
  };
}
