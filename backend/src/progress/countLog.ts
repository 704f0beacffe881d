import { courseOutlineSchema } from '@stepwell/domain/courses/outline';
import { pathwayPath, PATHWAYS, pathwaySchema } from '@stepwell/domain/pathways/pathway';
import { believedTime } from '@stepwell/domain/progress/believedTime';
import { questionPartsFor, sessionEventOf } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogSchema, type SessionLog } from '@stepwell/domain/progress/sessionLog';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { inAccountTransaction, ownRef, parsed, parsedById, userRef } from '../core/documents';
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
  return outline && { outline, questions };
}

/** Counts a session log exactly once. One that fits no course earns nothing, and holds up no other. */
export async function countLog(ports: CorePorts, uid: string, waiting: QueryDocumentSnapshot): Promise<void> {
  const { db, now } = ports;
  const log = sessionLogSchema.safeParse(waiting.data()).data;
  const course = log && (await readCourse(db, log));

  await inAccountTransaction(db, uid, async (transaction) => {
    const pathwayRefs = log?.pathwayId ? [ownRef(db, uid, pathwayPath(log.pathwayId))] : [];
    const [current, named] = await transaction.getAll(waiting.ref, ...pathwayRefs);
    if (current?.get('pendingSync') !== true) return;
    if (log && course) {
      const pathway = named?.get('courseId') === log.courseId ? parsed(pathwaySchema, named) : null;
      const active = await transaction.get(
        userRef(db, uid).collection(PATHWAYS).where('status', '==', 'active'),
      );
      const activePathways = Object.values(parsedById(pathwaySchema, active.docs));
      const event = sessionEventOf(log, { ...course, pathway, activePathways });
      await earn(ports, transaction, {
        uid,
        event: { ...event, ...believedTime(event, now()) },
        pathwayCourse: pathway ? { pathway, outline: course.outline } : undefined,
      });
    }
    transaction.update(waiting.ref, { pendingSync: false });
  });
}
