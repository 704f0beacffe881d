import { fsrs, Rating, type Grade } from 'ts-fsrs';
import { z } from 'zod';
import { DAY_MS } from '../core/dates';
import { instantSchema } from '../core/fields';

/** A concept falls due when the chance of recalling it drops to this. */
const TARGET_RECALL = 0.9;

const scheduler = fsrs({ request_retention: TARGET_RECALL, enable_fuzz: false });

/** A concept's FSRS memory state. Stability is in days, and difficulty runs from 1 to 10. */
export const cardSchema = z.object({
  stability: z.number().positive(),
  difficulty: z.number(),
  reviewedAt: instantSchema,
  dueAt: instantSchema,
});
export type Card = z.infer<typeof cardSchema>;

const daysSince = (card: Card, now: number) => Math.max(0, now - card.reviewedAt) / DAY_MS;

/** `score` is the share of answers that were right, or null when the concept was only read about. */
export function gradeOf(score: number | null, { knownAlready }: { knownAlready: boolean }): Grade {
  if (knownAlready) return Rating.Easy;
  if (score === null) return Rating.Hard;
  if (score < 0.5) return Rating.Again;
  return score < 0.7 ? Rating.Hard : Rating.Good;
}

export function cardAfter(card: Card | null, grade: Grade, at: number): Card {
  const days = card ? Math.round(daysSince(card, at)) : 0;
  const { stability, difficulty } = scheduler.next_state(card, days, grade);
  // A log can arrive after a newer one.
  const reviewedAt = Math.max(at, card?.reviewedAt ?? 0);
  return {
    stability,
    difficulty,
    reviewedAt,
    dueAt: reviewedAt + scheduler.next_interval(stability, days) * DAY_MS,
  };
}

export function recallChance(card: Card, now: number): number {
  return scheduler.forgetting_curve(daysSince(card, now), card.stability);
}
