import { withNoteAsEvidence, workDraftSchema } from '@stepwell/domain/account/draftSchemas';
import { quizDraftSchema } from '@stepwell/domain/assessments/quizDraft';
import { stagedDraftSchema, writingPlanSchema } from '@stepwell/domain/assessments/scenarioDrafts';
import { hashText } from '@stepwell/domain/core/random';
import type { AssessmentOutline } from '@stepwell/domain/courses/outline';
import { useDraft } from '../app/useDraft';
import type { AssessmentKey } from '../../navigation/params';

const openedWork = workDraftSchema.transform(withNoteAsEvidence);

// Hashed, because the two ids together can be too long for a file's name.
const nameOf = ({ pathwayId, assessmentId }: AssessmentKey, kind = 'attempt') =>
  `${kind}-${pathwayId}-${hashText(assessmentId)}`;

export const useQuizDraft = (ids: AssessmentKey) => useDraft(nameOf(ids), quizDraftSchema);
export const useWorkDraft = (ids: AssessmentKey) => useDraft(nameOf(ids), openedWork);
export const useStagedDraft = (ids: AssessmentKey) => useDraft(nameOf(ids), stagedDraftSchema);
export const useWritingPlan = (ids: AssessmentKey) => useDraft(nameOf(ids, 'writingPlan'), writingPlanSchema);

export function useAnyDraft(ids: AssessmentKey, { type, form }: AssessmentOutline, subscribed = true) {
  const ofWork = form === 'staged' ? stagedDraftSchema : openedWork;
  const schema = type === 'quiz' ? quizDraftSchema : ofWork;
  return useDraft<unknown>(nameOf(ids), schema, { subscribed }).draft;
}
