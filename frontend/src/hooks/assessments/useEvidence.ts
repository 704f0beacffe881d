import type { Attempt } from '@stepwell/domain/assessments/attempt';
import { filesIn, withNote, type Evidence, type Note } from '@stepwell/domain/assessments/evidence';
import type { WorkDraft } from '@stepwell/domain/account/draftSchemas';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { pickFiles, type FileSource, type PickedFile } from '../../services/assessments/pickFiles';
import { prepareFile } from '../../services/assessments/prepareFile';
import { EVIDENCE_FOLDER } from '../../services/assessments/sending';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';
import type { Edit } from './useEditable';
import { useLostPhotos, type Picked } from './useLostPhotos';

type EvidenceDraft = Pick<WorkDraft, 'id' | 'evidence'>;
type StepId = Evidence['stepId'];

export type EvidenceEditor = ReturnType<typeof useEvidence>;

/** Adds to and removes from a draft's evidence. A file stays on this device until the work is handed in. */
export function useEvidence(
  { id: draftId, evidence: items }: EvidenceDraft,
  edit: Edit<EvidenceDraft>,
  earlier: readonly Attempt[],
  fileIdPrefix = '',
) {
  const { store } = useLearner();
  const { newId } = useServices();
  const add = (item: Evidence) => edit(({ evidence }) => ({ evidence: [...evidence, item] }));

  async function keep(picked: PickedFile, stepId: StepId, filesBefore: number) {
    const { uri, ...file } = await prepareFile(picked, filesBefore);
    const id = fileIdPrefix + newId();
    await store.keepFile(EVIDENCE_FOLDER, id, uri);
    add({ kind: 'file', id, stepId, ...file });
  }

  const mutationKey = ['evidence', draftId];
  // Files go on loading after Back, so an earlier visit to the screen may have begun this.
  const [loading] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Picked,
  });
  // One refused file does not stop the others.
  const keeping = useMutation({
    mutationKey,
    async mutationFn({ files, stepId }: Picked) {
      const refusals: unknown[] = [];
      for (const [place, file] of files.entries()) {
        const filesBefore = filesIn(items).length + place - refusals.length;
        await keep(file, stepId, filesBefore).catch((refusal) => refusals.push(refusal));
      }
      return refusals;
    },
  });
  const recoverably = useLostPhotos(draftId, keeping.mutate);
  const picking = useMutation({
    mutationFn: ({ source, stepId }: { source: FileSource; stepId: StepId }) =>
      recoverably(stepId, () => pickFiles(source)),
    onMutate() {
      keeping.reset();
      // Saved first, so that coming back opens this draft and not a new one.
      edit({});
    },
    onSuccess: (files, { stepId }) => keeping.mutate({ files, stepId }),
  });

  return {
    items,
    /** The step whose files are being made ready. Undefined when none are. */
    busyOn: loading?.stepId,
    /** Why the last files chosen for this step were not added. */
    refusalsFor(stepId: StepId): unknown[] {
      if (picking.error) return picking.variables.stepId === stepId ? [picking.error] : [];
      return keeping.variables?.stepId === stepId ? (keeping.data ?? []) : [];
    },
    addFiles: (source: FileSource, stepId: StepId) => picking.mutate({ source, stepId }),
    newNote: (stepId: StepId): Note => ({ id: newId(), stepId, text: '' }),
    writeNote: (note: Note) => edit(({ evidence }) => ({ evidence: withNote(evidence, note) })),
    remove(id: string) {
      picking.reset();
      keeping.reset();
      edit(({ evidence }) => ({ evidence: evidence.filter((item) => item.id !== id) }));
      const stillUsed = earlier.some(({ evidence }) => evidence.some((item) => item.id === id));
      if (!stillUsed) void store.remove(EVIDENCE_FOLDER, id);
    },
  };
}
