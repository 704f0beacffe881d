import type { Goal, GoalKey } from '@stepwell/domain/catalogue/goal';
import { Failure } from '@stepwell/domain/core/failure';
import { courseOutlineSchema, type CourseOutline } from '@stepwell/domain/courses/outline';
import { planModules } from '@stepwell/domain/courses/planModules';
import { essentialSkills } from '@stepwell/domain/goals/gap';
import type { Firestore } from 'firebase-admin/firestore';
import { readBuiltInCourseId, readGoal } from '../catalogue/reader';
import type { CoursePorts } from './author';
import { wonRace } from '../core/claim';
import { fingerprint } from '../core/fingerprint';
import { withNotes } from './grounding';
import { outlineRef, readOutline } from './store';

export type OutlinePorts = Pick<CoursePorts, 'db' | 'author'>;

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

  const skills = (await essentialNotes(db, goal)).map(({ skill, notes }) => ({
    ...skill,
    lessonTitles: author.lessonTitles(skill, notes),
  }));
  const cumulative = goal.basis === 'curriculum';
  const modules = planModules(skills, { assessmentTypes: author.assessmentTypes, cumulative });
  return modules.length > 0 ? storeOutline(db, goal, { author: author.authorship, modules }) : null;
}

export function essentialNotes(db: Firestore, { skills }: Goal) {
  return withNotes(db, essentialSkills(skills));
}

/** Its id follows from its content, so everyone on the goal shares it. */
export async function storeOutline(
  db: Firestore,
  { title, level }: Goal,
  { author, modules }: Pick<CourseOutline, 'author' | 'modules'>,
): Promise<CourseOutline> {
  const content = { v: 1, title, level, builtIn: false, author, modules };
  const outline = courseOutlineSchema.parse({ ...content, id: `course-${fingerprint(content, 20)}` });
  const ref = outlineRef(db, outline.id);
  if (!(await ref.get()).exists) await wonRace(ref.create(outline));
  return outline;
}
