import type { Attempt, AttemptStatus, ReviewReason } from '@stepwell/domain/assessments/attempt';
import type { Readiness } from '@stepwell/domain/assessments/readiness';
import { BASIS_NAMES, basisOf, isUnsignedPass } from '@stepwell/domain/assessments/basis';
import type { AssessmentOutline } from '@stepwell/domain/courses/outline';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';

export interface TagLook {
  label: string;
  hue: HueName;
  icon: IconName;
}

const STATUS_LOOKS: Record<AttemptStatus, TagLook> = {
  submitted: { label: 'Submitted', hue: 'neutral', icon: 'time' },
  marking: { label: 'Waiting for marking', hue: 'neutral', icon: 'time' },
  passed: { label: 'Passed', hue: 'good', icon: 'checkmark' },
  failed: { label: 'Not passed yet', hue: 'amber', icon: 'arrow-up' },
  needsReview: { label: 'Needs review', hue: 'blue', icon: 'eye' },
  notCounted: { label: 'Not counted', hue: 'neutral', icon: 'remove' },
};

export const SELF_MARKED: TagLook = { label: BASIS_NAMES.selfMarked, hue: 'pink', icon: 'person' };

export function lookOf(attempt: Pick<Attempt, 'type' | 'status'> & Partial<Attempt>): TagLook {
  const { status, decision, reviewReason } = attempt;
  const look = STATUS_LOOKS[status];
  if (isUnsignedPass(attempt)) return look;
  if (decision) return { ...look, label: status === 'passed' ? 'Signed off' : 'Returned' };
  if (status === 'passed' && basisOf(attempt) === 'selfMarked') return SELF_MARKED;
  if (reviewReason === 'noMarker') return { ...look, label: 'Ready to mark', icon: 'create' };
  if (status === 'passed' && basisOf(attempt) === 'self')
    return { ...look, label: 'Self-recorded', hue: 'teal' };
  return reviewReason === 'signOff' ? { ...look, label: 'Waiting for sign-off' } : look;
}

export const improveLabel = (form: AssessmentOutline['form']) =>
  form === 'writing' ? 'Redraft my answer' : 'Improve and resubmit';

export const READINESS_LOOKS: Record<Readiness['level'], TagLook & { advice: string }> = {
  notStarted: {
    label: 'Lessons first',
    hue: 'neutral',
    icon: 'book',
    advice: 'You have not had these lessons yet. If you know the subject, you can try it now.',
  },
  learning: {
    label: 'Partly ready',
    hue: 'blue',
    icon: 'trending-up',
    advice: 'You have had some of the lessons. You can finish them first, or try it now.',
  },
  revise: {
    label: 'Revise first',
    hue: 'amber',
    icon: 'refresh',
    advice: 'You have had every lesson. Some practice questions were hard, so a short revision may help.',
  },
  ready: {
    label: 'Ready',
    hue: 'accent',
    icon: 'flash',
    advice: 'You have covered everything in this assessment.',
  },
};

export const REVIEW_REASONS: Record<ReviewReason, string> = {
  lowConfidence: 'The marker was not sure about this answer.',
  inventedQuote: 'The marker gave credit for words that are not in the answer.',
  disagreement: 'This was marked twice, and the two marks did not agree.',
  declined: 'The marker would not mark this answer.',
  disputed: 'This mark has been queried.',
  noMarker: 'No AI model has marked this answer.',
  signOff: 'Assigned work is signed off by a person.',
  seenAnswers: 'The key points were shown after an earlier try, so a person checks this one.',
};
