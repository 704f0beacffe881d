import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import type { CatalogueOverview } from '@stepwell/domain/catalogue/overview';
import type { SearchEntries } from '@stepwell/domain/catalogue/searchEntry';
import type { BuiltInCourse } from '../content/loadCourse';
import { serveCourses } from './builtInCourses';
import { uniqueBy } from './collections';
import { readEverydaySubjects } from './everyday/everydaySubjects';
import { mergeJobs, type Job } from './jobs/mergeJobs';
import { isOpen, linkToFamily, linkToJob } from './links';
import { makeOccupationMatcher } from './matching/occupationMatcher';
import type { Sources } from './model';
import { groupIntoFamilies } from './qualifications/families';
import { makeSkillLinker, type LinkedFamily } from './qualifications/linkSkills';
import { makeNeighbourFinder } from './qualifications/neighbours';
import { jobEntry, jobNeeds, jobRecords } from './records/jobRecords';
import { familyEntry, familyRecords, qualificationRecords } from './records/qualificationRecords';
import { skillEntries, skillRecords } from './records/skillRecords';

export interface Catalogue {
  records: CatalogueRecords;
  entries: SearchEntries;
  overview: Omit<CatalogueOverview, 'importedOn'>;
  courses: BuiltInCourse[];
}

/** For each course, the qualification that most awarding bodies offer, and its first job. */
function courseReadyGoals(families: LinkedFamily[], jobs: Job[]) {
  const onePerCourse = <Goal extends { builtInCourse: string | null }>(goals: Goal[]) =>
    uniqueBy(
      goals.filter((goal) => goal.builtInCourse),
      (goal) => goal.builtInCourse,
    );
  const popularFirst = families.filter(isOpen).sort((a, b) => b.members.length - a.members.length);
  return [...onePerCourse(popularFirst).map(linkToFamily), ...onePerCourse(jobs).map(linkToJob)];
}

/** Merges and links the sources in memory. The same input always gives the same catalogue. */
export function buildCatalogue(sources: Sources, builtInCourses: BuiltInCourse[]): Catalogue {
  const courses = serveCourses(builtInCourses);
  const everyday = readEverydaySubjects();
  const skills = new Map(
    [...sources.skills, ...everyday.skills, ...courses.skills].map((skill) => [skill.id, skill]),
  );
  const matcher = makeOccupationMatcher(
    sources.occupations.filter((occupation) => occupation.skills.length > 0),
  );

  const families = groupIntoFamilies(sources.qualifications).map(
    makeSkillLinker({ sources, skills, matcher, courses, everyday }),
  );
  const jobs = mergeJobs(sources.occupations, skills, matcher).map(courses.applyTo);

  const neighbours = makeNeighbourFinder(families);
  const records = {
    qualification: qualificationRecords(families, sources.curricula),
    family: familyRecords(families, jobs, neighbours),
    job: jobRecords(jobs, families, neighbours),
    jobNeeds: jobNeeds(jobs),
    skill: skillRecords([...skills.values()], jobs, families, sources.curricula),
  };
  const entries = {
    qualifications: [...records.family.values()].map(familyEntry),
    jobs: jobs.map(jobEntry),
    skills: skillEntries([...skills.values()], records.skill),
  };
  const counts = {
    qualifications: records.qualification.size,
    jobs: jobs.reduce((titles, job) => titles + 1 + job.otherTitles.length, 0),
    skills: entries.skills.length,
  };
  const overview = { counts, sources: sources.credits, courseReady: courseReadyGoals(families, jobs) };
  return { records, entries, overview, courses: builtInCourses };
}
