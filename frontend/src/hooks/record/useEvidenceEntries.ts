import {
  entryPath,
  EVIDENCE_ENTRIES,
  evidenceEntrySchema,
  fileEvidence,
  type EntryDraft,
  type EvidenceEntry,
} from '@stepwell/domain/assessments/evidenceEntry';
import { localDateOf } from '@stepwell/domain/core/dates';
import { Failure } from '@stepwell/domain/core/failure';
import { useMutation } from '@tanstack/react-query';
import { collectionKey } from '../../services/account/queryCache';
import { EVIDENCE_FOLDER, uploadSteps } from '../../services/assessments/sending';
import { callStep, pathsOf } from '../../services/outbox/item';
import type { ListQuery } from '../../services/services';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useOwnCollection } from '../app/useOwnData';

const MOST_ENTRIES = 200;
const ENTRIES: ListQuery = { limit: MOST_ENTRIES };
const FULL = `Your record holds ${MOST_ENTRIES} entries. Remove one to make room. This one is kept here until then.`;
const STILL_SENDING = 'This is still being sent. You can remove it once it has arrived.';

/** Newest first. If the server's cannot be read, the unsent ones are still given. */
export function useEvidenceEntries(): EvidenceEntry[] | undefined {
  const { data, error } = useOwnCollection(EVIDENCE_ENTRIES, ENTRIES, evidenceEntrySchema);
  const unsent = useObservable(useLearner().outbox.items)
    .flatMap(({ steps }) => steps)
    .flatMap((step) =>
      step.type === 'create' && step.path.startsWith(entryPath(''))
        ? evidenceEntrySchema.parse(step.data)
        : [],
    );
  return data || error ? [...(data ?? unsent)].sort((a, b) => b.addedAt - a.addedAt) : undefined;
}

/** The server's entries have never reached this device, and cannot now. */
export function useEntriesMissing(): boolean {
  const { data, error } = useOwnCollection(EVIDENCE_ENTRIES, ENTRIES, evidenceEntrySchema);
  return !data && !!error;
}

export function useAddEntry(pathwayId: string) {
  const { uid, outbox } = useLearner();
  const count = useEvidenceEntries()?.length ?? 0;
  return useMutation({
    async mutationFn(draft: EntryDraft) {
      if (count >= MOST_ENTRIES) throw new Failure('limit', FULL);
      const now = new Date();
      const entry: EvidenceEntry = {
        ...draft,
        v: 1,
        title: draft.title.trim(),
        pathwayId,
        addedAt: now.getTime(),
        localDate: localDateOf(now),
      };
      await outbox.add({
        label: entry.title,
        steps: [
          ...uploadSteps(uid, entry.evidence),
          { type: 'create', path: entryPath(entry.id), data: entry },
          callStep(fileEvidence, { entryId: entry.id, action: 'keep' }),
        ],
      });
    },
  });
}

export function useRemoveEntry({ id, evidence }: EvidenceEntry) {
  const { server, store, outbox, queryClient } = useLearner();
  return useMutation({
    async mutationFn() {
      if (outbox.items.get().flatMap(pathsOf).includes(entryPath(id)))
        throw new Failure('conflict', STILL_SENDING);
      await server.call(fileEvidence, { entryId: id, action: 'remove' });
      await Promise.all(evidence.map((item) => store.remove(EVIDENCE_FOLDER, item.id)));
      await queryClient.invalidateQueries({ queryKey: collectionKey(EVIDENCE_ENTRIES) });
    },
  });
}
