import { conceptsToRevise } from '../adaptation/revision';
import type { TeachingPlan } from '../adaptation/teachingPlan';
import { conceptsOf, hasPlacement, type CourseOutline } from '../courses/outline';
import type { LivePathway } from '../pathways/livePathway';
import type { MappedLesson } from '../pathways/courseMap';
import type { Concept } from '../progress/state';
import { conceptIn, type Course } from './context';
import type { LessonStage, Session, Stage } from './state';

const MOST_REVISED_CONCEPTS = 3;

/** A module that is locked now is included if the next session will reach it. */
export function courseOf({
  outline,
  courseMap,
  progress,
  segments = [],
  pathway,
}: Pick<LivePathway, 'outline' | 'courseMap' | 'progress'> &
  Partial<Pick<LivePathway, 'segments' | 'pathway'>>): Course {
  const isReached = (lesson: MappedLesson) => segments[0]?.lessons.includes(lesson);
  const lessons = courseMap.modules
    .filter((module) => module.status !== 'locked' || module.lessons.some(isReached))
    .flatMap((module) => module.lessons);
  return { outline, lessons, lastLessonId: progress.lessonsDone.at(-1) ?? null, sector: pathway?.sector };
}

/** Revision needs no pathway. A concept that was met without its lessons, as in a check, is revised as a whole. */
export function courseForRevision(outline: CourseOutline, lessonsDone: readonly string[]): Course {
  const lessons = conceptsOf(outline).flatMap((concept) => {
    const rest = concept.lessons.some(({ id }) => lessonsDone.includes(id)) ? 'toLearn' : 'held';
    return concept.lessons.map((lesson): MappedLesson => ({
      ...lesson,
      conceptId: concept.id,
      state: lessonsDone.includes(lesson.id) ? 'done' : rest,
    }));
  });
  return { outline, lessons, lastLessonId: null };
}

export function lessonStage({ id, conceptId, title }: MappedLesson): LessonStage {
  return { kind: 'lesson', id, conceptId, title, questionsFirst: false };
}

function withAgenda(stages: Stage[], plan: TeachingPlan): Stage[] {
  const opens = stages.length > 0 && (plan.fixedStructure || plan.visualPathway);
  return opens ? [{ kind: 'agenda' }, ...stages] : stages;
}

export function lessonStages(
  lessons: MappedLesson[],
  {
    course,
    plan,
    concepts,
    now,
  }: { course: Course; plan: TeachingPlan; concepts: Record<string, Concept>; now: number },
): Stage[] {
  if (lessons.length === 0) return [];
  const earlier = Object.values(concepts).filter(
    ({ id }) =>
      course.lessons.some(({ conceptId, state }) => conceptId === id && state !== 'toLearn') &&
      lessons.every(({ conceptId }) => conceptId !== id),
  );
  const conceptIds = conceptsToRevise(earlier, now).map(({ id }) => id);
  const warmUp: Stage[] = conceptIds.length > 0 ? [{ kind: 'warmUp', conceptIds }] : [];
  const hasQuestions = hasPlacement(course.outline);
  const check: Stage[] = hasQuestions ? [{ kind: 'check' }] : [];
  return withAgenda([...warmUp, ...lessons.map(lessonStage), ...check], plan);
}

/** A short session on the first few of these concepts that the course has. */
export function revisionStages(conceptIds: string[], course: Course, plan: TeachingPlan): Stage[] {
  const stages = [...new Set(conceptIds)]
    .flatMap((id) => conceptIn(course, id) ?? [])
    .slice(0, MOST_REVISED_CONCEPTS)
    .map(({ id, label }): Stage => ({ kind: 'revise', id, title: label }));
  return withAgenda(stages, plan);
}

export type SessionPlan = Pick<Session, 'kind' | 'pathwayId' | 'courseId' | 'characterId' | 'stages'>;

export function newSession(plan: SessionPlan, id: string, now: number): Session {
  return {
    ...plan,
    id,
    startedAt: now,
    lastActiveAt: now,
    activeSeconds: 0,
    isCarriedOver: false,
    place: 0,
    past: [],
    step: { kind: 'waiting' },
    stepStartedAt: now,
    queue: [],
    asked: [],
    questionRun: 0,
    unmarkedRun: 0,
    finishedLessonIds: [],
    revisitedIds: [],
    checkpoints: [],
    counted: null,
    messages: [],
  };
}
