import { sizeInWords } from '@stepwell/domain/core/bytes';
import { sumBy } from '@stepwell/domain/core/numbers';
import { useToast } from '../../components/kit/Toast';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useKeptFiles } from './useDownloadAhead';

/** Removes the downloads that match, except those of the next sessions. */
export function useRemoval(matches: (name: string) => boolean) {
  const { downloads } = useLearner();
  const kept = useKeptFiles();
  const toast = useToast();
  const files = [...useObservable(downloads.sizes)].filter(([name]) => matches(name));
  const going = files.filter(([name]) => !kept.has(name));
  const bytes = sumBy(going, ([, size]) => size);
  return {
    bytes,
    keepsSome: going.length < files.length,
    remove: () =>
      downloads
        .remove(going.map(([name]) => name))
        .then(() => toast.show(`${sizeInWords(bytes)} removed from this device.`), toast.failure),
  };
}
export type Removal = ReturnType<typeof useRemoval>;
