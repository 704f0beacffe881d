import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { z } from 'zod';
import type { Skill } from '../model';
import { readYamlFolder } from '../reading/yamlFile';
import { idFromText } from '../text/tidy';

/** Skills in our own words, by the heading of the module that they make. */
export type SkillSets = Map<string, Skill[]>;

const fileSchema = z.record(z.string(), z.record(z.string(), z.string()));

/** Each file gives each heading's skills as `name: description`, in teaching order. */
export function readSkillSets(folder: string): SkillSets {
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
    readYamlFolder(folder, fileSchema)
      .flatMap((file) => Object.entries(file))
      .map(([heading, skills]) => [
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
