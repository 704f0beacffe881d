import type { Observable } from '../observable';
import type { Outbox } from './outbox';

const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Tries waiting work again, at once on reconnecting and otherwise at growing intervals. Returns a way to stop. */
export function keepRetrying(outbox: Outbox, online: Observable<boolean>): () => void {
  let wait = FIRST_WAIT_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function schedule() {
    if (!outbox.items.get().some(({ refusal }) => refusal === null)) wait = FIRST_WAIT_MS;
    else if (!stopped) timer ??= setTimeout(tryNow, wait);
  }

  async function tryNow() {
    clearTimeout(timer);
    timer = undefined;
    wait = online.get() ? Math.min(wait * 2, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
    if (!online.get()) return;
    await outbox.flush();
    schedule();
  }

  const subscriptions = [outbox.items.subscribe(schedule), online.subscribe(tryNow)];
  void tryNow();
  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
