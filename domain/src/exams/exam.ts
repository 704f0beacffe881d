import { z } from 'zod';
import { localDateSchema } from '../core/dates';
import { countSchema, fractionSchema, idSchema } from '../core/fields';
import { sumBy } from '../core/numbers';

const title = z.string().min(1).max(80);
const words = z.string().min(1).max(400);
const advice = z.array(words).min(2).max(8);
const percentage = z.number().int().min(1).max(100);

export const examPartSchema = z.object({
  id: idSchema,
  title,
  minutes: z.number().int().min(5).max(180),
  /** Left out where an assessor only watches. */
  marks: z.number().int().min(1).max(100).optional(),
  /** Left out where there are no sums. */
  calculator: z.boolean().optional(),
  /** False where reading is the skill, so no person may read it out. */
  readAloud: z.boolean().default(true),
  note: words.optional(),
  topicIds: z.array(idSchema),
  /** The question types that it asks. With none, any. */
  types: z.array(z.string()).default([]),
  /** Questions that share their texts, and so are asked together and in order. */
  sets: z.array(z.object({ questionIds: z.array(idSchema) })),
  /** For each writing or speaking task, the assessments that can stand for it. */
  tasks: z.array(z.object({ assessmentIds: z.array(idSchema) })),
  /** The marks in a mock of it. Fewer than `marks`, or none, while the course is short of questions. */
  mockMarks: countSchema,
});
export type ExamPart = z.infer<typeof examPartSchema>;

export const examTopicSchema = z.object({
  id: idSchema,
  title,
  /** Its percentage of the marks that come from questions. */
  weight: percentage,
  conceptIds: z.array(idSchema).min(1),
});
export type ExamTopic = z.infer<typeof examTopicSchema>;

/** The real exam that a course leads to. */
export const examSchema = z.object({
  title,
  /** How it differs between awarding bodies, and which figures are our own estimates. */
  varies: words,
  parts: z.array(examPartSchema).min(1).max(6),
  topics: z.array(examTopicSchema).min(1).max(20),
  /** The percentage of marks for problems. */
  problemSolving: percentage.optional(),
  /** The usual one, as a percentage. */
  passMark: percentage,
  passEachPart: z.boolean().default(false),
  grades: z.array(z.object({ grade: z.coerce.string().max(20), from: percentage })).default([]),
  booking: advice,
  onTheDay: advice,
  access: advice,
  sources: z.array(z.object({ title: words, publisher: words })).min(1),
  checkedOn: localDateSchema,
  /** Its mock questions, averaged over their marks. */
  typical: z.object({ marks: z.number().positive(), luck: fractionSchema, difficulty: z.number() }),
});
export type Exam = z.infer<typeof examSchema>;

/** A part that is made of questions, which code can mark. */
export const asksQuestions = ({ marks, tasks }: ExamPart) => marks !== undefined && tasks.length === 0;

export const questionMarksOf = ({ parts }: Pick<Exam, 'parts'>) =>
  sumBy(parts.filter(asksQuestions), ({ marks = 0 }) => marks);

export const mockPartsOf = ({ parts }: Pick<Exam, 'parts'>) => parts.filter(({ mockMarks }) => mockMarks > 0);

/** The real paper's time for each mark, over these marks. */
export const mockMinutesOf = (part: ExamPart, marks = part.mockMarks) =>
  Math.max(1, Math.round((part.minutes * marks) / (part.marks ?? marks)));

/** The banks from which its mocks are drawn. */
export const mockBanksOf = (exam: Exam | undefined) =>
  (exam && mockPartsOf(exam).length > 0 ? exam.topics : []).flatMap(({ conceptIds }) =>
    conceptIds.map((id) => ({ kind: 'bank' as const, id })),
  );

/** The tasks from which its writing papers are drawn. */
export const mockBriefsOf = (exam: Exam | undefined) =>
  (exam?.parts ?? [])
    .flatMap(({ tasks }) => tasks)
    .flatMap(({ assessmentIds }) => assessmentIds.map((id) => ({ kind: 'brief' as const, id })));
