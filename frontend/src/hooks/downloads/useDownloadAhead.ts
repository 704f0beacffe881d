import { isDue, isWeak } from '@stepwell/domain/adaptation/revision';
import { addDays, atLocalTime, HOUR_MS, MINUTE_MS } from '@stepwell/domain/core/dates';
import { isFailure } from '@stepwell/domain/core/failure';
import { nextSessionsBundle } from '@stepwell/domain/downloads/bundles';
import { isUnderWay } from '@stepwell/domain/pathways/livePathway';
import { queryOptions, useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { downloadBundle, fileNameOf } from '../../services/downloads/bundles';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useToday } from '../app/useToday';
import { useLivePathways } from '../pathways/usePathways';

const REST_MS = HOUR_MS;
const RETRY_MS = 5 * MINUTE_MS;
/** A concept that falls due within this many days may open one of the next sessions. */
const DUE_WITHIN_DAYS = 7;

function useNextSessions() {
  const livePathways = useLivePathways().data;
  const { concepts } = useObservable(useLearner().progress);
  const today = useToday();
  return useMemo(() => {
    const soon = atLocalTime(addDays(today, DUE_WITHIN_DAYS)).getTime();
    const dueIds = Object.values(concepts)
      .filter((concept) => isDue(concept, soon) || isWeak(concept.memory.practice))
      .map(({ id }) => id);
    return (livePathways ?? [])
      .filter(isUnderWay)
      .map((livePathway) => ({ livePathway, bundle: nextSessionsBundle(livePathway, dueIds) }));
  }, [livePathways, concepts, today]);
}

/** The files that would only download again if they were removed. */
export function useKeptFiles(): ReadonlySet<string> {
  return new Set(
    useNextSessions().flatMap(({ livePathway, bundle: { own, revision } }) =>
      [...own, ...revision].map((file) => fileNameOf(livePathway.pathway, file)),
    ),
  );
}

/** Keeps the next two sessions of every active pathway on the device. */
export function useDownloadAhead(): void {
  const learner = useLearner();
  useQueries({
    queries: useNextSessions().map(({ livePathway, bundle }) =>
      queryOptions({
        queryKey: ['downloadAhead', livePathway.pathway.id, bundle],
        // A lost connection is tried again when it returns, and any other failure after a rest.
        queryFn: ({ signal }) =>
          downloadBundle(learner, livePathway, bundle, { signal }).then(
            () => true,
            (error: unknown) => (isFailure(error, 'offline') ? Promise.reject(error) : false),
          ),
        refetchInterval: ({ state }) => state.data === false && RETRY_MS,
        staleTime: REST_MS,
        gcTime: REST_MS,
        retry: false,
      }),
    ),
  });
}
