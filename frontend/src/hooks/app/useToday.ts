import { localDateOf, type LocalDate } from '@stepwell/domain/core/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_MS = 60_000;

function subscribe(check: () => void) {
  const timer = setInterval(check, CHECK_MS);
  const resumed = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    resumed.remove();
  };
}

/** The local date, which moves on at midnight even if the screen stays open. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribe, () => localDateOf(new Date()));
}

/** Epoch milliseconds, rounded up to the minute so that screens redraw no more often than that. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, () => Math.ceil(Date.now() / CHECK_MS) * CHECK_MS);
}
