import { unfinishedWorkIn } from '@stepwell/domain/account/unfinishedWork';
import { useMutation, useQuery } from '@tanstack/react-query';
import { readDrafts } from '../../services/account/drafts';
import { useLearner } from './useLearner';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useUnsentWork() {
  return useObservable(useLearner().outbox.items);
}

/** The drafts that hold real work, in words. */
export function useUnfinishedWork() {
  const { store } = useLearner();
  return useQuery({
    queryKey: ['unfinishedWork'],
    queryFn: async () => unfinishedWorkIn(await readDrafts(store)),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
}

/** Leaves nothing of the account on this device. */
export function useSignOut() {
  const { auth } = useServices();
  const learner = useLearner();
  return useMutation({
    async mutationFn() {
      await learner.store.erase();
      learner.close();
      await auth.signOut();
    },
  });
}
