import type { Goal, GoalKey } from '@stepwell/domain/catalogue/goal';
import { Failure } from '@stepwell/domain/core/failure';
import { SELF_STUDY_AUTHOR, topicModules } from '@stepwell/domain/selfStudy/outline';
import type { Firestore } from 'firebase-admin/firestore';
import { readGoal } from '../catalogue/reader';
import { courseFor, essentialNotes, storeOutline, type OutlinePorts } from '../courses/ensureCourse';

const NO_TOPICS = 'Stepwell has no lessons or topics for this goal yet. Choose another goal.';

async function selfStudyFor(db: Firestore, goal: Goal) {
  const modules = topicModules(await essentialNotes(db, goal));
  if (modules.length === 0) throw new Failure('conflict', NO_TOPICS);
  return storeOutline(db, goal, { author: SELF_STUDY_AUTHOR, modules });
}

/** What a learner's own pathway follows. A team is only ever assigned a course. */
export async function courseOrSelfStudy(ports: OutlinePorts, goalKey: GoalKey) {
  const goal = await readGoal(ports.db, goalKey);
  return { goal, outline: (await courseFor(ports, goal)) ?? (await selfStudyFor(ports.db, goal)) };
}
