import { useQuery } from '@tanstack/react-query';
import { useLearner } from '../app/useLearner';
import { useServices } from '../app/useServices';

/** For someone who is signed in and has no records: whether that is because deleting them was cut short. */
export function useHalfDeleted() {
  const { auth } = useServices();
  const { store } = useLearner();
  const { data, isLoading } = useQuery({
    queryKey: ['halfDeleted'],
    async queryFn() {
      const isBeingDeleted = await auth.isBeingDeleted();
      // Deletion may have begun on another device, and it cannot be undone.
      if (isBeingDeleted) await store.erase();
      return isBeingDeleted;
    },
    retry: false,
  });
  return { halfDeleted: data === true, checking: isLoading };
}
