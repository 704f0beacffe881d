import { withNoteAsEvidence, workDraftSchema } from '@stepwell/domain/account/draftSchemas';
import { quizDraftSchema } from '@stepwell/domain/assessments/quizDraft';
import { hashText } from '@stepwell/domain/core/random';
import { useDraft } from '../app/useDraft';
import type { AssessmentKey } from '../../navigation/params';

// Hashed, because the two ids together can be too long for a file's name.
const nameOf = ({ pathwayId, assessmentId }: AssessmentKey) =>
  `attempt-${pathwayId}-${hashText(assessmentId)}`;

export const useQuizDraft = (ids: AssessmentKey) => useDraft(nameOf(ids), quizDraftSchema);
export const useWorkDraft = (ids: AssessmentKey) =>
  useDraft(nameOf(ids), workDraftSchema.transform(withNoteAsEvidence));
