import { conceptsOf } from '@stepwell/domain/courses/outline';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { logsOf } from '@stepwell/domain/session/log';
import { sessionSchema } from '@stepwell/domain/session/state';
import { useQuery } from '@tanstack/react-query';
import { openDraft, saveDraft } from '../../services/account/drafts';
import { useLearner } from '../app/useLearner';
import { useRecordSession } from '../progress/useRecordSession';

/** A study guide's session that 1.0.0 left open can never be opened again, so what it earned is sent now. */
export function useSendGuideSessions({ pathway, outline }: LivePathway): void {
  const { uid, store, outbox } = useLearner();
  const record = useRecordSession();
  useQuery({
    queryKey: ['guideSessions', pathway.id],
    async queryFn() {
      for (const name of [`session-${pathway.id}`, `lesson-${pathway.id}`, `revision-${outline.id}`]) {
        const session = await openDraft({ store, outbox }, name, sessionSchema);
        if (!session) continue;
        for (const log of logsOf(session, uid)) await record(log, { outline, pathway, questions: [] });
        await saveDraft(store, name, null);
      }
      return true;
    },
    enabled: conceptsOf(outline).every(({ keyPoints }) => !keyPoints),
    networkMode: 'always',
    staleTime: 'static',
  });
}
