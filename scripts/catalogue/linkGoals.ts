import type { BuiltInCourse } from '../content/loadCourse';
import { serveCourses } from './builtInCourses';
import { readEverydaySubjects } from './everyday/everydaySubjects';
import { mergeJobs, type Job } from './jobs/mergeJobs';
import { makeOccupationMatcher } from './matching/occupationMatcher';
import type { Curriculum, Sources } from './model';
import { groupIntoFamilies } from './qualifications/families';
import { makeSkillLinker, type LinkedFamily } from './qualifications/linkSkills';
import { findSkillUses, type SkillUses } from './skills/uses';

export interface LinkedGoals {
  families: LinkedFamily[];
  jobs: Job[];
  skills: SkillUses[];
  curricula: Curriculum[];
}

/** Merges the sources and gives each goal its skills. This is all that search needs. */
export function linkGoals(sources: Sources, builtInCourses: BuiltInCourse[]): LinkedGoals {
  const { occupations, curricula } = sources;
  const courses = serveCourses(builtInCourses);
  const everyday = readEverydaySubjects();
  const skills = new Map(
    [...sources.skills, ...everyday.skills, ...courses.skills].map((skill) => [skill.id, skill]),
  );
  const matcher = makeOccupationMatcher(occupations.filter((occupation) => occupation.skills.length > 0));

  const families = groupIntoFamilies(sources.qualifications).map(
    makeSkillLinker({ sources, skills, matcher, courses, everyday }),
  );
  const jobs = mergeJobs(occupations, skills, matcher).map(courses.applyTo);
  return {
    families,
    jobs,
    skills: findSkillUses([...skills.values()], jobs, families, curricula),
    curricula,
  };
}
