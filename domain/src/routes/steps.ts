import type { Framework, SharedMilestone } from '../careers/framework';
import type { Guide, OwnStep, StepRef, Way } from '../careers/guide';

/** A milestone as it is for everyone, before a learner's starting point is applied. */
export interface Step extends Omit<SharedMilestone, 'kind' | 'action' | 'link' | 'cost'> {
  /** What a tick is stored under. A qualification or licence has the same id in every guide. */
  id: string;
  kind: SharedMilestone['kind'] | 'wait' | 'job';
  action: string | null;
  link: string | null;
  cost: string | null;
  standard?: string;
  includes: Step[];
}

/** A short award at level 3 does not open the doors that A levels do. */
const MONTHS_FOR_A_FULL_LEVEL = 9;
export const levelGiven = ({ level, months }: Pick<Step, 'level' | 'months'>) =>
  months >= MONTHS_FOR_A_FULL_LEVEL ? (level ?? 0) : 0;

/** A point on the route with nothing to do or pay. */
export function landmark(facts: Pick<Step, 'id' | 'kind' | 'title' | 'detail' | 'months' | 'age'>): Step {
  const nothing = { action: null, link: null, cost: null, after: [], taughtBy: [], includes: [] };
  return { ...nothing, time: 'spare', alongside: false, ...facts };
}

export const youngestFor = ({ age }: Guide) => age.usual ?? age.law;

function ownStep(own: OwnStep, guide: Guide, framework: Framework): Step {
  const { type, id, title, partTime, unpaid, includes = [], ...stated } = own;
  const defaults = framework.stepTypes[type];
  const name = id ?? title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  const courseCost = type === 'course' ? framework.funding.courseCosts[own.level ?? 0] : undefined;
  return {
    ...defaults,
    cost: own.fee ? framework.stepTypes.exam.cost : (courseCost ?? defaults.cost),
    ...stated,
    id: own.standard ?? own.number?.replaceAll('/', '') ?? `${guide.id}_${name}`,
    title: defaults.title.replace('{title}', title),
    detail: own.detail ?? defaults.detail.replace('{level}', String(own.level)),
    time: partTime ? 'spare' : defaults.time,
    ...(unpaid && { time: 'unpaid' }),
    includes: includes.map((ref) => resolveStep(ref, guide, framework)),
  };
}

/** A name is one of the guide's own needs, or else a shared milestone. */
export function resolveStep(ref: StepRef, guide: Guide, framework: Framework): Step {
  if (typeof ref !== 'string') return ownStep(ref, guide, framework);
  const own = [...guide.law, ...guide.usual].find((need) => typeof need !== 'string' && need.id === ref);
  if (own) return resolveStep(own, guide, framework);
  const shared = framework.milestones[ref];
  if (!shared) throw new Error(`The guide to ${guide.title} names "${ref}", which is not a milestone.`);
  // Applying for one job is no progress towards another.
  return { ...shared, id: shared.kind === 'application' ? `${guide.id}_${ref}` : ref, includes: [] };
}

/** The step, after everything that it needs. A route drops the repeats. */
export function withLeadIns(step: Step, guide: Guide, framework: Framework): Step[] {
  const leadIns = [step, ...step.includes]
    .flatMap(({ after }) => after.map((ref) => resolveStep(ref, guide, framework)))
    .filter(({ id }) => !step.includes.some((included) => included.id === id))
    // Nobody is sent to ask for work that they are too young to take.
    .map((leadIn) =>
      leadIn.kind === 'application' && step.time === 'paid' ? { ...leadIn, age: step.age } : leadIn,
    );
  return [
    ...leadIns
      .sort((a, b) => Number(a.kind === 'application') - Number(b.kind === 'application'))
      .flatMap((leadIn) => withLeadIns(leadIn, guide, framework)),
    { ...step, after: leadIns.map(({ id }) => id) },
  ];
}

const isInTheJob = ({ kind, time }: Step) => kind === 'training' && time === 'paid';

function statedSteps(way: Way, guide: Guide, framework: Framework): Step[] {
  let employed = way.from !== undefined;
  let applied = false;
  return way.steps.map((ref, place) => {
    const step = resolveStep(ref, guide, framework);
    // Someone in work has no first job to find, though an apprenticeship still has to be applied for.
    const hasAPlace = step.time === 'paid' && (applied || (employed && !step.standard));
    if (step.time !== 'spare') employed = step.time === 'paid';
    applied = step.kind === 'application' || (applied && step.time === 'spare');
    const startsTheJob = isInTheJob(step) || (step.kind === 'application' && place === way.steps.length - 1);
    const age = step.age ?? (startsTheJob ? youngestFor(guide) : undefined);
    return { ...step, after: hasAPlace ? [] : step.after, age };
  });
}

/**
 * A way's steps, with the job's needs that it does not place itself. A check comes before the first work or
 * placement that asks for it, and licences come after the training.
 */
export function stepsOfWay(way: Way, guide: Guide, framework: Framework): Step[] {
  const resolve = (ref: StepRef) => resolveStep(ref, guide, framework);
  const expand = (step: Step) => withLeadIns(step, guide, framework);
  const stated = statedSteps(way, guide, framework);
  const included = new Set(stated.flatMap(({ includes }) => includes.map(({ id }) => id)));
  const needs = [...guide.law, ...guide.usual]
    .map(resolve)
    .filter(({ id }) => !stated.some((step) => step.id === id));

  const lastFullTime = stated.filter(({ time }) => time !== 'spare').at(-1);
  const hasTheJob = (lastFullTime && isInTheJob(lastFullTime)) || stated.at(-1)?.kind === 'application';
  const applying = hasTheJob ? [] : [{ ...resolve(framework.everyRoute.apply), age: youngestFor(guide) }];
  const steps = [...stated, ...needs.filter(({ kind }) => kind !== 'check'), ...applying].flatMap(expand);

  for (const check of needs.filter(({ kind }) => kind === 'check')) {
    const asked = steps.findIndex(({ time }) => (check.forPlacements ? time !== 'spare' : time === 'paid'));
    steps.splice(asked < 0 ? steps.length : asked, 0, ...expand(check));
  }
  return steps.filter(({ id }) => !included.has(id));
}
