import { fingerprint } from '@stepwell/backend/core/fingerprint';
import type { WholeCourse } from '@stepwell/backend/courses/store';
import { traitsOf } from '@stepwell/domain/adaptation/answerTraits';
import { assessmentKindOf } from '@stepwell/domain/assessments/brief';
import { VERSION_LENGTH } from '@stepwell/domain/courses/identity';
import type { CourseAbout, CourseListing } from '@stepwell/domain/courses/listing';
import { DEFAULT_PASS_MARK, type ConceptOutline, type ModuleOutline } from '@stepwell/domain/courses/outline';
import { templatesIn } from '@stepwell/domain/courses/pools';
import { hasParts } from '@stepwell/domain/questions/kinds';
import type { Question } from '@stepwell/domain/questions/question';
import { drawQuestions } from '@stepwell/domain/templates/draw';
import type { Askable } from '@stepwell/domain/templates/template';
import { memoized } from '../catalogue/collections';
import type { Library } from './library';
import { ownerOf, type WrittenConcept } from './readConcept';
import {
  writtenAssessments,
  writtenConcepts,
  type WrittenCourse,
  type WrittenModule,
  type WrittenTeaching,
} from './readCourse';

const SIGNED = { v: 1, author: { id: 'built-in', notice: null } } as const;
const PLACEMENT_QUESTIONS_PER_CONCEPT = 6;

/** What the catalogue says of a course. */
export interface ListedCourse {
  /** The folder's name, which is the course's identity in every version. */
  slug: string;
  listing: CourseListing;
  about: CourseAbout;
}

export interface BuiltInCourse extends ListedCourse, WholeCourse {
  /** The shared skills that each concept builds, by concept id. */
  builds: Record<string, string[]>;
}

/** What is still needed of a course once its lessons and questions are in the database. */
export type StoredCourse = Omit<BuiltInCourse, 'parts'>;

export const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

/** The practice questions that go beyond recall and are hardest to guess. Courses that share a concept draw them once. */
const placementQuestions = memoized((concept: WrittenConcept) => {
  const beyondRecall = ({ difficulty }: Askable) => difficulty > 1;
  const templates = templatesIn(concept, 'practice').filter(beyondRecall);
  const each = Math.ceil(PLACEMENT_QUESTIONS_PER_CONCEPT / templates.length);
  const occasion = { pool: 'practice', key: 'placement', sector: null } as const;
  return [
    ...templates.flatMap((template) => drawQuestions(template, occasion, each)),
    ...concept.questions.filter(beyondRecall),
  ]
    .sort((a, b) => traitsOf(a).luck - traitsOf(b).luck || Number(hasParts(a)) - Number(hasParts(b)))
    .slice(0, PLACEMENT_QUESTIONS_PER_CONCEPT);
}, new WeakMap<WrittenConcept, Question[]>());

/** Without the lists that are empty. */
const filledOnly = <Lists extends Record<string, unknown[]>>(lists: Lists) =>
  Object.fromEntries(Object.entries(lists).filter(([, list]) => list.length > 0)) as Partial<Lists>;

function conceptParts(concept: WrittenConcept): WholeCourse['parts'] {
  const { id, lessons, questions, quiz, mock, sealedQuestions, misconceptions } = concept;
  const sealed = templatesIn(concept, 'sealed');
  const templates = concept.templates.filter((template) => !sealed.includes(template));
  return [
    ...lessons.map((lesson) => ({ id: lesson.id, part: { ...SIGNED, kind: 'lesson' as const, lesson } })),
    {
      id,
      part: { ...SIGNED, kind: 'bank', questions, ...filledOnly({ quiz, mock, templates, misconceptions }) },
    },
    {
      id,
      part: { ...SIGNED, kind: 'sealed', questions: sealedQuestions, ...filledOnly({ templates: sealed }) },
    },
  ];
}

function conceptOutline(library: Library, course: WrittenCourse, concept: WrittenConcept): ConceptOutline {
  const inCourse = (wanted: string) => writtenConcepts(course).find(({ ref }) => ref === wanted);
  return {
    id: concept.id,
    label: concept.label,
    related: concept.related.flatMap((ref) => inCourse(ref)?.id ?? []),
    requires: concept.requires
      .flatMap((ref) => library.concept(ref) ?? [])
      .map(({ id, label, ref }) => ({ id, label, course: inCourse(ref) ? course.slug : ownerOf(ref) })),
    lessons: concept.lessons.map(({ id, title }) => ({ id, title })),
  };
}

function moduleOutline(library: Library, course: WrittenCourse, module: WrittenModule): ModuleOutline {
  const { id, title, requires, concepts } = module;
  const quiz = { id: module.assessmentIds[0], type: 'quiz' as const };
  const assessments = [{ brief: quiz, title: `${title} quiz`, concepts }, ...module.assessments];
  return {
    id,
    title,
    requires,
    concepts: concepts.map((concept) => conceptOutline(library, course, concept)),
    assessments: assessments.map((assessment) => ({
      id: assessment.brief.id,
      ...assessmentKindOf(assessment.brief.type),
      title: assessment.title,
      conceptIds: idsOf(assessment.concepts),
      passMark: DEFAULT_PASS_MARK,
    })),
  };
}

/** A version follows from what must be done and in what order, and from no wording. */
function versionOf(modules: ModuleOutline[]): string {
  const layout = modules.map(({ id, requires, concepts, assessments }) => [
    id,
    requires,
    concepts.map((concept) => [concept.id, idsOf(concept.lessons)]),
    assessments.map(({ title: _title, ...assessment }) => assessment),
  ]);
  return fingerprint(layout, VERSION_LENGTH);
}

function contentsOf({ modules, syllabus }: WrittenTeaching): Pick<CourseAbout, 'skills' | 'syllabus'> {
  return {
    skills: modules.flatMap(({ title, concepts }) =>
      concepts.map(({ id, label, summary, lessons }) => ({
        id,
        name: label,
        summary,
        group: title,
        essential: true,
        lessonCount: lessons.length,
      })),
    ),
    syllabus: syllabus && {
      title: syllabus.title,
      statements: syllabus.statements.map(({ number, says, taughtIn }) => ({
        number,
        says,
        conceptIds: idsOf(taughtIn),
      })),
    },
  };
}

/** Null if its own file could not be read. */
export function listCourse(course: WrittenTeaching): ListedCourse | null {
  const { slug, head } = course;
  if (!head || course.modules.length === 0) return null;
  const { sources, checkedOn, serves, ...listed } = head;
  return {
    slug,
    listing: {
      ...listed,
      slug,
      serves: serves.map((rule) => ({ ...rule, level: rule.level ?? head.level })),
    },
    about: { ...contentsOf(course), sources, checkedOn },
  };
}

/** A course as it is published. */
export function buildCourse(library: Library, course: WrittenCourse): BuiltInCourse | null {
  const listed = listCourse(course);
  if (!listed) return null;
  const { slug, title, level } = listed.listing;
  const concepts = writtenConcepts(course);
  const modules = course.modules.map((module) => moduleOutline(library, course, module));
  const id = `${slug}-${versionOf(modules)}`;
  return {
    ...listed,
    builds: Object.fromEntries(concepts.map((concept) => [concept.id, concept.builds])),
    outline: {
      ...SIGNED,
      id,
      title,
      level,
      builtIn: true,
      modules,
      ...(course.exam && { exam: course.exam.exam }),
    },
    parts: [
      ...concepts.flatMap(conceptParts),
      ...writtenAssessments(course).map(({ brief }) => ({
        id: brief.id,
        part: { ...SIGNED, kind: 'brief' as const, brief },
      })),
      { id, part: { ...SIGNED, kind: 'placement', questions: concepts.flatMap(placementQuestions) } },
    ],
  };
}
