import { glossarySchema, lessonSchema, type Lesson } from '@stepwell/domain/courses/lesson';
import {
  misconceptionSchema,
  misconceptionsNamedBy,
  withRepairs,
} from '@stepwell/domain/questions/misconception';
import { questionSchema, type Question } from '@stepwell/domain/questions/question';
import {
  poolSchema,
  templateFrom,
  writtenTemplateSchema,
  type Askable,
  type Pool,
  type Template,
} from '@stepwell/domain/templates/template';
import { z } from 'zod';
import { nameSchema, type ContentFolder } from './contentFolder';

/** A concept as its own file has it. Any number of courses can list it. */
export interface WrittenConcept extends z.infer<typeof headSchema> {
  /** `course/name`. `related` and `requires` are in this form too. */
  ref: string;
  id: string;
  file: string;
  lessons: Lesson[];
  /** The fixed questions for practice. */
  questions: Question[];
  quiz: Question[];
  mock: Question[];
  sealedQuestions: Question[];
  /** Those of every pool. */
  templates: Template[];
  /** False when something in the file did not fit its schema, and so may be missing here. */
  isWhole: boolean;
}

export const fixedQuestionsOf = ({ questions, quiz, mock, sealedQuestions }: WrittenConcept) =>
  [questions, quiz, mock, sealedQuestions].flat();
export const askablesOf = (concept: WrittenConcept): Askable[] => [
  ...fixedQuestionsOf(concept),
  ...concept.templates,
];

/** Mock papers and assigned quizzes give no hints, so their writers need not. */
const PLAIN_HINTS = ['Reread it slowly.', 'Recall its lesson.', 'Give your best attempt.'];

const pooledSchema = z.preprocess(
  (item: { pool?: string }) => (item.pool === 'mock' ? { hints: PLAIN_HINTS, ...item } : item),
  questionSchema.and(z.object({ pool: poolSchema.exclude(['sealed']).default('practice') })),
);
const sealedSchema = z.preprocess((item: object) => ({ hints: PLAIN_HINTS, ...item }), questionSchema);
const names = z.array(z.string()).default([]);
const items = z.array(z.looseObject({ id: z.string() })).min(1);

const headSchema = z.object({
  label: z.string().min(1).max(80),
  summary: z.string().min(1).max(400),
  related: names,
  requires: names,
  /** The shared skills that it builds. */
  builds: names,
  glossary: glossarySchema.default([]),
  misconceptions: z.array(misconceptionSchema).max(20).default([]),
});

/** A concept of the course's own is named alone, and another course's as `course/name`. */
export const conceptRef = (slug: string, name: string) => (name.includes('/') ? name : `${slug}/${name}`);
export const conceptFile = (ref: string) => `${ref.replace('/', '/concepts/')}.yaml`;
export const ownerOf = (ref: string) => ref.slice(0, ref.indexOf('/'));

/** Ids are short in the file, and gain their course's and concept's names here. Null if there is no such file. */
export function readConcept(folder: ContentFolder, ref: string): WrittenConcept | null {
  const isRef = z.tuple([nameSchema, nameSchema]).safeParse(ref.split('/')).success;
  if (!isRef || !folder.has(conceptFile(ref))) return null;
  const faultsBefore = folder.faults.length;
  const file = folder.open(conceptFile(ref));
  const data = file.read();
  const { lessons, questions, sealedQuestions, templates, ...rest } = data ?? {};
  // A faulty head must not hide the faults below it.
  const head = (data && file.check(headSchema, rest)) ?? headSchema.parse({ label: '?', summary: '?' });
  const conceptId = ref.replace('/', '-');
  const within = (id: string) => `${conceptId}-${id}`;

  function readList<Schema extends z.ZodType>(field: string, list: unknown, schema: Schema) {
    if (list === undefined && field !== 'lessons') return [];
    return ((data && file.check(items, list, field)) ?? []).flatMap((item) => {
      const at = `${field}[${item.id}]`;
      const written = withRepairs({ ...item, id: within(item.id), conceptId }, head.misconceptions);
      const checked = file.check(schema, written, at);
      for (const named of misconceptionsNamedBy(checked)) {
        if (!head.misconceptions.some(({ id }) => id === named))
          file.fault(at, `${named} is not listed in misconceptions.`);
      }
      return checked === null ? [] : [checked];
    });
  }

  const finished = (lesson: Lesson): Lesson => ({
    ...lesson,
    blocks: lesson.blocks.map((block) =>
      block.type === 'question' ? { ...block, questionIds: block.questionIds.map(within) } : block,
    ),
    ...(head.glossary.length > 0 && { glossary: head.glossary }),
  });

  const pooled = readList('questions', questions, pooledSchema);
  const inPool = (wanted: Pool) =>
    pooled.flatMap(({ pool, ...question }) => (pool === wanted ? question : []));

  return {
    ...head,
    ref,
    id: conceptId,
    file: file.path,
    related: head.related.map((name) => conceptRef(ownerOf(ref), name)),
    requires: head.requires.map((name) => conceptRef(ownerOf(ref), name)),
    lessons: readList('lessons', lessons, lessonSchema).map(finished),
    questions: inPool('practice'),
    quiz: inPool('quiz'),
    mock: inPool('mock'),
    templates: readList('templates', templates, writtenTemplateSchema).map(templateFrom),
    sealedQuestions: readList('sealedQuestions', sealedQuestions, sealedSchema),
    isWhole: folder.faults.length === faultsBefore,
  };
}
