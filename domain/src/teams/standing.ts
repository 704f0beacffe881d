import { z } from 'zod';
import { daysBetween, localDateSchema, type LocalDate } from '../core/dates';
import { formatVersion, idSchema } from '../core/fields';
import { assessmentTypeSchema } from '../courses/outline';
import { renewMonthsSchema } from './assignment';
import { listedPersonSchema } from './person';
import { signatureSchema } from './signature';

/** A pass counts as expiring, and its renewal starts, this long before it runs out. */
export const RENEWAL_NOTICE_DAYS = 30;

export const statusSchema = z.enum(['passed', 'expiring', 'inProgress', 'notStarted', 'overdue']);
export type Status = z.infer<typeof statusSchema>;

/** The part of a status that does not depend on the date. */
export const stageSchema = statusSchema.extract(['notStarted', 'inProgress', 'passed']);

const resultSchema = z.object({
  /** The assessment's. Results from 1.0.0 have none. */
  id: idSchema.optional(),
  title: z.string(),
  type: assessmentTypeSchema,
  attempts: z.number().int(),
  score: z.number().int().nullable(),
  passed: z.boolean(),
  signedOff: signatureSchema.optional(),
  /** Papers from the same sealed questions that this person was given outside this round. */
  otherPapers: z.number().int().optional(),
});
export type Result = z.infer<typeof resultSchema>;

/** One person's marks in one round of an assignment. Each renewal is a new round. */
const roundSchema = listedPersonSchema.extend({
  v: formatVersion(1),
  teamId: idSchema,
  assignmentId: idSchema,
  round: z.number().int().min(1),
  /** One for each required assessment. */
  results: z.array(resultSchema),
  /** The mean of their best scores, rounded down. */
  score: z.number().int().nullable(),
  attempts: z.number().int(),
});

/** Where one member stands on one assignment. It is all that the dashboard ever reads about them. */
export const standingSchema = roundSchema.extend({
  /** Null while no pathway of theirs reports to the team. */
  pathwayId: idSchema.nullable(),
  /** It stays `passed` during a renewal, because the last pass still counts until it runs out. */
  stage: stageSchema,
  /** When the next pass is needed: the due date at first, and then the last day of each pass. */
  dueOn: localDateSchema.nullable(),
  /** No change of due date can ask for this round sooner. Standings from 1.0.0 go by the joining date. */
  earliestDue: localDateSchema.optional(),
  /** The last retake that has reached them. */
  retakeId: idSchema.optional(),
  renewMonths: renewMonthsSchema,
  /** When the next round starts. */
  renewOn: localDateSchema.nullable(),
  /** A percentage. It is 100 only when this round is complete. */
  progress: z.number().int(),
  /** The date of the latest completion, and whether it came after its due date. */
  completedOn: localDateSchema.nullable(),
  late: z.boolean(),
  /** When the server last received work that counts. It dates the completion, and is never shown. */
  workedOn: localDateSchema.nullable(),
  /** The percentage that each concept earned the first time it was assessed. */
  firstScores: z.record(z.string(), z.number().int()),
  /** The assessments that are in the review queue. */
  waitingIds: z.array(idSchema),
  /** One of the results `isStuck`. It is stored so that a query can find it. */
  needsHelp: z.boolean().optional(),
});
export type Standing = z.infer<typeof standingSchema>;

/** The dated proof of one finished round. It keeps the names of its day. */
export const completionSchema = roundSchema.extend({
  id: idSchema,
  title: z.string(),
  /** The course version. */
  courseId: idSchema,
  completedOn: localDateSchema,
  dueOn: localDateSchema,
  late: z.boolean(),
  validUntil: localDateSchema.nullable(),
});
export type Completion = z.infer<typeof completionSchema>;

/** Worked out whenever it is read, so nothing has to run at midnight. */
export function statusOf({ stage, dueOn }: Pick<Standing, 'stage' | 'dueOn'>, today: LocalDate): Status {
  if (dueOn === null) return stage;
  if (dueOn < today) return 'overdue';
  return stage === 'passed' && daysBetween(today, dueOn) <= RENEWAL_NOTICE_DAYS ? 'expiring' : stage;
}
