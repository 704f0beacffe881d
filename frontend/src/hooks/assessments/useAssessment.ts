import { countsForTeam } from '@stepwell/domain/assessments/needsPerson';
import { Failure } from '@stepwell/domain/core/failure';
import { assessmentsOf, type AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import type { AssessmentKey } from '../../navigation/params';
import type { Loading } from '../../utils/loading';
import { useLivePathway } from '../pathways/usePathways';

const NOT_FOUND = new Failure('notFound', 'That assessment is not part of this pathway.');

/** One assessment on one of the learner's pathways. */
export interface AssessmentContext {
  ids: AssessmentKey;
  livePathway: LivePathway;
  assessment: AssessmentOutline;
}

export function useAssessment({ pathwayId, assessmentId }: AssessmentKey): Loading<AssessmentContext> {
  const { data: livePathway, error, refetch } = useLivePathway(pathwayId);
  const assessment = livePathway && assessmentsOf(livePathway.outline).find(({ id }) => id === assessmentId);
  return {
    data: assessment && { ids: { pathwayId, assessmentId }, livePathway, assessment },
    error: livePathway && !assessment ? NOT_FOUND : error,
    refetch,
  };
}

export function nextNumberOf({ livePathway, assessment }: Omit<AssessmentContext, 'ids'>): number {
  return (livePathway.progress.assessments[assessment.id]?.attempts ?? 0) + 1;
}

export const isAssigned = ({ livePathway }: AssessmentContext) => livePathway.pathway.assignment !== null;

export const isForTeam = ({ livePathway, assessment }: AssessmentContext) =>
  countsForTeam(livePathway.pathway, assessment.id);
