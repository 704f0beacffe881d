import type { Positions } from '@stepwell/domain/core/geometry';
import { palaceOf, type Palace } from '@stepwell/domain/palace/graph';
import { readVisit, writeVisit } from '@stepwell/domain/palace/lastVisit';
import { layOut } from '@stepwell/domain/palace/layout/layOut';
import { runInSlices } from '@stepwell/domain/palace/layout/slices';
import type { Progress } from '@stepwell/domain/progress/state';
import { startTransition, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useIsShowing } from '../../components/kit/useIsShowing';
import type { DeviceStore } from '../../services/services';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useProgress } from '../progress/useProgress';
import { useCorrectedConcepts } from './useCorrectedConcepts';

const FILE = ['saved', 'palace'] as const;
const PACING = {
  now: () => performance.now(),
  rest: () => new Promise<void>((resume) => setTimeout(resume, 0)),
};

export interface ArrangedPalace {
  palace: Palace;
  positions: Positions;
  /** The parts that the last visit showed. */
  seenIds: readonly string[];
}

async function arrange(store: DeviceStore, concepts: Progress['concepts']): Promise<ArrangedPalace> {
  const { positions, seenIds } = readVisit(await store.read(...FILE).catch(() => null));
  const palace = palaceOf(concepts);
  return { palace, seenIds, positions: await runInSlices(layOut(palace, positions), PACING) };
}

/** The learner's palace, laid out. It waits while another screen is on top, so that growth is seen on return. */
export function usePalace(): Loading<ArrangedPalace> {
  const { store } = useLearner();
  const progress = useProgress();
  const showing = useIsShowing();
  const { showBoundary } = useErrorBoundary();
  const concepts = useCorrectedConcepts(progress.data?.concepts);
  const [arranged, setArranged] = useState<ArrangedPalace>();

  useEffect(() => {
    if (!concepts || !showing) return;
    let current = true;
    arrange(store, concepts).then((next) => {
      if (current) startTransition(() => setArranged(next));
    }, showBoundary);
    return () => {
      current = false;
    };
  }, [store, concepts, showing, showBoundary]);

  // Saved only once it is drawn. Any sooner, and a sync just before that would find nothing new to grow.
  useEffect(() => {
    // On a full device the palace still opens, and is laid out again next time.
    if (arranged)
      store.write(...FILE, writeVisit(arranged.palace, arranged.positions)).catch(() => undefined);
  }, [store, arranged]);

  return loadingFrom([progress], arranged);
}
