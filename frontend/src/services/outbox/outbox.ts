import { isFailure } from '@stepwell/domain/core/failure';
import { observable } from '../observable';
import type { DeviceStore } from '../services';
import { newItem, openItem, pathsOf, type OutboxItem, type Step, type Work } from './item';

export const OUTBOX_FOLDER = 'outbox';

interface OutboxPorts {
  store: DeviceStore;
  newId: () => string;
  send: (step: Step, madeAt: OutboxItem['madeAt']) => Promise<void>;
  /** Brings the device's copy of the server up to date. The item stays until this succeeds, and this can refuse it. */
  settle: (item: OutboxItem) => Promise<void>;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** Everything that a learner writes is saved here first, and stays until the server has confirmed it. */
export async function openOutbox({ store, newId, send, settle }: OutboxPorts) {
  const items = observable<readonly OutboxItem[]>(await loadItems(store, await savedIds(store)));
  // Saves and removals run one at a time, so a slow save never brings back an item that was sent.
  let lastChange: Promise<unknown> = Promise.resolve();
  let lastRound: Promise<void> = Promise.resolve();
  let nextRound: Promise<void> | null = null;

  function inTurn(change: () => Promise<void>): Promise<void> {
    const result = lastChange.then(change);
    lastChange = result.catch(() => {});
    return result;
  }

  const has = (id: string) => items.get().some((item) => item.id === id);
  const save = (item: OutboxItem) => inTurn(() => store.write(OUTBOX_FOLDER, item.id, JSON.stringify(item)));
  const forget = (id: string) => items.set(items.get().filter((item) => item.id !== id));

  async function update(item: OutboxItem) {
    if (!has(item.id) || item.unreadable) return;
    items.set(items.get().map((other) => (other.id === item.id ? item : other)));
    // If the disk is full, the older copy only makes a restart repeat a step, which is safe.
    await save(item).catch(() => {});
  }

  async function discard(id: string) {
    await inTurn(() => store.remove(OUTBOX_FOLDER, id));
    forget(id);
  }

  /** Browser tabs share one store. This takes on what another has queued, and does not repeat what it has sent. */
  function catchUp(): Promise<void> {
    const savedBefore = items.get().map(({ id }) => id);
    return inTurn(async () => {
      const ids = await savedIds(store);
      const gone = savedBefore.filter((id) => !ids.includes(id));
      const added = await loadItems(
        store,
        ids.filter((id) => !has(id)),
      );
      if (gone.length + added.length === 0) return;
      const own = items.get().flatMap((item) => {
        if (!gone.includes(item.id)) return item;
        return item.refusal === null ? { ...item, stepsDone: item.steps.length } : [];
      });
      items.set([...added, ...own].sort(oldestFirst));
    });
  }

  async function deliver(waiting: OutboxItem): Promise<void> {
    let item = waiting;
    try {
      for (const step of item.steps.slice(item.stepsDone)) {
        if (!has(item.id)) return;
        await send(step, item.madeAt);
        item = { ...item, stepsDone: item.stepsDone + 1 };
        await update(item);
      }
      await settle(item);
    } catch (error) {
      if (!isFailure(error, 'forbidden', 'invalid', 'notFound', 'conflict')) throw error;
      return update({ ...item, refusal: error.message });
    }
    await discard(item.id);
  }

  /** Oldest first. An item that the server cannot take yet holds back only later work on the same documents. */
  async function sendAll() {
    await catchUp().catch(() => {});
    const heldPaths = new Set<string>();
    for (const item of items.get().filter(({ refusal }) => refusal === null)) {
      const paths = pathsOf(item);
      try {
        if (!paths.some((path) => heldPaths.has(path))) {
          await deliver(item);
          continue;
        }
      } catch (error) {
        if (isFailure(error, 'offline', 'signedOut')) return;
      }
      paths.forEach((path) => heldPaths.add(path));
    }
  }

  /** Resolves once everything now waiting has had a try. It never rejects: what fails stays in `items`. */
  function flush(): Promise<void> {
    nextRound ??= lastRound = lastRound.then(() => {
      nextRound = null;
      return sendAll();
    });
    return nextRound;
  }

  return {
    items,
    flush,
    catchUp,
    discard,
    /** Shows the work at once, and resolves to its id when it is safe on the device. It never waits for the network. */
    async add(work: Work): Promise<string> {
      const sequence = (items.get().at(-1)?.sequence ?? 0) + 1;
      const item = newItem(work, newId(), sequence);
      items.set([...items.get(), item]);
      await save(item).catch((error) => {
        forget(item.id);
        throw error;
      });
      void flush();
      return item.id;
    },
    async retry(item: OutboxItem) {
      await update({ ...item, refusal: null });
      await flush();
    },
  };
}

const oldestFirst = (a: OutboxItem, b: OutboxItem) => a.sequence - b.sequence;

const savedIds = async (store: DeviceStore) => (await store.list(OUTBOX_FOLDER)).map(({ name }) => name);

async function loadItems(store: DeviceStore, ids: string[]): Promise<OutboxItem[]> {
  const loading = ids.map(async (id) => {
    const text = await store.read(OUTBOX_FOLDER, id);
    return text === null ? [] : openItem(id, text);
  });
  return (await Promise.all(loading)).flat().sort(oldestFirst);
}
