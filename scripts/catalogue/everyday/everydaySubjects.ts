import { join } from 'node:path';
import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { sectorSchema } from '@stepwell/domain/catalogue/sectors';
import { z } from 'zod';
import { levelNumber } from '../matching/subject';
import type { Family } from '../qualifications/families';
import { patternSchema, readYaml } from '../reading/yamlFile';
import { readSkillSets, skillsOfSets } from '../skills/skillSets';

const rulesSchema = z.array(
  z.strictObject({
    title: patternSchema,
    sectors: z.array(sectorSchema).optional(),
    upToLevel: z.number(),
    skills: z.array(z.string()),
  }),
);

export const readEverydaySkills = () => readSkillSets(join(__dirname, 'skills.yaml'));

/**
 * The sources describe jobs and GCSEs. A quarter of the register is neither: basic English and maths,
 * life skills and graded exams. Those subjects take their skills from our own lists.
 */
export function readEverydaySubjects() {
  const sets = readEverydaySkills();
  const rules = readYaml(join(__dirname, 'subjects.yaml'), rulesSchema).map((rule) => ({
    ...rule,
    skills: skillsOfSets(sets, rule.skills),
  }));
  return {
    skills: [...sets.values()].flat(),
    skillsFor: ({ subject, sector, level }: Family): GoalSkill[] | undefined =>
      rules.find(
        (rule) =>
          levelNumber(level) <= rule.upToLevel &&
          (rule.sectors?.includes(sector) ?? true) &&
          rule.title.test(subject),
      )?.skills,
  };
}
export type EverydaySubjects = ReturnType<typeof readEverydaySubjects>;
