import { writtenWorkSchema } from '@stepwell/domain/assessments/attempt';
import { quizDraftSchema } from '@stepwell/domain/assessments/quizDraft';
import { idSchema } from '@stepwell/domain/core/fields';
import { hashText } from '@stepwell/domain/core/random';
import { z } from 'zod';
import { useDraft } from '../app/useDraft';
import type { AssessmentKey } from '../../navigation/params';

const workDraftSchema = writtenWorkSchema.extend({
  /** The attempt's, chosen at the start so that handing it in twice stores it once. */
  id: idSchema,
  /** A note that is still being written. */
  note: z.string(),
});
export type WorkDraft = z.infer<typeof workDraftSchema>;

// Hashed, because the two ids together can be too long for a file's name.
const nameOf = ({ pathwayId, assessmentId }: AssessmentKey) =>
  `attempt-${pathwayId}-${hashText(assessmentId)}`;

export const useQuizDraft = (ids: AssessmentKey) => useDraft(nameOf(ids), quizDraftSchema);
export const useWorkDraft = (ids: AssessmentKey) => useDraft(nameOf(ids), workDraftSchema);
