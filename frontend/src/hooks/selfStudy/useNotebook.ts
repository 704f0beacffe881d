import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import {
  cardsDue,
  MOST_CARDS,
  STUDY_CARDS,
  studyCardSchema,
  type StudyCard,
} from '@stepwell/domain/selfStudy/cards';
import { ratingsPath, topicRatingsSchema } from '@stepwell/domain/selfStudy/ratings';
import { topicsOf, type Topic } from '@stepwell/domain/selfStudy/topics';
import { useMemo } from 'react';
import { loadingFrom, type Loading } from '../../utils/loading';
import { useLearner } from '../app/useLearner';
import { useObservable } from '../app/useObservable';
import { useOwnCollection, useOwnDocument } from '../app/useOwnData';
import { useSendGuideSessions } from './useSendGuideSessions';

/** A self-study pathway, with all that its learner has put into it. */
export interface Notebook {
  livePathway: LivePathway;
  topics: Topic[];
  cards: StudyCard[];
  due: StudyCard[];
}

export function useNotebook(livePathway: LivePathway): Loading<Notebook> {
  useSendGuideSessions(livePathway);
  const { id } = livePathway.pathway;
  const { concepts } = useObservable(useLearner().progress);
  const rated = useOwnDocument(ratingsPath(id), topicRatingsSchema);
  // Two devices can each add the last cards that fit.
  const query = useMemo(
    () => ({ where: { pathwayId: [id], removed: [false] }, limit: 2 * MOST_CARDS }),
    [id],
  );
  const cards = useOwnCollection(STUDY_CARDS, query, studyCardSchema);
  const notebook =
    rated.data === undefined || !cards.data
      ? undefined
      : {
          livePathway,
          topics: topicsOf(livePathway, rated.data?.ratings ?? {}, concepts),
          cards: [...cards.data].sort((a, b) => a.createdAt - b.createdAt),
          due: cardsDue(cards.data, livePathway.today),
        };
  return loadingFrom([rated, cards], notebook);
}
