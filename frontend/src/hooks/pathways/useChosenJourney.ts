import type { Journey } from '@stepwell/domain/pathways/journey';
import { useCallback } from 'react';
import { sessionChanged } from '../../state/session';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { loadingFrom, type Loading } from '../app/loading';
import { useCompletedJourneys, useJourneys, useOpenPathways } from './usePathways';

export function useChoosePathway() {
  const dispatch = useAppDispatch();
  return useCallback(
    (chosenPathwayId: string) => void dispatch(sessionChanged({ chosenPathwayId })),
    [dispatch],
  );
}

/** A pathway that has only just been completed can be listed as both open and completed. */
export function eachOnce(...lists: (Journey[] | undefined)[]): Journey[] {
  const journeys = lists.flatMap((list) => list ?? []);
  return [...new Map(journeys.map((journey) => [journey.pathway.id, journey])).values()];
}

/** The pathway that the tabs show, or null if there is none. `journeys` has the open ones and the latest completed. */
export function useChosenJourney(): Loading<{ journey: Journey | null; journeys: Journey[] }> {
  const chosenId = useAppSelector(({ session }) => session.chosenPathwayId);
  const open = useJourneys();
  const choseCompleted = useOpenPathways().data?.every(({ id }) => id !== chosenId) && chosenId !== null;
  const completed = useCompletedJourneys(choseCompleted ? 'all' : 'latest');
  const journeys = eachOnce(open.data, completed.data);
  const chosen = journeys.find(({ pathway }) => pathway.id === chosenId);
  const isComing = (choseCompleted || journeys.length === 0) && !completed.data && !completed.error;
  return loadingFrom(
    [open],
    open.data && !isComing ? { journey: chosen ?? journeys[0] ?? null, journeys } : undefined,
  );
}
