import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { collectionKey, documentKey } from '../../services/account/queryCache';
import { ownPath, type Step } from '../../services/outbox/item';
import { collectionAfter, documentAfter } from '../../services/outbox/overlay';
import type { ListQuery } from '../../services/services';
import { loadingOf, type Loading } from '../../utils/loading';
import { useLearner } from './useLearner';
import { useObservable } from './useObservable';

// Not thrown, because throwing while drawing would stop the read that replaces a damaged copy.
function unreadable({ issues }: z.ZodError): Failure {
  const isNewer = issues.some(({ message }) => message === MESSAGES.newerRecord);
  return new Failure('unavailable', isNewer ? MESSAGES.newerRecord : MESSAGES.ourFault);
}

function useUnsentSteps(): Step[] {
  const items = useObservable(useLearner().outbox.items);
  return useMemo(() => items.flatMap(({ steps, refusal }) => (refusal ? [] : steps)), [items]);
}

/** A document under `users/{uid}`, with unsent changes applied, or null if there is none. It is kept for offline use. */
export function useOwnDocument<S extends z.ZodType>(
  path: string | null,
  schema: S,
): Loading<z.output<S> | null> {
  const { uid, server } = useLearner();
  const steps = useUnsentSteps();
  const query = useQuery({
    queryKey: documentKey(path ?? 'none'),
    queryFn: path === null ? skipToken : () => server.read(ownPath(uid, path)),
    meta: { keep: true },
  });
  const document = useMemo(() => {
    if (path === null) return undefined;
    const current = documentAfter(steps, path, query.data ?? null);
    // A record made on this device is whole, and has its version, before the server has been asked.
    return current?.v === undefined ? query.data && null : current;
  }, [steps, path, query.data]);
  const parsed = useMemo(() => document && schema.safeParse(document), [document, schema]);
  const loading = loadingOf(query, parsed && parsed.data);
  return parsed?.error && !query.isFetching
    ? { ...loading, error: loading.error ?? unreadable(parsed.error) }
    : loading;
}

/** The same for a collection. `wanted` must keep its identity between renders, and the order is the caller's to set. */
export function useOwnCollection<S extends z.ZodType>(
  path: string,
  wanted: ListQuery,
  schema: S,
  enabled = true,
): Loading<z.output<S>[]> {
  const { uid, server } = useLearner();
  const steps = useUnsentSteps();
  const query = useQuery({
    queryKey: collectionKey(path, wanted),
    queryFn: () => server.list(ownPath(uid, path), wanted),
    enabled,
    meta: { keep: true },
  });
  const documents = useMemo(
    () => query.data && collectionAfter(steps, path, wanted, query.data),
    [steps, path, wanted, query.data],
  );
  const records = useMemo(
    () =>
      documents &&
      Object.values(documents)
        .map((document) => schema.safeParse(document).data)
        .filter((record) => record !== undefined),
    [documents, schema],
  );
  return loadingOf(query, records);
}
