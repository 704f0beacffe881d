import { typicalPay } from '../careers/guide';
import type { JobDetail } from '../catalogue/detail';
import type { GoalSkill } from '../catalogue/goal';
import { groupBy } from '../core/lists';
import { essentialSkills } from '../goals/gap';
import { holdingsFor } from '../goals/heldThrough';
import { holdingsOf } from '../goals/holdings';
import type { DeclaredSkills } from '../profile/declaredSkills';
import type { JobList, ListedJob } from './jobList';

const SKILLS_OFFERED = 10;

export interface PastWork {
  title: string;
  soc: string;
  pay: number | null;
  guide: ListedJob | null;
  /** Its own guide. With none, the guides that are closest in the UK classification. */
  kin: ListedJob[];
}

export function pastWorkOf(
  {
    title,
    career,
    soc = '',
    pay,
  }: Pick<JobDetail, 'title' | 'soc' | 'pay'> & { career?: { guide: { id: string } } },
  jobs: readonly ListedJob[],
): PastWork {
  const guide = jobs.find(({ id }) => id === career?.guide.id);
  if (guide) return { title, soc: guide.soc, pay: typicalPay(guide), guide, kin: [guide] };
  const groups = [4, 3, 2].map((digits) =>
    jobs.filter((job) => soc.length >= digits && job.soc.startsWith(soc.slice(0, digits))),
  );
  return {
    title,
    soc,
    pay: pay?.median ?? null,
    guide: null,
    kin: groups.find(({ length }) => length > 0) ?? [],
  };
}

/** A job with no guide lists no shared skills, so it offers those that its kin most often use. */
export function skillsToOffer(
  { guide, kin }: PastWork,
  { jobs, skills }: Pick<JobList, 'jobs' | 'skills'>,
): GoalSkill[] {
  if (guide) return [];
  const uses = groupBy(
    (kin.length > 0 ? kin : jobs).flatMap((job) => job.skills),
    (id) => id,
  );
  const count = (id: string) => uses.get(id)?.length ?? 0;
  return skills
    .filter(({ id, transferable }) => transferable && count(id) > 0)
    .sort((a, b) => count(b.id) - count(a.id))
    .slice(0, SKILLS_OFFERED)
    .map(({ id, name }) => ({ id, name, group: 'Skills that many jobs use', essential: true }));
}

/**
 * The shared skills that ticks on a job's earlier, published list stand for, where the learner has not answered since.
 * Ticking the whole of that list was saying that they can do the job.
 */
export function ticksToCarry(
  { skills, listedSkills = [] }: Pick<JobDetail, 'skills' | 'listedSkills'>,
  ticks: DeclaredSkills['held'],
): string[] {
  const listed = essentialSkills(listedSkills);
  const wholeJob = listed.length > 0 && listed.every(({ id }) => ticks[id]);
  const held = holdingsFor(skills, holdingsOf(ticks, {}));
  return skills.flatMap(({ id }) => (!(id in ticks) && (wholeJob || held.has(id)) ? id : []));
}
