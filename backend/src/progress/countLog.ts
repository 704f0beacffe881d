import { Failure } from '@stepwell/domain/core/failure';
import { courseOutlineSchema } from '@stepwell/domain/courses/outline';
import { pathwayPath, PATHWAYS, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { believedTime } from '@stepwell/domain/progress/believedTime';
import { questionPartsFor, sessionEventOf } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogSchema, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { ifReadable, inAccountTransaction, opened, ownRef, parsed, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { outlineRef, readQuestions } from '../courses/store';
import { earn } from './earn';

async function readCourse(db: Firestore, log: SessionLog) {
  const [outline, questions] = await Promise.all([
    outlineRef(db, log.courseId)
      .get()
      .then((snapshot) => parsed(courseOutlineSchema, snapshot)),
    readQuestions(db, log.courseId, questionPartsFor(log)),
  ]);
  if (!outline) throw new Failure('notFound', 'This session’s course is not in Stepwell. Your work is kept.');
  return { outline, questions };
}

/** Counts a session log exactly once. */
export async function countLog(ports: CorePorts, uid: string, waiting: QueryDocumentSnapshot): Promise<void> {
  const { db, now } = ports;
  const log = opened(sessionLogSchema, waiting);
  const course = await readCourse(db, log);

  await inAccountTransaction(db, uid, async (transaction) => {
    const pathwayRefs = log.pathwayId ? [ownRef(db, uid, pathwayPath(log.pathwayId))] : [];
    const [current, named] = await transaction.getAll(waiting.ref, ...pathwayRefs);
    if (current?.get('pendingSync') !== true) return;
    const pathway = named?.get('courseId') === log.courseId ? parsed(pathwaySchema, named) : null;
    const active = await transaction.get(
      userRef(db, uid).collection(PATHWAYS).where('status', '==', 'active'),
    );
    const activePathways = active.docs.flatMap((stored) => ifReadable(pathwaySchema, stored) ?? []);
    const event = sessionEventOf(log, { ...course, pathway, activePathways });
    await earn(ports, transaction, {
      uid,
      event: { ...event, ...believedTime(event, now()) },
      pathwayCourse: pathway ? { pathway, outline: course.outline } : undefined,
    });
    transaction.update(waiting.ref, { pendingSync: false });
  });
}
