import { wayIdOf, type Guide } from '../careers/guide';
import type { NonEmpty } from '../core/lists';
import { sumBy } from '../core/numbers';
import { bestFirst, reasonFor } from './bestFit';
import { costInWords, priceOf, whyUnfunded } from './cost';
import { entryOf, levelHeld } from './ladder';
import type { Leg, Milestone, Route, RouteContext } from './route';
import { guideNamed, sequence } from './sequence';
import { statedAge } from './startingPoint';
import { levelGiven, resolveStep } from './steps';
import { firstToStudy, skillsStepId } from './study';
import { timeline } from './timeline';
import { needsOf } from './words';

function openLegs(guide: Guide, { framework, start }: RouteContext): Leg[] {
  return guide.ways
    .filter(({ kind }) => statedAge(start) <= (framework.wayKinds[kind].upToAge ?? Infinity))
    .map((way) => ({ guide, way }));
}

/** Each sensible run of earlier jobs that reaches the start of this leg. */
function approaches({ way: { from } }: Leg, context: RouteContext): Leg[][] {
  if (!from) return [[]];
  const { framework, start, pastJobs } = context;
  const usual = openLegs(guideNamed(from.job, context), context).filter(({ way }) => !way.uncommon);
  const earning = usual.filter(({ guide, way }) =>
    way.steps.every((ref) => resolveStep(ref, guide, framework).time !== 'unpaid'),
  );
  const canEarn = start.needsToEarn && earning.some(({ way }) => way.kind !== 'graduate');
  const runs = (canEarn ? earning : usual).flatMap((leg) =>
    approaches(leg, context).map((run) => [...run, leg]),
  );
  return pastJobs.includes(from.job) ? [[], ...runs] : runs;
}

function milestonesOf(goal: Leg, context: RouteContext): Milestone[] {
  const quickest = approaches(goal, context)
    .map((earlier) => {
      const steps = timeline(sequence(earlier, goal, context), context);
      return { earlier, steps, months: steps.at(-1)?.byMonth ?? 0 };
    })
    .reduce((best, other) => (other.months < best.months ? other : best));
  const needs = [goal, ...quickest.earlier].flatMap(({ guide }) => needsOf(guide, context.framework));

  let level = levelHeld(context);
  return quickest.steps.map((step) => {
    const course = step.taughtBy.find((folder) => context.courses.has(folder)) ?? null;
    const untaught = step.id === skillsStepId(goal.guide.id) ? 'selfStudy' : 'elsewhere';
    const where = course ? 'here' : untaught;
    const price = priceOf(step, level, context);
    level = Math.max(level, levelGiven(step));
    return {
      ...step,
      status: step.doneBy ? 'done' : where,
      course,
      need: needs.find(({ id }) => id === step.id)?.need ?? null,
      price,
      unfunded: whyUnfunded(step, context),
    };
  });
}

/** Study or practice for the job, done in the learner's own time. English and maths are not counted. */
const isInOwnTime = ({ time, kind, alongside }: Milestone) =>
  time === 'spare' && (kind === 'training' || kind === 'work' || (kind === 'qualification' && !alongside));

function earningOf({ way }: Leg, remaining: Milestone[]): Route['earning'] {
  const has = (time: Milestone['time']) => remaining.some((milestone) => milestone.time === time);
  if (has('unpaid')) return has('paid') ? 'partly' : 'unpaid';
  const paidMonths = sumBy(remaining, ({ time, months }) => (time === 'paid' ? months : 0));
  const ownMonths = sumBy(remaining.filter(isInOwnTime), ({ months }) => months);
  // A wage at the very end does not make years of flying lessons a paid way in.
  if (ownMonths > Math.max(1, paidMonths)) return 'spare';
  return has('paid') || way.kind === 'direct' ? 'paid' : 'spare';
}

function routeBy(goal: Leg, context: RouteContext): Route {
  const { way } = goal;
  const { ladder, wayKinds } = context.framework;
  // Nobody requires preparation, so it is offered only where Stepwell has it.
  const milestones = milestonesOf(goal, context).filter(
    ({ kind, status }) => kind !== 'preparation' || status !== 'elsewhere',
  );
  const remaining = milestones.filter(({ status }) => status !== 'done');

  return {
    wayId: wayIdOf(way),
    kind: way.kind,
    name: way.name ?? wayKinds[way.kind].name,
    note: way.note ?? null,
    uncommon: way.uncommon,
    entry: entryOf(goal, context.framework),
    milestones,
    months: milestones.at(-1)?.byMonth ?? 0,
    unpaidMonths: sumBy(remaining, ({ time, months }) => (time === 'unpaid' ? months : 0)),
    earning: earningOf(goal, remaining),
    cost: costInWords(remaining),
    uncertain:
      milestones.some(({ doneBy }) => doneBy === 'assumed') ||
      remaining.some(({ id }) => id === ladder.unknown || id === ladder.overseas),
    startHere: firstToStudy(remaining),
    nextOutside: remaining.find(({ kind, action }) => kind !== 'preparation' && action) ?? null,
  };
}

/** One route for each way in that is open to this learner. The first is the best fit, for `reason`. */
export function planRoutes(guide: Guide, context: RouteContext): { routes: NonEmpty<Route>; reason: string } {
  const routes = openLegs(guide, context).map((leg) => routeBy(leg, context));
  const [best, ...others] = bestFirst(routes, context);
  if (!best) throw new Error(`The guide to ${guide.title} has no way in for adults.`);
  return { routes: [best, ...others], reason: reasonFor(best, routes, context) };
}
