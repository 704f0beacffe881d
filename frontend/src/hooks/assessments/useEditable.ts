import { useState } from 'react';
import type { useDraft } from '../app/useDraft';
import { useServices } from '../app/useServices';

export type Edit<T> = (change: Partial<T> | ((current: T) => Partial<T>)) => void;

/**
 * A draft that is saved at every change. Each change is made to the saved draft, because another tab can have
 * it open too, and a file can finish loading after its screen has been closed and opened again.
 */
export function useEditable<T extends { id: string }>(
  first: () => T,
  { draft: saved, latest, save }: ReturnType<typeof useDraft<T>>,
): [T, Edit<T>] {
  const { newId } = useServices();
  // Setting state redraws at once, which a text box needs to keep its cursor.
  const [own, setOwn] = useState(() => ({ draft: first(), wasSaved: false }));
  const [passedOverId] = useState(saved?.id === own.draft.id ? null : saved?.id);
  const inUse = (stored?: T | null) => (stored && stored.id !== passedOverId ? stored : null);

  const shown = inUse(saved);
  if (shown && (shown !== own.draft || !own.wasSaved)) setOwn({ draft: shown, wasSaved: true });

  return [
    shown ?? own.draft,
    (change) => {
      // A saved draft that has gone was handed in from another tab, so carrying on makes a new attempt.
      const current = inUse(latest()) ?? (own.wasSaved ? { ...own.draft, id: newId() } : own.draft);
      const next = { ...current, ...(typeof change === 'function' ? change(current) : change) };
      void save(next);
      setOwn({ draft: next, wasSaved: true });
    },
  ];
}
