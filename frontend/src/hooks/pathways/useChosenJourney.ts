import type { Journey } from '@stepwell/domain/pathways/journey';
import { useCallback } from 'react';
import { sessionChanged } from '../../state/session';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { loadingFrom, type Loading } from '../app/loading';
import { useCompletedJourneys, useJourneys } from './usePathways';

export function useChoosePathway() {
  const dispatch = useAppDispatch();
  return useCallback(
    (chosenPathwayId: string) => void dispatch(sessionChanged({ chosenPathwayId })),
    [dispatch],
  );
}

/** The pathway that the tabs show, with all those that they could show. `journey` is null if there are none. */
export function useChosenJourney(): Loading<{ journey: Journey | null; journeys: Journey[] }> {
  const chosenId = useAppSelector(({ session }) => session.chosenPathwayId);
  const open = useJourneys();
  const completed = useCompletedJourneys();
  const byId = new Map(
    [...(open.data ?? []), ...(completed.data ?? [])].map((journey) => [journey.pathway.id, journey]),
  );
  const journeys = [...byId.values()];
  return loadingFrom(
    [open],
    open.data && { journey: byId.get(chosenId ?? '') ?? journeys[0] ?? null, journeys },
  );
}
