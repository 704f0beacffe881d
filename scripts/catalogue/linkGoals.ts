import type { JobDetail } from '@stepwell/domain/catalogue/detail';
import type { Careers } from '../careers/careers';
import type { ListedCourse } from '../content/loadCourse';
import { serveCourses } from './builtInCourses';
import { readEverydaySubjects } from './everyday/everydaySubjects';
import { joinGuides, makeGuideLinker, sharedSkill, type ReplacedJob } from './jobs/joinGuides';
import { makeLabourMarketFinder } from './jobs/labourMarket';
import { mergeJobs, type Job } from './jobs/mergeJobs';
import { makeSocFinder } from './jobs/soc';
import { makeOccupationMatcher } from './matching/occupationMatcher';
import type { Curriculum, Sources } from './model';
import { groupIntoFamilies } from './qualifications/families';
import { makeSkillLinker, type LinkedFamily } from './qualifications/linkSkills';
import { findSkillUses, type SkillUses } from './skills/uses';
import { readSyllabuses } from './syllabuses/readSyllabuses';

export interface LinkedGoals {
  /** Without the skills and jobs that are matched from a title, which are slow to find. */
  families: LinkedFamily[];
  withMatches: (family: LinkedFamily) => LinkedFamily;
  jobs: Job[];
  replaced: ReplacedJob[];
  labourMarketOf: (job: Job) => Pick<JobDetail, 'soc' | 'pay' | 'demand'>;
  careers?: Careers;
  courseSlugs: ReadonlySet<string>;
  skills: SkillUses[];
  curricula: Curriculum[];
}

/** Merges the sources, as far as search needs. */
export function linkGoals(sources: Sources, builtInCourses: ListedCourse[], careers?: Careers): LinkedGoals {
  const { occupations, curricula } = sources;
  const courses = serveCourses(builtInCourses);
  const everyday = readEverydaySubjects();
  const syllabuses = readSyllabuses();
  const guides = careers?.guides ?? [];
  const shared = [...(careers?.skills.values() ?? [])];
  const skills = new Map(
    [...sources.skills, ...everyday.skills, ...syllabuses.skills, ...courses.skills].map((skill) => [
      skill.id,
      skill,
    ]),
  );
  const matcher = makeOccupationMatcher(occupations.filter((occupation) => occupation.skills.length > 0));

  const linker = makeSkillLinker({ sources, skills, matcher, everyday, syllabuses });
  const families = groupIntoFamilies(sources.qualifications)
    .map(linker.withoutMatching)
    .map(courses.markFamily);
  const socOf = makeSocFinder(occupations);
  const figuresFor = makeLabourMarketFinder(sources);
  const joined = joinGuides(mergeJobs(occupations, skills, matcher), guides, shared, socOf);
  const jobs = joined.jobs.map(courses.markJob);
  const withGuides = makeGuideLinker(guides, shared);
  return {
    families,
    withMatches: (family) => courses.markFamily(withGuides(linker.withMatching(family))),
    jobs,
    replaced: joined.replaced,
    labourMarketOf: (job) => figuresFor(socOf(job)),
    careers,
    courseSlugs: new Set(builtInCourses.map(({ slug }) => slug)),
    skills: findSkillUses([...shared.map(sharedSkill), ...skills.values()], jobs, families, curricula),
    curricula,
  };
}
