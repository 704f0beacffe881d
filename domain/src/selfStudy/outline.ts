import type { GoalSkill, SkillNotes } from '../catalogue/goal';
import { groupBy } from '../core/lists';
import { shortened } from '../core/wording';
import type { Authorship, CourseOutline, ModuleOutline } from '../courses/outline';
import { CATCH_ALL_GROUPS } from '../courses/planModules';

export const SELF_STUDY_AUTHOR: Authorship = { id: 'self-study', notice: null };
/** Version 1.0.0 made lessons from the catalogue's notes under this name. */
const STUDY_GUIDE_ID = 'study-guide';

const MOST_POINTS = 12;
const LONGEST_POINT = 400;

export function isSelfStudy({ author }: Pick<CourseOutline, 'author'>): boolean {
  return author.id === SELF_STUDY_AUTHOR.id || author.id === STUDY_GUIDE_ID;
}

/** A study guide as the learner now meets it. The stored one keeps its lessons, so a late log still counts. */
export function withoutLessons(outline: CourseOutline): CourseOutline {
  if (outline.author.id !== STUDY_GUIDE_ID) return outline;
  const modules = outline.modules.map((module) => ({
    ...module,
    concepts: module.concepts.map((concept) => ({ ...concept, lessons: [] })),
  }));
  return { ...outline, author: SELF_STUDY_AUTHOR, modules };
}

type Notes = Pick<SkillNotes, 'name' | 'description'> & Partial<SkillNotes>;

/** What a topic covers, in the catalogue's own words. Nothing is added. */
export function keyPointsOf({ name, description, keyPoints = [], curriculumLessons = [] }: Notes): string[] {
  const sources = [
    keyPoints,
    curriculumLessons.map(({ outcome, title }) => outcome || title),
    description.split(/(?<=[.!?])\s+(?=[A-Z])/),
  ].map((points) => points.map((point) => point.trim()).filter((point) => point && point !== name));
  const best = sources.find((points) => points.length > 0) ?? [];
  return [...new Set(best.map((point) => shortened(point, LONGEST_POINT)))].slice(0, MOST_POINTS);
}

/** Every skill is a topic, under its published heading, so the list matches the learner's own course. */
export function topicModules(skills: readonly { skill: GoalSkill; notes: SkillNotes }[]): ModuleOutline[] {
  const once = skills.filter(
    ({ skill }, place) => skills.findIndex((other) => other.skill.id === skill.id) === place,
  );
  const groups = groupBy(once, ({ skill }) => skill.group.trim() || CATCH_ALL_GROUPS.skills);
  return [...groups].map(([title, members]) => ({
    id: `m-${members[0].skill.id}`,
    title,
    requires: [],
    assessments: [],
    concepts: members.map(({ skill, notes }) => ({
      id: skill.id,
      label: skill.name,
      related: [],
      lessons: [],
      keyPoints: keyPointsOf(notes),
    })),
  }));
}
