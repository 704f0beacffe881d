import { z } from 'zod';
import { cardAfter, cardSchema } from '../adaptation/revisionCard';
import { localDateOf, type LocalDate } from '../core/dates';
import { formatVersion, idSchema, instantSchema } from '../core/fields';

export const STUDY_CARDS = 'studyCards';
export const studyCardPath = (cardId: string) => `${STUDY_CARDS}/${cardId}`;

/** On one pathway. */
export const MOST_CARDS = 500;
const LONGEST_SIDE = { front: 300, back: 1000 };

const side = (longest: number, whenEmpty: string) =>
  z.string().trim().min(1, whenEmpty).max(longest, `Use ${longest} characters or fewer.`);

export const cardSidesSchema = z.object({
  front: side(LONGEST_SIDE.front, 'Write a question.'),
  back: side(LONGEST_SIDE.back, 'Write its answer.'),
});
export type CardSides = z.infer<typeof cardSidesSchema>;

/** A learner's own revision card. They grade it themselves, so it never moves mastery. */
export const studyCardSchema = z.object({
  v: formatVersion(1),
  id: idSchema,
  pathwayId: idSchema,
  topicId: idSchema,
  front: z.string(),
  back: z.string(),
  createdAt: instantSchema,
  /** Null until its first review. */
  memory: cardSchema.nullable(),
  /** A removed card loses its words and keeps its record, so a late review from another device cannot restore it. */
  removed: z.boolean(),
});
export type StudyCard = z.infer<typeof studyCardSchema>;

const RECALL_SCORES = { forgot: 0, partly: 0.6, knew: 1 };
export type Recall = keyof typeof RECALL_SCORES;

export function memoryAfterRecall({ memory }: Pick<StudyCard, 'memory'>, recall: Recall, at: number) {
  const next = cardAfter(memory, RECALL_SCORES[recall], at);
  return { ...next, dueAt: Math.round(next.dueAt) };
}

/** A card is due for the whole of its day, and a new or late one is due today. */
export function dueOn({ memory }: Pick<StudyCard, 'memory'>, today: LocalDate): LocalDate {
  const date = memory ? localDateOf(new Date(memory.dueAt)) : today;
  return date > today ? date : today;
}

const dueAt = ({ memory, createdAt }: StudyCard) => memory?.dueAt ?? createdAt;
export const soonestFirst = (cards: readonly StudyCard[]) => [...cards].sort((a, b) => dueAt(a) - dueAt(b));

export function cardsDue(cards: readonly StudyCard[], today: LocalDate): StudyCard[] {
  return soonestFirst(cards.filter((card) => dueOn(card, today) === today));
}
