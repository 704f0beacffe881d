import type { Cursor } from '@stepwell/domain/teams/cursor';
import { useState } from 'react';

export type Pages = ReturnType<typeof usePages>;

/** Where each page so far began. Whenever `list` changes, it is another list, and starts at its first page. */
export function usePages(list = '') {
  const [turned, setTurned] = useState({ list, trail: [] as Cursor[] });
  const trail = turned.list === list ? turned.trail : [];
  return {
    /** From 0. */
    page: trail.length,
    after: trail.at(-1) ?? null,
    forward: (next: Cursor) => setTurned({ list, trail: [...trail, next] }),
    back: () => setTurned({ list, trail: trail.slice(0, -1) }),
  };
}
