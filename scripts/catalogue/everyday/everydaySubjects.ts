import { join } from 'node:path';
import { levelNumber } from '@stepwell/domain/catalogue/levels';
import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { sectorSchema } from '@stepwell/domain/catalogue/sectors';
import { z } from 'zod';
import type { Family } from '../qualifications/families';
import { skillLimit } from '../qualifications/size';
import { patternSchema, readYaml } from '../reading/yamlFile';
import { readSkillSets, skillsOfSets, type SkillSets } from '../skills/skillSets';

const rulesSchema = z.array(
  z.strictObject({
    title: patternSchema,
    sectors: z.array(sectorSchema).optional(),
    upToLevel: z.number().default(8),
    skills: z.array(z.string()).default([]),
    jobs: z.array(z.string()).default([]),
  }),
);

export const readEverydaySkills = () => readSkillSets(join(__dirname, 'skills'));

export interface SubjectRule {
  skills: GoalSkill[];
  /** The titles of published occupations. */
  jobs: string[];
}

/** An award is too short for a whole wide subject, so it takes the start of each module. */
function sizedFor(family: Family, modules: GoalSkill[][]): GoalSkill[] {
  return modules.length > 2 && family.kind.includes('Award')
    ? modules.flatMap((module) => module.slice(0, Math.round(skillLimit(family) / modules.length)))
    : modules.flat();
}

function readRules(files: string[], sets: SkillSets): (family: Family) => SubjectRule | undefined {
  const rules = files
    .flatMap((file) => readYaml(join(__dirname, file), rulesSchema))
    .map((rule) => ({
      ...rule,
      modules: rule.skills.map((heading) => skillsOfSets(sets, [heading])),
    }));
  function find(family: Family) {
    const level = levelNumber(family.level);
    const rule = rules.find(
      ({ upToLevel, sectors, title }) =>
        level <= upToLevel && (sectors?.includes(family.sector) ?? true) && title.test(family.subject),
    );
    return rule && { skills: sizedFor(family, rule.modules), jobs: rule.jobs };
  }
  const found = new Map<string, SubjectRule | undefined>();
  return (family) => (found.has(family.id) ? found : found.set(family.id, find(family))).get(family.id);
}

/**
 * The sources describe jobs and some GCSEs. Much of the register is neither: basic English and maths, life
 * skills, graded exams, school subjects and short courses. The commonest take their skills from our own lists.
 */
export function readEverydaySubjects() {
  const sets = readEverydaySkills();
  const ruleFor = readRules(['subjects.yaml', 'corrections.yaml'], sets);
  const fallbackFor = readRules(['fallbacks.yaml'], sets);
  const fieldFor = readRules(['fields.yaml'], sets);

  function ownSkillsFor(family: Family): GoalSkill[] {
    for (const find of [ruleFor, fallbackFor, fieldFor]) {
      const skills = find(family)?.skills;
      if (skills?.length) return skills;
    }
    return [];
  }

  return { skills: [...sets.values()].flat(), ruleFor, fallbackFor, fieldFor, ownSkillsFor };
}
export type EverydaySubjects = ReturnType<typeof readEverydaySubjects>;
