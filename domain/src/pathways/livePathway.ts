import { addDays, type LocalDate } from '../core/dates';
import { conceptsOf, type CourseOutline } from '../courses/outline';
import type { Holdings } from '../goals/holdings';
import type { PathwayProgress } from '../progress/state';
import type { Pathway, Plan } from './pathway';
import { isPathwayComplete, courseMapOf, type CourseMap } from './courseMap';
import { projectedEnd, sessionDates, sessionsOn } from './schedule';
import { segmentsLeft, allowedMinutes, type Segment } from './segments';

interface PathwayFacts {
  pathway: Pathway;
  outline: CourseOutline;
  progress: PathwayProgress;
}

/** A pathway as it stands today. */
export interface LivePathway extends PathwayFacts {
  /** Completion shows here as soon as it is earned, before the server has confirmed it. */
  status: Pathway['status'];
  courseMap: CourseMap;
  sessionMinutes: Plan['sessionMinutes'];
  /** The sessions that are left, in order. */
  segments: Segment[];
  /** Missed days leave no backlog: the work rolls forward, and this date moves. */
  finishDate: LocalDate;
  /** Sessions planned for today and not yet done. */
  dueToday: number;
  /** The next planned day after today. */
  nextDate: LocalDate;
}

interface TodaysFacts extends PathwayFacts {
  today: LocalDate;
  shortSessions: boolean;
  /** Only a draft needs them. */
  holdings?: Holdings;
}

/**
 * A draft agrees with the gap analysis, whatever is ticked or shown after it is made. Its first pass ends
 * that, or passes could remove its last lessons here while the server still waited for them.
 */
function withSkillsHeldNow({ pathway, outline, progress, holdings }: TodaysFacts): Pathway {
  const hasPass = Object.values(progress.assessments).some(({ passedOn }) => passedOn);
  if (pathway.status !== 'draft' || hasPass || !holdings) return pathway;
  const heldConceptIds = conceptsOf(outline).flatMap(({ id }) => (holdings.has(id) ? id : []));
  return { ...pathway, heldConceptIds };
}

export function livePathwayOf(facts: TodaysFacts): LivePathway {
  const { outline, progress, today, shortSessions } = facts;
  const pathway = withSkillsHeldNow(facts);
  const courseMap = courseMapOf(outline, pathway, progress);
  const sessionMinutes = allowedMinutes(pathway.sessionMinutes, shortSessions);
  const doneToday = progress.lastStudied?.date === today ? progress.lastStudied.sessions : 0;
  const tomorrow = addDays(today, 1);
  // Only an event completes a pathway, as on the server.
  const complete = progress.revision > 0 && isPathwayComplete(outline, pathway, progress);
  return {
    pathway,
    outline,
    progress,
    status: complete ? 'completed' : pathway.status,
    courseMap,
    sessionMinutes,
    segments: segmentsLeft(courseMap, sessionMinutes),
    finishDate: projectedEnd(today, courseMap.minutesLeft, { ...pathway, sessionMinutes }),
    dueToday: Math.max(0, sessionsOn(today, pathway) - doneToday),
    nextDate: sessionDates(tomorrow, 1, pathway)[0] ?? tomorrow,
  };
}

/** The date by which the work must be done, if there is one. */
export function deadlineOf({
  assignment,
  examDate,
}: Pick<Pathway, 'assignment' | 'examDate'>): LocalDate | null {
  return assignment?.dueDate ?? examDate;
}

const STATUS_ORDER: Pathway['status'][] = ['active', 'draft', 'paused', 'completed'];
const NEVER = '9999-12-31';

/** Active pathways first, then by deadline, and then the newest. */
export function byNearestDeadline(a: LivePathway, b: LivePathway): number {
  return (
    STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
    (deadlineOf(a.pathway) ?? NEVER).localeCompare(deadlineOf(b.pathway) ?? NEVER) ||
    b.pathway.createdAt - a.pathway.createdAt
  );
}
