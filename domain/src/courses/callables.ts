import { z } from 'zod';
import { goalKeySchema } from '../catalogue/goal';
import { defineCallable } from '../core/callable';
import { idSchema } from '../core/fields';
import { courseOutlineSchema } from './outline';
import { readablePartSchema } from './part';
import { writingProgressSchema } from './writing';

export const MAX_PARTS_PER_CALL = 24;
export const MAX_REPORT_NOTE_LENGTH = 1000;
export const MAX_QUOTE_LENGTH = 6000;

export const partKeySchema = z.strictObject({
  kind: z.enum(['lesson', 'bank', 'sealed', 'brief', 'placement']),
  id: idSchema,
});

/** A goal's course, or null when Stepwell cannot teach it. Only drafting skills uses the model. */
export const prepareCourse = defineCallable({
  name: 'prepareCourse',
  input: z.strictObject({ ...goalKeySchema.shape, draftSkills: z.boolean() }),
  output: z.object({
    outline: courseOutlineSchema.nullable(),
    /** This call gave the goal a new list of skills, so the goal needs reading again. */
    drafted: z.boolean(),
  }),
  timeoutSeconds: 120,
});

/** Parts in the order of `keys`. One that nobody has needed before is null until it is written, so ask again. */
export const getCourseParts = defineCallable({
  name: 'getCourseParts',
  input: z.strictObject({
    courseId: idSchema,
    keys: z.array(partKeySchema).max(MAX_PARTS_PER_CALL),
    /** They are for later, so the parts that learners are waiting for go first. */
    ahead: z.boolean().optional(),
  }),
  output: z.object({
    parts: z.array(readablePartSchema.nullable()),
    writing: writingProgressSchema.optional(),
    /** Unfinished sets, with the questions that have passed. */
    soFar: z.array(readablePartSchema).optional(),
  }),
});

export const mistakeReportSchema = z.strictObject({
  /** Made on the phone, so that a report sent twice is stored once. */
  id: idSchema,
  courseId: idSchema,
  part: partKeySchema,
  /** The question meant, when the part is a bank or the placement set. */
  questionId: idSchema.nullable(),
  note: z
    .string()
    .trim()
    .min(1, 'Tell us what is wrong.')
    .max(MAX_REPORT_NOTE_LENGTH, `Use ${MAX_REPORT_NOTE_LENGTH} characters or fewer.`),
});
export type MistakeReport = z.infer<typeof mistakeReportSchema>;

const noted = mistakeReportSchema.pick({ id: true, note: true });
export const guideReportSchema = noted.extend({ guideId: idSchema });
/** On the key points of a self-study topic. */
export const topicReportSchema = noted.extend({ topicId: idSchema });
/** On a tutor's reply or a mark. It holds just what the learner was shown, and points to none of their records. */
export const quoteReportSchema = noted.extend({
  about: z.enum(['reply', 'mark']),
  courseId: idSchema,
  /** The tutor, or the assessment or exam paper. */
  itemId: idSchema,
  quote: z.string().min(1).max(MAX_QUOTE_LENGTH),
  /** Their message or answer, if they chose to add it. */
  ownWords: z.string().max(MAX_QUOTE_LENGTH),
});
export type QuoteReport = z.infer<typeof quoteReportSchema>;

export const reportMistake = defineCallable({
  name: 'reportMistake',
  input: z.union([mistakeReportSchema, guideReportSchema, topicReportSchema, quoteReportSchema]),
  output: z.object({}),
});
