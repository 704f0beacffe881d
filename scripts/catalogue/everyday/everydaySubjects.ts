import { join } from 'node:path';
import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { sectorSchema } from '@stepwell/domain/catalogue/sectors';
import { z } from 'zod';
import { levelNumber } from '../matching/subject';
import type { Family } from '../qualifications/families';
import { skillLimit } from '../qualifications/size';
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

export const readEverydaySkills = () => readSkillSets(join(__dirname, 'skills'));

/**
 * The sources describe jobs and some GCSEs. Much of the register is neither: basic English and maths, life
 * skills, graded exams, school subjects and short courses. The commonest take their skills from our own lists.
 */
export function readEverydaySubjects() {
  const sets = readEverydaySkills();
  const rules = readYaml(join(__dirname, 'subjects.yaml'), rulesSchema).map((rule) => ({
    ...rule,
    modules: rule.skills.map((heading) => skillsOfSets(sets, [heading])),
  }));

  function skillsFor(family: Family): GoalSkill[] | undefined {
    const { subject, sector, level, kind } = family;
    const modules = rules.find(
      (rule) =>
        levelNumber(level) <= rule.upToLevel &&
        (rule.sectors?.includes(sector) ?? true) &&
        rule.title.test(subject),
    )?.modules;
    // An award is too short for a whole wide subject, so it takes the start of each module.
    const isTooWide = modules && modules.length > 2 && kind.includes('Award');
    return isTooWide
      ? modules.flatMap((module) => module.slice(0, Math.round(skillLimit(family) / modules.length)))
      : modules?.flat();
  }

  return { skills: [...sets.values()].flat(), skillsFor };
}
export type EverydaySubjects = ReturnType<typeof readEverydaySubjects>;
