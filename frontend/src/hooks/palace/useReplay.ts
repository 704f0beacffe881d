import { growthDays, palaceOn, type Palace } from '@stepwell/domain/palace/graph';
import { useEffect, useMemo, useState } from 'react';

const BEAT_MS = 900;
/** A long history moves several days at a time, so that a replay ends within this many beats. */
const MOST_BEATS = 16;

export type Replay = ReturnType<typeof useReplay>;

/** Steps through the days on which the palace grew. Step 0 is before the first, and the last is now. */
export function useReplay(palace: Palace) {
  const days = useMemo(() => growthDays(palace), [palace]);
  const lastStep = days.length;
  // Null stays at the present, however many days are added.
  const [past, setPast] = useState<{ step: number; playing: boolean } | null>(null);
  const step = past?.step ?? lastStep;
  const day = days[step - 1] ?? null;
  const playing = past?.playing ?? false;

  useEffect(() => {
    if (!playing) return;
    const next = step + Math.ceil(lastStep / MOST_BEATS);
    const timer = setTimeout(() => setPast(next < lastStep ? { step: next, playing } : null), BEAT_MS);
    return () => clearTimeout(timer);
  }, [playing, step, lastStep]);

  return {
    shown: useMemo(() => palaceOn(palace, day), [palace, day]),
    isPresent: past === null,
    day,
    step,
    lastStep,
    playing,
    goTo: (next: number) => setPast(next < lastStep ? { step: next, playing: false } : null),
    playOrPause: () => setPast({ step: past?.step ?? 0, playing: !playing }),
  };
}
