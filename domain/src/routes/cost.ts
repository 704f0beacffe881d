import { COST_BANDS } from '../careers/framework';
import { sumBy } from '../core/numbers';
import type { Milestone, RouteContext, TimedStep } from './route';
import { roughPounds } from './words';

/** What a step costs someone who holds `level` when they reach it. */
export function priceOf(step: TimedStep, level: number, { framework }: RouteContext): Milestone['price'] {
  const cost = step.cost ? framework.funding.costs[step.cost] : undefined;
  if (!cost) return null;
  const exception = cost.unless.find(
    ({ upToAge = Infinity, belowLevel = Infinity, fromLevel = 0 }) =>
      step.ageAtStart <= upToAge && level < belowLevel && level >= fromLevel,
  );
  const { band, label, text } = exception ?? cost;
  return { band, label: step.fee ? `About ${roughPounds(step.fee)}` : label, text, link: cost.link ?? null };
}

export function whyUnfunded(
  { standard, level, ageAtStart }: TimedStep,
  context: RouteContext,
): string | null {
  if (!standard) return null;
  const rule = context.framework.funding.unfunded.find(
    (cut) =>
      cut.from <= context.today &&
      (cut.standards.includes(standard) || cut.level === level) &&
      ageAtStart >= (cut.fromAge ?? 0),
  );
  return rule?.text ?? null;
}

export const feesLeft = (milestones: Milestone[]) =>
  sumBy(milestones, ({ fee = 0, doneBy }) => (doneBy ? 0 : fee));

/** The dearest cost that has no figure, and the sum of those that have one. */
export function costInWords(remaining: Milestone[]): string {
  const fees = feesLeft(remaining);
  const [dearest] = [...remaining]
    .sort((a, b) => b.months - a.months)
    // That a course is free is worth saying. That an application is free is not.
    .flatMap(({ price, fee, level }) => (price && !fee && (level || price.band !== 'free') ? [price] : []))
    .sort((a, b) => COST_BANDS.indexOf(b.band) - COST_BANDS.indexOf(a.band));
  if (!dearest) return fees > 0 ? `Costs about ${roughPounds(fees)}` : 'No fees';
  return fees > 0 ? `${dearest.label}, plus about ${roughPounds(fees)} in other costs` : dearest.label;
}
