import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../core/dates';
import { countSchema, fractionSchema, idSchema, instantSchema } from '../core/fields';
import type { MarkedAnswer } from '../progress/event';
import { isUnaided } from './answerTraits';

const KEPT = 12;
/** A right answer straight after a repair shows little, so the check waits for a night. */
const CHECK_AFTER_MS = 12 * HOUR_MS;
/** For this long, a mix-up brings its concept into the warm-up. */
const PURSUED_MS = 14 * DAY_MS;
/** Mended takes one typed answer, or two that were chosen. */
const MOST_FLUKE = 0.12;

/** A misconception that a learner's own answers have shown. */
export const mixUpSchema = z.object({
  id: idSchema,
  times: countSchema,
  stage: z.enum(['noticed', 'repaired', 'mended']),
  /** When it was last made, repaired or mended. */
  at: instantSchema,
  /** The chance that the right answers since were all guesses. */
  fluke: fractionSchema,
});
export type MixUp = z.infer<typeof mixUpSchema>;

export const hasRepeated = ({ times }: MixUp) => times > 1;

/** The latest that has repeated and has had no repair. */
export const mixUpToRepair = (mixUps: readonly MixUp[]) =>
  mixUps.filter((mixUp) => mixUp.stage === 'noticed' && hasRepeated(mixUp)).at(-1);

export const isReadyToCheck = ({ stage, at }: MixUp, now: number) =>
  stage === 'repaired' && now - at >= CHECK_AFTER_MS;

export function wantsAnotherLook(mixUp: MixUp, lastPractisedAt: number, now: number): boolean {
  const isOpen = hasRepeated(mixUp) && mixUp.stage !== 'mended';
  return isOpen && now - lastPractisedAt >= CHECK_AFTER_MS && now - mixUp.at <= PURSUED_MS;
}

export function mixUpsAfter(before: readonly MixUp[], answer: MarkedAnswer, at: number): MixUp[] {
  const { misconception: id, traps, luck, helpGiven } = answer;
  const mixUps = before
    .filter((mixUp) => mixUp.id !== id)
    .map((mixUp): MixUp => {
      if (!isUnaided(answer) || !traps?.includes(mixUp.id) || !isReadyToCheck(mixUp, at)) return mixUp;
      const fluke = mixUp.fluke * luck;
      return fluke <= MOST_FLUKE ? { ...mixUp, stage: 'mended', at, fluke } : { ...mixUp, fluke };
    });
  if (id) {
    const was = before.find((mixUp) => mixUp.id === id);
    // A repair that did not hold is not shown again. The other kinds of help take over.
    const stage = was?.stage === 'repaired' ? 'repaired' : 'noticed';
    mixUps.push({ id, times: (was?.times ?? 0) + 1, stage, at, fluke: 1 });
  }
  const repaired = helpGiven === 'repair' && mixUpToRepair(mixUps);
  return mixUps
    .map((mixUp): MixUp => (mixUp === repaired ? { ...mixUp, stage: 'repaired', at } : mixUp))
    .slice(-KEPT);
}
