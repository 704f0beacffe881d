import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { formatVersion, idSchema, instantSchema } from '../core/fields';
import { versioned } from '../core/versioned';
import { assessmentTypeSchema } from '../courses/outline';
import { listedPersonSchema } from './person';

export const MAX_MEMBERS = 5000;
/** How many teams one person can run, and also how many they can join. */
export const MAX_TEAMS = 30;

export const teamNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name for the team.')
  .max(60, 'Use 60 characters or fewer.');

/** `teams/{id}`. Each member is a document under it, so people who join together never wait for each other. */
export const teamSchema = versioned(
  z.object({
    v: formatVersion(2),
    id: idSchema,
    name: z.string(),
    /** The manager who has served longest. The others have the same powers: ask `roleIn`. */
    managerId: z.string(),
    otherManagerIds: z.array(z.string()),
    assessorIds: z.array(z.string()),
    /** Null once the team is closed. A closed team only keeps its records. */
    joinCode: z.string().nullable(),
    createdAt: instantSchema,
    closedOn: localDateSchema.nullable(),
    /** The `NAME_KEYS` of its members and records. */
    nameKeys: z.number().int().optional(),
  }),
  (stored) => ({ otherManagerIds: [], assessorIds: [], ...stored }),
);
export type Team = z.infer<typeof teamSchema>;

export const memberSchema = listedPersonSchema.extend({
  v: formatVersion(1),
  teamId: idSchema,
  joinedOn: localDateSchema,
  /** Set first and deleted last, so that leaving can be finished after a failure. */
  leaving: z.boolean(),
  /** Set with `leaving`, when a manager is the cause. */
  removed: z.boolean().optional(),
});
export type Member = z.infer<typeof memberSchema>;

/** A piece of assigned work that waits for the manager. */
export const reviewSchema = z.object({
  v: formatVersion(1),
  id: idSchema,
  uid: z.string(),
  assignmentId: idSchema,
  attemptId: z.string(),
  assessmentId: idSchema,
  type: assessmentTypeSchema,
  title: z.string(),
  goalTitle: z.string(),
  submittedAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;
