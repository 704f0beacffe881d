import { soonestFirst, type StudyCard } from './cards';
import type { Topic } from './topics';

const ROUND_SIZE = 10;

/** One thing to recall: a card, or a whole topic that has no cards. */
export interface RecallItem {
  topic: Topic;
  card: StudyCard | null;
}

export function roundOfCards(cards: readonly StudyCard[], topics: readonly Topic[]): RecallItem[] {
  return cards
    .flatMap((card) => topics.filter(({ id }) => id === card.topicId).map((topic) => ({ topic, card })))
    .slice(0, ROUND_SIZE);
}

/** Each topic gets an equal share of the round, whether its cards are due or not. */
export function roundOnTopics(topics: readonly Topic[], cards: readonly StudyCard[]): RecallItem[] {
  const chosen = topics.slice(0, ROUND_SIZE);
  return chosen.flatMap((topic): RecallItem[] => {
    const own = roundOfCards(soonestFirst(cards), [topic]).slice(0, Math.floor(ROUND_SIZE / chosen.length));
    return own.length > 0 ? own : [{ topic, card: null }];
  });
}
