import { mockDraftSchema } from '@stepwell/domain/exams/mockDraft';
import { writingPaperSchema } from '@stepwell/domain/exams/writingPaper';
import type { MockKey } from '../../navigation/params';
import { useDraft } from '../app/useDraft';

export const useMockDraft = ({ pathwayId, partId }: MockKey, subscribed = true) =>
  useDraft(`mock-${pathwayId}-${partId}`, mockDraftSchema, { subscribed });

export const useWritingPaperDraft = ({ pathwayId, partId }: MockKey, subscribed = true) =>
  useDraft(`writing-${pathwayId}-${partId}`, writingPaperSchema, { subscribed });
