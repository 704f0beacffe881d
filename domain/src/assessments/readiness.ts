import { isWeak } from '../adaptation/revision';
import type { AssessmentOutline } from '../courses/outline';
import type { LivePathway } from '../pathways/livePathway';
import { lessonsCovered } from '../pathways/nextAssessment';
import type { Progress } from '../progress/state';

export interface Readiness {
  level: 'notStarted' | 'learning' | 'revise' | 'ready';
  /** The share of its lessons that are behind the learner. */
  covered: number;
  /** Concepts on which recent practice was more wrong than right. */
  weakIds: string[];
}

/** Advice only: an assessment can be taken at any time. */
export function readinessFor(
  livePathway: Pick<LivePathway, 'courseMap'>,
  assessment: AssessmentOutline,
  concepts: Progress['concepts'],
): Readiness {
  const covered = lessonsCovered(livePathway, assessment);
  const weakIds = assessment.conceptIds.filter((id) => concepts[id] && isWeak(concepts[id].memory.practice));
  if (covered < 1) return { level: covered === 0 ? 'notStarted' : 'learning', covered, weakIds };
  return { level: weakIds.length > 0 ? 'revise' : 'ready', covered, weakIds };
}
