import type { Pathway } from '@stepwell/domain/pathways/pathway';
import { NO_PROGRESS, progressSchema, type Progress } from '@stepwell/domain/progress/state';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { Learner } from '../../services/account/openLearner';
import { ownPath } from '../../services/outbox/item';
import type { Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useProgress } from './useProgress';

async function readWithoutConcepts({ uid, server }: Learner, pathwayIds: string[]): Promise<Progress> {
  const paths = ['progress/summary', ...pathwayIds.map((id) => `pathwayProgress/${id}`)];
  const [summary, ...records] = await Promise.all(paths.map((path) => server.read(ownPath(uid, path))));
  return progressSchema.parse({
    summary: summary ?? NO_PROGRESS.summary,
    concepts: {},
    pathways: Object.fromEntries(records.flatMap((record) => (record ? [[record.id, record]] : []))),
  });
}

/**
 * A device's first sync brings every concept that the learner has met, which takes longer the more they have.
 * Until it arrives, this gives the summary and these pathways' progress, with no concepts.
 */
export function useEarlyProgress(pathways: Pathway[] | undefined): Loading<Progress> {
  const learner = useLearner();
  const whole = useProgress();
  const isSyncing = !whole.data && !whole.error;
  const ids = isSyncing ? pathways?.map(({ id }) => id) : undefined;
  const early = useQuery({
    queryKey: ['earlyProgress', ids],
    queryFn: ids ? () => readWithoutConcepts(learner, ids) : skipToken,
    gcTime: 0,
  });
  return isSyncing ? { ...whole, data: early.data } : whole;
}
