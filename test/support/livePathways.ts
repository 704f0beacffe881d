import { courseOutlineSchema } from '@stepwell/domain/courses/outline';
import { livePathwayOf } from '@stepwell/domain/pathways/livePathway';
import { newPathway } from '@stepwell/domain/pathways/newPathway';
import { sessionEventOf } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { NO_PROGRESS, progressOn } from '@stepwell/domain/progress/state';

/** Modules m0, m1… hold concepts m0c0, m0c1… with lessons m0c0l0, m0c0l1…. Each later module requires m0. */
export function anOutline({ modules = 3, concepts = 2, lessons = 2 } = {}) {
  const named = (count: number, prefix: string) =>
    Array.from({ length: count }, (_, index) => `${prefix}${index}`);
  return courseOutlineSchema.parse({
    v: 1,
    id: 'course',
    title: 'Baking',
    level: '2',
    builtIn: true,
    author: { id: 'built-in', notice: null },
    modules: named(modules, 'm').map((id) => ({
      id,
      title: `Module ${id}`,
      requires: id === 'm0' ? [] : ['m0'],
      concepts: named(concepts, `${id}c`).map((concept) => ({
        id: concept,
        label: concept,
        related: [],
        lessons: named(lessons, `${concept}l`).map((lesson) => ({ id: lesson, title: lesson })),
      })),
      assessments: [{ id: `${id}quiz`, type: 'quiz', title: 'Quiz', conceptIds: named(concepts, `${id}c`) }],
    })),
  });
}

export function aPathwayCourse(changes = {}, outline = anOutline()) {
  const goal = { goalType: 'job', goalRef: 'baker', title: 'Baker' } as const;
  const draft = newPathway({
    id: 'p',
    userId: 'sam',
    goal,
    outline,
    heldConceptIds: [],
    createdAt: 0,
    today: '2027-01-11',
  });
  return { outline, pathway: { ...draft, status: 'active' as const, ...changes } };
}

export function aLivePathway(
  today: string,
  pathwayCourse = aPathwayCourse(),
  progress = NO_PROGRESS,
  shortSessions = false,
) {
  return livePathwayOf({
    ...pathwayCourse,
    progress: progressOn(progress, pathwayCourse.pathway.id),
    today,
    shortSessions,
  });
}

export function aLog(id: string, localDate: string, lessonIds: string[], changes = {}) {
  const endedAt = Date.parse(`${localDate}T10:00:00Z`);
  return sessionLogSchema.parse({
    v: 1,
    id,
    userId: 'sam',
    kind: 'lesson',
    pathwayId: 'p',
    courseId: 'course',
    segmentId: lessonIds[0] ?? null,
    characterId: 'navigator',
    startedAt: endedAt - 600_000,
    endedAt,
    localDate,
    localHour: 10,
    minutes: 10,
    completed: true,
    lessonIds,
    revisitedConceptIds: [],
    answers: [],
    messages: [],
    pendingSync: true,
    ...changes,
  });
}

export const eventOf = (log, pathwayCourse = aPathwayCourse()) =>
  sessionEventOf(log, { ...pathwayCourse, questions: [] });
