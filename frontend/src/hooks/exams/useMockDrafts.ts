import { mockChoicesSchema, mockDraftSchema } from '@stepwell/domain/exams/mockDraft';
import type { MockKey } from '../../navigation/params';
import { useDraft } from '../app/useDraft';

export const useMockDraft = ({ pathwayId, partId }: MockKey, subscribed = true) =>
  useDraft(`mock-${pathwayId}-${partId}`, mockDraftSchema, { subscribed });

/** As the learner last sat a mock on this device. */
export const useMockChoices = () => useDraft('mockChoices', mockChoicesSchema);
