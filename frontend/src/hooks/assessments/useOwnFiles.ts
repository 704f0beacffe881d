import { attemptPath, ATTEMPTS, hasAcceptedFiles, type Attempt } from '@stepwell/domain/assessments/attempt';
import { deleteEvidence } from '@stepwell/domain/assessments/callables';
import { evidencePath, filesIn, type EvidenceFile } from '@stepwell/domain/assessments/evidence';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { collectionKey, documentKey } from '../../services/account/queryCache';
import { EVIDENCE_FOLDER } from '../../services/assessments/sending';
import { shareFileAt } from '../../services/device/share';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** How to reach evidence files. A learner and their manager do it differently. */
export interface FileAccess {
  addressOf(file: EvidenceFile): Promise<string>;
  open(file: EvidenceFile): Promise<void>;
}

/** The device's copy where there is one, and otherwise the server's. */
export function useOwnFiles(): FileAccess {
  const { uid, store, online } = useLearner();
  const { files } = useServices();
  async function addressOf({ id }: EvidenceFile) {
    const here = await store.fileUri(EVIDENCE_FOLDER, id);
    if (!here && !online.get()) throw new Failure('offline', MESSAGES.offline);
    return here ?? files.addressOf(evidencePath(uid, id));
  }
  return { addressOf, open: async (file) => shareFileAt(await addressOf(file), file) };
}

/** Frees the room that PDFs take once the server has them. Photos are small, and stay for offline previews. */
export function useFreeSentFiles(attempt: Attempt): void {
  const { store } = useLearner();
  useEffect(() => {
    if (!hasAcceptedFiles(attempt)) return;
    for (const { id, mime } of filesIn(attempt.evidence)) {
      if (mime === 'application/pdf') void store.remove(EVIDENCE_FOLDER, id);
    }
  }, [attempt, store]);
}

export function useDeleteFiles({ id, evidence }: Attempt) {
  const { server, store, queryClient } = useLearner();
  return useMutation({
    async mutationFn() {
      await server.call(deleteEvidence, { attemptId: id });
      await Promise.all([
        ...filesIn(evidence).map((file) => store.remove(EVIDENCE_FOLDER, file.id)),
        queryClient.invalidateQueries({ queryKey: collectionKey(ATTEMPTS) }),
        queryClient.invalidateQueries({ queryKey: documentKey(attemptPath(id)) }),
      ]);
    },
  });
}
