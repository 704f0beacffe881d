import type { GoalLink, JobDetail } from '../catalogue/detail';
import type { GoalSkill } from '../catalogue/goal';
import { levelSchema } from '../catalogue/levels';
import { rootOf } from '../core/stems';
import { keyWords } from '../search/text/words';
import { guidesBefore, type Guide } from './guide';
import type { PublishedCareers } from './published';
import { conceptsBuilding, type SharedSkill } from './skills';
import { FIELDS } from './vocabulary';

const NEAREST_SHOWN = 3;

/** The same for titles that differ only in case, spacing or a plural. */
export const titleKey = (title: string) => title.toLowerCase().replace(/[^a-z0-9]|s$/g, '');

export const guidesByName = (guides: readonly Guide[]) =>
  new Map(guides.flatMap((guide) => [guide.title, ...guide.names].map((name) => [titleKey(name), guide])));

/** The level that the most usual way in reaches. */
function usualLevel({ ways: [usual] }: Guide) {
  const levels = (usual?.steps ?? []).map((step) =>
    typeof step === 'string' ? 0 : (step.level ?? (step.type === 'degree' ? 6 : 0)),
  );
  return levelSchema.safeParse(String(Math.max(0, ...levels))).data ?? null;
}

export function guideLink(guide: Guide): GoalLink {
  const { id: goalRef, title, field } = guide;
  const { sector } = FIELDS[field];
  return {
    goalType: 'job',
    goalRef,
    title,
    kind: 'Job',
    level: usualLevel(guide),
    sector,
    courseReady: false,
  };
}

/** What a guide gives the catalogue's job, in place of any published text. */
export function guideAsJob(guide: Guide, shared: readonly SharedSkill[]) {
  const { title, level, sector } = guideLink(guide);
  const skills = guide.skills
    .flatMap((id) => shared.find((skill) => skill.id === id) ?? [])
    .map(({ id, name, transferable }): GoalSkill => ({
      id,
      name,
      group: transferable ? 'Skills that many jobs use' : 'Skills of this work',
      essential: true,
    }));
  const text = { description: guide.about, tasks: guide.day, entryRoutes: [] };
  return { title, level, sector, ...text, soc: guide.soc, basis: 'guide' as const, basisSources: [], skills };
}

const rootsOf = (name: string) => keyWords(name).map(rootOf);

/** A statement about the same job stands for a shared skill when it has every word of that skill's name. */
function statementsFor(skill: GoalSkill, listed: readonly GoalSkill[]): string[][] {
  const wanted = rootsOf(skill.name);
  return listed.flatMap(({ id, name }) => {
    const roots = rootsOf(name);
    return wanted.every((root) => roots.includes(root)) ? [[id]] : [];
  });
}

/** The job as its guide describes it today, however long ago the catalogue was imported. */
export function withGuide(
  job: JobDetail,
  guide: Guide,
  careers: PublishedCareers,
  courses: string[],
): JobDetail {
  const { framework, guides, builds } = careers;
  const { title, skills, ...described } = guideAsJob(guide, careers.skills);
  const listedSkills = job.listedSkills ?? job.skills;
  return {
    ...job,
    ...described,
    title: job.goalRef === guide.id ? title : job.title,
    occupationTitle: title,
    otherTitles: guide.names,
    skills: skills.map((skill) => ({
      ...skill,
      heldThrough: [
        ...conceptsBuilding(skill.id, Object.values(builds)),
        ...statementsFor(skill, listedSkills),
      ],
    })),
    listedSkills,
    career: { guide, guides: guidesBefore(guide, guides), framework, courses },
    relatedJobs: guide.leadsTo.flatMap((id) => guides.find((next) => next.id === id) ?? []).map(guideLink),
  };
}

/** For a job with no guide: those in its official group, or in the wider group with a word of its title. */
export function nearestGuides(
  { soc = '', title }: Pick<JobDetail, 'soc' | 'title'>,
  guides: readonly Guide[],
) {
  const roots = rootsOf(title);
  return guides
    .filter((guide) => soc.length >= 2 && guide.soc.startsWith(soc.slice(0, 3)))
    .map((guide) => {
      const named = new Set([guide.title, ...guide.names].flatMap(rootsOf));
      // A code that ends in 9 holds whatever fits nowhere else.
      const sameGroup = guide.soc === soc && !soc.endsWith('9');
      return { guide, likeness: Number(sameGroup) + roots.filter((root) => named.has(root)).length };
    })
    .filter(({ likeness }) => likeness > 0)
    .sort((a, b) => b.likeness - a.likeness || a.guide.title.length - b.guide.title.length)
    .slice(0, NEAREST_SHOWN)
    .map(({ guide }) => guideLink(guide));
}
