import { partIdsOf, type Palace } from '@stepwell/domain/palace/graph';
import { useCallback, useEffect, useState } from 'react';
import { useTheme } from '../../theme/useTheme';
import { animate } from './animate';

const GROW_MS = 900;
/** More parts than this, as on a new device, are too slow to redraw at every frame. They appear at once. */
const MOST_GROWING = 200;

/** How much of a concept, link or module has grown, from 0 to 1. */
export type Growth = (id: string) => number;

function arrivalsIn(palace: Palace, knownIds: readonly string[]): ReadonlySet<string> {
  const known = new Set(knownIds);
  const added = partIdsOf(palace).filter((id) => !known.has(id));
  return new Set(added.length > MOST_GROWING ? [] : added);
}

/** Grows in whatever the last visit did not show, and then whatever each change adds. */
export function useGrowth(palace: Palace, seenIds: readonly string[]): Growth {
  const { reducedMotion } = useTheme();
  const [before, setBefore] = useState(palace);
  const [arrivals, setArrivals] = useState(() => arrivalsIn(palace, seenIds));
  const [frame, setFrame] = useState({ arrivals, share: 0 });

  if (palace !== before) {
    const added = arrivalsIn(palace, partIdsOf(before));
    setBefore(palace);
    if (added.size > 0) setArrivals(added);
  }

  useEffect(() => {
    if (reducedMotion || arrivals.size === 0) return;
    return animate(GROW_MS, (share) => setFrame({ arrivals, share }));
  }, [arrivals, reducedMotion]);

  const share = frame.arrivals === arrivals ? frame.share : 0;
  return useCallback(
    (id) => (!reducedMotion && arrivals.has(id) ? share : 1),
    [reducedMotion, arrivals, share],
  );
}
