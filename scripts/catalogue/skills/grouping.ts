import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { groupBy } from '@stepwell/domain/core/lists';
import { CATCH_ALL_GROUPS } from '@stepwell/domain/courses/planModules';
import { uniqueBy } from '../collections';
import type { Skill } from '../model';

/** A heading with fewer skills than this would make a module too small to be worth its quiz. */
const SMALLEST_GROUP = 3;

export const broadestGroup = (isKnowledge: boolean) =>
  isKnowledge ? CATCH_ALL_GROUPS.knowledge : CATCH_ALL_GROUPS.skills;

/** Each skill goes under its narrowest heading that enough of the others share. */
function chooseHeadings(skills: Skill[]): Map<Skill, string> {
  const headings = new Map<Skill, string>();
  const deepest = Math.max(...skills.map(({ groups }) => groups.length));
  for (let depth = deepest; depth >= 1; depth -= 1) {
    const unplaced = skills.filter((skill) => !headings.has(skill));
    const inUse = new Set(headings.values());
    for (const [heading, members] of groupBy(unplaced, ({ groups }) => groups.at(-depth))) {
      if (!heading || (members.length < SMALLEST_GROUP && !inUse.has(heading))) continue;
      for (const skill of members) headings.set(skill, heading);
    }
  }
  return headings;
}

/** A goal's list: essential skills under their headings, knowledge before practice, then the optional ones. */
export function arrangeSkills(essential: Skill[], optional: Skill[] = []): GoalSkill[] {
  const headings = chooseHeadings(essential);
  const isTheory = (members: Skill[]) => Number(members.every((skill) => skill.isKnowledge));
  const groups = [...groupBy(essential, (skill) => headings.get(skill) ?? broadestGroup(false))];
  const listed = [
    ...groups
      .sort(([, a], [, b]) => isTheory(b) - isTheory(a))
      .flatMap(([group, members]) => members.map(({ id, name }) => ({ id, name, group, essential: true }))),
    ...optional.map(({ id, name, groups: [group] }) => ({ id, name, group, essential: false })),
  ];
  return uniqueBy(
    uniqueBy(listed, ({ id }) => id),
    ({ name }) => name.toLowerCase(),
  );
}
