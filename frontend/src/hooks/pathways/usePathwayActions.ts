import type { Guide } from '@stepwell/domain/careers/guide';
import { FIELDS } from '@stepwell/domain/careers/vocabulary';
import { createPathway, removePathway } from '@stepwell/domain/pathways/callables';
import { pathwayPath, PATHWAYS, type Pathway, type Plan } from '@stepwell/domain/pathways/pathway';
import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { collectionKey } from '../../services/account/queryCache';
import type { DocumentData } from '../../services/services';
import { useLearner } from '../app/useLearner';
import { useSave } from '../app/useSave';
import { useMyRoute } from '../routes/useMyRoute';
import { OPEN_PATHWAYS } from './usePathways';

type OwnFields = Plan &
  Pick<
    Pathway,
    'characterId' | 'startDate' | 'projectedEnd' | 'heldConceptIds' | 'examReport' | 'putAway'
  > & {
    status: 'active' | 'paused';
  };

export function useSavePathway() {
  const save = useSave();
  return useCallback(
    ({ id, title }: Pathway, changes: Partial<OwnFields>) => save(`Plan: ${title}`, pathwayPath(id), changes),
    [save],
  );
}

/** A pathway that is put away is also paused, so that it plans nothing and sends no reminders. */
export function usePutAway() {
  const savePathway = useSavePathway();
  return {
    putAway: (pathway: Pathway) =>
      savePathway(pathway, { putAway: true, ...(pathway.status === 'active' && { status: 'paused' }) }),
    bringBack: (pathway: Pathway) =>
      savePathway(pathway, { putAway: false, ...(pathway.status === 'paused' && { status: 'active' }) }),
  };
}

/** Needs a connection. It gives a new draft, or the pathway that is already open for the goal. */
export function useCreatePathway() {
  const { server, queryClient } = useLearner();
  const ownJob = useMyRoute().data?.career.guide;
  return useMutation({
    async mutationFn({ goalType, goalRef, job = ownJob }: GoalKey & { job?: Guide }) {
      const pathway = await server.call(createPathway, {
        goalType,
        goalRef,
        ...(job && { jobSector: FIELDS[job.field].sector }),
      });
      const queryKey = collectionKey(PATHWAYS, OPEN_PATHWAYS);
      queryClient.setQueryData<Record<string, DocumentData>>(
        queryKey,
        (open) => open && { ...open, [pathway.id]: pathway },
      );
      void queryClient.invalidateQueries({ queryKey });
      return pathway;
    },
  });
}

export function useRemovePathway() {
  const { server, outbox, queryClient } = useLearner();
  return useMutation({
    async mutationFn(pathwayId: string) {
      await outbox.flush();
      await server.call(removePathway, { pathwayId });
      await queryClient.invalidateQueries({ queryKey: collectionKey(PATHWAYS) });
    },
  });
}
