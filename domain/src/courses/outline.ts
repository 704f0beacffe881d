import { z } from 'zod';
import { levelSchema } from '../catalogue/levels';
import { formatVersion, idSchema } from '../core/fields';
import { examSchema } from '../exams/exam';

export const LESSON_MINUTES = 5;
export const DEFAULT_LESSONS_PER_CONCEPT = 3;
export const DEFAULT_PASS_MARK = 70;

/** Who made a piece of content. Screens that show the content also show its `notice`, where there is one. */
export const authorshipSchema = z.object({ id: z.string(), notice: z.string().nullable() });
export type Authorship = z.infer<typeof authorshipSchema>;

export const assessmentTypeSchema = z.enum(['quiz', 'scenario', 'portfolio', 'practical']);
export type AssessmentType = z.infer<typeof assessmentTypeSchema>;

const assessmentOutlineSchema = z.object({
  id: idSchema,
  type: assessmentTypeSchema,
  /** Set on a scenario that is played in stages, or that is a piece of extended writing. */
  form: z.enum(['staged', 'writing']).optional(),
  title: z.string(),
  conceptIds: z.array(idSchema).min(1),
  passMark: z.number().int().min(1).max(100).default(DEFAULT_PASS_MARK),
});
export type AssessmentOutline = z.infer<typeof assessmentOutlineSchema>;

/** A concept's id is its skill's id, so what a learner holds carries over between goals. */
const conceptOutlineSchema = z.object({
  id: idSchema,
  label: z.string(),
  /** Concepts worth revisiting beside this one, closest first, from any module. */
  related: z.array(idSchema),
  /** What to know first. `course` is the identity of a course that teaches it: this one, wherever it does. */
  requires: z.array(z.object({ id: idSchema, label: z.string(), course: idSchema })).optional(),
  /** Empty in self-study, where `keyPoints` says what the topic covers. */
  lessons: z.array(z.object({ id: idSchema, title: z.string() })),
  keyPoints: z.array(z.string()).optional(),
});
export type ConceptOutline = z.infer<typeof conceptOutlineSchema>;

const moduleOutlineSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Modules that must come first. */
  requires: z.array(idSchema),
  concepts: z.array(conceptOutlineSchema).min(1),
  assessments: z.array(assessmentOutlineSchema),
});
export type ModuleOutline = z.infer<typeof moduleOutlineSchema>;

/**
 * One version of a course, at `courses/{id}`. What it holds, and in what order, never changes: that makes a new
 * version. A built-in course's words are corrected in all of its versions.
 */
export const courseOutlineSchema = z.object({
  v: formatVersion(1),
  id: idSchema,
  title: z.string(),
  level: levelSchema.nullable(),
  builtIn: z.boolean(),
  author: authorshipSchema,
  modules: z.array(moduleOutlineSchema).min(1),
  exam: examSchema.optional(),
  /** Set once a newer version of a built-in course is published. */
  newestId: idSchema.optional(),
  /** Changes with any lesson, question or brief of a built-in course, so a device knows to fetch them again. */
  contentStamp: z.string().optional(),
});
export type CourseOutline = z.infer<typeof courseOutlineSchema>;

export function conceptsOf(outline: Pick<CourseOutline, 'modules'>): ConceptOutline[] {
  return outline.modules.flatMap((module) => module.concepts);
}

export function lessonsIn(outline: Pick<CourseOutline, 'modules'>): ConceptOutline['lessons'] {
  return conceptsOf(outline).flatMap((concept) => concept.lessons);
}

export function assessmentsOf(outline: Pick<CourseOutline, 'modules'>): AssessmentOutline[] {
  return outline.modules.flatMap((module) => module.assessments);
}

/** A course with no quizzes has no questions, so it offers no placement check. */
export function hasPlacement(outline: Pick<CourseOutline, 'modules'>): boolean {
  return assessmentsOf(outline).some(({ type }) => type === 'quiz');
}
