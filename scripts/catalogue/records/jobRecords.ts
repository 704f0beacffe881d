import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import { LEVELS } from '@stepwell/domain/catalogue/levels';
import { append } from '@stepwell/domain/core/lists';
import { uniqueBy } from '../collections';
import type { ReplacedJob } from '../jobs/joinGuides';
import type { Job } from '../jobs/mergeJobs';
import { makeUsualRouteFinder } from '../jobs/usualRoutes';
import type { LinkedGoals } from '../linkGoals';
import { linkToFamily } from '../links';
import { bestFirst, type Scored } from '../matching/termIndex';
import { isOpen } from '../qualifications/families';
import type { LinkedFamily } from '../qualifications/linkSkills';
import type { NeighbourFinder } from '../qualifications/neighbours';

const QUALIFICATIONS_AT_A_LEVEL = 3;

/** Finds the qualifications that lead to a job, lowest level first. */
function makeRouteFinder(families: LinkedFamily[], neighbours: NeighbourFinder) {
  const open = families.filter(isOpen);
  const usualRoutesTo = makeUsualRouteFinder(open);
  const courseReady = open.filter(({ builtInCourse }) => builtInCourse);
  // A qualification comes first when this job is its closest, and when many awarding bodies offer it.
  const routesTo = new Map<string | null, Scored<LinkedFamily>[]>();
  for (const family of open) {
    for (const [rank, id] of family.occupationIds.entries()) {
      append(routesTo, id, { item: family, score: Math.sqrt(family.members.length) / (rank + 1) });
    }
  }

  return (job: Job, soc: string | undefined): LinkedFamily[] => {
    const leading = bestFirst([...job.standsFor, job.lenderId].flatMap((id) => routesTo.get(id) ?? []));
    const sameCourse = courseReady.filter(({ builtInCourse }) => builtInCourse === job.builtInCourse);
    const closest = leading.filter(({ item }) => job.standsFor.includes(item.occupationIds[0] ?? ''));
    const found = [
      ...sameCourse,
      ...closest.map(({ item }) => item),
      ...usualRoutesTo(soc),
      ...[...leading, ...neighbours.namedAfter(job)].map(({ item }) => item),
    ];
    const routes = uniqueBy(found, ({ level, title }) => `${level} ${title}`);
    return LEVELS.flatMap((at) =>
      routes.filter(({ level }) => level === at).slice(0, QUALIFICATIONS_AT_A_LEVEL),
    );
  };
}

export function jobRecords(
  { jobs, replaced, labourMarketOf }: LinkedGoals,
  families: LinkedFamily[],
  neighbours: NeighbourFinder,
): CatalogueRecords['job'] {
  const routesTo = makeRouteFinder(families, neighbours);
  // Where a guide has the id of the job that it replaced, the guide's record is the one kept.
  return new Map(
    [...replaced, ...jobs].map((job: ReplacedJob) => {
      const { title, otherTitles, description, tasks, entryRoutes, level, sector, credits } = job;
      const { basis, basisSources, skills, listedSkills, builtInCourse, guideId } = job;
      const about = {
        title,
        otherTitles,
        description,
        tasks,
        entryRoutes,
        level,
        sector,
        credits,
        ...labourMarketOf(job),
      };
      const links = {
        builtInCourse,
        guideId,
        qualifications: routesTo(job, about.soc).map(linkToFamily),
        nearest: [],
      };
      return [job.id, { ...about, basis, basisSources, skills, listedSkills, ...links }];
    }),
  );
}
