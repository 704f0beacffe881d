import { onlineManager } from '@tanstack/react-query';
import { observable } from '../observable';
import { watchForDelay } from '../outbox/delay';
import { openOutbox, type Outbox } from '../outbox/outbox';
import { keepRetrying } from '../outbox/retries';
import { stepSender } from '../outbox/sendStep';
import type { Services, SignedInUser } from '../services';
import { clockReader } from './clocks';
import { openConnection } from './connection';
import { draftKey, watchDrafts } from './drafts';
import { openDownloads } from '../downloads/downloads';
import { openProgressCopy, withUnsentWork } from './progressCopy';
import { absorbSent, openQueryCache } from './queryCache';
import { withRefusalFirst } from './refusalFirst';

export type Learner = Awaited<ReturnType<typeof openLearner>>;

/** Opens everything that belongs to one signed-in account on this device. It needs no network. */
export async function openLearner(services: Services, user: SignedInUser) {
  const { uid } = user;
  const store = services.openStore(uid);
  const connection = openConnection(uid, services.server, services.network);
  const { server, online, refused } = connection;
  const [cache, copy, downloads] = await Promise.all([
    openQueryCache(store),
    openProgressCopy(store, server),
    openDownloads(store, server),
  ]);

  /** How much of each file has been sent, from 0 to 1, by its storage path. */
  const uploads = observable<Record<string, number>>({});
  const onUploadProgress = (path: string, share: number) => uploads.set({ ...uploads.get(), [path]: share });

  const readClocks = clockReader(server);
  const send = stepSender({ uid, server, store, files: services.files, readClocks, onUploadProgress });
  const guarded = withRefusalFirst(server, send, () => outbox.items.get());
  const outbox: Outbox = await openOutbox({
    store,
    newId: services.newId,
    send: guarded.send,
    async settle(item) {
      if (item.earns) await copy.collect(item);
      absorbSent(cache.queryClient, item);
      await cache.saveNow();
    },
  });

  onlineManager.setEventListener((setOnline) => {
    setOnline(online.get());
    return online.subscribe(() => setOnline(online.get()));
  });
  const stopRetrying = keepRetrying(outbox, online);
  const stopFollowingDrafts = watchDrafts(store, (name) =>
    cache.queryClient.invalidateQueries({ queryKey: draftKey(name), refetchType: 'all' }),
  );

  return {
    ...user,
    store,
    server: guarded.server,
    online,
    refused,
    outbox,
    syncDelayed: watchForDelay(outbox.items),
    uploads,
    downloads,
    queryClient: cache.queryClient,
    progress: withUnsentWork(copy.confirmed, outbox.items),
    refreshProgress: copy.refresh,
    close() {
      stopRetrying();
      stopFollowingDrafts();
      cache.close();
      connection.close();
    },
  };
}
