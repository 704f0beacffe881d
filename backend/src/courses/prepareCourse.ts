import type { Goal } from '@stepwell/domain/catalogue/goal';
import { prepareCourse } from '@stepwell/domain/courses/callables';
import { needsDraft } from '@stepwell/domain/goals/drafting';
import { readFamilyId, readGoal, saveDraftedSkills } from '../catalogue/reader';
import { endpoint } from '../core/endpoint';
import { withAllowance } from '../model/allowance';
import type { CoursePorts } from './author';
import { onlyOnce } from '../core/claim';
import { courseFor } from './ensureCourse';
import { fingerprint } from '../core/fingerprint';

export const makePrepareCourse = (ports: CoursePorts) =>
  endpoint(prepareCourse, async ({ uid }, { draftSkills, ...goalKey }) => {
    const listed = await readGoal(ports.db, goalKey);
    const goal = draftSkills ? await withDraftedSkills(ports, uid, listed) : listed;
    return { outline: await courseFor(ports, goal), drafted: goal.basis !== listed.basis };
  });

async function withDraftedSkills(ports: CoursePorts, uid: string, goal: Goal): Promise<Goal> {
  const { db, author } = ports;
  if (!author?.draftSkills || !needsDraft(goal)) return goal;
  const { draftSkills, authorship } = author;
  const familyId = await readFamilyId(db, goal.goalRef);
  // Remembers that this author could not tell what the title covers, so that it is asked only once.
  const declined = db.collection('declinedDrafts').doc(`${familyId}_${fingerprint(authorship.id, 10)}`);

  return onlyOnce(ports, `skills_${familyId}`, {
    async find() {
      const current = await readGoal(db, goal);
      return !needsDraft(current) || (await declined.get()).exists ? current : null;
    },
    async make() {
      const skills = await withAllowance(ports, uid, 'writing', () => draftSkills(goal));
      if (skills.length === 0) return declined.set({ v: 1, authorId: authorship.id });
      return saveDraftedSkills(db, goal.goalRef, { authorId: authorship.id, skills });
    },
  });
}
