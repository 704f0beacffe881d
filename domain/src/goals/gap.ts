import type { GoalSkill } from '../catalogue/goal';
import { groupBy } from '../core/lists';
import { conceptsOf, LESSON_MINUTES, type CourseOutline } from '../courses/outline';
import { holdingOf, type Holdings, type Holding } from './holdings';

export interface Gap extends Record<Holding, number> {
  needed: number;
  /** In any way. */
  held: number;
  /** The share that is held, from 0 to 1. */
  share: number;
}

export interface SkillGroup {
  name: string;
  skills: GoalSkill[];
}

export function essentialSkills(skills: readonly GoalSkill[]): GoalSkill[] {
  return skills.filter(({ essential }) => essential);
}

/** Skills held against skills needed. Optional skills are no part of it. */
export function gapOf(skills: readonly GoalSkill[], holdings: Holdings): Gap {
  const counts = { signedOff: 0, shown: 0, selfMarked: 0, said: 0, toLearn: 0 };
  const needed = new Set(essentialSkills(skills).map(({ id }) => id));
  for (const id of needed) counts[holdingOf(id, holdings)] += 1;
  const held = needed.size - counts.toLearn;
  return { ...counts, needed: needed.size, held, share: held === 0 ? 0 : held / needed.size };
}

/** Groups come in the order of their first skill, and each keeps its skills' order. */
export function groupSkills(skills: readonly GoalSkill[]): SkillGroup[] {
  return [...groupBy(skills, ({ group }) => group)].map(([name, members]) => ({ name, skills: members }));
}

/** The lesson time of a pathway made now, which leaves out every skill that is held. */
export function lessonMinutesToClose(outline: Pick<CourseOutline, 'modules'>, holdings: Holdings): number {
  return (
    conceptsOf(outline).flatMap(({ id, lessons }) => (holdings.has(id) ? [] : lessons)).length *
    LESSON_MINUTES
  );
}
