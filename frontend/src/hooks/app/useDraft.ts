import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { z } from 'zod';
import { useToast } from '../../components/kit/Toast';
import { DRAFTS_FOLDER } from '../../services/account/drafts';
import { readSaved } from '../../services/readSaved';
import { useLearner } from './useLearner';

/**
 * Work in progress that is saved on the device at every change. `draft` is undefined while it loads and
 * null when there is none. Saving null removes it. `name` may hold letters, digits, hyphens and underscores.
 */
export function useDraft<T>(name: string, schema: z.ZodType<T>) {
  const { store, queryClient } = useLearner();
  const toast = useToast();
  const { data: draft } = useQuery({
    queryKey: ['draft', name],
    async queryFn() {
      const saved = await readSaved(store, DRAFTS_FOLDER, name);
      return z.object({ v: z.literal(1), draft: schema }).safeParse(saved).data?.draft ?? null;
    },
    networkMode: 'always',
    staleTime: Infinity,
  });

  const save = useCallback(
    async (next: T | null) => {
      queryClient.setQueryData(['draft', name], next);
      const saving =
        next === null
          ? store.remove(DRAFTS_FOLDER, name)
          : store.write(DRAFTS_FOLDER, name, JSON.stringify({ v: 1, draft: next }));
      await saving.catch(toast.failure);
    },
    [store, queryClient, name, toast],
  );

  return { draft, save };
}
