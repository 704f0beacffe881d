import { sum } from '@stepwell/domain/core/numbers';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';

export function useDownloadedBytes(): number {
  return sum([...useObservable(useLearner().downloads.sizes).values()]);
}
