import type { Bundle } from '@stepwell/domain/downloads/bundles';
import { tallyOf } from '@stepwell/domain/downloads/tally';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { downloadBundle, fileNameOf } from '../../services/downloads/bundles';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useRemoval } from './useRemoval';

export type BundleState = ReturnType<typeof useBundle>;

/** One download that the learner controls. It carries on when they leave the screen, and is found again by `name`. */
export function useBundle(name: string, livePathway: LivePathway, bundle: Bundle) {
  const { pathway } = livePathway;
  const learner = useLearner();
  const sizes = useObservable(learner.downloads.sizes);
  const mutationKey = ['download', pathway.id, name];
  const { mutate } = useMutation({
    mutationKey,
    // Stopping shows at once, though the request in flight still finishes and is kept.
    mutationFn: ({ signal }: AbortController) =>
      Promise.race([
        downloadBundle(learner, livePathway, bundle, signal),
        new Promise((stopped) => signal.addEventListener('abort', stopped)),
      ]),
  });
  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  const names = new Set(bundle.own.map((file) => fileNameOf(pathway, file)));
  return {
    ...tallyOf(bundle.own, (file) => sizes.get(fileNameOf(pathway, file))),
    busy: latest?.status === 'pending',
    error: latest?.error,
    start: () => mutate(new AbortController()),
    stop: () => latest?.variables instanceof AbortController && latest.variables.abort(),
    removal: useRemoval((file) => names.has(file)),
  };
}
