import type { CatalogueRecords } from '@stepwell/backend/catalogue/records';
import { groupBy } from '@stepwell/domain/core/lists';
import { memoized } from '../collections';
import { linkToFamily, linkToJob } from '../links';
import type { Skill } from '../model';
import { countUses, GOALS_SHOWN, type SkillUses } from '../skills/uses';

const RELATED_SHOWN = 4;

export function skillRecords(skills: SkillUses[]): CatalogueRecords['skill'] {
  const [jobLink, familyLink] = [memoized(linkToJob), memoized(linkToFamily)];
  const usedByCategory = groupBy(skills.filter(countUses), ({ skill }) => skill.groups[0]);
  const relatedTo = ({ groups }: Skill) =>
    groups.map((group) => usedByCategory.get(group)).find(Boolean) ?? [];

  return new Map(
    skills.map((uses) => {
      const { id, name, description, curriculumLessons, groups } = uses.skill;
      const related = countUses(uses) > 0 ? [] : relatedTo(uses.skill).slice(0, RELATED_SHOWN);
      const record = {
        id,
        name,
        description,
        curriculumLessons,
        category: groups[0],
        jobs: uses.jobs.slice(0, GOALS_SHOWN).map(jobLink),
        jobCount: uses.jobs.length,
        qualifications: uses.families.slice(0, GOALS_SHOWN).map(familyLink),
        qualificationCount: uses.families.length,
        relatedSkills: related.map(({ skill }) => ({ id: skill.id, name: skill.name })),
      };
      return [id, record];
    }),
  );
}
