import { fsrs, Rating, type Grade } from 'ts-fsrs';
import { z } from 'zod';
import { DAY_MS } from '../core/dates';
import { instantSchema } from '../core/fields';

/** A concept falls due when the chance of recalling it drops to this. */
const TARGET_RECALL = 0.85;
/**
 * FSRS was fitted to flash cards, which cannot be guessed, so it trusts a right answer more than we can.
 * Past ten days, a gap grows to at most this many times the one that the learner has just bridged.
 */
const LONG_GAP = { fromDays: 10, growth: 1.2 };
const SETTLED_DAYS = 60;

const scheduler = fsrs({ request_retention: TARGET_RECALL, enable_fuzz: false });

/** A concept's FSRS memory state. Stability is in days, and difficulty runs from 1 to 10. */
export const cardSchema = z.object({
  stability: z.number().positive(),
  difficulty: z.number(),
  reviewedAt: instantSchema,
  dueAt: instantSchema,
});
type Card = z.infer<typeof cardSchema>;

const daysSince = (card: Card, now: number) => Math.max(0, now - card.reviewedAt) / DAY_MS;

/** `score` is the share of answers that were right, or null when the concept was only read about. */
function gradeOf(score: number | null): Grade {
  if (score === null) return Rating.Hard;
  if (score < 0.5) return Rating.Again;
  return score < 0.7 ? Rating.Hard : Rating.Good;
}

/** A skill that was shown with no lesson has already lasted for some time, so it starts as a settled memory. */
export function settledCard(at: number): Card {
  return { stability: SETTLED_DAYS, difficulty: 3, reviewedAt: at, dueAt: at + SETTLED_DAYS * DAY_MS };
}

export function cardAfter(card: Card | null, score: number | null, at: number): Card {
  const days = card ? Math.round(daysSince(card, at)) : 0;
  const { stability, difficulty } = scheduler.next_state(card, days, gradeOf(score));
  const earnedGap = card ? daysSince(card, card.dueAt) : 0;
  const longestGap = Math.max(LONG_GAP.fromDays, earnedGap, Math.round(days * LONG_GAP.growth));
  const gap = Math.min(longestGap, scheduler.next_interval(stability, days));
  // A log can arrive after a newer one.
  const reviewedAt = Math.max(at, card?.reviewedAt ?? 0);
  return {
    stability,
    difficulty,
    reviewedAt,
    dueAt: reviewedAt + gap * DAY_MS,
  };
}

export function recallChance(card: Card, now: number): number {
  return scheduler.forgetting_curve(daysSince(card, now), card.stability);
}
