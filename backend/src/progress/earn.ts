import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { pathwayPath } from '@stepwell/domain/pathways/pathway';
import type { ProgressEvent } from '@stepwell/domain/progress/event';
import { pathwayAfter } from '@stepwell/domain/progress/pathwayChanges';
import { applyEvent, type PathwayCourse } from '@stepwell/domain/progress/reducer';
import {
  conceptSchema,
  NO_PROGRESS,
  pathwayProgressSchema,
  progressOn,
  progressSchema,
  summarySchema,
  type Progress,
} from '@stepwell/domain/progress/state';
import type { ForTeam } from '@stepwell/domain/teams/work';
import type { Transaction } from 'firebase-admin/firestore';
import { ownRef, parsed, parsedById } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { reportWork } from '../teams/reportWork';
import { progressRefs } from './records';
import { whereDoneBefore, withSharedLessons } from './sharedLessons';

interface Earning {
  uid: string;
  event: ProgressEvent;
  /** Absent only for work outside any pathway. */
  pathwayCourse?: PathwayCourse;
  /** When the server received the work, if that was before now. A slow marker then makes nobody late. */
  receivedAt?: number;
  forTeam?: ForTeam;
}

/**
 * Counts one event inside the caller's transaction. It reads and then writes, so call it after your own
 * reads and before your own writes. One of those must mark the event's source as counted, so it counts once.
 */
export async function earn(
  { db, now }: CorePorts,
  transaction: Transaction,
  { uid, event, pathwayCourse, forTeam, receivedAt = now() }: Earning,
): Promise<void> {
  const refs = progressRefs(db, uid);
  const [summary, ...records] = await transaction.getAll(
    refs.summary,
    ...event.concepts.map(({ id }) => refs.concepts.doc(id)),
    ...(event.pathwayId ? [refs.pathways.doc(event.pathwayId)] : []),
  );
  const concepts = parsedById(conceptSchema, records.slice(0, event.concepts.length));
  const before: Progress = {
    summary: parsed(summarySchema, summary) ?? NO_PROGRESS.summary,
    concepts,
    pathways: {
      ...(await whereDoneBefore(db, transaction, { uid, event, concepts })),
      ...parsedById(pathwayProgressSchema, records.slice(event.concepts.length)),
    },
  };
  const withShared = (own: PathwayCourse) =>
    withSharedLessons(db, transaction, own, pathwayAfter(progressOn(before, own.pathway.id), event));
  const after = applyEvent(before, event, pathwayCourse && (await withShared(pathwayCourse)));
  // Extreme figures in one event could otherwise leave progress that no later event can read.
  if (!progressSchema.safeParse(after).success) throw new Failure('conflict', MESSAGES.unreadable);
  if (pathwayCourse) {
    const { id } = pathwayCourse.pathway;
    // Only a pathway with no work can be removed, and its first work brings it back.
    const ref = ownRef(db, uid, pathwayPath(id));
    const wasRemoved = !before.pathways[id] && !(await transaction.get(ref)).exists;
    await reportWork(db, transaction, {
      ...pathwayCourse,
      ...forTeam,
      earlier: progressOn(before, id),
      progress: progressOn(after, id),
      event,
      receivedOn: ukDateOf(receivedAt),
    });
    if (wasRemoved) transaction.set(ref, pathwayCourse.pathway);
  }

  transaction.set(refs.summary, after.summary);
  for (const concept of Object.values(after.concepts))
    transaction.set(refs.concepts.doc(concept.id), concept);
  for (const progress of Object.values(after.pathways).filter(({ id }) => id === event.pathwayId)) {
    transaction.set(refs.pathways.doc(progress.id), progress);
    if (progress.completedOn && pathwayCourse && pathwayCourse.pathway.status !== 'completed') {
      transaction.update(ownRef(db, uid, pathwayPath(progress.id)), { status: 'completed' });
    }
  }
}
