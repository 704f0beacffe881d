import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import type { CatalogueOverview } from '@stepwell/domain/catalogue/overview';
import type { SearchEntries } from '@stepwell/domain/catalogue/searchEntry';
import { sumBy } from '@stepwell/domain/core/numbers';
import { leadGoal } from '@stepwell/domain/courses/courseGoal';
import type { Careers } from '../careers/careers';
import type { BuiltInCourse, ListedCourse } from '../content/loadCourse';
import type { Job } from './jobs/mergeJobs';
import { linkGoals } from './linkGoals';
import { linkToFamily, linkToJob } from './links';
import type { Sources } from './model';
import { isOpen } from './qualifications/families';
import type { LinkedFamily } from './qualifications/linkSkills';
import { makeNeighbourFinder } from './qualifications/neighbours';
import { jobRecords } from './records/jobRecords';
import { familyRecords, qualificationRecords } from './records/qualificationRecords';
import { skillRecords } from './records/skillRecords';
import { searchEntries } from './searchEntries';
import { withMatchedUses } from './skills/uses';

export interface Catalogue<Course = BuiltInCourse> {
  records: CatalogueRecords;
  entries: SearchEntries;
  overview: Omit<CatalogueOverview, 'importedOn'>;
  courses: Course[];
  careers?: Careers;
}

/** For each course, the wholly covered qualification that most awarding bodies offer, and its first job. */
function courseReadyGoals(courses: ListedCourse[], families: LinkedFamily[], jobs: Job[]) {
  const popularFirst = families
    .filter((family) => family.builtInCourse && isOpen(family))
    .sort((a, b) => b.members.length - a.members.length)
    .map(linkToFamily);
  return [
    ...courses.map(({ listing }) => leadGoal(listing, popularFirst)),
    ...courses.flatMap(({ slug }) => jobs.find((job) => job.builtInCourse === slug) ?? []).map(linkToJob),
  ];
}

/** Merges and links the sources in memory. The same input always gives the same catalogue. */
export function buildCatalogue<Course extends ListedCourse>(
  sources: Sources,
  builtInCourses: Course[],
  careers?: Careers,
): Catalogue<Course> {
  const goals = linkGoals(sources, builtInCourses, careers);
  const { jobs } = goals;
  const families = goals.families.map(goals.withMatches);
  const neighbours = makeNeighbourFinder(families);
  const records = {
    qualification: qualificationRecords(families, sources.curricula),
    family: familyRecords(families, jobs, neighbours),
    job: jobRecords(goals, families, neighbours),
    skill: skillRecords(withMatchedUses(goals.skills, families, sources.curricula)),
  };
  const entries = searchEntries(goals);
  const counts = {
    qualifications: records.qualification.size,
    jobs: sumBy(jobs, (job) => 1 + job.otherTitles.length),
    skills: entries.skills.length,
  };
  const overview = {
    counts,
    sources: sources.credits,
    courseReady: courseReadyGoals(builtInCourses, families, jobs),
  };
  return { records, entries, overview, courses: builtInCourses, careers };
}
