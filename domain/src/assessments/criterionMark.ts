import { z } from 'zod';
import { countSchema, idSchema } from '../core/fields';
import { pointsOf, type Criterion } from './rubric';
import { percentOf, statusFor, totalOf } from './score';

export const criterionMarkSchema = z.object({
  id: idSchema,
  title: z.string(),
  marks: countSchema,
  outOf: countSchema,
  /** The learner's own words, with their own spelling. */
  quotes: z.array(z.string()),
  nextStep: z.string(),
  missedEssentials: z.array(z.string()).default([]),
  /** `text` is the learner's own words, or the choice that they ticked when marking themselves. */
  mistakes: z.array(z.object({ text: z.string(), unsafe: z.boolean(), follows: z.string() })).default([]),
  /** On sentences of a piece of writing. */
  comments: z.array(z.object({ quote: z.string(), comment: z.string() })).default([]),
});
export type CriterionMark = z.infer<typeof criterionMarkSchema>;

interface Findings extends Pick<CriterionMark, 'marks' | 'quotes' | 'mistakes' | 'comments'> {
  /** The key points that the answer makes. */
  madeIds: readonly string[];
}

/** Whoever marks it, an unsafe choice loses all of a criterion's marks, and a wrong one at least one. */
export function markCriterion(criterion: Criterion, { marks, madeIds, ...found }: Findings): CriterionMark {
  const { id, title, marks: outOf, nextStep } = criterion;
  const most = found.mistakes.some(({ unsafe }) => unsafe) ? 0 : outOf - Math.min(1, found.mistakes.length);
  const missedEssentials = pointsOf(criterion)
    .filter((point) => point.essential && !madeIds.includes(point.id))
    .map(({ text }) => text);
  return { id, title, outOf, nextStep, marks: Math.min(marks, most), missedEssentials, ...found };
}

/** What stops an answer from passing, whatever it scores. */
export function barTo(criteria: readonly CriterionMark[]): 'unsafe' | 'essential' | null {
  if (criteria.some(({ mistakes }) => mistakes.some(({ unsafe }) => unsafe))) return 'unsafe';
  return criteria.some(({ missedEssentials }) => missedEssentials.length > 0) ? 'essential' : null;
}

export const scoreOf = (criteria: readonly CriterionMark[]) =>
  percentOf(totalOf(criteria, 'marks'), totalOf(criteria, 'outOf'));

export const resultOf = (criteria: readonly CriterionMark[], passMark: number) =>
  barTo(criteria) ? 'failed' : statusFor(scoreOf(criteria), passMark);
