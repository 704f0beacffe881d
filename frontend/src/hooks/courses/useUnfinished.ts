import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';

/** Looks up how far the server has got with whatever a query is waiting for it to write. */
export function useUnfinished() {
  const unfinished = useObservable(useLearner().downloads.unfinished);
  return ({ queryKey }: { queryKey: QueryKey }) => unfinished[hashKey(queryKey)] ?? {};
}
