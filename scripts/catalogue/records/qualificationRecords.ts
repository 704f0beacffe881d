import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import { takesNoLearners } from '@stepwell/domain/catalogue/availability';
import type { QualificationVersion } from '@stepwell/domain/catalogue/detail';
import type { Job } from '../jobs/mergeJobs';
import { linkToFamily, linkToJob } from '../links';
import type { Curriculum, Qualification } from '../model';
import { isStillStudied } from '../qualifications/families';
import type { LinkedFamily } from '../qualifications/linkSkills';
import type { NeighbourFinder } from '../qualifications/neighbours';
import { ownSyllabus } from '../qualifications/syllabus';

function versionOf(member: Qualification): QualificationVersion {
  const { goalRef, officialTitle, awardingBody, qualNumber, guidedHours, availability } = member;
  return { goalRef, officialTitle, awardingBody, qualNumber, guidedHours, availability };
}

export function qualificationRecords(
  families: LinkedFamily[],
  curricula: Curriculum[],
): CatalogueRecords['qualification'] {
  return new Map(
    families.flatMap((family) =>
      family.members.map((member) => {
        const { funding, assessmentMethods, specificationUrl } = member;
        const own = {
          funding,
          assessmentMethods,
          specificationUrl,
          ownSyllabus: ownSyllabus(curricula, family, member),
        };
        return [member.goalRef, { familyId: family.id, ...versionOf(member), ...own }];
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
      const nextLevel = isStillStudied(family) ? neighbours.nextLevel(family) : [];
      const closed = members.every(({ availability }) => takesNoLearners(availability));
      const openInstead = closed ? neighbours.openInstead(family) : [];
      const nearest = family.skills.length > 0 || closed ? [] : neighbours.nearest(family);
      const leadsTo = new Set(occupationIds.flatMap((occupationId) => jobFor.get(occupationId) ?? []));
      const links = {
        leadsTo: [...leadsTo].map(linkToJob),
        nextLevel: nextLevel.map(linkToFamily),
        openInstead: openInstead.map(linkToFamily),
        nearest: nearest.map(linkToFamily),
      };
      return [id, { versions: members.map(versionOf), ...stored, ...links }];
    }),
  );
}
