import { z } from 'zod';
import { writtenWorkSchema } from '../assessments/attempt';
import { withNote } from '../assessments/evidence';
import { idSchema } from '../core/fields';
import { profileChoicesSchema } from '../profile/profile';
import { sessionLogSchema } from '../progress/sessionLog';
import { searchTabSchema } from '../search/contract';

export const workDraftSchema = writtenWorkSchema.extend({
  /** The attempt's, chosen at the start so that handing it in twice stores it once. */
  id: idSchema,
  /** Version 1.0.0 kept an unfinished note here, apart from the evidence. */
  note: z.string(),
});
export type WorkDraft = z.infer<typeof workDraftSchema>;

export const withNoteAsEvidence = (draft: WorkDraft): WorkDraft =>
  draft.note
    ? {
        ...draft,
        note: '',
        evidence: withNote(draft.evidence, { id: draft.id, stepId: null, text: draft.note }),
      }
    : draft;

export const checkDraftSchema = sessionLogSchema.pick({ id: true, startedAt: true, answers: true });

export const careerDraftSchema = profileChoicesSchema.pick({ careerGoal: true, careerJobId: true });

export const recentSearchesSchema = z.array(z.object({ query: z.string(), tab: searchTabSchema }));
