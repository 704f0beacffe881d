import { isFailure } from '@stepwell/domain/core/failure';
import { useQuery } from '@tanstack/react-query';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** For someone who is signed in and has no records: whether that is because deleting them was cut short. */
export function useHalfDeleted() {
  const { auth } = useServices();
  const { store } = useLearner();
  const { data, isLoading } = useQuery({
    queryKey: ['halfDeleted'],
    queryFn: () =>
      auth.isBeingDeleted().catch(async (error) => {
        // With no records and no sign-in, the account was deleted on another device.
        if (isFailure(error, 'signedOut')) await store.erase();
        throw error;
      }),
    retry: false,
  });
  return { halfDeleted: data === true, checking: isLoading };
}
