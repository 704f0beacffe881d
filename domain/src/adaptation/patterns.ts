import { z } from 'zod';
import type { MarkedAnswer, SessionEvent } from '../progress/event';
import type { Difficulty } from '../questions/question';
import { USUAL_ACCURACY } from './answerTraits';
import {
  combined,
  evidenceOfGap,
  NO_TALLY,
  tallyOfSession,
  tallySchema,
  withMoreOfSession,
  type Tally,
} from './evidence';

/** Too quick to have read the question. */
export const FAST_ANSWER_SECONDS = 3;
export const LATE_FROM_MINUTE = 10;
const USUAL_HINT_RATE: Record<Difficulty, number> = { 1: 0.1, 2: 0.2, 3: 0.3 };

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const patternSchema = z.enum(['fadesLate', 'guessesFast', 'leansOnHints', 'helpedByExamples', ...DAY_PARTS]);
export type Pattern = z.infer<typeof patternSchema>;

const groupSchema = z.enum([
  'early',
  'late',
  'fast',
  'unhurried',
  'afterExample',
  'withoutExample',
  'hinted',
  ...DAY_PARTS,
]);
type Group = z.infer<typeof groupSchema>;

export const patternsSchema = z.object({
  tallies: z.partialRecord(groupSchema, tallySchema),
  /** The latest session's own tallies, which its next lesson adds to. */
  latest: z.partialRecord(groupSchema, tallySchema).optional(),
  found: z.array(patternSchema),
});
export type Patterns = z.infer<typeof patternsSchema>;

export const NO_PATTERNS: Patterns = { tallies: {}, found: [] };

/**
 * With no real pattern, a likelihood ratio ever reaches k with a chance of at most 1 / k (Ville's
 * inequality), however often we look. Looking once a session reaches it less often, so that together
 * these come to under 5% in simulation. Times of day get more of that, since each session has only one.
 */
const oddsToState = (pattern: Pattern) => (DAY_PARTS.some((part) => part === pattern) ? 70 : 110);

export function dayPartOf(hour: number): DayPart {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

/** The answers that a pattern says score higher, and those that they are compared with. */
export function sidesOf(pattern: Pattern, tallies: Patterns['tallies']): [high: Tally, low?: Tally] {
  const of = (group: Group) => tallies[group] ?? NO_TALLY;
  switch (pattern) {
    case 'fadesLate':
      return [of('early'), of('late')];
    case 'guessesFast':
      return [of('unhurried'), of('fast')];
    case 'helpedByExamples':
      return [of('afterExample'), of('withoutExample')];
    case 'leansOnHints':
      return [of('hinted')];
    default: {
      const otherTimes = DAY_PARTS.filter((part) => part !== pattern);
      return [of(pattern), otherTimes.map(of).reduce(combined)];
    }
  }
}

export function patternsAfter(before: Patterns, session: SessionEvent): Patterns {
  const added = talliesOf(session);
  const tallies: Patterns['tallies'] = {};
  const latest: Patterns['tallies'] = {};
  for (const group of groupSchema.options) {
    const soFar = (session.earlier && before.latest?.[group]) ?? NO_TALLY;
    const after = withMoreOfSession(before.tallies[group] ?? NO_TALLY, soFar, added[group] ?? NO_TALLY);
    tallies[group] = after.total;
    if (after.session.tried > 0) latest[group] = after.session;
  }
  // A stated pattern stays until the evidence turns against it, so lessons do not switch back and forth.
  const found = patternSchema.options.filter(
    (pattern) =>
      evidenceOfGap(...sidesOf(pattern, tallies)) >
      (before.found.includes(pattern) ? 0 : Math.log(oddsToState(pattern))),
  );
  return { tallies, latest, found };
}

function talliesOf({ answers, lessons, revisitedIds, localHour }: SessionEvent): Patterns['tallies'] {
  const accuracy = (chosen: MarkedAnswer[]) =>
    tallyOfSession(
      chosen.map(({ right, difficulty }) => ({ hit: right, expected: USUAL_ACCURACY[difficulty] })),
    );
  // Revision comes early and has no example, so counting it would compare old work with new.
  const newWork = answers.filter(
    ({ conceptId }) =>
      !revisitedIds.includes(conceptId) || lessons.some((lesson) => lesson.conceptId === conceptId),
  );
  return {
    early: accuracy(newWork.filter(({ atMinute }) => atMinute < LATE_FROM_MINUTE)),
    late: accuracy(newWork.filter(({ atMinute }) => atMinute >= LATE_FROM_MINUTE)),
    afterExample: accuracy(newWork.filter(({ afterExample }) => afterExample)),
    withoutExample: accuracy(newWork.filter(({ afterExample }) => !afterExample)),
    fast: accuracy(answers.filter(({ seconds }) => seconds < FAST_ANSWER_SECONDS)),
    unhurried: accuracy(answers.filter(({ seconds }) => seconds >= FAST_ANSWER_SECONDS)),
    hinted: tallyOfSession(
      answers.map(({ hints, difficulty }) => ({ hit: hints > 0, expected: USUAL_HINT_RATE[difficulty] })),
    ),
    [dayPartOf(localHour)]: accuracy(answers),
  };
}
