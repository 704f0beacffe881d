import { sizeInWords } from '@stepwell/domain/core/bytes';
import { sumBy } from '@stepwell/domain/core/numbers';
import { useToast } from '../../components/kit/Toast';
import { forgetDownloadsOf } from '../../services/downloads/chosen';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useKeptFiles } from './useDownloadAhead';

/** Removes the downloads that match, except those of the next sessions. */
export function useRemoval(matches: (name: string) => boolean) {
  const learner = useLearner();
  const { downloads } = learner;
  const kept = useKeptFiles();
  const toast = useToast();
  const files = [...useObservable(downloads.sizes)].filter(([name]) => matches(name));
  const going = files.filter(([name]) => !kept.has(name));
  const names = going.map(([name]) => name);
  const bytes = sumBy(going, ([, size]) => size);
  return {
    bytes,
    keepsSome: going.length < files.length,
    remove: () =>
      Promise.all([downloads.remove(names), forgetDownloadsOf(learner, names)]).then(
        () => toast.show(`${sizeInWords(bytes)} removed from this device.`),
        toast.failure,
      ),
  };
}
export type Removal = ReturnType<typeof useRemoval>;
