import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { conceptsOf, type CourseOutline } from '@stepwell/domain/courses/outline';
import { createPathway } from '@stepwell/domain/pathways/callables';
import { newPathway } from '@stepwell/domain/pathways/newPathway';
import { MAX_OPEN_PATHWAYS, OPEN_STATUSES, PATHWAYS, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { DECLARED_SKILLS_PATH, declaredSkillsSchema } from '@stepwell/domain/profile/declaredSkills';
import type { Firestore } from 'firebase-admin/firestore';
import { ifReadable, inAccountTransaction, ownRef, userRef } from '../core/documents';
import { endpoint } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { ensureCourse } from '../courses/ensureCourse';
import { progressRefs } from '../progress/records';
import { hasWork } from './hasWork';

/** The course's skills that the learner has ticked or shown: the same ones that the gap analysis counts. */
async function heldConcepts(db: Firestore, uid: string, outline: CourseOutline): Promise<string[]> {
  const ids = conceptsOf(outline).map(({ id }) => id);
  const { concepts } = progressRefs(db, uid);
  const [ticks, ...met] = await db.getAll(
    ownRef(db, uid, DECLARED_SKILLS_PATH),
    ...ids.map((id) => concepts.doc(id)),
  );
  const declared = ifReadable(declaredSkillsSchema, ticks);
  return ids.filter((id, index) => declared?.held[id] || met[index]?.get('shownOn'));
}

export function makeCreatePathway(ports: Pick<CoursePorts, 'db' | 'now' | 'author'>) {
  const { db, now } = ports;
  return endpoint(createPathway, async ({ uid }, goalKey) => {
    const { goal, outline } = await ensureCourse(ports, goalKey);
    const heldConceptIds = await heldConcepts(db, uid, outline);
    const pathways = userRef(db, uid).collection(PATHWAYS);

    return inAccountTransaction(db, uid, async (transaction) => {
      const { docs } = await transaction.get(pathways.where('status', 'in', OPEN_STATUSES));
      const chosen = docs
        .flatMap((stored) => ifReadable(pathwaySchema, stored) ?? [])
        .filter(({ assignment }) => !assignment);
      const existing = chosen.find(
        ({ goalType, goalRef }) => goalType === goal.goalType && goalRef === goal.goalRef,
      );
      if (existing && (existing.status !== 'draft' || (await hasWork(db, transaction, uid, existing.id))))
        return existing;
      if (!existing && chosen.length >= MAX_OPEN_PATHWAYS) {
        throw new Failure(
          'limit',
          `You have ${MAX_OPEN_PATHWAYS} pathways open. Finish or remove one, then try again.`,
        );
      }
      // A draft is made again, so that it follows the newest course.
      const id = existing?.id ?? pathways.doc().id;
      const draft = newPathway({
        id,
        userId: uid,
        goal,
        outline,
        heldConceptIds,
        createdAt: now(),
        today: ukDateOf(now()),
      });
      const pathway = { ...draft, characterId: existing?.characterId ?? draft.characterId };
      transaction.set(pathways.doc(id), pathway);
      return pathway;
    });
  });
}
