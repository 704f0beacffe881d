import { Failure } from '@stepwell/domain/core/failure';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { isSameGoal } from '@stepwell/domain/goals/suggestions';
import { createPathway } from '@stepwell/domain/pathways/callables';
import { newPathway } from '@stepwell/domain/pathways/newPathway';
import { MAX_OPEN_PATHWAYS, OPEN_STATUSES, PATHWAYS, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { ifReadable, inAccountTransaction, userRef } from '../core/documents';
import { endpoint } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { orderFirstLesson } from '../courses/requestParts';
import { courseOrSelfStudy } from '../selfStudy/courseOrSelfStudy';
import { pathwayToReuse } from '../selfStudy/pathwayToReuse';
import { distinctTitles } from './distinctTitles';
import { hasWork } from './hasWork';
import { heldConcepts } from './heldConcepts';

export function makeCreatePathway(ports: CoursePorts) {
  const { db, now } = ports;
  return endpoint(createPathway, async ({ uid }, { jobSector, ...goalKey }) => {
    const { goal, outline } = await courseOrSelfStudy(ports, goalKey);
    const heldConceptIds = await heldConcepts(db, uid, outline);
    const pathways = userRef(db, uid).collection(PATHWAYS);

    const created = await inAccountTransaction(db, uid, async (transaction) => {
      const { docs } = await transaction.get(pathways.where('status', 'in', OPEN_STATUSES));
      const chosen = docs
        .flatMap((stored) => ifReadable(pathwaySchema, stored) ?? [])
        .filter(({ assignment }) => !assignment);
      const sameGoal = chosen.filter((pathway) => isSameGoal(pathway, goal));
      const existing = await pathwayToReuse(db, sameGoal, outline);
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
      // Maths for a future bricklayer is set on a building site.
      const job = goal.goalType === 'job' ? goal : chosen.find(({ goalType }) => goalType === 'job');
      const sector = (job !== goal && jobSector) || (job?.sector ?? goal.sector);
      const { title, others } = await distinctTitles(db, goal, chosen);
      for (const other of others) transaction.update(pathways.doc(other.id), { title: other.title });
      const characterId = existing?.characterId ?? draft.characterId;
      const pathway = { ...draft, title, sector, goalSector: goal.sector, characterId };
      transaction.set(pathways.doc(id), pathway);
      return pathway;
    });
    await orderFirstLesson(ports, outline, created);
    return created;
  });
}
