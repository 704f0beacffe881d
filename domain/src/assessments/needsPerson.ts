import type { Pathway } from '../pathways/pathway';
import type { ReviewReason, Verdict } from './attempt';

/** A team's record depends on this assessment. */
export const countsForTeam = (
  { assignment, requiredAssessmentIds }: Pick<Pathway, 'assignment' | 'requiredAssessmentIds'>,
  assessmentId: string,
) => assignment !== null && requiredAssessmentIds.includes(assessmentId);

/** A pass proves nothing to a team once its answers could be copied, so a person must sign it off. */
export function heldForSignOff<Judged extends Verdict>(verdict: Judged, reviewReason: ReviewReason): Judged {
  return verdict.status === 'passed' ? { ...verdict, status: 'needsReview', reviewReason } : verdict;
}
