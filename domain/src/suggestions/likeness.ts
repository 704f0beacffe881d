import { INTERESTS } from '../careers/vocabulary';
import { groupBy } from '../core/lists';
import { sumBy } from '../core/numbers';
import type { Distance, ListedJob } from './jobList';

export const interestsIn = ({ interests }: Pick<ListedJob, 'interests'>) =>
  INTERESTS.map((each) => interests[each]);

/** Measures how much of a job some skills cover, from 0 to 1. A skill that most jobs need says little. */
export function coverageAmong(jobs: readonly ListedJob[]) {
  const uses = groupBy(
    jobs.flatMap(({ skills }) => skills),
    (id) => id,
  );
  const rarity = (id: string) => Math.log(1 + jobs.length / (uses.get(id)?.length ?? 1));
  return (job: ListedJob, skills: ReadonlySet<string>) =>
    sumBy(job.skills, (id) => (skills.has(id) ? rarity(id) : 0)) / sumBy(job.skills, rarity);
}

/** About 0.3 for a job a year away, and 1 for one ten years away or seldom reached. */
export const remoteness = ({ months, uncommon }: Distance) => Math.sqrt(months / 120) + Number(uncommon);

/** The best first, except that each job loses `step` for every better one in its own field. */
export function variedOrder<Scored extends { job: ListedJob; score: number }>(
  scored: Scored[],
  step: number,
) {
  const bestFirst = (a: Scored, b: Scored) => b.score - a.score;
  return [...groupBy([...scored].sort(bestFirst), ({ job }) => job.field).values()]
    .flatMap((field) => field.map((each, place) => ({ ...each, score: each.score - place * step })))
    .sort(bestFirst);
}
