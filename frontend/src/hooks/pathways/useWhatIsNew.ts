import { addWhatIsNew } from '@stepwell/domain/pathways/callables';
import { livePathwayOf, type LivePathway } from '@stepwell/domain/pathways/livePathway';
import { onNewestVersion, whatIsNew } from '@stepwell/domain/pathways/newVersion';
import { PATHWAYS } from '@stepwell/domain/pathways/pathway';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { collectionKey } from '../../services/account/queryCache';
import { moveQuizzes } from '../../services/downloads/corrections';
import { useTeachingPlan } from '../adaptation/useTeachingPlan';
import { useLearner } from '../app/useLearner';
import { useOutline } from '../courses/useOutline';
import { useHoldings } from '../goals/useHoldings';
import { useProgress } from '../progress/useProgress';

/** What the pathway's course has gained. Assigned work stays as it was set, so it is offered only once finished. */
export function useWhatIsNew({ outline, pathway, status }: LivePathway) {
  const isOffered = status === 'completed' || !pathway.assignment;
  const newest = useOutline((isOffered && outline.newestId) || null).data;
  return useMemo(() => (newest ? whatIsNew(outline, newest) : null), [outline, newest]);
}

/** Needs a connection. `after` is the pathway as it would then stand. */
export function useAddWhatIsNew(livePathway: LivePathway, onAdded: () => void) {
  const learner = useLearner();
  const { pathway, outline } = livePathway;
  const newest = useOutline(outline.newestId ?? null).data;
  const holdings = useHoldings().data;
  const allProgress = useProgress().data?.pathways;
  const { shortSessions } = useTeachingPlan();
  const add = useMutation({
    async mutationFn() {
      // A plan that is still waiting to be sent names the old modules, and would be refused afterwards.
      await learner.outbox.flush();
      const moved = await learner.server.call(addWhatIsNew, { pathwayId: pathway.id });
      await moveQuizzes(learner, livePathway, moved);
      await learner.queryClient.invalidateQueries({ queryKey: collectionKey(PATHWAYS) });
      await learner.refreshProgress();
    },
    onSuccess: onAdded,
  });
  const moved = newest && holdings && onNewestVersion(livePathway, newest, (id) => holdings.has(id));
  const after =
    moved && livePathwayOf({ ...livePathway, pathway: moved, outline: newest, shortSessions, allProgress });
  return { add, after };
}
