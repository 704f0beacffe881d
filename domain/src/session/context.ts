import type { Checks } from '../adaptation/checkRecord';
import type { PracticeContext } from '../adaptation/practice';
import type { Sector } from '../catalogue/sectors';
import { blocksOf, testsLesson, type Lesson } from '../courses/lesson';
import { conceptsOf, type CourseOutline } from '../courses/outline';
import type { CoursePart } from '../courses/part';
import { practiceIn } from '../courses/pools';
import type { MappedLesson } from '../pathways/courseMap';
import { markAnswer } from '../progress/sessionEvent';
import type { Progress } from '../progress/state';
import type { Question } from '../questions/question';
import type { Occasion } from '../templates/draw';
import { sourceIdOf } from '../templates/drawnId';
import type { Askable } from '../templates/template';
import { stageOf, type Session, type Stage } from './state';

const MOST_KEY_POINTS = 8;

/** The course, and how far through it the learner is. */
export interface Course {
  outline: CourseOutline;
  /** The lessons that are not locked, in the learner's order. */
  lessons: MappedLesson[];
  lastLessonId: string | null;
  /** The learner's line of work, in which templates set their questions. */
  sector?: Sector;
}

/** Everything outside a session that decides what comes next in it. */
export interface SessionContext extends Course, Pick<PracticeContext, 'plan' | 'learner' | 'weights'> {
  concepts: Progress['concepts'];
  /** The lessons and banks that have arrived so far. */
  parts: CoursePart[];
  /** Lessons from other courses, on what a troublesome concept builds on. */
  groundwork?: Lesson[];
  checks?: Checks;
  /** The parts for going over earlier concepts are worth waiting for. */
  awaitsRevision: boolean;
  /** The concepts whose banks are still on their way. Their lessons open first. */
  banksToCome?: string[];
}

/** Every tap reads the whole session's answers, and an answer never changes, so each is marked once. */
const marks = new WeakMap<Session['asked'][number], ReturnType<typeof markAnswer>>();

export function markedAnswersOf({ asked }: Session) {
  return asked.map((entry) => {
    const marked = marks.get(entry) ?? markAnswer(entry.answer, entry.question);
    marks.set(entry, marked);
    return marked;
  });
}

export function practiceContextOf(
  session: Session,
  { plan, learner, concepts, weights }: SessionContext,
): PracticeContext {
  const counted = session.checkpoints[(session.counted?.logs ?? 0) - 1]?.answers;
  return {
    plan,
    learner,
    concepts,
    weights,
    answers: markedAnswersOf(session),
    counted,
    now: session.lastActiveAt,
  };
}

export function conceptIn({ outline }: Pick<Course, 'outline'>, conceptId: string) {
  return conceptsOf(outline).find(({ id }) => id === conceptId);
}

export function lessonIn({ parts }: SessionContext, lessonId: string | null): Lesson | undefined {
  return parts
    .flatMap((part) => (part.kind === 'lesson' ? part.lesson : []))
    .find(({ id }) => id === lessonId);
}

export function currentLesson(session: Session, context: SessionContext): Lesson | undefined {
  const stage = stageOf(session);
  return lessonIn(context, stage?.kind === 'lesson' ? stage.id : null);
}

/** The latest recaps. A lesson may have none, and then its explanation serves. */
export function keyPointsOf(lessons: Lesson[]): string[] {
  const recaps = lessons.flatMap((lesson) => blocksOf(lesson, 'recap')).flatMap(({ points }) => points);
  const explained = lessons
    .flatMap((lesson) => blocksOf(lesson, 'explanation'))
    .flatMap((block) => block.text);
  return (recaps.length > 0 ? recaps : explained).slice(-MOST_KEY_POINTS);
}

export function isBehind({ id, state }: MappedLesson, { finishedLessonIds }: Session): boolean {
  return state !== 'toLearn' || finishedLessonIds.includes(id);
}

/** The lessons of a concept that the learner has had, as far as they are on the device. */
export function taughtLessons(conceptId: string, session: Session, context: SessionContext): Lesson[] {
  return context.lessons
    .filter((lesson) => lesson.conceptId === conceptId && isBehind(lesson, session))
    .flatMap(({ id }) => lessonIn(context, id) ?? []);
}

export function bankPartOf(conceptId: string, { parts }: SessionContext) {
  return parts
    .filter((part) => part.kind === 'bank')
    .find(({ questions, templates }) => (questions[0] ?? templates?.[0])?.conceptId === conceptId);
}

function bankOf(conceptId: string, context: SessionContext): Askable[] {
  const part = bankPartOf(conceptId, context);
  return part ? practiceIn(part) : [];
}

/** What a template is drawn with at this point of the session. */
export function occasionIn({ id, asked }: Session, { sector }: Course, use = ''): Occasion {
  return { pool: 'practice', key: `${id}/${asked.length}${use}`, sector: sector ?? null };
}

export function questionsOf(lesson: Lesson, context: SessionContext): Askable[] {
  const lists = blocksOf(lesson, 'question').map(({ questionIds }) => questionIds);
  const lessons = conceptIn(context, lesson.conceptId)?.lessons ?? [];
  const isForAnother = (question: Askable) =>
    lessons.some(({ id }) => id !== lesson.id && testsLesson(question, id));
  return bankOf(lesson.conceptId, context).filter((question) =>
    lists.some((list) => (list.length === 0 ? !isForAnother(question) : list.includes(question.id))),
  );
}

/** The lesson itself may be missing too, while a reopened session reads it from the device. */
export function awaitsQuestions(stage: Stage | undefined, context: SessionContext): boolean {
  if (stage?.kind !== 'lesson' || !context.banksToCome?.includes(stage.conceptId)) return false;
  const lesson = lessonIn(context, stage.id);
  return !lesson || questionsOf(lesson, context).length === 0;
}

/** A bank covers all of its concept's lessons, and nobody is asked about a lesson that they have not had. */
export function taughtQuestions(conceptId: string, session: Session, context: SessionContext): Askable[] {
  const isPartway = context.lessons.some(
    (lesson) => lesson.conceptId === conceptId && !isBehind(lesson, session),
  );
  if (!isPartway) return bankOf(conceptId, context);
  return [
    ...new Set(taughtLessons(conceptId, session, context).flatMap((lesson) => questionsOf(lesson, context))),
  ];
}

export function unaskedQuestions(conceptId: string, session: Session, context: SessionContext): Askable[] {
  return taughtQuestions(conceptId, session, context).filter(({ id }) =>
    session.asked.every(({ question }) => question.id !== id),
  );
}

/** The lesson that taught what a question asks. */
export function lessonBehind(question: Question, session: Session, context: SessionContext): Lesson | null {
  return (
    [currentLesson(session, context), ...taughtLessons(question.conceptId, session, context)].find(
      (lesson) => lesson && questionsOf(lesson, context).some(({ id }) => id === sourceIdOf(question.id)),
    ) ?? null
  );
}
