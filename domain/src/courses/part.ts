import { z } from 'zod';
import { briefSchema } from '../assessments/brief';
import { formatVersion } from '../core/fields';
import { knownItems } from '../core/knownItems';
import { misconceptionSchema } from '../questions/misconception';
import { questionSchema } from '../questions/question';
import { templateSchema } from '../templates/template';
import { blockSchema, lessonSchema } from './lesson';
import { authorshipSchema } from './outline';

const partBase = z.object({ v: formatVersion(1), author: authorshipSchema });
const questions = z.array(questionSchema);
const templates = z.array(templateSchema).optional();

/** The unit in which a course is written, stored and downloaded. */
export const coursePartSchema = z.discriminatedUnion('kind', [
  partBase.extend({ kind: z.literal('lesson'), lesson: lessonSchema }),
  /** One concept's open questions. `questions` are for practice. One stored by 1.0.0 may be empty. */
  partBase.extend({
    kind: z.literal('bank'),
    questions,
    quiz: questions.optional(),
    mock: questions.optional(),
    templates,
    misconceptions: z.array(misconceptionSchema).optional(),
  }),
  /** One concept's questions for assigned quizzes. This part never leaves the server. */
  partBase.extend({ kind: z.literal('sealed'), questions, templates }),
  partBase.extend({ kind: z.literal('brief'), brief: briefSchema }),
  /** Questions from across the course, for the placement check. */
  partBase.extend({ kind: z.literal('placement'), questions }),
]);
export type CoursePart = z.infer<typeof coursePartSchema>;

const [lesson, bank, sealed, brief, placement] = coursePartSchema.options;
const known = { questions: knownItems(questionSchema) };

/** A part as the app reads it, without any question or lesson block that is newer than the app. */
export const readablePartSchema = z.discriminatedUnion('kind', [
  lesson.extend({ lesson: lessonSchema.extend({ blocks: knownItems(blockSchema) }) }),
  bank.extend({
    ...known,
    quiz: known.questions.optional(),
    mock: known.questions.optional(),
    templates: knownItems(templateSchema).optional(),
  }),
  sealed,
  brief,
  placement.extend(known),
]);

export type PartKind = CoursePart['kind'];
export type PartOf<Kind extends PartKind> = Extract<CoursePart, { kind: Kind }>;

/** `id` is the lesson's, the concept's, the assessment's or, for placement, the course's. */
export interface PartKey<Kind extends PartKind = PartKind> {
  kind: Kind;
  id: string;
}
