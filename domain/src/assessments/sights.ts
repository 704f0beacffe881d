import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/dates';
import { countSchema, formatVersion, idSchema, instantSchema } from '../core/fields';
import { hashText } from '../core/random';
import type { Concept } from '../progress/state';
import type { Question } from '../questions/question';

/** After each miss in a row. The last one repeats. */
const WAITS = [10 * MINUTE_MS, HOUR_MS, 2 * DAY_MS, 7 * DAY_MS];
/** Shorter than any pass lasts, so last year's paper is not an attempt at this year's renewal. */
const RECENT_MS = 120 * DAY_MS;
const KEPT = { papers: 100, questions: 200 };

/**
 * What one person has been given of one concept's sealed questions. It belongs to no pathway or team, and courses
 * share concepts, so there is nowhere to practise unseen.
 */
export const sightsSchema = z.object({
  v: formatVersion(1),
  conceptId: idSchema,
  /** When each paper was given. */
  givenAt: z.array(instantSchema),
  /** A hash of a question's id, for each time that it was on a paper. */
  asked: z.array(z.number()),
  /** Papers failed since the last pass. */
  misses: countSchema,
  heldUntil: instantSchema,
  /** The concept is to be revised until its count of practice sessions is above this. */
  reviseFrom: countSchema.nullable(),
});
export type Sights = z.infer<typeof sightsSchema>;

/** Why there is no paper yet. */
export const holdSchema = z.object({ until: instantSchema, reviseIds: z.array(idSchema) });
export type Hold = z.infer<typeof holdSchema>;

type Practice = Record<string, Pick<Concept, 'practised'> | undefined>;

const CLEAR = { misses: 0, heldUntil: 0, reviseFrom: null };

export const noSights = (conceptId: string): Sights => ({
  v: 1,
  conceptId,
  givenAt: [],
  asked: [],
  ...CLEAR,
});

/** What at least half of a quiz's concepts reach, so one that is shared with another quiz holds nobody back. */
function forMost(sights: readonly Sights[], valueOf: (topic: Sights) => number): number {
  return sights.map(valueOf).sort((a, b) => a - b)[Math.floor(sights.length / 2)] ?? 0;
}

export function holdOn(sights: readonly Sights[], practice: Practice, now: number): Hold | null {
  if (forMost(sights, ({ misses }) => misses) === 0) return null;
  const until = forMost(sights, ({ heldUntil }) => heldUntil);
  const reviseIds = sights
    .filter(
      ({ conceptId, reviseFrom }) =>
        reviseFrom !== null && (practice[conceptId]?.practised ?? 0) <= reviseFrom,
    )
    .map(({ conceptId }) => conceptId);
  return until > now || reviseIds.length > 0 ? { until, reviseIds } : null;
}

export function afterGiving(sights: readonly Sights[], paper: readonly Question[], now: number): Sights[] {
  return sights.map((topic) => {
    const own = paper.filter(({ conceptId }) => conceptId === topic.conceptId);
    const isFreshStart = topic.givenAt.every((at) => at <= now - RECENT_MS);
    return {
      ...topic,
      // Misses from an earlier job, or from last year's round, do not lengthen today's waits.
      ...(isFreshStart && CLEAR),
      givenAt: [...topic.givenAt, now].slice(-KEPT.papers),
      asked: [...topic.asked, ...own.map(({ id }) => hashText(id))].slice(-KEPT.questions),
    };
  });
}

export function afterMarking(
  sights: readonly Sights[],
  { passed, reviseIds }: { passed: boolean; reviseIds: readonly string[] },
  practice: Practice,
  now: number,
): Sights[] {
  return sights.map((topic) => {
    const { conceptId, misses, heldUntil } = topic;
    if (passed) return { ...topic, ...CLEAR };
    return {
      ...topic,
      misses: misses + 1,
      // Waits add up, so holding papers from two courses at once gains nothing.
      heldUntil: Math.max(heldUntil, now) + Math.max(...WAITS.slice(0, misses + 1)),
      reviseFrom: reviseIds.includes(conceptId) ? (practice[conceptId]?.practised ?? 0) : null,
    };
  });
}

/** How many papers of one quiz this person has had, in any team. */
export function papersGiven(sights: readonly Sights[], now: number) {
  return {
    ever: forMost(sights, ({ givenAt }) => givenAt.length),
    lately: forMost(sights, ({ givenAt }) => givenAt.filter((at) => at > now - RECENT_MS).length),
  };
}
export type PapersGiven = ReturnType<typeof papersGiven>;
