import { z } from 'zod';
import { defineCallable } from '../../core/callable';
import { HOUR_MS } from '../../core/dates';
import { formatVersion, idSchema } from '../../core/fields';
import { glossarySchema } from '../../courses/lesson';
import type { CourseOutline } from '../../courses/outline';
import { misconceptionSchema } from '../../questions/misconception';

const lessonNotesSchema = z.object({
  id: idSchema,
  title: z.string(),
  heading: z.string(),
  askedAs: z.array(z.string()).default([]),
  paragraphs: z.array(z.string()),
  /** Its tables and lists of steps, in words. */
  lists: z.array(z.string()),
  points: z.array(z.string()),
  example: z.string().nullable(),
});
export type LessonNotes = z.infer<typeof lessonNotesSchema>;

/** All that a course teaches, as text. It holds no question, so it cannot hold an answer. */
export const courseNotesSchema = z.object({
  v: formatVersion(1),
  concepts: z.array(
    z.object({
      id: idSchema,
      glossary: glossarySchema,
      misconceptions: z.array(misconceptionSchema),
      lessons: z.array(lessonNotesSchema),
    }),
  ),
});
export type CourseNotes = z.infer<typeof courseNotesSchema>;
export type ConceptNotes = CourseNotes['concepts'][number];

export const getCourseNotes = defineCallable({
  name: 'getCourseNotes',
  input: z.strictObject({ courseId: idSchema }),
  output: courseNotesSchema,
});

const FRESH_FOR_MS = 6 * HOUR_MS;

/** Changes when notes must be taken again. A course that a model writes keeps growing, so it goes by the clock. */
export const notesStamp = ({ contentStamp }: CourseOutline, now: number) =>
  contentStamp ?? String(Math.floor(now / FRESH_FOR_MS));
