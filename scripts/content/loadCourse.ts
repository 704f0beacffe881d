import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from '@stepwell/backend/core/fingerprint';
import type { WholeCourse } from '@stepwell/backend/courses/store';
import { traitsOf } from '@stepwell/domain/adaptation/answerTraits';
import { levelSchema } from '@stepwell/domain/catalogue/levels';
import { sectorSchema, type Sector } from '@stepwell/domain/catalogue/sectors';
import { assessmentTypeSchema, courseOutlineSchema } from '@stepwell/domain/courses/outline';
import { coursePartSchema, type CoursePart } from '@stepwell/domain/courses/part';
import { parse } from 'yaml';
import { z } from 'zod';

const CONTENT_FOLDER = join(__dirname, '../../content');
const AUTHOR = { id: 'built-in', notice: null };
const PLACEMENT_QUESTIONS_PER_CONCEPT = 4;

export interface BuiltInCourse extends WholeCourse {
  /** The folder's name, which stays the same from one version to the next. */
  slug: string;
  description: string;
  sector: Sector;
  /** Each concept's one-sentence description, by concept id. */
  summaries: Record<string, string>;
}

const names = z.array(z.string());
const draftQuestions = z.array(z.looseObject({ id: z.string() }));

const courseFile = z.object({
  title: z.string(),
  description: z.string(),
  level: z.coerce.string().pipe(levelSchema),
  sector: sectorSchema,
  modules: z.array(
    z.object({ id: z.string(), title: z.string(), requires: names, concepts: names, assessments: names }),
  ),
});

const conceptFile = z.object({
  label: z.string(),
  summary: z.string(),
  related: names,
  lessons: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      blocks: z.array(z.looseObject({ questionIds: names.optional() })),
    }),
  ),
  questions: draftQuestions,
  sealedQuestions: draftQuestions,
});

const assessmentFile = z.looseObject({ type: assessmentTypeSchema, title: z.string(), concepts: names });

function check<S extends z.ZodType>(schema: S, data: unknown, file: string): z.output<S> {
  const result = schema.safeParse(data);
  if (!result.success) throw new Error(`content/${file} is not valid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function read<S extends z.ZodType>(schema: S, file: string): z.output<S> {
  return check(schema, parse(readFileSync(join(CONTENT_FOLDER, file), 'utf8')), file);
}

/** Ids are short in the files, and gain their course's and concept's names here. */
function loadConcept(slug: string, name: string) {
  const file = `${slug}/concepts/${name}.yaml`;
  const { label, summary, related, ...written } = read(conceptFile, file);
  const conceptId = `${slug}-${name}`;
  const within = (id: string) => `${conceptId}-${id}`;
  const part = (id: string, body: object) => ({
    id,
    part: check(coursePartSchema, { v: 1, author: AUTHOR, ...body }, file),
  });
  const bank = (kind: string, questions: { id: string }[]) =>
    part(conceptId, {
      kind,
      questions: questions.map((question) => ({ ...question, id: within(question.id), conceptId })),
    });
  const lessons = written.lessons.map(({ id, title, blocks }) => ({
    id: within(id),
    conceptId,
    title,
    blocks: blocks.map((block) =>
      block.questionIds ? { ...block, questionIds: block.questionIds.map(within) } : block,
    ),
  }));
  return {
    outline: { id: conceptId, label, related: related.map((other) => `${slug}-${other}`), lessons },
    summary,
    parts: [
      ...lessons.map((lesson) => part(lesson.id, { kind: 'lesson', lesson })),
      bank('bank', written.questions),
      bank('sealed', written.sealedQuestions),
    ],
  };
}

function loadAssessment(slug: string, name: string) {
  const file = `${slug}/assessments/${name}.yaml`;
  const { title, concepts, ...brief } = read(assessmentFile, file);
  const id = `${slug}-${name}`;
  return {
    outline: { id, type: brief.type, title, conceptIds: concepts.map((concept) => `${slug}-${concept}`) },
    parts: [
      {
        id,
        part: check(coursePartSchema, { v: 1, author: AUTHOR, kind: 'brief', brief: { ...brief, id } }, file),
      },
    ],
  };
}

function loadModule(slug: string, module: z.infer<typeof courseFile>['modules'][number]) {
  const concepts = module.concepts.map((name) => loadConcept(slug, name));
  const assessments = module.assessments.map((name) => loadAssessment(slug, name));
  const quiz = {
    id: `${slug}-${module.id}-quiz`,
    type: 'quiz',
    title: `${module.title} quiz`,
    conceptIds: concepts.map(({ outline }) => outline.id),
  };
  return {
    outline: {
      ...module,
      concepts: concepts.map(({ outline }) => outline),
      assessments: [quiz, ...assessments.map(({ outline }) => outline)],
    },
    summaries: concepts.map(({ outline, summary }) => [outline.id, summary] as const),
    parts: [...concepts, ...assessments].flatMap(({ parts }) => parts),
  };
}

/** From each open bank, the questions that go beyond recall and are hardest to guess. */
function placementFrom(parts: CoursePart[]): CoursePart {
  const questions = parts
    .filter((part) => part.kind === 'bank')
    .flatMap((bank) =>
      bank.questions
        .filter(({ difficulty }) => difficulty > 1)
        .sort((a, b) => traitsOf(a).luck - traitsOf(b).luck)
        .slice(0, PLACEMENT_QUESTIONS_PER_CONCEPT),
    );
  return { v: 1, author: AUTHOR, kind: 'placement', questions };
}

export function loadCourse(slug: string): BuiltInCourse {
  const file = `${slug}/course.yaml`;
  const { title, description, level, sector, ...course } = read(courseFile, file);
  const modules = course.modules.map((module) => loadModule(slug, module));
  const outline = check(
    courseOutlineSchema,
    {
      v: 1,
      id: slug,
      title,
      level,
      builtIn: true,
      author: AUTHOR,
      modules: modules.map((module) => module.outline),
    },
    file,
  );
  // The version follows the outline alone, so a corrected lesson also reaches learners who have begun.
  const id = `${slug}-${fingerprint(outline, 10)}`;
  const parts = modules.flatMap((module) => module.parts);
  return {
    slug,
    description,
    sector,
    outline: { ...outline, id },
    summaries: Object.fromEntries(modules.flatMap((module) => module.summaries)),
    parts: [...parts, { id, part: placementFrom(parts.map(({ part }) => part)) }],
  };
}

export function loadBuiltInCourses(): BuiltInCourse[] {
  return readdirSync(CONTENT_FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((file) => /^[^/\\]+[/\\]course\.yaml$/.test(file))
    .sort()
    .map((file) => loadCourse(file.slice(0, -'/course.yaml'.length)));
}
