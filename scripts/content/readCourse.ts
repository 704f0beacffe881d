import { briefSchema, type Brief } from '@stepwell/domain/assessments/brief';
import { statementSchema } from '@stepwell/domain/courses/listing';
import { z } from 'zod';
import type { ContentFile } from './contentFolder';
import { courseHeadSchema, modulesSchema } from './courseFile';
import type { Library } from './library';
import { conceptFile, conceptRef, ownerOf, type WrittenConcept } from './readConcept';
import { readExam, type WrittenExam } from './readExam';

interface WrittenAssessment {
  name: string;
  file: string;
  title: string;
  concepts: WrittenConcept[];
  brief: Brief;
}

export interface WrittenModule {
  id: string;
  title: string;
  requires: string[];
  concepts: WrittenConcept[];
  /** Its quiz's, then the others', including any that could not be read. */
  assessmentIds: [string, ...string[]];
  assessments: WrittenAssessment[];
}

/** As much of a course as could be read. The library holds the faults. */
export interface WrittenCourse {
  slug: string;
  file: string;
  head: z.infer<typeof courseHeadSchema> | null;
  modules: WrittenModule[];
  syllabus: ReturnType<typeof readSyllabus>;
  exam: WrittenExam | null;
}

export type WrittenTeaching = Omit<WrittenCourse, 'exam'>;

export const writtenConcepts = ({ modules }: Pick<WrittenCourse, 'modules'>) =>
  modules.flatMap(({ concepts }) => concepts);
export const writtenAssessments = ({ modules }: WrittenCourse) =>
  modules.flatMap(({ assessments }) => assessments);

const names = z.array(z.string()).default([]);
const assessmentHeadSchema = z.object({ title: z.string().min(1), concepts: z.array(z.string()).min(1) });

const syllabusSchema = z.object({
  title: z.string().min(1).max(200),
  statements: z
    .array(
      z.object({
        number: z
          .union([statementSchema.shape.number, z.int()], 'Put it in quotes, or 1.10 is read as 1.1.')
          .transform(String),
        says: statementSchema.shape.says,
        taughtIn: names,
        assessedBy: names,
      }),
    )
    .min(1),
  /** Concepts that teach no statement, such as a bridge from the level below. */
  beyond: names,
});

function conceptsNamed(library: Library, file: ContentFile, field: string, listed: string[]) {
  return listed.flatMap((name) => {
    const ref = conceptRef(ownerOf(file.path), name);
    const concept = library.concept(ref);
    if (!concept) file.fault(field, `There is no concept at content/${conceptFile(ref)}.`);
    return concept ?? [];
  });
}

function readAssessment(library: Library, slug: string, name: string): WrittenAssessment | [] {
  const file = library.open(`${slug}/assessments/${name}.yaml`);
  const data = file.read();
  if (!data) return [];
  const { title, concepts: listed, ...rest } = data;
  const head = file.check(assessmentHeadSchema, { title, concepts: listed });
  const concepts = conceptsNamed(library, file, 'concepts', head?.concepts ?? []);
  const brief = file.check(briefSchema, { ...rest, id: `${slug}-${name}` });
  return head && brief ? { name, file: file.path, title: head.title, concepts, brief } : [];
}

function readSyllabus(library: Library, slug: string) {
  const file = library.open(`${slug}/syllabus.yaml`);
  const data = library.has(file.path) ? file.read() : null;
  const syllabus = data && file.check(syllabusSchema, data);
  return (
    syllabus && {
      file: file.path,
      title: syllabus.title,
      beyond: conceptsNamed(library, file, 'beyond', syllabus.beyond),
      statements: syllabus.statements.map(({ taughtIn, ...statement }) => ({
        ...statement,
        taughtIn: conceptsNamed(library, file, `statements[${statement.number}].taughtIn`, taughtIn),
      })),
    }
  );
}

export function readTeaching(library: Library, slug: string): WrittenTeaching {
  const file = library.open(`${slug}/course.yaml`);
  const data = file.read();
  const { modules, ...head } = data ?? {};
  return {
    slug,
    file: file.path,
    head: data && file.check(courseHeadSchema, head),
    modules: ((data && file.check(modulesSchema, modules, 'modules')) ?? []).map((module) => ({
      ...module,
      concepts: conceptsNamed(library, file, `modules[${module.id}].concepts`, module.concepts),
      assessmentIds: [`${slug}-${module.id}-quiz`, ...module.assessments.map((name) => `${slug}-${name}`)],
      assessments: module.assessments.flatMap((name) => readAssessment(library, slug, name)),
    })),
    syllabus: readSyllabus(library, slug),
  };
}

export function readCourse(library: Library, slug: string): WrittenCourse {
  const course = readTeaching(library, slug);
  return { ...course, exam: readExam(library, slug, writtenConcepts(course)) };
}
