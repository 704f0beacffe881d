import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useToast } from '../../components/kit/Toast';
import { draftKey, openDraft, saveDraft } from '../../services/account/drafts';
import { useLearner } from './useLearner';

/**
 * Work in progress that is saved on the device at every change. `draft` is undefined while it loads and
 * null when there is none. Saving null removes it. `name` may hold letters, digits, hyphens and underscores.
 * A caller that is not `subscribed` is not drawn again by a save.
 */
export function useDraft<T>(name: string, schema: z.ZodType<T>, { subscribed = true } = {}) {
  const { store, outbox, queryClient } = useLearner();
  const toast = useToast();
  const { data: draft } = useQuery({
    queryKey: draftKey(name),
    queryFn: () => openDraft({ store, outbox }, name, schema),
    networkMode: 'always',
    staleTime: Infinity,
    subscribed,
  });

  const save = useCallback(
    async (next: T | null) => {
      queryClient.setQueryData(draftKey(name), next);
      await saveDraft(store, name, next).catch(toast.failure);
    },
    [store, queryClient, name, toast],
  );

  const latest = () => queryClient.getQueryData<T | null>(draftKey(name));
  return { draft, latest, save };
}
