import type { AssessmentOutline, CourseOutline } from '../courses/outline';
import { conceptRefs, type AttemptEvent } from '../progress/event';
import type { Attempt } from './attempt';

/** A passed quiz does not show a skill whose own questions were mostly missed. */
const SHOWS_A_SKILL = 0.5;

/** Quizzes and scenarios move mastery, once each. Self-recorded work and a doubtful mark do not. */
function conceptScoresOf(attempt: Attempt, { conceptIds }: AssessmentOutline): Record<string, number> {
  const { mark, type, score, status, reviewReason } = attempt;
  if (mark?.kind === 'quiz') {
    return Object.fromEntries(mark.concepts.map(({ id, right, outOf }) => [id, right / outOf]));
  }
  const movedBeforeDispute = reviewReason === 'disputed';
  if (type !== 'scenario' || score === null || status === 'needsReview' || movedBeforeDispute) return {};
  return Object.fromEntries(conceptIds.map((id) => [id, score / 100]));
}

/** What an attempt earns, as it stands after marking or after a manager's decision. */
export function attemptEventOf(
  attempt: Attempt,
  outline: CourseOutline,
  assessment: AssessmentOutline,
): AttemptEvent {
  const passed = attempt.status === 'passed';
  const conceptScores = conceptScoresOf(attempt, assessment);
  const shows = (id: string) => attempt.type !== 'quiz' || (conceptScores[id] ?? 0) > SHOWS_A_SKILL;
  const shownIds = passed ? assessment.conceptIds.filter(shows) : [];
  return {
    type: 'attempt',
    id: `${attempt.decision ? 'decided' : 'marked'}-${attempt.id}`,
    at: attempt.submittedAt,
    localDate: attempt.localDate,
    pathwayId: attempt.pathwayId,
    concepts: conceptRefs(outline, [...Object.keys(conceptScores), ...shownIds]),
    shownIds,
    assessmentId: assessment.id,
    assessmentType: assessment.type,
    attemptNumber: attempt.number,
    score: attempt.status === 'needsReview' ? null : attempt.score,
    passed,
    conceptScores,
  };
}
