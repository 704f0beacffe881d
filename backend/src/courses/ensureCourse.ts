import type { Goal, GoalKey } from '@stepwell/domain/catalogue/goal';
import { Failure } from '@stepwell/domain/core/failure';
import { courseOutlineSchema, type CourseOutline } from '@stepwell/domain/courses/outline';
import { planModules } from '@stepwell/domain/courses/planModules';
import { readBuiltInCourseId, readGoal } from '../catalogue/reader';
import type { CoursePorts } from './author';
import { wonRace } from '../core/claim';
import { fingerprint } from '../core/fingerprint';
import { withNotes } from './grounding';
import { outlineRef, readOutline } from './store';

type OutlinePorts = Pick<CoursePorts, 'db' | 'author'>;

const NO_COURSE = 'Stepwell has no lessons for this goal yet. Choose a goal marked “Course ready”.';

/** A goal and its stored course. It never calls the model, so a pathway appears at once. */
export async function ensureCourse(
  ports: OutlinePorts,
  goalKey: GoalKey,
): Promise<{ goal: Goal; outline: CourseOutline }> {
  const goal = await readGoal(ports.db, goalKey);
  const outline = await courseFor(ports, goal);
  if (!outline) throw new Failure('conflict', NO_COURSE);
  return { goal, outline };
}

/** Null when there is no author, or nothing that it can teach. */
export async function courseFor({ db, author }: OutlinePorts, goal: Goal): Promise<CourseOutline | null> {
  if (goal.builtInCourse) return readOutline(db, await readBuiltInCourseId(db, goal.builtInCourse));
  if (!author) return null;

  const essential = goal.skills.filter((skill) => skill.essential);
  const skills = (await withNotes(db, essential)).map(({ skill, notes }) => ({
    ...skill,
    lessonTitles: author.lessonTitles(skill, notes),
  }));
  const cumulative = goal.basis === 'curriculum';
  const modules = planModules(skills, { assessmentTypes: author.assessmentTypes, cumulative });
  if (modules.length === 0) return null;

  const content = {
    v: 1,
    title: goal.title,
    level: goal.level,
    builtIn: false,
    author: author.authorship,
    modules,
  };
  const outline = courseOutlineSchema.parse({ ...content, id: `course-${fingerprint(content, 20)}` });
  const ref = outlineRef(db, outline.id);
  if (!(await ref.get()).exists) await wonRace(ref.create(outline));
  return outline;
}
