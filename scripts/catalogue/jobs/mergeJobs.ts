import { withoutSetting } from '@stepwell/domain/catalogue/searchEntry';
import { groupBy, type NonEmpty } from '@stepwell/domain/core/lists';
import { commonest, highest, memoized, uniqueBy } from '../collections';
import type { OccupationMatcher } from '../matching/occupationMatcher';
import { usualLevel } from '../matching/subject';
import type { Occupation, Skill } from '../model';
import { overlap, termsOf } from '../text/terms';
import { textKey } from '../text/tidy';
import { isMixedGroup, makeSkillLender } from './borrowSkills';

export interface Job extends Occupation {
  /** The occupations of the same name that it stands for, its own first. */
  standsFor: string[];
  /** The occupation whose skills it borrows. */
  lenderId: string | null;
  builtInCourse: string | null;
  /** The published skills that its guide's list replaced. */
  listedSkills?: Occupation['skills'];
}

/** UK sources know best what a title means in the UK, so no likeness of titles lets ESCO take one from them. */
const CLAIM_TO_A_TITLE = { own: 2.3, standard: 2.3, ons: 2.2, esco: 0 };
/** Such as "Coding", left over from a list of duties. */
const ACTIVITY = /^\w+ing$/;

function mergeNamesakes([first, ...rest]: NonEmpty<Occupation>): Job {
  const all = [first, ...rest];
  const further = rest.flatMap(({ skills }) => skills.filter((skill) => skill.essential));
  return {
    standsFor: all.map(({ id }) => id),
    ...first,
    otherTitles: all.flatMap(({ otherTitles }) => otherTitles),
    tasks: all.find(({ tasks }) => tasks.length > 0)?.tasks ?? [],
    entryRoutes: uniqueBy(all, ({ source }) => source).flatMap(({ entryRoutes }) => entryRoutes),
    skills: uniqueBy(
      [...first.skills, ...further.map((skill) => ({ ...skill, essential: false }))],
      ({ id }) => id,
    ),
    credits: [...new Set(all.flatMap(({ credits = [] }) => credits))],
    lenderId: null,
    builtInCourse: null,
  };
}

/** Gives a new main title to an occupation that shares one with a different kind of work. */
function withDistinctTitles(occupations: Occupation[]): Occupation[] {
  const holders = groupBy(occupations, ({ title }) => textKey(title));
  return occupations.map((occupation) => {
    const [holder] = holders.get(textKey(occupation.title)) ?? [occupation];
    if (holder === occupation) return occupation;
    if (occupation.source === 'standard')
      return { ...occupation, title: `${occupation.title} (level ${occupation.level})` };
    const free =
      isMixedGroup(occupation) && occupation.otherTitles.find((title) => !holders.has(textKey(title)));
    return free ? { ...occupation, title: free } : occupation;
  });
}

/** Each title ends up under one job, so that a search for it has one answer. */
function withOwnTitles(jobs: Job[]): Job[] {
  const singularKey = ({ title }: { title: string }) => textKey(title).replace(/s$/, '');
  const mainTitles = new Set(jobs.map(singularKey));
  const indexed = new Set(
    jobs
      .filter(({ source }) => source === 'ons')
      .flatMap(({ title, otherTitles }) => [title, ...otherTitles])
      .map((title) => withoutSetting(title).toLowerCase()),
  );
  // The ONS gives each meaning of "Gas engineer" with its setting, which leaves no other for the bare title.
  const mayClaim = ({ source }: Job, title: string) =>
    !ACTIVITY.test(title) && (source !== 'esco' || !indexed.has(title.toLowerCase()));
  const claims = groupBy(
    jobs.flatMap((job) =>
      job.otherTitles.filter((title) => mayClaim(job, title)).map((title) => ({ job, title })),
    ),
    singularKey,
  );
  const strength = ({ job, title }: { job: Job; title: string }) =>
    overlap(termsOf(title), termsOf(job.title)) +
    CLAIM_TO_A_TITLE[job.source] -
    usualLevel(job) / 100 -
    Number(title.endsWith('s'));
  const settled = [...claims].flatMap(([key, rivals]) => {
    if (mainTitles.has(key)) return [];
    return rivals.length === 1 ? rivals : [highest(rivals, strength)];
  });
  const won = groupBy(settled, ({ job }) => job);
  return jobs.map((job) => ({ ...job, otherTitles: won.get(job)?.map(({ title }) => title) ?? [] }));
}

/** One job for each occupation, however many sources describe it. */
export function mergeJobs(
  occupations: Occupation[],
  skills: Map<string, Skill>,
  matcher: OccupationMatcher,
): Job[] {
  const borrowSkills = makeSkillLender(occupations, skills, matcher);
  const ukGroups = groupBy(
    occupations.filter(({ source }) => source === 'ons'),
    ({ isco }) => isco,
  );
  /** The routes of the UK group that has most of an ISCO code's titles. */
  const usualRoutes = memoized((isco: string | null) => {
    const oncePerTitle = ukGroups
      .get(isco)
      ?.flatMap((group) => [group.title, ...group.otherTitles].map(() => group.entryRoutes));
    return commonest(oncePerTitle ?? []) ?? [];
  });

  const ukCredits = occupations.find(({ source }) => source === 'ons')?.credits ?? [];

  const namesakes = groupBy(withDistinctTitles(occupations), ({ title }) => textKey(title));
  const jobs = [...namesakes.values()].map(mergeNamesakes).map((job) => ({
    ...job,
    ...(job.skills.length === 0 && borrowSkills(job)),
    ...(job.entryRoutes.length === 0 && {
      entryRoutes: usualRoutes(job.isco),
      credits: [...new Set([...(job.credits ?? []), ...ukCredits])],
    }),
  }));
  return withOwnTitles(jobs);
}
