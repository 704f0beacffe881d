import { traitsOf } from '../adaptation/answerTraits';
import type { Checks } from '../adaptation/checkRecord';
import { conceptsShownBy } from '../adaptation/placement';
import { conceptsOf, type CourseOutline } from '../courses/outline';
import type { PartKey } from '../courses/part';
import type { Pathway } from '../pathways/pathway';
import { weeklyTarget } from '../pathways/schedule';
import { misconceptionsNamedBy } from '../questions/misconception';
import type { Question } from '../questions/question';
import { markOf } from '../questions/score';
import { conceptRefs, type MarkedAnswer, type SessionEvent } from './event';
import type { LoggedAnswer, SessionLog } from './sessionLog';

export interface LogContext {
  outline: CourseOutline;
  pathway: Pathway | null;
  /** All of the learner's active pathways. Left out, the log's own is the only one. */
  activePathways?: readonly Pathway[];
  /** Any list that includes the questions which the log answers. */
  questions: readonly Question[];
  /** What earlier skills checks found. Only a skills check needs it. */
  checks?: Checks;
}

export const banksFor = (answers: readonly { conceptId: string }[]): PartKey<'bank'>[] =>
  [...new Set(answers.map(({ conceptId }) => conceptId))].map((id) => ({ kind: 'bank', id }));

/** The course parts that hold the questions which a log answers. */
export function questionPartsFor(log: SessionLog): PartKey<'bank' | 'placement'>[] {
  // A skills check borrows from the banks, and may have borrowed other questions since it was taken.
  const banks = banksFor(log.answers);
  return log.kind === 'placement' ? [{ kind: 'placement', id: log.courseId }, ...banks] : banks;
}

export function markAnswer({ response, ...answer }: LoggedAnswer, question: Question): MarkedAnswer {
  const { right, marks, outOf, misconception } = markOf(question, response);
  const traps = [...new Set(misconceptionsNamedBy(question))];
  return {
    ...answer,
    conceptId: question.conceptId,
    ...traitsOf(question),
    right,
    marks,
    outOf,
    ...(misconception && { misconception }),
    ...(traps.length > 0 && { traps }),
    ...(response.length === 0 && { blank: true }),
  };
}

function earlierConcepts(earlier: NonNullable<SessionLog['earlier']>, outline: CourseOutline) {
  const taughtIds = conceptsOf(outline)
    .filter(({ lessons }) => lessons.some(({ id }) => earlier.lessonIds.includes(id)))
    .map(({ id }) => id);
  const covered = conceptRefs(outline, [...taughtIds, ...earlier.revisitedConceptIds]);
  return { taughtIds, coveredIds: covered.map(({ id }) => id) };
}

/** Checks a log against its course and marks its answers. Anything that the course does not have is left out. */
export function sessionEventOf(log: SessionLog, context: LogContext): SessionEvent {
  const { outline, pathway, questions, activePathways = pathway ? [pathway] : [] } = context;
  const answers = log.answers.flatMap((answer, index) => {
    const question = questions.find(({ id }) => id === answer.questionId);
    const isFirstTry = log.answers.findIndex(({ questionId }) => questionId === answer.questionId) === index;
    return question && isFirstTry ? [markAnswer(answer, question)] : [];
  });
  const isPlacement = log.kind === 'placement';
  const mock = log.kind === 'mock' && answers.length > 0 && log.mock;
  const lessons = conceptsOf(outline)
    .flatMap((concept) => concept.lessons.map(({ id }) => ({ id, conceptId: concept.id })))
    .filter(
      ({ id }) => log.kind === 'lesson' && log.completed && pathway !== null && log.lessonIds.includes(id),
    );
  const revisitedIds = conceptRefs(outline, isPlacement ? [] : log.revisitedConceptIds).map(({ id }) => id);
  const shownIds = isPlacement ? conceptsShownBy(answers, outline, context.checks) : [];
  // A concept that a placement check found to be new has not been met yet.
  const touched = isPlacement ? shownIds : [...lessons, ...answers].map(({ conceptId }) => conceptId);
  const earlier = log.earlier && earlierConcepts(log.earlier, outline);
  const linked = lessons.length > 0 ? (earlier?.coveredIds ?? []) : [];

  return {
    type: 'session',
    id: log.id,
    at: log.endedAt,
    localDate: log.localDate,
    localHour: log.localHour,
    pathwayId: pathway?.id ?? null,
    kind: log.kind,
    characterId: log.characterId,
    minutes: log.minutes,
    completed: log.completed && (isPlacement || !!mock || lessons.length + revisitedIds.length > 0),
    concepts: conceptRefs(outline, [...touched, ...revisitedIds, ...linked]),
    lessons,
    revisitedIds,
    shownIds,
    answers,
    ...(earlier && { earlier }),
    ...(mock && { mock }),
    ...(log.retaken && { retaken: true }),
    ...(outline.builtIn && lessons.length > 0 && { sharedLessons: true }),
    weeklyTarget: weeklyTarget(log.localDate, activePathways),
  };
}
