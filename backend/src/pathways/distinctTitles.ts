import type { Goal } from '@stepwell/domain/catalogue/goal';
import { otherVersionsOf, versionTitle } from '@stepwell/domain/goals/versions';
import type { Pathway } from '@stepwell/domain/pathways/pathway';
import type { Firestore } from 'firebase-admin/firestore';
import { readGoalDetail } from '../catalogue/reader';

/** Titles that tell a new pathway from the learner's others for the same qualification, and those from it. */
export async function distinctTitles(db: Firestore, goal: Goal, open: Pathway[]) {
  const namesakes = open.filter(({ title }) => title.startsWith(goal.title));
  const detail = namesakes.length > 0 ? await readGoalDetail(db, goal) : null;
  if (detail?.goalType !== 'qualification') return { title: goal.title, others: [] };
  const others = otherVersionsOf(detail, namesakes).map(({ id, goalRef }) => ({
    id,
    title: versionTitle(detail, goalRef),
  }));
  return { title: others.length > 0 ? versionTitle(detail) : goal.title, others };
}
