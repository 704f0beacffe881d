import { eventKeyOf } from '@stepwell/domain/progress/event';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { sessionLogPath } from '@stepwell/domain/progress/sessionLog';
import { NO_PROGRESS, progressSchema, type Progress } from '@stepwell/domain/progress/state';
import { syncProgress, withChanges } from '@stepwell/domain/progress/sync';
import { observable, type Observable } from '../observable';
import { pathsOf, type OutboxItem } from '../outbox/item';
import { readSaved } from '../readSaved';
import type { DeviceStore, Server } from '../services';

const FILE = ['saved', 'progress'] as const;

/** The device's copy of what the server has counted. After the first time, it fetches only what changed. */
export async function openProgressCopy(store: DeviceStore, server: Pick<Server, 'call'>) {
  const saved = await readSaved(store, ...FILE);
  // It is only a copy, so one that cannot be read is fetched again.
  const confirmed = observable(progressSchema.safeParse(saved).data ?? NO_PROGRESS);

  async function sync(logId?: string): Promise<void> {
    const { changes } = await server.call(syncProgress, {
      sinceRevision: confirmed.get().summary.revision,
      logId,
    });
    const next = withChanges(confirmed.get(), changes);
    if (next === confirmed.get()) return;
    confirmed.set(next);
    await store.write(...FILE, JSON.stringify(next));
  }

  /** Fetches what a sent item earned. It fails, with the server's reason, if a session could not be counted. */
  async function collect({ event, steps }: OutboxItem): Promise<void> {
    await sync();
    if (event && confirmed.get().summary.recentEventIds.includes(eventKeyOf(event))) return;
    const logs = sessionLogPath('');
    for (const path of pathsOf({ steps })) if (path.startsWith(logs)) await sync(path.slice(logs.length));
  }

  return { confirmed, refresh: () => sync(), collect };
}

/** What the learner sees: the server's count, with their unsent work run through the same reducer. */
export function withUnsentWork(
  confirmed: Observable<Progress>,
  outboxItems: Observable<readonly OutboxItem[]>,
): Observable<Progress> {
  const current = () =>
    outboxItems
      .get()
      .reduce(
        (progress, { event, refusal }) => (event && !refusal ? applyEvent(progress, event) : progress),
        confirmed.get(),
      );
  const shown = observable(current());
  for (const source of [confirmed, outboxItems]) source.subscribe(() => shown.set(current()));
  return shown;
}
