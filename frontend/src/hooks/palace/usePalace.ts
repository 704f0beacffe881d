import type { Positions } from '@stepwell/domain/core/geometry';
import type { PalaceCourse } from '@stepwell/domain/palace/courses';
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
import { useCourses } from './useCourses';

/** Each course is laid out by itself too, as its shared concepts can be far apart in the whole palace. */
const fileOf = (courseId: string | null) => ['saved', courseId ? `palace-${courseId}` : 'palace'] as const;
const PACING = {
  now: () => performance.now(),
  rest: () => new Promise<void>((resume) => setTimeout(resume, 0)),
};

export interface ArrangedPalace {
  /** Null for the whole palace. */
  courseId: string | null;
  palace: Palace;
  positions: Positions;
  /** The parts that the last visit showed. */
  seenIds: readonly string[];
}

async function arrange(
  store: DeviceStore,
  concepts: Progress['concepts'],
  courseId: string | null,
): Promise<ArrangedPalace> {
  const { positions, seenIds } = readVisit(await store.read(...fileOf(courseId)).catch(() => null));
  const palace = palaceOf(concepts);
  return { courseId, palace, seenIds, positions: await runInSlices(layOut(palace, positions), PACING) };
}

/** One course or all of them, laid out. It waits under another screen, so that growth is seen on return. */
export function usePalace(
  chosenId: string | null,
): Loading<{ arranged: ArrangedPalace; courses: PalaceCourse[] }> {
  const { store } = useLearner();
  const progress = useProgress();
  const showing = useIsShowing();
  const { showBoundary } = useErrorBoundary();
  const all = useCorrectedConcepts(progress.data?.concepts);
  const courses = useCourses(all);
  const chosen = courses.find(({ id }) => id === chosenId);
  const [courseId, concepts] = chosen ? [chosen.id, chosen.concepts] : [null, all];
  const [arranged, setArranged] = useState<ArrangedPalace>();

  useEffect(() => {
    if (!concepts || !showing) return;
    let current = true;
    arrange(store, concepts, courseId).then((next) => {
      if (current) startTransition(() => setArranged(next));
    }, showBoundary);
    return () => {
      current = false;
    };
  }, [store, concepts, courseId, showing, showBoundary]);

  // Saved only once it is drawn. Any sooner, and a sync just before that would find nothing new to grow.
  useEffect(() => {
    // On a full device the palace still opens, and is laid out again next time.
    if (arranged)
      store
        .write(...fileOf(arranged.courseId), writeVisit(arranged.palace, arranged.positions))
        .catch(() => undefined);
  }, [store, arranged]);

  return loadingFrom([progress], arranged && { arranged, courses });
}
