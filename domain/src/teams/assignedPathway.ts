import type { TeachingPlan } from '../adaptation/teachingPlan';
import type { LocalDate } from '../core/dates';
import { assessmentsOf, type CourseOutline } from '../courses/outline';
import { courseMapOf } from '../pathways/courseMap';
import { smallestChangeToFit } from '../pathways/fitDeadline';
import { newPathway } from '../pathways/newPathway';
import type { Pathway } from '../pathways/pathway';
import { TIMES_OF_DAY, type Rhythm } from '../pathways/schedule';
import { offeredSessionLengths, allowedMinutes } from '../pathways/segments';
import { lastDayOf, promisedEnd, timetableOf } from '../pathways/timetable';
import { progressOn } from '../progress/state';
import type { Assignment } from './assignment';

interface Start extends Pick<Pathway, 'id' | 'userId' | 'createdAt'> {
  assignment: Assignment;
  outline: CourseOutline;
  dueDate: LocalDate;
  today: LocalDate;
  teaching: Pick<TeachingPlan, 'shortSessions' | 'bestTime'>;
}

/**
 * A member's pathway for an assignment: active at once, on the lightest plan that meets the date within
 * their own adjustments. Ticked skills skip no lessons here, because only a placement check is proof.
 */
export function assignedPathway({ assignment, dueDate, teaching, ...start }: Start): Pathway {
  const { outline, today } = start;
  const { id, teamId, teamName, extraProof } = assignment;
  const draft = newPathway({ ...start, goal: assignment, heldConceptIds: [] });
  const required = assessmentsOf(outline).filter(
    (assessment) =>
      draft.requiredAssessmentIds.includes(assessment.id) ||
      extraProof.some((type) => type === assessment.type),
  );

  const pathway = { ...draft, requiredAssessmentIds: required.map((assessment) => assessment.id) };
  const progress = progressOn({ pathways: {} }, pathway.id);
  const workload = { today, pathway, progress, courseMap: courseMapOf(outline, pathway, progress) };
  const lengths = offeredSessionLengths(teaching.shortSessions);
  const fastest: Rhythm = {
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    sessionMinutes: allowedMinutes(30, teaching.shortSessions),
    pace: 'intensive',
  };
  // When no plan can meet the date, aim for the soonest one that can be met.
  const soonest = lastDayOf(timetableOf(workload, fastest), today);
  const deadline = dueDate > soonest ? dueDate : soonest;
  const rhythm = smallestChangeToFit(draft, { ...workload, deadline }, lengths) ?? fastest;

  return {
    ...pathway,
    ...rhythm,
    timeSlots: teaching.bestTime ? [TIMES_OF_DAY[teaching.bestTime]] : draft.timeSlots,
    projectedEnd: promisedEnd(workload, rhythm),
    assignment: { id, teamId, teamName, dueDate },
    status: 'active',
  };
}
