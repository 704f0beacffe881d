import { isDue, isWeak } from '@stepwell/domain/adaptation/revision';
import { addDays, atLocalTime, DAY_MS } from '@stepwell/domain/core/dates';
import { isFailure } from '@stepwell/domain/core/failure';
import { nextSessionsBundle } from '@stepwell/domain/downloads/bundles';
import type { Journey } from '@stepwell/domain/pathways/journey';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { downloadBundle, fileNameOf } from '../../services/account/bundles';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useToday } from '../app/useToday';
import { useJourneys } from '../pathways/usePathways';

const REST_MS = DAY_MS / 24;
/** A concept that falls due within this many days may open one of the next sessions. */
const DUE_WITHIN_DAYS = 7;

const underWay = (journeys: Journey[] = []) => journeys.filter(({ status }) => status === 'active');

/** The files that would only download again if they were removed. */
export function useKeptFiles(): ReadonlySet<string> {
  const journeys = useJourneys().data;
  return useMemo(() => {
    const namesIn = (journey: Journey) =>
      nextSessionsBundle(journey).own.map((file) => fileNameOf(journey.pathway, file));
    return new Set(underWay(journeys).flatMap(namesIn));
  }, [journeys]);
}

/** Keeps the next two sessions of every active pathway on the device. */
export function useDownloadAhead(): void {
  const learner = useLearner();
  const journeys = useJourneys().data;
  const { concepts } = useObservable(learner.progress);
  const today = useToday();

  const queries = useMemo(() => {
    const soon = atLocalTime(addDays(today, DUE_WITHIN_DAYS), '00:00').getTime();
    const dueIds = Object.values(concepts)
      .filter((concept) => isDue(concept, soon) || isWeak(concept.memory.practice))
      .map(({ id }) => id);
    return underWay(journeys).map((journey) => {
      const bundle = nextSessionsBundle(journey, dueIds);
      return {
        queryKey: ['downloadAhead', journey.pathway.id, bundle],
        // A failed try can spend the learner's allowance, so it rests as long as a good one. Only a lost connection does not.
        queryFn: () =>
          downloadBundle(learner, journey, bundle).then(
            () => true,
            (error) => (isFailure(error, 'offline') ? Promise.reject(error) : false),
          ),
        staleTime: REST_MS,
        gcTime: REST_MS,
        retry: false,
      };
    });
  }, [learner, journeys, concepts, today]);
  useQueries({ queries });
}
