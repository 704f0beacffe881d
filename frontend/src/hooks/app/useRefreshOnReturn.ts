import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsShowing } from '../../components/kit/useIsShowing';
import { collectionKey } from '../../services/account/queryCache';

const WHILE_OPEN_MS = 60_000;

/** Reads a collection again whenever this screen comes back into view, and each minute that it stays there. */
export function useRefreshOnReturn(collection: string): void {
  const queryClient = useQueryClient();
  const showing = useIsShowing();
  useEffect(() => {
    if (!showing) return;
    const refresh = () => {
      if (focusManager.isFocused())
        void queryClient.invalidateQueries({ queryKey: collectionKey(collection) }, { cancelRefetch: false });
    };
    refresh();
    const timer = setInterval(refresh, WHILE_OPEN_MS);
    return () => clearInterval(timer);
  }, [queryClient, collection, showing]);
}
