import { EMPTY_LEARNER_MODEL } from '@stepwell/domain/adaptation/learnerModel';
import { STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import { DAY_ONE_WEIGHTS } from '@stepwell/domain/adaptation/predictor';
import { localDateOf } from '@stepwell/domain/core/dates';
import { examReadinessOf } from '@stepwell/domain/exams/readiness';
import { livePathwayOf } from '@stepwell/domain/pathways/livePathway';
import { newPathway } from '@stepwell/domain/pathways/newPathway';
import type { MappedLesson } from '@stepwell/domain/pathways/courseMap';
import { NO_PROGRESS, progressOn } from '@stepwell/domain/progress/state';
import { whenReady } from '@stepwell/domain/session/advance';
import type { SessionContext } from '@stepwell/domain/session/context';
import { courseForRevision, lessonStage, newSession } from '@stepwell/domain/session/start';
import { notesOnParts } from '@stepwell/domain/tutors/notes/takeNotes';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import type { BuiltInCourse } from '../../content/loadCourse';

/** A new learner on a built-in course, with what their phone would hold. */
export function sceneOn(
  { outline, parts: stored }: Pick<BuiltInCourse, 'outline' | 'parts'>,
  now = Date.now(),
) {
  const today = localDateOf(new Date(now));
  const parts = stored.flatMap(({ part }) => (part.kind === 'sealed' ? [] : part));
  const goal = { goalType: 'qualification', goalRef: outline.id, title: outline.title } as const;
  const pathway = newPathway({
    id: 'pathway',
    userId: 'learner',
    goal,
    outline,
    heldConceptIds: [],
    createdAt: now,
    today,
  });
  const livePathway = livePathwayOf({
    pathway,
    outline,
    progress: progressOn(NO_PROGRESS, pathway.id),
    today,
    shortSessions: false,
  });
  const { lessons } = courseForRevision(outline, []);
  const held = {
    notes: notesOnParts(parts),
    livePathway,
    readiness: outline.exam && examReadinessOf(outline.exam, livePathway, now),
  };

  /** The lesson's first step, with every lesson before it done. */
  function open(lesson: MappedLesson, characterId: TutorId) {
    const done = lessons.slice(0, lessons.indexOf(lesson)).map(({ id }) => id);
    const context: SessionContext = {
      ...courseForRevision(outline, done),
      lastLessonId: done.at(-1) ?? null,
      plan: STANDARD_PLAN,
      learner: EMPTY_LEARNER_MODEL,
      weights: DAY_ONE_WEIGHTS,
      concepts: {},
      parts,
      awaitsRevision: false,
    };
    const plan = {
      kind: 'lesson' as const,
      pathwayId: pathway.id,
      courseId: outline.id,
      characterId,
      stages: [lessonStage(lesson)],
    };
    return { session: whenReady(newSession(plan, 'session', now), context), context };
  }

  /** `name` is a concept's or a lesson's id, or the end of one, such as its file's name. With none, the first lesson. */
  function lessonNamed(name = ''): MappedLesson {
    const isNamed = (id: string) =>
      !name || id === name || new RegExp(`[-_]${name.replace(/\W/g, '.')}$`).test(id);
    const lesson =
      lessons.find(({ conceptId }) => isNamed(conceptId)) ?? lessons.find(({ id }) => isNamed(id));
    const concepts = [...new Set(lessons.map(({ conceptId }) => conceptId))];
    if (!lesson)
      throw new Error(`${outline.title} has no "${name}". Its concepts are ${concepts.join(', ')}.`);
    return lesson;
  }
  return { lessons, held, open, lessonNamed, today };
}
export type Scene = ReturnType<typeof sceneOn>;
