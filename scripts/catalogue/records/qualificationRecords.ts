import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import { qualificationVersionSchema } from '@stepwell/domain/catalogue/detail';
import type { Job } from '../jobs/mergeJobs';
import { linkToFamily, linkToJob } from '../links';
import type { Curriculum, Qualification } from '../model';
import type { LinkedFamily } from '../qualifications/linkSkills';
import type { NeighbourFinder } from '../qualifications/neighbours';
import { ownSyllabus } from '../qualifications/syllabus';

const versionOf = (member: Qualification) => qualificationVersionSchema.parse(member);

export function qualificationRecords(
  families: LinkedFamily[],
  curricula: Curriculum[],
): CatalogueRecords['qualification'] {
  return new Map(
    families.flatMap((family) =>
      family.members.map((member) => {
        const own = { funding: member.funding, ownSyllabus: ownSyllabus(curricula, family, member) };
        return [member.goalRef, { ...versionOf(member), familyId: family.id, ...own }];
      }),
    ),
  );
}

export function familyRecords(
  families: LinkedFamily[],
  jobs: Job[],
  neighbours: NeighbourFinder,
): CatalogueRecords['family'] {
  const jobFor = new Map(jobs.flatMap((job) => job.standsFor.map((id) => [id, job])));
  return new Map(
    families.map((family) => {
      const { id, subject: _subject, members, occupationIds, ...stored } = family;
      const nextLevel = neighbours.nextLevel(family);
      const nearest = family.skills.length > 0 ? [] : neighbours.nearest(family);
      const leadsTo = new Set(occupationIds.flatMap((occupationId) => jobFor.get(occupationId) ?? []));
      const links = {
        leadsTo: [...leadsTo].map(linkToJob),
        nextLevel: nextLevel.map(linkToFamily),
        nearest: nearest.map(linkToFamily),
      };
      return [id, { ...stored, ...links, versions: members.map(versionOf) }];
    }),
  );
}
