import { attemptPath, ATTEMPTS, attemptSchema, type Attempt } from '@stepwell/domain/assessments/attempt';
import { Failure } from '@stepwell/domain/core/failure';
import { useEffect, useMemo } from 'react';
import { attemptIn } from '../../services/assessments/sending';
import type { ListQuery } from '../../services/services';
import type { Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useOwnCollection, useOwnDocument } from '../app/useOwnData';
import { PROGRESS_KEY } from '../progress/useProgress';
import type { AssessmentKey } from '../../navigation/params';

const MOST_LISTED = { assessment: 12, pathway: 40 };
const NOT_FOUND = new Failure('notFound', 'That attempt is not here. It may still be on another device.');

/** A manager or another device can count an attempt, and this device's progress must then catch up. */
function useProgressInStep(attempts: Attempt[] | undefined) {
  const { progress, queryClient } = useLearner();
  const { pathways } = useObservable(progress);
  const behind = attempts?.some(({ pathwayId, assessmentId, status, number }) => {
    const known = pathways[pathwayId]?.assessments[assessmentId];
    const uncounted = number > (known?.attempts ?? 0);
    return status === 'passed' ? uncounted || !known?.passedOn : status === 'failed' && uncounted;
  });
  useEffect(() => {
    if (behind) void queryClient.invalidateQueries({ queryKey: PROGRESS_KEY });
  }, [behind, queryClient]);
}

/** Attempts that are still on this device, including any that the server refused. */
export function useUnsentAttempts() {
  const items = useObservable(useLearner().outbox.items);
  return useMemo(
    () =>
      items.flatMap((item) => {
        const attempt = attemptIn(item);
        return attempt ? [{ item, attempt }] : [];
      }),
    [items],
  );
}

/** The latest attempts, newest first. If the server's cannot be read, the unsent ones are still given. */
export function useAttempts({
  pathwayId,
  assessmentId,
}: {
  pathwayId: string;
  assessmentId?: string;
}): Loading<Attempt[]> {
  const query = useMemo<ListQuery>(
    () => ({
      where: { pathwayId: [pathwayId], ...(assessmentId && { assessmentId: [assessmentId] }) },
      newestBy: 'submittedAt',
      limit: MOST_LISTED[assessmentId ? 'assessment' : 'pathway'],
    }),
    [pathwayId, assessmentId],
  );
  const { data: stored, error, refetch } = useOwnCollection(ATTEMPTS, query, attemptSchema);
  const unsent = useUnsentAttempts();
  useProgressInStep(stored);

  const data = useMemo(() => {
    const own = unsent
      .map(({ attempt }) => attempt)
      .filter(
        (attempt) =>
          attempt.pathwayId === pathwayId && attempt.assessmentId === (assessmentId ?? attempt.assessmentId),
      );
    if (!stored && !error && own.length === 0) return undefined;
    const byId = new Map([...own, ...(stored ?? [])].map((attempt) => [attempt.id, attempt]));
    return [...byId.values()].sort((a, b) => b.submittedAt - a.submittedAt || b.number - a.number);
  }, [stored, error, unsent, pathwayId, assessmentId]);
  return { data, error, refetch };
}

/** From its assessment's list, which is usually here already, or else by itself. */
export function useOneAttempt({
  attemptId,
  ...ids
}: AssessmentKey & { attemptId: string }): Loading<Attempt> {
  const list = useAttempts(ids).data;
  const listed = list?.find(({ id }) => id === attemptId);
  const single = useOwnDocument(list && !listed ? attemptPath(attemptId) : null, attemptSchema);
  return {
    ...single,
    data: listed ?? single.data ?? undefined,
    error: single.data === null ? NOT_FOUND : single.error,
  };
}
