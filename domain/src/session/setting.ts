import type { Sitting } from '../adaptation/practice';
import { blocksOf, type Lesson } from '../courses/lesson';
import { conceptsOf, type CourseOutline } from '../courses/outline';
import type { CoursePart } from '../courses/part';
import type { RouteLesson } from '../pathways/route';
import { markAnswer } from '../progress/sessionEvent';
import type { Progress } from '../progress/state';
import type { Question } from '../questions/question';
import { stageOf, type Session } from './state';

const MOST_KEY_POINTS = 8;

/** The course, and how far through it the learner was when the sitting opened. */
export interface Course {
  outline: CourseOutline;
  /** The lessons that are not locked, in the learner's order. */
  lessons: RouteLesson[];
  lastLessonId: string | null;
}

/** Everything outside a sitting that decides what comes next in it. */
export interface Setting extends Course, Pick<Sitting, 'plan' | 'learner' | 'weights'> {
  concepts: Progress['concepts'];
  /** The lessons and banks that have arrived so far. */
  parts: CoursePart[];
  /** The parts for going over earlier concepts are worth waiting for. */
  awaitsRevision: boolean;
}

export function markedAnswersOf({ asked }: Session) {
  return asked.map(({ answer, question }) => markAnswer(answer, question));
}

export function sittingOf(session: Session, { plan, learner, concepts, weights }: Setting): Sitting {
  return { plan, learner, concepts, weights, answers: markedAnswersOf(session), now: session.lastActiveAt };
}

export function conceptIn({ outline }: Pick<Course, 'outline'>, conceptId: string) {
  return conceptsOf(outline).find(({ id }) => id === conceptId);
}

export function lessonIn({ parts }: Setting, lessonId: string | null): Lesson | undefined {
  return parts
    .flatMap((part) => (part.kind === 'lesson' ? part.lesson : []))
    .find(({ id }) => id === lessonId);
}

export function currentLesson(session: Session, setting: Setting): Lesson | undefined {
  const stage = stageOf(session);
  return lessonIn(setting, stage?.kind === 'lesson' ? stage.id : null);
}

/** The latest recaps. A study guide's lesson may have none, and then its explanation serves. */
export function keyPointsOf(lessons: Lesson[]): string[] {
  const recaps = lessons.flatMap((lesson) => blocksOf(lesson, 'recap')).flatMap(({ points }) => points);
  const explained = lessons
    .flatMap((lesson) => blocksOf(lesson, 'explanation'))
    .flatMap((block) => block.text);
  return (recaps.length > 0 ? recaps : explained).slice(-MOST_KEY_POINTS);
}

export function isBehind({ id, state }: RouteLesson, { finishedLessonIds }: Session): boolean {
  return state !== 'toLearn' || finishedLessonIds.includes(id);
}

/** The lessons of a concept that the learner has had, as far as they are on the device. */
export function taughtLessons(conceptId: string, session: Session, setting: Setting): Lesson[] {
  return setting.lessons
    .filter((lesson) => lesson.conceptId === conceptId && isBehind(lesson, session))
    .flatMap(({ id }) => lessonIn(setting, id) ?? []);
}

function bankOf(conceptId: string, { parts }: Setting): Question[] {
  const banks = parts.flatMap((part) => (part.kind === 'bank' ? [part.questions] : []));
  return banks.find(([first]) => first?.conceptId === conceptId) ?? [];
}

export function questionsOf(lesson: Lesson, setting: Setting): Question[] {
  const lists = blocksOf(lesson, 'question').map(({ questionIds }) => questionIds);
  return bankOf(lesson.conceptId, setting).filter(({ id }) =>
    lists.some((list) => list.length === 0 || list.includes(id)),
  );
}

/** A bank covers all of its concept's lessons, and nobody is asked about a lesson that they have not had. */
export function taughtQuestions(conceptId: string, session: Session, setting: Setting): Question[] {
  const isPartway = setting.lessons.some(
    (lesson) => lesson.conceptId === conceptId && !isBehind(lesson, session),
  );
  if (!isPartway) return bankOf(conceptId, setting);
  return [
    ...new Set(taughtLessons(conceptId, session, setting).flatMap((lesson) => questionsOf(lesson, setting))),
  ];
}

/** The lesson that taught what a question asks. */
export function lessonBehind(question: Question, session: Session, setting: Setting): Lesson | null {
  return (
    [currentLesson(session, setting), ...taughtLessons(question.conceptId, session, setting)].find(
      (lesson) => lesson && questionsOf(lesson, setting).some(({ id }) => id === question.id),
    ) ?? null
  );
}
