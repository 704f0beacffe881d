import { sharedSkillSchema, type SharedSkill } from '@stepwell/domain/careers/skills';
import { z } from 'zod';
import type { ContentFolder } from '../content/contentFolder';

const TRANSFERABLE = 'transferable';
const groupsSchema = z.record(z.string(), z.record(z.string(), z.string()));

/** The one list that guides and courses share, by id, with the transferable skills first. */
export function readSkills(folder: ContentFolder): Map<string, SharedSkill> {
  const skills = new Map<string, SharedSkill>();
  const names = new Set<string>();
  const files = folder
    .namesIn('skills')
    .sort((a, b) => Number(b === TRANSFERABLE) - Number(a === TRANSFERABLE));
  for (const fileName of files) {
    const file = folder.open(`skills/${fileName}.yaml`);
    for (const [group, lines] of Object.entries(file.check(groupsSchema, file.read() ?? {}) ?? {})) {
      for (const [id, line] of Object.entries(lines)) {
        const [name, description] = line.split(' | ');
        const transferable = fileName === TRANSFERABLE;
        const skill = file.check(sharedSkillSchema, { id, name, description, group, transferable }, id);
        if (!skill) continue;
        if (skills.has(id) || names.has(skill.name)) file.fault(id, 'Another skill has this id or name.');
        skills.set(id, skill);
        names.add(skill.name);
      }
    }
  }
  return skills;
}
