import type { AssessmentOutline } from '../courses/outline';
import type { LivePathway } from './livePathway';

/** The share of an assessment's lessons that are behind the learner, from 0 to 1. */
export function lessonsCovered(
  { courseMap }: Pick<LivePathway, 'courseMap'>,
  { conceptIds }: AssessmentOutline,
): number {
  const lessons = courseMap.modules
    .flatMap((module) => module.lessons)
    .filter(({ conceptId }) => conceptIds.includes(conceptId));
  return lessons.filter(({ state }) => state !== 'toLearn').length / Math.max(1, lessons.length);
}

/** The first that is not passed yet. Those that the pathway requires come before the rest. */
export function nextAssessment({ courseMap, progress, pathway }: LivePathway): AssessmentOutline | null {
  const left = courseMap.modules
    .flatMap(({ assessments }) => assessments)
    .filter(({ id }) => !progress.assessments[id]?.passedOn);
  return left.find(({ id }) => pathway.requiredAssessmentIds.includes(id)) ?? left[0] ?? null;
}
