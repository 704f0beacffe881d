import { z } from 'zod';
import { countSchema } from '../core/fields';
import { sumBy } from '../core/numbers';

/** Answers of one kind, such as those given late in a session. */
export const tallySchema = z.object({
  tried: countSchema,
  hits: countSchema,
  /** Hits beyond what the questions' difficulty would explain. */
  surplus: z.number(),
  sessions: countSchema,
  /** The sum over sessions of surplus² / tried, from which the swing between sessions follows. */
  squares: z.number(),
});
export type Tally = z.infer<typeof tallySchema>;

export const NO_TALLY: Tally = { tried: 0, hits: 0, surplus: 0, sessions: 0, squares: 0 };

/** The size of effect that is weighed against none. A gap of under half of it counts against a pattern. */
const EFFECT = 0.2;
/** How much sessions are assumed to add to the variance, and how many sessions that first guess is worth. */
const USUAL_SWING = { factor: 1.2, worth: 30 };

export function combined(a: Tally, b: Tally): Tally {
  return {
    tried: a.tried + b.tried,
    hits: a.hits + b.hits,
    surplus: a.surplus + b.surplus,
    sessions: a.sessions + b.sessions,
    squares: a.squares + b.squares,
  };
}

export function tallyOfSession(trials: { hit: boolean; expected: number }[]): Tally {
  if (trials.length === 0) return NO_TALLY;
  const hits = trials.filter(({ hit }) => hit).length;
  const surplus = trials.reduce((sum, { expected }) => sum - expected, hits);
  return { tried: trials.length, hits, surplus, sessions: 1, squares: surplus ** 2 / trials.length };
}

/** Adds more answers from a session that `total` already holds `soFar` of. They stay one session. */
export function withMoreOfSession(total: Tally, soFar: Tally, more: Tally) {
  const { tried, hits, surplus } = combined(soFar, more);
  const session =
    tried === 0 ? NO_TALLY : { tried, hits, surplus, sessions: 1, squares: surplus ** 2 / tried };
  const added = {
    ...more,
    sessions: session.sessions - soFar.sessions,
    squares: session.squares - soFar.squares,
  };
  return { total: combined(total, added), session };
}

const isEnough = ({ tried, sessions }: Tally) => tried >= 15 && sessions >= 3;
const meanSurplus = ({ surplus, tried }: Tally) => surplus / tried;

/**
 * Wald's log likelihood ratio for "`high` beats `low`" against "they are alike". With no `low`,
 * `high` is compared with what its questions' difficulty predicts.
 */
export function evidenceOfGap(high: Tally, low?: Tally): number {
  const groups = low ? [high, low] : [high];
  if (!groups.every(isEnough)) return 0;
  const gap = meanSurplus(high) - (low ? meanSurplus(low) : 0);
  const variance = varianceOfAnswer(groups) * sumBy(groups, ({ tried }) => 1 / tried);
  return (EFFECT * (gap - EFFECT / 2)) / variance;
}

/** Answers in one session share a topic and a mood, so where sessions swing widely each answer says less. */
function varianceOfAnswer(groups: Tally[]): number {
  const all = groups.reduce(combined);
  const rate = (all.hits + 2) / (all.tried + 4);
  const swing = groups.reduce((sum, group) => sum + group.squares - group.surplus * meanSurplus(group), 0);
  const alone = rate * (1 - rate);
  const { factor, worth } = USUAL_SWING;
  return Math.max(alone, (swing + worth * factor * alone) / (all.sessions - groups.length + worth));
}
