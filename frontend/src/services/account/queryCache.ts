import { isFailure } from '@stepwell/domain/core/failure';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { pathsOf, type OutboxItem } from '../outbox/item';
import { collectionAfter, documentAfter } from '../outbox/overlay';
import type { DeviceStore, DocumentData, ListQuery } from '../services';
import { openSavedQueries } from './savedQueries';

const FOLDER = 'saved';
const FILE = 'queries';
/** Of the file as a whole. Raising it empties the cache, which leaves an offline learner with nothing to open. */
const CACHE_VERSION = '1';
const FRESH_MS = 30_000;

export const documentKey = (path: string) => ['document', path] as const;
export const collectionKey = (path: string, query?: ListQuery) =>
  ['collection', path, ...(query ? [query] : [])] as const;

/** One account's server reads. Those marked `meta: { keep: true }` are saved on the device, and never expire. */
export async function openQueryCache(store: DeviceStore) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        gcTime: Infinity,
        retry: (failures, error) =>
          failures < 1 && [error, error.cause].some((one) => isFailure(one, 'offline')),
      },
      // An action that needs a connection says so at once, and does not wait for one.
      mutations: { networkMode: 'always' },
    },
  });
  const options: PersistQueryClientOptions = {
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.keep === true && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: FILE,
      throttleTime: 200,
      deserialize: openSavedQueries,
      storage: {
        getItem: (name) => store.read(FOLDER, name),
        setItem: (name, text) => store.write(FOLDER, name, text),
        removeItem: (name) => store.remove(FOLDER, name),
      },
    }),
  };
  // It is only a copy, so a damaged file must not stop the account from opening.
  await persistQueryClientRestore(options).catch(() => {});
  // Saved data shows at once, and each start also checks it against the server.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const persistClient = (client: unknown) => store.write(FOLDER, FILE, JSON.stringify(client));
  return {
    queryClient,
    /** Skips the persister's delay. A full disk loses only this copy, so it is not an error. */
    saveNow: () =>
      persistQueryClientSave({ ...options, persister: { ...options.persister, persistClient } }).catch(
        () => {},
      ),
    close: persistQueryClientSubscribe(options),
  };
}

/** Moves a sent item's changes into the cache, so nothing flickers when it leaves the outbox. */
export function absorbSent(queryClient: QueryClient, item: OutboxItem): void {
  const { steps } = item;
  // A change can lose to a later one from another device.
  const mayDiffer = item.earns || steps.some(({ type }) => type === 'call' || type === 'merge');
  for (const path of new Set(pathsOf(item))) {
    const collection = path.slice(0, path.lastIndexOf('/'));
    const isNew = steps.some((step) => 'data' in step && step.path === path && step.data.v !== undefined);
    queryClient.setQueryData<DocumentData | null>(documentKey(path), (document) =>
      document === undefined && !(isNew && queryClient.getQueryState(documentKey(path)))
        ? undefined
        : documentAfter(steps, path, document ?? null),
    );
    for (const [key, documents] of queryClient.getQueriesData<Record<string, DocumentData>>({
      queryKey: collectionKey(collection),
    })) {
      if (documents)
        queryClient.setQueryData(key, collectionAfter(steps, collection, key[2] as ListQuery, documents));
    }
    // A read that began before the write could still answer with the old document.
    for (const queryKey of [documentKey(path), collectionKey(collection)]) {
      if (mayDiffer || queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
    }
  }
}
