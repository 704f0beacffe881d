import type { AssessmentOutline } from '../courses/outline';
import type { Pathway } from '../pathways/pathway';
import type { PathwayProgress } from '../progress/state';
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

/** A scenario that was passed as practice was never held for a sign-off, so it is done again once a team requires it. */
export function withoutPracticePasses(
  results: PathwayProgress['assessments'],
  newlyRequired: AssessmentOutline[],
) {
  const reopened = newlyRequired.flatMap(({ id, type }) => {
    const result = results[id];
    if (type !== 'scenario' || !result?.passedOn) return [];
    return [[id, { attempts: result.attempts, bestScore: null, passedOn: null }] as const];
  });
  return { ...results, ...Object.fromEntries(reopened) };
}
