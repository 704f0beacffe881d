import { z } from 'zod';
import { countSchema, formatVersion, idSchema, instantSchema } from '../core/fields';
import { renamed } from '../core/upgrades';
import { versioned } from '../core/versioned';
import { displaySchema } from './display';
import { mockChoicesSchema } from './mockChoices';

export const PROFILE_PATH = 'profile/main';

export const preferenceSchema = z.enum(['audio', 'visual', 'reading', 'handsOn']);
export type Preference = z.infer<typeof preferenceSchema>;

export const supportNeedSchema = z.enum(['adhd', 'dyslexia', 'autism', 'dyscalculia']);
export type SupportNeed = z.infer<typeof supportNeedSchema>;

export const MAX_CAREER_GOAL_LENGTH = 200;

/** The part of a profile that its owner writes. */
export const profileChoicesSchema = z.object({
  /** In the order in which they were picked. */
  preferences: z.array(preferenceSchema),
  supportNeeds: z.array(supportNeedSchema),
  /** Support needs are health data, so the rules accept none without this. */
  supportConsentAt: instantSchema.nullable(),
  /** Whether the learner's words may go to a model. Null until they have answered. */
  aiConsent: z.boolean().nullable().default(null),
  careerGoal: z.string().max(MAX_CAREER_GOAL_LENGTH),
  /** Set when the career goal was picked from the catalogue's jobs. */
  careerJobId: idSchema.nullable(),
  /** The learner's own choices, by teaching plan field. Null hands the choice back to Stepwell. */
  adjustments: z.record(z.string(), z.boolean().nullable()),
  display: displaySchema.default({}),
  mockChoices: mockChoicesSchema.default({}),
  /** By puzzle id, the places of the options picked, as digits. Empty when cleared. Scores are never stored here. */
  puzzleAnswers: z.record(z.string(), z.string()),
  /** The Discover card to open next, from 0. */
  discoverCard: countSchema,
  discoverFinished: z.boolean(),
  /** When the learner last asked Stepwell to forget what it has inferred, or 0. */
  resetAt: instantSchema,
});
export type ProfileChoices = z.infer<typeof profileChoicesSchema>;

/** What the learner has told us. What the app infers is in the progress summary, which only the server writes. */
export const profileSchema = versioned(
  profileChoicesSchema.extend({
    v: formatVersion(2),
    userId: z.string(),
    ageConfirmed17: z.boolean(),
    updatedAt: instantSchema,
  }),
  ({ puzzleAnswers, ...old }) => ({
    ...renamed('overrides', 'adjustments')(old),
    // Version 1's rules also let an answer's digits in as a number.
    puzzleAnswers: Object.fromEntries(Object.entries(puzzleAnswers).map(([id, digits]) => [id, `${digits}`])),
  }),
);
export type Profile = z.infer<typeof profileSchema>;

export const NO_CHOICES: ProfileChoices = {
  preferences: [],
  supportNeeds: [],
  supportConsentAt: null,
  aiConsent: null,
  careerGoal: '',
  careerJobId: null,
  adjustments: {},
  display: {},
  mockChoices: {},
  puzzleAnswers: {},
  discoverCard: 0,
  discoverFinished: false,
  resetAt: 0,
};

export function newProfile(userId: string, now: number): Profile {
  return { v: 2, userId, ageConfirmed17: true, ...NO_CHOICES, updatedAt: now };
}
