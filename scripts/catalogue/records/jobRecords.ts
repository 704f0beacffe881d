import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import { LEVELS } from '@stepwell/domain/catalogue/levels';
import type { OccupationEntry } from '@stepwell/domain/catalogue/searchEntry';
import { append } from '../collections';
import type { Job } from '../jobs/mergeJobs';
import { isOpen, linkToFamily, linkToJob } from '../links';
import { bestFirst, type Scored } from '../matching/termIndex';
import type { LinkedFamily } from '../qualifications/linkSkills';

const QUALIFICATIONS_AT_A_LEVEL = 3;

export function jobRecords(jobs: Job[], families: LinkedFamily[]): CatalogueRecords['job'] {
  // A qualification comes first when this job is its closest, and when many awarding bodies offer it.
  const routesTo = new Map<string | null, Scored<LinkedFamily>[]>();
  for (const family of families.filter(isOpen)) {
    for (const [rank, id] of family.occupationIds.entries()) {
      append(routesTo, id, { item: family, score: Math.sqrt(family.members.length) / (rank + 1) });
    }
  }

  return new Map(
    jobs.map((job) => {
      const { title, otherTitles, description, tasks, entryRoutes, level, sector } = job;
      const { basis, basisSources, skills, builtInCourse } = job;
      const ranked = bestFirst([...job.standsFor, job.lenderId].flatMap((id) => routesTo.get(id) ?? []));
      const routes = [...new Set(ranked.map(({ item }) => item))];
      const qualifications = LEVELS.flatMap((at) =>
        routes.filter((family) => family.level === at).slice(0, QUALIFICATIONS_AT_A_LEVEL),
      ).map(linkToFamily);
      const about = { title, otherTitles, description, tasks, entryRoutes, level, sector };
      return [job.id, { ...about, basis, basisSources, skills, builtInCourse, qualifications, nearest: [] }];
    }),
  );
}

/** A job that borrows its skills is left out, since it would only repeat its lender's gap. */
export function jobNeeds(jobs: Job[]): CatalogueRecords['jobNeeds'] {
  const withOwnSkills = jobs.filter(({ source }) => source !== 'ons');
  return new Map(
    (withOwnSkills.length > 0 ? withOwnSkills : jobs).map((job) => [
      job.id,
      { job: linkToJob(job), skillIds: job.skills.filter(({ essential }) => essential).map(({ id }) => id) },
    ]),
  );
}

export function jobEntry({
  id,
  title,
  otherTitles,
  sector,
  level,
  source,
  skills,
  builtInCourse,
}: Job): OccupationEntry {
  const skillCount = skills.filter(({ essential }) => essential).length;
  return { id, title, otherTitles, sector, level, source, skillCount, courseReady: builtInCourse !== null };
}
