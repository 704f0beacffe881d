import { z } from 'zod';
import { answerTraitsSchema } from '../adaptation/answerTraits';
import { basisSchema } from '../assessments/basis';
import { localDateSchema } from '../core/dates';
import { countSchema, fractionSchema, idSchema, instantSchema } from '../core/fields';
import { assessmentTypeSchema, type CourseOutline } from '../courses/outline';
import { loggedAnswerSchema, sessionLogSchema } from './sessionLog';

/** A concept, and where in which course it was met. */
export const conceptRefSchema = z.object({
  id: idSchema,
  label: z.string(),
  courseId: idSchema,
  moduleId: idSchema,
  moduleTitle: z.string(),
});
type ConceptRef = z.infer<typeof conceptRefSchema>;

const markedAnswerSchema = loggedAnswerSchema.omit({ response: true }).extend({
  right: z.boolean(),
  marks: countSchema.optional(),
  outOf: countSchema.optional(),
  misconception: idSchema.optional(),
  /** The misconceptions that the question could have shown. */
  traps: z.array(idSchema).optional(),
  /** The learner gave no answer. */
  blank: z.boolean().optional(),
  ...answerTraitsSchema.shape,
});
export type MarkedAnswer = z.infer<typeof markedAnswerSchema>;

const eventBase = z.object({
  id: idSchema,
  at: instantSchema,
  localDate: localDateSchema,
  pathwayId: idSchema.nullable(),
  /** Every concept that the event changes. */
  concepts: z.array(conceptRefSchema),
  /** The skills that this event showed the learner to have. */
  shownIds: z.array(idSchema),
});

const sessionEventSchema = eventBase.extend({
  type: z.literal('session'),
  ...sessionLogSchema.pick({
    kind: true,
    characterId: true,
    localHour: true,
    minutes: true,
    completed: true,
    mock: true,
  }).shape,
  lessons: z.array(z.object({ id: idSchema, conceptId: idSchema })),
  retaken: z.boolean().optional(),
  /** Its lessons are the same lessons in every course that has them. */
  sharedLessons: z.boolean().optional(),
  revisitedIds: z.array(idSchema),
  answers: z.array(markedAnswerSchema),
  /** Set when the event carries on a session: the concepts that it had taught, and all that it had covered. */
  earlier: z.object({ taughtIds: z.array(idSchema), coveredIds: z.array(idSchema) }).optional(),
  /** How many sessions all of the learner's plans asked for in that week. */
  weeklyTarget: z.number().int().min(0),
});
export type SessionEvent = z.infer<typeof sessionEventSchema>;

const attemptEventSchema = eventBase.extend({
  type: z.literal('attempt'),
  assessmentId: idSchema,
  assessmentType: assessmentTypeSchema,
  /** The attempt's number, from 1. One attempt has an event for each marking or decision. */
  attemptNumber: z.number().int().min(1),
  /** A whole percentage, or null for work that is recorded without a mark. */
  score: z.number().int().min(0).max(100).nullable(),
  passed: z.boolean(),
  /** Each concept's share of its own marks. Empty when the event must not move mastery. */
  conceptScores: z.record(z.string(), fractionSchema),
  /** Who vouches for the result, and the skills that it is proof of. */
  proof: z.object({ basis: basisSchema, title: z.string(), conceptIds: z.array(idSchema) }).optional(),
  /** Work with the same key moves a concept's mastery only once. */
  workKey: z.number().optional(),
});
export type AttemptEvent = z.infer<typeof attemptEventSchema>;

/** Something that happened, already checked against its course, so the reducer needs nothing else. */
export const progressEventSchema = z.discriminatedUnion('type', [sessionEventSchema, attemptEventSchema]);
export type ProgressEvent = z.infer<typeof progressEventSchema>;

/** A learner chooses a log's id. No id can hold a colon, so a log can never pass for an attempt that is counted. */
export const eventKeyOf = ({ type, id }: ProgressEvent) => (type === 'session' ? id : `${type}:${id}`);

/** The named concepts that the course really has, in its order. */
export function conceptRefs(outline: CourseOutline, conceptIds: Iterable<string>): ConceptRef[] {
  const wanted = new Set(conceptIds);
  return outline.modules.flatMap((module) =>
    module.concepts
      .filter(({ id }) => wanted.has(id))
      .map(({ id, label }) => ({
        id,
        label,
        courseId: outline.id,
        moduleId: module.id,
        moduleTitle: module.title,
      })),
  );
}
