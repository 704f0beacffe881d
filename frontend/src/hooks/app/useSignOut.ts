import { useMutation } from '@tanstack/react-query';
import { useLearner } from './useLearner';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export function useUnsentWork() {
  return useObservable(useLearner().outbox.items);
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
