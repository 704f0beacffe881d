import { isPathwayComplete, hasPassedRequired } from '@stepwell/domain/pathways/courseMap';
import { pathwayPath, pathwaySchema, type Pathway } from '@stepwell/domain/pathways/pathway';
import type { AttemptEvent, SessionEvent } from '@stepwell/domain/progress/event';
import { pathwayProgressSchema, progressOn } from '@stepwell/domain/progress/state';
import { inAccountTransaction, ownRef, parsed, parsedById, readAll } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { readOutline } from '../courses/store';
import { earn } from './earn';
import { progressRefs } from './records';
import { withSharedLessons } from './sharedLessons';

/** Only an event completes a pathway. This one names an attempt that is already counted, so it does nothing else. */
function closingEvent({ id }: Pathway, assessmentId: string, { at, localDate }: SessionEvent): AttemptEvent {
  const unmarked = { score: null, passed: false, concepts: [], shownIds: [], conceptScores: {} };
  return {
    type: 'attempt',
    id: `closed-${id}`,
    at,
    localDate,
    pathwayId: id,
    assessmentId,
    assessmentType: 'quiz',
    attemptNumber: 1,
    ...unmarked,
  };
}

function completeIfDone(ports: CorePorts, { id, userId: uid }: Pathway, cause: SessionEvent): Promise<void> {
  const { db } = ports;
  return inAccountTransaction(db, uid, async (transaction) => {
    const [own, earned] = await transaction.getAll(
      ownRef(db, uid, pathwayPath(id)),
      progressRefs(db, uid).pathways.doc(id),
    );
    const [pathway, progress] = [parsed(pathwaySchema, own), parsed(pathwayProgressSchema, earned)];
    const assessmentId = pathway?.requiredAssessmentIds[0];
    if (!pathway || !assessmentId || !progress || progress.completedOn) return;
    const outline = await readOutline(db, pathway.courseId);
    const pathwayCourse = await withSharedLessons(db, transaction, { pathway, outline }, progress);
    if (isPathwayComplete(outline, pathway, progress, pathwayCourse.doneElsewhere))
      await earn(ports, transaction, {
        uid,
        event: closingEvent(pathway, assessmentId, cause),
        pathwayCourse,
      });
  });
}

/** A lesson that courses share can be the last thing that another of the `open` pathways was waiting for. */
export async function completeOthers(ports: CorePorts, open: Pathway[], cause: SessionEvent): Promise<void> {
  const others = open.filter(
    ({ id, assignment }) => cause.lessons.length > 0 && id !== cause.pathwayId && !assignment,
  );
  const stored = await readAll(
    ports.db,
    others.map(({ id, userId }) => progressRefs(ports.db, userId).pathways.doc(id)),
  );
  const progress = { pathways: parsedById(pathwayProgressSchema, stored) };
  for (const pathway of others) {
    if (hasPassedRequired(pathway, progressOn(progress, pathway.id)))
      await completeIfDone(ports, pathway, cause);
  }
}
