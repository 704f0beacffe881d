import { addDays, daysBetween, type LocalDate } from '../core/dates';
import type { AssessmentOutline } from '../courses/outline';
import type { ExamPart } from '../exams/exam';
import type { PathwayProgress } from '../progress/state';
import type { CourseMap } from './courseMap';
import type { Pathway } from './pathway';
import { projectedEnd, sessionsOn, type Calendar, type Rhythm } from './schedule';
import { lessonsPerSession, segmentsLeft, type Segment } from './segments';

/** The formula rounds up to whole weeks, so a plan's last session can come one turn of its pattern before that date. */
const DAYS_IN_PATTERN = { light: 14, steady: 7, intensive: 14 };

/** One piece of work on one day of a plan. A new kind of session is a new member here. */
export type DatedSession = { date: LocalDate } & (
  | { kind: 'lessons'; segment: Segment }
  | { kind: 'assessment'; assessment: AssessmentOutline }
  | { kind: 'practice'; concepts: { id: string; label: string }[] }
  | { kind: 'mock'; part: ExamPart; minutes: number }
);

/** Work towards an exam, which a pathway does not need in order to be complete. */
export const isRunUp = ({ kind }: DatedSession) => kind === 'practice' || kind === 'mock';

/** What a pathway has left to do, seen from today. */
export interface Workload {
  today: LocalDate;
  courseMap: CourseMap;
  pathway: Pick<Pathway, 'requiredAssessmentIds' | 'startDate' | 'status'>;
  progress: Pick<PathwayProgress, 'assessments' | 'lastStudied'>;
}

/** A draft would start today, whenever it was made. */
export function calendarOf({ pathway, today }: Workload, { weekdays, pace }: Rhythm): Calendar {
  return { weekdays, pace, startDate: pathway.status === 'draft' ? today : pathway.startDate };
}

/** How many of today's planned sessions are not finished, and how many lessons of the first are done. */
export function todaysSessions(workload: Workload, rhythm: Rhythm) {
  const { today, progress } = workload;
  const size = lessonsPerSession(rhythm.sessionMinutes);
  const studied = progress.lastStudied?.date === today ? progress.lastStudied : null;
  const lessons = studied ? (studied.lessons ?? studied.sessions * size) : 0;
  const left = Math.max(0, sessionsOn(today, calendarOf(workload, rhythm)) - Math.floor(lessons / size));
  return { left, begun: left > 0 ? lessons % size : 0 };
}

/** The required assessments that are not passed, each with how many sessions must come before it. */
function assessmentsLeft({ courseMap, pathway, progress }: Workload, segments: Segment[]) {
  const sessionsToTeach = new Map(
    segments.flatMap(({ lessons }, place) => lessons.map(({ conceptId }) => [conceptId, place + 1] as const)),
  );
  return courseMap.modules
    .flatMap(({ assessments }) => assessments)
    .filter(({ id }) => pathway.requiredAssessmentIds.includes(id) && !progress.assessments[id]?.passedOn)
    .map((assessment) => ({
      assessment,
      after: Math.max(...assessment.conceptIds.map((id) => sessionsToTeach.get(id) ?? 0)),
    }))
    .sort((a, b) => a.after - b.after);
}

/**
 * All the work that is left, by date. Lessons fill every planned session, as the finish date's formula assumes.
 * An assessment joins the day on which its lessons end, one to a session, and the last day takes any still waiting.
 */
export function timetableOf(
  workload: Workload,
  rhythm: Rhythm,
  firstIds?: ReadonlySet<string>,
): DatedSession[] {
  if (rhythm.weekdays.length === 0) return [];
  const calendar = calendarOf(workload, rhythm);
  const { left, begun } = todaysSessions(workload, rhythm);
  const segments = segmentsLeft(workload.courseMap, rhythm.sessionMinutes, begun, firstIds);
  const waiting = assessmentsLeft(workload, segments);
  const passedToday = workload.pathway.requiredAssessmentIds.filter(
    (id) => workload.progress.assessments[id]?.passedOn === workload.today,
  ).length;

  const dated: DatedSession[] = [];
  let taught = 0;
  for (let date = workload.today; taught < segments.length || waiting.length > 0; date = addDays(date, 1)) {
    const planned = sessionsOn(date, calendar);
    if (planned === 0) continue;
    const isToday = date === workload.today;
    for (const segment of segments.slice(taught, taught + (isToday ? left : planned))) {
      dated.push({ date, kind: 'lessons', segment });
      taught += 1;
    }
    const ready = waiting.filter(({ after }) => after <= taught).length;
    const room = taught === segments.length ? ready : planned - (isToday ? passedToday : 0);
    for (const { assessment } of waiting.splice(0, Math.min(ready, room))) {
      dated.push({ date, kind: 'assessment', assessment });
    }
  }
  return dated;
}

/** The day on which the pathway would be complete. This, and not the formula, decides whether a deadline is met. */
export function lastDayOf(timetable: DatedSession[], today: LocalDate): LocalDate {
  return timetable.filter((session) => !isRunUp(session)).at(-1)?.date ?? today;
}

/**
 * The date that Plan shows: the formula's, unless the sessions would run past it. The formula counts whole weeks
 * from today, so a date that was `saved` for the same plan stands for as long as the sessions lead to it.
 */
export function promisedEnd(workload: Workload, rhythm: Rhythm, saved?: LocalDate): LocalDate {
  const { today, courseMap } = workload;
  const lastDay = lastDayOf(timetableOf(workload, rhythm), today);
  if (saved && saved >= lastDay && daysBetween(lastDay, saved) <= DAYS_IN_PATTERN[rhythm.pace]) return saved;
  const formula = projectedEnd(today, courseMap.minutesLeft, rhythm);
  return formula > lastDay ? formula : lastDay;
}
