import type { BuiltInCourse } from '../content/loadCourse';
import { serveCourses } from './builtInCourses';
import { readEverydaySubjects } from './everyday/everydaySubjects';
import { mergeJobs, type Job } from './jobs/mergeJobs';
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
  skills: SkillUses[];
  curricula: Curriculum[];
}

/** Merges the sources, as far as search needs. */
export function linkGoals(sources: Sources, builtInCourses: BuiltInCourse[]): LinkedGoals {
  const { occupations, curricula } = sources;
  const courses = serveCourses(builtInCourses);
  const everyday = readEverydaySubjects();
  const syllabuses = readSyllabuses();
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
  const jobs = mergeJobs(occupations, skills, matcher).map(courses.markJob);
  return {
    families,
    withMatches: (family) => courses.markFamily(linker.withMatching(family)),
    jobs,
    skills: findSkillUses([...skills.values()], jobs, families, curricula),
    curricula,
  };
}
