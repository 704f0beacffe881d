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

// A saved copy can be in an older shape. Throwing while drawing would stop the read that replaces it.
const UNREADABLE = new Failure('unavailable', MESSAGES.ourFault);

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
  const record = useMemo(() => document && schema.safeParse(document).data, [document, schema]);
  const loading = loadingOf(query, record);
  return document && !record && !query.isFetching
    ? { ...loading, error: loading.error ?? UNREADABLE }
    : loading;
}

/** The same for a collection. `wanted` must keep its identity between renders, and the order is the caller's to set. */
export function useOwnCollection<S extends z.ZodType>(
  path: string,
  wanted: ListQuery,
  schema: S,
): Loading<z.output<S>[]> {
  const { uid, server } = useLearner();
  const steps = useUnsentSteps();
  const query = useQuery({
    queryKey: collectionKey(path, wanted),
    queryFn: () => server.list(ownPath(uid, path), wanted),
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
