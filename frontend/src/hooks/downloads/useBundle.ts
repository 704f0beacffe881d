import type { Bundle } from '@stepwell/domain/downloads/bundles';
import { tallyOf } from '@stepwell/domain/downloads/tally';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { fileNameOf } from '../../services/downloads/bundles';
import { chosenDownload } from '../../services/downloads/chosen';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useRemoval } from './useRemoval';

export type BundleState = ReturnType<typeof useBundle>;

/** One download that the learner controls. It carries on when they leave the screen, and is found again by `name`. */
export function useBundle(name: string, livePathway: LivePathway, bundle: Bundle) {
  const { pathway } = livePathway;
  const learner = useLearner();
  const sizes = useObservable(learner.downloads.sizes);
  const id = `${pathway.id}.${name}`;
  const download = chosenDownload(learner, livePathway, id, bundle);
  const { mutate } = useMutation(download);
  const latest = useMutationState({ filters: { mutationKey: download.mutationKey } }).at(-1);
  const busy = latest?.status === 'pending';
  const writing = useObservable(learner.downloads.unfinished)[id]?.writing;
  const names = new Set(bundle.own.map((file) => fileNameOf(pathway, file)));
  return {
    ...tallyOf(bundle.own, (file) => sizes.get(fileNameOf(pathway, file))),
    busy,
    writing: busy ? writing : undefined,
    error: latest?.error,
    start: () => mutate(new AbortController()),
    stop: () => latest?.variables instanceof AbortController && latest.variables.abort(),
    removal: useRemoval((file) => names.has(file)),
  };
}
