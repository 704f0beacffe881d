import { z } from 'zod';
import { checksSchema } from '../adaptation/checkRecord';
import { conceptMemorySchema, EMPTY_LEARNER_MODEL, learnerModelSchema } from '../adaptation/learnerModel';
import { basisSchema } from '../assessments/basis';
import { localDateSchema } from '../core/dates';
import { countSchema, formatVersion, fractionSchema, idSchema, instantSchema } from '../core/fields';
import { renamed, type Stored } from '../core/upgrades';
import { versioned } from '../core/versioned';
import { preparationSchema } from '../exams/results';
import { unseenSchema } from '../exams/unseen';
import { conceptRefSchema } from './event';
import { NO_STREAK, streakSchema } from './streak';
import { NO_TOTALS, totalsSchema } from './totals';

/** `revision` is the number of the last event that changed the record, so a phone fetches only what is new. */
const record = z.object({ revision: countSchema });

/** Version 1's tallies called their sessions "sittings". */
function withSessionTallies(old: { learner: { patterns: { tallies: Record<string, Stored> } } }) {
  const { patterns } = old.learner;
  const rename = renamed('sittings', 'sessions');
  const tallies = Object.entries(patterns.tallies).map(([kind, tally]) => [kind, rename(tally)]);
  return {
    ...old,
    learner: { ...old.learner, patterns: { ...patterns, tallies: Object.fromEntries(tallies) } },
  };
}

export const summarySchema = versioned(
  record.extend({
    v: formatVersion(2),
    streak: streakSchema,
    totals: totalsSchema,
    /** When each badge was earned, by its code. */
    achievements: z.record(z.string(), instantSchema),
    learner: learnerModelSchema,
    /** Kept apart from `learner`, so that a reset gives a guesser no fresh start. */
    checks: checksSchema.optional(),
    /** Lets a phone tell which of its waiting events are already counted. */
    recentEventIds: z.array(z.string()),
  }),
  withSessionTallies,
);
export type Summary = z.infer<typeof summarySchema>;

export const conceptSchema = record.extend({
  v: formatVersion(1),
  ...conceptRefSchema.shape,
  /** The pathway on which it was last met. */
  pathwayId: idSchema.nullable(),
  mastery: fractionSchema,
  metOn: localDateSchema,
  lastReviewed: instantSchema,
  /** When a check or a passed assessment showed the skill. */
  shownOn: localDateSchema.nullable(),
  /** Its strongest proof. A skill that was shown in 1.0.0 has none. */
  proof: z.object({ basis: basisSchema, title: z.string(), on: localDateSchema }).optional(),
  /** The latest scenario answers that have moved its mastery. */
  workKeys: z.array(z.number()).optional(),
  /** How many lessons and revision sessions have had an answer on it. */
  practised: countSchema.optional(),
  /** By the other concept's id. Each link is kept once, on the concept whose id sorts first. */
  links: z.record(z.string(), z.object({ strength: fractionSchema, madeOn: localDateSchema })),
  memory: conceptMemorySchema,
  unseen: unseenSchema.optional(),
});
export type Concept = z.infer<typeof conceptSchema>;

export const pathwayProgressSchema = record.extend({
  v: formatVersion(1),
  id: idSchema,
  lessonsDone: z.array(idSchema),
  /** Concepts that a placement check on this pathway showed. */
  testedOut: z.array(idSchema),
  /** The last date with a lesson session, how many it had, and how many new lessons they finished. */
  lastStudied: z
    .object({ date: localDateSchema, sessions: z.number().int(), lessons: countSchema.optional() })
    .nullable(),
  /** Of self-study. */
  minutesLogged: countSchema.optional(),
  assessments: z.record(
    z.string(),
    z.object({
      attempts: z.number().int(),
      bestScore: z.number().int().nullable(),
      passedOn: localDateSchema.nullable(),
      /** The date and the score of one attempt. */
      bestPass: z.object({ on: localDateSchema, score: z.number().int() }).optional(),
      /** Set while its only pass is the learner's own marking. */
      selfMarked: z.boolean().optional(),
    }),
  ),
  completedOn: localDateSchema.nullable(),
  ...preparationSchema.shape,
});
export type PathwayProgress = z.infer<typeof pathwayProgressSchema>;

/** What a learner has earned. The server loads only the records that an event touches. */
export const progressSchema = z.object({
  summary: summarySchema,
  concepts: z.record(z.string(), conceptSchema),
  pathways: z.record(z.string(), pathwayProgressSchema),
});
export type Progress = z.infer<typeof progressSchema>;

export const NO_PROGRESS: Progress = {
  summary: {
    v: 2,
    revision: 0,
    streak: NO_STREAK,
    totals: NO_TOTALS,
    achievements: {},
    learner: EMPTY_LEARNER_MODEL,
    recentEventIds: [],
  },
  concepts: {},
  pathways: {},
};

export function progressOn(progress: Pick<Progress, 'pathways'>, pathwayId: string): PathwayProgress {
  return (
    progress.pathways[pathwayId] ?? {
      v: 1,
      revision: 0,
      id: pathwayId,
      lessonsDone: [],
      testedOut: [],
      lastStudied: null,
      assessments: {},
      completedOn: null,
    }
  );
}
