import { LESSON_MINUTES, lessonsIn, type CourseOutline, type ModuleOutline } from '../courses/outline';
import type { PathwayProgress } from '../progress/state';
import type { Pathway } from './pathway';

export interface MappedLesson {
  id: string;
  title: string;
  conceptId: string;
  /** `held` lessons teach a skill that the learner already has. */
  state: 'toLearn' | 'done' | 'held';
}

export interface MappedModule extends ModuleOutline {
  status: 'locked' | 'open' | 'done';
  lessons: MappedLesson[];
  /** The titles of the modules that keep this one locked. */
  waitsFor: string[];
}

/** A course as one learner meets it: in their order, with what they have done. */
export interface CourseMap {
  modules: MappedModule[];
  lessonsDone: number;
  lessonsLeft: number;
  minutesLeft: number;
  /** The share of this learner's lessons that are done, from 0 to 1. */
  share: number;
}

type MappedPathway = Pick<Pathway, 'moduleIds' | 'heldConceptIds'>;

/** Self-study has none. Having none left is then no sign of being finished. */
const hasLessons = (outline: CourseOutline) => lessonsIn(outline).length > 0;

export function courseMapOf(
  outline: CourseOutline,
  pathway: MappedPathway,
  progress: PathwayProgress,
  doneElsewhere?: ReadonlySet<string>,
): CourseMap {
  const held = new Set([...pathway.heldConceptIds, ...progress.testedOut]);
  const done = new Set(progress.lessonsDone);
  const place = (module: ModuleOutline) => pathway.moduleIds.indexOf(module.id);
  const ordered = [...outline.modules]
    .sort((a, b) => place(a) - place(b))
    .map((module) => ({ ...module, lessons: lessonsOf(module, done, held, doneElsewhere) }));

  const passedQuiz = (module: ModuleOutline) =>
    module.assessments.some(({ id, type }) => type === 'quiz' && progress.assessments[id]?.passedOn);
  const unfinished = ordered.filter((module) => countIn([module], 'toLearn') > 0);
  const blocking = unfinished.filter((module) => !passedQuiz(module));

  const modules = ordered.map((module): MappedModule => {
    if (!unfinished.includes(module)) return { ...module, status: 'done', waitsFor: [] };
    const waitsFor = blocking.filter(({ id }) => module.requires.includes(id)).map(({ title }) => title);
    return { ...module, status: waitsFor.length > 0 ? 'locked' : 'open', waitsFor };
  });

  // A pathway that began as a study guide keeps its count.
  const lessonsDone = hasLessons(outline) ? countIn(modules, 'done') : done.size;
  const lessonsLeft = countIn(modules, 'toLearn');
  const share = lessonsLeft === 0 ? Number(hasLessons(outline)) : lessonsDone / (lessonsDone + lessonsLeft);
  return { modules, lessonsDone, lessonsLeft, minutesLeft: lessonsLeft * LESSON_MINUTES, share };
}

export function countIn(modules: { lessons: MappedLesson[] }[], state: MappedLesson['state']): number {
  return modules.flatMap(({ lessons }) => lessons).filter((lesson) => lesson.state === state).length;
}

export function hasPassedRequired(pathway: Pathway, progress: PathwayProgress): boolean {
  return pathway.requiredAssessmentIds.every((id) => progress.assessments[id]?.passedOn);
}

export function isPathwayComplete(
  outline: CourseOutline,
  pathway: Pathway,
  progress: PathwayProgress,
  doneElsewhere?: ReadonlySet<string>,
): boolean {
  return (
    hasLessons(outline) &&
    hasPassedRequired(pathway, progress) &&
    courseMapOf(outline, pathway, progress, doneElsewhere).lessonsLeft === 0
  );
}

function lessonsOf(
  module: ModuleOutline,
  done: Set<string>,
  held: Set<string>,
  doneElsewhere?: ReadonlySet<string>,
): MappedLesson[] {
  return module.concepts.flatMap((concept) =>
    concept.lessons.map((lesson): MappedLesson => {
      const stateIfNeeded = doneElsewhere?.has(lesson.id) ? 'done' : 'toLearn';
      const stateIfNotDone = held.has(concept.id) ? 'held' : stateIfNeeded;
      return { ...lesson, conceptId: concept.id, state: done.has(lesson.id) ? 'done' : stateIfNotDone };
    }),
  );
}
