import { useState } from 'react';
import type { useDraft } from '../app/useDraft';

export type Edit<T> = (change: Partial<T> | ((current: T) => Partial<T>)) => void;

/**
 * A draft that is saved at every change. Each change is made to the saved draft, because a file can finish
 * loading after its screen has been closed and opened again.
 */
export function useEditable<T extends { id: string }>(
  first: () => T,
  { draft: saved, latest, save }: ReturnType<typeof useDraft<T>>,
): [T, Edit<T>] {
  // Setting state redraws at once, which a text box needs to keep its cursor.
  const [own, setOwn] = useState(first);
  const newestOf = (stored?: T | null) => (stored?.id === own.id ? stored : own);
  return [
    newestOf(saved),
    (change) => {
      const current = newestOf(latest());
      const next = { ...current, ...(typeof change === 'function' ? change(current) : change) };
      void save(next);
      setOwn(next);
    },
  ];
}
