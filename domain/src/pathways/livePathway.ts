import type { LocalDate } from '../core/dates';
import { isCourseGoal } from '../courses/courseGoal';
import { conceptsOf, type CourseOutline } from '../courses/outline';
import { runUpOf } from '../exams/runUp';
import type { Holdings } from '../goals/holdings';
import { NO_PROGRESS, type PathwayProgress, type Progress } from '../progress/state';
import { isSelfStudy, withoutLessons } from '../selfStudy/outline';
import type { Pathway, Plan } from './pathway';
import { isPathwayComplete, courseMapOf, type CourseMap } from './courseMap';
import { sessionsOn } from './schedule';
import { allowedMinutes, type Segment } from './segments';
import { lessonsDoneElsewhere } from './sharedLessons';
import { isRunUp, lastDayOf, todaysSessions, type DatedSession } from './timetable';

interface PathwayFacts {
  pathway: Pathway;
  outline: CourseOutline;
  progress: PathwayProgress;
}

/** A pathway as it stands today. */
export interface LivePathway extends PathwayFacts {
  /** Completion shows here as soon as it is earned, before the server has confirmed it. */
  status: Pathway['status'];
  /** It has topics and no lessons, so its timetable is empty and its `finishDate` is not one to show. */
  selfStudy: boolean;
  courseMap: CourseMap;
  /** All that the learner has met, in any course. */
  concepts: Progress['concepts'];
  sessionMinutes: Plan['sessionMinutes'];
  today: LocalDate;
  /** All the work that is left, by date. Missed days leave no backlog: the work rolls forward. */
  timetable: DatedSession[];
  /** The timetable's lessons, a session at a time. */
  segments: Segment[];
  /** The last day of lessons and assessments. It holds still for as long as the plan is kept. */
  finishDate: LocalDate;
  /** Sessions of any kind that are planned for today and not yet done. */
  dueToday: number;
  /** Some lessons of today's session are done, and some are not. */
  isPartway: boolean;
}

interface TodaysFacts extends PathwayFacts {
  today: LocalDate;
  shortSessions: boolean;
  /** Only a draft needs them. */
  holdings?: Holdings;
  concepts?: Progress['concepts'];
  /** By pathway id, for the lessons that courses share. */
  allProgress?: Record<string, PathwayProgress>;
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

const PREPARATION = ' (preparation)';

/** Where the goal is the course itself, a corrected title is the pathway's too. */
function withTitleNow(pathway: Pathway, { title }: CourseOutline): Pathway {
  // A job's lessons are not the job, so their share and finish date must not carry its bare name.
  if (pathway.goalType === 'job' && !pathway.assignment && !pathway.title.endsWith(PREPARATION))
    return { ...pathway, title: pathway.title + PREPARATION };
  return isCourseGoal(pathway) && pathway.title !== title ? { ...pathway, title } : pathway;
}

function studySessionsDue({ pathway, progress: { lastStudied }, today }: TodaysFacts): number {
  return Math.max(0, sessionsOn(today, pathway) - (lastStudied?.date === today ? lastStudied.sessions : 0));
}

export function livePathwayOf(facts: TodaysFacts): LivePathway {
  const { progress, today, shortSessions, concepts = NO_PROGRESS.concepts } = facts;
  const selfStudy = isSelfStudy(facts.outline);
  const outline = selfStudy ? withoutLessons(facts.outline) : facts.outline;
  const pathway = withTitleNow(withSkillsHeldNow(facts), outline);
  const doneElsewhere = lessonsDoneElsewhere(outline, pathway, facts.allProgress ?? {});
  const courseMap = courseMapOf(outline, pathway, progress, doneElsewhere);
  const sessionMinutes = allowedMinutes(pathway.sessionMinutes, shortSessions);
  const workload = { today, courseMap, pathway, progress, outline, concepts };
  const rhythm = { ...pathway, sessionMinutes };
  const timetable = selfStudy ? [] : runUpOf(workload, rhythm);
  // Only an event completes a pathway, as on the server.
  const complete = progress.revision > 0 && isPathwayComplete(outline, pathway, progress, doneElsewhere);
  return {
    ...workload,
    selfStudy,
    status: complete ? 'completed' : pathway.status,
    sessionMinutes,
    timetable,
    segments: timetable.flatMap((session) => (session.kind === 'lessons' ? session.segment : [])),
    finishDate: lastDayOf(timetable, today),
    dueToday: selfStudy ? studySessionsDue(facts) : timetable.filter(({ date }) => date === today).length,
    isPartway: todaysSessions(workload, rhythm).begun > 0,
  };
}

/** The date by which the work must be done, if there is one. An assignment stays due, but an exam passes. */
export function deadlineOf(
  { assignment, examDate }: Pick<Pathway, 'assignment' | 'examDate'>,
  today: LocalDate,
): LocalDate | null {
  return assignment?.dueDate ?? (examDate && examDate >= today ? examDate : null);
}

/** The deadline, if it is still ahead and the plan no longer meets it. */
export function deadlineAtRisk({ pathway, status, finishDate, today }: LivePathway): LocalDate | null {
  const deadline = deadlineOf(pathway, today);
  return status === 'active' && deadline && deadline >= today && finishDate > deadline ? deadline : null;
}

const STATUS_ORDER: Pathway['status'][] = ['active', 'draft', 'paused', 'completed'];
const NEVER = '9999-12-31';

/** Active pathways first, then by deadline, and then the newest. */
export function byNearestDeadline(a: LivePathway, b: LivePathway): number {
  return (
    STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
    (deadlineOf(a.pathway, a.today) ?? NEVER).localeCompare(deadlineOf(b.pathway, b.today) ?? NEVER) ||
    b.pathway.createdAt - a.pathway.createdAt
  );
}

/** Active, or finished with practice still to do before its exam. */
export const isUnderWay = ({ status, timetable }: LivePathway) =>
  status === 'active' || (status === 'completed' && timetable.some(isRunUp));

/** Home's order: pathways with work due today, then those studied today, then the rest as they were. */
export function todayFirst(livePathways: readonly LivePathway[]): LivePathway[] {
  const active = livePathways.filter(isUnderWay);
  const due = active.filter(({ dueToday }) => dueToday > 0);
  const studied = active.filter(({ progress, today }) => progress.lastStudied?.date === today);
  return [...new Set([...due, ...studied, ...livePathways])];
}
