import type { GoalKey } from '../catalogue/goal';
import type { LocalDate } from '../core/dates';
import { assessmentsOf, type CourseOutline } from '../courses/outline';
import { progressOn } from '../progress/state';
import { DEFAULT_TUTOR } from '../tutors/tutorId';
import type { Pathway } from './pathway';
import { courseMapOf } from './courseMap';
import { defaultSchedule, projectedEnd } from './schedule';

interface Beginning extends Pick<Pathway, 'id' | 'userId' | 'heldConceptIds' | 'createdAt'> {
  goal: GoalKey & { title: string };
  outline: CourseOutline;
  today: LocalDate;
}

/** Finishing takes each module's quiz or, with no quizzes, the last assessment. */
export function requiredAssessmentIdsOf(outline: CourseOutline): string[] {
  const all = assessmentsOf(outline);
  const quizzes = all.filter(({ type }) => type === 'quiz');
  return (quizzes.length > 0 ? quizzes : all.slice(-1)).map(({ id }) => id);
}

/** A draft on the default plan. */
export function newPathway({
  goal: { goalType, goalRef, title },
  outline,
  today,
  ...own
}: Beginning): Pathway {
  const moduleIds = outline.modules.map(({ id }) => id);
  const { minutesLeft } = courseMapOf(outline, { ...own, moduleIds }, progressOn({ pathways: {} }, own.id));
  const schedule = defaultSchedule(today);
  return {
    v: 1,
    ...own,
    goalType,
    goalRef,
    title,
    courseId: outline.id,
    requiredAssessmentIds: requiredAssessmentIdsOf(outline),
    assignment: null,
    ...schedule,
    moduleIds,
    examDate: null,
    characterId: DEFAULT_TUTOR,
    status: 'draft',
    startDate: today,
    projectedEnd: projectedEnd(today, minutesLeft, schedule),
  };
}
