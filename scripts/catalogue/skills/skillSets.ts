import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { z } from 'zod';
import type { Skill } from '../model';
import { readYaml } from '../reading/yamlFile';
import { idFromText } from '../text/tidy';

/** Skills in our own words, by the heading of the module that they make. */
export type SkillSets = Map<string, Skill[]>;

const fileSchema = z.record(z.string(), z.record(z.string(), z.string()));

/** The file gives each heading's skills as `name: description`, in teaching order. */
export function readSkillSets(file: string): SkillSets {
  const toSkill = (heading: string, name: string, description: string): Skill => ({
    id: idFromText('own', name),
    name,
    description,
    otherNames: [],
    groups: [heading],
    source: 'own',
    isKnowledge: false,
    curriculumLessons: [],
  });
  return new Map(
    Object.entries(readYaml(file, fileSchema)).map(([heading, skills]) => [
      heading,
      Object.entries(skills).map(([name, description]) => toSkill(heading, name, description)),
    ]),
  );
}

export function skillsOfSets(sets: SkillSets, headings: string[]): GoalSkill[] {
  return [...new Set(headings)].flatMap((group) => {
    const skills = sets.get(group);
    if (!skills) throw new Error(`There is no set of skills called "${group}".`);
    return skills.map(({ id, name }) => ({ id, name, group, essential: true }));
  });
}
