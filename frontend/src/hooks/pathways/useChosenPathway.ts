import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useCallback } from 'react';
import { sessionChanged } from '../../state/session';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useCompletedPathways, useLivePathways, useOpenPathways } from './usePathways';

export function useChoosePathway() {
  const dispatch = useAppDispatch();
  return useCallback(
    (chosenPathwayId: string | null, pathwayView: 'route' | 'modules' = 'modules') =>
      void dispatch(sessionChanged({ chosenPathwayId, pathwayView })),
    [dispatch],
  );
}

/** A pathway that has only just been completed can be listed as both open and completed. */
export function eachOnce(...lists: (LivePathway[] | undefined)[]): LivePathway[] {
  const livePathways = lists.flatMap((list) => list ?? []);
  return [...new Map(livePathways.map((livePathway) => [livePathway.pathway.id, livePathway])).values()];
}

/** The pathway that the tabs show, or null if there is none. `livePathways` has the open ones and the latest completed. */
export function useChosenPathway(): Loading<{
  livePathway: LivePathway | null;
  livePathways: LivePathway[];
}> {
  const chosenId = useAppSelector(({ session }) => session.chosenPathwayId);
  const open = useLivePathways();
  const choseCompleted = useOpenPathways().data?.every(({ id }) => id !== chosenId) && chosenId !== null;
  const completed = useCompletedPathways(choseCompleted ? 'all' : 'latest');
  const livePathways = eachOnce(open.data, completed.data);
  const chosen = livePathways.find(({ pathway }) => pathway.id === chosenId);
  const isComing = (choseCompleted || livePathways.length === 0) && !completed.data && !completed.error;
  return loadingFrom(
    [open],
    open.data && !isComing
      ? { livePathway: chosen ?? livePathways.find(({ pathway }) => !pathway.putAway) ?? null, livePathways }
      : undefined,
  );
}
