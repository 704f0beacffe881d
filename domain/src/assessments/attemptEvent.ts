import { hashText } from '../core/random';
import type { AssessmentOutline, CourseOutline } from '../courses/outline';
import { conceptRefs, type AttemptEvent } from '../progress/event';
import type { Attempt } from './attempt';
import { basisOf } from './basis';
import { plainWordsOf } from './quotes';

/** A passed quiz does not show a skill whose own questions were mostly missed. */
const SHOWS_A_SKILL = 0.5;

/** Quizzes and scenarios move mastery. Self-recorded work, a learner's own mark and a doubtful one do not. */
function conceptScoresOf(attempt: Attempt, { conceptIds }: AssessmentOutline): Record<string, number> {
  const { mark, type, score, status, reviewReason } = attempt;
  if (mark?.kind === 'quiz' && mark.concepts.length > 0) {
    return Object.fromEntries(mark.concepts.map(({ id, right, outOf }) => [id, right / outOf]));
  }
  const movedBeforeDispute = reviewReason === 'disputed';
  const unchecked = status === 'needsReview' || mark?.kind === 'self';
  const isSelfRecorded = type === 'portfolio' || type === 'practical';
  if (isSelfRecorded || score === null || unchecked || movedBeforeDispute) return {};
  return Object.fromEntries(conceptIds.map((id) => [id, score / 100]));
}

/** A scenario in stages gives its answers away as it is played, so only the first go, or a sign-off, can show a skill. */
export const isReplay = ({ mark, number, decision }: Attempt) =>
  mark?.kind === 'staged' && number > 1 && !decision;

function skillsProvedBy(attempt: Attempt, { conceptIds }: AssessmentOutline, scores: Record<string, number>) {
  const { status, type, skillIds } = attempt;
  if (status !== 'passed' || isReplay(attempt)) return [];
  if (type === 'quiz') return conceptIds.filter((id) => (scores[id] ?? 0) > SHOWS_A_SKILL);
  return skillIds.length > 0 ? conceptIds.filter((id) => skillIds.includes(id)) : conceptIds;
}

function stepOf({ decision, mark, lookedAgain }: Attempt): string {
  if (decision) return 'decided';
  if (mark?.kind === 'self') return 'selfMarked';
  return lookedAgain ? 'remarked' : 'marked';
}

/** The same for the same words in any order, and for every go at a scenario in stages. */
const workKeyOf = ({ assessmentId, texts }: Attempt) =>
  hashText([assessmentId, ...[...new Set(plainWordsOf(texts.join(' ')))].sort()].join(' '));

/** What an attempt earns, as it stands after a marking or a manager's decision. */
export function attemptEventOf(
  attempt: Attempt,
  outline: CourseOutline,
  assessment: AssessmentOutline,
): AttemptEvent {
  const { status, score } = attempt;
  const passed = status === 'passed';
  const basis = basisOf(attempt);
  const conceptScores = conceptScoresOf(attempt, assessment);
  const conceptIds = skillsProvedBy(attempt, assessment, conceptScores);
  // As a best score, a high one that was barred from passing would read as a pass.
  const scoreCounts = passed || (status === 'failed' && (score ?? 0) < assessment.passMark);
  return {
    type: 'attempt',
    id: `${stepOf(attempt)}-${attempt.id}`,
    at: attempt.submittedAt,
    localDate: attempt.localDate,
    pathwayId: attempt.pathwayId,
    concepts: conceptRefs(outline, [...Object.keys(conceptScores), ...conceptIds]),
    shownIds: basis === 'selfMarked' ? [] : conceptIds,
    assessmentId: assessment.id,
    assessmentType: assessment.type,
    attemptNumber: attempt.number,
    score: scoreCounts && basis !== 'selfMarked' ? score : null,
    passed,
    conceptScores,
    proof: { basis, title: assessment.title, conceptIds },
    ...(attempt.type === 'scenario' && { workKey: workKeyOf(attempt) }),
  };
}
