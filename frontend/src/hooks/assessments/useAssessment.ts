import { Failure } from '@stepwell/domain/core/failure';
import { assessmentsOf, type AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { Journey } from '@stepwell/domain/pathways/journey';
import type { Loading } from '../app/loading';
import { useJourney } from '../pathways/usePathways';

const NOT_FOUND = new Failure('notFound', 'That assessment is not part of this pathway.');

export interface AssessmentKey {
  pathwayId: string;
  assessmentId: string;
}

/** One assessment on one of the learner's pathways. */
export interface Setting {
  ids: AssessmentKey;
  journey: Journey;
  assessment: AssessmentOutline;
}

export function useAssessment({ pathwayId, assessmentId }: AssessmentKey): Loading<Setting> {
  const { data: journey, error, refetch } = useJourney(pathwayId);
  const assessment = journey && assessmentsOf(journey.outline).find(({ id }) => id === assessmentId);
  return {
    data: assessment && { ids: { pathwayId, assessmentId }, journey, assessment },
    error: journey && !assessment ? NOT_FOUND : error,
    refetch,
  };
}

export function nextNumberOf({ journey, assessment }: Setting): number {
  return (journey.progress.assessments[assessment.id]?.attempts ?? 0) + 1;
}
