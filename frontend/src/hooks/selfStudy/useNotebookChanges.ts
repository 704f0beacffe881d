import {
  memoryAfterRecall,
  MOST_CARDS,
  studyCardPath,
  type CardSides,
  type Recall,
  type StudyCard,
} from '@stepwell/domain/selfStudy/cards';
import { ratingsPath, type Rating } from '@stepwell/domain/selfStudy/ratings';
import { studyLogOf, type Study } from '@stepwell/domain/selfStudy/studyLog';
import { useToast } from '../../components/kit/Toast';
import { useSave } from '../app/useSave';
import { useServices } from '../app/useServices';
import { useRecordSession } from '../progress/useRecordSession';
import type { Notebook } from './useNotebook';

const FULL = `A pathway holds ${MOST_CARDS} cards. Remove one to make room.`;

/** Each change goes through the outbox, and resolves to whether it was kept. */
export function useNotebookChanges({ livePathway: { pathway, outline }, cards }: Notebook) {
  const save = useSave();
  const toast = useToast();
  const record = useRecordSession();
  const { newId } = useServices();
  const saveCard = (id: string, change: Partial<StudyCard>) =>
    save(`Card: ${pathway.title}`, studyCardPath(id), change);

  return {
    rate: (topicId: string, rating: Rating) =>
      save(`Topic rating: ${pathway.title}`, ratingsPath(pathway.id), {
        v: 1,
        ratings: { [topicId]: rating },
      }),

    async addCard(topicId: string, sides: CardSides) {
      if (cards.length >= MOST_CARDS) {
        toast.show(FULL);
        return false;
      }
      const id = newId();
      const place = { id, pathwayId: pathway.id, topicId };
      return saveCard(id, { v: 1, ...place, ...sides, createdAt: Date.now(), memory: null, removed: false });
    },
    editCard: ({ id }: StudyCard, sides: CardSides) => saveCard(id, sides),
    removeCard: ({ id }: StudyCard) => saveCard(id, { removed: true, front: '', back: '' }),
    reviewCard: (card: StudyCard, recall: Recall) =>
      saveCard(card.id, { memory: memoryAfterRecall(card, recall, Date.now()) }),

    async log(study: Study) {
      try {
        await record(studyLogOf(newId(), pathway, study), { outline, pathway, questions: [] });
        return true;
      } catch (error) {
        toast.failure(error);
        return false;
      }
    },
  };
}
