import { z } from 'zod';
import { goalKeySchema } from '../catalogue/goal';
import { localDateSchema, type LocalDate } from '../core/dates';
import { formatVersion, idSchema, instantSchema } from '../core/fields';
import { isSameCourse } from '../courses/identity';
import { assessmentTypeSchema } from '../courses/outline';

export const MAX_OPEN_ASSIGNMENTS = 20;
/** Open and withdrawn together. */
export const MAX_ASSIGNMENTS = 200;
export const MAX_COURSES_TOGETHER = 10;
export const MAX_CHOSEN_PEOPLE = 500;
export const RENEWAL_MONTHS = [6, 12, 24, 36] as const;

export const renewMonthsSchema = z.literal(RENEWAL_MONTHS).nullable();
export const extraProofSchema = assessmentTypeSchema.exclude(['quiz']);

const chosenPeopleSchema = z
  .array(idSchema)
  .min(1, 'Choose at least one person.')
  .max(MAX_CHOSEN_PEOPLE, `Choose up to ${MAX_CHOSEN_PEOPLE} people, or assign it to everyone.`);

/** What a manager decides when they assign a goal. */
export const termsSchema = z.object({
  dueDate: localDateSchema,
  /** How long a pass lasts. Null means for good. */
  renewMonths: renewMonthsSchema,
  /** The kinds of assessment that must be passed as well as the quizzes. */
  extraProof: z.array(extraProofSchema).max(extraProofSchema.options.length),
  /** Null means everyone, including people who join later. */
  memberIds: chosenPeopleSchema.nullable(),
});
export type Terms = z.infer<typeof termsSchema>;

export const assignmentSchema = termsSchema.extend({
  v: formatVersion(1),
  id: idSchema,
  teamId: idSchema,
  teamName: z.string(),
  ...goalKeySchema.shape,
  title: z.string(),
  /** The course version that anyone who starts now is given. */
  courseId: idSchema,
  /** Can be empty here, because chosen people can leave. */
  memberIds: z.array(z.string()).nullable(),
  createdAt: instantSchema,
  withdrawnOn: localDateSchema.nullable(),
  /** The last time that a manager asked everyone to take it again. No pass from before then counts. */
  retake: z.object({ id: idSchema, on: localDateSchema }).optional(),
  /** How long the course takes at best in short sessions. Nobody who is given it later has less. */
  leastDays: z.number().int().optional(),
  /** False from the moment that it changes until the change has reached every member. */
  delivered: z.boolean(),
  /** The `NAME_KEYS` of its standings. */
  nameKeys: z.number().int().optional(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export function openAssignmentOf(assignments: Assignment[], courseId: string): Assignment | undefined {
  return assignments.find((other) => !other.withdrawnOn && isSameCourse(other.courseId, courseId));
}

/** An assignment that is being edited can keep a date that has passed. */
export function dueDateFrom(today: LocalDate, kept?: LocalDate) {
  return localDateSchema.refine(
    (date) => date >= today || date === kept,
    'That date has passed. Choose today or a later date.',
  );
}
