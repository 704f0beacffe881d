import { useCallback } from 'react';
import { useToast } from '../../components/kit/Toast';
import type { DocumentData } from '../../services/services';
import { useLearner } from './useLearner';

/** Changes fields of one of the learner's own documents through the outbox. Resolves to whether it was kept. */
export function useSave() {
  const { outbox } = useLearner();
  const toast = useToast();
  return useCallback(
    async (label: string, path: string, data: DocumentData): Promise<boolean> => {
      try {
        await outbox.add({ label, steps: [{ type: 'merge', path, data }] });
        return true;
      } catch (error) {
        toast.failure(error);
        return false;
      }
    },
    [outbox, toast],
  );
}
