import { useCallback, useSyncExternalStore } from 'react';

/** Read from the clock each second, so time spent in the background still counts. Null with no timer. */
export function useSecondsLeft(endsAt: number | null): number | null {
  const everySecond = useCallback(
    (check: () => void) => {
      const timer = endsAt === null ? undefined : setInterval(check, 1000);
      return () => clearInterval(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(everySecond, () =>
    endsAt === null ? null : Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)),
  );
}
