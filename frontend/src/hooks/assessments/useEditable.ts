import { useRef, useState } from 'react';

export type Edit<T> = (change: Partial<T> | ((current: T) => Partial<T>)) => void;

/** A draft held as state, which a text box needs to keep its cursor, and saved at every change. */
export function useEditable<T>(first: () => T, save: (draft: T) => Promise<void>): [T, Edit<T>] {
  const [draft, setDraft] = useState(first);
  // A file can finish loading long after the render that asked for it.
  const latest = useRef(draft);
  return [
    draft,
    (change) => {
      latest.current = {
        ...latest.current,
        ...(typeof change === 'function' ? change(latest.current) : change),
      };
      setDraft(latest.current);
      void save(latest.current);
    },
  ];
}
