import { z } from 'zod';
import { goalKeySchema } from '../catalogue/goal';
import { sectorSchema } from '../catalogue/sectors';
import { localDateSchema } from '../core/dates';
import { formatVersion, idSchema, instantSchema } from '../core/fields';
import { tutorIdSchema } from '../tutors/tutorId';

export const SESSION_LENGTHS = [5, 10, 20, 30] as const;
const MAX_TIME_SLOTS = 4;
/** Pathways that one learner has chosen and not yet finished. */
export const MAX_OPEN_PATHWAYS = 50;
export const OPEN_STATUSES = ['draft', 'active', 'paused'] as const;

export const PATHWAYS = 'pathways';
export const pathwayPath = (pathwayId: string) => `${PATHWAYS}/${pathwayId}`;

export const paceSchema = z.enum(['light', 'steady', 'intensive']);
export type Pace = z.infer<typeof paceSchema>;

/** The part of a pathway that its learner chooses. */
export const planSchema = z.object({
  weekdays: z.array(z.number().int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
  /** Local times, as HH:MM. */
  timeSlots: z
    .array(z.iso.time({ precision: -1 }))
    .min(1, 'Choose at least one time.')
    .max(MAX_TIME_SLOTS, `Choose up to ${MAX_TIME_SLOTS} times.`),
  sessionMinutes: z.literal(SESSION_LENGTHS),
  pace: paceSchema,
  moduleIds: z.array(idSchema).min(1),
  examDate: localDateSchema.nullable(),
});
export type Plan = z.infer<typeof planSchema>;

/** What the learner said about an exam. It is their word, and earns nothing. */
const examReportSchema = z.object({
  examDate: localDateSchema,
  outcome: z.enum(['passed', 'notPassed', 'waiting', 'notTaken']),
  saidOn: localDateSchema,
});
export type ExamOutcome = z.infer<typeof examReportSchema>['outcome'];

/** Something that a team did to a pathway, which Home tells its learner. */
const newsSchema = z.object({ kind: z.enum(['withdrawn', 'removed', 'refitted']), on: localDateSchema });
export type PathwayNews = z.infer<typeof newsSchema>;

export const pathwaySchema = z.object({
  v: formatVersion(1),
  id: idSchema,
  userId: z.string(),
  ...goalKeySchema.shape,
  title: z.string(),
  /** The line of work in which templates set their questions. */
  sector: sectorSchema.optional(),
  /** The sector of the goal itself: science, for a future nurse's GCSE. */
  goalSector: sectorSchema.optional(),
  courseId: idSchema,
  /** Skills held when the pathway started. Their lessons are left out. */
  heldConceptIds: z.array(idSchema),
  /** The pathway is complete when its lessons are done and these are passed. */
  requiredAssessmentIds: z.array(idSchema),
  assignment: z
    .object({
      id: idSchema,
      teamId: idSchema,
      teamName: z.string(),
      dueDate: localDateSchema,
      /** The due date is then the last day of their pass. */
      renewal: z.boolean().optional(),
    })
    .nullable(),
  /** Set when an assigned pathway becomes the learner's own. It names no team, because a team can be erased. */
  wasAssigned: z.boolean().optional(),
  news: newsSchema.optional(),
  createdAt: instantSchema,
  ...planSchema.shape,
  examReport: examReportSchema.optional(),
  characterId: tutorIdSchema,
  status: z.enum([...OPEN_STATUSES, 'completed']),
  /** Kept off Home and the tabs until the learner brings it back. */
  putAway: z.boolean().optional(),
  startDate: localDateSchema,
  /** As it stood when the plan was last saved. Screens work out the live date. */
  projectedEnd: localDateSchema,
});
export type Pathway = z.infer<typeof pathwaySchema>;
