import type { Guide } from '@stepwell/domain/careers/guide';
import { guideAsJob, guidesByName, titleKey } from '@stepwell/domain/careers/guideJob';
import type { SharedSkill } from '@stepwell/domain/careers/skills';
import { FIELDS } from '@stepwell/domain/careers/vocabulary';
import { sectorName } from '@stepwell/domain/catalogue/sectors';
import { append, groupBy } from '@stepwell/domain/core/lists';
import { essentialSkills } from '@stepwell/domain/goals/gap';
import { ownStepsOf } from '../../careers/readGuide';
import { highest, uniqueBy } from '../collections';
import type { Occupation, Skill } from '../model';
import type { LinkedFamily } from '../qualifications/linkSkills';
import type { Job } from './mergeJobs';

const FEWEST_SKILLS = 8;
const MORE_SENIOR = /\b(head|chief|lead|senior|principal|managing|executive|consultant)\b/i;

/** A published job that search no longer offers. It stays readable, for the pathways that name it. */
export type ReplacedJob = Job & { guideId?: string };

export const sharedSkill = ({ id, name, description, group }: SharedSkill): Skill => ({
  id,
  name,
  description,
  otherNames: [],
  groups: [group],
  source: 'own',
  isKnowledge: false,
  curriculumLessons: [],
});

/** "Night staff nurse (hospital)" gives "Night staff nurse", "staff nurse" and "nurse". */
function endingsOf(title: string): string[] {
  const words = title.replace(/ \(.*/, '').split(' ');
  return words.map((_, from) => words.slice(from).join(' '));
}

/** For each of a published job's titles, the guide to the same occupation. */
function makeGuideFinder(guides: Guide[], socOf: (job: Occupation) => string | undefined) {
  const byId = new Map(guides.map((guide) => [guide.id, guide]));
  const byName = guidesByName(guides);
  const named = (title: string) => byName.get(titleKey(title));

  /** An ONS group puts deputy heads with teachers, so its titles are judged one by one. */
  function forWholeJob(job: Job): Guide | undefined {
    const guide = job.source === 'ons' ? undefined : named(job.title);
    return guide?.soc.startsWith(socOf(job)?.slice(0, 3) ?? '') ? guide : undefined;
  }

  return (job: Job) => {
    const whole = byId.get(job.id) ?? forWholeJob(job);
    const byEnding = (title: string) =>
      job.soc && title !== job.title && !MORE_SENIOR.test(title)
        ? endingsOf(title)
            .map(named)
            .find((guide) => guide?.soc === job.soc)
        : undefined;
    return { whole, guideOf: (title: string) => named(title) ?? whole ?? byEnding(title) };
  };
}

/** The ONS files the title far from the guide that has it as a name, so it has a second meaning. */
const isOtherWork = ({ source, soc, sector }: Job, guide: Guide) =>
  source === 'ons' && soc?.[0] !== guide.soc[0] && sector !== FIELDS[guide.field].sector;

/** A guide becomes the job for its names, and for the published titles of the same occupation. */
export function joinGuides(
  published: Job[],
  guides: Guide[],
  skills: SharedSkill[],
  socOf: (job: Occupation) => string | undefined,
): { jobs: Job[]; replaced: ReplacedJob[] } {
  const find = makeGuideFinder(guides, socOf);
  const titles = new Map<Guide, string[]>();
  const replaced: ReplacedJob[] = [];

  const others = published.flatMap((job): Job[] => {
    const { whole, guideOf } = find(job);
    const left = [job.title, ...job.otherTitles].flatMap((title) => {
      const guide = guideOf(title);
      if (!guide) return title;
      append(titles, guide, title);
      return isOtherWork(job, guide) ? `${title} (${sectorName(job.sector).toLowerCase()})` : [];
    });
    if (left[0] === job.title) return [{ ...job, otherTitles: left.slice(1) }];
    replaced.push({ ...job, guideId: whole?.id });
    const title = highest(left, (each) => -Math.abs(each.split(' ').length - 2) - Number(each.includes('(')));
    if (!title) return [];
    return [{ ...job, id: `${job.id}-other`, title, otherTitles: left.filter((each) => each !== title) }];
  });

  const replacedBy = groupBy(replaced, ({ guideId }) => guideId);
  const guided = guides.map((guide): Job => {
    const same: Job[] = replacedBy.get(guide.id) ?? [];
    const listed = same.flatMap((job) => essentialSkills(job.skills));
    return {
      ...guideAsJob(guide, skills),
      id: guide.id,
      otherTitles: uniqueBy([guide.title, ...guide.names, ...(titles.get(guide) ?? [])], titleKey).slice(1),
      keywords: [],
      isco: null,
      source: 'own',
      standsFor: [...new Set([guide.id, ...same.flatMap(({ standsFor }) => standsFor)])],
      listedSkills: uniqueBy(listed, ({ id }) => id).map((skill) => ({ ...skill, essential: false })),
      lenderId: null,
      builtInCourse: null,
    };
  });
  return { jobs: [...guided, ...others], replaced };
}

/** A qualification that a guide names leads to that job, and borrows its skills if it has too few. */
export function makeGuideLinker(guides: Guide[], skills: SharedSkill[]) {
  const naming = groupBy(
    guides.flatMap((guide) => ownStepsOf(guide).map(({ step }) => ({ guide, number: step.number }))),
    ({ number }) => number,
  );
  return (family: LinkedFamily): LinkedFamily => {
    const named = family.members.flatMap(({ qualNumber }) => (qualNumber && naming.get(qualNumber)) || []);
    const first = named[0]?.guide;
    if (!first) return family;
    const occupationIds = [...new Set([...named.map(({ guide }) => guide.id), ...family.occupationIds])];
    const isGuess = family.basis === 'none' || family.basis === 'matched';
    if (!isGuess || essentialSkills(family.skills).length >= FEWEST_SKILLS)
      return { ...family, occupationIds };
    return {
      ...family,
      occupationIds,
      basis: 'matched',
      basisSources: [first.title],
      skills: guideAsJob(first, skills).skills,
    };
  };
}
