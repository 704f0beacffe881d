import { observable, type Observable } from '../observable';
import type { OutboxItem } from './item';

/** Work that is sent within this is never mentioned. */
export const MOMENT_MS = 3000;

/** Turns true once any one item has waited more than a moment, and false when nothing waits. */
export function watchForDelay(items: Observable<readonly OutboxItem[]>): Observable<boolean> {
  const delayed = observable(false);
  let timedId: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function timeOldest() {
    const oldest = items.get().find(({ refusal }) => refusal === null);
    if (oldest?.id === timedId) return;
    timedId = oldest?.id;
    clearTimeout(timer);
    if (oldest) timer = setTimeout(() => delayed.set(true), MOMENT_MS);
    else delayed.set(false);
  }

  timeOldest();
  items.subscribe(timeOldest);
  return delayed;
}
