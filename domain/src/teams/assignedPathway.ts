import type { TeachingPlan } from '../adaptation/teachingPlan';
import type { LocalDate } from '../core/dates';
import { assessmentsOf, type CourseOutline } from '../courses/outline';
import { courseMapOf } from '../pathways/courseMap';
import { fitsDeadline, smallestChangeToFit, weeklyMinutes } from '../pathways/fitDeadline';
import { newPathway, requiredAssessmentIdsOf } from '../pathways/newPathway';
import type { Pathway } from '../pathways/pathway';
import { TIMES_OF_DAY, type Rhythm } from '../pathways/schedule';
import { offeredSessionLengths, allowedMinutes } from '../pathways/segments';
import { lastDayOf, promisedEnd, timetableOf, type Workload } from '../pathways/timetable';
import { progressOn, type PathwayProgress } from '../progress/state';
import type { Assignment, Terms } from './assignment';
import type { Standing } from './standing';

const NOTHING_DONE = progressOn({ pathways: {} }, 'none');

export function requiredOf(outline: CourseOutline, { extraProof }: Pick<Terms, 'extraProof'>): string[] {
  const always = requiredAssessmentIdsOf(outline);
  return assessmentsOf(outline)
    .filter(({ id, type }) => always.includes(id) || extraProof.some((extra) => extra === type))
    .map(({ id }) => id);
}

/** What a pathway knows of the assignment that it reports to. */
export function linkTo({ id, teamId, teamName, dueDate }: Assignment, { dueOn, stage }: Standing) {
  return { id, teamId, teamName, dueDate: dueOn ?? dueDate, ...(stage === 'passed' && { renewal: true }) };
}

const fastestRhythm = (shortSessions: boolean): Rhythm => ({
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  sessionMinutes: allowedMinutes(30, shortSessions),
  pace: 'intensive',
});

/**
 * How soon someone who starts today can finish: on the fastest plan, and on the fastest with short sessions.
 * It is worked out from the course alone, so it tells a manager nothing about anyone.
 */
export function soonestFinishes(outline: CourseOutline, today: LocalDate) {
  const pathway = {
    moduleIds: outline.modules.map(({ id }) => id),
    heldConceptIds: [],
    requiredAssessmentIds: requiredAssessmentIdsOf(outline),
    startDate: today,
    status: 'active' as const,
  };
  const courseMap = courseMapOf(outline, pathway, NOTHING_DONE);
  const workload = { today, pathway, progress: NOTHING_DONE, courseMap };
  const soonest = (short: boolean) => lastDayOf(timetableOf(workload, fastestRhythm(short)), today);
  return { forAnyone: soonest(false), forEveryone: soonest(true) };
}

interface Fitting {
  outline: CourseOutline;
  link: NonNullable<Pathway['assignment']>;
  today: LocalDate;
  teaching: Pick<TeachingPlan, 'shortSessions' | 'bestTime'>;
  progress?: PathwayProgress;
}

function workloadOf(pathway: Pathway, { outline, today, progress = NOTHING_DONE }: Fitting): Workload {
  return { today, pathway, progress, courseMap: courseMapOf(outline, pathway, progress) };
}

function rhythmOf({ weekdays, sessionMinutes, pace }: Pathway, { teaching }: Fitting): Rhythm {
  return { weekdays, pace, sessionMinutes: allowedMinutes(sessionMinutes, teaching.shortSessions) };
}

/** The nearest plan that meets the date within their own adjustments or, if none can, the soonest date that one can. */
function planToFit(pathway: Pathway, fitting: Fitting) {
  const { link, today, teaching } = fitting;
  const workload = workloadOf(pathway, fitting);
  const fastest = fastestRhythm(teaching.shortSessions);
  const soonest = lastDayOf(timetableOf(workload, fastest), today);
  const deadline = link.dueDate > soonest ? link.dueDate : soonest;
  const lengths = offeredSessionLengths(teaching.shortSessions);
  const rhythm =
    smallestChangeToFit(rhythmOf(pathway, fitting), { ...workload, deadline }, lengths) ?? fastest;
  // The formula counts whole weeks, which can pass a date that the sessions meet.
  const promised = promisedEnd(workload, rhythm);
  return { ...rhythm, projectedEnd: promised < deadline ? promised : deadline };
}

/** The changes that bring a plan within a new due date. There are none if it fits, or if the date has passed. */
export function refit(pathway: Pathway, fitting: Fitting): Partial<Pathway> {
  const { link, today } = fitting;
  const rhythm = rhythmOf(pathway, fitting);
  const deadline = { ...workloadOf(pathway, fitting), deadline: link.dueDate };
  if (link.dueDate < today || fitsDeadline(rhythm, deadline)) return {};
  const plan = planToFit(pathway, fitting);
  return weeklyMinutes(plan) > weeklyMinutes(rhythm)
    ? { ...plan, news: { kind: 'refitted', on: today } }
    : {};
}

interface Start extends Fitting, Pick<Pathway, 'id' | 'userId' | 'createdAt'> {
  assignment: Assignment;
}

/**
 * A member's pathway for an assignment: active at once, on the lightest plan that fits. Ticked skills skip
 * no lessons here, because only a placement check is proof.
 */
export function assignedPathway(start: Start): Pathway {
  const { id, userId, createdAt, assignment, outline, link, today, teaching } = start;
  const draft = newPathway({ id, userId, createdAt, outline, today, goal: assignment, heldConceptIds: [] });
  const pathway: Pathway = {
    ...draft,
    requiredAssessmentIds: requiredOf(outline, assignment),
    timeSlots: teaching.bestTime ? [TIMES_OF_DAY[teaching.bestTime]] : draft.timeSlots,
    assignment: link,
    status: 'active',
  };
  return { ...pathway, ...planToFit(pathway, start) };
}
