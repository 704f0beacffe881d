import { typicalPay } from '../careers/guide';
import { clamp, correlation, mean } from '../core/numbers';
import type { JobList, ListedJob, Suggestion } from './jobList';
import { coverageAmong, interestsIn, remoteness, variedOrder } from './likeness';
import type { Likes } from './likes';
import type { PastWork } from './pastWork';

/** In the order in which they are shown, with how many are in view at first. */
export const MOVE_KINDS = [
  { kind: 'up', first: 2 },
  { kind: 'sideways', first: 3 },
  { kind: 'fresh', first: 3 },
] as const;
export type MoveKind = (typeof MOVE_KINDS)[number]['kind'];

export interface Move extends Suggestion {
  /** How many of its skills the learner holds. */
  held: number;
}

const WEIGHTS = {
  coverage: 1,
  leadsTo: 0.35,
  field: 0.1,
  classification: 0.12,
  interests: 0.1,
  remoteness: 0.25,
  stepBack: 0.12,
  newCraft: 0.15,
  payCut: 0.8,
  payRise: 0.15,
};
/** A step up pays at least this many times as much. */
const RISE = 1.15;
/** Work in another field is still related when the learner covers this much of it, including its main skill. */
const RELATED_COVERAGE = 0.3;
const FEWEST_SHARED = 2;
const MOST_OF_A_KIND = 8;

/** The usual skill level of each SOC major group, from 1 to 4. */
const skillLevel = (soc: string) => [4, 4, 3, 2, 3, 2, 2, 2, 1][Number(soc[0]) - 1] ?? 0;

/** How a job stands to one past job. */
function relationTo(past: PastWork, job: ListedJob) {
  const leadsTo = !!past.guide?.leadsTo.includes(job.id);
  const feedsIt = !!past.guide && job.leadsTo.includes(past.guide.id);
  const stepsBack = leadsTo ? 0 : Number(feedsIt) + Number(skillLevel(job.soc) < skillLevel(past.soc));
  const sameField = past.kin.filter(({ field }) => field === job.field).length * 2 > past.kin.length;
  const sameGroup = past.soc.length >= 3 && job.soc.startsWith(past.soc.slice(0, 3));
  const sameInterests = mean(past.kin.map((kin) => correlation(interestsIn(kin), interestsIn(job)))) || 0;
  const closeness =
    WEIGHTS.leadsTo * Number(leadsTo) +
    WEIGHTS.field * Number(sameField) +
    WEIGHTS.classification * Number(sameGroup) +
    WEIGHTS.interests * sameInterests;
  // One median covers a whole occupation, so pay alone cannot tell a head chef from a chef.
  const promotion =
    !!past.guide &&
    job.promotedFrom.includes(past.guide.id) &&
    job.interests.leading > past.guide.interests.leading;
  return {
    past,
    leadsTo,
    stepsBack,
    promotion,
    related: leadsTo || promotion || sameField || sameGroup,
    closeness,
  };
}

const inSentence = (name: string) => name.charAt(0).toLowerCase() + name.slice(1);

function reasonFor([first, second]: string[], ledFrom: string | undefined): string {
  if (!first) return `It is a usual next job after ${ledFrom}.`;
  return `You can already ${inSentence(first)}${second ? `, and ${inSentence(second)}` : ''}.`;
}

/** Where a learner's past jobs and shared skills could take them. A job that nothing links them to is left out. */
export function careerMoves(
  { jobs, skills }: Pick<JobList, 'jobs' | 'skills'>,
  pastWork: readonly PastWork[],
  held: ReadonlySet<string>,
  opinions: Likes['jobs'] = {},
): Record<MoveKind, Move[]> {
  const coverageOf = coverageAmong(jobs);
  const skillsById = new Map(skills.map((skill) => [skill.id, skill]));
  const bestPay = Math.max(0, ...pastWork.map(({ pay }) => pay ?? 0));

  const moves = jobs.flatMap((job) => {
    if (opinions[job.id] === 'notForMe' || pastWork.some(({ guide }) => guide?.id === job.id)) return [];
    const relations = pastWork.map((past) => relationTo(past, job));
    const ledFrom = relations.find(({ leadsTo }) => leadsTo)?.past.title;
    const shared = job.skills.filter((id) => held.has(id));
    const coverage = coverageOf(job, held);
    const [main = ''] = job.skills;
    const sameCraft = coverage >= RELATED_COVERAGE && held.has(main);
    const related = relations.some((each) => each.related || sameCraft);
    if (!ledFrom && shared.length < FEWEST_SHARED) return [];

    // A butcher also takes payments, but the job is cutting meat.
    const newCraft = !ledFrom && !held.has(main) && !skillsById.get(main)?.transferable;
    const rise = bestPay > 0 ? typicalPay(job) / bestPay : 1;
    const step: MoveKind = rise >= RISE || relations.some(({ promotion }) => promotion) ? 'up' : 'sideways';
    return {
      job,
      kind: related ? step : 'fresh',
      distance: job.distance,
      held: shared.length,
      reason: reasonFor(
        shared.flatMap((id) => skillsById.get(id)?.name ?? []),
        ledFrom,
      ),
      score:
        WEIGHTS.coverage * coverage +
        Math.max(0, ...relations.map(({ closeness }) => closeness)) -
        WEIGHTS.stepBack * Math.max(0, ...relations.map(({ stepsBack }) => stepsBack)) -
        WEIGHTS.newCraft * Number(newCraft) -
        WEIGHTS.remoteness * remoteness(job.distance) -
        WEIGHTS.payCut * Math.max(0, 1 - rise) +
        // Starting again is more worth it for better pay.
        (related ? 0 : WEIGHTS.payRise * clamp(rise - 1, 0, 0.4)),
    };
  });
  const best = (kind: MoveKind, variety = 0) =>
    variedOrder(
      moves.filter((move) => move.kind === kind),
      variety,
    ).slice(0, MOST_OF_A_KIND);
  return { up: best('up'), sideways: best('sideways'), fresh: best('fresh', 0.06) };
}

/** The shared skills that a learner holds, the most widely used first, and how many other jobs use two or more. */
export function whatYouBring(
  { jobs, skills }: Pick<JobList, 'jobs' | 'skills'>,
  pastWork: readonly PastWork[],
  held: ReadonlySet<string>,
) {
  const others = jobs.filter(({ id }) => !pastWork.some(({ guide }) => guide?.id === id));
  return {
    skills: skills
      .filter(({ id }) => held.has(id))
      .map(({ id, name }) => ({ id, name, uses: others.filter((job) => job.skills.includes(id)).length }))
      .filter(({ uses }) => uses > 0)
      .sort((a, b) => b.uses - a.uses),
    jobCount: others.filter((job) => job.skills.filter((id) => held.has(id)).length >= FEWEST_SHARED).length,
  };
}
