import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';

export function useDownloadedBytes(): number {
  return [...useObservable(useLearner().downloads.sizes).values()].reduce((sum, bytes) => sum + bytes, 0);
}
