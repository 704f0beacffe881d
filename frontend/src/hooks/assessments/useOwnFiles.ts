import { hasAcceptedFiles, type Attempt } from '@stepwell/domain/assessments/attempt';
import { evidencePath, filesIn, type EvidenceFile } from '@stepwell/domain/assessments/evidence';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { useEffect } from 'react';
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
