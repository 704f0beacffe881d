import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import type { CatalogueOverview } from '@stepwell/domain/catalogue/overview';
import type { SearchEntries } from '@stepwell/domain/catalogue/searchEntry';
import { sumBy } from '@stepwell/domain/core/numbers';
import type { BuiltInCourse } from '../content/loadCourse';
import { uniqueBy } from './collections';
import type { Job } from './jobs/mergeJobs';
import { linkGoals } from './linkGoals';
import { isOpen, linkToFamily, linkToJob } from './links';
import type { Sources } from './model';
import type { LinkedFamily } from './qualifications/linkSkills';
import { makeNeighbourFinder } from './qualifications/neighbours';
import { jobNeeds, jobRecords } from './records/jobRecords';
import { familyRecords, qualificationRecords } from './records/qualificationRecords';
import { skillRecords } from './records/skillRecords';
import { searchEntries } from './searchEntries';
import { withMatchedUses } from './skills/uses';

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
  const goals = linkGoals(sources, builtInCourses);
  const { jobs } = goals;
  const families = goals.families.map(goals.withMatches);
  const neighbours = makeNeighbourFinder(families);
  const records = {
    qualification: qualificationRecords(families, sources.curricula),
    family: familyRecords(families, jobs, neighbours),
    job: jobRecords(jobs, families, neighbours, sources.occupations),
    jobNeeds: jobNeeds(jobs),
    skill: skillRecords(withMatchedUses(goals.skills, families, sources.curricula)),
  };
  const entries = searchEntries(goals);
  const counts = {
    qualifications: records.qualification.size,
    jobs: sumBy(jobs, (job) => 1 + job.otherTitles.length),
    skills: entries.skills.length,
  };
  const overview = { counts, sources: sources.credits, courseReady: courseReadyGoals(families, jobs) };
  return { records, entries, overview, courses: builtInCourses };
}
