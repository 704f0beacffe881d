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
  const { store, outbox } = useLearner();
  return useQuery({
    queryKey: ['unfinishedWork'],
    async queryFn() {
      // Signing out also erases what another tab has queued.
      await outbox.catchUp();
      return unfinishedWorkIn(await readDrafts(store));
    },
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
