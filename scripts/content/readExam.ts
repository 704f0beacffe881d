import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  asksQuestions,
  examPartSchema,
  examSchema,
  examTopicSchema,
  type Exam,
} from '@stepwell/domain/exams/exam';
import { QUESTION_TYPES } from '@stepwell/domain/questions/kinds';
import { z } from 'zod';
import { cached, codeOf } from './cache';
import type { Library } from './library';
import { tryMocks } from './tryMocks';
import { conceptRef, type WrittenConcept } from './readConcept';

const names = z.array(z.string()).min(1);

const writtenExamSchema = examSchema.partial({ typical: true }).extend({
  parts: z
    .array(
      examPartSchema.omit({ topicIds: true, mockMarks: true }).extend({
        topics: names.optional(),
        types: z.array(z.enum(QUESTION_TYPES)).default([]),
        sets: z.array(names).default([]),
        tasks: z.array(names).max(4).default([]),
      }),
    )
    .min(1)
    .max(6),
  topics: z
    .array(examTopicSchema.omit({ conceptIds: true }).extend({ concepts: names }))
    .min(1)
    .max(20),
  /** Lets the course be published before it has the questions for three whole mocks. */
  shortOfQuestions: z.boolean().default(false),
});

export interface WrittenExam {
  file: string;
  exam: Exam;
  /** Slow, so it is left to the check wherever the file states the result. */
  drawMocks: () => ReturnType<typeof tryMocks>;
  shortOfQuestions: boolean;
}

/** Null if the course leads to no exam, or if its file cannot be read. */
export function readExam(library: Library, slug: string, concepts: WrittenConcept[]): WrittenExam | null {
  const file = library.open(`${slug}/exam.yaml`);
  const data = library.has(file.path) ? file.read() : null;
  const written = data && file.check(writtenExamSchema, data);
  if (!written) return null;

  const idOf = (name: string) => conceptRef(slug, name).replace(/[/.]/g, '-');
  const { shortOfQuestions, typical, ...rest } = written;
  const described = {
    ...rest,
    topics: rest.topics.map(({ concepts: own, ...topic }) => ({ ...topic, conceptIds: own.map(idOf) })),
    parts: rest.parts.map(({ topics, sets, tasks, ...part }) => ({
      ...part,
      topicIds: topics ?? rest.topics.map(({ id }) => id),
      sets: sets.map((set) => ({ questionIds: set.map(idOf) })),
      tasks: tasks.map((task) => ({ assessmentIds: task.map(idOf) })),
      mockMarks: 0,
    })),
  };
  function drawMocks() {
    const code = [codeOf('exams'), codeOf('templates'), readFileSync(join(__dirname, 'tryMocks.ts'), 'utf8')];
    return cached(file.path, [described, concepts, ...code], () => tryMocks(described, concepts));
  }
  const parts = described.parts.map((part) =>
    asksQuestions(part) ? { ...part, mockMarks: part.marks ?? 0 } : part,
  );
  const exam = typical && !shortOfQuestions ? { ...described, parts, typical } : drawMocks().exam;
  return { file: file.path, exam, drawMocks, shortOfQuestions };
}
