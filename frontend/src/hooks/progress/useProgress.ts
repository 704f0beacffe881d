import type { Progress } from '@stepwell/domain/progress/state';
import { useQuery } from '@tanstack/react-query';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';

export const PROGRESS_KEY = ['progress'];

/** Everything that the learner has earned, unsent work included. */
export function useProgress(): Loading<Progress> {
  const { progress, refreshProgress } = useLearner();
  const current = useObservable(progress);
  // The query only records that this device has synced at least once, and decides when to sync again.
  const synced = useQuery({
    queryKey: PROGRESS_KEY,
    queryFn: () => refreshProgress().then(() => true),
    meta: { keep: true },
  });
  return loadingOf(synced, synced.data ? current : undefined);
}
