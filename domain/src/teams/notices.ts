import { daysBetween } from '../core/dates';
import { assessmentsOf } from '../courses/outline';
import type { LivePathway } from '../pathways/livePathway';
import type { PathwayNews } from '../pathways/pathway';

const NEWS_DAYS = 30;

/** Pausing assigned training, or putting it away, does not stop it being due. */
export function latenessOf({ pathway: { assignment }, status, today }: LivePathway) {
  if (!assignment || status === 'completed' || assignment.dueDate >= today) return null;
  return assignment.renewal ? 'expired' : 'overdue';
}

export function recentNewsOf({ pathway: { news }, status, today }: LivePathway): PathwayNews | null {
  return news && status !== 'completed' && daysBetween(news.on, today) <= NEWS_DAYS ? news : null;
}

/** Assigned written work that has been handed in and has not passed, so it may have been returned. */
export function undecidedWorkOf({ pathway, outline, progress }: LivePathway) {
  if (!pathway.assignment) return [];
  return assessmentsOf(outline).filter(
    ({ id, type }) => type !== 'quiz' && progress.assessments[id]?.passedOn === null,
  );
}

/** All that is left is written work that has been handed in. */
export function hasHandedInAll(livePathway: LivePathway): boolean {
  const { pathway, progress, courseMap } = livePathway;
  const handedIn = undecidedWorkOf(livePathway).map(({ id }) => id);
  return (
    courseMap.lessonsLeft === 0 &&
    pathway.requiredAssessmentIds.every((id) => progress.assessments[id]?.passedOn || handedIn.includes(id))
  );
}
