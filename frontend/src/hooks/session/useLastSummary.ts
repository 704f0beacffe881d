import { sessionSummarySchema } from '@stepwell/domain/session/summary';
import { useDraft } from '../app/useDraft';

/** The latest summary is kept on the device, so that its screen survives a restart. */
export function useLastSummary() {
  const { draft: summary, save: saveSummary } = useDraft('session-summary', sessionSummarySchema);
  return { summary, saveSummary };
}
