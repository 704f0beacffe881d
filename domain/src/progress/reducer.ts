import { withNewBadges } from '../achievements/badges';
import { checksAfter } from '../adaptation/checkRecord';
import { learnFrom } from '../adaptation/learnerModel';
import type { LocalDate } from '../core/dates';
import type { CourseOutline } from '../courses/outline';
import { withUnseenAnswers } from '../exams/unseen';
import type { Pathway } from '../pathways/pathway';
import { isPathwayComplete } from '../pathways/courseMap';
import { conceptsAfter } from './conceptChanges';
import { eventKeyOf, type ProgressEvent } from './event';
import { linksOf } from './links';
import { pathwayAfter } from './pathwayChanges';
import { isFirstPass, withoutRepeatedWork } from './proof';
import { progressOn, type Concept, type PathwayProgress, type Progress } from './state';
import { withSession } from './streak';
import { totalsAfter } from './totals';

const RECENT_EVENTS_KEPT = 100;

/** The pathway that an event belongs to, with its course. */
export interface PathwayCourse {
  pathway: Pathway;
  outline: CourseOutline;
  /** Lessons that count here, though they were finished on other pathways. */
  doneElsewhere?: ReadonlySet<string>;
}

/**
 * The one rule by which anything is earned. The server runs it in a transaction, and the phone runs
 * it over its unsent events. `pathwayCourse` is needed only to notice that the pathway is now complete.
 */
export function applyEvent(
  progress: Progress,
  happened: ProgressEvent,
  pathwayCourse?: PathwayCourse,
): Progress {
  const { summary } = progress;
  const event = withoutRepeatedWork(happened, progress.concepts);
  if (summary.recentEventIds.includes(eventKeyOf(event))) return progress;
  const revision = summary.revision + 1;

  const before = event.pathwayId === null ? null : progressOn(progress, event.pathwayId);
  const after = before && withCompletion({ ...pathwayAfter(before, event), revision }, event, pathwayCourse);

  const lessonsDone = before?.lessonsDone ?? [];
  const newLessonIds = lessonsNewToLearner(progress, event, lessonsDone);
  const changed = conceptsAfter(progress.concepts, event, { revision, lessonsDone, newLessonIds });
  const { learner, concepts } = learnFrom(
    event,
    summary.learner,
    withUnseenAnswers(changed, progress.concepts, event),
  );
  const known = pickKnown(progress.concepts, Object.keys(concepts));

  const studied = event.type === 'session' && event.completed && event.kind !== 'placement';
  const totals = totalsAfter(summary.totals, event, {
    lessons: newLessonIds.length,
    concepts: Object.keys(concepts).length - Object.keys(known).length,
    links: linksOf(concepts).length - linksOf(known).length,
    pass: event.type === 'attempt' && isFirstPass(event, before?.assessments[event.assessmentId]),
    completion: before?.completedOn !== after?.completedOn,
  });

  const counted = {
    ...summary,
    revision,
    streak: studied ? withSession(summary.streak, event) : summary.streak,
    totals,
    learner,
    ...(event.type === 'session' &&
      event.kind === 'placement' && {
        checks: checksAfter(summary.checks ?? [], event.answers, event.shownIds),
      }),
    recentEventIds: [...summary.recentEventIds, eventKeyOf(event)].slice(-RECENT_EVENTS_KEPT),
  };
  return {
    summary: withNewBadges(counted, event),
    concepts: { ...progress.concepts, ...concepts },
    pathways: after ? { ...progress.pathways, [after.id]: after } : progress.pathways,
  };
}

/** A lesson is finished for the first time only once, however many pathways teach it. */
function lessonsNewToLearner({ pathways }: Progress, event: ProgressEvent, doneHere: string[]): string[] {
  if (event.type !== 'session') return [];
  const done = event.sharedLessons
    ? Object.values(pathways).flatMap(({ lessonsDone }) => lessonsDone)
    : doneHere;
  return event.lessons.map(({ id }) => id).filter((id) => !done.includes(id));
}

function withCompletion(
  progress: PathwayProgress,
  event: ProgressEvent,
  pathwayCourse?: PathwayCourse,
): PathwayProgress {
  const finishedNow =
    progress.completedOn === null &&
    pathwayCourse &&
    isPathwayComplete(pathwayCourse.outline, pathwayCourse.pathway, progress, pathwayCourse.doneElsewhere);
  if (!finishedNow) return progress;
  // A sign-off, or a log from another device, can be the last to arrive without being the last work.
  const passDates = pathwayCourse.pathway.requiredAssessmentIds.map(
    (id) => progress.assessments[id]?.passedOn,
  );
  const completedOn = [progress.lastStudied?.date, ...passDates].reduce<LocalDate>(
    (latest, date) => (date && date > latest ? date : latest),
    event.localDate,
  );
  return { ...progress, completedOn };
}

function pickKnown(concepts: Record<string, Concept>, ids: string[]): Record<string, Concept> {
  return Object.fromEntries(ids.flatMap((id) => (concepts[id] ? [[id, concepts[id]]] : [])));
}
